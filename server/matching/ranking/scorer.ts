import { HOME_TYPES } from '#domain/listings/home';
import { countedPreferences, keyScale, type KeyScale } from '#domain/matching/formula';
import { bedroomBand, clampFit, NEUTRAL_FIT, SCALES, type Taste } from '#domain/matching/taste';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import { FEATURE_BITS, KINDS, STYLES, type Columns } from './columns';
import type { Selection } from './sift';

/** A taste as look-up tables, so that a home's personalFit costs the same whatever has been learned. */
interface TasteTables {
  /** The base is folded in. */
  style: Int32Array;
  bedrooms: Int32Array;
  rentBand: Int32Array;
  /** 256 entries for each byte of the features column. */
  features: Int32Array;
  rare: Taste['features'];
}

function tabulate(taste: Taste): TasteTables {
  const features = new Int32Array(4 * 256);
  for (const [feature, weight] of taste.features) {
    const bit = FEATURE_BITS.get(feature);
    if (!bit) continue;
    const byte = (31 - Math.clz32(bit)) >> 3;
    for (let bits = 0; bits < 256; bits++)
      if ((bits << (8 * byte)) & bit) features[byte * 256 + bits] += weight;
  }
  const style = STYLES.map(
    ({ type, furnished }) =>
      taste.base + taste.type[HOME_TYPES.indexOf(type)] + taste.furnished[Number(furnished)],
  );
  const bedrooms = new Int32Array(256);
  for (let rooms = 0; rooms < bedrooms.length; rooms++) bedrooms[rooms] = taste.bedrooms[bedroomBand(rooms)];
  const rare = taste.features.filter(([feature]) => !FEATURE_BITS.has(feature));
  return { style: new Int32Array(style), bedrooms, rentBand: new Int32Array(taste.rent), features, rare };
}

const bestFit = (taste: Taste): number =>
  clampFit(
    SCALES.reduce((sum, scale) => sum + Math.max(...taste[scale]), taste.base) +
      taste.features.reduce((sum, [, weight]) => sum + Math.max(0, weight), 0),
  );

/** Works out order keys from the columns, and bounds on them from the blocks. */
export class Scorer {
  readonly scale: KeyScale;
  private readonly columns: Columns;
  private readonly rareFeatures: string[][];
  private readonly tables: TasteTables | null;
  /** The part of a key that everyone being within their limit earns. */
  private readonly allWithin: number;
  private readonly bestPersonal: number;
  /** Kind, metres and key points for each preference. */
  private readonly wishes: Int32Array;

  constructor(
    private readonly selection: Selection,
    taste: Taste | null,
  ) {
    const { store, criteria } = selection;
    const scale = (this.scale = keyScale(criteria));
    this.columns = store.columns;
    this.rareFeatures = store.rareFeatures.values;
    this.tables = taste && tabulate(taste);
    this.allWithin = scale.fixed + scale.perCommuter * criteria.commuters.length;
    this.bestPersonal = scale.perThousandth * (taste ? bestFit(taste) : NEUTRAL_FIT);
    this.wishes = new Int32Array(
      countedPreferences(criteria).flatMap(({ category, maxDistanceM, importance }) => [
        FACILITY_CATEGORIES.indexOf(category),
        maxDistanceM,
        importance * scale.perImportance,
      ]),
    );
  }

  /** No home in the block has a higher key. */
  bestIn(block: number): number {
    const { fewestOver, store } = this.selection;
    return this.placePoints(fewestOver[block], store.blocks.nearest, block) + this.bestPersonal;
  }

  /** The key of the selection's `i`th home, or -1 as soon as it is sure to be below `floor`. */
  keyAt(i: number, floor = 0): number {
    const slot = this.selection.slots[i];
    const points = this.placePoints(this.selection.over[i], this.columns.nearest, slot);
    if (points + this.bestPersonal < floor) return -1;
    return (
      points + (this.tables ? this.scale.perThousandth * this.personal(this.tables, slot) : this.bestPersonal)
    );
  }

  private placePoints(over: number, nearest: Uint16Array, row: number): number {
    const { wishes } = this;
    let points = (this.allWithin - this.scale.perCommuter * over) | 0;
    for (let wish = 0; wish < wishes.length; wish += 3)
      points += wishes[wish + 2] & ~((wishes[wish + 1] - nearest[row * KINDS + wishes[wish]]) >> 31);
    return points;
  }

  private personal(tables: TasteTables, slot: number): number {
    const { columns } = this;
    const { features, rare } = tables;
    const bits = columns.features[slot];
    let sum =
      tables.style[columns.style[slot]] +
      tables.bedrooms[columns.bedrooms[slot]] +
      tables.rentBand[columns.rentBand[slot]] +
      features[bits & 255] +
      features[256 + ((bits >> 8) & 255)] +
      features[512 + ((bits >> 16) & 255)] +
      features[768 + (bits >>> 24)];
    if (rare.length > 0 && columns.rareFeatures[slot] !== 0) {
      const own = this.rareFeatures[columns.rareFeatures[slot]];
      for (const [feature, weight] of rare) if (own.includes(feature)) sum += weight;
    }
    return clampFit(sum);
  }
}
