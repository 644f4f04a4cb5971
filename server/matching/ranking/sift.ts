import { toleratedMinutes } from '#domain/matching/commute';
import type { ResultFilters } from '#domain/matching/filters';
import type { Criteria } from '#domain/matching/formula';
import type { Bbox } from '#domain/places/geo';
import { BLOCK, blockCount } from './blocks';
import type { Columns } from './columns';
import { judgeBlock, plainMinutes, reachOf, type Reach } from './reach';
import { boxNarrowing, filterNarrowing, gather, hiddenNarrowing, sieveOf } from './sieve';
import type { HomeStore } from './store';

/** A search's results, unordered. It lives in the store's scratch arrays, so use it before the next `sift` or `await`. */
export interface Selection {
  store: HomeStore;
  criteria: Criteria;
  reaches: Reach[];
  total: number;
  withinLimits: number;
  /** The first `total` are the results' slots. */
  slots: Int32Array;
  /** For each of `slots`, how many people are over their limit. */
  over: Uint8Array;
  /** For each block, where its results end in `slots`. */
  ends: Int32Array;
  /** For each block, a number of people who are certainly over. */
  fewestOver: Uint8Array;
}

/** Added to a home's `over` count when it is too far for someone. It exceeds any count of people. */
const TOO_FAR = 16;
/** Squared chords this near a threshold are left to the plain formula, so that rounding can't make the two differ. */
const TOO_CLOSE_TO_CALL = 1e-15;

/** Adds one person's verdict on each of `slots[from..to]` to `over`. */
function judge(columns: Columns, reach: Reach, { slots, over }: Selection, from: number, to: number): void {
  const { x, y, z } = columns;
  const { x: toX, y: toY, z: toZ } = reach;
  const within = reach.within * Math.abs(reach.within);
  const tolerated = reach.tolerated * Math.abs(reach.tolerated);
  for (let i = from; i < to; i++) {
    const slot = slots[i];
    const dx = x[slot] - toX;
    const dy = y[slot] - toY;
    const dz = z[slot] - toZ;
    const square = dx * dx + dy * dy + dz * dz;
    if (Math.abs(square - within) > TOO_CLOSE_TO_CALL && Math.abs(square - tolerated) > TOO_CLOSE_TO_CALL) {
      over[i] += +(square > within) + TOO_FAR * +(square > tolerated);
    } else {
      const minutes = plainMinutes(columns, slot, reach);
      const limit = reach.journey.maxMinutes;
      over[i] += +(minutes > limit) + TOO_FAR * +(minutes > toleratedMinutes(limit));
    }
  }
}

/** Keeps the homes whose `over` count is below `bar`, and counts those that suit everyone. */
function dropOver(selection: Selection, from: number, to: number, bar: number): number {
  const { slots, over } = selection;
  let count = from;
  let withinLimits = 0;
  for (let i = from; i < to; i++) {
    const people = over[i];
    slots[count] = slots[i];
    over[count] = people;
    count -= (people - bar) >> 31;
    withinLimits -= (people - 1) >> 31;
  }
  selection.withinLimits += withinLimits;
  return count;
}

const overlap = (a: Bbox, b: Bbox = a): Bbox => [
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.min(a[2], b[2]),
  Math.min(a[3], b[3]),
];

/** Finds a search's results. Only blocks that straddle someone's limit have their homes' distances worked out. */
export function sift(
  store: HomeStore,
  criteria: Criteria,
  hiddenIds: readonly string[] = [],
  filters: ResultFilters = {},
): Selection {
  store.settle();
  const { columns, blocks, size } = store;
  const { slots, over, ends, fewestOver } = store.scratch;
  const reaches = criteria.commuters.map(reachOf);
  const selection = { store, criteria, reaches, total: 0, withinLimits: 0, slots, over, ends, fewestOver };
  const sieve = sieveOf(criteria, filters);
  const box = overlap(criteria.bbox, filters.bbox);
  const [west, south, east, north] = box;
  const keepInBox = boxNarrowing(columns, box);
  const keepFiltered = filterNarrowing(store, filters);
  const keepShown = hiddenNarrowing(store, hiddenIds);
  const bar = filters.withinLimits ? 1 : TOO_FAR;
  let count = 0;

  for (let block = 0, last = blockCount(size); block < last; ends[block++] = count) {
    if (blocks.east[block] < west || blocks.west[block] > east) continue;
    if (blocks.north[block] < south || blocks.south[block] > north) continue;
    let surelyOver = 0;
    let unsure = 0;
    for (let person = 0; person < reaches.length && surelyOver < bar; person++) {
      const verdict = judgeBlock(blocks, block, reaches[person]);
      if (verdict === 'tooFar') surelyOver = TOO_FAR;
      else if (verdict === 'over') surelyOver++;
      else if (verdict === 'mixed') unsure |= 1 << person;
    }
    if (surelyOver >= bar) continue;

    const from = count;
    count = gather(columns, sieve, block * BLOCK, Math.min(size, (block + 1) * BLOCK), slots, count);
    const inside =
      blocks.west[block] >= west &&
      blocks.east[block] <= east &&
      blocks.south[block] >= south &&
      blocks.north[block] <= north;
    if (!inside) count = keepInBox(slots, from, count);
    if (keepFiltered) count = keepFiltered(slots, from, count);
    if (keepShown) count = keepShown(slots, from, count);
    if (count === from) continue;

    fewestOver[block] = surelyOver;
    over.fill(surelyOver, from, count);
    for (let person = 0; unsure >> person; person++)
      if (unsure & (1 << person)) judge(columns, reaches[person], selection, from, count);
    if (unsure) count = dropOver(selection, from, count, bar);
    else if (surelyOver === 0) selection.withinLimits += count - from;
  }
  selection.total = count;
  return selection;
}
