import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import WebSocket from 'ws';
import type { Environment } from '../platform/settings';
import { tempFolder } from '../testing/process';
import { startTestServer, type TestServer } from '../testing/server';
import { explainToOperator } from './explain';

const folder = tempFolder();
const wrongKey = join(folder, 'wrong.p8');
let server: TestServer;

beforeAll(async () => {
  writeFileSync(wrongKey, generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }));
  server = await startTestServer({
    postgres: true,
    env: { CONCIERGE_CITIES: 'london, Croydon, Richmond, Hull, Caerdydd' },
  });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const saidOnStarting = (env: Environment) =>
  startTestServer({ env: { DATABASE_URL: server.databaseUrl, DATA_DIR: server.dataDir, ...env } }).then(
    (started) => started.close(),
    explainToOperator,
  );

const apple = { APPLE_TEAM_ID: 'team', APPLE_KEY_ID: 'key', APPLE_KEY_FILE: wrongKey };

test.each<[string, Environment]>([
  ['ADMIN_TOKEN must be ASCII with no spaces', { ADMIN_TOKEN: 'four words in all' }],
  ['DATABASE_URL is not a valid address', { DATABASE_URL: 'postgres://me:se/cret@127.0.0.1/homes' }],
  ['SMTP_URL must look like', { SMTP_URL: 'smtp://', MAIL_FROM: 'homes@test.example' }],
  ['APPLE_CLIENT_ID must be set', apple],
  ['APPLE_KEY_FILE must be the path of the .p8 key', { ...apple, APPLE_CLIENT_ID: 'app' }],
  ['CONCIERGE_CITIES names Lundon, which is not', { CONCIERGE_CITIES: 'Cardiff, Lundon' }],
  ['CONCIERGE_CITIES names Croydon, which counts as London', { CONCIERGE_CITIES: 'Croydon' }],
])('the start is refused: %s', async (message, env) => {
  expect(await saidOnStarting(env)).toContain(message);
});

test.each(['Kingston upon Hull', 'Cardiff'])(
  '%s is served under any name that a search takes',
  async (city) => {
    const client = await server.signUp();
    const { body } = await client.send('POST', '/concierge/requests', { city, package: 'full' });
    expect(body).toMatchObject({ city, status: 'awaiting_payment' });
  },
);

test('an emptied secret is refused, since anyone could guess it', async () => {
  writeFileSync(join(server.dataDir, 'secrets', 'admin-token'), '');
  expect(await saidOnStarting({})).toContain('admin-token is empty');
});

test('a database user without rights is told so', async () => {
  await server.context.db.execute(sql`create role guest login`);
  const DATABASE_URL = server.databaseUrl!.replace('postgres@', 'guest@');
  expect(await saidOnStarting({ DATABASE_URL })).toMatch(/^The database refused: permission denied/);
});

test('a new database that cannot store every character is refused', async () => {
  await server.context.db.execute(sql`create database western encoding 'LATIN1' template template0`);
  const DATABASE_URL = new URL('/western', server.databaseUrl).href;
  expect(await saidOnStarting({ DATABASE_URL })).toContain('stores LATIN1 text');
});

test("an unforeseen failure is printed without its query's values", async () => {
  const said = await server.context.db
    .execute(sql`select ${'a private comment'}::int`)
    .catch(explainToOperator);
  expect(said).toContain('22P02');
  expect(said).not.toContain('private');
});

test('a socket opened at the wrong address is turned away without logging that address', async () => {
  await once(new WebSocket(`${server.url.replace('http', 'ws')}/about?q=private-words`), 'close');
  expect(server.logs.join()).toContain('no websocket handler');
  expect(server.logs.join()).not.toContain('private-words');
});
