import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sharingApi } from '#domain/concierge/api';
import { moveInApi } from '#domain/concierge/moveIn';
import { threadApi } from '#domain/concierge/thread';
import { leaseApi } from '#domain/lease/api';
import { notificationsApi } from '#domain/notifications/api';
import { offersApi } from '#domain/offers/api';
import type { OfferMoveInput } from '#domain/offers/offer';
import { addDays, ukDay } from '#domain/time';
import { shortlistApi } from '#domain/tribes/api';
import { uploadsPath } from '../../platform/files';
import type { TestPerson } from '../../testing/scenes';
import { startTestServer, type TestServer } from '../../testing/server';
import { FOUND_HOME } from '../testing/scene';
import { openSocket } from '../../testing/socket';
import { on } from '../testing/scene';

let server: TestServer;
let concierge: TestPerson, unassigned: TestPerson, member: TestPerson, agent: TestPerson, rival: TestPerson;

beforeAll(async () => {
  server = await startTestServer({ postgres: true });
  [concierge, unassigned, member, agent, rival] = await Promise.all(
    (['concierge', 'concierge', 'seeker', 'agent', 'agent'] as const).map((role) => server.signUp(role)),
  );
});
afterAll(() => server.close());

const startDate = addDays(ukDay(), 30);
const terms = (rentPcm: number, requests = '') => ({ rentPcm, startDate, requests });
const move = (who: TestPerson, offer: { id: string }, body: OfferMoveInput) =>
  who.attempt(offersApi.move, { ...on(offer), body });
const EDINBURGH = { postcode: 'EH6 6QQ', lat: 55.975, lon: -3.17 };

async function scene({ homeId = '', homeChanges = {}, hiring = {} } = {}) {
  const client = await server.signUp('seeker', 'Dev');
  const search = await server.createSearch(client);
  const propertyId = homeId || (await server.publishHome(agent, homeChanges)).id;
  await server.joinTribe(client, member, search.id);
  await server.shortlist(client, search.id, propertyId);
  const request = await server.hireConcierge(client, concierge, search.id, hiring);
  const draft = (rentPcm: number, note?: string, home = propertyId) =>
    concierge.attempt(offersApi.draft, {
      ...on(request),
      body: { searchId: search.id, propertyId: home, terms: terms(rentPcm), note },
    });
  const inbox = async () =>
    (await agent.call(offersApi.inbox)).items.filter((offer) => offer.propertyId === propertyId);
  const latest = async () => (await client.call(offersApi.ofRequest, on(request))).items[0];
  return { client, search, propertyId, request, draft, inbox, latest };
}

