import { UNKNOWN_CITY, type Place } from '#domain/places/api';
import { widenBbox, type Bbox, type Point } from '#domain/places/geo';
import { invalid, type Refusal } from '../platform/refusal';
import { lazy } from '../platform/remember';
import { boxAt, roundTo } from './geometry/paths';
import { openGazetteer } from './names/gazetteer';
import { dominant, sizeOf } from './names/merit';
import { tabulateNames } from './names/nameTable';
import type { PlaceRecord } from './records';
import type { Settlements } from './settlements';
import type { Territory } from './territory';

export interface City extends Point {
  id: string;
  name: string;
  /** The built-up area. */
  bbox: Bbox;
  /** The city that it counts as: "London" for any place inside Greater London, else its own name. */
  metro: string;
}

export interface Cities {
  resolve(text: string, placeId: string | undefined, field: string): City;
  suggest(text: string, limit: number): Place[];
  /** The box of the likeliest city of that name, for ordering suggestions. */
  likelyBox(text: string | undefined, placeId: string | undefined): Bbox | undefined;
}

/** Well under a British town's usual density, because a town is seldom round and its point seldom central. */
const PEOPLE_PER_KM2 = 1400;
const LEAST_RADIUS_KM = 2;
const NEIGHBOURHOOD_RADIUS_KM = 2.5;

function builtUpBox(place: PlaceRecord): Bbox {
  if (place.bbox) return place.bbox;
  const radiusKm =
    place.type === 'neighbourhood'
      ? NEIGHBOURHOOD_RADIUS_KM
      : Math.max(LEAST_RADIUS_KM, Math.sqrt(sizeOf(place) / PEOPLE_PER_KM2 / Math.PI));
  return widenBbox(boxAt(place), radiusKm).map((edge) => roundTo(edge, 4)) as Bbox;
}

const MAX_CHOICES = 6;

/** Refuses bare text that fits several places, and lists them. */
export function askWhich(field: string, namesakes: PlaceRecord[], { detailOf }: Settlements): Refusal {
  const choices = namesakes.slice(0, MAX_CHOICES).map((place) => `${place.name}, ${detailOf(place)}`);
  const more = namesakes.length > MAX_CHOICES ? `; and ${namesakes.length - MAX_CHOICES} more` : '';
  return invalid(
    field,
    `More than one place has that name. Choose from: ${choices.join('; ')}${more}`,
    'ambiguous_place',
  );
}

export function openCities(
  settlements: Settlements,
  territory: Territory,
  isElsewhere: (text: string) => boolean,
): Cities {
  const table = lazy(() => tabulateNames(settlements.all().filter(({ minor }) => !minor)));
  const byId = lazy(() => new Map(table().places.map((place) => [place.id, place])));
  const gazetteer = lazy(() =>
    openGazetteer({ table: table(), detailOf: settlements.detailOf, isElsewhere }),
  );

  function named(text: string, field: string): PlaceRecord {
    const namesakes = gazetteer().exactly(text);
    if (namesakes.length === 0) throw invalid(field, UNKNOWN_CITY, 'unknown_place');
    const place = dominant(namesakes);
    if (!place) throw askWhich(field, namesakes, settlements);
    return place;
  }

  return {
    resolve(text, placeId, field) {
      const place = byId().get(placeId ?? '') ?? named(text, field);
      const { id, name, lat, lon } = place;
      return {
        id,
        name,
        lat,
        lon,
        bbox: builtUpBox(place),
        metro: territory.councilOf(place)?.london ? 'London' : name,
      };
    },
    suggest: (text, limit) =>
      gazetteer()
        .suggest(text, limit)
        .map((place) => ({ ...settlements.present(place), approximate: false, bbox: builtUpBox(place) })),
    likelyBox(text, placeId) {
      const place = byId().get(placeId ?? '') ?? gazetteer().exactly(text ?? '')[0];
      return place && builtUpBox(place);
    },
  };
}
