import type { Criteria } from '#domain/matching/formula';
import { blockOf, firstSlot } from './masks';
import type { Reach } from './reach';
import type { HomeStore } from './store';

/** A search's results, unordered. It lives in the store's scratch arrays, so use it before the next `sift` or `await`. */
export interface Selection {
  store: HomeStore;
  criteria: Criteria;
  reaches: Reach[];
  total: number;
  withinLimits: number;
  /** For each block, the mask of its results. */
  results: Int32Array;
  /** For each block, `OVER_BITS` planes that count the people who are over their limit. */
  over: Int32Array;
}

export const OVER_BITS = 3;

/** Counts one more person as over their limit, for some of a block's homes. */
export function addOver(over: Int32Array, block: number, homes: number): void {
  for (let at = block * OVER_BITS, carry = homes; carry; at++) {
    const before = over[at];
    over[at] = before ^ carry;
    carry &= before;
  }
}

/** The block's homes that put anyone over their limit. */
export function anyOver(over: Int32Array, block: number): number {
  const at = block * OVER_BITS;
  return over[at] | over[at + 1] | over[at + 2];
}

export function peopleOver({ over }: Selection, slot: number): number {
  const at = blockOf(slot) * OVER_BITS;
  return ((over[at] >> slot) & 1) | (((over[at + 1] >> slot) & 1) << 1) | (((over[at + 2] >> slot) & 1) << 2);
}

/** The lowest such count among a block's results. */
export function fewestOver({ results, over }: Selection, block: number): number {
  let homes = results[block];
  let fewest = 0;
  for (let bit = OVER_BITS - 1; bit >= 0; bit--) {
    const lower = homes & ~over[block * OVER_BITS + bit];
    if (lower) homes = lower;
    else fewest |= 1 << bit;
  }
  return fewest;
}

/** The results' slots in order, less any in `except`, which is a copy of another selection's `results`. */
export function slotsOf({ store, results }: Selection, except?: Int32Array): Int32Array {
  const { slots } = store.scratch;
  let count = 0;
  for (let block = 0; block < results.length; block++) {
    const homes = except ? results[block] & ~except[block] : results[block];
    for (let rest = homes; rest; rest &= rest - 1) slots[count++] = firstSlot(block, rest);
  }
  return slots.subarray(0, count);
}
