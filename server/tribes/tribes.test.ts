import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { searchesApi } from '#domain/searches/api';
import { commentsApi, invitesApi, ratingsApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import { formatInviteCode } from '#domain/tribes/invite';
import type { ApiClient, Outcome } from '../platform/apiClient';
import { CAMDEN } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { rate, readItem, tribeOfTwo } from '../testing/tribeScenes';
import { comments, invites, ratings } from './tables';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { RATE_LIMITS: 'on' } })));
afterAll(() => server.close());

const refusal = ({ status, body }: Outcome) => [status, body.error?.code];
const invite = (member: ApiClient, searchId: string) =>
  member.call(invitesApi.create, { body: { searchId } });
const join = (person: ApiClient, code: string) => person.attempt(invitesApi.join, { params: { code } });
const commute = (label: string) => ({
  ...{ label, destAddress: 'Work', destLat: CAMDEN.lat, destLon: CAMDEN.lon },
  ...{ mode: 'cycle' as const, maxMinutes: 30 },
});

describe('invites', () => {
  it('admits one person within seven days, however the code is typed', async () => {
    const { ben, searchId } = await tribeOfTwo(server);
    const [cy, di] = await Promise.all([server.signUp(), server.signUp()]);
    const { code, link, expiresAt } = await invite(ben, searchId);
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(link).toBe(`${server.url}/app/join/${code}`);
    expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
    expect(await cy.call(invitesApi.preview, { params: { code } })).toEqual({
      ...{ city: 'London', invitedBy: 'Ben', memberCount: 2, joinedSearchId: null },
    });

    // A member who opens the link does not use it up, and a joiner may safely ask twice.
    expect((await join(ben, code)).status).toBe(200);
    const joined = await join(cy, formatInviteCode(code).toLowerCase());
    expect(joined.body).toMatchObject({ searchId, userId: cy.id, role: 'member' });
    expect((await join(cy, code)).body).toEqual(joined.body);
    expect(refusal(await join(di, code))).toEqual([409, 'invite_used']);
  });

  it('says why a code does not work', async () => {
    const { agent, ana, ben, searchId } = await tribeOfTwo(server);
    const cy = await server.signUp();
    const [old, revoked, open] = [
      await invite(ana, searchId),
      await invite(ana, searchId),
      await invite(ana, searchId),
    ];
    await server.context.db
      .update(invites)
      .set({ expiresAt: sql`now()` })
      .where(eq(invites.code, old.code));
    await ben.call(invitesApi.revoke, { params: { id: searchId, code: revoked.code } });
    expect((await ben.call(invitesApi.list, { params: { id: searchId } })).items).toEqual([open]);
    expect(refusal(await join(cy, old.code))).toEqual([409, 'invite_expired']);
    expect(refusal(await join(cy, revoked.code))).toEqual([409, 'invite_cancelled']);
    expect(refusal(await join(agent, open.code))).toEqual([403, 'wrong_role']);
    expect(refusal(await join(cy, '\u0000'))).toEqual([404, 'invite_unknown']);
  });

  it('stops someone who keeps guessing, even when they then guess right', async () => {
    const { ana, searchId } = await tribeOfTwo(server);
    const cy = await server.signUp();
    for (let guess = 0; guess < 10; guess++) {
      const outcome = await cy.attempt(guess % 2 ? invitesApi.join : invitesApi.preview, {
        params: { code: `WRONG00${guess}` },
      });
      expect(refusal(outcome)).toEqual([404, 'invite_unknown']);
    }
    expect((await join(cy, (await invite(ana, searchId)).code)).status).toBe(429);
  });
});

describe('commutes', () => {
  it("lets a joiner claim what the owner entered, and keeps their edit through the owner's", async () => {
    const commuters = [commute('Ana'), commute('Ben')];
    const { ana, ben, searchId: id } = await tribeOfTwo(server, { commuters });
    const commuterId = (await ben.call(tribesApi.read, { params: { id } })).commuters[1].id;
    const params = { id, commuterId };
    await ana.call(tribesApi.claimCommute, { params });
    expect(refusal(await ben.attempt(tribesApi.claimCommute, { params }))).toEqual([409, 'commuter_claimed']);
    expect((await ben.attempt(tribesApi.releaseCommute, { params })).status).toBe(404);
    await ana.call(tribesApi.releaseCommute, { params });
    await ben.call(tribesApi.claimCommute, { params });
    await ben.call(tribesApi.saveCommute, { params: { id }, body: { ...commute('Ben'), maxMinutes: 15 } });
    const edited = await ana.call(searchesApi.update, { params: { id }, body: { commuters } });
    expect(edited.commuters).toMatchObject([
      { userId: null },
      { id: commuterId, userId: ben.id, maxMinutes: 15 },
    ]);
  });

  it("changes everyone's results at once, and takes no seventh", async () => {
    const { ana, ben, searchId: id } = await tribeOfTwo(server, { commuters: [...'ABCDE'].map(commute) });
    const total = async () => (await ana.send('GET', `/searches/${id}/results`)).body.total;
    expect(await total()).toBeGreaterThan(0);
    await ben.call(tribesApi.saveCommute, { params: { id }, body: { ...commute('Ben'), destLat: 51.37 } });
    expect(await total()).toBe(0);
    expect(
      refusal(await ana.attempt(tribesApi.saveCommute, { params: { id }, body: commute('Ana') })),
    ).toEqual([409, 'commuters_full']);
    await ben.call(tribesApi.removeCommute, { params: { id } });
    expect(await total()).toBeGreaterThan(0);
  });
});

