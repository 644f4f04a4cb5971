import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { openDatabase } from '../platform/database/open';
import { MIGRATIONS, type Db } from '../platform/database/types';
import { OperatorError } from '../platform/refusal';
import { withScratch } from '../platform/scratch';
import type { Settings } from '../platform/settings';

/** The format that this release writes. */
export const currentFormat = (): number => readMigrationFiles(MIGRATIONS).length;

/** How many migrations a database has had, which is the version of its format. A newer one than ours is refused. */
export async function knownFormat(db: Db): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int as count from drizzle.__drizzle_migrations`,
  );
  if (rows[0].count > currentFormat())
    throw new OperatorError(
      'This data was written by a newer release. Run that release, or restore a backup.',
    );
  return rows[0].count;
}

/** Another encoding would later refuse a Welsh name or an emoji. SQL_ASCII stores any bytes as they come. */
export async function requireUnicode(db: Db): Promise<void> {
  const { rows } = await db.execute<{ server_encoding: string }>(sql`show server_encoding`);
  const encoding = rows[0].server_encoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII')
    throw new OperatorError(
      `The database in DATABASE_URL stores ${encoding} text. Create it with the encoding UTF8.`,
    );
}

/** Lends `use` the database, migrated no further than `format`. With 0 its tables are left as they are. */
export function withDatabaseAt<T>(
  format: number,
  settings: Settings,
  use: (db: Db) => Promise<T>,
): Promise<T> {
  return withScratch(settings.DATA_DIR, async (migrationsFolder) => {
    await cp(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
    const path = join(migrationsFolder, 'meta', '_journal.json');
    const journal = JSON.parse(await readFile(path, 'utf8')) as { entries: unknown[] };
    await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, format) }));
    const { db, close } = await openDatabase(settings, { migrationsFolder });
    return use(db).finally(close);
  });
}
