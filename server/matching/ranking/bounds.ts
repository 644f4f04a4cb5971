import type { Bbox } from '#domain/places/geo';
import { KINDS, OUT_OF_RANGE, unitVector, type Columns } from './columns';
import { blockCount } from './masks';

/** Homes are stored near their neighbours, so a block, or a region of this many, can often be judged as one. */
export const REGION_BLOCKS = 16;
export const regionCount = (slots: number): number => Math.ceil(blockCount(slots) / REGION_BLOCKS);

/** Bounds on the homes of each block, or of each region. A home that goes leaves them loose, but still true. */
export interface Bounds {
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

export const allocateBounds = (count: number): Bounds => ({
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

/** Sets the bounds at `at` to those of the slots from `start` to `end`. */
export function measure(columns: Columns, start: number, end: number, bounds: Bounds, at: number): void {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let [lowestRent, latestMs, radius] = [OUT_OF_RANGE, -Infinity, 0];
  bounds.nearest.fill(OUT_OF_RANGE, at * KINDS, (at + 1) * KINDS);
  for (let slot = start; slot < end; slot++) {
    west = Math.min(west, columns.lon[slot]);
    east = Math.max(east, columns.lon[slot]);
    south = Math.min(south, columns.lat[slot]);
    north = Math.max(north, columns.lat[slot]);
    lowestRent = Math.min(lowestRent, columns.rent[slot]);
    latestMs = Math.max(latestMs, columns.publishedMs[slot]);
    for (let kind = 0, cell = at * KINDS; kind < KINDS; kind++, cell++)
      bounds.nearest[cell] = Math.min(bounds.nearest[cell], columns.nearest[slot * KINDS + kind]);
  }
  const { x, y, z } = unitVector({ lat: (south + north) / 2, lon: (west + east) / 2 });
  for (let slot = start; slot < end; slot++)
    radius = Math.max(
      radius,
      (columns.x[slot] - x) ** 2 + (columns.y[slot] - y) ** 2 + (columns.z[slot] - z) ** 2,
    );
  bounds.west[at] = west;
  bounds.south[at] = south;
  bounds.east[at] = east;
  bounds.north[at] = north;
  bounds.x[at] = x;
  bounds.y[at] = y;
  bounds.z[at] = z;
  // A few millimetres more, so that rounding can never put a home outside its ball.
  bounds.radius[at] = Math.sqrt(radius) + 1e-9;
  bounds.lowestRent[at] = lowestRent;
  bounds.latestMs[at] = latestMs;
}

export const touches = (bounds: Bounds, at: number, box: Bbox): boolean =>
  bounds.east[at] >= box[0] &&
  bounds.north[at] >= box[1] &&
  bounds.west[at] <= box[2] &&
  bounds.south[at] <= box[3];

export const liesWithin = (bounds: Bounds, at: number, box: Bbox): boolean =>
  bounds.west[at] >= box[0] &&
  bounds.south[at] >= box[1] &&
  bounds.east[at] <= box[2] &&
  bounds.north[at] <= box[3];
