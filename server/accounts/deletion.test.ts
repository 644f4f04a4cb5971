import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Role } from '#domain/accounts/user';
import type { Endpoint } from '#domain/endpoint';
import { succeeded } from '../platform/apiClient';
import { uploadsPath } from '../platform/files';
import { CAMDEN } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Someone whose name, and all that they type, is one word that nobody else uses. */
async function markedPerson(role: Role) {
  const word = `Marker${randomBytes(6).toString('hex')}`;
  const person = await server.signUp(role, word);
  const photoIds: string[] = [];
  return {
    ...person,
    word,
    photoIds,
    does: async (method: Endpoint['method'], url: string, body?: object) =>
      succeeded(await person.send(method, url, body)),
    async newPhotos() {
      photoIds.push((await server.uploadPhoto(person)).id);
      return photoIds.slice(-1);
    },
  };
}

const daysAhead = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();

/** A tribe of two with a concierge, well on the way to renting an agent's home. */
async function busyTribe() {
  const [owner, member] = [await markedPerson('seeker'), await markedPerson('seeker')];
  const [agent, concierge] = [await markedPerson('agent'), await markedPerson('concierge')];
  const commute = (word: string) => ({
    ...{ label: word, destAddress: word, destLat: CAMDEN.lat, destLon: CAMDEN.lon },
    ...{ mode: 'walk', maxMinutes: 30 },
  });

  const listing = { description: agent.word, photoIds: await agent.newPhotos() };
  const { id: propertyId } = await server.publishHome(agent, listing);
  const { id: searchId } = await server.createSearch(owner, { commuters: [commute(owner.word)] });
  await server.joinTribe(owner, member, searchId);
  await member.does('PUT', `/searches/${searchId}/my-commute`, commute(member.word));
  const { id: shortlistItemId } = await server.shortlist(member, searchId, propertyId);

  for (const [seeker, stars] of [[owner, 5] as const, [member, 2] as const]) {
    const { word, does } = seeker;
    await does('POST', '/ratings', {
      shortlistItemId,
      stage: 'before',
      stars,
      comment: word,
      photoIds: await seeker.newPhotos(),
    });
    await does('POST', '/comments', { shortlistItemId, text: word });
    await does('POST', '/city-requests', { city: 'Cardiff', note: word });
    await does('POST', `/properties/${propertyId}/reports`, { reason: 'other', note: word });
    await does('PUT', '/me/push-token', { token: `ExponentPushToken[${word}]` });
    const question = await does('POST', '/questions', { propertyId, text: word });
    await agent.does('POST', `/questions/${question.id}/answer`, { answer: agent.word });
    await seeker.newPhotos();
  }

  const brief = {
    moveFrom: null,
    moveBy: null,
    household: owner.word,
    pets: '',
    mustHaves: owner.word,
    ready: [],
  };
  const request = `/concierge/requests/${(await server.hireConcierge(owner, concierge, searchId, { brief })).id}`;
  await owner.does('PUT', `${request}/guests/${member.id}`);
  for (const { does, word } of [owner, concierge]) await does('POST', `${request}/messages`, { text: word });
  await concierge.does('POST', `${request}/notes`, { text: concierge.word });

  const booking = { propertyId, searchId, slots: [daysAhead(2)] };
  const declined = await member.does('POST', '/viewings', { ...booking, note: member.word });
  await agent.does('POST', `/viewings/${declined.id}/decline`, { reason: agent.word });
  const viewing = await owner.does('POST', '/viewings', { ...booking, note: owner.word });
  await agent.does('POST', `/viewings/${viewing.id}/confirm`, { slot: booking.slots[0] });

  const terms = { rentPcm: 1750, startDate: daysAhead(30).slice(0, 10) };
  const offer = await concierge.does('POST', `${request}/offers`, {
    searchId,
    propertyId,
    terms,
    note: concierge.word,
  });
  await owner.does('POST', `/offers/${offer.id}/moves`, { move: 'approve', note: owner.word });
  await agent.does('POST', `/offers/${offer.id}/moves`, { move: 'counter', terms, note: agent.word });

  return { people: { owner, member, agent, concierge }, searchId };
}

/** The tables and uploaded files that hold any of these texts. */
async function placesHolding(texts: string[]): Promise<string[]> {
  const rowsOf = async (query: string) => ((await server.context.db.execute(query)) as { rows: any[] }).rows;
  const places = new Map(readdirSync(uploadsPath(server.dataDir)).map((file) => [`uploads/${file}`, file]));
  for (const { tablename } of await rowsOf("select tablename from pg_tables where schemaname = 'public'")) {
    places.set(tablename, JSON.stringify(await rowsOf(`select * from "${tablename}"`)));
  }
  return [...places]
    .filter(([, content]) => texts.some((text) => content.includes(text)))
    .map(([name]) => name);
}

test.each([
  ['member', 'owner', 5],
  ['owner', 'member', 2],
  ['agent', 'owner', 3.5],
  ['concierge', 'owner', 3.5],
] as const)(
  "deleting the %s's account leaves none of their email, name, words or photos",
  async (who, other, average) => {
    const { people, searchId } = await busyTribe();
    const [leaver, stayer] = [people[who], people[other]];
    const traces = [leaver.email, leaver.word, ...leaver.photoIds];
    const averageStars = async () =>
      (await stayer.does('GET', `/searches/${searchId}/shortlist`)).items[0].averageStars;
    expect((await placesHolding(traces)).length).toBeGreaterThan(2);
    expect(await averageStars()).toBe(3.5);

    await leaver.does('DELETE', '/me');

    expect(await placesHolding(traces)).toEqual([]);
    expect(await averageStars()).toBe(average);
    expect(await placesHolding([stayer.word])).toEqual(expect.arrayContaining(['users', 'ratings']));
    expect(server.logs.filter((line) => line.includes(leaver.word) || line.includes(leaver.email))).toEqual(
      [],
    );
  },
);
