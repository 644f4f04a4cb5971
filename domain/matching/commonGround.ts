import { distanceKm, EARTH_RADIUS_KM, RADIANS, type Point } from '../places/geo';
import type { Commuter } from '../searches/search';
import { listOf } from '../words';
import { destinationOf, PACE, reachKm, type Journey } from './commute';
import type { Advice } from './insights';

const SIDES = 96;
/** A polygon this much wider than a circle holds all of it. */
const AROUND = 1.0001 / Math.cos(Math.PI / SIDES);

const limitKm = ({ mode, maxMinutes }: Journey): number => reachKm(mode, maxMinutes);

/** Clockwise from north. */
function ring({ lat, lon }: Point, km: number): Point[] {
  const [sinArc, cosArc] = [Math.sin(km / EARTH_RADIUS_KM), Math.cos(km / EARTH_RADIUS_KM)];
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  return Array.from({ length: SIDES }, (_, side) => {
    const bearing = (2 * Math.PI * side) / SIDES;
    const sinTo = sinLat * cosArc + cosLat * sinArc * Math.cos(bearing);
    const turn = Math.atan2(Math.sin(bearing) * sinArc * cosLat, cosArc - sinLat * sinTo);
    return { lat: Math.asin(sinTo) / RADIANS, lon: lon + turn / RADIANS };
  });
}

/** The part of a convex polygon to the right of the line from `a` to `b`. */
function clip(polygon: Point[], a: Point, b: Point): Point[] {
  const side = (p: Point): number => (b.lat - a.lat) * (p.lon - a.lon) - (b.lon - a.lon) * (p.lat - a.lat);
  if (polygon.every((point) => side(point) >= 0)) return polygon;
  const kept: Point[] = [];
  polygon.forEach((from, i) => {
    const to = polygon[(i + 1) % polygon.length];
    if (side(from) >= 0) kept.push(from);
    if (side(from) >= 0 === side(to) >= 0) return;
    const part = side(from) / (side(from) - side(to));
    kept.push({ lat: from.lat + part * (to.lat - from.lat), lon: from.lon + part * (to.lon - from.lon) });
  });
  return kept;
}

/** The outline of where everyone is within their limit. Empty with no journeys, or no such place. */
export function commonGround(journeys: Journey[], stretch = 1): Point[] {
  if (journeys.length === 0 || journeys.some((journey) => limitKm(journey) <= 0)) return [];
  const [first, ...others] = journeys.map((journey) =>
    ring(destinationOf(journey), limitKm(journey) * stretch),
  );
  return others.reduce(
    (ground, outline) =>
      outline.reduce((left, corner, i) => clip(left, corner, outline[(i + 1) % SIDES]), ground),
    first,
  );
}

const groupsOf = <T>(items: T[], size: number): T[][] =>
  size === 0
    ? [[]]
    : items.flatMap((item, i) => groupsOf(items.slice(i + 1), size - 1).map((rest) => [item, ...rest]));

const apartKm = ([a, b]: Journey[]): number => distanceKm(destinationOf(a), destinationOf(b));
const gapKm = (pair: Journey[]): number => apartKm(pair) - limitKm(pair[0]) - limitKm(pair[1]);

/** The fewest people whom no place can suit together. Circles that don't all meet always hold three that don't. */
export function findConflict(commuters: Commuter[]): Advice['conflict'] {
  const naming = (group: Commuter[], text: string): Advice['conflict'] => ({
    commuterIds: group.map(({ id }) => id),
    text,
  });
  const names = (group: Commuter[]): string => listOf(group.map(({ label }) => label));

  const stranded = commuters.find((commuter) => limitKm(commuter) <= 0);
  if (stranded) {
    const { label, mode, maxMinutes } = stranded;
    const shortest = `the shortest estimate by ${mode} is ${PACE[mode].base}`;
    return naming([stranded], `No place is within ${maxMinutes} minutes for ${label}: ${shortest}`);
  }
  const [pair] = groupsOf(commuters, 2).sort((a, b) => gapKm(b) - gapKm(a));
  if (pair && gapKm(pair) >= 0) {
    const apart = `their destinations are ${apartKm(pair).toFixed(1)} km apart`;
    return naming(pair, `No place suits both ${names(pair)}: ${apart}`);
  }
  const clashes = (group: Commuter[]): boolean => commonGround(group, AROUND).length === 0;
  const trio = commuters.length > 2 && clashes(commuters) && groupsOf(commuters, 3).find(clashes);
  return trio
    ? naming(trio, `No place suits all of ${names(trio)}, though any two of them could agree`)
    : null;
}
