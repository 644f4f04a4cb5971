import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { commentsApi, invitesApi, ratingsApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import type { Outcome } from '../platform/apiClient';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { rate, readItem, tribeOfTwo, type TribeScene } from '../testing/tribeScenes';

let server: TestServer;
let crowd: TestPerson[];
let scene: TribeScene;

const times = <T>(count: number, job: () => Promise<T>) => Promise.all(Array.from({ length: count }, job));

beforeAll(async () => {
  server = await startTestServer({ postgres: true });
  [crowd, scene] = await Promise.all([times(20, () => server.signUp()), tribeOfTwo(server)]);
});
afterAll(() => server.close());

function tally(outcomes: Outcome[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { body } of outcomes) {
    const result = body.error?.code ?? 'done';
    counts[result] = (counts[result] ?? 0) + 1;
  }
  return counts;
}

const newCode = async (searchId: string) =>
  (await scene.ana.call(invitesApi.create, { body: { searchId } })).code;
const membersOf = async (id: string) => (await scene.ana.call(tribesApi.read, { params: { id } })).members;

async function tribeWith(members: TestPerson[], changes?: object) {
  const { id } = await server.createSearch(scene.ana, changes);
  await Promise.all(members.map((member) => server.joinTribe(scene.ana, member, id)));
  return { id, itemId: (await server.shortlist(scene.ana, id, scene.home.id)).id };
}

it('never makes more than 10 members when 20 people join at once', async () => {
  const { id } = await tribeWith([]);
  const codes = await times(20, () => newCode(id));
  const outcomes = await Promise.all(
    crowd.map((person, at) => person.attempt(invitesApi.join, { params: { code: codes[at] } })),
  );
  expect(tally(outcomes)).toEqual({ done: 9, tribe_full: 11 });
  expect(await membersOf(id)).toHaveLength(10);
});

it('admits one person when 20 use one code at once', async () => {
  const { id } = await tribeWith([]);
  const code = await newCode(id);
  const outcomes = await Promise.all(
    crowd.map((person) => person.attempt(invitesApi.join, { params: { code } })),
  );
  expect(tally(outcomes)).toEqual({ done: 1, invite_used: 19 });
  expect(await membersOf(id)).toHaveLength(2);
});

it('makes one rating, one comment and one item of repeated taps', async () => {
  const { agent, ana, ben, searchId, itemId } = scene;
  const photoIds = [(await server.uploadPhoto(ben)).id];
  const saved = await times(8, () => rate(ben, itemId, 4, { photoIds }));
  const body = { id: randomUUID(), shortlistItemId: itemId, text: 'Once' };
  await times(8, () => ben.call(commentsApi.add, { body }));
  const { ratings, commentCount } = await readItem(ana, searchId, itemId);
  expect(ratings).toMatchObject([{ editedAt: null, photos: [{ id: photoIds[0] }] }]);
  expect(saved).toEqual(Array(8).fill(ratings[0]));
  expect(commentCount).toBe(1);

  const home = await server.publishHome(agent);
  const items = await Promise.all(
    [ana, ben, ana, ben].map((member) => server.shortlist(member, searchId, home.id)),
  );
  expect(new Set(items.map(({ id }) => id)).size).toBe(1);
});

it('loses no write when a full tribe rates and comments at once', async () => {
  const members = crowd.slice(0, 9);
  const { id, itemId } = await tribeWith(members);
  await Promise.all(
    members.flatMap((member) => [
      rate(member, itemId, 1),
      rate(member, itemId, 5, { stage: 'after' }),
      member.call(commentsApi.add, { body: { shortlistItemId: itemId, text: 'Me too' } }),
    ]),
  );
  const item = await readItem(scene.ana, id, itemId);
  expect([item.ratings.length, item.commentCount, item.averageStars]).toEqual([18, 9, 5]);
});

it('gives a commuter to one claimant, and never takes a seventh', async () => {
  const members = crowd.slice(0, 9);
  const body = { label: 'Someone', destAddress: 'Bank', mode: 'transit' as const, maxMinutes: 60 };
  const { id } = await tribeWith(members, { commuters: [body] });
  const commuters = async () => (await scene.ana.call(tribesApi.read, { params: { id } })).commuters;
  const params = { id, commuterId: (await commuters())[0].id };
  expect(
    tally(await Promise.all(members.map((member) => member.attempt(tribesApi.claimCommute, { params })))),
  ).toEqual({ done: 1, commuter_claimed: 8 });
  await Promise.all(members.map((member) => member.attempt(tribesApi.saveCommute, { params: { id }, body })));
  expect(await commuters()).toHaveLength(6);
});

it('leaves no trace of members who write while they are being removed', async () => {
  const members = crowd.slice(10, 19);
  const { id, itemId } = await tribeWith(members);
  const commute = { label: 'Mine', destAddress: 'Bank', mode: 'walk' as const, maxMinutes: 60 };
  const outcomes = await Promise.all(
    members.flatMap((member) => [
      member.attempt(ratingsApi.save, { body: { shortlistItemId: itemId, stage: 'before', stars: 1 } }),
      scene.ana.attempt(tribesApi.removeMember, { params: { id, userId: member.id } }),
      member.attempt(tribesApi.saveCommute, { params: { id }, body: commute }),
      member.attempt(invitesApi.create, { body: { searchId: id } }),
    ]),
  );
  expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await scene.ana.call(tribesApi.read, { params: { id } })).toMatchObject({
    members: [{ id: scene.ana.id }],
    commuters: [],
  });
  expect((await scene.ana.call(invitesApi.list, { params: { id } })).items).toEqual([]);
  expect((await scene.ana.call(shortlistApi.list, { params: { id } })).items).toMatchObject([
    { ratings: [], averageStars: null },
  ]);
});

it('keeps one owner when a search is handed to several people at once', async () => {
  const members = crowd.slice(0, 5);
  const { id } = await tribeWith(members);
  const outcomes = await Promise.all(
    members.map(({ id: userId }) =>
      scene.ana.attempt(tribesApi.handOver, { params: { id }, body: { userId } }),
    ),
  );
  expect(tally(outcomes)).toEqual({ done: 1, owner_only: 4 });
  expect((await membersOf(id)).filter(({ role }) => role === 'owner')).toHaveLength(1);
});
