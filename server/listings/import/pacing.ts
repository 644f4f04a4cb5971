import type { Server } from 'node:http';
import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';

/** How long one batch may hold the process, in which the embedded database also runs. */
const TARGET_MS = { busy: 7, quiet: 150 };
const QUIET_AFTER_MS = 3000;
const SIZE = { least: 8, most: 1000 };

/** Works through `items` in batches, with other requests served between. */
export type Paced = <T>(items: T[], job: (batch: T[]) => Promise<unknown>) => Promise<void>;

/** Batches are short while others are using the server, and longer, which costs less in all, while nobody is. */
export function pacedBeside(server: Server): Paced {
  let lastRequestAt = 0;
  server.on('request', () => (lastRequestAt = performance.now()));
  return async (items, job) => {
    let size = SIZE.least;
    for (let start = 0; start < items.length;) {
      const before = performance.eventLoopUtilization();
      await job(items.slice(start, start + size));
      start += size;
      const heldMs = Math.max(1, performance.eventLoopUtilization(before).active);
      await setImmediate();
      const target = TARGET_MS[performance.now() - lastRequestAt > QUIET_AFTER_MS ? 'quiet' : 'busy'];
      size = Math.round(Math.min(SIZE.most, size * 1.5, Math.max(SIZE.least, (size * target) / heldMs)));
    }
  };
}
