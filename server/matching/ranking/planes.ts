import { STYLES, VACANT, type Columns } from './columns';
import { bitOf, BLOCK, EVERY_HOME, lowestBit } from './masks';

let words = 0;
const flags = (count: number): number => (words += count) - count;
/** The block's lowest and highest, then each home's excess over the lowest, from its lowest bit up. */
const wholeNumber = (bits: number): number => flags(2 + bits);

/**
 * Where each fact starts among a block's planes. A plane is the mask of the homes that have one bit of one fact set,
 * so one operation tests a whole block.
 */
export const PLANE = {
  present: flags(1),
  style: flags(STYLES.length),
  rent: wholeNumber(16),
  bedrooms: wholeNumber(8),
  /** Enough for the years 0 to 9999. */
  availableDay: wholeNumber(22),
  bathrooms: wholeNumber(8),
  features: flags(32),
};
export const PLANES_A_BLOCK = words;

/** `plane ^ HAS` is the homes that have a flag, and `plane ^ LACKS` the others. */
export const HAS = 0;
export const LACKS = EVERY_HOME;

const NUMBERS = ['rent', 'bedrooms', 'availableDay', 'bathrooms'] as const;

function spread(planes: Int32Array, first: number, value: number, slot: number): void {
  for (let rest = value; rest; rest &= rest - 1) planes[first + lowestBit(rest)] |= bitOf(slot);
}

function sliceNumbers(
  planes: Int32Array,
  at: number,
  values: ArrayLike<number>,
  start: number,
  end: number,
): void {
  let [lowest, highest] = [values[start], values[start]];
  for (let slot = start; slot < end; slot++) {
    lowest = Math.min(lowest, values[slot]);
    highest = Math.max(highest, values[slot]);
  }
  planes[at] = lowest;
  planes[at + 1] = highest;
  for (let slot = start; slot < end; slot++) spread(planes, at + 2, values[slot] - lowest, slot);
}

export function slicePlanes(columns: Columns, size: number, planes: Int32Array, block: number): void {
  const at = block * PLANES_A_BLOCK;
  const [start, end] = [block * BLOCK, Math.min(size, (block + 1) * BLOCK)];
  planes.fill(0, at, at + PLANES_A_BLOCK);
  for (const fact of NUMBERS) sliceNumbers(planes, at + PLANE[fact], columns[fact], start, end);
  for (let slot = start; slot < end; slot++) {
    spread(planes, at + PLANE.present, +(columns.rent[slot] !== VACANT), slot);
    spread(planes, at + PLANE.style, 1 << columns.style[slot], slot);
    spread(planes, at + PLANE.features, columns.features[slot], slot);
  }
}

/** The homes whose number, in the planes from `at`, is `least` or more. */
export function atLeast(planes: Int32Array, at: number, least: number): number {
  const excess = least - planes[at];
  if (excess <= 0) return EVERY_HOME;
  if (least > planes[at + 1]) return 0;
  let above = 0;
  let level = EVERY_HOME;
  for (let bit = 31 - Math.clz32(planes[at + 1] - planes[at]); bit >= 0 && level; bit--) {
    const plane = planes[at + 2 + bit];
    const wanted = -((excess >> bit) & 1);
    above |= level & plane & ~wanted;
    level &= ~(plane ^ wanted);
  }
  return above | level;
}
