import { EARTH_RADIUS_KM, RADIANS, type Bbox, type Point } from '#domain/places/geo';
import type { Path } from '../records';

export const METRES_PER_DEGREE = EARTH_RADIUS_KM * 1000 * RADIANS;

export const roundTo = (value: number, places: number): number =>
  Math.round(value * 10 ** places) / 10 ** places;

export const boxAt = ({ lat, lon }: Point): Bbox => [lon, lat, lon, lat];

export const boxesMeet = (a: Bbox, b: Bbox): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export function boxOfPaths(paths: Path[]): Bbox {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of paths) {
    for (let i = 0; i < path.length; i += 2) {
      box[0] = Math.min(box[0], path[i]);
      box[1] = Math.min(box[1], path[i + 1]);
      box[2] = Math.max(box[2], path[i]);
      box[3] = Math.max(box[3], path[i + 1]);
    }
  }
  return box;
}

/** The even-odd rule, which needs the pieces of a boundary in no particular order. */
export function encloses(paths: Path[], { lat, lon }: Point): boolean {
  let inside = false;
  for (const path of paths) {
    for (let i = 2; i < path.length; i += 2) {
      const fromLat = path[i - 1];
      const toLat = path[i + 1];
      if (fromLat > lat === toLat > lat) continue;
      const crossing = path[i - 2] + ((lat - fromLat) / (toLat - fromLat)) * (path[i] - path[i - 2]);
      if (crossing > lon) inside = !inside;
    }
  }
  return inside;
}

/** Measured on a plane that touches the Earth at the point: within 0.1% up to 10 km. */
export function metresToPaths(paths: Path[], { lat, lon }: Point): number {
  const squeeze = Math.cos(lat * RADIANS);
  let least = Infinity;
  for (const path of paths) {
    for (let i = 2; i < path.length; i += 2) {
      const x = (path[i - 2] - lon) * squeeze;
      const y = path[i - 1] - lat;
      const dx = (path[i] - path[i - 2]) * squeeze;
      const dy = path[i + 1] - path[i - 1];
      const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      least = Math.min(least, (x + along * dx) ** 2 + (y + along * dy) ** 2);
    }
  }
  return Math.sqrt(least) * METRES_PER_DEGREE;
}
