import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deskApi } from '#domain/concierge/desk';
import { moveInApi } from '#domain/concierge/moveIn';
import { conciergeOperatorApi as operatorApi } from '#domain/concierge/operator';
import { threadApi } from '#domain/concierge/thread';
import type { Home } from '#domain/listings/home';
import { addDays, ukDay } from '#domain/time';
import { type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { dueDatesFor } from './moveIn';
import { hireImogen } from './testing/hired';

let server: TestServer, agent: TestPerson, stranger: TestPerson, home: Home;

beforeAll(async () => {
  server = await startTestServer();
  [agent, stranger] = await Promise.all([server.signUp('agent'), server.signUp('concierge', 'Other')]);
  home = await server.publishHome(agent);
});
afterAll(() => server.close());

const hired = (changes = {}) => hireImogen(server, home, changes);

test('the thread is live, paged and counted, a retry adds nothing, and its text reaches no event or activity', async () => {
  const { ana, ben, imogen, params, read, say, propose } = await hired();
  const [hers, his] = await Promise.all([ana, ben].map(({ token }) => openSocket(server.url, token)));
  const body = { id: randomUUID(), text: 'secret one' };
  const first = await imogen.call(threadApi.send, { params, body });
  expect(await imogen.call(threadApi.send, { params, body })).toEqual(first);
  expect((await ana.attempt(threadApi.send, { params, body })).status).toBe(409);
  await say(imogen, 'secret two');
  await propose();
  expect((await hers.next('message.new')).id).toBe(first.id);
  await his.settle();
  expect(his.events.map(({ type }) => type)).not.toContain('message.new');
  const activity = JSON.stringify((await ana.send('GET', '/activity')).body);
  expect(activity).toContain('Imogen sent 2 messages');
  expect(activity + JSON.stringify(hers.events)).not.toContain('secret');
  [hers, his].forEach(({ socket }) => socket.close());

  const page = await ana.call(threadApi.list, { params, query: { limit: 2 } });
  expect(page.items).toMatchObject([
    { card: { kind: 'proposal', home: { id: home.id } } },
    { text: 'secret two' },
  ]);
  expect(await ana.call(threadApi.list, { params, query: { cursor: page.nextCursor } })).toEqual({
    items: [first],
  });
  expect([(await read()).unread, (await read(imogen)).unread]).toEqual([3, 0]);
  await ana.call(threadApi.markRead, { params, body: { position: Number.MAX_SAFE_INTEGER } });
  await say(imogen, 'One more');
  expect(JSON.stringify((await ana.send('GET', '/activity')).body)).toContain('Imogen sent a message');
  expect(await read()).toMatchObject({
    unread: 1,
    status: 'active',
    progress: { stage: 'proposal', next: 'client' },
  });
});

test('clients are ordered by who has waited longest', async () => {
  const { ana, ben, imogen, id, say } = await hired();
  const { id: second } = await server.hireConcierge(ben, imogen, (await server.createSearch(ben)).id);
  const order = async () => (await imogen.call(deskApi.clients)).items.map((client) => client.id);
  await say(ana, 'Any news?');
  expect(await order()).toEqual([id, second]);
  await say(imogen, 'Soon');
  expect([await order(), (await imogen.call(deskApi.clients)).waiting]).toEqual([[second, id], 1]);
});

test('reassigning hands over the thread and notes, keeps the history, and shuts the first concierge out', async () => {
  const { imogen, params, say, propose, readsSearch } = await hired();
  await say(imogen, 'Hello');
  await propose();
  await imogen.call(deskApi.addNote, { params, body: { text: 'Likes canals' } });
  expect(
    (await server.admin.attempt(operatorApi.assign, { params, body: { email: agent.email } })).status,
  ).toBe(404);
  expect(
    await server.admin.call(operatorApi.assign, { params, body: { email: stranger.email } }),
  ).toMatchObject({
    status: 'active',
    history: [
      { cause: 'claimed', conciergeName: 'Imogen' },
      { cause: 'assigned', conciergeName: 'Other' },
    ],
  });
  expect((await stranger.call(deskApi.notes, { params })).items).toMatchObject([{ text: 'Likes canals' }]);
  expect((await stranger.call(threadApi.list, { params })).items).toHaveLength(2);
  expect([await readsSearch(stranger), await readsSearch(imogen)]).toEqual([true, false]);
  expect((await imogen.attempt(threadApi.list, { params })).status).toBe(403);
});

test('the move-in list follows the start date, except for tasks dated by hand, and fills the diary', async () => {
  const { ana, imogen, id, params } = await hired();
  const start = addDays(ukDay(), 10);
  const { items } = await imogen.call(moveInApi.schedule, { params, body: { startDate: start } });
  expect(items.map(({ dueOn }) => dueOn)).toEqual([-10, -7, 0, 0, 7, 14].map((days) => addDays(start, days)));
  await ana.call(moveInApi.editTask, { params: { id, taskId: items[0].id }, body: { done: true } });
  await ana.call(moveInApi.editTask, { params: { id, taskId: items[1].id }, body: { dueOn: start } });
  await ana.call(moveInApi.addTask, {
    params,
    body: { title: 'Book movers', doer: 'client', dueOn: addDays(start, -1) },
  });
  await imogen.call(moveInApi.schedule, { params, body: { startDate: addDays(start, 30) } });
  expect(await dueDatesFor(server.context.db, imogen.id, ukDay(), start)).toMatchObject([
    { title: 'Book movers', clientName: 'Ana' },
    { title: 'Sign the lease', dueOn: start },
  ]);
  const plain = await hired({ package: 'search_only' });
  expect((await plain.ana.attempt(moveInApi.read, plain)).body.error.code).toBe('not_in_package');
});
