import { rmSync } from 'node:fs';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient, succeeded, type ApiClient } from '../platform/apiClient';
import { httpTransport } from '../platform/httpTransport';
import { startPostgres, type LocalPostgres } from '../testing/postgres';
import { spawnServer, tempFolder, type ServerProcess } from '../testing/process';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

const folder = tempFolder();
let postgres: LocalPostgres;
let DATABASE_URL: string;
let one: ServerProcess;
let two: ServerProcess;

beforeAll(async () => {
  postgres = await startPostgres();
  DATABASE_URL = await postgres.createDatabase();
  const env = {
    DATA_DIR: folder,
    DATABASE_URL,
    RATE_LIMITS: 'on',
    TRUST_PROXY: '1',
  };
  // Started together, so both race to migrate and to make the secrets.
  [one, two] = await Promise.all([spawnServer(env), spawnServer(env)]);
});
afterAll(async () => {
  await Promise.all([one.stop(), two.stop()]);
  await postgres.stop();
  rmSync(folder, { recursive: true });
});

const at = (server: ServerProcess, person: ApiClient) =>
  createApiClient(httpTransport(server.url), person.token);

test('with PostgreSQL restarted under load, events still cross servers, a removed member gets none, and both rank alike', async () => {
  const [owner, member, removed, agent] = await Promise.all([
    one.signUp(),
    two.signUp(),
    two.signUp(),
    one.signUp('agent'),
  ]);
  const search = await one.createSearch(owner);
  for (const person of [member, removed]) await one.joinTribe(owner, person, search.id);
  const item = await one.shortlist(owner, search.id, (await one.publishHome(agent)).id);
  const [stays, goes] = await Promise.all([member, removed].map(({ token }) => openSocket(two.url, token)));
  const rate = (stars: number) =>
    owner.send('POST', '/ratings', { shortlistItemId: item.id, stage: 'before', stars });
  await rate(3);
  await Promise.all([stays.next('rating.saved'), goes.next('rating.saved')]);

  const acknowledged: string[] = [];
  const refusals = new Set<string>();
  let loading = true;
  const load = [one, two].map(async (server) => {
    for (let n = 0; loading && n < 1000; n++) {
      await server.publishHome(at(server, agent), { rentPcm: 600 + n }).then(
        ({ id }) => acknowledged.push(id),
        ({ message }) => refusals.add(message),
      );
      await at(server, owner).send('GET', `/searches/${search.id}/results`);
    }
  });
  await vi.waitUntil(() => acknowledged.length >= 4, 30_000);
  await postgres.crashAndRestart();
  // Straight away, while the other server may not be listening for notices yet.
  await vi.waitFor(
    async () => succeeded(await owner.send('DELETE', `/searches/${search.id}/members/${removed.id}`)),
    30_000,
  );
  const before = acknowledged.length;
  await vi.waitUntil(() => acknowledged.length >= before + 4, 30_000);
  loading = false;
  await Promise.all(load);
  expect([...refusals]).toEqual(["The database isn't answering. Try again in a moment (503)"]);

  let tries = 0;
  await vi.waitFor(async () => {
    await rate(1 + (tries++ % 2));
    await stays.settle();
    expect(stays.events.filter(({ type }) => type === 'rating.saved').length).toBeGreaterThan(1);
  }, 30_000);
  await goes.settle();
  expect(goes.events.filter(({ type }) => type === 'rating.saved')).toHaveLength(1);

  const [first, second] = await Promise.all(
    [one, two].map(
      async (server) =>
        (await at(server, owner).send('GET', `/searches/${search.id}/results?limit=100`)).body,
    ),
  );
  expect(first.items).toEqual(second.items);
  expect(first.total).toBe(second.total);
  expect(first.total).toBeGreaterThan(acknowledged.length);
  for (const id of acknowledged) expect((await owner.send('GET', `/properties/${id}`)).status).toBe(200);
});

test('sign-in limits hold across servers, and count the address that the proxy reports', async () => {
  const guess = async (server: ServerProcess, email: string, forwardedFor: string) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
    const payload = JSON.stringify({ email, password: 'a wrong guess' });
    return (await httpTransport(server.url)({ method: 'POST', url: '/auth/email', headers, payload })).status;
  };
  const { email } = await one.signUp();
  for (let n = 0; n < 10; n++) expect(await guess(n % 2 ? one : two, email, '127.0.0.2')).toBe(401);
  expect(await guess(one, email, '127.0.0.2')).toBe(429);

  // Only the last entry is the proxy's own; a client can write the earlier ones. One IPv6 network is one address.
  await Promise.all(
    Array.from({ length: 100 }, (_, n) =>
      guess(n % 2 ? one : two, `${n}@test.example`, `127.0.1.${n}, 2001:db8:0:3::${n}`),
    ),
  );
  expect(await guess(two, 'next@test.example', '2001:db8:0:3::abc')).toBe(429);
  expect(await guess(two, 'next@test.example', '2001:db8:0:4::abc')).toBe(401);
});

test('wrong invite codes are counted across servers', async () => {
  const person = await one.signUp();
  const statuses: number[] = [];
  for (let n = 0; n < 11; n++)
    statuses.push((await at(n % 2 ? one : two, person).send('POST', '/invites/ABCDEFGH/join')).status);
  expect(statuses).toEqual([...Array(10).fill(404), 429]);
});

test('a server with a folder of its own joins the others, and people sign in to it', async () => {
  const person = await one.signUp();
  const search = await one.createSearch(person);
  const third = await startTestServer({ env: { DATABASE_URL } });
  onTestFinished(third.close);
  const { email, password } = person;
  const { token } = succeeded(await third.anonymous.send('POST', '/auth/email', { email, password }));
  const { items } = succeeded(
    await createApiClient(httpTransport(third.url), token).send('GET', '/searches'),
  );
  expect(items).toMatchObject([{ id: search.id }]);
});