describe('departures', () => {
  it('shuts a removed member out at once, and stops showing what they said', async () => {
    const { ana, ben, searchId: id, itemId } = await tribeOfTwo(server);
    const [anas, bens] = await Promise.all([server.uploadPhoto(ana), server.uploadPhoto(ben)]);
    await rate(ana, itemId, 5, { photoIds: [anas.id] });
    await rate(ben, itemId, 1, { comment: 'Damp', photoIds: [bens.id] });
    await ben.call(commentsApi.add, { body: { shortlistItemId: itemId, text: 'Very damp' } });
    await ben.call(tribesApi.saveCommute, { params: { id }, body: commute('Ben') });
    const { code } = await invite(ben, id);
    const live = await openSocket(server.url, ben.token);
    expect(refusal(await ben.attempt(tribesApi.removeMember, { params: { id, userId: ana.id } }))).toEqual([
      403,
      'owner_only',
    ]);

    await ana.call(tribesApi.removeMember, { params: { id, userId: ben.id } });
    await rate(ana, itemId, 4);
    await live.next('access.lost');
    await live.settle();
    expect(live.events.map(({ type }) => type)).toEqual(['access.lost', 'activity.new']);
    expect((await ben.send('GET', '/activity')).body.items).toMatchObject([
      { text: 'You were removed from a London search' },
    ]);
    expect(refusal(await ben.attempt(shortlistApi.list, { params: { id } }))).toEqual([403, 'outside_tribe']);
    expect((await ben.send('GET', anas.url)).status).toBe(403);
    expect((await ana.send('GET', bens.url)).status).toBe(404);
    expect(refusal(await join(ben, code))).toEqual([409, 'invite_cancelled']);
    expect(await readItem(ana, id, itemId)).toMatchObject({
      averageStars: 4,
      commentCount: 0,
      ratings: [{ userId: ana.id }],
    });
    expect((await ana.call(commentsApi.list, { params: { id, itemId } })).items).toEqual([]);
    expect((await ana.call(tribesApi.read, { params: { id } })).commuters).toEqual([]);
    live.socket.close();
  });

  it('keeps a search going when the owner hands it over before leaving', async () => {
    const { agent, ana, ben, searchId: id } = await tribeOfTwo(server);
    expect(
      (await ana.attempt(tribesApi.handOver, { params: { id }, body: { userId: agent.id } })).status,
    ).toBe(400);
    await ana.call(tribesApi.handOver, { params: { id }, body: { userId: ben.id } });
    await ana.call(tribesApi.removeMember, { params: { id, userId: ana.id } });
    expect(await ben.call(searchesApi.read, { params: { id } })).toMatchObject({
      ownerId: ben.id,
      access: 'owner',
      status: 'active',
    });
  });

  it('archives when the owner leaves: the rest may read, delete their ratings and leave, and no more', async () => {
    const { ana, ben, home, searchId: id, itemId: shortlistItemId } = await tribeOfTwo(server);
    const rating = await rate(ben, shortlistItemId, 3);
    await ana.call(tribesApi.removeMember, { params: { id, userId: ana.id } });
    const writes = await Promise.all([
      ben.attempt(ratingsApi.save, { body: { shortlistItemId, stage: 'after', stars: 2 } }),
      ben.attempt(commentsApi.add, { body: { shortlistItemId, text: 'Hello' } }),
      ben.attempt(shortlistApi.add, { body: { searchId: id, propertyId: home.id } }),
      ben.attempt(shortlistApi.ruleOut, { params: { id: shortlistItemId } }),
      ben.attempt(invitesApi.create, { body: { searchId: id } }),
      ben.attempt(tribesApi.saveCommute, { params: { id }, body: commute('Ben') }),
    ]);
    for (const write of writes) expect(refusal(write)).toEqual([409, 'archived']);
    expect(await readItem(ben, id, shortlistItemId)).toMatchObject({ averageStars: 3, addedByName: null });
    await ben.call(ratingsApi.remove, { params: { id: rating.id } });
    await ben.call(tribesApi.removeMember, { params: { id, userId: ben.id } });
  });

  it("deletes an account's ratings and comments, in tribes that it has left too, and archives what it owns", async () => {
    const { ana, ben, home, searchId: id, itemId } = await tribeOfTwo(server);
    const bens = await server.createSearch(ben);
    await server.joinTribe(ben, ana, bens.id);
    await rate(ana, (await server.shortlist(ana, bens.id, home.id)).id, 2);
    await ana.call(tribesApi.removeMember, { params: { id: bens.id, userId: ana.id } });
    await rate(ana, itemId, 5);
    await ana.call(commentsApi.add, { body: { shortlistItemId: itemId, text: 'Lovely' } });
    expect((await ana.send('DELETE', '/me')).status).toBeLessThan(300);
    expect(await server.context.db.$count(ratings, eq(ratings.userId, ana.id))).toBe(0);
    expect(await server.context.db.$count(comments, eq(comments.userId, ana.id))).toBe(0);
    expect(await ben.call(tribesApi.read, { params: { id } })).toMatchObject({
      status: 'archived',
      members: [{ id: ben.id }],
    });
  });
});
