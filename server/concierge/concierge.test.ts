import { randomUUID } from 'node:crypto';
import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { hiringApi, sharingApi, TEST_CARDS } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { moveInApi } from '#domain/concierge/moveIn';
import { conciergeOperatorApi as operatorApi } from '#domain/concierge/operator';
import { EMPTY_BRIEF } from '#domain/concierge/request';
import { threadApi } from '#domain/concierge/thread';
import { nextMoveOf } from '#domain/concierge/timeline';
import type { Home } from '#domain/listings/home';
import { addDays, ukDay } from '#domain/time';
import { succeeded } from '../platform/apiClient';
import { CAMDEN, type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { addConciergeCommands } from './commands';
import { dueDatesFor } from './moveIn';

let server: TestServer, agent: TestPerson, stranger: TestPerson, home: Home;

beforeAll(async () => {
  server = await startTestServer();
  [agent, stranger] = await Promise.all([server.signUp('agent'), server.signUp('concierge', 'Other')]);
  home = await server.publishHome(agent);
});
afterAll(() => server.close());

const statusOf = async (person: TestPerson, url: string) => (await person.send('GET', url)).status;

/** Ana owns a search with Ben in it. One of them has hired Imogen. */
async function hired({ by = 'ana' as 'ana' | 'ben', ...changes }: Record<string, unknown> = {}) {
  const [ana, ben, imogen] = await Promise.all([
    server.signUp('seeker', 'Ana'),
    server.signUp('seeker', 'Ben'),
    server.signUp('concierge', 'Imogen'),
  ]);
  const { id: searchId } = await server.createSearch(ana);
  await server.joinTribe(ana, ben, searchId);
  const client = by === 'ana' ? ana : ben;
  const { id } = await server.hireConcierge(client, imogen, searchId, changes);
  const params = { id };
  return {
    ...{ ana, ben, imogen, id, searchId, params, share: { params: { id, searchId } } },
    read: (person = client) => person.call(hiringApi.read, { params }),
    say: (person: TestPerson, text: string) => person.call(threadApi.send, { params, body: { text } }),
    propose: async () =>
      succeeded(
        await imogen.send('POST', '/shortlist', { searchId, propertyId: home.id, reason: 'Near the canal' }),
      ),
    readsSearch: async (person = imogen) =>
      (await statusOf(person, `/searches/${searchId}/shortlist`)) === 200,
  };
}

async function everythingStored(): Promise<string> {
  const { rows } = await server.context.db.execute(sql`
    select query_to_xml(format('select * from %I', tablename), false, false, '')::text as content
    from pg_tables where schemaname = 'public'`);
  return JSON.stringify(rows);
}

describe('hiring', () => {
  test('only served cities can hire, and a place inside Greater London counts as London', async () => {
    const client = await server.signUp();
    const create = (body: object) =>
      client.send('POST', '/concierge/requests', { package: 'search_only', ...body });
    expect(await create({ city: 'Manchester' })).toMatchObject({
      status: 400,
      body: { error: { code: 'city_not_served' } },
    });
    const elsewhere = await server.createSearch(client, { city: 'Manchester' });
    expect((await create({ city: 'London', searchId: elsewhere.id })).body.error.code).toBe(
      'city_not_served',
    );
    const notTheirs = await server.createSearch(await server.signUp());
    expect((await create({ city: 'London', searchId: notTheirs.id })).status).toBe(403);
    const brief = { ...EMPTY_BRIEF, moveFrom: '2027-05-02', moveBy: '2027-05-01' };
    expect((await create({ city: 'London', brief })).body.error.fields).toHaveProperty(['brief.moveBy']);
    expect((await create({ city: 'croydon', amountPence: 1, status: 'paid' })).body).toMatchObject({
      city: 'London',
      amountPence: 29_900,
      status: 'awaiting_payment',
    });
  });

  test('demand counts each person once per city', async () => {
    const [one, two] = await Promise.all([server.signUp(), server.signUp()]);
    for (const [person, city, note] of [
      [one, 'Leeds'],
      [one, 'manchester', 'In May'],
      [one, 'Manchester'],
      [two, 'Manchester'],
    ] as const)
      await person.call(hiringApi.requestCity, { body: { city, note } });
    expect((await server.admin.call(operatorApi.demand)).items).toMatchObject([
      { city: 'Manchester', people: 2, notes: ['In May'] },
      { city: 'Leeds', people: 1 },
    ]);
    expect((await two.call(hiringApi.terms, { query: { city: 'Manchester' } })).city).toEqual({
      name: 'Manchester',
      served: false,
      requested: true,
    });
  });

  test('a concierge is assigned only after payment, and no card number is stored or logged', async () => {
    const client = await server.signUp();
    const params = {
      id: (await client.call(hiringApi.create, { body: { city: 'London', package: 'search_only' } })).id,
    };
    const pay = (paymentMethod?: string) =>
      client.attempt(hiringApi.pay, { params, body: { paymentMethod } });
    expect((await stranger.attempt(deskApi.claim, { params })).status).toBe(409);
    expect((await server.admin.attempt(operatorApi.refund, { params })).status).toBe(409);
    expect([(await pay()).status, (await pay(TEST_CARDS.declined)).status]).toEqual([400, 402]);
    expect((await client.call(hiringApi.edit, { params, body: { package: 'full' } })).amountPence).toBe(
      89_900,
    );
    const { body } = await pay(TEST_CARDS.succeeds);
    expect(body).toMatchObject({ status: 'paid', payment: { state: 'paid', test: true } });
    expect((await pay(TEST_CARDS.declined)).body.paymentRef).toBe(body.paymentRef);
    expect((await stranger.call(deskApi.queue)).items.map(({ id }) => id)).toContain(params.id);

    const written = [await everythingStored(), ...server.logs, ...server.statements].join();
    expect(written).toContain(body.paymentRef);
    for (const card of Object.values(TEST_CARDS)) expect(written).not.toContain(card);
  });

  test('the client can cancel for a refund until the first work, and then hire again', async () => {
    const early = await hired();
    await early.say(early.imogen, 'Hello');
    expect(await early.ana.call(hiringApi.cancel, early)).toMatchObject({
      status: 'refunded',
      payment: { refundRef: expect.any(String) },
    });
    expect(await early.readsSearch()).toBe(false);
    await early.ana.call(hiringApi.create, { body: { city: 'London', package: 'full' } });

    const late = await hired();
    expect((await late.imogen.attempt(hiringApi.complete, late)).body.error.code).toBe('no_work_yet');
    await late.propose();
    expect((await late.ana.attempt(hiringApi.cancel, late)).body.error.code).toBe('work_started');
  });
});

describe('who reads what', () => {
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
    expect((await stranger.attempt(deskApi.addFoundHome, { params: { id: searchId }, body })).status).toBe(
      403,
    );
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
});

describe('the work', () => {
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
    expect(items.map(({ dueOn }) => dueOn)).toEqual(
      [-10, -7, 0, 0, 7, 14].map((days) => addDays(start, days)),
    );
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
});

test("the operator's commands list, reassign and refund through the running server", async () => {
  const { id } = await hired();
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  vi.stubEnv('HOST', '127.0.0.1')
    .stubEnv('PORT', new URL(server.url).port)
    .stubEnv('ADMIN_TOKEN', server.adminToken);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    printed.mockRestore();
  });
  const run = async (...args: string[]) => {
    const program = new Command();
    addConciergeCommands(program);
    printed.mockClear();
    await program.parseAsync(args, { from: 'user' });
    return printed.mock.calls.join('\n');
  };
  expect(await run('requests', 'list', '--status', 'assigned')).toContain(`${id}  assigned  full  London`);
  expect(await run('requests', 'reassign', id, stranger.email)).toMatch(/claimed: Imogen\n.*assigned: Other/);
  expect(await run('requests', 'refund', id)).toMatch(/refunded.*\n.*£899 +refunded/);
  await (
    await server.signUp()
  ).call(hiringApi.requestCity, { body: { city: 'Bristol', note: 'Soon\u001b[2J' } });
  expect(await run('demand')).toMatch(/Bristol: 1 person.*\n +"Soon \[2J"/);
});

