import { KINDS, OUT_OF_RANGE, unitVector, VACANT, type Columns } from './columns';

/** Homes are stored near their neighbours, so a run of this many slots can often be judged as one. */
export const BLOCK = 64;

/** Bounds on each block's homes. A home that goes leaves them loose, but still true. */
export interface Blocks {
  west: Float64Array;
  south: Float64Array;
  east: Float64Array;
  north: Float64Array;
  /** A ball around the homes' unit vectors. */
  x: Float64Array;
  y: Float64Array;
  z: Float64Array;
  radius: Float64Array;
  lowestRent: Uint16Array;
  latestMs: Float64Array;
  nearest: Uint16Array;
}

export const blockCount = (slots: number): number => Math.ceil(slots / BLOCK);

export const allocateBlocks = (count: number): Blocks => ({
  west: new Float64Array(count),
  south: new Float64Array(count),
  east: new Float64Array(count),
  north: new Float64Array(count),
  x: new Float64Array(count),
  y: new Float64Array(count),
  z: new Float64Array(count),
  radius: new Float64Array(count),
  lowestRent: new Uint16Array(count),
  latestMs: new Float64Array(count),
  nearest: new Uint16Array(count * KINDS),
});

export function measureBlock(columns: Columns, size: number, blocks: Blocks, block: number): void {
  const start = block * BLOCK;
  const end = Math.min(size, start + BLOCK);
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let [lowestRent, latestMs, radius] = [OUT_OF_RANGE, -Infinity, 0];
  blocks.nearest.fill(OUT_OF_RANGE, block * KINDS, (block + 1) * KINDS);
  for (let slot = start; slot < end; slot++) {
    west = Math.min(west, columns.lon[slot]);
    east = Math.max(east, columns.lon[slot]);
    south = Math.min(south, columns.lat[slot]);
    north = Math.max(north, columns.lat[slot]);
    lowestRent = Math.min(lowestRent, columns.rent[slot]);
    latestMs = Math.max(latestMs, columns.publishedMs[slot]);
    for (let kind = 0, at = block * KINDS; kind < KINDS; kind++, at++)
      blocks.nearest[at] = Math.min(blocks.nearest[at], columns.nearest[slot * KINDS + kind]);
  }
  const { x, y, z } = unitVector({ lat: (south + north) / 2, lon: (west + east) / 2 });
  for (let slot = start; slot < end; slot++)
    radius = Math.max(
      radius,
      (columns.x[slot] - x) ** 2 + (columns.y[slot] - y) ** 2 + (columns.z[slot] - z) ** 2,
    );
  blocks.west[block] = west;
  blocks.south[block] = south;
  blocks.east[block] = east;
  blocks.north[block] = north;
  blocks.x[block] = x;
  blocks.y[block] = y;
  blocks.z[block] = z;
  // A few millimetres more, so that rounding can never put a home outside its ball.
  blocks.radius[block] = Math.sqrt(radius) + 1e-9;
  blocks.lowestRent[block] = lowestRent;
  blocks.latestMs[block] = latestMs;
}

/** A grid over Great Britain, of cells about 75 m across. */
const GRID = { side: 1 << 14, west: -12, width: 18, south: 49.5, height: 11.5 };
const MAX_SLOTS = 2 ** 25;

const cellOf = (fraction: number): number =>
  Math.max(0, Math.min(GRID.side - 1, Math.floor(fraction * GRID.side)));

/** How far along a Hilbert curve a point lies. Points that are close on the curve are close on the ground. */
function curvePosition(lat: number, lon: number): number {
  let x = cellOf((lon - GRID.west) / GRID.width);
  let y = cellOf((lat - GRID.south) / GRID.height);
  let position = 0;
  for (let half = GRID.side >> 1; half > 0; half >>= 1) {
    const right = x & half ? 1 : 0;
    const up = y & half ? 1 : 0;
    position += half * half * ((3 * right) ^ up);
    if (up) continue;
    const turned = right ? ~x : x;
    x = right ? ~y : y;
    y = turned;
  }
  return position;
}

/** The slots that hold a home, with neighbours together. */
export function neighbourlyOrder({ lat, lon, rent }: Columns, size: number): Int32Array {
  const keys = new Float64Array(size);
  let count = 0;
  for (let slot = 0; slot < size; slot++)
    if (rent[slot] !== VACANT) keys[count++] = curvePosition(lat[slot], lon[slot]) * MAX_SLOTS + slot;
  keys.subarray(0, count).sort();
  const order = new Int32Array(count);
  for (let i = 0; i < count; i++) order[i] = keys[i] - Math.floor(keys[i] / MAX_SLOTS) * MAX_SLOTS;
  return order;
}
