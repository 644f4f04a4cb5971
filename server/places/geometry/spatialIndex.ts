import Flatbush from 'flatbush';
import { distanceKm, RADIANS, type Bbox, type Point } from '#domain/places/geo';
import { boxAt, METRES_PER_DEGREE } from './paths';

export interface Found<T> {
  item: T;
  metres: number;
}

export interface SpatialIndex<T> {
  /** The nearest item within reach. A tie goes to the earlier one. */
  nearest(point: Point, reachM: number): Found<T> | null;
  /** Items whose box may be within reach, in their own order. */
  around(point: Point, reachM: number): T[];
  inBox(box: Bbox): T[];
}

export interface Measure<T> {
  boxOf(item: T): Bbox;
  metresTo(item: T, point: Point): number;
}

export const metresBetween = (a: Point, b: Point): number => distanceKm(a, b) * 1000;

const MERCATOR_LIMIT = 85;

/** The tree holds Mercator degrees, in which a small circle stays round. */
function northward(lat: number): number {
  const bounded = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
  return Math.atanh(Math.sin(bounded * RADIANS)) / RADIANS;
}

/** Covers the change in Mercator's scale over 100 km. */
const SLACK = 1.02;
const NODE_SIZE = 8;

export function indexShapes<T>(items: readonly T[], { boxOf, metresTo }: Measure<T>): SpatialIndex<T> {
  if (items.length === 0) return { nearest: () => null, around: () => [], inBox: () => [] };
  const tree = new Flatbush(items.length, NODE_SIZE);
  for (const item of items) {
    const [west, south, east, north] = boxOf(item);
    tree.add(west, northward(south), east, northward(north));
  }
  tree.finish();
  const inOrder = (found: number[]): T[] => found.sort((a, b) => a - b).map((index) => items[index]);
  const degreesPerMetre = (lat: number): number => SLACK / METRES_PER_DEGREE / Math.cos(lat * RADIANS);
  const square = (x: number, y: number, half: number): number[] =>
    tree.search(x - half, y - half, x + half, y + half);
  return {
    nearest(point, reachM) {
      const y = northward(point.lat);
      const scale = degreesPerMetre(point.lat);
      let [best] = tree.neighbors(point.lon, y, 1, reachM * scale);
      if (best === undefined) return null;
      // The nearest box need not hold the nearest item, but it bounds the search for it.
      let metres = metresTo(items[best], point);
      for (const index of square(point.lon, y, Math.min(metres, reachM) * scale)) {
        const rival = index === best ? metres : metresTo(items[index], point);
        if (rival > metres || (rival === metres && index >= best)) continue;
        best = index;
        metres = rival;
      }
      return metres <= reachM ? { item: items[best], metres } : null;
    },
    around: ({ lat, lon }, reachM) => inOrder(square(lon, northward(lat), reachM * degreesPerMetre(lat))),
    inBox: ([west, south, east, north]) =>
      inOrder(tree.search(west, northward(south), east, northward(north))),
  };
}

export const indexPoints = <T extends Point>(items: readonly T[]): SpatialIndex<T> =>
  indexShapes<T>(items, { boxOf: boxAt, metresTo: metresBetween });
