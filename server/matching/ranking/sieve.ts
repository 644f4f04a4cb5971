import type { ResultFilters } from '#domain/matching/filters';
import type { Criteria } from '#domain/matching/formula';
import type { Bbox } from '#domain/places/geo';
import { dayNumber, FEATURE_BITS, OUT_OF_RANGE, STYLES, VACANT, type Columns } from './columns';
import type { HomeStore } from './store';

const ANY_DAY = 2 ** 29;

/** The search and its filters, as the whole numbers that the columns hold. */
interface Sieve {
  rentMin: number;
  rentMax: number;
  bedroomsMin: number;
  lastDay: number;
  /** A bit for each style that is not wanted. */
  refusedStyles: number;
}

export function sieveOf(criteria: Criteria, filters: ResultFilters): Sieve {
  const refused = STYLES.map(
    ({ type, furnished }) =>
      (criteria.propertyType !== 'any' && type !== criteria.propertyType) ||
      type !== (filters.type ?? type) ||
      furnished !== (filters.furnished ?? furnished),
  );
  return {
    rentMin: Math.max(VACANT + 1, criteria.rentMin, filters.rentMin ?? 0),
    rentMax: Math.min(OUT_OF_RANGE, criteria.rentMax, filters.rentMax ?? Infinity),
    bedroomsMin: Math.max(criteria.bedroomsMin, filters.bedroomsMin ?? 0),
    lastDay: criteria.moveIn ? dayNumber(criteria.moveIn) | 0 : ANY_DAY,
    refusedStyles: refused.reduce((bits, no, style) => bits | (Number(no) << style), 0),
  };
}

/** Appends the slots from `start` to `end` that pass. It has no branch to mispredict: a failed test sets the sign bit. */
export function gather(
  columns: Columns,
  sieve: Sieve,
  start: number,
  end: number,
  slots: Int32Array,
  count: number,
): number {
  const { rent, bedrooms, availableDay, style } = columns;
  const { rentMin, rentMax, bedroomsMin, lastDay, refusedStyles } = sieve;
  for (let slot = start; slot < end; slot++) {
    const pounds = rent[slot];
    const failed =
      (pounds - rentMin) |
      (rentMax - pounds) |
      (bedrooms[slot] - bedroomsMin) |
      (lastDay - availableDay[slot]) |
      ((refusedStyles >> style[slot]) << 31);
    slots[count] = slot;
    count = (count + 1 + (failed >> 31)) | 0;
  }
  return count;
}

/** Keeps some of `slots[from..to]`, and returns where they now end. */
type Narrowing = (slots: Int32Array, from: number, to: number) => number;

export function boxNarrowing({ lat, lon }: Columns, [west, south, east, north]: Bbox): Narrowing {
  return (slots, from, to) => {
    let count = from;
    for (let i = from; i < to; i++) {
      const slot = slots[i];
      slots[count] = slot;
      count += +(lon[slot] >= west) & +(lon[slot] <= east) & +(lat[slot] >= south) & +(lat[slot] <= north);
    }
    return count;
  };
}

/** The filters that most requests don't have, kept out of `gather`. */
export function filterNarrowing(store: HomeStore, filters: ResultFilters): Narrowing | null {
  const { bedroomsMax = 255, bathroomsMin = 0, features: wanted = [], area: areaName } = filters;
  if (bedroomsMax === 255 && bathroomsMin === 0 && wanted.length === 0 && areaName === undefined) return null;
  const { bedrooms, bathrooms, features, rareFeatures, area } = store.columns;
  const bits = wanted.reduce((all, feature) => all | (FEATURE_BITS.get(feature) ?? 0), 0);
  const rare = wanted.filter((feature) => !FEATURE_BITS.has(feature));
  const hasRare = (slot: number): boolean =>
    rare.every((feature) => store.rareFeatures.values[rareFeatures[slot]].includes(feature));
  const anyArea = areaName === undefined;
  const wantedArea = store.areas.find(areaName ?? '');
  return (slots, from, to) => {
    let count = from;
    for (let i = from; i < to; i++) {
      const slot = slots[i];
      if (!anyArea && area[slot] !== wantedArea) continue;
      const passes =
        +(bedrooms[slot] <= bedroomsMax) &
        +(bathrooms[slot] >= bathroomsMin) &
        +((features[slot] & bits) === bits);
      slots[count] = slot;
      count += rare.length === 0 ? passes : passes && +hasRare(slot);
    }
    return count;
  };
}

/** Blocks are visited in order, so one walk through the sorted hidden slots serves them all. */
export function hiddenNarrowing(store: HomeStore, hiddenIds: readonly string[]): Narrowing | null {
  if (hiddenIds.length === 0) return null;
  const hidden = new Int32Array(hiddenIds.length + 1).fill(store.size);
  hiddenIds.forEach((id, i) => (hidden[i] = store.slotOf(id)));
  hidden.sort();
  let next = 0;
  return (slots, from, to) => {
    if (from === to || hidden[next] > slots[to - 1]) return to;
    let count = from;
    for (let i = from; i < to; i++) {
      while (hidden[next] < slots[i]) next++;
      if (hidden[next] !== slots[i]) slots[count++] = slots[i];
    }
    return count;
  };
}
