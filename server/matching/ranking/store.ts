import { featureKey } from '#domain/matching/features';
import type { HomeFacts } from '#domain/matching/formula';
import { rentBand } from '#domain/matching/taste';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import { allocateBounds, measure, REGION_BLOCKS, regionCount } from './bounds';
import {
  allocateColumns,
  copyColumns,
  dayNumber,
  FEATURE_BITS,
  ID_WORDS,
  KINDS,
  OUT_OF_RANGE,
  styleOf,
  unitVector,
  VACANT,
  writeId,
} from './columns';
import { neighbourlyOrder } from './curve';
import { bitOf, BLOCK, blockCount, blockOf } from './masks';
import { PLANE, PLANES_A_BLOCK, slicePlanes } from './planes';
import { OVER_BITS, type Selection } from './selection';

/** Numbers each distinct value, so that a column can hold the number. */
class Dictionary<T> {
  readonly values: T[] = [];
  private readonly numbers = new Map<string, number>();

  find(name: string): number {
    return this.numbers.get(name) ?? -1;
  }

  add(name: string, value: T): number {
    if (!this.numbers.has(name)) this.numbers.set(name, this.values.push(value) - 1);
    return this.find(name);
  }
}

/** New and vacated slots are put in order once there are more than this, or than one slot in `LOOSE_SHARE`. */
const MIN_LOOSE = 512;
const LOOSE_SHARE = 32;
const REMEMBERED_SPELLINGS = 10_000;

/** Working memory for one query at a time: see `Selection`. */
const allocateScratch = (capacity: number): Record<'slots' | 'results' | 'over', Int32Array> => ({
  slots: new Int32Array(capacity),
  results: new Int32Array(blockCount(capacity)),
  over: new Int32Array(blockCount(capacity) * OVER_BITS),
});

/**
 * The live homes, as columns. A change vacates the home's slot and appends a new one, so it costs the same
 * however many homes there are.
 */
export class HomeStore {
  columns = allocateColumns(0);
  planes = new Int32Array(0);
  blocks = allocateBounds(0);
  regions = allocateBounds(0);
  scratch = allocateScratch(0);
  /** Slots in use, vacant ones included. */
  size = 0;
  readonly areas = new Dictionary<string>();
  readonly rareFeatures = new Dictionary<string[]>();

  /** Slot + 1 by id, with open addressing: a Map of strings would outweigh all the columns. */
  private index = new Int32Array(1);
  private readonly probe = new Uint32Array(ID_WORDS);
  private readonly spellings = new Map<string, string>();
  private measured = 0;
  private loose = 0;

  constructor() {
    this.rareFeatures.add('', []);
  }

  /** Bytes held in typed arrays. */
  get bytes(): number {
    const { columns, blocks, regions, scratch, planes, index } = this;
    const arrays = [columns, blocks, regions, scratch, { planes, index }].flatMap(Object.values);
    return (arrays as ArrayBufferView[]).reduce((sum, array) => sum + array.byteLength, 0);
  }

  /** The scratch masks, emptied for a new selection. */
  blankMasks(): Pick<Selection, 'results' | 'over'> {
    const { results, over } = this.scratch;
    return { results: results.subarray(0, blockCount(this.size)).fill(0), over: over.fill(0) };
  }

  /** -1 when it is not here. */
  slotOf(id: string): number {
    writeId(id, this.probe, 0);
    const slot = this.index[this.bucketOf(this.probe, 0)] - 1;
    return slot >= 0 && this.columns.rent[slot] !== VACANT ? slot : -1;
  }

  remove(id: string): void {
    const slot = this.slotOf(id);
    if (slot < 0) return;
    this.columns.rent[slot] = VACANT;
    this.planes[blockOf(slot) * PLANES_A_BLOCK + PLANE.present] &= ~bitOf(slot);
    this.loose++;
  }

