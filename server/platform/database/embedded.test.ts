import fs, { rmSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { tempFolder } from '../../testing/process';
import { openEmbedded } from './embedded';
import { MIGRATIONS, type Database } from './types';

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
