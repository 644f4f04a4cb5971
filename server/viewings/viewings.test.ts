import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { notificationsApi } from '#domain/notifications/api';
import { addDays, ukDay } from '#domain/time';
import { shortlistApi } from '#domain/tribes/api';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import type { Viewing } from '#domain/viewings/viewing';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { catchUpWithClock } from './endings';
import { viewings } from './tables';
import { at, movePast, on, tribeAndHome } from './testing/scene';

let server: TestServer;
let ana: TestPerson,
  ben: TestPerson,
  outsider: TestPerson,
  agent: TestPerson,
  rival: TestPerson,
  concierge: TestPerson;

beforeAll(async () => {
  server = await startTestServer({ postgres: true });
  [ana, ben, outsider, agent, rival, concierge] = await Promise.all([
    ...['Ana', 'Ben', 'Olu'].map((name) => server.signUp('seeker', name)),
    ...[1, 2].map(() => server.signUp('agent')),
    server.signUp('concierge', 'Imogen'),
  ]);
});
afterAll(() => server.close());

const scene = () => tribeAndHome(server, { owner: ana, member: ben, agent });
const confirm = (viewing: Viewing, slot = viewing.slot, who = agent) =>
  who.attempt(viewingsApi.confirm, { ...on(viewing), body: { slot } });
const read = (viewing: Viewing, who = ben) => who.call(viewingsApi.read, on(viewing));
const news = async (who: TestPerson) => (await who.call(notificationsApi.activity)).items;

describe('booking', () => {
  test('the agent confirms one of three times, which gives the tribe the address', async () => {
    const { home, search, ask } = await scene();
    await server.shortlist(ana, search.id, home.id);
    const viewing = await ask([at(3), at(2), at(4)], ana, { note: 'With a pram' });
    expect(viewing).toMatchObject({
      status: 'pending',
      slot: at(2),
      address: null,
      attendees: [{ displayName: 'Ana' }],
    });
    const inbox = await agent.call(viewingsApi.inbox, { query: { tray: 'pending' } });
    expect(inbox.items).toContainEqual(
      expect.objectContaining({ id: viewing.id, note: 'With a pram', requesterName: 'Ana' }),
    );

    const socket = await openSocket(server.url, ben.token);
    expect((await confirm(viewing, at(5))).status).toBe(400);
    expect((await confirm(viewing, at(3).replace('.000Z', '+00:00'))).body).toMatchObject({
      status: 'confirmed',
      slot: at(3),
    });
    expect(await socket.next('viewing.updated')).toMatchObject({ id: viewing.id, searchId: search.id });
    socket.socket.close();
    expect((await confirm(viewing, at(3))).status).toBe(200);
    expect((await confirm(viewing, at(4))).status).toBe(409);
    expect((await read(viewing)).address).toBe('12 Test Street, NW1 8QP');
    expect((await ben.call(shortlistApi.list, on(search))).items[0]).toMatchObject({
      viewingStatus: 'confirmed',
    });
    expect((await news(ben))[0].text).toMatch(/^Viewing confirmed for /);

    await ben.call(viewingsApi.cancel, on(viewing));
    expect(await read(viewing)).toMatchObject({ status: 'cancelled', address: null });
    expect((await news(agent))[0].text).toMatch(/cancelled/);
  });

  test('bad requests are refused on their field', async () => {
    const { ids } = await scene();
    const cases: [object, string][] = [
      [{ slots: [at(-1)] }, 'slots.0'],
      [{ slots: [at(1), at(400)] }, 'slots.1'],
      [{ slots: ['2030-01-01T10:00:00'] }, 'slots.0'],
      [{ slots: [] }, 'slots'],
      [{ slots: [1, 2, 3, 4].map((days) => at(days)) }, 'slots'],
      [{ slots: [at(1)], attendeeIds: [outsider.id] }, 'attendeeIds'],
    ];
    for (const [body, field] of cases) {
      const { status, body: answer } = await ana.send('POST', '/viewings', { ...ids, ...body });
      expect([status, Object.keys(answer.error.fields)]).toEqual([400, [field]]);
    }
  });

  test("only the tribe and the home's agent get near a viewing, and declining needs a reason", async () => {
    const { search, ids, ask } = await scene();
    const viewing = await ask();
    const refused = await Promise.all([
      outsider.attempt(viewingsApi.request, { body: { ...ids, slots: [at(1)] } }),
      ...[outsider, rival, concierge].flatMap((who) => [
        who.attempt(viewingsApi.read, on(viewing)),
        who.attempt(viewingsApi.cancel, on(viewing)),
        who.attempt(viewingsApi.ofSearch, on(search)),
        who.attempt(viewingsApi.calendar, on(search)),
        confirm(viewing, viewing.slot, who),
      ]),
      confirm(viewing, viewing.slot, ana),
      agent.attempt(viewingsApi.cancel, on(viewing)),
    ]);
    expect(new Set(refused.map(({ status }) => status))).toEqual(new Set([403]));
    expect((await rival.call(viewingsApi.inbox)).items).toEqual([]);
    expect((await agent.attempt(viewingsApi.decline, { ...on(viewing), body: { reason: ' ' } })).status).toBe(
      400,
    );
    await agent.call(viewingsApi.decline, { ...on(viewing), body: { reason: 'The tenant is ill' } });
    expect(await read(viewing)).toMatchObject({ status: 'declined', reason: 'The tenant is ill' });
    expect((await ask()).status).toBe('pending');
  });

  test('of ten requests at once from one tribe, nine get 409', async () => {
    const { ids } = await scene();
    const tries = Array.from({ length: 10 }, (_, n) =>
      [ana, ben][n % 2].attempt(viewingsApi.request, { body: { ...ids, slots: [at(n + 1)] } }),
    );
    expect((await Promise.all(tries)).map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(9).fill(409),
    ]);
  });

  test('one slot is never confirmed twice, and is offered again once it is cancelled', async () => {
    const home = await server.publishHome(agent);
    const offer = { ...on(home), body: { slots: [at(2), at(2), at(2, '10:30')] } };
    expect((await rival.attempt(slotsApi.offer, offer)).status).toBe(403);
    expect((await agent.call(slotsApi.offer, offer)).items).toHaveLength(2);
    const free = async () => (await ana.call(slotsApi.list, on(home))).items.map(({ startsAt }) => startsAt);
    const ask = async () =>
      ana.attempt(viewingsApi.request, {
        body: { propertyId: home.id, searchId: (await server.createSearch(ana)).id, slots: [at(2)] },
      });
    const asked: Viewing[] = (await Promise.all(Array.from({ length: 8 }, ask))).map(({ body }) => body);

    const answers = await Promise.all(asked.map((viewing) => confirm(viewing)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
    const [won, lost] = [200, 409].map(
      (wanted) => asked[answers.findIndex(({ status }) => status === wanted)],
    );
    expect(await read(lost, ana)).toMatchObject({ status: 'pending', takenSlots: [at(2)] });
    expect(await free()).toEqual([at(2, '10:30')]);
    expect((await ask()).body.error.code).toBe('slot_taken');

    await agent.call(viewingsApi.cancel, on(won));
    expect(await free()).toHaveLength(2);
    expect((await confirm(lost)).status).toBe(200);
  });

  test('the agent is warned of a time that overlaps a confirmed viewing', async () => {
    const { ask } = await scene();
    await confirm(await ask([at(1)]));
    const next = await ask([at(1, '10:15'), at(1, '10:30')]);
    expect((await read(next, agent)).overlappingSlots).toEqual([at(1, '10:15')]);
  });

  test('a home that is let while tribes ask for it is left with no open viewing', async () => {
    const home = await server.publishHome(agent);
    const searches = await Promise.all(Array.from({ length: 6 }, () => server.createSearch(outsider)));
    const ask = ({ id }: { id: string }) =>
      outsider.attempt(viewingsApi.request, { body: { propertyId: home.id, searchId: id, slots: [at(1)] } });
    const first = await ask(searches[0]);
    await Promise.all([
      ...searches.slice(1).map(ask),
      agent.send('PATCH', `/properties/${home.id}`, { status: 'let' }),
    ]);
    const rows = await server.context.db.select().from(viewings).where(eq(viewings.propertyId, home.id));
    expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(['cancelled']));
    expect((await read(first.body, outsider)).reason).toBe('The home has been let');
    expect((await ask(searches[0])).status).toBe(409);
  });
});

