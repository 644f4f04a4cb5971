import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { searchesApi } from '#domain/searches/api';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { addHomes, cyclist, edit, startAfresh } from './testing/calls';

let server: TestServer;
let agent: TestPerson;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer();
  [agent, ana, ben] = await Promise.all([
    server.signUp('agent'),
    server.signUp('seeker', 'Ana'),
    server.signUp('seeker', 'Ben'),
  ]);
});
afterAll(() => server.close());
beforeEach(() => startAfresh(server, ana, ben));

describe('searches', () => {
  const valid = {
    city: 'London',
    rentMin: 500,
    rentMax: 2000,
    bedroomsMin: 0,
    propertyType: 'any',
    commuters: [],
    facilityPrefs: [],
  };

  it.each([
    ['rentMin', { rentMin: 2000, rentMax: 1500 }],
    ['city', { city: 'Paris' }],
    ['commuters', { commuters: Array(7).fill(cyclist('Ana', 30)) }],
    ['commuters.0.maxMinutes', { commuters: [cyclist('Ana', 121)] }],
    ['commuters.0.destLat', { commuters: [cyclist('Ana', 30, { lat: 48.85, lon: 2.35 })] }],
    ['commuters.0.destLon', { commuters: [{ ...cyclist('Ana', 30), destLon: undefined }] }],
    [
      'commuters.0.destAddress',
      { commuters: [{ label: 'Ana', destAddress: 'zzqqxx', mode: 'walk', maxMinutes: 30 }] },
    ],
  ])('refuses a bad %s, whether new or edited', async (field, changes) => {
    const created = await ana.send('POST', '/searches', { ...valid, ...changes });
    const edited = await edit(ana, await server.createSearch(ana), changes);
    for (const { status, body } of [created, edited])
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  it('fills in distances and places, and edits only what is sent', async () => {
    const search = await server.createSearch(ana, {
      moveIn: '2027-03-01',
      commuters: [{ label: 'Ana', destAddress: 'Canary Wharf', mode: 'transit', maxMinutes: 40 }],
      facilityPrefs: [{ category: 'hospital', importance: 2 }],
    });
    expect(search.facilityPrefs[0].maxDistanceM).toBe(3000);
    expect(search.commuters[0].destLat).toBeCloseTo(51.5, 1);
    expect((await edit(ana, search, { rentMax: 400 })).body.error.fields).toHaveProperty('rentMax');
    expect((await edit(ana, search, { rentMax: 2500 })).body).toEqual({ ...search, rentMax: 2500 });
    expect((await edit(ana, search, { widenKm: 5 })).body.bbox[3]).toBeCloseTo(search.bbox[3] + 0.045, 3);
    const moved = (await edit(ana, search, { city: 'Cardiff', moveIn: null })).body;
    expect(moved).toMatchObject({ city: 'Cardiff', moveIn: null, widenKm: 5, commuters: search.commuters });
    expect(await ana.call(searchesApi.read, { params: { id: search.id } })).toEqual(moved);
  });

  it("keeps a member's commute through the owner's edits, and lets only them change it", async () => {
    const search = await server.createSearch(ana, { commuters: [cyclist('Ana', 30)] });
    await server.joinTribe(ana, ben, search.id);
    await ben.send('PUT', `/searches/${search.id}/my-commute`, cyclist('Ben', 25));
    const [, bens] = (await ben.call(searchesApi.read, { params: { id: search.id } })).commuters;

    for (const commuters of [
      [cyclist('Ana', 35)],
      [cyclist('Ana', 35), cyclist('Ben', 90)],
      [cyclist('Ana', 35), { ...bens, label: 'B' }],
    ])
      expect((await edit(ana, search, { commuters })).body.commuters).toEqual([
        { ...search.commuters[0], maxMinutes: 35 },
        bens,
      ]);
    const six = [1, 2, 3, 4, 5, 6].map((n) => cyclist(`Guest ${n}`, 30));
    expect((await edit(ana, search, { commuters: six })).status).toBe(400);

    const longer = [{ ...bens, maxMinutes: 50 }];
    for (const body of [
      {},
      { rentMax: 3000 },
      { commuters: search.commuters },
      { commuters: longer, rentMax: 3000 },
    ])
      expect((await edit(ben, search, body)).status).toBe(403);
    expect((await edit(ben, search, { commuters: longer })).body.commuters).toMatchObject([
      { maxMinutes: 35 },
      ...longer,
    ]);
  });

  it('is closed to anyone outside the tribe', async () => {
    const [home] = await addHomes(server, {});
    const { id } = await server.createSearch(ana);
    const calls = [
      ...['', '/results', '/map', '/areas', '/suggestions', '/hidden'].map((tail) =>
        ben.send('GET', `/searches/${id}${tail}`),
      ),
      ...['/visit', '/variation'].map((tail) => ben.send('POST', `/searches/${id}${tail}`, {})),
      ben.send('POST', `/searches/preview?searchId=${id}`, valid),
      ben.send('PUT', `/searches/${id}/hidden/${home}`),
      ben.send('DELETE', `/searches/${id}/hidden/${home}`),
    ];
    expect(new Set((await Promise.all(calls)).map(({ status }) => status))).toEqual(new Set([403]));
    expect((await ana.send('GET', `/searches/${randomUUID()}/results`)).status).toBe(404);
    expect((await ana.send('PUT', `/searches/${id}/hidden/${randomUUID()}`)).status).toBe(404);
  });

  it('counts new matches since the last visit, and previews without saving', async () => {
    await addHomes(server, {}, { rentPcm: 2500 });
    const search = await server.createSearch(ana);
    const summary = async () => (await ana.call(searchesApi.list)).items[0];
    expect(await summary()).toMatchObject({
      id: search.id,
      total: 1,
      newMatches: 0,
      memberCount: 1,
      metro: 'London',
    });
    await server.publishHome(agent);
    await server.publishHome(agent, { rentPcm: 5000 });
    expect(await summary()).toMatchObject({ total: 2, newMatches: 1 });
    await ana.call(searchesApi.markVisited, { params: { id: search.id } });
    expect((await ana.send('POST', '/searches/preview', { ...valid, rentMax: 3000 })).body.total).toBe(3);
    const elsewhere = await ana.send('POST', '/searches/preview', { ...valid, city: 'hull', commuters: [] });
    expect(elsewhere.body).toMatchObject({ city: 'Kingston upon Hull', anyListed: false });
    expect((await ana.send('POST', `/searches/${search.id}/variation`, { rentMax: 5000 })).body.total).toBe(
      4,
    );
    expect(await summary()).toMatchObject({ total: 2, newMatches: 0 });
  });
});