describe('negotiation', () => {
  test('the agent sees only what the client approved, and the history and saving are kept', async () => {
    const { client, search, request, draft, inbox, latest } = await scene();
    const socket = await openSocket(server.url, agent.token);
    const { body: offer } = await draft(1611, 'SECRET: we can go to 1,790');
    await move(client, offer, { move: 'return', note: 'SECRET: too cheeky' });
    await move(concierge, offer, { move: 'draft', terms: terms(1700, 'A clean') });
    expect((await move(concierge, offer, { move: 'approve' })).status).toBe(409);
    expect((await move(agent, offer, { move: 'accept' })).status).toBe(403);
    await socket.settle();
    expect([await inbox(), socket.events]).toEqual([[], []]);

    await move(client, offer, { move: 'approve', note: 'SECRET: fingers crossed' });
    expect(await socket.next('offer.updated')).not.toHaveProperty('requestId');
    socket.socket.close();
    expect((await move(rival, offer, { move: 'accept' })).status).toBe(403);
    await move(agent, offer, { move: 'counter', terms: terms(1780), note: 'Nearly' });
    const before = await inbox();
    await move(concierge, offer, { move: 'draft', terms: terms(1750), note: 'SECRET: meet them' });
    expect(await inbox()).toEqual(before);
    await move(client, offer, { move: 'approve' });
    const { body: accepted } = await move(agent, offer, { move: 'accept', step: 3 });

    expect(accepted.steps.map(({ kind }: { kind: string }) => kind)).toEqual([
      'approve',
      'counter',
      'approve',
      'accept',
    ]);
    expect(JSON.stringify([await inbox(), await agent.call(notificationsApi.activity)])).not.toMatch(
      /SECRET|"rentPcm":1611/,
    );
    expect(await latest()).toMatchObject({
      status: 'accepted',
      savingPcm: 50,
      address: '12 Test Street, NW1 8QP',
      steps: { length: 8 },
    });
    expect((await member.call(shortlistApi.list, on(search))).items[0].yours).toBe(true);
    expect((await client.call(moveInApi.read, on(request))).startDate).toBe(startDate);
    expect((await client.call(threadApi.list, on(request))).items[0]).toMatchObject({
      text: 'Offer accepted',
      card: { kind: 'offer' },
    });
  });

  test('nobody agrees to terms that changed after they read them', async () => {
    const { client, draft } = await scene();
    const { body: offer } = await draft(1700);
    expect((await draft(1710)).status).toBe(409);
    await move(concierge, offer, { move: 'draft', terms: terms(1800) });
    expect((await move(client, offer, { move: 'approve', step: 1 })).body.error.code).toBe('offer_changed');
  });

  test('in England, and only there, no step may pass the advertised rent', async () => {
    const { client, propertyId, draft } = await scene();
    const refused = await draft(1801);
    expect([refused.status, refused.body.error.message]).toEqual([
      400,
      expect.stringMatching(/£1,800.*s\.56/),
    ]);
    const { body: offer } = await draft(1800);
    await move(client, offer, { move: 'approve' });
    expect((await move(agent, offer, { move: 'counter', terms: terms(1801) })).status).toBe(400);
    await agent.send('PATCH', `/properties/${propertyId}`, { rentPcm: 1750 });
    expect((await move(agent, offer, { move: 'accept' })).status).toBe(400);
    expect(
      (await draft(1900, undefined, (await server.publishHome(agent, EDINBURGH)).id)).body.savingPcm,
    ).toBe(-100);
  });

  test('only one of two offers is accepted, and letting the home cancels the other', async () => {
    const first = await scene();
    const tribes = [first, await scene({ homeId: first.propertyId })];
    const offers = await Promise.all(
      tribes.map(
        async ({ client, draft }) => (await move(client, (await draft(1750)).body, { move: 'approve' })).body,
      ),
    );
    const answers = await Promise.all(offers.map((offer) => move(agent, offer, { move: 'accept' })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    await agent.send('PATCH', `/properties/${first.propertyId}`, { status: 'let' });
    for (const [index, { client, search, latest }] of tribes.entries()) {
      const won = answers[index].status === 200;
      expect(await latest()).toMatchObject({ status: won ? 'accepted' : 'cancelled', moves: [] });
      expect((await client.call(shortlistApi.list, on(search))).items[0].yours).toBe(won);
    }
  });

  test('offers follow the package, the chosen members, the share and the request', async () => {
    expect((await (await scene({ hiring: { package: 'search_only' } })).draft(1700)).body.error.code).toBe(
      'not_in_package',
    );
    const { client, search, request, draft, inbox, latest } = await scene();
    const { body: offer } = await draft(1700);
    for (const who of [member, unassigned, agent])
      expect((await who.attempt(offersApi.ofRequest, on(request))).status).toBe(403);
    await client.call(sharingApi.addGuest, { params: { id: request.id, userId: member.id } });
    expect((await member.call(offersApi.ofRequest, on(request))).items).toMatchObject([{ moves: [] }]);
    expect((await move(member, offer, { move: 'approve' })).status).toBe(403);

    await client.send('DELETE', `/concierge/requests/${request.id}/shares/${search.id}`);
    expect((await concierge.call(offersApi.ofRequest, on(request))).items).toEqual([]);
    await server.admin.send('POST', `/admin/concierge-requests/${request.id}/refund`);
    expect([(await latest()).status, await inbox()]).toEqual(['cancelled', []]);
  });

  test('for a home found elsewhere, the concierge records the answer but still cannot approve', async () => {
    const { client, search, draft } = await scene();
    const { body: found } = await concierge.send('POST', `/searches/${search.id}/found-homes`, FOUND_HOME);
    const { body: offer } = await draft(1800, undefined, found.id);
    expect((await move(concierge, offer, { move: 'accept' })).status).toBe(409);
    await move(client, offer, { move: 'approve' });
    await move(concierge, offer, { move: 'counter', terms: terms(1850) });
    expect((await move(concierge, offer, { move: 'accept' })).status).toBe(409);
    expect((await move(client, offer, { move: 'accept' })).body).toMatchObject({
      status: 'accepted',
      savingPcm: 50,
    });
  });
});

describe('the lease review', () => {
  const PDF = Buffer.from('%PDF-1.4 a lease');
  const leaseTerms = { rentPcmPence: 180_000, depositPence: 300_000 };

  test('POST /lease-checks is for concierges, and refuses bad terms by field', async () => {
    const body = { nation: 'england', ...leaseTerms } as const;
    const { items } = await unassigned.call(leaseApi.check, { body });
    expect([items.length, items[0]]).toEqual([
      12,
      expect.objectContaining({ rule: 'deposit', outcome: 'breach', limitPence: 207_692 }),
    ]);
    for (const who of [member, agent]) expect((await who.attempt(leaseApi.check, { body })).status).toBe(403);
    const bad = await concierge.send('POST', '/lease-checks', {
      nation: 'france',
      rentPcmPence: 0.5,
      fees: [{ kind: 'tip', amountPence: -1 }],
    });
    expect(Object.keys(bad.body.error.fields).sort()).toEqual([
      'fees.0.amountPence',
      'fees.0.kind',
      'nation',
      'rentPcmPence',
    ]);
  });

  test('a draft and its PDF are private until published, and then as private as the thread', async () => {
    const { client, request, propertyId } = await scene({ homeChanges: EDINBURGH });
    const url = `/concierge/requests/${request.id}/lease-documents`;
    expect((await concierge.upload(url, Buffer.from('<html>'))).status).toBe(400);
    expect((await unassigned.upload(url, PDF)).status).toBe(403);
    const { id: documentId } = (await concierge.upload(url, PDF)).body;
    const download = (who: TestPerson) =>
      who.attempt(leaseApi.download, { params: { id: request.id, documentId } });
    const draft = { ...on(request), body: { propertyId, documentId, terms: leaseTerms } };
    await concierge.call(leaseApi.saveDraft, draft);
    expect((await client.call(leaseApi.reviews, on(request))).items).toEqual([]);
    expect((await download(client)).status).toBe(404);

    const published = await Promise.all([1, 2, 3].map(() => concierge.call(leaseApi.publish, draft)));
    expect(published.map(({ version }) => version)).toEqual([1, 1, 1]);
    await concierge.call(leaseApi.publish, {
      ...draft,
      body: { ...draft.body, terms: { ...leaseTerms, depositPence: 360_001 } },
    });
    const { items } = await client.call(leaseApi.reviews, on(request));
    expect(items.map(({ version, nation, findings }) => [version, nation, findings[0].outcome])).toEqual([
      [2, 'scotland', 'breach'],
      [1, 'scotland', 'ok'],
    ]);
    expect(await download(client)).toMatchObject({
      bytes: PDF,
      headers: { 'content-disposition': expect.stringMatching(/^attachment/) },
    });
    for (const who of [member, agent, unassigned])
      expect([
        (await download(who)).status,
        (await who.attempt(leaseApi.reviews, on(request))).status,
      ]).toEqual([403, 403]);
    await client.call(sharingApi.addGuest, { params: { id: request.id, userId: member.id } });
    expect((await download(member)).status).toBe(200);

    const other = await scene();
    expect((await concierge.attempt(leaseApi.publish, { ...draft, ...on(other.request) })).status).toBe(400);
    await server.admin.send('POST', `/admin/concierge-requests/${request.id}/refund`);
    expect([(await download(concierge)).status, (await download(client)).status]).toEqual([403, 200]);
    await client.send('DELETE', '/me');
    expect(readdirSync(uploadsPath(server.dataDir)).filter((name) => name.startsWith(documentId))).toEqual(
      [],
    );
  });
});
