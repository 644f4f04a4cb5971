import { afterAll, beforeAll, expect, test } from 'vitest';
import { hiringApi, sharingApi } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { conciergeOperatorApi as operatorApi } from '#domain/concierge/operator';
import { EMPTY_BRIEF } from '#domain/concierge/request';
import { threadApi } from '#domain/concierge/thread';
import { nextMoveOf } from '#domain/concierge/timeline';
import type { Home } from '#domain/listings/home';
import { succeeded } from '../platform/apiClient';
import { CAMDEN, type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { hireImogen } from './testing/hired';

let server: TestServer, agent: TestPerson, stranger: TestPerson, home: Home;

beforeAll(async () => {
  server = await startTestServer();
  [agent, stranger] = await Promise.all([server.signUp('agent'), server.signUp('concierge', 'Other')]);
  home = await server.publishHome(agent);
});
afterAll(() => server.close());

const hired = (changes = {}) => hireImogen(server, home, changes);
const statusOf = async (person: TestPerson, url: string) => (await person.send('GET', url)).status;

const readable = async (person: TestPerson, id: string) => {
  const parts = ['', '/messages', '/move-in', '/notes', '/guests'];
  const statuses = await Promise.all(
    parts.map((part) => statusOf(person, `/concierge/requests/${id}${part}`)),
  );
  expect(statuses.filter((status) => status !== 200 && status !== 403)).toEqual([]);
  return parts.filter((_, index) => statuses[index] === 200).map((part) => part.slice(1) || 'request');
};

test('the client, the concierge and a chosen member each get their own part, and nobody else gets any', async () => {
  const { ana, ben, imogen, id, searchId, params, read } = await hired({
    brief: { ...EMPTY_BRIEF, pets: 'A cat' },
  });
  await imogen.call(deskApi.addNote, { params, body: { text: 'Will stretch the budget' } });
  expect(await readable(ana, id)).toEqual(['request', 'messages', 'move-in', 'guests']);
  expect(await readable(imogen, id)).toEqual(['request', 'messages', 'move-in', 'notes']);
  for (const outsider of [ben, agent, stranger]) expect(await readable(outsider, id)).toEqual([]);
  expect(await read(imogen)).toMatchObject({ brief: { pets: 'A cat' }, payment: null, paymentRef: null });

  expect((await ana.attempt(sharingApi.addGuest, { params: { id, userId: agent.id } })).status).toBe(403);
  await ana.call(sharingApi.addGuest, { params: { id, userId: ben.id } });
  expect(await readable(ben, id)).toEqual(['request', 'messages', 'move-in']);
  expect(await read(ben)).toMatchObject({
    standing: 'guest',
    brief: null,
    payment: null,
    amountPence: null,
  });
  expect((await ben.attempt(threadApi.send, { params, body: { text: 'Hello' } })).status).toBe(403);
  expect((await ben.attempt(hiringApi.cancel, { params })).status).toBe(403);

  await ana.send('DELETE', `/searches/${searchId}/members/${ben.id}`);
  await server.joinTribe(ana, ben, searchId);
  expect(await readable(ben, id)).toEqual([]);
});

test.each(['completed', 'refunded'])(
  'a concierge whose request was %s loses everything at once',
  async (status) => {
    const { imogen, ana, id, params, searchId, propose, read, readsSearch } = await hired();
    await propose();
    const socket = await openSocket(server.url, imogen.token);
    await (status === 'completed'
      ? imogen.call(hiringApi.complete, { params })
      : server.admin.call(operatorApi.refund, { params }));
    expect((await socket.next('access.lost')).id).toBe(searchId);
    socket.socket.close();
    expect([(await read()).status, await readsSearch(), await readable(imogen, id)]).toEqual([
      status,
      false,
      [],
    ]);
    expect((await ana.call(threadApi.list, { params })).items).toHaveLength(1);
    expect((await ana.attempt(threadApi.send, { params, body: { text: 'Hello?' } })).status).toBe(409);
    expect((await server.admin.call(operatorApi.refund, { params })).status).toBe('refunded');
  },
);

test("a member's search is shared only once its owner agrees, and every member is shown it", async () => {
  const { ana, ben, searchId, share, read, readsSearch } = await hired({ by: 'ben' });
  await ben.call(sharingApi.share, share);
  expect([await readsSearch(), nextMoveOf(await read())]).toEqual([false, { step: 'share', by: 'owner' }]);
  expect(JSON.stringify((await ana.send('GET', '/activity')).body)).toContain('Ben asks you to share');
  await ana.call(sharingApi.share, share);
  expect(await readsSearch()).toBe(true);
  expect((await ana.call(sharingApi.onSearch, { params: { id: searchId } })).items).toMatchObject([
    { status: 'shared', concierge: { displayName: 'Imogen' }, following: false },
  ]);
  await ana.call(sharingApi.withdraw, share);
  await ben.call(sharingApi.share, share);
  expect(await readsSearch()).toBe(false);
});

test.each([
  ['withdrawn', 'DELETE', '/concierge/requests/:id/shares/:search', undefined],
  ['handed_over', 'PUT', '/searches/:search/owner', 'userId'],
  ['client_left', 'DELETE', '/searches/:search/members/:ben', undefined],
  ['archived', 'DELETE', '/searches/:search/members/:ana', undefined],
] as const)('a share ends for good: %s', async (ending, method, path, field) => {
  const { ana, ben, imogen, id, searchId, share, read, readsSearch } = await hired({ by: 'ben' });
  await ana.call(sharingApi.share, share);
  const socket = await openSocket(server.url, imogen.token);
  const ids: Record<string, string> = { id, search: searchId, ana: ana.id, ben: ben.id };
  succeeded(
    await ana.send(
      method,
      path.replace(/:(\w+)/g, (_, name) => ids[name]),
      field && { [field]: ben.id },
    ),
  );
  expect((await socket.next('access.lost')).id).toBe(searchId);
  socket.socket.close();
  expect(await readsSearch()).toBe(false);
  expect((await read()).shares).toMatchObject([{ status: 'withdrawn', ending }]);
});

test('a home found elsewhere is proposed to that tribe alone', async () => {
  const { ana, imogen, searchId, params } = await hired();
  const { id: _id, ...facts } = home;
  const body = { ...facts, ...CAMDEN, address: '3 Hidden Mews', postcode: 'NW1 8QP', reason: 'Off market' };
  expect((await stranger.attempt(deskApi.addFoundHome, { params: { id: searchId }, body })).status).toBe(403);
  const found = await imogen.call(deskApi.addFoundHome, { params: { id: searchId }, body });
  expect((await ana.send('GET', `/searches/${searchId}/shortlist`)).body.items).toMatchObject([
    { source: 'concierge', property: { id: found.id } },
  ]);
  expect((await ana.call(threadApi.list, { params })).items).toMatchObject([
    { card: { kind: 'proposal', detail: 'Off market', home: null } },
  ]);
  const other = await server.createSearch(ana);
  expect(JSON.stringify((await ana.send('GET', `/searches/${other.id}/results`)).body)).not.toContain(
    found.id,
  );
  expect(await statusOf(agent, `/properties/${found.id}`)).toBe(404);
});
