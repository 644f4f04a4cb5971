import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { performance } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';

/** How long one batch may hold the process, in which the embedded database also runs. */
const TARGET_MS = { busy: 7, quiet: 150 };
const QUIET_AFTER_MS = 3000;
const SIZE = { least: 8, most: 1000 };
/** A request older than this is a slow one, such as an upload or another import, and is not waited for. */
const QUICK_REQUEST_MS = 25;

/** Lets long work share the process with other people's requests. */
export interface Pace {
  /** Resolves once the requests that have arrived meanwhile are answered. */
  giveWay(): Promise<void>;
  /** Batches are short while others are using the server, and longer, which costs less in all, while nobody is. */
  inBatches<T>(items: T[], job: (batch: T[]) => Promise<unknown>): Promise<void>;
}

export function paceBeside(server: Server): Pace {
  let latest: { at: number; response?: ServerResponse } = { at: 0 };
  server.on('request', (_request, response) => (latest = { at: performance.now(), response }));
  const idleMs = (): number => performance.now() - latest.at;

  async function giveWay(): Promise<void> {
    await setImmediate();
    const patienceMs = Math.floor(QUICK_REQUEST_MS - idleMs());
    if (patienceMs > 0 && latest.response?.closed === false)
      await once(latest.response, 'close', { signal: AbortSignal.timeout(patienceMs) }).catch(
        () => undefined,
      );
  }

  return {
    giveWay,
    async inBatches(items, job) {
      let size = SIZE.least;
      for (let start = 0; start < items.length;) {
        const before = performance.eventLoopUtilization();
        await job(items.slice(start, start + size));
        start += size;
        const heldMs = Math.max(1, performance.eventLoopUtilization(before).active);
        await giveWay();
        const target = TARGET_MS[idleMs() > QUIET_AFTER_MS ? 'quiet' : 'busy'];
        size = Math.round(Math.min(SIZE.most, size * 1.5, Math.max(SIZE.least, (size * target) / heldMs)));
      }
    },
  };
}
