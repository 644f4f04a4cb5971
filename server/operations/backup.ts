import { appendFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { create } from 'tar';
import type { Db } from '../platform/database/types';
import { VERSION } from '../platform/version';
import { linkKeptFiles, MANIFEST, scratchFolder, tableFile, type Manifest } from './archive';
import { formatVersion, tableNames } from './catalogue';

async function dumpTable(tx: Db, name: string, file: string): Promise<number> {
  await writeFile(file, '');
  await tx.execute(
    sql`declare dump no scroll cursor for select to_jsonb(t.*)::text as line from ${sql.identifier(name)} t`,
  );
  let count = 0;
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(sql`fetch 2000 from dump`);
    if (rows.length === 0) break;
    count += rows.length;
    await appendFile(file, rows.map(({ line }) => `${line}\n`).join(''));
  }
  await tx.execute(sql`close dump`);
  return count;
}

async function dumpDatabase(tx: Db, folder: string): Promise<Manifest> {
  await mkdir(join(folder, 'tables'));
  const tables: Manifest['tables'] = {};
  for (const name of await tableNames(tx)) tables[name] = await dumpTable(tx, name, tableFile(folder, name));
  const { rows } = await tx.execute<{ name: string; value: string }>(
    sql`select sequencename as name, last_value::text as value from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  const sequences = Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  return {
    release: VERSION,
    format: await formatVersion(tx),
    createdAt: new Date().toISOString(),
    tables,
    sequences,
  };
}

/** The database at one moment, with every file that it refers to, as a stream. */
export async function makeBackup(db: Db, dataDir: string): Promise<Readable> {
  const folder = await scratchFolder(dataDir);
  const tidy = (): Promise<void> => rm(folder, { recursive: true, force: true });
  try {
    // Linking before and after keeps both the files deleted and the files added around the snapshot.
    await linkKeptFiles(dataDir, folder);
    const manifest = await db.transaction((tx) => dumpDatabase(tx, folder), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
    await linkKeptFiles(dataDir, folder);
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
    const tar = create({ cwd: folder, gzip: { level: 1 }, portable: true }, await readdir(folder));
    return Readable.from(tar, { objectMode: false }).on('close', () => void tidy());
  } catch (error) {
    await tidy();
    throw error;
  }
}
