import { VACANT, type Columns } from './columns';

/** A grid over Great Britain, of cells about 75 m across. */
const GRID = { side: 1 << 14, west: -12, width: 18, south: 49.5, height: 11.5 };
const MAX_SLOTS = 2 ** 25;

const cellOf = (fraction: number): number =>
  Math.max(0, Math.min(GRID.side - 1, Math.floor(fraction * GRID.side)));

/** How far along a Hilbert curve a point lies. Points that are close on the curve are close on the ground. */
function curvePosition(lat: number, lon: number): number {
  let x = cellOf((lon - GRID.west) / GRID.width);
  let y = cellOf((lat - GRID.south) / GRID.height);
  let position = 0;
  for (let half = GRID.side >> 1; half > 0; half >>= 1) {
    const right = x & half ? 1 : 0;
    const up = y & half ? 1 : 0;
    position += half * half * ((3 * right) ^ up);
    if (up) continue;
    const turned = right ? ~x : x;
    x = right ? ~y : y;
    y = turned;
  }
  return position;
}

/** The slots that hold a home, with neighbours together. */
export function neighbourlyOrder({ lat, lon, rent }: Columns, size: number): Int32Array {
  const keys = new Float64Array(size);
  let count = 0;
  for (let slot = 0; slot < size; slot++)
    if (rent[slot] !== VACANT) keys[count++] = curvePosition(lat[slot], lon[slot]) * MAX_SLOTS + slot;
  keys.subarray(0, count).sort();
  const order = new Int32Array(count);
  for (let i = 0; i < count; i++) order[i] = keys[i] - Math.floor(keys[i] / MAX_SLOTS) * MAX_SLOTS;
  return order;
}
