import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { notificationsApi } from '#domain/notifications/api';
import { succeeded, type ApiClient } from '../platform/apiClient';
import { CAMDEN, type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { alertRounds } from './tables';

let server: TestServer;
let agent: TestPerson;
beforeAll(async () => {
  server = await startTestServer();
  agent = await server.signUp('agent');
});
afterAll(() => server.close());

const walker = {
  label: 'Ana',
  destAddress: 'Work',
  destLat: CAMDEN.lat,
  destLon: CAMDEN.lon,
  mode: 'walk',
  maxMinutes: 20,
};
const roundsDone = () =>
  vi.waitUntil(async () => (await server.context.db.$count(alertRounds)) === 0, 30_000);
const unread = async (person: ApiClient, kind: string) =>
  (await person.call(notificationsApi.activity)).items
    .filter((entry) => entry.kind === kind && !entry.read)
    .map(({ text }) => text);

async function importHomes(prefix: string, count: number, rent: number) {
  const header =
    'reference,address,postcode,lat,lon,rentPcm,deposit,bedrooms,bathrooms,type,furnished,availableFrom,description,features,photoUrls,status';
  const row = (n: number) =>
    `${prefix}${n},${n} Road,NW1 8QP,${CAMDEN.lat},${CAMDEN.lon},${rent},500,1,1,flat,yes,2027-01-01,A flat,,https://photos.example/${n}.jpg,live`;
  const csv = [header, ...Array.from({ length: count }, (_, n) => row(n))].join('\n');
  expect(succeeded(await agent.send('POST', '/properties/import', csv, 'text/csv')).errors).toEqual([]);
}

test('only a strong new match is announced, to the whole tribe, and publishing again is not news', async () => {
  const [owner, member] = [await server.signUp(), await server.signUp()];
  const search = await server.createSearch(owner, { rentMin: 1000, rentMax: 1100, commuters: [walker] });
  await server.joinTribe(owner, member, search.id);
  const strong = await server.publishHome(agent, { rentPcm: 1000 });
  await server.publishHome(agent, { rentPcm: 1200 });
  await server.publishHome(agent, { rentPcm: 1000, lat: CAMDEN.lat + 0.019 });
  await roundsDone();
  expect((await owner.send('GET', `/searches/${search.id}/results`)).body.total).toBe(2);
  for (const person of [owner, member])
    expect(await unread(person, 'match')).toEqual(['A strong new match in London']);

  await owner.call(notificationsApi.markRead, { body: {} });
  for (const status of ['draft', 'live'])
    succeeded(await agent.send('PATCH', `/properties/${strong.id}`, { status }));
  await roundsDone();
  expect(await unread(owner, 'match')).toEqual([]);
});

test('a large import is one entry for each search, and so are its rent changes', async () => {
  const seeker = await server.signUp();
  const searches = await Promise.all(
    Array.from({ length: 25 }, () => server.createSearch(seeker, { rentMin: 600, rentMax: 700 })),
  );
  await importHomes('big', 1200, 650);
  await roundsDone();
  const { items, unread: count } = await seeker.call(notificationsApi.activity, { query: { limit: 100 } });
  expect([count, new Set(items.map(({ text }) => text))]).toEqual([
    25,
    new Set(['1,200 strong new matches in London']),
  ]);

  await seeker.call(notificationsApi.markRead, { body: {} });
  const results = (await seeker.send('GET', `/searches/${searches[0].id}/results?limit=3`)).body.items;
  for (const { property } of results) await server.shortlist(seeker, searches[0].id, property.id);
  await importHomes('big', 1200, 640);
  expect(await unread(seeker, 'rent')).toEqual(['3 rent changes on your shortlist']);
});

test('a change of rent, and a letting, are told only to tribes that shortlisted the home', async () => {
  const [keen, other] = [await server.signUp(), await server.signUp()];
  const home = await server.publishHome(agent);
  await server.createSearch(other);
  await server.shortlist(keen, (await server.createSearch(keen)).id, home.id);
  succeeded(await agent.send('PATCH', `/properties/${home.id}`, { rentPcm: 1750 }));
  expect(await unread(keen, 'rent')).toEqual([
    `2-bed flat in ${home.area}: the rent went down from £1,800 to £1,750`,
  ]);
  expect(await unread(other, 'rent')).toEqual([]);

  succeeded(await agent.send('PATCH', `/properties/${home.id}`, { status: 'let' }));
  expect(await unread(keen, 'tribe')).toEqual([`2-bed flat in ${home.area} is no longer available`]);
  expect(await unread(other, 'tribe')).toEqual([]);
});
