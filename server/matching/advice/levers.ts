import { toleratedMinutes } from '#domain/matching/commute';
import type { Criteria } from '#domain/matching/formula';
import { formatPounds } from '#domain/money';
import { widenBbox } from '#domain/places/geo';
import { SEARCH_LIMITS, type Commuter, type Search, type SearchPatch } from '#domain/searches/search';
import { formatDay } from '#domain/time';
import { countOf } from '#domain/words';
import { dayFromNumber, dayNumber } from '../ranking/columns';
import type { Toll } from '../ranking/commuteCensus';
import { peopleOver, slotsOf, type Selection } from '../ranking/selection';
import { boxTest } from '../ranking/sift';
import type { HomeStore } from '../ranking/store';

export interface Counts {
  total: number;
  withinLimits: number;
}

/** What advice is worked out from. */
export interface Situation extends Counts {
  search: Search;
  store: HomeStore;
  /** The masks of the results that the search has now. */
  results: Int32Array;
  /** The results that the search would have with these changes. */
  tryWith(changes: Partial<Criteria>): Selection;
}

/** One way to loosen a search, with the homes that it would add. */
export interface Step {
  /** "Raise the budget by £100". */
  action: string;
  patch: SearchPatch;
  gain: Counts;
  /** A large concession, offered only to someone who is short of homes. */
  drastic: boolean;
  /** The member whose claimed commute it changes. */
  forUserId?: string;
}

/** Ever larger steps on one requirement. */
export type Lever = Step[];

const POUNDS = { steps: [50, 100, 150, 200, 250, 300, 400, 500, 750, 1000, 1500, 2000], modestShare: 0.15 };
const MINUTES = { steps: [5, 10, 15, 20, 25, 30, 45, 60, 90], modest: 15 };
const DAYS = { steps: [7, 14, 21, 30, 45, 60, 90, 180], modest: 30 };
const KM = { steps: [2, 5, 10], modest: 5 };
const LAST_DAY = dayNumber('9999-12-31');

/** For each size of step, the homes that it brings in. `largest` is the last, and `needs` says how large a one a home takes. */
function gainsBy(
  { tryWith, results }: Situation,
  largest: Partial<Criteria>,
  sizes: number[],
  needs: (slot: number) => number,
): Counts[] {
  const selection = tryWith(largest);
  const gains = sizes.map(() => ({ total: 0, withinLimits: 0 }));
  for (const slot of slotsOf(selection, results)) {
    const needed = needs(slot);
    let step = 0;
    while (sizes[step] < needed) step++;
    gains[step].total++;
    gains[step].withinLimits += +(peopleOver(selection, slot) === 0);
  }
  for (let step = 1; step < gains.length; step++) {
    gains[step].total += gains[step - 1].total;
    gains[step].withinLimits += gains[step - 1].withinLimits;
  }
  return gains;
}

/** The steps that fit in `room`, the last cut short to fill it. */
const stepsWithin = (steps: number[], room: number): number[] =>
  [...new Set(steps.map((size) => Math.min(size, room)))].filter((size) => size > 0);

export const gainOver = (before: Counts, after: Counts): Counts => ({
  total: after.total - before.total,
  withinLimits: after.withinLimits - before.withinLimits,
});

function higherRent(situation: Situation): Lever {
  const { rentMax } = situation.search;
  const sizes = stepsWithin(POUNDS.steps, SEARCH_LIMITS.rent.max - rentMax);
  const dearer = { rentMin: rentMax + 1, rentMax: rentMax + Math.max(0, ...sizes) };
  const { rent } = situation.store.columns;
  return gainsBy(situation, dearer, sizes, (slot) => rent[slot] - rentMax).map((gain, i) => ({
    action: `Raise the budget by ${formatPounds(sizes[i])}`,
    patch: { rentMax: rentMax + sizes[i] },
    drastic: i > 1 && sizes[i] > rentMax * POUNDS.modestShare,
    gain,
  }));
}

function lowerRent(situation: Situation): Lever {
  const { rentMin } = situation.search;
  const sizes = stepsWithin(POUNDS.steps, rentMin - SEARCH_LIMITS.rent.min);
  const cheaper = { rentMin: rentMin - Math.max(0, ...sizes), rentMax: rentMin - 1 };
  const { rent } = situation.store.columns;
  return gainsBy(situation, cheaper, sizes, (slot) => rentMin - rent[slot]).map((gain, i) => ({
    action: `Include rents from ${formatPounds(rentMin - sizes[i])}`,
    patch: { rentMin: rentMin - sizes[i] },
    drastic: i > 1 && sizes[i] > rentMin * POUNDS.modestShare,
    gain,
  }));
}

