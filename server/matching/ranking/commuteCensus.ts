import { toleratedMinutes, type Journey } from '#domain/matching/commute';
import { SEARCH_LIMITS } from '#domain/searches/search';
import { firstSlot, homesIn } from './masks';
import { minutesAt, reachOf } from './reach';
import { limitRing, outerRing, outside, type Ring } from './rings';
import type { Selection } from './selection';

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
  const { store, results } = candidates;
  const reaches = journeys.map(reachOf);
  const tolls = journeys.map(() => ({
    removed: 0,
    aloneTooFar: new Int32Array(HOPELESS + 1),
    aloneOver: new Int32Array(HOPELESS + 1),
  }));
  const [limits, outers] = [reaches.map(limitRing), reaches.map(outerRing)];
  const beyond = new Int32Array(journeys.length);

  /** Leaves each person's homes outside their ring in `beyond`, and counts those that are outside no other. */
  function countAlone(block: number, rings: Ring[], which: 'aloneOver' | 'aloneTooFar'): void {
    let [once, twice] = [0, 0];
    for (let person = 0; person < rings.length; person++) {
      beyond[person] = outside(store, block, results[block], rings[person]);
      twice |= once & beyond[person];
      once |= beyond[person];
    }
    for (let person = 0; once !== twice && person < rings.length; person++) {
      const homes = tolls[person][which];
      for (let rest = beyond[person] & ~twice; rest; rest &= rest - 1)
        homes[Math.min(HOPELESS, minutesAt(store.columns, firstSlot(block, rest), reaches[person]))]++;
    }
  }

  for (let block = 0; block < results.length; block++) {
    if (!results[block]) continue;
    countAlone(block, limits, 'aloneOver');
    countAlone(block, outers, 'aloneTooFar');
    for (let person = 0, gone = 0; person < tolls.length; gone |= beyond[person++])
      tolls[person].removed += homesIn(beyond[person] & ~gone);
  }
  return tolls;
}
