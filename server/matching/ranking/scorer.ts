import { HOME_TYPES } from '#domain/listings/home';
import { countedPreferences, keyScale, type KeyScale } from '#domain/matching/formula';
import { bedroomBand, clampFit, NEUTRAL_FIT, SCALES, type Taste } from '#domain/matching/taste';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import type { Bounds } from './bounds';
import { FEATURE_BITS, KINDS, STYLES, type Columns } from './columns';
import { firstSlot, lowestBit } from './masks';
import { HAS, LACKS, PLANE, PLANES_A_BLOCK } from './planes';
import { peopleOver, type Selection } from './selection';

/** A taste as look-up tables, so that a home's personalFit costs the same whatever has been learned. */
interface TasteTables {
  /** Seven tables of 256: style (with the base), bedrooms, rent band, and each byte of the features column. */
  weights: Int32Array;
  rare: Taste['features'];
  mostFromRare: number;
  /** No home's weights add up to more. */
  most: number;
  /** Threes, dearest first: what a style or a feature can cost against that, its plane, and `HAS` or `LACKS` to escape it. */
  costs: Int32Array;
}

const sumOfGains = (features: Taste['features']): number =>
  features.reduce((sum, [, weight]) => sum + Math.max(0, weight), 0);

function costsOf(taste: Taste, weights: Int32Array): Int32Array {
  const bestStyle = Math.max(...weights.subarray(0, STYLES.length));
  const costs = STYLES.map((_, style) => [bestStyle - weights[style], PLANE.style + style, LACKS]);
  for (const [feature, weight] of taste.features) {
    const bit = FEATURE_BITS.get(feature);
    if (bit) costs.push([Math.abs(weight), PLANE.features + lowestBit(bit), weight < 0 ? LACKS : HAS]);
  }
  return new Int32Array(costs.sort((a, b) => b[0] - a[0]).flat());
}

function tabulate(taste: Taste): TasteTables {
  const weights = new Int32Array(7 * 256);
  STYLES.forEach(({ type, furnished }, style) => {
    weights[style] = taste.base + taste.type[HOME_TYPES.indexOf(type)] + taste.furnished[Number(furnished)];
  });
  for (let rooms = 0; rooms < 256; rooms++) weights[256 + rooms] = taste.bedrooms[bedroomBand(rooms)];
  weights.set(taste.rent, 512);
  for (const [feature, weight] of taste.features) {
    const bit = FEATURE_BITS.get(feature);
    if (!bit) continue;
    const byte = (31 - Math.clz32(bit)) >> 3;
    for (let bits = 0; bits < 256; bits++)
      if ((bits << (8 * byte)) & bit) weights[768 + byte * 256 + bits] += weight;
  }
  const rare = taste.features.filter(([feature]) => !FEATURE_BITS.has(feature));
  const most = SCALES.reduce(
    (sum, scale) => sum + Math.max(...taste[scale]),
    taste.base + sumOfGains(taste.features),
  );
  return { weights, rare, mostFromRare: sumOfGains(rare), most, costs: costsOf(taste, weights) };
}

const weigh = (
  weights: Int32Array,
  style: number,
  bedrooms: number,
  rentBand: number,
  features: number,
): number =>
  (weights[style] +
    weights[256 + bedrooms] +
    weights[512 + rentBand] +
    weights[768 + (features & 255)] +
    weights[1024 + ((features >> 8) & 255)] +
    weights[1280 + ((features >> 16) & 255)] +
    weights[1536 + (features >>> 24)]) |
  0;

/** Works out order keys from the columns, and limits on them from the bounds. */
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
    this.bestPersonal = scale.perThousandth * (this.tables ? clampFit(this.tables.most) : NEUTRAL_FIT);
    this.wishes = new Int32Array(
      countedPreferences(criteria).flatMap(({ category, maxDistanceM, importance }) => [
        FACILITY_CATEGORIES.indexOf(category),
        maxDistanceM,
        importance * scale.perImportance,
      ]),
    );
  }

  /** No home within the bounds, with at least `over` people over their limit, has a higher key. */
  bestIn(bounds: Bounds, at: number, over: number): number {
    return this.placePoints(over, bounds.nearest, at) + this.bestPersonal;
  }

  /**
   * The results that appeal enough to reach `floor`, in a block whose best key is `best`.
   * Taste varies from door to door, so no bound on the block can do this.
   */
  hopefulsIn(block: number, best: number, floor: number): number {
    const { tables, selection } = this;
    let homes = selection.results[block];
    const needed = Math.ceil((floor - best + this.bestPersonal) / this.scale.perThousandth);
    if (!tables || needed <= 0) return homes;
    const { weights, costs } = tables;
    const { planes } = selection.store;
    for (let i = 0; i < costs.length && costs[i] > tables.most - needed; i += 3)
      homes &= planes[block * PLANES_A_BLOCK + costs[i + 1]] ^ costs[i + 2];
    const bar = (needed - tables.mostFromRare) | 0;
    const { style, bedrooms, rentBand, features } = this.columns;
    for (let rest = homes; rest; rest &= rest - 1) {
      const slot = firstSlot(block, rest);
      const appeal = weigh(weights, style[slot], bedrooms[slot], rentBand[slot], features[slot]);
      homes ^= ((appeal - bar) >>> 31) << slot;
    }
    return homes;
  }

  keyAt(slot: number): number {
    const points = this.placePoints(peopleOver(this.selection, slot), this.columns.nearest, slot);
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
    const { weights, rare } = tables;
    let sum = weigh(
      weights,
      columns.style[slot],
      columns.bedrooms[slot],
      columns.rentBand[slot],
      columns.features[slot],
    );
    if (rare.length > 0 && columns.rareFeatures[slot] !== 0) {
      const own = this.rareFeatures[columns.rareFeatures[slot]];
      for (const [feature, weight] of rare) if (own.includes(feature)) sum += weight;
    }
    return clampFit(sum);
  }
}
