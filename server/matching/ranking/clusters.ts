import type { HomeCluster } from '#domain/matching/insights';
import type { Taste } from '#domain/matching/taste';
import type { Bbox } from '#domain/places/geo';
import { readId } from './columns';
import { firstSlot, homesIn } from './masks';
import { Scorer } from './scorer';
import type { Selection } from './selection';

const MAX_COLUMNS = 7;
const MAX_ROWS = 10;
/** A degree of longitude over one of latitude, in the middle of Great Britain. It makes cells look square. */
const SQUARE = 0.6;
/** Finer than the six decimal places of a pin. */
const SMALLEST_CELL = 2 ** -21;

class Heap {
  count = 0;
  /** The slot of any one of its homes. */
  member = 0;
  latSum = 0;
  lonSum = 0;
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;

  add(member: number, lat: number, lon: number): void {
    this.count++;
    this.member = member;
    this.latSum += lat;
    this.lonSum += lon;
    if (lon < this.west) this.west = lon;
    if (lon > this.east) this.east = lon;
    if (lat < this.south) this.south = lat;
    if (lat > this.north) this.north = lat;
  }
}

/** Square cells whose size is a power of two and whose edges don't depend on the view, so clusters hold still as it pans. */
class Grid {
  readonly heaps = Array.from({ length: (MAX_COLUMNS + 2) * (MAX_ROWS + 2) }, () => new Heap());
  private readonly perLon: number;
  private readonly perLat: number;
  private readonly firstColumn: number;
  private readonly firstRow: number;

  constructor(view: Bbox) {
    const [west, south, east, north] = view.map((degrees) => Math.max(-180, Math.min(180, degrees)));
    const least = Math.max((east - west) / MAX_COLUMNS, (north - south) / SQUARE / MAX_ROWS, SMALLEST_CELL);
    this.perLon = 2 ** -Math.ceil(Math.log2(least));
    this.perLat = this.perLon / SQUARE;
    this.firstColumn = Math.floor(west * this.perLon);
    this.firstRow = Math.floor(south * this.perLat);
  }

  /** Undefined only for a point outside the view. */
  heapAt(lat: number, lon: number): Heap {
    const row = Math.floor(lat * this.perLat) - this.firstRow;
    return this.heaps[(row * (MAX_COLUMNS + 2) + Math.floor(lon * this.perLon) - this.firstColumn) | 0];
  }
}

/** Groups a selection that lies inside `view`. Clusters' boxes never overlap, so each lists exactly its own homes. */
export function clustersOf(selection: Selection, view: Bbox, taste: Taste | null): HomeCluster[] {
  const { store, results } = selection;
  const { columns, blocks } = store;
  const { lat, lon } = columns;
  const grid = new Grid(view);
  const addHomes = (block: number): void => {
    for (let rest = results[block]; rest; rest &= rest - 1) {
      const slot = firstSlot(block, rest);
      grid.heapAt(lat[slot], lon[slot]).add(slot, lat[slot], lon[slot]);
    }
  };

  // Blocks that straddle cells go first. They stretch the heaps' boxes, inside which most others then count whole.
  const whole: number[] = [];
  for (let block = 0; block < results.length; block++) {
    if (!results[block]) continue;
    const corner = grid.heapAt(blocks.south[block], blocks.west[block]);
    if (corner && corner === grid.heapAt(blocks.north[block], blocks.east[block])) whole.push(block);
    else addHomes(block);
  }
  for (const block of whole) {
    const heap = grid.heapAt(blocks.south[block], blocks.west[block]);
    const across = blocks.west[block] >= heap.west && blocks.east[block] <= heap.east;
    if (across && blocks.south[block] >= heap.south && blocks.north[block] <= heap.north) {
      const homes = homesIn(results[block]);
      heap.count += homes;
      heap.latSum += (homes * (blocks.south[block] + blocks.north[block])) / 2;
      heap.lonSum += (homes * (blocks.west[block] + blocks.east[block])) / 2;
    } else addHomes(block);
  }

  const scorer = new Scorer(selection, taste);
  const homeAt = (member: number): HomeCluster['home'] => ({
    id: readId(columns, member),
    rentPcm: columns.rent[member],
    score: Math.round(scorer.keyAt(member) / scorer.scale.perPoint),
  });
  return grid.heaps
    .filter(({ count }) => count > 0)
    .map(({ count, member, latSum, lonSum, west, south, east, north }) => ({
      lat: Math.max(south, Math.min(north, latSum / count)),
      lon: Math.max(west, Math.min(east, lonSum / count)),
      count,
      bbox: [west, south, east, north],
      onePoint: west === east && south === north,
      home: count === 1 ? homeAt(member) : null,
    }));
}
