import { afterAll, beforeAll, expect, test } from 'vitest';
import { LIVE_EVENT_TYPES } from '#domain/live';
import type { ApiClient } from '../platform/apiClient';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { routeOf, tourOf, visit, type Guard, type Stop } from '../testing/tour';
import { buildWorld, MARKERS, type World } from '../testing/world';

/** These serve the same files to everyone. The socket has its own test below. */
const NO_DATA = ['GET /', 'GET /app', 'GET /app/*', 'GET /live'];
const OUTSIDERS = [
  'stranger',
  'neighbour',
  'removed',
  'agent',
  'otherAgent',
  'unassigned',
  'refunded',
  'completed',
  'unshared',
  'replaced',
] as const;

let server: TestServer;
let world: World;
let tour: Stop[];
beforeAll(async () => {
  server = await startTestServer();
  world = await buildWorld(server);
  tour = tourOf(world, server);
});
afterAll(() => server.close());

const nameOf = (stop: Stop) => routeOf(stop, server.routes) ?? stop.url;

/** Tries the stops as one person, and lists each that let them in or showed them one of `secrets`. */
async function breaches(who: ApiClient, stops: Stop[], refusedBy: Guard[], secrets: string[]) {
  const found: string[] = [];
  for (const stop of stops) {
    const { status, bytes } = await visit(stop, who);
    const refusals = [401, 403, 404, stop.refused];
    if (status >= 500 || (refusedBy.includes(stop.guard) && !refusals.includes(status)))
      found.push(`${nameOf(stop)} gave ${status}`);
    found.push(
      ...secrets
        .filter((secret) => bytes.includes(secret))
        .map((secret) => `${nameOf(stop)} showed ${secret}`),
    );
  }
  return found;
}

const tribeRecords = () => [
  world.searchId,
  world.requestId,
  world.foundHomeId,
  world.rating.id,
  world.comment.id,
  ...world.items,
  ...world.codes,
];

test('every route has an entry', () => {
  const toured = new Set([...NO_DATA, ...tour.map(nameOf)]);
  expect(server.routes.filter((route) => !toured.has(route))).toEqual([]);
});

test('the markers are there for the right people to read', async () => {
  const readBy = async (who: ApiClient) => {
    let text = '';
    for (const stop of tour.filter(({ method }) => method === 'GET')) text += (await visit(stop, who)).bytes;
    return Object.values(MARKERS).filter((marker) => text.includes(marker));
  };
  const { member, owner, concierge } = world.cast;
  expect(await readBy(member)).toEqual([MARKERS.tribe]);
  expect(await readBy(owner)).toEqual([MARKERS.tribe, MARKERS.request]);
  expect(await readBy(concierge)).toEqual([MARKERS.tribe, MARKERS.request, MARKERS.notes]);
});

test.each(['signedOut', ...OUTSIDERS] as const)(
  '%s is refused, and sees no marker and no id of the tribe',
  async (name) => {
    const open: Guard[] = [
      'anyone',
      'code-holder',
      'ends-session',
      ...(name === 'agent' ? (['agent', 'tribe+agent'] as const) : []),
    ];
    const closed = [...new Set(tour.map(({ guard }) => guard))].filter((guard) => !open.includes(guard));
    // What they may do to shared records is left to the tour proper, which needs those as they are.
    const harmless = ({ guard, method, by, refused }: Stop) =>
      closed.includes(guard) ||
      (method === 'GET' && guard !== 'code-holder') ||
      (guard === 'anyone' && (refused || by !== world.cast.agent));
    const who = name === 'signedOut' ? server.anonymous : world.cast[name];
    // Any concierge may claim a request once it is paid; claiming a taken one is tried below.
    const stops = tour.filter(
      (stop) =>
        harmless(stop) && !(stop.url.endsWith('/claim') && stop.guard === 'request' && name !== 'signedOut'),
    );
    // A viewing record names its search, and the agent is given that record.
    const ids = tribeRecords().filter((id) => name !== 'agent' || id !== world.searchId);
    expect(await breaches(who, stops, closed, [...Object.values(MARKERS), ...ids])).toEqual([]);
  },
);

test("a member whom the client didn't choose is kept from the request, and the client from the concierge's desk", async () => {
  const { member, owner, unassigned } = world.cast;
  const guarded = (...guards: Guard[]) => tour.filter(({ guard }) => guards.includes(guard));
  const closed: Guard[] = ['desk', 'operator', 'agent'];
  expect(
    await breaches(
      member,
      guarded('request', ...closed),
      ['request', ...closed],
      [MARKERS.request, MARKERS.notes],
    ),
  ).toEqual([]);
  expect(await breaches(owner, guarded('desk', 'operator'), closed, [MARKERS.notes])).toEqual([]);
  expect((await unassigned.send('POST', `/concierge/requests/${world.requestId}/claim`)).status).toBe(409);
});

test('ratings show in no count and no ranking outside the tribe', async () => {
  const { neighbour, agent, member } = world.cast;
  const outside = async () => [
    ...(await Promise.all(
      ['results', 'shortlist', 'areas'].map(
        async (path) => (await neighbour.send('GET', `/searches/${world.otherSearchId}/${path}`)).body,
      ),
    )),
    ...(await Promise.all(
      [neighbour, agent].map(async (who) => (await who.send('GET', `/properties/${world.homes[0]}`)).body),
    )),
    (await agent.send('GET', '/agent/listings')).body,
  ];
  const before = await outside();
  for (const shortlistItemId of world.items) {
    expect(
      (
        await member.send('POST', '/ratings', {
          shortlistItemId,
          stage: 'before',
          stars: 5,
          comment: MARKERS.tribe,
        })
      ).status,
    ).toBe(200);
  }
  expect(await outside()).toEqual(before);
  expect(before[0].items.map(({ property }: any) => property.id)).not.toContain(world.foundHomeId);
  expect(before[1].items).toMatchObject([{ averageStars: null, commentCount: 0, ratings: [] }]);
});

test('every call works for the right person, and of all the events that follow, none about the tribe reaches an outsider', async () => {
  const listen = (person: TestPerson) => openSocket(server.url, person.token);
  const insiders = await Promise.all([world.cast.owner, world.cast.member, world.cast.leaver].map(listen));
  const outsiders = await Promise.all(OUTSIDERS.map((name) => listen(world.cast[name])));
  const wrong: string[] = [];
  for (const stop of tour) {
    const { status, body } = await visit(stop, stop.by);
    if (stop.refused ? status !== stop.refused : status >= 300)
      wrong.push(`${nameOf(stop)} gave ${status}: ${body?.error?.message}`);
  }
  expect(wrong).toEqual([]);

  await Promise.all([...insiders, ...outsiders].map((socket) => socket.settle()));
  expect(new Set(insiders.flatMap(({ events }) => events.map(({ type }) => type)))).toEqual(
    new Set(LIVE_EVENT_TYPES),
  );
  const everyEvent = JSON.stringify([...insiders, ...outsiders].map(({ events }) => events));
  for (const marker of Object.values(MARKERS)) expect(everyEvent + server.logs.join()).not.toContain(marker);
  for (const [index, { events }] of outsiders.entries()) {
    const aboutTribe = events.filter(
      (event) =>
        /^(rating|comment|message|tribe)\./.test(event.type) ||
        tribeRecords().some((id) => JSON.stringify(event).includes(id)),
    );
    expect({ [OUTSIDERS[index]]: aboutTribe }).toEqual({ [OUTSIDERS[index]]: [] });
  }
  expect(outsiders[OUTSIDERS.indexOf('agent')].events.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['viewing.updated', 'offer.updated']),
  );
});
