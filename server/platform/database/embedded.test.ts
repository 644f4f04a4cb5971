import { spawnSync } from 'node:child_process';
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

test('a commit that the disk refuses is never acknowledged: the process ends, and the next one recovers', async () => {
  await database.db.execute(sql`create table kept as select 1 as n`);
  await database.close();
  const program = `
    import fs from 'node:fs';
    import { syncBuiltinESMExports } from 'node:module';
    import { openEmbedded } from './embedded';
    import { MIGRATIONS } from './types';
    const { db } = await openEmbedded(process.argv[1], MIGRATIONS);
    fs.fsyncSync = () => { throw new Error('EIO'); };
    syncBuiltinESMExports();
    await db.transaction((tx) => tx.execute('insert into kept values (2)'));
    console.log('acknowledged');`;
  const ended = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '-e', program, folder],
    {
      cwd: import.meta.dirname,
      encoding: 'utf8',
      timeout: 60_000,
      killSignal: 'SIGKILL',
    },
  );
  database = await openEmbedded(folder, MIGRATIONS);
  expect(ended).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('could not fsync') });
  expect((await database.db.execute(sql`select n from kept`)).rows).toContainEqual({ n: 1 });
});
