import type { ResultFilters } from '#domain/matching/filters';
import type { Criteria } from '#domain/matching/formula';
import { dayNumber, FEATURE_BITS, STYLES } from './columns';
import { firstSlot, lowestBit } from './masks';
import { atLeast, HAS, LACKS, PLANE, PLANES_A_BLOCK } from './planes';
import type { HomeStore } from './store';

/** The search and its filters, as tests on a block's planes. */
export interface Sieve {
  /** Pairs: a plane, and `HAS` or `LACKS`. */
  flags: Int32Array;
  /** Threes: a number's planes, the least that passes, and the least that is too much. */
  ranges: Int32Array;
}

const UNBOUNDED = 2 ** 29;
const between = (plane: number, least: number, most: number): number[] => [
  plane,
  least,
  Math.min(most + 1, UNBOUNDED),
];

export function sieveOf(criteria: Criteria, filters: ResultFilters): Sieve {
  const { rentMin = 0, rentMax = Infinity, bedroomsMin = 0, bedroomsMax = Infinity } = filters;
  const styles = STYLES.flatMap(({ type, furnished }, style) =>
    [type, 'any'].includes(criteria.propertyType) &&
    type === (filters.type ?? type) &&
    furnished === (filters.furnished ?? furnished)
      ? []
      : [PLANE.style + style, LACKS],
  );
  const features = (filters.features ?? [])
    .flatMap((feature) => FEATURE_BITS.get(feature) ?? [])
    .flatMap((bit) => [PLANE.features + lowestBit(bit), HAS]);
  const ranges = [
    between(PLANE.rent, Math.max(criteria.rentMin, rentMin), Math.min(criteria.rentMax, rentMax)),
    between(PLANE.bedrooms, Math.max(criteria.bedroomsMin, bedroomsMin), bedroomsMax),
    filters.bathroomsMin ? between(PLANE.bathrooms, filters.bathroomsMin, Infinity) : [],
    criteria.moveIn ? between(PLANE.availableDay, -UNBOUNDED, dayNumber(criteria.moveIn)) : [],
  ];
  return { flags: new Int32Array([...styles, ...features]), ranges: new Int32Array(ranges.flat()) };
}

export function passing(planes: Int32Array, block: number, { flags, ranges }: Sieve): number {
  const at = block * PLANES_A_BLOCK;
  let mask = planes[at + PLANE.present];
  for (let i = 0; i < flags.length; i += 2) mask &= planes[at + flags[i]] ^ flags[i + 1];
  for (let i = 0; mask && i < ranges.length; i += 3)
    mask &= atLeast(planes, at + ranges[i], ranges[i + 1]) & ~atLeast(planes, at + ranges[i], ranges[i + 2]);
  return mask;
}

export type HomeTest = (slot: number) => boolean;

export function narrowed(block: number, mask: number, test: HomeTest): number {
  let kept = mask;
  for (let rest = mask; rest; rest &= rest - 1) if (!test(firstSlot(block, rest))) kept ^= rest & -rest;
  return kept;
}

/** The filters that no plane holds, or null when there are none. */
export function unusualFilters(store: HomeStore, filters: ResultFilters): HomeTest | null {
  const rare = (filters.features ?? []).filter((feature) => !FEATURE_BITS.has(feature));
  const anyArea = filters.area === undefined;
  if (anyArea && rare.length === 0) return null;
  const { rareFeatures, area } = store.columns;
  const wantedArea = store.areas.find(filters.area ?? '');
  return (slot) =>
    (anyArea || area[slot] === wantedArea) &&
    rare.every((feature) => store.rareFeatures.values[rareFeatures[slot]].includes(feature));
}
