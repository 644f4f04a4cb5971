import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { hiringApi, TEST_CARDS } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { moveInApi } from '#domain/concierge/moveIn';
import { conciergeOperatorApi as operatorApi } from '#domain/concierge/operator';
import { EMPTY_BRIEF } from '#domain/concierge/request';
import type { Home } from '#domain/listings/home';
import { succeeded } from '../platform/apiClient';
import { type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { addConciergeCommands } from './commands';
import { hireImogen } from './testing/hired';

let server: TestServer, agent: TestPerson, stranger: TestPerson, home: Home;

beforeAll(async () => {
  server = await startTestServer();
  [agent, stranger] = await Promise.all([server.signUp('agent'), server.signUp('concierge', 'Other')]);
  home = await server.publishHome(agent);
});
afterAll(() => server.close());

const hired = (changes = {}) => hireImogen(server, home, changes);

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
