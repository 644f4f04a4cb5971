import type { FastifyBaseLogger, FastifyInstance, FastifyRequest } from 'fastify';
import type { Sessions } from './accounts/sessions';
import type { Places } from './places/places';
import type { Bus } from './platform/bus';
import type { Chores } from './platform/chores';
import type { Db } from './platform/database/types';
import type { FileStore } from './platform/files';
import type { Route } from './platform/route';
import type { Environment, Settings } from './platform/settings';
import type { Throttle } from './platform/throttle';
import type { Writer } from './platform/work';

/** What every topic is given. */
export interface AppContext extends Writer {
  settings: Settings;
  /** For a topic's own settings, through `readSettings`. */
  env: Environment;
  demo: boolean;
  /** For reads outside a transaction. Writes go through `write`. */
  db: Db;
  bus: Bus;
  files: FileStore;
  chores: Chores;
  throttle: Throttle;
  sessions: Sessions;
  places: Places;
  /** Never log what people typed. Pass errors through `loggable`. */
  log: FastifyBaseLogger;
  /** Tells the operator something on the terminal. */
  announce(line: string): void;
  /** Where people reach this server, for links. */
  originOf(request: FastifyRequest): string;
}

/** A topic: it adds its routes, reactions and chores. The server listens once all have resolved. */
export type Topic = (context: AppContext, route: Route, app: FastifyInstance) => Promise<void> | void;
