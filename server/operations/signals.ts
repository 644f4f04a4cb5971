/** Calls `stop` at the first request to stop. Later ones are ignored, since under npm one Ctrl-C arrives twice. */
export function onStopSignal(stop: () => unknown): void {
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  void signalled.then(stop);
}
