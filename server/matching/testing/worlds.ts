import fc from 'fast-check';
import { HOME_TYPES } from '#domain/listings/home';
import { reachKm, toleratedMinutes, type Journey } from '#domain/matching/commute';
import type { Criteria, HomeFacts } from '#domain/matching/formula';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import { EARTH_RADIUS_KM, RADIANS, type Point } from '#domain/places/geo';
import { TRAVEL_MODES, WANTED_TYPES, type Commuter } from '#domain/searches/search';
import { seededRandom, type Random } from './random';

const MIDDLE = { lat: 51.5, lon: -0.12 };
export const WRITTEN_FEATURES = [
  'Garden',
  'private garden',
  'Lift',
  'Air con',
  'Wine cellar',
  'Sauna',
  'constructor',
];
export const AREA_NAMES = ['Northside', 'Southside', 'Old Town'];
const DAYS = ['2027-01-01', '2027-02-01', '2027-02-02', '2027-03-15', '2028-01-01'];
const METRES = [100, 500, 800, 801, 3000, 10_000];

/** Due north of a destination, at a distance along the ground. */
export const northOf = ({ lat, lon }: Point, km: number): Point => ({
  lat: lat + km / EARTH_RADIUS_KM / RADIANS,
  lon,
});

/** Exactly where someone's minutes round one way or the other. */
function onAnEdge(random: Random, { destLat, destLon, mode, maxMinutes }: Journey): Point {
  const minutes = random.pick([maxMinutes, toleratedMinutes(maxMinutes), maxMinutes - 1]);
  return northOf({ lat: destLat, lon: destLon }, reachKm(mode, minutes));
}

/** Drawn from few values, so that ties, shared points and boundaries are common. */
export function awkwardHome(random: Random, commuters: Journey[]): HomeFacts {
  const spread = random.pick([0, 0.002, 0.03, 0.03, 0.15]);
  const scattered = {
    lat: MIDDLE.lat + spread * random.bell(),
    lon: MIDDLE.lon + 1.6 * spread * random.bell(),
  };
  const kinds = FACILITY_CATEGORIES.filter(() => random.chance(0.7));
  return {
    id: random.uuid(),
    ...(commuters.length > 0 && random.chance(0.1) ? onAnEdge(random, random.pick(commuters)) : scattered),
    area: random.pick(AREA_NAMES),
    rentPcm: random.pick([50, 100, 900, 1000, 1000, 1001, 1500, 1500, 1549, 2000, 2100, 20_000, 66_536]),
    bedrooms: random.pick([0, 1, 2, 2, 3, 9]),
    bathrooms: random.whole(1, 3),
    type: random.pick(HOME_TYPES),
    furnished: random.chance(0.5),
    features: WRITTEN_FEATURES.filter(() => random.chance(0.4)),
    availableFrom: random.pick(DAYS),
    publishedAt: `${random.pick(DAYS)}T09:00:00.00${random.whole(0, 1)}Z`,
    surroundings: {
      facilities: kinds.map((category) => ({
        category,
        name: `A ${category}`,
        distanceM: random.pick(METRES),
      })),
      uncovered: FACILITY_CATEGORIES.filter(() => random.chance(0.2)),
    },
  };
}

const near = (degrees: number, span: number): fc.Arbitrary<number> =>
  fc.integer({ min: -span, max: span }).map((steps) => Number((degrees + steps / 1000).toFixed(6)));

const anyCommuter: fc.Arbitrary<Omit<Commuter, 'id' | 'label'>> = fc.record({
  userId: fc.constant(null),
  destAddress: fc.constant('Work'),
  approximate: fc.constant(false),
  destLat: near(MIDDLE.lat, 40),
  destLon: near(MIDDLE.lon, 60),
  mode: fc.constantFrom(...TRAVEL_MODES),
  maxMinutes: fc.oneof(fc.integer({ min: 5, max: 120 }), fc.constantFrom(20, 30, 45, 60)),
});

const anyDemands: fc.Arbitrary<Criteria> = fc.record({
  bbox: fc.constantFrom<Criteria['bbox'][]>(
    [-0.6, 51.2, 0.4, 51.9],
    [-0.2, 51.45, -0.05, 51.55],
    [-0.12, 51.5, 0, 52],
  ),
  rentMin: fc.constantFrom(100, 100, 1000),
  rentMax: fc.constantFrom(1000, 1500, 2000, 19_980, 20_000),
  bedroomsMin: fc.constantFrom(0, 0, 1, 2, 4),
  propertyType: fc.constantFrom('any', 'any', ...WANTED_TYPES),
  moveIn: fc.constantFrom(null, null, '2027-02-01', '2026-12-01'),
  commuters: fc
    .array(anyCommuter, { maxLength: 6 })
    .map((all) => all.map((one, i) => ({ ...one, id: seededRandom(i).uuid(), label: `Person ${i + 1}` }))),
  facilityPrefs: fc.array(
    fc.record({
      category: fc.constantFrom(...FACILITY_CATEGORIES),
      importance: fc.integer({ min: 1, max: 3 }),
      maxDistanceM: fc.constantFrom(...METRES),
    }),
    { maxLength: 8 },
  ),
  ignoredKinds: fc.subarray([...FACILITY_CATEGORIES], { maxLength: 2 }),
});

/** Demands drawn at random leave few homes, so half are eased until most homes are results. */
export const anyCriteria: fc.Arbitrary<Criteria> = fc
  .tuple(anyDemands, fc.boolean())
  .map(([criteria, eased]) => {
    if (!eased) return criteria;
    const commuters = criteria.commuters.map((one) => ({
      ...one,
      maxMinutes: Math.max(one.maxMinutes, one.mode === 'walk' ? 90 : 25),
    }));
    return {
      ...criteria,
      commuters,
      rentMin: 100,
      rentMax: 2000,
      bedroomsMin: 0,
      propertyType: 'any',
      moveIn: null,
    };
  });
