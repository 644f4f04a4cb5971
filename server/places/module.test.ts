import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { placesApi } from '#domain/places/api';
import { properties } from '../listings/tables';
import { CAMDEN } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { refreshListings } from './refresh';
import { placeFolders } from './testing/folders';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const get = (url: string) => server.anonymous.send('GET', url);

it('suggests places in the shape that outside programs expect', async () => {
  expect((await get('/places?q=clapham&kind=destination&city=London')).body.items[0]).toMatchObject({
    ...{ id: expect.any(String), name: 'Clapham', detail: 'Lambeth, London, England' },
    ...{ lat: expect.any(Number), lon: expect.any(Number), approximate: false },
  });
  expect((await get('/places?q=&kind=city')).body).toEqual({ items: [] });
});

it.each([
  '/places?kind=city',
  '/places?q=a&kind=zoo',
  '/places/outlines?bbox=1,2,3',
  '/places/coverage?bbox=1,2,0,x',
  '/places/postcode?postcode=NW1',
  '/places/postcode?postcode=BT1+5GS',
  '/places/pin?lat=91&lon=0',
])('refuses %s', async (url) => expect((await get(url)).status).toBe(400));

it('draws London with boroughs, the river and the Tube, and the whole country coarsely', async () => {
  const outlines = (bbox: string) => server.anonymous.call(placesApi.outlines, { query: { bbox } });
  const london = await outlines('-0.3,51.4,0.1,51.6');
  expect([...new Set(london.features.map(({ properties }) => properties.kind))]).toEqual([
    'council',
    'water',
    'borough',
    'tube',
  ]);
  expect(london.labels[0]).toMatchObject({ name: 'London', major: true });
  expect(JSON.stringify(await outlines('-1e9,-1e9,1e9,1e9')).length).toBeLessThan(300_000);
  expect((await outlines('100,10,100,10')).features).toEqual([]);
});

it('says where a pin is', async () => {
  expect(await server.anonymous.call(placesApi.pin, { query: CAMDEN })).toEqual({
    area: 'Camden Town',
    nation: 'england',
  });
  expect((await get('/places/pin?lat=54.6&lon=-5.93')).body).toEqual({ area: null, nation: null });
});

it("refreshes listings' distances after an import, once", async () => {
  const { id } = await server.publishHome(await server.signUp('agent'));
  const stored = async () =>
    (await server.context.db.select().from(properties).where(eq(properties.id, id)))[0];
  const before = await stored();
  const { places } = await placeFolders({
    'f.csv': `category,name,lat,lon\ngym,New Gym,${CAMDEN.lat + 0.001},${CAMDEN.lon}\n`,
  }).start();
  const refresh = () => refreshListings({ ...server.context, places }, new AbortController().signal);

  await refresh();
  const after = await stored();
  expect(after.surroundings.facilities).toContainEqual({ category: 'gym', name: 'New Gym', distanceM: 111 });
  expect(after.placesVersion).toBe(places.version);
  expect(after.revision).toBeGreaterThan(before.revision);
  await refresh();
  expect((await stored()).revision).toBe(after.revision);
});
