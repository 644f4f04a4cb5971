import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { matchingApi } from '#domain/matching/api';
import { CAMDEN, type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import {
  addHomes,
  cyclist,
  edit,
  hide,
  idsOf,
  many,
  minutesFromWork,
  restore,
  results,
  startAfresh,
} from './testing/calls';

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

describe('results', () => {
  it('with a limit of 20, has 20 within, 21 and 30 over, and 31 absent', async () => {
    const ids = await addHomes(server, ...[20, 21, 30, 31].map(minutesFromWork));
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
      server,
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
    const [first, second] = await addHomes(server, { rentPcm: 1000 }, {});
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
    await addHomes(server, ...[1000, 1200, 1500, 1900, 2500].map((rentPcm) => ({ ...there, rentPcm })));
    expect((await areas()).items[0]).toMatchObject({ name: best.name, homes: 4, medianRentPcm: 1350 });
    expect((await results(ana, search, { area: best.name })).total).toBe(4);
    const map = await ana.call(matchingApi.clusters, { params: { id: search.id } });
    expect(map.items).toMatchObject([{ count: 4, onePoint: true }]);
    expect((await results(ana, search, { bbox: map.items[0].bbox.join() })).total).toBe(4);
  });

  it('words suggestions by homes that come within every limit', async () => {
    await addHomes(server, ...many(3, minutesFromWork(28)), ...many(5, minutesFromWork(40)), {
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
    await addHomes(server, minutesFromWork(32));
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
