import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOME_TYPES } from '#domain/listings/home';
import { COMMON_FEATURES, featureKeys } from '#domain/matching/features';
import { RESULT_SORTS, type ResultFilters } from '#domain/matching/filters';
import type { Criteria, HomeFacts, Standing } from '#domain/matching/formula';
import { SCALE_SIZES, type Taste } from '#domain/matching/taste';
import { inBbox, type Bbox } from '#domain/places/geo';
import { plainResults } from '../testing/plainResults';
import { seededRandom } from '../testing/random';
import { anyCriteria, AREA_NAMES, awkwardHome, WRITTEN_FEATURES } from '../testing/worlds';
import { clustersOf } from './clusters';
import { sift } from './sift';
import { HomeStore } from './store';
import { groupByArea } from './tallies';
import { topOf } from './top';

const FEATURES = featureKeys(WRITTEN_FEATURES);
const weight = fc.oneof(fc.constant(0), fc.integer({ min: -300, max: 300 }));
const weights = (size: number) => fc.array(weight, { minLength: size, maxLength: size });

const anyTaste: fc.Arbitrary<Taste> = fc.record({
  base: fc.integer({ min: 0, max: 1000 }),
  type: weights(SCALE_SIZES.type),
  furnished: weights(SCALE_SIZES.furnished),
  bedrooms: weights(SCALE_SIZES.bedrooms),
  rent: weights(SCALE_SIZES.rent),
  features: fc.uniqueArray(fc.tuple(fc.constantFrom(...FEATURES), weight), { selector: ([name]) => name }),
  fromLikes: fc.boolean(),
});

const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 6, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: value });

const anyFilters: fc.Arbitrary<ResultFilters> = fc.record({
  withinLimits: sometimes(fc.constant(true)),
  rentMin: sometimes(fc.constantFrom(0, 1000, 1001)),
  rentMax: sometimes(fc.constantFrom(1000, 1500, 20_000)),
  bedroomsMin: sometimes(fc.nat(3)),
  bedroomsMax: sometimes(fc.nat(3)),
  bathroomsMin: sometimes(fc.nat(3)),
  type: sometimes(fc.constantFrom(...HOME_TYPES)),
  furnished: sometimes(fc.boolean()),
  features: sometimes(fc.subarray([...FEATURES, 'moat'], { maxLength: 2 })),
  area: sometimes(fc.constantFrom(...AREA_NAMES, 'Nowhere')),
  bbox: sometimes(
    fc.constantFrom<Bbox[]>([-0.12, 51.5, -0.12, 51.5], [-0.15, 51.4, 0, 51.51], [-1e308, -99, 1e308, 99]),
  ),
});

/** A store that has been through additions, edits and removals, with the homes that it should now hold. */
function churn(seed: number, size: number, { commuters }: Criteria) {
  const random = seededRandom(seed);
  const store = new HomeStore();
  const live = new Map<string, HomeFacts>();
  const ids: string[] = [];
  for (let step = 0; step < size; step++) {
    const home = awkwardHome(random, commuters);
    if (step > 0 && random.chance(0.15)) home.id = random.pick(ids);
    ids.push(home.id);
    store.put(home);
    live.set(home.id, home);
    if (random.chance(0.05)) {
      const gone = random.pick(ids);
      store.remove(gone);
      live.delete(gone);
    }
    if (random.chance(0.004)) store.settle();
  }
  const hiddenIds = [...new Set(ids.filter(() => random.chance(0.03)))];
  return { store, homes: [...live.values()], hiddenIds };
}

const anyWorld = fc.record({
  seed: fc.nat(),
  size: fc.constantFrom(0, 1, 70, 700, 1500, 1500),
  criteria: anyCriteria,
  filters: anyFilters,
  taste: fc.option(anyTaste, { freq: 2 }),
});
const RUNS = Number(process.env.PROPERTY_RUNS ?? 80);

describe('the fast path', () => {
  it('has a bit for every common feature', () => expect(COMMON_FEATURES.length).toBeLessThanOrEqual(32));

  it("gives the plain formula's counts and order, through ties and across pages", () => {
    let compared = 0;
    fc.assert(
      fc.property(
        anyWorld,
        fc.constantFrom(...RESULT_SORTS),
        fc.constantFrom(7, 21, 101),
        (world, sort, pageSize) => {
          const { criteria, filters, taste } = world;
          const { store, homes, hiddenIds } = churn(world.seed, world.size, criteria);
          const expected = plainResults(homes, { criteria, hiddenIds, filters, sort, taste });
          const selection = sift(store, criteria, hiddenIds, filters);
          expect(selection.total).toBe(expected.length);
          expect(selection.withinLimits).toBe(
            expected.filter(({ assessment }) => assessment.withinLimits).length,
          );

          const paged: Standing[] = [];
          for (let page = topOf(selection, { sort, taste }, pageSize); page.length > 0;) {
            paged.push(...page);
            page = topOf(selection, { sort, taste, after: page.at(-1) }, pageSize);
          }
          expect(JSON.stringify(paged)).toBe(JSON.stringify(expected.map(({ standing }) => standing)));
          compared += paged.length;
        },
      ),
      { seed: 11, numRuns: RUNS },
    );
    expect(compared).toBeGreaterThan(20 * RUNS);
  });

  it('puts every result in exactly one cluster and one area', () => {
    fc.assert(
      fc.property(anyWorld, ({ seed, size, criteria, filters, taste }) => {
        const { store, homes, hiddenIds } = churn(seed, size, criteria);
        const expected = plainResults(homes, { criteria, hiddenIds, filters, taste });
        const selection = sift(store, criteria, hiddenIds, filters);

        const clusters = clustersOf(selection, filters.bbox ?? criteria.bbox, taste);
        expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(expected.length);
        for (const cluster of clusters) {
          const inside = expected.filter(({ home }) => inBbox(cluster.bbox, home));
          const [{ home, assessment }] = inside;
          expect(inside.length).toBe(cluster.count);
          expect(inBbox(cluster.bbox, cluster)).toBe(true);
          expect(cluster.home).toEqual(
            inside.length === 1 ? { id: home.id, rentPcm: home.rentPcm, score: assessment.score } : null,
          );
        }

        const areas = groupByArea(selection);
        for (const name of AREA_NAMES) {
          const rents = expected.filter(({ home }) => home.area === name).map(({ home }) => home.rentPcm);
          expect([...(areas.get(name)?.rents ?? [])].sort().join()).toBe(rents.sort().join());
        }
      }),
      { seed: 12, numRuns: RUNS / 2 },
    );
  });

  it('holds under 150 bytes a home, however often homes are edited', () => {
    const random = seededRandom(1);
    const homes = Array.from({ length: 20_000 }, () => awkwardHome(random, []));
    const store = new HomeStore();
    for (const home of homes) store.put(home);
    homes.forEach((home, i) => {
      if (i % 2000 === 0) store.settle();
      store.put(home);
    });
    store.settle();
    expect(store.bytes / homes.length).toBeLessThan(150);
  });
});