export const acceptBedrooms = (bedrooms: number): string =>
  bedrooms === 0 ? 'Accept a studio' : `Accept ${countOf(bedrooms, 'bedroom')}`;

function fewerBedrooms(situation: Situation): Lever {
  const { bedroomsMin } = situation.search;
  if (bedroomsMin === 0) return [];
  const sizes = Array.from({ length: bedroomsMin }, (_, i) => i + 1);
  const { bedrooms } = situation.store.columns;
  return gainsBy(situation, { bedroomsMin: 0 }, sizes, (slot) => bedroomsMin - bedrooms[slot]).map(
    (gain, i) => ({
      action: acceptBedrooms(bedroomsMin - sizes[i]),
      patch: { bedroomsMin: bedroomsMin - sizes[i] },
      drastic: i > 0,
      gain,
    }),
  );
}

export const ANY_TYPE = 'Consider any type of home';

function anyType(situation: Situation): Lever {
  if (situation.search.propertyType === 'any') return [];
  const patch = { propertyType: 'any' } as const;
  return [{ action: ANY_TYPE, patch, drastic: false, gain: gainOver(situation, situation.tryWith(patch)) }];
}

export const moveInBy = (day: string): string => `Move in by ${formatDay(day)}`;

function laterMove(situation: Situation): Lever {
  const { moveIn } = situation.search;
  if (!moveIn) return [];
  const day = dayNumber(moveIn);
  const sizes = stepsWithin(DAYS.steps, LAST_DAY - day);
  const later = { moveIn: dayFromNumber(day + Math.max(0, ...sizes)) };
  const { availableDay } = situation.store.columns;
  return gainsBy(situation, later, sizes, (slot) => availableDay[slot] - day).map((gain, i) => ({
    action: `Move in ${countOf(sizes[i], 'day')} later`,
    patch: { moveIn: dayFromNumber(day + sizes[i]) },
    drastic: sizes[i] > DAYS.modest,
    gain,
  }));
}

function widerBox(situation: Situation): Lever {
  const { bbox, widenKm } = situation.search;
  const sizes = stepsWithin(KM.steps, SEARCH_LIMITS.widenKm - widenKm);
  if (sizes.length === 0) return [];
  const boxes = sizes.map((km) => widenBbox(bbox, km));
  const tests = boxes.map((box) => boxTest(situation.store, box));
  const needs = (slot: number): number => sizes[tests.findIndex((holds) => holds(slot))];
  return gainsBy(situation, { bbox: boxes.at(-1) }, sizes, needs).map((gain, i) => ({
    action: `Look ${sizes[i]} km further out`,
    patch: { widenKm: widenKm + sizes[i] },
    drastic: sizes[i] > KM.modest,
    gain,
  }));
}

export const moreMinutes = ({ label }: Commuter, minutes: number): string =>
  `Give ${label} ${countOf(minutes, 'more minute')}`;

function longerCommute({ search }: Situation, commuter: Commuter, toll: Toll): Lever {
  const upTo = (homes: Int32Array, minutes: number): number =>
    homes.subarray(0, minutes + 1).reduce((sum, count) => sum + count, 0);
  const forUserId = commuter.userId && commuter.userId !== search.ownerId ? commuter.userId : undefined;
  return stepsWithin(MINUTES.steps, SEARCH_LIMITS.minutes.max - commuter.maxMinutes).map((size) => {
    const maxMinutes = commuter.maxMinutes + size;
    const changed = { ...commuter, maxMinutes };
    return {
      action: moreMinutes(commuter, size),
      patch: {
        commuters: forUserId ? [changed] : search.commuters.map((one) => (one === commuter ? changed : one)),
      },
      gain: {
        total: upTo(toll.aloneTooFar, toleratedMinutes(maxMinutes)),
        withinLimits: upTo(toll.aloneOver, maxMinutes),
      },
      drastic: size > MINUTES.modest,
      forUserId,
    };
  });
}

export const leversFor = (situation: Situation, tolls: Toll[]): Lever[] => [
  ...situation.search.commuters.map((commuter, i) => longerCommute(situation, commuter, tolls[i])),
  ...[higherRent, lowerRent, laterMove, widerBox, fewerBedrooms, anyType].map((lever) => lever(situation)),
];
