import type { MigrationConfig } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../refusal';
import { lazyByObject } from '../remember';
import type { Database, Db, Listener } from './types';

const START_UP_LOCK = 7_301;
const RECONNECT_MS = 500;

/** A dropped connection fails the query that uses it; without a listener it would also end the process. */
const ignore = (): void => undefined;

/** The lock lasts as long as its connection, so a killed server releases it. */
async function holdingLock<T>(config: pg.ClientConfig, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Can't connect to the PostgreSQL in DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await client.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Listens until the returned function is called, connecting again whenever the connection drops. */
async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;
  const retry = (): void => {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => connect().then(listener.onReconnect, retry), RECONNECT_MS);
  };
  const connect = async (): Promise<void> => {
    client = new pg.Client(config).on('error', ignore).on('end', retry);
    client.on('notification', ({ payload }) => payload && listener.onNotice(payload));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  };
  await connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    return client.end();
  };
}

const dbOn = lazyByObject(
  (client: pg.Pool | pg.PoolClient) => drizzle(client, { casing: 'snake_case' }) as unknown as Db,
);

/**
 * In place of Drizzle's own, which never returns a connection whose `begin` fails, so that each restart of PostgreSQL
 * would shrink the pool. The job is given its connection's one `Db`, on which statements stay prepared.
 */
const transactionsOn =
  (pool: pg.Pool): Db['transaction'] =>
  async (job, config) => {
    const client = await pool.connect();
    const db = dbOn(client);
    return db.transaction(() => job(db as Parameters<typeof job>[0]), config).finally(() => client.release());
  };

export async function openPostgres(connectionString: string, migrations: MigrationConfig): Promise<Database> {
  const config = {
    connectionString,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    options: '-c timezone=UTC -c jit=off',
  };
  await holdingLock(config, (client) => migrate(drizzle(client), migrations));
  const pool = new pg.Pool({ ...config, max: 12 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const stops: (() => Promise<void>)[] = [() => pool.end()];
  return {
    db: Object.assign(dbOn(pool), { transaction: transactionsOn(pool) }),
    listen: async (channel, listener) => void stops.push(await keepListening(config, channel, listener)),
    alone: (work) => holdingLock(config, work),
    close: async () => void (await Promise.all(stops.map((stop) => stop()))),
  };
}