describe('deleting an account', () => {
  test("a client's words go, their payment's record stays, and unstarted work is refunded", async () => {
    const { ana, imogen, id, params, say, read } = await hired({
      brief: { ...EMPTY_BRIEF, pets: 'erase-me' },
    });
    const { paymentRef } = await read();
    await say(ana, 'erase-me');
    await imogen.call(deskApi.addNote, { params, body: { text: 'erase-me' } });
    await ana.call(moveInApi.addTask, { params, body: { title: 'erase-me', doer: 'client', dueOn: null } });
    await ana.call(hiringApi.requestCity, { body: { city: 'York', note: 'erase-me' } });
    succeeded(await ana.send('DELETE', '/me'));
    expect(await everythingStored()).not.toContain('erase-me');
    expect(
      (await server.admin.call(operatorApi.list, { query: { status: 'refunded' } })).items,
    ).toContainEqual(expect.objectContaining({ id, paymentRef, amountPence: 89_900, clientEmail: null }));
  });

  test("a concierge's clients go back to the queue", async () => {
    const { imogen, params, say, read, readsSearch } = await hired();
    await say(imogen, 'erase-me');
    succeeded(await imogen.send('DELETE', '/me'));
    expect(await read()).toMatchObject({ status: 'paid', concierge: null, unread: 0 });
    await stranger.call(deskApi.claim, { params });
    expect(await readsSearch(stranger)).toBe(true);
  });
});
