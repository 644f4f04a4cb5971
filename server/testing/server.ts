import { AsyncLocalStorage } from 'node:async_hooks';
import { rmSync } from 'node:fs';
import { buildService, type Service } from '../app';
import type { Environment } from '../platform/settings';
import { openMemoryDatabase } from './memoryDatabase';
import { startPostgres } from './postgres';
import { tempFolder } from './process';
import { scenesAt, type Scenes } from './scenes';

export interface TestServer extends Service, Scenes {
  url: string;
  dataDir: string;
  /** Set on PostgreSQL. Give it to a second server as `DATABASE_URL`, with the same `DATA_DIR`. */
  databaseUrl?: string;
  /** Every line logged. */
  logs: string[];
  /** Every SQL statement that requests ran on the in-memory database. */
  statements: string[];
  close(): Promise<void>;
}

export interface TestServerOptions {
  /** Start a real PostgreSQL for it, as tests of races must. */
  postgres?: boolean;
  demo?: boolean;
  /** Settings. By default rate limits and push are off, and the test-card gateway is on. */
  env?: Environment;
}

/** Set while a server is built, and so in the timers of its chores. */
const background = new AsyncLocalStorage<true>();

const ERROR_LINE = /^\{"level":[56]0/;

/** The real server on a free loopback port, with a database of its own. */
export async function startTestServer({
  postgres,
  demo,
  env = {},
}: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = env.DATA_DIR ?? tempFolder();
  const cluster = postgres ? await startPostgres() : undefined;
  const databaseUrl = env.DATABASE_URL ?? (await cluster?.createDatabase());
  const logs: string[] = [];
  const statements: string[] = [];
  const service = await background
    .run(true, buildService, {
      demo,
      env: {
        RATE_LIMITS: 'off',
        PUSH: 'off',
        PAYMENTS: 'test',
        LOG_LEVEL: 'info',
        DATA_DIR: dataDir,
        DATABASE_URL: databaseUrl,
        ...env,
      },
      database: databaseUrl
        ? undefined
        : await openMemoryDatabase((query) => background.getStore() ?? statements.push(query)),
      logSink: {
        write(line) {
          logs.push(line);
          if (ERROR_LINE.test(line)) process.stderr.write(line);
        },
      },
    })
    .catch(async (error: unknown) => {
      await cluster?.stop();
      throw error;
    });
  const url = await service.app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...service,
    ...scenesAt(url, service.adminToken),
    ...{ url, dataDir, databaseUrl, logs, statements },
    async close() {
      const closing = service.app.close();
      service.app.server.closeAllConnections();
      await closing;
      await cluster?.stop();
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
