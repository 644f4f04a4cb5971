import { sql } from 'drizzle-orm';
import type { Db } from '../platform/database/types';

export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

export async function emptyTables(db: Db, names: string[]): Promise<void> {
  await db.execute(sql`truncate ${sql.join(names.map(sql.identifier), sql`, `)}`);
}

/** How many migrations a database has had, which is the version of its format. */
export async function formatVersion(db: Db): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int as count from drizzle.__drizzle_migrations`,
  );
  return rows[0].count;
}
