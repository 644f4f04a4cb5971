import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';

/** How long one batch may keep the process from other requests. The embedded database runs inside it. */
const TARGET_MS = 20;
const SIZE = { first: 25, least: 20, most: 1000 };

/** Works through `items` in batches sized to take about the same short time, with other requests served between. */
export async function inPacedBatches<T>(items: T[], job: (batch: T[]) => Promise<unknown>): Promise<void> {
  let size = SIZE.first;
  for (let start = 0; start < items.length;) {
    const before = performance.eventLoopUtilization();
    await job(items.slice(start, start + size));
    start += size;
    const fitting = (size * TARGET_MS) / Math.max(1, performance.eventLoopUtilization(before).active);
    size = Math.round(Math.min(SIZE.most, size * 1.5, Math.max(SIZE.least, (size + fitting) / 2)));
    await setImmediate();
  }
}
