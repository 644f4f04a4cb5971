import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildService } from '../app';
import { installGateway } from '../concierge/testing/gatewayFolder';
import { createApiClient, succeeded } from '../platform/apiClient';
import { httpTransport } from '../platform/httpTransport';
import { scratchPath } from '../platform/scratch';
import { storedSecret } from '../platform/secrets';
import { loadSettings, type Environment } from '../platform/settings';
import { startPostgres, type LocalPostgres } from '../testing/postgres';
import { runCommand, spawnServer, tempFolder, type ServerProcess } from '../testing/process';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { saveBackup } from './backupCommand';
import { tableNames } from './catalogue';
import { currentFormat, knownFormat, withDatabaseAt } from './format';
import { restoreBackup } from './restore';

const gateway = installGateway();
const folder = tempFolder();
const env = { DATA_DIR: join(folder, 'first'), PAYMENTS: gateway.path };
const backup = join(folder, 'backup.tar.gz');
let postgres: LocalPostgres;
/** Where the first backup is restored. */
let moved: { DATA_DIR: string; DATABASE_URL: string };
let server: ServerProcess;
let saved: { token: string; searchId: string; shortlist: unknown; photoUrl: string; photo: Buffer };

beforeAll(async () => {
  [server, postgres] = await Promise.all([spawnServer(env), startPostgres()]);
  moved = await onPostgres('second');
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
  await postgres.stop();
  gateway.remove();
  rmSync(folder, { recursive: true });
});

async function onPostgres(name: string) {
  return { DATA_DIR: join(folder, name), DATABASE_URL: await postgres.createDatabase() };
}
const query = (at: Environment, text: string) =>
  withDatabaseAt(0, loadSettings(at, false), async (db) => (await db.execute(sql.raw(text))).rows);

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

test('a backup of the running embedded database restores over a trial start on PostgreSQL, and never over accounts', async () => {
  const made = await runCommand(['backup', backup], { ...env, PORT: new URL(server.url).port });
  expect(made).toEqual({ code: 0, output: expect.stringContaining('Saved') });
  await (await startTestServer({ env: moved })).close();
  await query(moved, 'create table not_ours (id serial); insert into not_ours default values');

  expect((await runCommand(['restore', backup], moved)).output).toContain('Restored 2 accounts and 1 home');
  await expect(restoreBackup(backup, loadSettings(moved, false))).rejects.toThrow('nothing was restored');
  const restored = await startTestServer({ env: moved });
  await expectEverythingAt(restored.url).finally(restored.close);
  expect(await query(moved, 'select id from not_ours')).toEqual([{ id: 1 }]);
});

test('a backup of PostgreSQL restores into the embedded database, with its counters', async () => {
  const file = join(folder, 'back.tar.gz');
  const home = { DATA_DIR: join(folder, 'back') };
  await query(moved, "select setval('concierge_messages_position_seq', 41)");
  await saveBackup(file, moved);
  const { sequences } = await restoreBackup(file, loadSettings(home, false));
  expect(sequences).toEqual({ concierge_messages_position_seq: '41' });
  const { app, context } = await buildService({ env: { ...home, PUSH: 'off' } });
  onTestFinished(() => app.close());
  const { rows } = await context.db.execute(sql`select nextval('concierge_messages_position_seq')::int`);
  expect(rows).toEqual([{ nextval: 42 }]);
  await expectEverythingAt(await app.listen({ host: '127.0.0.1', port: 0 }));
});

test('a backup covers every table that the migrations make, and each row fits on a line', async () => {
  const fresh = await onPostgres('fresh');
  const saved = await withDatabaseAt(currentFormat(), loadSettings(fresh, false), tableNames);
  const all = await query(fresh, "select tablename from pg_tables where schemaname = 'public' order by 1");
  expect(saved).toEqual(all.map(({ tablename }) => tablename));
  // Unlike jsonb, json keeps the line breaks that it was written with.
  expect(
    await query(fresh, "select column_name from information_schema.columns where udt_name = 'json'"),
  ).toEqual([]);
});

test("neither a backup nor a refused restore migrates an older release's database", async () => {
  const older = await onPostgres('older');
  const settings = loadSettings(older, false);
  storedSecret(older.DATA_DIR, 'session-key');
  await withDatabaseAt(1, settings, (db) =>
    db.execute(sql`insert into users (display_name, role) values ('Ana', 'seeker')`),
  );
  await saveBackup(join(folder, 'older.tar.gz'), older);
  await expect(restoreBackup(backup, settings)).rejects.toThrow('nothing was restored');
  expect(await withDatabaseAt(0, settings, knownFormat)).toBe(1);
});

test('a backup with the wrong settings is refused, and never saved empty', async () => {
  const file = join(folder, 'wrong.tar.gz');
  await expect(saveBackup(file, { DATA_DIR: moved.DATA_DIR })).rejects.toThrow('holds no database');
  await expect(saveBackup(file, { ...moved, DATABASE_URL: await postgres.createDatabase() })).rejects.toThrow(
    'No server has used this database',
  );
  await expect(saveBackup(join(folder, 'nowhere', 'a.tar.gz'), moved)).rejects.toThrow(
    'must be a folder that this user can write to',
  );
  const DATA_DIR = join(folder, 'stray');
  storedSecret(DATA_DIR, 'session-key');
  await expect(saveBackup(file, { ...moved, DATA_DIR })).rejects.toThrow("lacks this database's photos");
  expect(readdirSync(folder).filter((name) => name.startsWith('wrong'))).toEqual([]);
});

test('a server that has lost its DATABASE_URL refuses to start on an empty database', async () => {
  const { code, output } = await runCommand(['serve'], { DATA_DIR: moved.DATA_DIR });
  expect([code, output]).toEqual([1, expect.stringContaining('holds no database. Set DATABASE_URL')]);
  expect(existsSync(join(moved.DATA_DIR, 'database'))).toBe(false);
});

test("a backup clears away what a killed one left, and leaves a running one's files", async () => {
  const [killed, running] = ['killed', 'running'].map((name) => join(scratchPath(moved.DATA_DIR), name));
  for (const path of [killed, running]) mkdirSync(join(path, 'tables'), { recursive: true });
  const draft = join(folder, 'monday.tar.gz.1.rental-search-partial');
  writeFileSync(draft, 'half');
  for (const path of [killed, draft, backup]) utimesSync(path, 1, 1);
  await saveBackup(join(folder, 'tuesday.tar.gz'), moved);
  await expect.poll(() => readdirSync(scratchPath(moved.DATA_DIR)), { timeout: 30_000 }).toEqual(['running']);
  expect([draft, backup].map(existsSync)).toEqual([false, true]);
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

test('stopping finishes a payment under way, despite a second signal and a socket that never answers', async () => {
  const client = await server.signUp();
  const [polite, silent] = await Promise.all([0, 1].map(() => openSocket(server.url, client.token)));
  silent.socket.pause();
  const { id } = succeeded(
    await client.send('POST', '/concierge/requests', { city: 'London', package: 'full' }),
  );
  const paying = client.send('POST', `/concierge/requests/${id}/payment`, { paymentMethod: 'held' });
  const { key } = await vi.waitUntil(() => gateway.calls(id, 'charge')[0], 30_000);
  const stopped = server.stop();
  await polite.closed;
  process.kill(server.pid, 'SIGINT');
  gateway.set(`${key}.released`, 'yes');
  expect((await paying).body.status).toBe('paid');
  expect(await stopped).toBe(0);
  expect(server.output()).not.toMatch(/"level":50|without waiting/);
  silent.socket.terminate();
});
