import type { AddressInfo } from 'node:net';
import { buildService } from '../app';
import { localOrigin } from '../platform/operator';
import { OperatorError } from '../platform/refusal';
import { loadSettings } from '../platform/settings';
import { prepareDataFolder } from './dataFolder';

const SHUTDOWN_GRACE_MS = 10_000;

/** Runs the server until it is told to stop, then finishes the requests under way. */
export async function serve(demo: boolean): Promise<void> {
  await prepareDataFolder(loadSettings(process.env, demo).DATA_DIR);
  const { app, context } = await buildService({ env: process.env, demo, announce: console.log });
  const { HOST, PORT, DATA_DIR } = context.settings;
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    await app.close();
    throw new OperatorError(
      `Can't listen on ${HOST}:${PORT} (${(error as NodeJS.ErrnoException).code}). Set HOST or PORT.`,
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
      void app.close().then(() => process.exit(0));
    });
  }
  console.log(`Data is kept in ${DATA_DIR}`);
  console.log(
    `${demo ? 'The demo' : 'The service'} is ready at ${localOrigin(HOST, (app.server.address() as AddressInfo).port)}`,
  );
}
