import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Criteria, HomeFacts } from '#domain/matching/formula';
import { inBbox } from '#domain/places/geo';
import { searchPatchSchema, type Search } from '#domain/searches/search';
import type { Places } from '../../places/places';
import { editableBy, redraftSearch } from '../drafts';
import { HomeStore } from '../ranking/store';
import { plainResults } from '../testing/plainResults';
import { seededRandom } from '../testing/random';
import { anyCriteria, awkwardHome } from '../testing/worlds';
import { advise } from './advise';

/** A suggestion keeps the city and every destination, so applying one must look nothing up. */
const NO_PLACES = {} as Places;

const savedAs = (criteria: Criteria): Search => ({
  ...criteria,
  ...{ id: 'search', ownerId: 'owner', access: 'owner', status: 'active', createdAt: '2027-01-01T00:00:00Z' },
  ...{ city: 'London', placeId: 'london', metro: 'London', centerLat: 51.5, centerLon: -0.12, widenKm: 0 },
});

function count(homes: HomeFacts[], criteria: Criteria, hiddenIds: string[]) {
  const results = plainResults(homes, { criteria, hiddenIds });
  return {
    total: results.length,
    withinLimits: results.filter(({ assessment }) => assessment.withinLimits).length,
  };
}

describe('advice', () => {
  it('changes both counts by exactly what each suggestion promised', () => {
    const patched = new Set<string>();
    fc.assert(
      fc.property(
        anyCriteria,
        fc.nat(),
        fc.constantFrom(3, 40, 700),
        fc.boolean(),
        (drawn, seed, size, claimed) => {
          const commuters = drawn.commuters.map((one, i) =>
            claimed && i === 1 ? { ...one, userId: 'member' } : one,
          );
          const criteria = { ...drawn, commuters };
          const search = savedAs(criteria);
          const random = seededRandom(seed);
          const homes = Array.from({ length: size }, () => awkwardHome(random, commuters));
          const hiddenIds = homes.filter(() => random.chance(0.05)).map(({ id }) => id);
          const store = new HomeStore();
          for (const home of homes) store.put(home);

          const advice = advise(store, { search, criteria, hiddenIds }, 'owner');
          const before = count(homes, criteria, hiddenIds);
          expect(advice).toMatchObject(before);
          expect(advice.homesInBox).toBe(homes.filter((home) => inBbox(criteria.bbox, home)).length);
          expect(advice.funnel.at(-1)?.left).toBe(before.total);
          const commuteSteps = advice.funnel.filter(({ kind }) => kind === 'commute');
          commuteSteps.forEach(({ left }, i) =>
            expect(left).toBe(
              count(homes, { ...criteria, commuters: commuters.slice(0, i + 1) }, hiddenIds).total,
            ),
          );
          const gains = advice.items.map(({ extraWithinLimits }) => extraWithinLimits);
          expect(gains).toEqual([...gains].sort((a, b) => b - a));

          for (const suggestion of [...advice.items, ...advice.askOthers]) {
            const patch = searchPatchSchema.parse(suggestion.patch);
            const editor = suggestion.forUserId ?? 'owner';
            const draft = redraftSearch(NO_PLACES, search, patch, editableBy(search, editor));
            const after = count(homes, { ...criteria, ...draft }, hiddenIds);
            expect([suggestion.extraHomes, suggestion.extraWithinLimits]).toEqual([
              after.total - before.total,
              after.withinLimits - before.withinLimits,
            ]);
            expect(suggestion.extraHomes + suggestion.extraWithinLimits).toBeGreaterThan(0);
            const fields = Object.keys(patch);
            patched.add(suggestion.forUserId ?? (fields.length > 1 ? 'several' : fields[0]));
          }
        },
      ),
      { seed: 21, numRuns: Number(process.env.PROPERTY_RUNS ?? 100) },
    );
    expect([...patched].sort().join(' ')).toBe(
      'bedroomsMin commuters member moveIn propertyType rentMax rentMin several widenKm',
    );
  });
});
