import type { Home } from '../listings/home';
import type { FacilityCategory, Surroundings } from '../places/facilities';
import { inBbox, type Point } from '../places/geo';
import type { FacilityPref, Search } from '../searches/search';
import { commuteMinutes, toleratedMinutes } from './commute';
import { featureKeys } from './features';
import type { ResultFilters, ResultSort } from './filters';
import { SCORE_WEIGHTS, type PreferenceState } from './match';
import { FULL_FIT, NEUTRAL_FIT } from './taste';

/** What a search asks for. */
export interface Criteria extends Pick<
  Search,
  'bbox' | 'rentMin' | 'rentMax' | 'bedroomsMin' | 'propertyType' | 'moveIn' | 'commuters' | 'facilityPrefs'
> {
  /** Kinds of facility with no data at all in the box. */
  ignoredKinds: FacilityCategory[];
}

export interface Spot extends Point {
  surroundings: Surroundings;
}

/** What matching needs of a home. */
export type HomeFacts = Spot &
  Pick<Home, 'id' | 'area' | 'rentPcm' | 'bedrooms' | 'bathrooms' | 'type' | 'furnished' | 'features'> &
  Pick<Home, 'availableFrom' | 'publishedAt'>;

export type Requirement = 'box' | 'rent' | 'bedrooms' | 'type' | 'moveIn';

/** A live home that is not hidden is a candidate when this is empty. */
export function unmetRequirements(criteria: Criteria, home: HomeFacts): Requirement[] {
  const met: Record<Requirement, boolean> = {
    box: inBbox(criteria.bbox, home),
    rent: home.rentPcm >= criteria.rentMin && home.rentPcm <= criteria.rentMax,
    bedrooms: home.bedrooms >= criteria.bedroomsMin,
    type: criteria.propertyType === 'any' || home.type === criteria.propertyType,
    moveIn: criteria.moveIn === null || home.availableFrom <= criteria.moveIn,
  };
  return (Object.keys(met) as Requirement[]).filter((requirement) => !met[requirement]);
}

function preferenceState(
  { category, maxDistanceM }: FacilityPref,
  { facilities, uncovered }: Surroundings,
  ignoredKinds: FacilityCategory[],
): PreferenceState {
  if (ignoredKinds.includes(category)) return 'ignored';
  if (facilities.some((one) => one.category === category && one.distanceM <= maxDistanceM)) return 'met';
  return uncovered.includes(category) ? 'unknown' : 'missed';
}

export const countedPreferences = ({ facilityPrefs, ignoredKinds }: Criteria): FacilityPref[] =>
  facilityPrefs.filter(({ category }) => !ignoredKinds.includes(category));

const importanceOf = (prefs: FacilityPref[]): number => prefs.reduce((sum, pref) => sum + pref.importance, 0);

/**
 * The score as a whole number, since floating point splits equal scores:
 * `fixed + perCommuter × within + perImportance × importance met + perThousandth × personalFit`.
 */
export interface KeyScale {
  /** The points given outright when there are no commuters or no preferences. */
  fixed: number;
  perCommuter: number;
  perImportance: number;
  perThousandth: number;
  perPoint: number;
}

export function keyScale(criteria: Criteria): KeyScale {
  const people = criteria.commuters.length;
  const importance = importanceOf(countedPreferences(criteria));
  const perPoint = (people || 1) * (importance || 1) * FULL_FIT;
  const { commute, facility, personal } = SCORE_WEIGHTS;
  return {
    fixed: ((people ? 0 : commute) + (importance ? 0 : facility)) * perPoint,
    perCommuter: (commute * perPoint) / (people || 1),
    perImportance: (facility * perPoint) / (importance || 1),
    perThousandth: (personal * perPoint) / FULL_FIT,
    perPoint,
  };
}

export interface Assessment {
  /** One for each commuter, in order. */
  minutes: number[];
  withinLimits: boolean;
  /** Someone is over their limit by more than half. */
  tooFar: boolean;
  /** The worst ratio of minutes to limit. The lower is the fairer. */
  strain: number;
  /** One for each preference, in order. */
  states: PreferenceState[];
  fit: { commute: number; facility: number; personal: number };
  key: number;
  score: number;
}

/** The formula, in its plainest form. `personal` is personalFit in thousandths. */
export function assess(criteria: Criteria, spot: Spot, personal = NEUTRAL_FIT): Assessment {
  const { commuters, facilityPrefs, ignoredKinds } = criteria;
  const minutes = commuters.map((commuter) => commuteMinutes(spot, commuter));
  const tooFar = commuters.some(({ maxMinutes }, i) => minutes[i] > toleratedMinutes(maxMinutes));
  const within = tooFar ? 0 : commuters.filter(({ maxMinutes }, i) => minutes[i] <= maxMinutes).length;
  const states = facilityPrefs.map((pref) => preferenceState(pref, spot.surroundings, ignoredKinds));
  const wanted = importanceOf(countedPreferences(criteria));
  const met = importanceOf(facilityPrefs.filter((_, i) => states[i] === 'met'));
  const scale = keyScale(criteria);
  const key =
    scale.fixed + scale.perCommuter * within + scale.perImportance * met + scale.perThousandth * personal;
  return {
    minutes,
    withinLimits: within === commuters.length,
    tooFar,
    strain: Math.max(0, ...commuters.map(({ maxMinutes }, i) => minutes[i] / maxMinutes)),
    states,
    fit: {
      commute: commuters.length > 0 ? within / commuters.length : 1,
      facility: wanted > 0 ? met / wanted : 1,
      personal: personal / FULL_FIT,
    },
    key,
    score: Math.round(key / scale.perPoint),
  };
}

/** How a live home that is not hidden suits a search, or null when it is not among the results. */
export function assessResult(criteria: Criteria, home: HomeFacts, personal?: number): Assessment | null {
  if (unmetRequirements(criteria, home).length > 0) return null;
  const assessment = assess(criteria, home, personal);
  return assessment.tooFar ? null : assessment;
}

export function passesFilters(filters: ResultFilters, home: HomeFacts, withinLimits: boolean): boolean {
  const { rentMin = 0, rentMax = Infinity, bedroomsMin = 0, bedroomsMax = Infinity } = filters;
  const { bathroomsMin = 0, type = home.type, furnished = home.furnished, area = home.area } = filters;
  const features = featureKeys(home.features);
  return [
    withinLimits || !filters.withinLimits,
    home.rentPcm >= rentMin && home.rentPcm <= rentMax,
    home.bedrooms >= bedroomsMin && home.bedrooms <= bedroomsMax,
    home.bathrooms >= bathroomsMin,
    home.type === type && home.furnished === furnished && home.area === area,
    (filters.features ?? []).every((feature) => features.includes(feature)),
    !filters.bbox || inBbox(filters.bbox, home),
  ].every(Boolean);
}

/** A result's place in the order. */
export interface Standing {
  /** What the chosen sort puts first; the lower leads. */
  lead: number;
  key: number;
  strain: number;
  rent: number;
  id: string;
}

export const leadOf = (sort: ResultSort, rent: number, publishedMs: number): number =>
  sort === 'rent' ? rent : sort === 'newest' ? -publishedMs : 0;

/** The sort's lead, then the higher score, the fairer home, the lower rent, and id. */
export const compareStandings = (a: Standing, b: Standing): number =>
  a.lead - b.lead ||
  b.key - a.key ||
  a.strain - b.strain ||
  a.rent - b.rent ||
  (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
