import type { ResultFilters } from '#domain/matching/filters';
import type { Criteria } from '#domain/matching/formula';
import type { Bbox } from '#domain/places/geo';
import { liesWithin, REGION_BLOCKS, touches } from './bounds';
import { bitOf, blockOf, homesIn, lowestBit } from './masks';
import { reachOf } from './reach';
import { limitRing, outerRing, outside, sideOf, type Ring } from './rings';
import { addOver, anyOver, type Selection } from './selection';
import { narrowed, passing, sieveOf, unusualFilters, type HomeTest } from './sieve';
import type { HomeStore } from './store';

const overlap = (a: Bbox, b: Bbox = a): Bbox => [
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.min(a[2], b[2]),
  Math.min(a[3], b[3]),
];

export function boxTest({ columns: { lat, lon } }: HomeStore, [west, south, east, north]: Bbox): HomeTest {
  return (slot) => lon[slot] >= west && lon[slot] <= east && lat[slot] >= south && lat[slot] <= north;
}

/** A bit for each ring that has the region on this side. */
function ringsWith(
  { regions }: HomeStore,
  region: number,
  rings: Ring[],
  side: 'outside' | 'across',
): number {
  let found = 0;
  for (let i = 0; i < rings.length; i++) found |= +(sideOf(regions, region, rings[i]) === side) << i;
  return found;
}

function counted(selection: Selection): Selection {
  const { results, over } = selection;
  for (let block = 0; block < results.length; block++) {
    selection.total += homesIn(results[block]);
    selection.withinLimits += homesIn(results[block] & ~anyOver(over, block));
  }
  return selection;
}

/** Finds a search's results. Only blocks that straddle someone's limit have their homes' distances worked out. */
export function sift(
  store: HomeStore,
  criteria: Criteria,
  hiddenIds: readonly string[] = [],
  filters: ResultFilters = {},
): Selection {
  store.settle();
  const { planes, blocks, regions } = store;
  const { results, over } = store.blankMasks();
  const reaches = criteria.commuters.map(reachOf);
  const excluding = reaches.map(filters.withinLimits ? limitRing : outerRing);
  const limits = filters.withinLimits ? [] : reaches.map(limitRing);
  const sieve = sieveOf(criteria, filters);
  const box = overlap(criteria.bbox, filters.bbox);
  const inBox = boxTest(store, box);
  const unusual = unusualFilters(store, filters);

  for (let region = 0; region * REGION_BLOCKS < results.length; region++) {
    if (!touches(regions, region, box) || ringsWith(store, region, excluding, 'outside')) continue;
    const allInBox = liesWithin(regions, region, box);
    const mayExclude = ringsWith(store, region, excluding, 'across');
    const mayBeOver = ringsWith(store, region, limits, 'across');
    const surelyOver = ringsWith(store, region, limits, 'outside');
    const end = Math.min(results.length, (region + 1) * REGION_BLOCKS);
    for (let block = region * REGION_BLOCKS; block < end; block++) {
      if (!allInBox && !touches(blocks, block, box)) continue;
      let homes = passing(planes, block, sieve);
      if (!allInBox && !liesWithin(blocks, block, box)) homes = narrowed(block, homes, inBox);
      if (unusual) homes = narrowed(block, homes, unusual);
      for (let rest = mayExclude; rest && homes; rest &= rest - 1)
        homes ^= outside(store, block, homes, excluding[lowestBit(rest)]);
      for (let rest = mayBeOver; rest && homes; rest &= rest - 1)
        addOver(over, block, outside(store, block, homes, limits[lowestBit(rest)]));
      for (let rest = surelyOver; rest; rest &= rest - 1) addOver(over, block, homes);
      results[block] = homes;
    }
  }
  for (const id of hiddenIds) {
    const slot = store.slotOf(id);
    if (slot >= 0) results[blockOf(slot)] &= ~bitOf(slot);
  }
  return counted({ store, criteria, reaches, total: 0, withinLimits: 0, results, over });
}
