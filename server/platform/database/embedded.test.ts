import fs, { rmSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { tempFolder } from '../../testing/process';
import { openEmbedded } from './embedded';
import { MIGRATIONS, type Database } from './types';
import { vacuumWhereDue } from './upkeep';

const folder = tempFolder();
let database: Database;
beforeAll(async () => void (database = await openEmbedded(folder, MIGRATIONS)));
afterAll(async () => {
  await database.close();
  rmSync(folder, { recursive: true });
});

test('each commit is synced to disk before it is acknowledged', async () => {
  await database.db.execute(sql`create table probe (n int)`);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  try {
    for (let n = 1; n <= 5; n++) {
      await database.db.execute(sql`insert into probe values (${n})`);
      expect(fsync).toHaveBeenCalledTimes(n);
    }
  } finally {
    fsync.mockRestore();
    syncBuiltinESMExports();
  }
});

test('a folder that is open cannot be opened again', async () => {
  await expect(openEmbedded(folder, MIGRATIONS)).rejects.toThrow('Another server is using');
});

test('space is reclaimed and sizes are learned, though there is no autovacuum', async () => {
  const { db } = database;
  await db.execute(sql`create table churn as select generate_series(1, 5000) as n`);
  await db.execute(sql`delete from churn where n > 100`);
  await vi.waitFor(async () => {
    await vacuumWhereDue(db);
    expect(
      (await db.execute(sql`select reltuples, relpages from pg_class where relname = 'churn'`)).rows,
    ).toEqual([{ reltuples: 100, relpages: 1 }]);
  }, 10_000);
});
