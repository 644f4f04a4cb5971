import { distanceKm, type Point } from '../places/geo';
import type { Commuter, TravelMode } from '../searches/search';

/** What the formula needs of a commuter. */
export type Journey = Pick<Commuter, 'destLat' | 'destLon' | 'mode' | 'maxMinutes'>;

export const PACE: Record<TravelMode, { perKm: number; base: number }> = {
  transit: { perKm: 3, base: 10 },
  cycle: { perKm: 4, base: 0 },
  walk: { perKm: 12, base: 0 },
  drive: { perKm: 2.5, base: 5 },
};

export const destinationOf = ({ destLat, destLon }: Journey): Point => ({ lat: destLat, lon: destLon });

/** The estimate, in whole minutes. Every rule uses this rounded figure. */
export function commuteMinutes(from: Point, journey: Journey): number {
  const { perKm, base } = PACE[journey.mode];
  return Math.round(distanceKm(from, destinationOf(journey)) * perKm + base);
}

/** The longest commute that a home may have and still be a result: half as much again as the limit. */
export const toleratedMinutes = (maxMinutes: number): number => Math.floor(1.5 * maxMinutes);

/** Anywhere nearer than this takes at most `minutes`. Negative when nowhere does. */
export function reachKm(mode: TravelMode, minutes: number): number {
  const { perKm, base } = PACE[mode];
  return (minutes + 0.5 - base) / perKm;
}
