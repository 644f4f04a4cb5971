import { z } from 'zod';

export interface Point {
  lat: number;
  lon: number;
}

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

/** `[west, south, east, north]`. */
export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bbox = z.output<typeof bboxSchema>;

export const NATIONS = ['england', 'wales', 'scotland'] as const;
export type Nation = (typeof NATIONS)[number];

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;

/** Haversine distance. */
export function distanceKm(a: Point, b: Point): number {
  const h =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(h)));
}

export const inBbox = ([west, south, east, north]: Bbox, { lat, lon }: Point): boolean =>
  lon >= west && lon <= east && lat >= south && lat <= north;

/** The box grown by `km` on every side. */
export function widenBbox([west, south, east, north]: Bbox, km: number): Bbox {
  const dLat = km / EARTH_RADIUS_KM / RADIANS;
  const dLon = dLat / Math.cos(((south + north) / 2) * RADIANS);
  return [west - dLon, south - dLat, east + dLon, north + dLat];
}

export const centreOf = ([west, south, east, north]: Bbox): Point => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

/** A pin is kept to six decimal places. */
export const sixPlaces = (degrees: number): number => Number(degrees.toFixed(6));
