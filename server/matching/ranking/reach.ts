import { commuteMinutes, destinationOf, PACE, type Journey } from '#domain/matching/commute';
import { EARTH_RADIUS_KM } from '#domain/places/geo';
import type { Bounds } from './bounds';
import { unitVector, type Columns } from './columns';

/** A commute in terms of chords: straight lines between unit vectors. */
export interface Reach {
  journey: Journey;
  x: number;
  y: number;
  z: number;
  minutesPerRadian: number;
  base: number;
}

export function reachOf(journey: Journey): Reach {
  const { mode } = journey;
  const { x, y, z } = unitVector(destinationOf(journey));
  const minutesPerRadian = PACE[mode].perKm * EARTH_RADIUS_KM;
  return { journey, x, y, z, minutesPerRadian, base: PACE[mode].base };
}

/** The chord from a destination to the middle of a block or region. */
export function chordToMiddle(bounds: Bounds, at: number, reach: Reach): number {
  const dx = bounds.x[at] - reach.x;
  const dy = bounds.y[at] - reach.y;
  const dz = bounds.z[at] - reach.z;
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** No home within the bounds has a shorter commute, since an arc is never shorter than its chord. */
export const fewestMinutes = (bounds: Bounds, at: number, reach: Reach): number =>
  Math.floor(
    Math.max(0, chordToMiddle(bounds, at, reach) - bounds.radius[at]) * reach.minutesPerRadian +
      reach.base +
      0.5,
  );

export const plainMinutes = (columns: Columns, slot: number, reach: Reach): number =>
  commuteMinutes({ lat: columns.lat[slot], lon: columns.lon[slot] }, reach.journey);

/** The plain formula's answer. It is asked only when the short series lands too near a half minute to be sure. */
export function minutesAt(columns: Columns, slot: number, reach: Reach): number {
  const dx = columns.x[slot] - reach.x;
  const dy = columns.y[slot] - reach.y;
  const dz = columns.z[slot] - reach.z;
  const square = dx * dx + dy * dy + dz * dz;
  const radians = Math.sqrt(square) * (1 + square * (1 / 24 + square * (3 / 640)));
  const raised = radians * reach.minutesPerRadian + reach.base + 0.5;
  const minutes = Math.floor(raised);
  return Math.abs(raised - minutes - 0.5) < 0.4999 ? minutes : plainMinutes(columns, slot, reach);
}
