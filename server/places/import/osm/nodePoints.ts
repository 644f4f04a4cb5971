import { roundTo } from '../../geometry/paths';
import type { Path } from '../../records';
import { firstAtLeast } from '../../sorted';

/** The positions of just the nodes that some ways need, at 24 bytes each. */
export interface NodePoints {
  offer(id: number, lat: number, lon: number): void;
  /** A way's line. It comes in pieces when the extract lacks some of its nodes. */
  trace(nodeIds: number[]): Path[];
}

export function awaitNodes(ways: number[][]): NodePoints {
  const ids = new Float64Array(ways.reduce((sum, nodeIds) => sum + nodeIds.length, 0));
  let filled = 0;
  for (const nodeIds of ways) {
    ids.set(nodeIds, filled);
    filled += nodeIds.length;
  }
  ids.sort();
  const points = new Float64Array(2 * ids.length).fill(NaN);

  let next = 0;
  let lastId = -Infinity;
  return {
    offer(id, lat, lon) {
      // Files are nearly always sorted by id, so one cursor serves, and a search only when they go back.
      if (id < lastId) next = firstAtLeast(ids, id);
      lastId = id;
      while (next < ids.length && ids[next] < id) next++;
      if (ids[next] !== id) return;
      points[2 * next] = roundTo(lon, 6);
      points[2 * next + 1] = roundTo(lat, 6);
    },
    trace(nodeIds) {
      const pieces: Path[] = [[]];
      for (const id of nodeIds) {
        const at = 2 * firstAtLeast(ids, id);
        if (Number.isNaN(points[at])) pieces.push([]);
        else pieces[pieces.length - 1].push(points[at], points[at + 1]);
      }
      return pieces.filter((piece) => piece.length > 0);
    },
  };
}
