import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { packagePath } from '../paths';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The database or a transaction on it. Inside a transaction, always use the transaction: the embedded database has one connection. */
export type Db = PgDatabase<RowsResult>;

export interface Listener {
  onNotice(payload: string): void;
  /** Notices may have been missed. */
  onReconnect(): void;
}

export interface Database {
  db: Db;
  /** Present when other servers may share the database. */
  listen?: (channel: string, listener: Listener) => Promise<void>;
  /** Runs start-up work while no other server does. */
  alone<T>(work: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export const MIGRATIONS = { migrationsFolder: packagePath('server', 'migrations') };
