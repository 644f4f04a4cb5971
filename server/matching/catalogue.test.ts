import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { matchingApi } from '#domain/matching/api';
import { properties } from '../listings/tables';
import { createApiClient, type ApiClient } from '../platform/apiClient';
import { httpTransport } from '../platform/httpTransport';
import { startTestServer, type TestServer } from '../testing/server';
import { Catalogue } from './catalogue';
import { seedHomes } from './testing/syntheticHomes';

let first: TestServer;
let second: TestServer;

beforeAll(async () => {
  first = await startTestServer({ postgres: true });
  second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl, DATA_DIR: first.dataDir } });
});
afterAll(async () => {
  await second.close();
  await first.close();
});

it('keeps two servers in step with writes that race their searches, and pages across both', async () => {
  const { db } = first.context;
  const ana = await first.signUp();
  const { id } = await first.createSearch(ana, { rentMin: 100, rentMax: 20_000 });
  const anaElsewhere = createApiClient(httpTransport(second.url), ana.token);
  const read = (client: ApiClient, query: object = {}) =>
    client.call(matchingApi.results, { params: { id }, query });

  let writing = true;
  const readers = [ana, anaElsewhere, anaElsewhere].map(async (client) => {
    while (writing) await read(client);
  });
  await Promise.all([seedHomes(first.context, 2500, 1), seedHomes(second.context, 2500, 2)]);
  for (const bedrooms of [0, 3, 5])
    await Promise.all([
      db.update(properties).set({ status: 'let' }).where(eq(properties.bedrooms, bedrooms)),
      db
        .update(properties)
        .set({ rentPcm: sql`${properties.rentPcm} + 1` })
        .where(eq(properties.bedrooms, 2)),
    ]);
  writing = false;
  await Promise.all(readers);

  const page = await read(ana);
  expect(page.total).toBe(await db.$count(properties, eq(properties.status, 'live')));
  expect(await read(anaElsewhere)).toEqual(page);
  expect((await new Catalogue(db).current()).size).toBe(page.total);

  const next = await read(ana, { cursor: page.nextCursor });
  await Promise.all(
    page.items.map(({ property }, i) =>
      (i % 2 ? ana : anaElsewhere).call(matchingApi.hide, { params: { id, propertyId: property.id } }),
    ),
  );
  expect((await read(anaElsewhere, { cursor: page.nextCursor })).items).toEqual(next.items);
  expect(await anaElsewhere.call(matchingApi.taste)).toMatchObject({ learning: true, hidden: 20 });
  expect(await read(anaElsewhere)).toEqual(await read(ana));
});
