export interface Chore {
  /** Runs it now, or once more after the run that is under way. Resolves when that run ends. */
  wake(): Promise<void>;
}

/** Background work. Every server runs every chore, so a chore must claim its rows. */
export interface Chores {
  /** Runs `task` at start and then at each interval, never twice at once. `signal` aborts at shutdown. */
  every(intervalMs: number, task: (signal: AbortSignal) => Promise<unknown>): Chore;
  start(): void;
  stop(): Promise<void>;
}

export function createChores(onError: (error: unknown) => void): Chores {
  const stopping = new AbortController();
  const chores: (Chore & { intervalMs: number; idle(): Promise<void> })[] = [];
  const timers: NodeJS.Timeout[] = [];
  return {
    every(intervalMs, task) {
      let last = Promise.resolve();
      let queued = false;
      const run = async (): Promise<void> => {
        queued = false;
        if (!stopping.signal.aborted) await task(stopping.signal);
      };
      const wake = (): Promise<void> => {
        if (!queued) last = last.then(run).catch(onError);
        queued = true;
        return last;
      };
      chores.push({ wake, intervalMs, idle: () => last });
      return { wake };
    },
    start() {
      for (const { wake, intervalMs } of chores) {
        timers.push(setInterval(wake, intervalMs).unref());
        void wake();
      }
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all(chores.map((chore) => chore.idle()));
    },
  };
}