describe('afterwards', () => {
  test('time ends a viewing and prompts each member once, and lapses an unanswered request', async () => {
    const { home, search, ask } = await scene();
    const item = await server.shortlist(ana, search.id, home.id);
    const viewing = await ask();
    await confirm(viewing);
    expect((await ana.attempt(viewingsApi.finish, on(viewing))).status).toBe(409);
    const unanswered = await ask([at(2)]);
    await Promise.all([movePast(server, viewing, 31), movePast(server, unanswered, 1)]);
    await Promise.all([1, 2].map(() => server.context.write(catchUpWithClock)));
    expect([(await read(viewing)).status, (await read(unanswered)).status]).toEqual(['done', 'cancelled']);
    const prompts = (await news(ben)).filter(({ link }) => link.endsWith(item.id));
    expect(prompts.filter(({ text }) => text.startsWith('How was the viewing?'))).toHaveLength(1);
  });

  test('a departure cancels only what nobody else is going to, and archiving cancels the rest', async () => {
    const { search, ask } = await scene();
    const together = await ask([at(1)], ben, { attendeeIds: [ben.id, ana.id] });
    await confirm(together);
    const alone = await ask([at(2)], ben);
    await ana.send('DELETE', `/searches/${search.id}/members/${ben.id}`);
    expect(await read(together, ana)).toMatchObject({ status: 'confirmed', attendees: [{ id: ana.id }] });
    expect((await read(alone, ana)).status).toBe('cancelled');
    expect((await ben.attempt(viewingsApi.read, on(together))).status).toBe(403);
    await ana.send('DELETE', `/searches/${search.id}/members/${ana.id}`);
    expect((await read(together, agent)).status).toBe('cancelled');
  });

  test("the calendar file is in UTC, and people's text stays text", async () => {
    const { search, ask } = await scene();
    await ask([at(2, '23:45')], ana, { note: 'Hi\r\nEND:VEVENT\rBEGIN:VEVENT\nSUMMARY:x; a,b \\ 🏠' });
    const file = (day: string) => ana.call(viewingsApi.calendar, { ...on(search), query: { day } });
    const lines = String(await file(addDays(ukDay(), 2)))
      .replace(/\r\n[ \t]/g, '')
      .split(/\r\n|\r|\n/);
    expect(lines.filter((line) => line === 'BEGIN:VEVENT')).toHaveLength(1);
    expect(lines).toEqual(
      expect.arrayContaining([`DTSTART:${at(2, '23:45').replace(/[-:]|\.000/g, '')}`, 'STATUS:TENTATIVE']),
    );
    expect(lines.find((line) => line.startsWith('DESCRIPTION:'))).toContain(
      String.raw`Hi\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:x\; a\,b \\ 🏠`,
    );
    expect(lines.join()).not.toContain('Test Street');
    expect(await file(addDays(ukDay(), 3))).not.toContain('BEGIN:VEVENT');
  });
});
