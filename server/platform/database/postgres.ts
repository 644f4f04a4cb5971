import { Socket } from 'node:net';
import type { MigrationConfig } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../refusal';
import { lazyByObject } from '../remember';
import { ignore, keepListening } from './listening';
import type { Database, Db } from './types';

const START_UP_LOCK = 7_301;

/**
 * Sent as statements, since a pooler refuses them as connection options. The default page cost, meant for spinning disks,
 * reads every session to find five. The time-outs keep a server that freezes in a transaction from holding up the others.
 */
const SESSION_SETTINGS = `set timezone = 'UTC'; set jit = off; set random_page_cost = 1.1;
  set idle_in_transaction_session_timeout = '15s'; set lock_timeout = '30s'`;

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
  const sockets = new Set<Socket>();
  const config: pg.ClientConfig = {
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    stream() {
      const socket: Socket = new Socket().on('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
  };
  const onSilence = (): void => sockets.forEach((socket) => socket.destroy());
  await holdingLock(config, (client) => migrate(drizzle(client), migrations));
  const pool = new pg.Pool({
    ...config,
    max: 12,
    onConnect: (client) => client.on('error', ignore).query(SESSION_SETTINGS),
  });
  pool.on('error', ignore);
  const stops: (() => Promise<void>)[] = [() => pool.end()];
  return {
    db: Object.assign(dbOn(pool), { transaction: transactionsOn(pool) }),
    listen: async (channel, listener) =>
      void stops.push(await keepListening(config, channel, { ...listener, onSilence })),
    alone: (work) => holdingLock(config, work),
    close: async () => void (await Promise.all(stops.map((stop) => stop()))),
  };
}
