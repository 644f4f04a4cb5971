import type { Point } from '#domain/places/geo';
import { GREAT_BRITAIN_BOX } from '../../territory';

/** The ground that an extract maps, as a grid of fixed size. */
export interface Footprint {
  add(lat: number, lon: number): void;
  has(point: Point): boolean;
}

/** About 550 m each way. */
const CELL = { lat: 0.005, lon: 0.008 };
/** More than a road or railway leaves in a cell as it runs on past the extract's edge. */
const MAPPED_NODES = 60;

export function emptyFootprint(): Footprint {
  const [west, south, east, north] = GREAT_BRITAIN_BOX;
  const columns = Math.ceil((east - west) / CELL.lon);
  const counts = new Uint8ClampedArray(columns * Math.ceil((north - south) / CELL.lat));
  const cellOf = (lat: number, lon: number): number =>
    lon > west && lon < east && lat > south && lat < north
      ? Math.floor((lat - south) / CELL.lat) * columns + Math.floor((lon - west) / CELL.lon)
      : 0;
  return {
    add: (lat, lon) => void counts[cellOf(lat, lon)]++,
    has: ({ lat, lon }) => counts[cellOf(lat, lon)] >= MAPPED_NODES,
  };
}
