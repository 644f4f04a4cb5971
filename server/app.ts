import type { FastifyInstance } from 'fastify';
import type { Endpoint } from '#domain/endpoint';
import { accountsTopic } from './accounts/module';
import { createSessions } from './accounts/sessions';
import { conciergeTopic } from './concierge/module';
import type { AppContext, Topic } from './context';
import { listingsTopic } from './listings/module';
import { photosTopic } from './listings/photos/module';
import { matchingTopic } from './matching/module';
import { notificationsTopic } from './notifications/module';
import { operationsTopic } from './operations/module';
import { claimDatabase } from './operations/purpose';
import { placesTopic } from './places/module';
import { openPlaces } from './places/places';
import { openBus } from './platform/bus';
import { createChores } from './platform/chores';
import { openDatabase } from './platform/database/open';
import type { Database } from './platform/database/types';
import { loggable } from './platform/failures';
import { openFileStore } from './platform/files';
import { createHttp, type LogSink } from './platform/http';
import { ADMIN_TOKEN_FILE } from './platform/operator';
import { createRoute } from './platform/route';
import { SESSION_KEY_FILE, storedSecret } from './platform/secrets';
import { loadSettings, type Environment } from './platform/settings';
import { createThrottle } from './platform/throttle';
import { serveWebApp } from './platform/webApp';
import { createWriter } from './platform/work';
import { tribesTopic } from './tribes/module';
import { viewingsTopic } from './viewings/module';

const TOPICS: Topic[] = [
  operationsTopic,
  accountsTopic,
  placesTopic,
  photosTopic,
  listingsTopic,
  matchingTopic,
  tribesTopic,
  viewingsTopic,
  conciergeTopic,
  notificationsTopic,
];

export interface AppOptions {
  env: Environment;
  /** Adds sample data, sample accounts and test cards. */
  demo?: boolean;
  announce?: (line: string) => void;
  /** In place of the one that the settings name. */
  database?: Database;
  logSink?: LogSink;
}

export interface Service {
  app: FastifyInstance;
  context: AppContext;
  /** Every call that it serves. */
  endpoints: Endpoint[];
  /** Every route, as `GET /path/:param`: the calls, and also the web app and the socket. */
  routes: string[];
  adminToken: string;
}

/** The whole server, ready to listen. Closing `app` closes everything. */
export async function buildService(options: AppOptions): Promise<Service> {
  const { env, demo = false, announce = () => undefined } = options;
  const settings = loadSettings(env, demo);
  const app = await createHttp(settings, options.logSink);
  const report = (error: unknown): void =>
    app.log.error({ failure: loggable(error) }, 'Background work failed');
  const chores = createChores(report);
  const database = options.database ?? (await openDatabase(settings));
  app.addHook('onClose', () => chores.stop().then(() => database.close()));
  try {
    const { db } = database;
    await database.alone(() => claimDatabase(db, demo));
    const bus = await openBus(database);
    const context: AppContext = {
      ...createWriter(db, bus, report),
      settings,
      env,
      demo,
      db,
      bus,
      chores,
      announce,
      log: app.log,
      files: openFileStore(settings.DATA_DIR),
      throttle: createThrottle(db, settings.RATE_LIMITS === 'on'),
      sessions: await createSessions(db, storedSecret(settings.DATA_DIR, SESSION_KEY_FILE)),
      places: await openPlaces({ settings, demo, announce }),
      originOf: (request) => settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`,
    };
    const adminToken = settings.ADMIN_TOKEN ?? storedSecret(settings.DATA_DIR, ADMIN_TOKEN_FILE);
    const endpoints: Endpoint[] = [];
    const routes: string[] = [];
    app.addHook('onRoute', ({ method, url }) => void (method !== 'HEAD' && routes.push(`${method} ${url}`)));
    const route = createRoute(app, { identify: context.sessions.identify, adminToken }, endpoints);
    for (const topic of TOPICS) await topic(context, route, app);
    const samples = demo ? await import('./demo/index') : null;
    await samples?.demoTopic(context, route, app);
    await serveWebApp(app);
    await app.ready();
    const service = { app, context, endpoints, routes, adminToken };
    if (samples) await database.alone(() => samples.seedDemo(service));
    chores.start();
    return service;
  } catch (error) {
    await chores.stop();
    await database.close();
    throw error;
  }
}