  put(home: HomeFacts): void {
    this.remove(home.id);
    if (this.size === this.columns.rent.length) this.resize(Math.max(BLOCK, this.size * 2));
    const { columns } = this;
    const slot = this.size++;
    this.loose++;
    writeId(home.id, columns.id, slot * ID_WORDS);
    this.index[this.bucketOf(columns.id, slot * ID_WORDS)] = slot + 1;
    const { x, y, z } = unitVector(home);
    columns.lat[slot] = home.lat;
    columns.lon[slot] = home.lon;
    columns.x[slot] = x;
    columns.y[slot] = y;
    columns.z[slot] = z;
    columns.rent[slot] = Math.min(home.rentPcm, OUT_OF_RANGE);
    columns.rentBand[slot] = rentBand(home.rentPcm);
    columns.bedrooms[slot] = home.bedrooms;
    columns.bathrooms[slot] = home.bathrooms;
    columns.style[slot] = styleOf(home.type, home.furnished);
    columns.availableDay[slot] = dayNumber(home.availableFrom);
    columns.publishedMs[slot] = home.publishedAt ? Date.parse(home.publishedAt) : 0;
    columns.area[slot] = this.areas.add(home.area, home.area);
    columns.nearest.fill(OUT_OF_RANGE, slot * KINDS, (slot + 1) * KINDS);
    for (const { category, distanceM } of home.surroundings.facilities)
      columns.nearest[slot * KINDS + FACILITY_CATEGORIES.indexOf(category)] = Math.min(
        distanceM,
        OUT_OF_RANGE,
      );
    this.putFeatures(slot, home.features);
  }

  /** Brings the planes and bounds up to date with the changes. Every query starts with it. */
  settle(): void {
    const allowance = Math.max(MIN_LOOSE, Math.ceil(this.size / LOOSE_SHARE));
    if (this.loose > allowance) {
      const order = neighbourlyOrder(this.columns, this.size);
      this.size = order.length;
      this.loose = 0;
      this.resize(order.length + 2 * allowance, order);
    }
    if (this.measured === this.size) return;
    const { columns, size } = this;
    for (let block = blockOf(this.measured); block < blockCount(size); block++) {
      measure(columns, block * BLOCK, Math.min(size, (block + 1) * BLOCK), this.blocks, block);
      slicePlanes(columns, size, this.planes, block);
    }
    const span = REGION_BLOCKS * BLOCK;
    for (let region = Math.floor(this.measured / span); region < regionCount(size); region++)
      measure(columns, region * span, Math.min(size, (region + 1) * span), this.regions, region);
    this.measured = this.size;
  }

  private putFeatures(slot: number, written: string[]): void {
    if (this.spellings.size > REMEMBERED_SPELLINGS) this.spellings.clear();
    let bits = 0;
    const rare: string[] = [];
    for (const spelling of written) {
      let key = this.spellings.get(spelling);
      if (key === undefined) this.spellings.set(spelling, (key = featureKey(spelling)));
      const bit = FEATURE_BITS.get(key);
      if (bit) bits |= bit;
      else if (key !== '' && !rare.includes(key)) rare.push(key);
    }
    this.columns.features[slot] = bits;
    this.columns.rareFeatures[slot] = this.rareFeatures.add(rare.sort().join(), rare);
  }

  private resize(capacity: number, order?: Int32Array): void {
    this.columns = copyColumns(this.columns, capacity, order);
    this.planes = new Int32Array(blockCount(capacity) * PLANES_A_BLOCK);
    this.blocks = allocateBounds(blockCount(capacity));
    this.regions = allocateBounds(regionCount(capacity));
    this.scratch = allocateScratch(capacity);
    this.measured = 0;
    this.index = new Int32Array(2 ** Math.ceil(Math.log2(capacity * 1.5)));
    for (let slot = 0; slot < this.size; slot++)
      this.index[this.bucketOf(this.columns.id, slot * ID_WORDS)] = slot + 1;
  }

  /** The bucket that holds the id at `words[at]`, or the empty one where it belongs. */
  private bucketOf(words: Uint32Array, at: number): number {
    const { index } = this;
    const ids = this.columns.id;
    const mask = index.length - 1;
    const hash = Math.imul(words[at] ^ words[at + 1] ^ words[at + 2] ^ words[at + 3], 0x9e3779b1);
    for (let bucket = (hash ^ (hash >>> 15)) & mask; ; bucket = (bucket + 1) & mask) {
      if (index[bucket] === 0) return bucket;
      const held = (index[bucket] - 1) * ID_WORDS;
      let word = 0;
      while (word < ID_WORDS && ids[held + word] === words[at + word]) word++;
      if (word === ID_WORDS) return bucket;
    }
  }
}
