import {
  commuteMinutes,
  destinationOf,
  PACE,
  reachKm,
  toleratedMinutes,
  type Journey,
} from '#domain/matching/commute';
import { EARTH_RADIUS_KM } from '#domain/places/geo';
import type { Blocks } from './blocks';
import { unitVector, type Columns } from './columns';

/** A commute in terms of chords: straight lines between unit vectors. */
export interface Reach {
  journey: Journey;
  x: number;
  y: number;
  z: number;
  /** Homes nearer than this chord are within the limit. Negative when none can be. */
  within: number;
  /** Homes at this chord or beyond are not results. */
  tolerated: number;
  minutesPerRadian: number;
  base: number;
}

const chordOf = (km: number): number => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);

export function reachOf(journey: Journey): Reach {
  const { mode, maxMinutes } = journey;
  const { x, y, z } = unitVector(destinationOf(journey));
  const within = chordOf(reachKm(mode, maxMinutes));
  const tolerated = chordOf(reachKm(mode, toleratedMinutes(maxMinutes)));
  const minutesPerRadian = PACE[mode].perKm * EARTH_RADIUS_KM;
  return { journey, x, y, z, within, tolerated, minutesPerRadian, base: PACE[mode].base };
}

/** The chord from a destination to the middle of a block. */
function chordToBlock(blocks: Blocks, block: number, reach: Reach): number {
  const dx = blocks.x[block] - reach.x;
  const dy = blocks.y[block] - reach.y;
  const dz = blocks.z[block] - reach.z;
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** How all of a block's homes stand with one person, or `mixed` when that takes a closer look. */
export function judgeBlock(
  blocks: Blocks,
  block: number,
  reach: Reach,
): 'within' | 'over' | 'tooFar' | 'mixed' {
  const middle = chordToBlock(blocks, block, reach);
  const nearest = middle - blocks.radius[block];
  const furthest = middle + blocks.radius[block];
  if (furthest < reach.within) return 'within';
  if (nearest > reach.tolerated) return 'tooFar';
  return nearest > reach.within && furthest < reach.tolerated ? 'over' : 'mixed';
}

/** No home in the block has a shorter commute, since an arc is never shorter than its chord. */
export const fewestMinutes = (blocks: Blocks, block: number, reach: Reach): number =>
  Math.floor(
    Math.max(0, chordToBlock(blocks, block, reach) - blocks.radius[block]) * reach.minutesPerRadian +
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
