import { featureKey } from '#domain/matching/features';
import type { HomeFacts } from '#domain/matching/formula';
import { rentBand } from '#domain/matching/taste';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import { allocateBlocks, BLOCK, blockCount, measureBlock, neighbourlyOrder } from './blocks';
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
const allocateScratch = (
  capacity: number,
): Record<'slots' | 'ends', Int32Array> & Record<'over' | 'fewestOver', Uint8Array> => ({
  slots: new Int32Array(capacity + 1),
  over: new Uint8Array(capacity + 1),
  ends: new Int32Array(blockCount(capacity)),
  fewestOver: new Uint8Array(blockCount(capacity)),
});

/**
 * The live homes, as columns. A change vacates the home's slot and appends a new one, so it costs the same
 * however many homes there are.
 */
export class HomeStore {
  columns = allocateColumns(0);
  blocks = allocateBlocks(0);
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
    const arrays = [this.columns, this.blocks, this.scratch].flatMap(Object.values) as ArrayBufferView[];
    return arrays.reduce((sum, array) => sum + array.byteLength, this.index.byteLength);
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

  /** Brings the blocks up to date with the changes. Every query starts with it. */
  settle(): void {
    const allowance = Math.max(MIN_LOOSE, Math.ceil(this.size / LOOSE_SHARE));
    if (this.loose > allowance) {
      const order = neighbourlyOrder(this.columns, this.size);
      this.size = order.length;
      this.loose = 0;
      this.resize(order.length + 2 * allowance, order);
    }
    if (this.measured === this.size) return;
    for (let block = Math.floor(this.measured / BLOCK); block < blockCount(this.size); block++)
      measureBlock(this.columns, this.size, this.blocks, block);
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
    this.blocks = allocateBlocks(blockCount(capacity));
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
