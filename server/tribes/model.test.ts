import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { invitesApi, ratingsApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import { RATING_STAGES, type RatingStage } from '#domain/tribes/rating';
import type { Outcome } from '../platform/apiClient';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket, type TestSocket } from '../testing/socket';

// Four people move in and out of two tribes that have shortlisted the same home. After every step, what each of
// them can read and what their sockets heard must equal this model.

interface TribeModel {
  id: string;
  itemId: string;
  owner: number;
  members: Set<number>;
  archived: boolean;
  /** By "person stage". */
  ratings: Map<string, { id: string; person: number; stage: RatingStage; stars: number; comment: string }>;
}

const ACTIONS = ['join', 'leave', 'remove', 'handOver', 'rate', 'unrate'] as const;
const WEIGHTS = { join: 5, leave: 1, remove: 2, handOver: 1, rate: 7, unrate: 2 };

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS.flatMap((action) => Array<typeof action>(WEIGHTS[action]).fill(action))),
  tribe: fc.nat(1),
  /** Mostly the actor is drawn from those who may act, or few steps would succeed. */
  entitled: fc.constantFrom(true, true, true, false),
  actor: fc.nat(3),
  other: fc.nat(3),
  stage: fc.constantFrom(...RATING_STAGES),
  stars: fc.integer({ min: 1, max: 5 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

let server: TestServer;
let people: TestPerson[];
let sockets: TestSocket[];
let homeId: string;

beforeAll(async () => {
  server = await startTestServer();
  people = await Promise.all([0, 1, 2, 3].map((index) => server.signUp('seeker', `Person ${index}`)));
  sockets = await Promise.all(people.map(({ token }) => openSocket(server.url, token)));
  homeId = (await server.publishHome(await server.signUp('agent'))).id;
});
afterAll(() => server.close());

async function startTribe(owner: number): Promise<TribeModel> {
  const { id } = await server.createSearch(people[owner]);
  const item = await server.shortlist(people[owner], id, homeId);
  return { id, itemId: item.id, owner, members: new Set([owner]), archived: false, ratings: new Map() };
}

function actorOf({ action, entitled, actor }: Step, { members, owner }: TribeModel): number {
  if (!entitled || members.size === 0) return actor;
  return action === 'remove' || action === 'handOver' ? owner : [...members][actor % members.size];
}

/** Takes the step on the server and in the model. True if it was allowed. */
async function take(step: Step, tribe: TribeModel): Promise<boolean> {
  const { action, other, stage, stars } = step;
  const { id, members, ratings } = tribe;
  const actor = actorOf(step, tribe);
  const person = people[actor];
  const writes = members.has(actor) && !tribe.archived;
  const manages = writes && tribe.owner === actor && other !== actor && members.has(other);
  const agrees = ({ status }: Outcome, allowed: boolean): boolean => {
    expect(status).toBeLessThan(500);
    expect(status < 300, `${action} by ${actor} got ${status}`).toBe(allowed);
    return allowed;
  };

  if (action === 'join') {
    const invite = await person.attempt(invitesApi.create, { body: { searchId: id } });
    if (!agrees(invite, writes)) return false;
    await people[other].call(invitesApi.join, { params: { code: invite.body.code } });
    members.add(other);
  } else if (action === 'leave' || (action === 'remove' && other === actor)) {
    if (
      !agrees(
        await person.attempt(tribesApi.removeMember, { params: { id, userId: person.id } }),
        members.has(actor),
      )
    )
      return false;
    members.delete(actor);
    tribe.archived ||= tribe.owner === actor;
  } else if (action === 'remove') {
    if (
      !agrees(
        await person.attempt(tribesApi.removeMember, { params: { id, userId: people[other].id } }),
        manages,
      )
    )
      return false;
    members.delete(other);
  } else if (action === 'handOver') {
    if (
      !agrees(
        await person.attempt(tribesApi.handOver, { params: { id }, body: { userId: people[other].id } }),
        manages,
      )
    )
      return false;
    tribe.owner = other;
  } else if (action === 'rate') {
    const comment = stars % 2 ? `Said in ${id}` : '';
    const saved = await person.attempt(ratingsApi.save, {
      body: { shortlistItemId: tribe.itemId, stage, stars, comment },
    });
    if (!agrees(saved, writes)) return false;
    ratings.set(`${actor} ${stage}`, { id: saved.body.id, person: actor, stage, stars, comment });
  } else {
    const rating = [...ratings.values()][other % ratings.size];
    if (!rating) return false;
    const allowed = members.has(actor) && rating.person === actor;
    if (!agrees(await person.attempt(ratingsApi.remove, { params: { id: rating.id } }), allowed))
      return false;
    ratings.delete(`${actor} ${rating.stage}`);
  }
  return true;
}

async function expectSameView(tribe: TribeModel, viewer: number): Promise<void> {
  const { status, body } = await people[viewer].attempt(shortlistApi.list, { params: { id: tribe.id } });
  expect(status).toBe(tribe.members.has(viewer) ? 200 : 403);
  if (status !== 200) return;
  const shown = [...tribe.ratings.values()].filter(({ person }) => tribe.members.has(person));
  const counted = [...tribe.members].flatMap(
    (member) => (tribe.ratings.get(`${member} after`) ?? tribe.ratings.get(`${member} before`))?.stars ?? [],
  );
  expect(body.items).toMatchObject([
    {
      ratings: shown.map(({ person, ...rating }) => ({ ...rating, userId: people[person].id })),
      commentCount: shown.filter(({ comment }) => comment).length,
      averageStars: counted.length
        ? expect.closeTo(counted.reduce((a, b) => a + b) / counted.length, 9)
        : null,
    },
  ]);
}

async function expectHeardByMembersOnly(tribe: TribeModel, rated: boolean): Promise<void> {
  await Promise.all(sockets.map((live) => live.settle()));
  sockets.forEach(({ events }, listener) => {
    const heard = events.splice(0).map(({ type }) => type);
    // Someone who has just gone is told so, and nothing else.
    if (heard[0] === 'access.lost') heard.splice(0, heard[1] === 'activity.new' ? 2 : 1);
    if (!tribe.members.has(listener)) expect(heard).toEqual([]);
    else expect(heard.includes('rating.saved')).toBe(rated);
  });
}

it('shows each person exactly what the model does, through random joins, leaves, removals and ratings', async () => {
  const succeeded = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }), async (steps) => {
      const tribes = [await startTribe(0), await startTribe(1)];
      for (const live of sockets) await live.settle().then(() => live.events.splice(0));
      for (const step of steps) {
        const tribe = tribes[step.tribe];
        const allowed = await take(step, tribe);
        if (allowed) succeeded.add(step.action);
        await expectHeardByMembersOnly(tribe, allowed && step.action === 'rate');
        await Promise.all(people.map((_, viewer) => expectSameView(tribe, viewer)));
      }
      for (const tribe of tribes) await Promise.all(people.map((_, viewer) => expectSameView(tribe, viewer)));
    }),
    { seed: 3, numRuns: 3, endOnFailure: true },
  );
  expect(succeeded).toEqual(new Set(ACTIONS));
});
