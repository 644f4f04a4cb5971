import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migratePglite } from '../platform/database/embedded';
import { MIGRATIONS, type Database } from '../platform/database/types';
import { packagePath } from '../platform/paths';

/** A migrated, empty database as a tarball. Loading it is several times quicker than making one. */
async function template(): Promise<Blob> {
  const hashes = readMigrationFiles(MIGRATIONS).map(({ hash, folderMillis }) => hash + folderMillis);
  const path = packagePath(
    '.cache',
    `database-${createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16)}.tar`,
  );
  if (!existsSync(path)) {
    const client = await PGlite.create();
    await migratePglite(client, MIGRATIONS);
    const draft = `${path}.${randomUUID()}`;
    mkdirSync(packagePath('.cache'), { recursive: true });
    writeFileSync(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    renameSync(draft, path);
    await client.close();
  }
  return new Blob([readFileSync(path)]);
}

/** The real schema in memory. */
export async function openMemoryDatabase(
  logQuery: (query: string) => unknown = () => undefined,
): Promise<Database> {
  const client = await PGlite.create({ loadDataDir: await template() });
  await client.exec("set timezone = 'UTC'");
  const db = await migratePglite(client, MIGRATIONS, { logQuery });
  return { db, alone: (work) => work(), close: () => client.close() };
}
