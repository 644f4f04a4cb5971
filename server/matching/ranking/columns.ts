import { HOME_TYPES, type HomeType } from '#domain/listings/home';
import { COMMON_FEATURES } from '#domain/matching/features';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import { RADIANS, type Point } from '#domain/places/geo';
import { DAY_MS } from '#domain/time';

/** One typed array for each fact that ranking needs. A home's index in them is its slot. */
export interface Columns {
  /** `ID_WORDS` to a home. */
  id: Uint32Array;
  lat: Float64Array;
  lon: Float64Array;
  /** The point as a unit vector, so that distances need no trigonometry. */
  x: Float64Array;
  y: Float64Array;
  z: Float64Array;
  /** `VACANT` in a slot whose home has gone, which no search's range takes in. */
  rent: Uint16Array;
  rentBand: Uint8Array;
  bedrooms: Uint8Array;
  bathrooms: Uint8Array;
  /** Type and furnishing: see `styleOf`. */
  style: Uint8Array;
  availableDay: Int32Array;
  publishedMs: Float64Array;
  /** A bit for each of `COMMON_FEATURES`. */
  features: Int32Array;
  /** Its other features, as an index into the store's `rareFeatures`. */
  rareFeatures: Int32Array;
  /** An index into the store's `areas`. */
  area: Int32Array;
  /** Metres to the nearest facility of each kind, `KINDS` to a home. */
  nearest: Uint16Array;
}

export const ID_WORDS = 4;
export const KINDS = FACILITY_CATEGORIES.length;
export const VACANT = 0;
/** The most that a 16-bit column holds: beyond any rent or distance that a search can ask for. */
export const OUT_OF_RANGE = 0xffff;

export const allocateColumns = (capacity: number): Columns => ({
  id: new Uint32Array(capacity * ID_WORDS),
  lat: new Float64Array(capacity),
  lon: new Float64Array(capacity),
  x: new Float64Array(capacity),
  y: new Float64Array(capacity),
  z: new Float64Array(capacity),
  rent: new Uint16Array(capacity),
  rentBand: new Uint8Array(capacity),
  bedrooms: new Uint8Array(capacity),
  bathrooms: new Uint8Array(capacity),
  style: new Uint8Array(capacity),
  availableDay: new Int32Array(capacity),
  publishedMs: new Float64Array(capacity),
  features: new Int32Array(capacity),
  rareFeatures: new Int32Array(capacity),
  area: new Int32Array(capacity),
  nearest: new Uint16Array(capacity * KINDS),
});

type Cells = Uint32Array | Uint16Array | Uint8Array;

/** The same bytes as one of three array types. Code that meets more than four is compiled to run several times slower. */
const cellsOf = (column: Columns[keyof Columns]): Cells =>
  column instanceof Uint8Array || column instanceof Uint16Array ? column : new Uint32Array(column.buffer);

function reorder(source: Cells, target: Cells, width: number, order: Int32Array): void {
  for (let slot = 0, to = 0; slot < order.length; slot++)
    for (let from = order[slot] * width, end = from + width; from < end;) target[to++] = source[from++];
}

/** A copy with room for `capacity` homes. With `order`, it holds only those slots, in that order. */
export function copyColumns(from: Columns, capacity: number, order?: Int32Array): Columns {
  const to = allocateColumns(capacity);
  for (const name of Object.keys(to) as (keyof Columns)[]) {
    const [source, target] = [cellsOf(from[name]), cellsOf(to[name])];
    if (order) reorder(source, target, (target.length / capacity) | 0, order);
    else target.set(source);
  }
  return to;
}

export const STYLES = HOME_TYPES.flatMap((type) => [false, true].map((furnished) => ({ type, furnished })));
export const styleOf = (type: HomeType, furnished: boolean): number =>
  HOME_TYPES.indexOf(type) * 2 + Number(furnished);

export const FEATURE_BITS = new Map<string, number>(COMMON_FEATURES.map((feature, i) => [feature, 1 << i]));

export const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;
export const dayFromNumber = (days: number): string => new Date(days * DAY_MS).toISOString().slice(0, 10);

export function unitVector({ lat, lon }: Point): { x: number; y: number; z: number } {
  const ring = Math.cos(lat * RADIANS);
  return { x: ring * Math.cos(lon * RADIANS), y: ring * Math.sin(lon * RADIANS), z: Math.sin(lat * RADIANS) };
}

/** Writes a UUID as `ID_WORDS` numbers. */
export function writeId(id: string, words: Uint32Array, at: number): void {
  let word = 0;
  for (let i = 0, digits = 0; i < id.length; i++) {
    const code = id.charCodeAt(i);
    if (code === 45) continue;
    word = (word << 4) | ((code & 15) + (code >> 6) * 9);
    if (++digits % 8 === 0) words[at++] = word;
  }
}

export function readId({ id }: Columns, slot: number): string {
  let hex = '';
  for (let word = 0; word < ID_WORDS; word++) hex += id[slot * ID_WORDS + word].toString(16).padStart(8, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}
