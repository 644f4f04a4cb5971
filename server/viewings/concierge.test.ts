import { afterAll, beforeAll, expect, test } from 'vitest';
import { hiringApi, sharingApi } from '#domain/concierge/api';
import { threadApi } from '#domain/concierge/thread';
import { notificationsApi } from '#domain/notifications/api';
import { shortlistApi } from '#domain/tribes/api';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import { diaryApi } from '#domain/viewings/deskApi';
import type { Viewing } from '#domain/viewings/viewing';
import { assignConcierge } from '../concierge/assignment';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { at, FOUND_HOME, movePast, on, tribeAndHome } from './testing/scene';

let server: TestServer;
let ben: TestPerson, outsider: TestPerson, agent: TestPerson, concierge: TestPerson;

beforeAll(async () => {
  server = await startTestServer({ postgres: true });
  [ben, outsider, agent, concierge] = await Promise.all(
    (['seeker', 'seeker', 'agent', 'concierge'] as const).map((role) => server.signUp(role)),
  );
});
afterAll(() => server.close());

async function hiredScene() {
  const client = await server.signUp('seeker', 'Dev');
  const made = await tribeAndHome(server, { owner: client, member: ben, agent });
  return { ...made, client, request: await server.hireConcierge(client, concierge, made.search.id) };
}

const confirm = (viewing: Viewing, slot = viewing.slot, who = agent) =>
  who.attempt(viewingsApi.confirm, { ...on(viewing), body: { slot } });
const read = (viewing: Viewing, who = ben) => who.call(viewingsApi.read, on(viewing));
const news = async (who: TestPerson) => (await who.call(notificationsApi.activity)).items;

test('a viewing day is requested whole or not at all, and shows in the diary while the search is shared', async () => {
  const { home, search, client, request, ask } = await hiredScene();
  const other = await server.publishHome(agent);
  const stops = [
    { propertyId: other.id, slot: at(5) },
    { propertyId: home.id, slot: at(5, '11:00') },
  ];
  const requestDay = () =>
    concierge.attempt(diaryApi.requestDay, { body: { searchId: search.id, travelMode: 'walk', stops } });
  const diary = async () =>
    (await concierge.call(diaryApi.read)).viewings.filter(({ requestId }) => requestId === request.id);
  const earlier = await ask();
  expect((await requestDay()).status).toBe(409);
  expect(await diary()).toHaveLength(1);

  await client.call(viewingsApi.cancel, on(earlier));
  expect((await requestDay()).status).toBe(200);
  expect(await diary()).toMatchObject(
    stops.map((stop) => ({ ...stop, clientName: 'Dev', travelMode: 'walk' })),
  );
  expect((await client.call(threadApi.list, on(request))).items[0].text).toBe(
    'Viewing day requested: 2 homes',
  );
  expect((await client.call(hiringApi.read, on(request))).status).toBe('active');

  await client.send('DELETE', `/concierge/requests/${request.id}/shares/${search.id}`);
  expect(await diary()).toEqual([]);
});

test("a concierge's viewings pass to their successor, and are cancelled when the share ends", async () => {
  const { ask, client, request, search } = await hiredScene();
  const viewing = await ask([at(1)], concierge);
  const successor = await server.signUp('concierge', 'Noor');
  await server.context.write((work) => assignConcierge(work, request.id, successor.user, 'assigned'));
  expect(await read(viewing)).toMatchObject({ status: 'pending', attendees: [{ displayName: 'Noor' }] });
  await client.call(sharingApi.withdraw, { params: { id: request.id, searchId: search.id } });
  expect(await read(viewing)).toMatchObject({ status: 'cancelled', reason: 'Nobody was left to go' });
});

test('a report reaches the tribe, outside the average, and never the agent', async () => {
  const { home, search, client, ask } = await hiredScene();
  await server.shortlist(client, search.id, home.id);
  const viewing = await ask([at(1)], concierge);
  await confirm(viewing);
  const photo = await server.uploadPhoto(concierge);
  const report = { ...on(viewing), body: { text: 'Mould behind the sofa', photoIds: [photo.id] } };
  expect((await concierge.attempt(viewingsApi.report, report)).body.error.code).toBe('too_early');
  await movePast(server, viewing, 48 * 60);
  await concierge.call(viewingsApi.finish, on(viewing));
  const inDiary = async () =>
    (await concierge.call(diaryApi.read)).viewings.some(({ id }) => id === viewing.id);
  expect(await inDiary()).toBe(true);
  await concierge.call(viewingsApi.report, report);
  expect(await inDiary()).toBe(false);

  expect(await read(viewing)).toMatchObject({
    status: 'done',
    report: { text: 'Mould behind the sofa', photos: [photo] },
  });
  expect((await ben.call(shortlistApi.list, on(search))).items[0]).toMatchObject({
    averageStars: null,
    commentCount: 0,
  });
  expect(
    JSON.stringify([
      await read(viewing, agent),
      await agent.call(viewingsApi.inbox),
      await news(agent),
      await news(ben),
    ]),
  ).not.toContain('Mould');
  const opened = await Promise.all([ben, agent, outsider].map((who) => who.send('GET', photo.url)));
  expect(opened.map(({ status }) => status)).toEqual([200, 403, 403]);
});

test('the concierge answers only for a home found elsewhere, and their own viewings end with the request', async () => {
  const { search, client, request, ask } = await hiredScene();
  const listed = await ask([at(1)], concierge);
  expect((await confirm(listed, listed.slot, concierge)).status).toBe(403);
  const { body: found } = await concierge.send('POST', `/searches/${search.id}/found-homes`, FOUND_HOME);
  const elsewhere = {
    propertyId: found.id,
    searchId: (await server.createSearch(client)).id,
    slots: [at(2)],
  };
  expect((await client.attempt(viewingsApi.request, { body: elsewhere })).status).toBe(404);
  expect((await outsider.attempt(slotsApi.list, on(found))).status).toBe(404);
  const viewing = await ask([at(2)], client, { propertyId: found.id });
  expect((await confirm(viewing, viewing.slot, concierge)).body).toMatchObject({
    status: 'confirmed',
    foundElsewhere: true,
  });
  const unanswerable = await ask([at(3)], client, { propertyId: found.id });

  await server.admin.send('POST', `/admin/concierge-requests/${request.id}/refund`);
  const statuses = await Promise.all(
    [listed, viewing, unanswerable].map(async (each) => (await read(each)).status),
  );
  expect(statuses).toEqual(['cancelled', 'confirmed', 'cancelled']);
});
