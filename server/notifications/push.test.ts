import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { isNotNull, sql } from 'drizzle-orm';
import type { Expo } from 'expo-server-sdk';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { succeeded } from '../platform/apiClient';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { pushDueEntries, readDueReceipts } from './pushOutbox';
import { recordActivity, type News } from './record';
import { activity, pushTickets, pushTokens } from './tables';

// A stand-in for Expo's push service, after the SDK's types. A token's name decides its fate.
let requests: any[][] = [];
let down = false;
const gone = {
  status: 'error',
  message: 'Not a registered device',
  details: { error: 'DeviceNotRegistered' },
};
const standIn = createServer(async (request, response) => {
  const bytes = await buffer(request);
  const body = JSON.parse(String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes));
  if (down) return response.writeHead(503).end('Unavailable');
  if (request.url!.endsWith('/getReceipts')) {
    const receipts = body.ids.map((id: string) => [id, id.includes('uninstalled') ? gone : { status: 'ok' }]);
    return response.end(JSON.stringify({ data: Object.fromEntries(receipts) }));
  }
  requests.push(body);
  const tickets = body.map(({ to, data }: any) =>
    to.includes('dead') ? gone : { status: 'ok', id: to + data.id },
  );
  return response.end(JSON.stringify({ data: tickets }));
});

let server: TestServer;
let expo: Expo;
beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  // The SDK reads this when it is first imported.
  vi.stubEnv('EXPO_BASE_URL', `http://127.0.0.1:${(standIn.address() as AddressInfo).port}`);
  expo = new (await import('expo-server-sdk')).Expo();
  server = await startTestServer({ postgres: true });
});
afterAll(async () => {
  await server.close();
  standIn.close();
  vi.unstubAllEnvs();
});
beforeEach(() => {
  requests = [];
  down = false;
});

const tokenOf = (name: string) => `ExponentPushToken[${name}]`;
const register = async (person: TestPerson, name: string) =>
  succeeded(await person.send('PUT', '/me/push-token', { token: tokenOf(name) }));
async function withDevice(name: string) {
  const person = await server.signUp('seeker', name);
  await register(person, name);
  return person;
}
const record = (news: Partial<News>) =>
  server.context.write((work) =>
    recordActivity(work, { kind: 'tribe', text: 'News', link: 'activity', ...news }),
  );
async function drain() {
  while (await pushDueEntries(server.context.db, async () => expo));
}
const tokens = async () => (await server.context.db.select().from(pushTokens)).map(({ token }) => token);

test("a rating is pushed to the rest of the tribe, with a link and without the rating's stars or text", async () => {
  const [ana, ben] = [await withDevice('Ana'), await server.signUp('seeker', 'Ben')];
  // Published first, so that it is no new match.
  const home = await server.publishHome(await server.signUp('agent'));
  const search = await server.createSearch(ana);
  await server.joinTribe(ana, ben, search.id);
  const item = await server.shortlist(ana, search.id, home.id);
  await drain();
  await register(ben, 'Ben');
  requests = [];
  await ben.send('POST', '/ratings', {
    shortlistItemId: item.id,
    stage: 'before',
    stars: 5,
    comment: 'A private thought',
  });
  await drain();
  expect(requests.flat()).toMatchObject([
    { to: tokenOf('Ana'), data: { link: `searches/${search.id}/shortlist/${item.id}` } },
  ]);
  expect(requests.flat()[0].body).not.toMatch(/private thought|5|star/);
});

test('access and the toggle are checked when sending', async () => {
  const [owner, removed, muted] = [
    await server.signUp(),
    await withDevice('removed'),
    await withDevice('muted'),
  ];
  const search = await server.createSearch(owner);
  for (const member of [removed, muted]) await server.joinTribe(owner, member, search.id);
  await record({ searchId: search.id, text: 'For the tribe' });
  succeeded(await owner.send('DELETE', `/searches/${search.id}/members/${removed.id}`));
  succeeded(await muted.send('PATCH', '/me', { notificationsOn: false }));
  await drain();
  expect(JSON.stringify(requests)).not.toContain('For the tribe');
  expect(JSON.stringify((await removed.send('GET', '/activity')).body)).not.toContain('For the tribe');
  expect(JSON.stringify((await muted.send('GET', '/activity')).body)).toContain('For the tribe');
});

test('a device belongs to whoever signed in on it last, and is dropped at sign-out', async () => {
  const [first, second] = [await withDevice('shared'), await withDevice('shared')];
  await record({ userIds: [first.id], text: 'For the first' });
  await record({ userIds: [second.id], text: 'For the second' });
  await drain();
  expect(requests.flat().map(({ body }) => body)).toEqual(['For the second']);
  await second.send('POST', '/auth/sign-out');
  expect(await tokens()).not.toContain(tokenOf('shared'));
});

test('DeviceNotRegistered drops the token, in a ticket or in a receipt', async () => {
  const people = [await withDevice('dead'), await withDevice('uninstalled'), await withDevice('fine')];
  await record({ userIds: people.map(({ id }) => id) });
  await drain();
  expect(await tokens()).not.toContain(tokenOf('dead'));
  expect(await tokens()).toContain(tokenOf('uninstalled'));
  await server.context.db.update(pushTickets).set({ checkAt: sql`now() - interval '1 second'` });
  await readDueReceipts(server.context.db, async () => expo);
  expect(await tokens()).not.toContain(tokenOf('uninstalled'));
  expect(await tokens()).toContain(tokenOf('fine'));
  expect(await server.context.db.$count(pushTickets)).toBe(0);
});

test('senders working at once push each entry once, at most 100 to a request', async () => {
  const person = await withDevice('busy');
  for (let n = 0; n < 250; n++) await record({ userIds: [person.id], text: `Entry ${n}` });
  await Promise.all([drain(), drain(), drain()]);
  expect(requests.flat()).toHaveLength(250);
  expect(new Set(requests.flat().map(({ body }) => body)).size).toBe(250);
  expect(Math.max(...requests.map((request) => request.length))).toBeLessThanOrEqual(100);
});

test('while Expo is down an entry waits longer each time, and is then sent', async () => {
  const { db } = server.context;
  const waiting = isNotNull(activity.pushDueAt);
  await record({ userIds: [(await withDevice('patient')).id] });
  down = true;
  for (const minutes of [1, 2, 4]) {
    await expect(drain()).rejects.toThrow('503');
    const [entry] = await db.select().from(activity).where(waiting);
    expect(Math.ceil((Date.parse(entry.pushDueAt!) - Date.now() - 1000) / 60_000)).toBe(minutes);
    await db
      .update(activity)
      .set({ pushDueAt: sql`now() - interval '1 second'` })
      .where(waiting);
  }
  down = false;
  await drain();
  expect([requests.flat().length, await db.$count(activity, waiting)]).toEqual([1, 0]);
});
