import type { Criteria } from '#domain/matching/formula';
import { DEFAULT_FACILITY_DISTANCE_M, FACILITY_CATEGORIES } from '#domain/places/facilities';
import { widenBbox } from '#domain/places/geo';
import {
  RENTS_OUT_OF_ORDER,
  type Commuter,
  type FacilityPref,
  type Search,
  type SearchInput,
  type SearchPatch,
} from '#domain/searches/search';
import type { Places } from '../places/places';
import { invalid } from '../platform/refusal';
import { reviseCommuters } from './commuters';

type Whereabouts = Pick<
  Search,
  'city' | 'placeId' | 'metro' | 'centerLat' | 'centerLon' | 'bbox' | 'widenKm'
>;

/** Everything about a search that its owner can set, placed on the map. */
export type Draft = Whereabouts & Omit<Criteria, 'ignoredKinds'>;

function locate(places: Places, text: string, placeId: string | undefined, widenKm: number): Whereabouts {
  const { id, name, metro, lat, lon, bbox } = places.resolveCity(text, placeId, 'city');
  const centre = { centerLat: lat, centerLon: lon };
  return { city: name, placeId: id, metro, ...centre, bbox: widenBbox(bbox, widenKm), widenKm };
}

/** The saved city stays while it is the same one, even if its name has since become ambiguous. */
function relocate(places: Places, saved: Whereabouts, patch: SearchPatch): Whereabouts {
  const { city = saved.city, placeId, widenKm = saved.widenKm } = patch;
  if (placeId ? placeId !== saved.placeId : city !== saved.city)
    return locate(places, city, placeId, widenKm);
  const { metro, centerLat, centerLon } = saved;
  const bbox = widenBbox(saved.bbox, widenKm - saved.widenKm);
  return { city: saved.city, placeId: saved.placeId, metro, centerLat, centerLon, bbox, widenKm };
}

const withDistances = (prefs: SearchInput['facilityPrefs']): FacilityPref[] =>
  prefs.map((pref) => ({
    ...pref,
    maxDistanceM: pref.maxDistanceM ?? DEFAULT_FACILITY_DISTANCE_M[pref.category],
  }));

export function draftSearch(places: Places, input: SearchInput): Draft {
  const where = locate(places, input.city, input.placeId, input.widenKm ?? 0);
  const { rentMin, rentMax, bedroomsMin, propertyType, moveIn = null } = input;
  return {
    ...where,
    ...{ rentMin, rentMax, bedroomsMin, propertyType, moveIn },
    commuters: reviseCommuters(places, where, [], input.commuters, () => true),
    facilityPrefs: withDistances(input.facilityPrefs),
  };
}

/** The search as it would be after an edit. */
export function redraftSearch(
  places: Places,
  saved: Draft,
  patch: SearchPatch,
  mayChange: (commuter: Commuter) => boolean,
): Draft {
  const { rentMin = saved.rentMin, rentMax = saved.rentMax, bedroomsMin = saved.bedroomsMin } = patch;
  const { propertyType = saved.propertyType, moveIn = saved.moveIn } = patch;
  if (rentMin > rentMax)
    throw invalid(patch.rentMin === undefined ? 'rentMax' : 'rentMin', RENTS_OUT_OF_ORDER);
  const where = relocate(places, saved, patch);
  return {
    ...where,
    ...{ rentMin, rentMax, bedroomsMin, propertyType, moveIn },
    commuters: patch.commuters
      ? reviseCommuters(places, where, saved.commuters, patch.commuters, mayChange)
      : saved.commuters,
    facilityPrefs: withDistances(patch.facilityPrefs ?? saved.facilityPrefs),
  };
}

/** What the formula takes. */
export function criteriaOf(places: Places, search: Omit<Criteria, 'ignoredKinds'>): Criteria {
  const { bbox, rentMin, rentMax, bedroomsMin, propertyType, moveIn, commuters, facilityPrefs } = search;
  const coverage = facilityPrefs.length > 0 ? places.coverageIn(bbox) : undefined;
  const ignoredKinds = FACILITY_CATEGORIES.filter((kind) => coverage?.[kind] === 'none');
  return {
    bbox,
    rentMin,
    rentMax,
    bedroomsMin,
    propertyType,
    moveIn,
    commuters,
    facilityPrefs,
    ignoredKinds,
  };
}

/** A claimed commute is its member's to change. The others are the owner's. */
export const editableBy =
  ({ ownerId }: Pick<Search, 'ownerId'>, userId: string) =>
  (commuter: Commuter): boolean =>
    (commuter.userId ?? ownerId) === userId;
