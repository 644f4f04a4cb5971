import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { create } from 'tar';
import type { Db } from '../platform/database/types';
import { openScratch } from '../platform/scratch';
import { VERSION } from '../platform/version';
import { gatherKeptFiles, MANIFEST, tableFile, type Manifest } from './archive';
import { allowPauses, sequenceValues, tableNames } from './catalogue';
import { knownFormat } from './format';

async function dumpTable(tx: Db, name: string, file: string): Promise<number> {
  await tx.execute(
    sql`declare dump no scroll cursor for select row_to_json(t.*)::text as line from ${sql.identifier(name)} t`,
  );
  let count = 0;
  async function* batches(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await tx.execute<{ line: string }>(sql`fetch 2000 from dump`);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  // A stream reads ahead, so the database makes one batch while the last is written.
  await pipeline(Readable.from(batches()), createWriteStream(file));
  await tx.execute(sql`close dump`);
  return count;
}

async function dumpDatabase(tx: Db, folder: string): Promise<Manifest> {
  const createdAt = new Date().toISOString();
  const format = await knownFormat(tx);
  await allowPauses(tx);
  await mkdir(join(folder, 'tables'));
  const tables: Manifest['tables'] = {};
  for (const name of await tableNames(tx)) tables[name] = await dumpTable(tx, name, tableFile(folder, name));
  const sequences = await sequenceValues(tx, Object.keys(tables));
  return { release: VERSION, format, createdAt, tables, sequences };
}

/** The database at one moment, with every file that it refers to, as a stream. */
export async function makeBackup(db: Db, dataDir: string): Promise<Readable> {
  const { folder, remove } = await openScratch(dataDir);
  try {
    // Linking before and after keeps both the files deleted and the files added around the snapshot.
    await gatherKeptFiles(dataDir, folder);
    const manifest = await db.transaction((tx) => dumpDatabase(tx, folder), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
    await gatherKeptFiles(dataDir, folder);
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
    const tar = create({ cwd: folder, gzip: { level: 1 }, portable: true }, await readdir(folder));
    return Readable.from(tar, { objectMode: false }).on('close', () => void remove());
  } catch (error) {
    await remove();
    throw error;
  }
}
