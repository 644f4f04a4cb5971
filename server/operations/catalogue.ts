import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { MIGRATIONS, type Db } from '../platform/database/types';

/** Every table that any migration has made, from the snapshots that Drizzle keeps beside them. */
async function tablesEverMade(): Promise<Set<string>> {
  const folder = join(MIGRATIONS.migrationsFolder, 'meta');
  const names = new Set<string>();
  for (const file of (await readdir(folder)).filter((name) => name.endsWith('_snapshot.json'))) {
    const snapshot: { tables: Record<string, { name: string }> } = JSON.parse(
      await readFile(join(folder, file), 'utf8'),
    );
    for (const { name } of Object.values(snapshot.tables)) names.add(name);
  }
  return names;
}

/** Our own tables. A database may also hold an extension's or another program's, which are never touched. */
export async function tableNames(db: Db): Promise<string[]> {
  const ours = await tablesEverMade();
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name).filter((name) => ours.has(name));
}

/** The last value that each sequence of these tables gave. */
export async function sequenceValues(db: Db, tables: string[]): Promise<Record<string, string>> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    select sequencename as name, last_value::text as value from pg_sequences
    join pg_class counter on counter.relname = sequencename and counter.relnamespace = 'public'::regnamespace
    join pg_depend on classid = 'pg_class'::regclass and objid = counter.oid
    join pg_class holder on holder.oid = refobjid
    where schemaname = 'public' and last_value is not null and holder.relname = any(${sql.param(tables)}::text[])`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function emptyTables(db: Db, names: string[]): Promise<void> {
  await db.execute(sql`truncate ${sql.join(names.map(sql.identifier), sql`, `)}`);
}

/** For a transaction that waits on the disk between its statements, which may take any time. */
export async function allowPauses(tx: Db): Promise<void> {
  await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
}
