import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildService } from '../app';
import { localOrigin } from '../platform/operator';
import { OperatorError } from '../platform/refusal';
import { loadSettings } from '../platform/settings';
import { prepareDataFolder } from './dataFolder';
import { requireItsDatabase, strayFolderNotice } from './pairing';
import { onStopSignal } from './signals';

const REQUESTS_GRACE_MS = 10_000;
const SOCKETS_GRACE_MS = 1000;
const CLOSING_GRACE_MS = 2000;
const IDLE_CHECK_MS = 100;
const SOUND_TOKEN_LENGTH = 16;

/** Whatever is cut short is as safe as after a crash: a transaction is undone, and a payment is looked up later. */
async function shutDown(app: FastifyInstance): Promise<never> {
  // A kept-alive connection stays open after its last answer, and a phone out of signal never answers a close.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  setInterval(() => app.websocketServer.clients.forEach((socket) => socket.terminate()), SOCKETS_GRACE_MS);
  setTimeout(() => app.server.closeAllConnections(), REQUESTS_GRACE_MS);
  setTimeout(() => {
    console.error('Stopped without waiting longer for work under way.');
    process.exit(0);
  }, REQUESTS_GRACE_MS + CLOSING_GRACE_MS);
  await app.close();
  process.exit(0);
}

/** Runs the server until it is told to stop, then finishes the requests under way. */
export async function serve(demo: boolean): Promise<void> {
  // Every step of the start can be cut short and done again.
  let stop = (): unknown => process.exit(0);
  onStopSignal(() => stop());
  const settings = loadSettings(process.env, demo);
  const { HOST, PORT, DATA_DIR, ADMIN_TOKEN } = settings;
  await prepareDataFolder(DATA_DIR);
  requireItsDatabase(settings);
  const { app, context } = await buildService({ env: process.env, demo, announce: console.log });
  // Not refused, since a service that has lost its uploads must still be able to run.
  const stray = await strayFolderNotice(context.db, settings);
  if (stray) console.warn(stray);
  if (ADMIN_TOKEN && ADMIN_TOKEN.length < SOUND_TOKEN_LENGTH)
    console.warn('ADMIN_TOKEN is short enough to guess. Make it longer, or unset it to have one made.');
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    await app.close();
    throw new OperatorError(
      `Can't listen on ${HOST}:${PORT} (${(error as NodeJS.ErrnoException).code}). Set HOST or PORT.`,
    );
  }
  stop = () => shutDown(app);
  console.log(`Data is kept in ${DATA_DIR}`);
  console.log(
    `${demo ? 'The demo' : 'The service'} is ready at ${localOrigin(HOST, (app.server.address() as AddressInfo).port)}`,
  );
}
