import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiClient, succeeded } from '../platform/apiClient';
import { httpTransport } from '../platform/httpTransport';
import { loadSettings } from '../platform/settings';
import { startPostgres } from '../testing/postgres';
import { runCommand, spawnServer, tempFolder, type ServerProcess } from '../testing/process';
import { startTestServer } from '../testing/server';
import { restoreBackup } from './restore';

const folder = tempFolder();
const env = { DATA_DIR: join(folder, 'first') };
const backup = join(folder, 'backup.tar.gz');
let server: ServerProcess;
let saved: { token: string; searchId: string; shortlist: unknown; photoUrl: string; photo: Buffer };

beforeAll(async () => {
  server = await spawnServer(env);
  const owner = await server.signUp();
  const search = await server.createSearch(owner);
  const item = await server.shortlist(
    owner,
    search.id,
    (await server.publishHome(await server.signUp('agent'))).id,
  );
  const { id, url } = await server.uploadPhoto(owner);
  const rating = {
    shortlistItemId: item.id,
    stage: 'before',
    stars: 4,
    comment: 'Tŷ "hyfryd" \\ 🏡\nline two',
    photoIds: [id],
  };
  succeeded(await owner.send('POST', '/ratings', rating));
  const shortlist = succeeded(await owner.send('GET', `/searches/${search.id}/shortlist`));
  saved = {
    token: owner.token,
    searchId: search.id,
    shortlist,
    photoUrl: url,
    photo: (await owner.send('GET', url)).bytes,
  };
});
afterAll(async () => {
  await server.stop('SIGKILL');
  rmSync(folder, { recursive: true });
});

async function expectEverythingAt(url: string) {
  const owner = createApiClient(httpTransport(url), saved.token);
  expect((await owner.send('GET', `/searches/${saved.searchId}/shortlist`)).body).toEqual(saved.shortlist);
  expect((await owner.send('GET', saved.photoUrl)).bytes).toEqual(saved.photo);
  expect((await owner.send('GET', `/searches/${saved.searchId}/results`)).body.total).toBe(1);
}

test('a second server on the same folder exits, and after a kill the next starts with every write', async () => {
  expect(await runCommand(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringContaining('Another server is using'),
  });
  await server.stop('SIGKILL');
  server = await spawnServer(env);
  await expectEverythingAt(server.url);
});

test('a backup of the running embedded database restores into PostgreSQL, and never over accounts', async () => {
  const made = await runCommand(['backup', backup], { ...env, PORT: new URL(server.url).port });
  expect(made).toEqual({ code: 0, output: expect.stringContaining('Saved') });
  const postgres = await startPostgres();
  try {
    const target = { DATA_DIR: join(folder, 'second'), DATABASE_URL: await postgres.createDatabase() };
    expect((await runCommand(['restore', backup], target)).output).toContain(
      'Restored 2 accounts and 1 home',
    );
    await expect(restoreBackup(backup, loadSettings(target, false))).rejects.toThrow('nothing was restored');
    const restored = await startTestServer({ env: target });
    await expectEverythingAt(restored.url).finally(restored.close);
  } finally {
    await postgres.stop();
  }
});

test('a cut-off backup is refused', async () => {
  const cut = join(folder, 'cut.tar.gz');
  writeFileSync(cut, readFileSync(backup).subarray(0, -200));
  await expect(restoreBackup(cut, loadSettings({ DATA_DIR: join(folder, 'third') }, false))).rejects.toThrow(
    "can't be read as a whole backup",
  );
});

test('a restore under a running server, or into a file, is refused in plain words', async () => {
  await expect(restoreBackup(backup, loadSettings(env, false))).rejects.toThrow('nothing was restored');
  await expect(restoreBackup(backup, loadSettings({ DATA_DIR: backup }, false))).rejects.toThrow(
    'DATA_DIR must be a folder',
  );
});

test('SIGTERM stops the server cleanly', async () => {
  expect(await server.stop()).toBe(0);
  expect(server.output()).not.toContain('"level":50');
});
