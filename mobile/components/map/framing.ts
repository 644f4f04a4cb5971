import { type Bbox, type Point, widenBbox } from '#domain/places/geo';

/** A box around some points, with a margin of `share` of its size and at least `marginKm`. */
export function frameAround(points: readonly Point[], marginKm = 1, share = 0.2): Bbox {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const box: Bbox = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
  const kmPerDegree = 111;
  const spanKm = Math.max(box[3] - box[1], (box[2] - box[0]) * 0.6) * kmPerDegree;
  return widenBbox(box, Math.max(marginKm, spanKm * share));
}

/** Where a pin picker looks when nothing nearer is known. */
export const WHOLE_COUNTRY = { centre: { lat: 54, lon: -2.5 }, radiusKm: 350 };
