import { toleratedMinutes, type Journey } from '#domain/matching/commute';
import { SEARCH_LIMITS } from '#domain/searches/search';
import { BLOCK, blockCount } from './blocks';
import { judgeBlock, minutesAt, reachOf } from './reach';
import type { Selection } from './sift';

/** What one person's limit does to the candidates. The arrays count homes by that person's minutes. */
export interface Toll {
  /** Homes too far for them, and for nobody before them. */
  removed: number;
  /** Homes too far for them alone. */
  aloneTooFar: Int32Array;
  /** Homes over their limit alone. */
  aloneOver: Int32Array;
}

/** No limit could let in a home this many minutes away. */
const HOPELESS = toleratedMinutes(SEARCH_LIMITS.minutes.max) + 1;

/** Every person's toll in one pass over `candidates`, a selection made with no commuters. */
export function takeCommuteCensus(candidates: Selection, journeys: Journey[]): Toll[] {
  const { store, slots, ends } = candidates;
  const { columns, blocks } = store;
  const reaches = journeys.map(reachOf);
  const tolls = journeys.map(() => ({
    removed: 0,
    aloneTooFar: new Int32Array(HOPELESS + 1),
    aloneOver: new Int32Array(HOPELESS + 1),
  }));
  // For each home of a block, a bit for each person.
  const over = new Uint8Array(BLOCK);
  const tooFar = new Uint8Array(BLOCK);
  const countAlone = (people: number, slot: number, which: 'aloneOver' | 'aloneTooFar'): void => {
    const person = 31 - Math.clz32(people);
    tolls[person][which][Math.min(HOPELESS, minutesAt(columns, slot, reaches[person]))]++;
  };

  for (let block = 0, from = 0; block < blockCount(store.size); from = ends[block++]) {
    const homes = ends[block] - from;
    if (homes === 0) continue;
    let allOver = 0;
    let allTooFar = 0;
    over.fill(0);
    tooFar.fill(0);
    for (let person = 0; person < reaches.length; person++) {
      const reach = reaches[person];
      const verdict = judgeBlock(blocks, block, reach);
      if (verdict === 'tooFar') allTooFar |= 1 << person;
      else if (verdict === 'over') allOver |= 1 << person;
      else if (verdict === 'mixed') {
        const limit = reach.journey.maxMinutes;
        const tolerated = toleratedMinutes(limit);
        for (let i = 0; i < homes; i++) {
          const minutes = minutesAt(columns, slots[from + i], reach);
          over[i] |= +(minutes > limit) << person;
          tooFar[i] |= +(minutes > tolerated) << person;
        }
      }
    }
    for (let i = 0; i < homes; i++) {
      const far = tooFar[i] | allTooFar;
      const late = over[i] | allOver | far;
      if (far) tolls[31 - Math.clz32(far & -far)].removed++;
      if (far && !(far & (far - 1))) countAlone(far, slots[from + i], 'aloneTooFar');
      if (late && !(late & (late - 1))) countAlone(late, slots[from + i], 'aloneOver');
    }
  }
  return tolls;
}
