/**
 * A mask is some of one block's homes, as a bit for each. Walk through one with
 * `for (let rest = mask; rest; rest &= rest - 1)` and `firstSlot(block, rest)`.
 */
export const BLOCK = 32;
export const EVERY_HOME = -1;

export const blockCount = (slots: number): number => Math.ceil(slots / BLOCK);
export const blockOf = (slot: number): number => slot >> 5;
/** A shift counts modulo 32, so this is the slot's bit in its own block. */
export const bitOf = (slot: number): number => 1 << slot;

export const lowestBit = (mask: number): number => 31 - Math.clz32(mask & -mask);
export const firstSlot = (block: number, mask: number): number => (block << 5) | lowestBit(mask);

export function homesIn(mask: number): number {
  const pairs = (mask - ((mask >>> 1) & 0x55555555)) | 0;
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
