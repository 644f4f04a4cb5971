import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { matchingApi, type ResultsPage } from '#domain/matching/api';
import type { HomeFacts } from '#domain/matching/formula';
import { searchesApi } from '#domain/searches/api';
import type { Search } from '#domain/searches/search';
import { properties } from '../listings/tables';
import { CAMDEN, type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { hiddenHomes, interactions, tastes } from './choiceTables';
import { insertHomes, seedHomes } from './testing/syntheticHomes';
import { northOf } from './testing/worlds';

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
beforeEach(async () => {
  await server.context.db.update(properties).set({ status: 'removed' }).where(eq(properties.status, 'live'));
  await Promise.all([ana.call(matchingApi.resetTaste), ben.call(matchingApi.resetTaste)]);
});

const WORK = { lat: 51.5, lon: -0.1 };
const cyclist = (label: string, maxMinutes: number, at = WORK) => ({
  ...{ label, maxMinutes, mode: 'cycle' as const },
  ...{ destAddress: 'Work', destLat: at.lat, destLon: at.lon },
});
const minutesFromWork = (minutes: number) => northOf(WORK, minutes / 4);

/** Adds live homes in one write, and returns their ids. */
async function addHomes(...changes: Partial<HomeFacts>[]): Promise<string[]> {
  const { db, places } = server.context;
  const homes = changes.map((change): HomeFacts => ({
    ...{ id: randomUUID(), ...CAMDEN, area: 'Camden Town', rentPcm: 1500, bedrooms: 2, bathrooms: 1 },
    ...{ type: 'flat', furnished: true, features: [], availableFrom: '2027-01-01' },
    ...{ publishedAt: '2026-01-01T00:00:00.000Z', surroundings: { facilities: [], uncovered: [] } },
    ...change,
  }));
  await insertHomes(db, places.version, homes);
  return homes.map(({ id }) => id);
}
const many = (count: number, change: Partial<HomeFacts>) => Array.from({ length: count }, () => change);

const results = (person: TestPerson, { id }: Search, query: object = {}) =>
  person.call(matchingApi.results, { params: { id }, query: { limit: 100, ...query } });
const idsOf = ({ items }: ResultsPage) => items.map(({ property }) => property.id);
const edit = (person: TestPerson, { id }: Search, body: object) =>
  person.send('PATCH', `/searches/${id}`, body);
const hide = (person: TestPerson, { id }: Search, propertyId: string) =>
  person.call(matchingApi.hide, { params: { id, propertyId } });
const restore = (person: TestPerson, { id }: Search, propertyId: string) =>
  person.call(matchingApi.restore, { params: { id, propertyId } });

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
    const [home] = await addHomes({});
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
    await addHomes({}, { rentPcm: 2500 });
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

describe('results', () => {
  it('with a limit of 20, has 20 within, 21 and 30 over, and 31 absent', async () => {
    const ids = await addHomes(...[20, 21, 30, 31].map(minutesFromWork));
    const search = await server.createSearch(ana, { commuters: [cyclist('Ana', 20), cyclist('Ben', 60)] });
    const page = await results(ana, search);
    expect(page).toMatchObject({ total: 3, withinLimits: 1 });
    expect(idsOf(page)).toEqual(ids.slice(0, 3));
    expect(
      page.items.map(({ score, reasons, commuteMinutes }) => [
        commuteMinutes[search.commuters[0].id],
        score,
        reasons,
      ]),
    ).toEqual([
      [20, 90, ['Commute: all within limit']],
      [21, 65, ['Commute: Ana is 1 min over the limit']],
      [30, 65, ['Commute: Ana is 10 min over the limit']],
    ]);
    expect(page.items[0].property).not.toHaveProperty('surroundings');
    expect(idsOf(await results(ana, search, { withinLimits: true }))).toEqual([ids[0]]);
  });

  it('follows a listing as it is published, repriced and let, in at most four queries', async () => {
    const search = await server.createSearch(ana);
    const rentsNow = async () => {
      const before = server.statements.length;
      const { items } = await results(ana, search);
      expect(server.statements.length - before).toBeLessThanOrEqual(4);
      return items.map(({ property }) => property.rentPcm);
    };
    const { id } = await server.publishHome(agent, { status: 'draft' });
    expect(await rentsNow()).toEqual([]);
    const steps = [
      [{ status: 'live' }, [1800]],
      [{ rentPcm: 2001 }, []],
      [{ rentPcm: 2000 }, [2000]],
      [{ status: 'let' }, []],
    ];
    for (const [changes, rents] of steps) {
      await agent.send('PATCH', `/properties/${id}`, changes);
      expect(await rentsNow()).toEqual(rents);
    }
  });

  it('filters by any spelling of a feature, and refuses bad filters and cursors', async () => {
    const [both] = await addHomes(
      { features: ['Private Garden', 'Wine cellar'] },
      { features: ['garden '] },
      {},
    );
    const search = await server.createSearch(ana);
    expect((await results(ana, search, { features: 'GARDEN' })).total).toBe(2);
    expect(idsOf(await results(ana, search, { features: 'garden,wine-cellar' }))).toEqual([both]);
    const { nextCursor } = await results(ana, search, { limit: 1 });
    for (const query of [
      'cursor=nonsense',
      `cursor=${nextCursor}&sort=rent`,
      'bbox=1,2,3',
      'bbox=a,b,c,d',
      'rentMax=-1',
      'sort=best',
    ])
      expect((await ana.send('GET', `/searches/${search.id}/results?${query}`)).status).toBe(400);
  });

  it('keeps a home hidden for the whole tribe through edits, until whoever hid it leaves', async () => {
    const [first, second] = await addHomes({ rentPcm: 1000 }, {});
    const search = await server.createSearch(ana);
    await server.joinTribe(ana, ben, search.id);
    await hide(ben, search, first);
    await hide(ben, search, first);
    await hide(ben, search, second);
    await restore(ana, search, second);
    await edit(ana, search, { rentMax: 3000 });
    expect(idsOf(await results(ana, search))).toEqual([second]);
    expect((await results(ana, await server.createSearch(ana))).total).toBe(2);
    const { items } = await ana.call(matchingApi.hidden, { params: { id: search.id } });
    expect(items).toMatchObject([{ property: { id: first }, hiddenBy: { displayName: 'Ben' } }]);
    await ben.send('DELETE', `/searches/${search.id}/members/${ben.id}`);
    expect(idsOf(await results(ana, search))).toEqual([first, second]);
  });
});

describe('taste', () => {
  async function market() {
    const flats = await addHomes(...many(8, { features: ['Lift'] }));
    const houses = await addHomes(...many(8, { type: 'house', features: ['lift'] }));
    const search = await server.createSearch(ana);
    const fitOf = async (id: string, person = ana, within = search) =>
      (await results(person, within)).items.find(({ property }) => property.id === id)?.fit.personal;
    return { flats, houses, search, fitOf };
  }

  it('ranks houses higher after three flats are hidden and five houses shortlisted, for that person alone', async () => {
    const { flats, houses, search, fitOf } = await market();
    await server.joinTribe(ana, ben, search.id);
    for (const flat of flats.slice(0, 3)) await hide(ana, search, flat);
    for (const house of houses.slice(0, 5)) await server.shortlist(ana, search.id, house);

    const { items } = await results(ana, search);
    expect(items.map(({ property }) => property.type)).toEqual([
      ...Array(8).fill('house'),
      ...Array(5).fill('flat'),
    ]);
    expect(items[0].reasons).toEqual(['Like homes you shortlisted: house']);
    expect(items.filter(({ shortlistItemId }) => shortlistItemId)).toHaveLength(5);
    expect(await fitOf(houses[7])).toBeGreaterThan(0.7);
    expect(await fitOf(houses[7], ana, await server.createSearch(ana))).toBe(await fitOf(houses[7]));
    expect(await fitOf(houses[7], ben)).toBe(0.5);
    const summary = await ana.call(matchingApi.taste);
    expect(summary).toMatchObject({ learning: true, interactions: 8, liked: 5, hidden: 3 });
    expect(summary.traits.map(({ label, strength }) => [label, strength > 0]).sort()).toEqual([
      ['Flat', false],
      ['House', true],
    ]);

    await ana.call(matchingApi.resetTaste);
    expect(await fitOf(houses[7])).toBe(0.5);
    expect((await results(ana, search)).total).toBe(13);
  });

  it('waits for five interactions, counting a view once, and undoes exactly', async () => {
    const { flats, houses, search, fitOf } = await market();
    const view = (id: string) => ana.send('GET', `/properties/${id}?searchId=${search.id}`);
    const rate = (id: string, stage: string, stars: number) =>
      ana.send('POST', '/ratings', { shortlistItemId: id, stage, stars });
    const item = await server.shortlist(ana, search.id, houses[0]);
    for (const id of [houses[0], houses[0], flats[0], flats[1]]) await view(id);
    expect(await fitOf(houses[7])).toBe(0.5);
    await view(flats[2]);
    const learned = await fitOf(houses[7]);
    expect(learned).toBeGreaterThan(0.5);

    await addHomes(...many(20, { type: 'room' }));
    await hide(ana, search, flats[0]);
    expect(await fitOf(houses[7])).not.toBe(learned);
    await restore(ana, search, flats[0]);
    expect(await fitOf(houses[7])).toBe(learned);
    await rate(item.id, 'before', 2);
    expect(await fitOf(houses[7])).toBe(0.5);
    await rate(item.id, 'after', 3);
    expect(await fitOf(houses[7])).toBe(learned);
  });

  it('neither repeats nor skips a home while the person swipes', async () => {
    await seedHomes(server.context, 90);
    const search = await server.createSearch(ana, { rentMax: 20_000, commuters: [cyclist('Ana', 100)] });
    const swipe = async ({ items }: ResultsPage) => {
      for (const { property } of items.slice(-3))
        await (property.furnished
          ? server.shortlist(ana, search.id, property.id)
          : hide(ana, search, property.id));
    };
    for (const round of [1, 2]) {
      const expected = idsOf(await results(ana, search));
      const seen: string[] = [];
      let cursor: string | undefined;
      do {
        const page = await results(ana, search, { limit: 20, cursor });
        seen.push(...idsOf(page));
        await swipe(page);
        cursor = page.nextCursor;
      } while (cursor);
      expect(seen, `round ${round}`).toEqual(expected);
      expect(idsOf(await results(ana, search))).not.toEqual(expected.filter((id) => seen.includes(id)));
    }
  });

  it('goes with a deleted account', async () => {
    const { flats, search } = await market();
    const cy = await server.signUp();
    await server.joinTribe(ana, cy, search.id);
    await hide(cy, search, flats[0]);
    await server.shortlist(cy, search.id, flats[1]);
    expect((await cy.send('DELETE', '/me')).status).toBe(204);
    const { db } = server.context;
    const left = [
      await db.$count(interactions, eq(interactions.userId, cy.id)),
      await db.$count(tastes, eq(tastes.userId, cy.id)),
      await db.$count(hiddenHomes, eq(hiddenHomes.hiddenBy, cy.id)),
    ];
    expect(left).toEqual([0, 0, 0]);
  });
});

describe('areas and suggestions', () => {
  it('ranks neighbourhoods with no listings, then counts their homes', async () => {
    const search = await server.createSearch(ana, {
      commuters: [cyclist('Ana', 15, CAMDEN), cyclist('Ben', 25)],
    });
    const areas = () => ana.call(matchingApi.areas, { params: { id: search.id }, query: { limit: 100 } });
    const { items, shading } = await areas();
    const [best] = items;
    expect(best).toMatchObject({ withinLimits: true, homes: 0, medianRentPcm: null });
    expect(items.map(({ score }) => score)).toEqual(items.map(({ score }) => score).sort((a, b) => b - a));
    expect(shading.length).toBeGreaterThan(20);

    const there = { area: best.name, lat: best.lat, lon: best.lon };
    await addHomes(...[1000, 1200, 1500, 1900, 2500].map((rentPcm) => ({ ...there, rentPcm })));
    expect((await areas()).items[0]).toMatchObject({ name: best.name, homes: 4, medianRentPcm: 1350 });
    expect((await results(ana, search, { area: best.name })).total).toBe(4);
    const map = await ana.call(matchingApi.clusters, { params: { id: search.id } });
    expect(map.items).toMatchObject([{ count: 4, onePoint: true }]);
    expect((await results(ana, search, { bbox: map.items[0].bbox.join() })).total).toBe(4);
  });

  it('words suggestions by homes that come within every limit', async () => {
    await addHomes(...many(3, minutesFromWork(28)), ...many(5, minutesFromWork(40)), {
      ...minutesFromWork(10),
      rentPcm: 2100,
    });
    const search = await server.createSearch(ana, { commuters: [cyclist('Ana', 20), cyclist('Ben', 60)] });
    const advice = await ana.call(matchingApi.suggestions, { params: { id: search.id } });
    expect(advice.items).toMatchObject([
      { text: 'Give Ana 10 more minutes: 3 more homes suit everyone', extraHomes: 5, extraWithinLimits: 3 },
      { text: 'Raise the budget by £100: 1 more home suits everyone', patch: { rentMax: 2100 } },
    ]);
    expect(advice.funnel.map(({ removed }) => removed)).toEqual([1, 5, 0]);
    await edit(ana, search, advice.items[0].patch);
    expect(await results(ana, search)).toMatchObject({ total: 8, withinLimits: 3 });
  });

  it('names the two whose commutes conflict, and still finds a way out', async () => {
    await addHomes(minutesFromWork(32));
    const commuters = [cyclist('Ana', 20), cyclist('Cy', 90), cyclist('Ben', 20, minutesFromWork(64))];
    const search = await server.createSearch(ana, { commuters });
    const advice = await ana.call(matchingApi.suggestions, { params: { id: search.id } });
    expect(advice.conflict?.text).toBe(
      'No place suits both Ana and Ben: their destinations are 16.0 km apart',
    );
    expect(advice.items.map(({ text }) => text)).toEqual([
      'Give Ana 15 more minutes and give Ben 15 more minutes: 1 more home suits everyone',
    ]);
  });
});
