import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { extract } from 'tar';
import { users } from '../accounts/tables';
import type { Db } from '../platform/database/types';
import { outageOf } from '../platform/outages';
import { FolderInUse, OperatorError } from '../platform/refusal';
import { scratchPath, sweepAbandoned, withScratch } from '../platform/scratch';
import type { Settings } from '../platform/settings';
import { MANIFEST, manifestSchema, placeKeptFiles, tableFile, type Manifest } from './archive';
import { allowPauses, emptyTables, tableNames } from './catalogue';
import { prepareDataFolder } from './dataFolder';
import { currentFormat, knownFormat, requireUnicode, withDatabaseAt } from './format';

const ROWS_A_STATEMENT = 1000;
const IN_USE =
  'This database is in use, so nothing was restored. Restore into a new DATA_DIR or an empty database.';

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    extract({ file, sync: true, cwd: folder, strict: true, preserveOwner: false });
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch (error) {
    if (outageOf(error)) throw error;
    throw new OperatorError(`${file} can't be read as a whole backup: ${(error as Error).message}`);
  }
}

async function requireUnused(db: Db, { format }: Manifest): Promise<void> {
  const found = await knownFormat(db);
  if (found > format || (found > 0 && (await db.$count(users)) > 0)) throw new OperatorError(IN_USE);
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
  const names = await tableNames(tx);
  const { rows: keys } = await tx.execute<{ remove: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and conrelid::regclass::text = any(${sql.param(names)}::text[])`);
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  await emptyTables(tx, names);
  for (const name of names) await loadTable(tx, name, tableFile(folder, name), tables[name]);
  for (const [name, value] of Object.entries(sequences))
    await tx.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value}::bigint)`);
  for (const { add } of keys) await tx.execute(sql.raw(add));
  await tx.execute(sql`analyze`);
}

/** Loads a backup into a database that has no accounts, and its files into `DATA_DIR`. */
export async function restoreBackup(file: string, settings: Settings): Promise<Manifest> {
  await prepareDataFolder(settings.DATA_DIR);
  await sweepAbandoned(scratchPath(settings.DATA_DIR));
  return withScratch(settings.DATA_DIR, async (folder) => {
    const manifest = await unpack(file, folder);
    if (manifest.format > currentFormat())
      throw new OperatorError('This backup was made by a newer release. Restore it with that one.');
    // Asked first with no migrations, so that a database in use is left exactly as it was.
    await withDatabaseAt(0, settings, (db) => requireUnicode(db).then(() => requireUnused(db, manifest)));
    // The rows go into the tables of their own release, and the next start migrates them.
    await withDatabaseAt(manifest.format, settings, (db) =>
      db.transaction(async (tx) => {
        await allowPauses(tx);
        await tx.execute(sql`lock table ${users}`);
        await requireUnused(tx, manifest);
        await loadDatabase(tx, folder, manifest);
        await placeKeptFiles(folder, settings.DATA_DIR);
      }),
    );
    return manifest;
  }).catch((error: unknown) => {
    throw error instanceof FolderInUse ? new OperatorError(IN_USE) : error;
  });
}
