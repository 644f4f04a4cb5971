import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { commentsApi, ratingsApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import type { ShortlistItem, ShortlistSort } from '#domain/tribes/shortlist';
import { properties } from '../listings/tables';
import { interactions } from '../matching/choiceTables';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { rate, readItem, tribeOfTwo } from '../testing/tribeScenes';
import { ratings, shortlistItems } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const lessonsOf = async (userId: string) =>
  (await server.context.db.select().from(interactions).where(eq(interactions.userId, userId)))
    .map(({ kind, value }) => `${kind}${value ?? ''}`)
    .sort();

describe('the shortlist', () => {
  it('holds a home once, and keeps its ratings through Ruled out and back', async () => {
    const { ana, ben, home, searchId: id, itemId } = await tribeOfTwo(server);
    expect((await server.shortlist(ben, id, home.id)).id).toBe(itemId);
    await rate(ana, itemId, 4);
    await ben.call(shortlistApi.ruleOut, { params: { id: itemId } });
    expect(await ana.call(shortlistApi.list, { params: { id } })).toEqual({
      items: [],
      counts: { shortlisted: 0, ruledOut: 1 },
    });
    const ruledOut = await ana.call(shortlistApi.list, { params: { id }, query: { show: 'ruled_out' } });
    expect(ruledOut.items).toMatchObject([{ id: itemId, averageStars: 4, ruledOutByName: 'Ben' }]);
    expect(await server.shortlist(ana, id, home.id)).toMatchObject({
      id: itemId,
      averageStars: 4,
      ruledOutAt: null,
    });
  });

  it("teaches each person's ranking from their own actions alone, and undoes them", async () => {
    const { ana, ben, home, searchId, itemId } = await tribeOfTwo(server);
    expect(await lessonsOf(ben.id)).toEqual([]);
    await server.shortlist(ben, searchId, home.id);
    const before = await rate(ben, itemId, 5);
    const after = await rate(ben, itemId, 2, { stage: 'after' });
    expect(await lessonsOf(ben.id)).toEqual(['rate2', 'shortlist']);
    await ben.call(ratingsApi.remove, { params: { id: after.id } });
    await ben.call(shortlistApi.ruleOut, { params: { id: itemId } });
    expect(await lessonsOf(ben.id)).toEqual(['rate5']);
    await ben.call(ratingsApi.remove, { params: { id: before.id } });
    expect(await lessonsOf(ben.id)).toEqual([]);
    expect(await lessonsOf(ana.id)).toEqual(['shortlist']);
  });

  it('tells the tribe when a home is let, keeps its ratings, and refuses it to others', async () => {
    const { agent, ana, ben, home, searchId, itemId } = await tribeOfTwo(server);
    await rate(ben, itemId, 5);
    const live = await openSocket(server.url, ana.token);
    for (const change of [{ rentPcm: 1700 }, { status: 'let' }]) {
      await agent.send('PATCH', `/properties/${home.id}`, change);
      expect(await live.next('shortlist.updated')).toMatchObject({ searchId });
    }
    const item = await readItem(ana, searchId, itemId);
    expect(item).toMatchObject({ averageStars: 5, yours: false, property: { status: 'let', rentPcm: 1700 } });
    expect(item.property).not.toHaveProperty('address');
    const other = await server.createSearch(ana);
    expect(
      (await ana.attempt(shortlistApi.add, { body: { searchId: other.id, propertyId: home.id } })).status,
    ).toBe(409);
    live.socket.close();
  });

  it('takes as many queries for 200 homes as for 2, and pages through them in either order', async () => {
    const { ana, ben, home, searchId: id } = await tribeOfTwo(server);
    const { db } = server.context;
    const [model] = await db.select().from(properties).where(eq(properties.id, home.id));
    const addHomes = async (count: number) => {
      const homes = Array.from({ length: count }, () => ({ ...model, id: randomUUID() }));
      await db.insert(properties).values(homes);
      const items = homes.map((copy) => ({
        id: randomUUID(),
        searchId: id,
        propertyId: copy.id,
        addedBy: ana.id,
        source: 'user' as const,
      }));
      await db.insert(shortlistItems).values(items);
      const votes = items.flatMap((item, index) =>
        [ana, ben].map((member, seat) => ({
          ...{ shortlistItemId: item.id, userId: member.id, stage: 'before' as const },
          ...{ stars: 1 + ((index >> seat) % 5), comment: 'Noted' },
        })),
      );
      await db.insert(ratings).values(votes);
    };
    const readAll = async (sort: ShortlistSort, limit: number) => {
      const items: ShortlistItem[] = [];
      const queries = new Set<number>();
      let cursor: string | undefined;
      do {
        server.statements.length = 0;
        const page = await ben.call(shortlistApi.list, { params: { id }, query: { sort, limit, cursor } });
        queries.add(server.statements.length);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return { items, queries: [...queries] };
    };

    await addHomes(1);
    const few = await readAll('rating', 100);
    await addHomes(198);
    const [byRating, newest] = [await readAll('rating', 100), await readAll('newest', 67)];
    expect([few.items.length, few.queries]).toEqual([2, [4]]);
    for (const { items, queries } of [byRating, newest]) {
      expect([items.length, new Set(items.map((item) => item.id)).size]).toEqual([200, 200]);
      expect(queries).toEqual(few.queries);
    }
    const averages = byRating.items.map(({ averageStars }) => averageStars ?? 0);
    expect(averages).toEqual([...averages].sort((a, b) => b - a));
    expect(newest.items.at(-1)?.propertyId).toBe(home.id);
  });

  it("compares homes of one search, with each person's minutes", async () => {
    const commuters = [{ label: 'Ana', destAddress: 'Bank', mode: 'cycle', maxMinutes: 20 }];
    const { agent, ana, home, searchId: id, itemId } = await tribeOfTwo(server, { commuters });
    const far = await server.shortlist(
      ana,
      id,
      (await server.publishHome(agent, { lat: 51.62, rentPcm: 2500 })).id,
    );
    const { items } = await ana.call(shortlistApi.compare, {
      params: { id },
      query: { itemIds: [far.id, itemId] },
    });
    expect(items.map((item) => [item.id, ...Object.values(item.commuteMinutes)])).toEqual([
      [far.id, 50],
      [itemId, 19],
    ]);
    expect(items[1].facilities.map(({ category }) => category)).toContain('station');

    const elsewhere = await server.shortlist(ana, (await server.createSearch(ana)).id, home.id);
    const outcomes = await Promise.all([
      ana.attempt(shortlistApi.compare, { params: { id }, query: { itemIds: [itemId, elsewhere.id] } }),
      ana.attempt(shortlistApi.item, { params: { id, itemId: elsewhere.id } }),
      ana.attempt(commentsApi.list, { params: { id, itemId: elsewhere.id } }),
      ana.attempt(shortlistApi.compare, { params: { id }, query: { itemIds: [itemId] } }),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual([404, 404, 404, 400]);
  });
});

describe('ratings and comments', () => {
  it('edits in place, keeping what an edit leaves out, and deletes photos with the rating', async () => {
    const { ana, ben, searchId, itemId } = await tribeOfTwo(server);
    const photo = await server.uploadPhoto(ben);
    const first = await rate(ben, itemId, 2, { comment: 'Dark', photoIds: [photo.id] });
    expect(first).toMatchObject({ displayName: 'Ben', editedAt: null, photos: [photo] });
    const edited = await rate(ben, itemId, 3);
    expect(edited).toEqual({ ...first, stars: 3, editedAt: expect.any(String) });
    expect((await readItem(ana, searchId, itemId)).ratings).toEqual([edited]);
    expect((await ana.send('GET', photo.url)).status).toBe(200);
    expect((await ana.attempt(ratingsApi.remove, { params: { id: first.id } })).status).toBe(403);
    await ben.call(ratingsApi.remove, { params: { id: first.id } });
    expect((await ana.send('GET', photo.url)).status).toBe(404);
  });

  it('refuses bad input by field, and neither saves nor announces any of it', async () => {
    const { ana, ben, searchId, itemId: shortlistItemId } = await tribeOfTwo(server);
    const live = await openSocket(server.url, ana.token);
    const faults: [string, unknown][] = [
      ['stars', 0],
      ['stars', 4.5],
      ['stage', 'during'],
      ['comment', 'x'.repeat(1001)],
      ['photoIds', Array.from({ length: 7 }, () => randomUUID())],
      ['photoIds', [(await server.uploadPhoto(ana)).id]],
    ];
    for (const [field, value] of faults) {
      const { status, body } = await ben.send('POST', '/ratings', {
        shortlistItemId,
        stage: 'before',
        stars: 3,
        [field]: value,
      });
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    }
    for (const text of [' ', 'a\u0000b'])
      expect((await ben.attempt(commentsApi.add, { body: { shortlistItemId, text } })).status).toBe(400);
    await live.settle();
    expect(live.events).toEqual([]);
    expect(await readItem(ana, searchId, shortlistItemId)).toMatchObject({
      averageStars: null,
      commentCount: 0,
    });
    live.socket.close();
  });

  it('counts and announces both kinds of comment, with no stars or text in events, activity or logs', async () => {
    const { ana, ben, searchId, itemId: shortlistItemId } = await tribeOfTwo(server);
    const live = await openSocket(server.url, ana.token);
    const rating = await rate(ben, shortlistItemId, 4, { comment: 'MARKER one' });
    const remark = await ben.call(commentsApi.add, { body: { shortlistItemId, text: 'MARKER two' } });
    const from = { searchId, shortlistItemId, actor: { id: ben.id, displayName: 'Ben' } };
    expect(await live.next('rating.saved')).toMatchObject({ ...from, id: rating.id });
    expect(await live.next('comment.added')).toMatchObject({ ...from, id: rating.id });
    expect(await live.next('comment.added')).toMatchObject({ ...from, id: remark.id });
    expect((await readItem(ana, searchId, shortlistItemId)).commentCount).toBe(2);
    const activity = JSON.stringify((await ana.send('GET', '/activity')).body);
    expect(activity).toContain('Ben rated the 2-bed flat');
    expect(JSON.stringify([activity, live.events, server.logs])).not.toMatch(/MARKER|stars/);
    live.socket.close();
  });

  it('posts a resent comment once, and lets only its author change it', async () => {
    const { ana, ben, searchId, itemId } = await tribeOfTwo(server);
    const body = { id: randomUUID(), shortlistItemId: itemId, text: 'Near the canal' };
    const params = { id: body.id };
    const thread = async () => (await ana.call(commentsApi.list, { params: { id: searchId, itemId } })).items;
    expect(await ben.call(commentsApi.add, { body })).toEqual(await ben.call(commentsApi.add, { body }));
    expect((await ana.attempt(commentsApi.add, { body: { ...body, text: 'Mine now' } })).status).toBe(409);
    expect((await ana.attempt(commentsApi.edit, { params, body: { text: 'Mine now' } })).status).toBe(403);
    expect((await ana.attempt(commentsApi.remove, { params })).status).toBe(403);
    await ben.call(commentsApi.edit, { params, body: { text: 'On the canal' } });
    expect(await thread()).toMatchObject([
      { text: 'On the canal', displayName: 'Ben', editedAt: expect.any(String) },
    ]);
    await ben.call(commentsApi.remove, { params });
    expect(await thread()).toEqual([]);
  });

  it('lets the concierge read, propose and comment, but never rate, rule out or invite', async () => {
    const { agent, ana, ben, searchId: id, itemId } = await tribeOfTwo(server);
    const concierge = await server.signUp('concierge', 'Imogen');
    await rate(ben, itemId, 4);
    expect((await concierge.attempt(shortlistApi.list, { params: { id } })).status).toBe(403);
    await server.hireConcierge(ana, concierge, id);
    expect((await readItem(concierge, id, itemId)).averageStars).toBe(4);
    expect((await ben.call(tribesApi.read, { params: { id } })).concierges).toEqual([
      { id: concierge.id, displayName: 'Imogen' },
    ]);

    const body = { searchId: id, propertyId: (await server.publishHome(agent)).id, reason: 'A quiet street' };
    const proposal = await concierge.call(shortlistApi.add, { body });
    expect(proposal).toMatchObject({ source: 'concierge', reason: 'A quiet street', addedByName: 'Imogen' });
    expect(await lessonsOf(concierge.id)).toEqual([]);
    await concierge.call(commentsApi.add, { body: { shortlistItemId: proposal.id, text: 'Free on Friday' } });
    expect(await ben.call(shortlistApi.ruleOut, { params: { id: proposal.id } })).toMatchObject({
      commentCount: 1,
    });
    const outcomes = await Promise.all([
      concierge.attempt(shortlistApi.add, { body }),
      concierge.attempt(ratingsApi.save, { body: { shortlistItemId: itemId, stage: 'before', stars: 5 } }),
      concierge.attempt(shortlistApi.ruleOut, { params: { id: itemId } }),
      concierge.send('POST', '/invites', { searchId: id }),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual([409, 403, 403, 403]);
  });
});
