import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { matchingApi, type ResultsPage } from '#domain/matching/api';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { hiddenHomes, interactions, tastes } from './choiceTables';
import { addHomes, cyclist, hide, idsOf, many, restore, results, startAfresh } from './testing/calls';
import { seedHomes } from './testing/syntheticHomes';

let server: TestServer;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer();
  [ana, ben] = await Promise.all([server.signUp('seeker', 'Ana'), server.signUp('seeker', 'Ben')]);
});
afterAll(() => server.close());
beforeEach(() => startAfresh(server, ana, ben));

describe('taste', () => {
  async function market() {
    const flats = await addHomes(server, ...many(8, { features: ['Lift'] }));
    const houses = await addHomes(server, ...many(8, { type: 'house', features: ['lift'] }));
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

    await addHomes(server, ...many(20, { type: 'room' }));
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
