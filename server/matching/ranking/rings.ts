import { reachKm, toleratedMinutes } from '#domain/matching/commute';
import { EARTH_RADIUS_KM } from '#domain/places/geo';
import type { Bounds } from './bounds';
import { firstSlot } from './masks';
import { chordToMiddle, plainMinutes, type Reach } from './reach';
import type { HomeStore } from './store';

/** The circle around a destination inside which the commute takes at most `minutes`. */
export interface Ring {
  reach: Reach;
  minutes: number;
  /** Its radius, as a straight line between unit vectors. Negative when nowhere is that near. */
  chord: number;
}

const ringAt = (reach: Reach, minutes: number): Ring => ({
  reach,
  minutes,
  chord: 2 * Math.sin(reachKm(reach.journey.mode, minutes) / EARTH_RADIUS_KM / 2),
});

/** Outside it, the person is over their limit. */
export const limitRing = (reach: Reach): Ring => ringAt(reach, reach.journey.maxMinutes);
/** Outside it, a home is not a result. */
export const outerRing = (reach: Reach): Ring => ringAt(reach, toleratedMinutes(reach.journey.maxMinutes));

/** Where all of a block's or a region's homes lie, or `across` when that takes a closer look. */
export function sideOf(bounds: Bounds, at: number, { reach, chord }: Ring): 'inside' | 'outside' | 'across' {
  const beyond = chordToMiddle(bounds, at, reach) - chord;
  const radius = bounds.radius[at];
  return beyond < -radius ? 'inside' : beyond > radius ? 'outside' : 'across';
}

/** Squared chords this near a ring's are left to the plain formula, so that rounding can't make the two differ. */
const TOO_CLOSE_TO_CALL = 1e-15;

/** Those of a block's `homes` that lie outside the ring. */
export function outside({ blocks, columns }: HomeStore, block: number, homes: number, ring: Ring): number {
  const side = sideOf(blocks, block, ring);
  if (side !== 'across') return side === 'outside' ? homes : 0;
  const { x, y, z } = columns;
  const { x: toX, y: toY, z: toZ } = ring.reach;
  const square = ring.chord * Math.abs(ring.chord);
  let mask = 0;
  for (let rest = homes; rest; rest &= rest - 1) {
    const slot = firstSlot(block, rest);
    const dx = x[slot] - toX;
    const dy = y[slot] - toY;
    const dz = z[slot] - toZ;
    const beyond = dx * dx + dy * dy + dz * dz - square;
    if (Math.abs(beyond) > TOO_CLOSE_TO_CALL) mask |= +(beyond > 0) << slot;
    else mask |= +(plainMinutes(columns, slot, ring.reach) > ring.minutes) << slot;
  }
  return mask;
}
