import { cp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import { extract } from 'tar';
import { users } from '../accounts/tables';
import { openDatabase } from '../platform/database/open';
import { MIGRATIONS, type Db } from '../platform/database/types';
import { FolderInUse, OperatorError } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { linkKeptFiles, MANIFEST, manifestSchema, scratchFolder, tableFile, type Manifest } from './archive';
import { emptyTables, formatVersion, tableNames } from './catalogue';
import { prepareDataFolder } from './dataFolder';

const ROWS_A_STATEMENT = 1000;
const IN_USE =
  'This database is in use, so nothing was restored. Restore into a new DATA_DIR or an empty database.';

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    extract({ file, sync: true, cwd: folder, strict: true, preserveOwner: false });
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch (error) {
    throw new OperatorError(`${file} can't be read as a whole backup: ${(error as Error).message}`);
  }
}

/** The migrations that the backup's own release had. The next start applies the rest to the restored rows. */
async function migrationsUpTo(format: number, folder: string): Promise<MigrationConfig> {
  if (format > readMigrationFiles(MIGRATIONS).length)
    throw new OperatorError('This backup was made by a newer release. Restore it with that one.');
  const migrationsFolder = join(folder, 'migrations');
  await cp(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
  const path = join(migrationsFolder, 'meta', '_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8')) as { entries: unknown[] };
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, format) }));
  return { migrationsFolder };
}

async function loadTable(tx: Db, name: string, file: string, expected: number): Promise<void> {
  const table = sql.identifier(name);
  const insert = (lines: string[]): Promise<unknown> =>
    tx.execute(sql`insert into ${table} overriding system value
      select * from jsonb_populate_recordset(null::${table}, ${`[${lines.join()}]`}::text::jsonb)`);
  await tx.execute(sql`alter table ${table} disable trigger user`);
  let count = 0;
  const lines: string[] = [];
  for await (const line of (await open(file)).readLines()) {
    count++;
    if (lines.push(line) === ROWS_A_STATEMENT) await insert(lines.splice(0));
  }
  await insert(lines);
  await tx.execute(sql`alter table ${table} enable trigger user`);
  if (count !== expected)
    throw new OperatorError(`The backup is damaged: ${name} has ${count} of ${expected} rows.`);
}

/** Foreign keys are dropped while loading and added back after, which checks every one of them. */
async function loadDatabase(tx: Db, folder: string, { tables, sequences }: Manifest): Promise<void> {
  const { rows: keys } = await tx.execute<{ remove: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  await emptyTables(tx, await tableNames(tx));
  for (const [name, count] of Object.entries(tables))
    await loadTable(tx, name, tableFile(folder, name), count);
  for (const [name, value] of Object.entries(sequences))
    await tx.execute(sql`select setval(quote_ident(${name}), ${value}::bigint)`);
  for (const { add } of keys) await tx.execute(sql.raw(add));
  await tx.execute(sql`analyze`);
}

/** Loads a backup into a database that has no accounts, and its files into `DATA_DIR`. */
export async function restoreBackup(file: string, settings: Settings): Promise<Manifest> {
  await prepareDataFolder(settings.DATA_DIR);
  const folder = await scratchFolder(settings.DATA_DIR);
  try {
    const manifest = await unpack(file, folder);
    const { db, close } = await openDatabase(settings, await migrationsUpTo(manifest.format, folder));
    try {
      if ((await db.$count(users)) > 0 || (await formatVersion(db)) !== manifest.format) {
        throw new OperatorError(IN_USE);
      }
      await linkKeptFiles(folder, settings.DATA_DIR);
      await db.transaction((tx) => loadDatabase(tx, folder, manifest));
    } finally {
      await close();
    }
    return manifest;
  } catch (error) {
    throw error instanceof FolderInUse ? new OperatorError(IN_USE) : error;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
