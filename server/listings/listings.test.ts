import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listingsApi, type HomeDetail } from '#domain/listings/api';
import { importApi } from '#domain/listings/importing';
import { monthlyFromWeekly } from '#domain/listings/listing';
import { questionsApi } from '#domain/listings/questions';
import { reportsApi } from '#domain/listings/reports';
import type { ApiClient, Outcome } from '../platform/apiClient';
import { runCommand } from '../testing/process';
import { CAMDEN, type TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { properties } from './tables';

let server: TestServer;
let agent: TestPerson;
let seeker: TestPerson;
let stranger: TestPerson;
let raised: [string, object][] = [];

beforeAll(async () => {
  server = await startTestServer();
  [agent, seeker, stranger] = await Promise.all([
    server.signUp('agent'),
    server.signUp('seeker', 'Priya'),
    server.signUp(),
  ]);
  for (const name of ['homes.published', 'homes.withdrawn', 'homes.repriced'] as const)
    server.context.on(name, (_work, details) => void raised.push([name, details]));
});
afterAll(() => server.close());

const patch = (id: string, body: object, person: ApiClient = agent): Promise<Outcome> =>
  person.send('PATCH', `/properties/${id}`, body);
const look = (person: ApiClient, id: string): Promise<Outcome> => person.send('GET', `/properties/${id}`);
const detail = (person: ApiClient, id: string, searchId?: string): Promise<HomeDetail> =>
  person.call(listingsApi.detail, { params: { id }, query: { searchId } });
const publicPage = (id: string): Promise<Outcome> => server.anonymous.send('GET', `/homes/${id}`);

describe('saving a listing', () => {
  it('tidies the postcode, keeps the pin to six places and works out what is around it', async () => {
    const { id } = await server.publishHome(agent, {
      ...{ postcode: 'm1 1ae', lat: 51.53974049, type: 'room', bedrooms: 4 },
      features: ['Garden', 'garden ', 'Lift'],
    });
    const home = await detail(agent, id);
    expect(home).toMatchObject({
      postcode: 'M1 1AE',
      district: 'M1',
      nation: 'england',
      ...CAMDEN,
      bedrooms: 1,
    });
    expect(home.features).toEqual(['Garden', 'Lift']);
    expect(home.facilities).toContainEqual(
      expect.objectContaining({ category: 'station', name: 'Camden Town' }),
    );
  });

  it.each([
    [{ postcode: 'NW1' }, 'postcode'],
    [{ postcode: 'NW5 2AB' }, 'postcode'],
    [{ lat: 48.85, lon: 2.35 }, 'lat'],
    [{ lat: 51.5 }, 'lon'],
    [{ rentPcm: 1800.5 }, 'rentPcm'],
    [{ availableFrom: '2027-02-30' }, 'availableFrom'],
    [{ features: [7] }, 'features.0'],
    [{ photoIds: [] }, 'photoIds'],
    [{ energyRating: 'H' }, 'energyRating'],
  ])('refuses %j and changes nothing', async (change, field) => {
    const home = await server.publishHome(agent);
    const { status, body } = await patch(home.id, change);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    expect(await detail(agent, home.id)).toMatchObject(home);
  });

  it('orders photos as given, and lets a draft have none', async () => {
    const [a, b] = [await server.uploadPhoto(agent), await server.uploadPhoto(agent)];
    const { id } = await server.publishHome(agent, { status: 'draft', photoIds: [] });
    expect((await patch(id, { status: 'live' })).status).toBe(400);
    expect((await patch(id, { status: 'live', photoIds: [b.id, a.id] })).body.photos).toEqual([b, a]);
  });

  it('is for its own agent alone', async () => {
    const { id } = await server.publishHome(agent);
    for (const person of [await server.signUp('agent'), seeker]) {
      expect((await patch(id, { rentPcm: 5 }, person)).status).toBe(403);
      expect((await person.send('DELETE', `/properties/${id}`)).status).toBe(403);
    }
  });

  it('announces the first publishing only, and keeps its date', async () => {
    raised = [];
    const { id, publishedAt } = await server.publishHome(agent);
    for (const change of [{ rentPcm: 1700 }, { status: 'draft' }, { status: 'let' }, { status: 'live' }, {}])
      expect((await patch(id, change)).body.publishedAt).toBe(publishedAt);
    expect(raised).toEqual([
      ['homes.published', { propertyIds: [id] }],
      ['homes.repriced', { changes: [{ propertyId: id, from: 1800, to: 1700 }] }],
      ['homes.withdrawn', { propertyIds: [id], status: 'draft' }],
      ['homes.withdrawn', { propertyIds: [id], status: 'let' }],
    ]);
  });

  it("pages and searches an agent's own list", async () => {
    const own = await server.signUp('agent');
    const ids = [];
    for (const address of ['1 Elm Row', '2 Oak Row', '3 Elm Row'])
      ids.push((await server.publishHome(own, { address })).id);
    await own.call(listingsApi.remove, { params: { id: ids[2] } });
    const first = await own.call(listingsApi.mine, { query: { limit: 1 } });
    const second = await own.call(listingsApi.mine, { query: { limit: 1, cursor: first.nextCursor } });
    expect([first.items[0].id, second.items[0].id, second.nextCursor]).toEqual([ids[1], ids[0], undefined]);
    expect((await own.call(listingsApi.mine, { query: { q: 'ELM' } })).items).toMatchObject([{ id: ids[0] }]);
  });

  it('turns £450 a week into £1,950 a month', () => expect(monthlyFromWeekly(450)).toBe(1950));
});

describe('who sees a home', () => {
  it('gives the address to a tribe only once its viewing is confirmed', async () => {
    const { id } = await server.publishHome(agent);
    const search = await server.createSearch(seeker);
    const slot = new Date(Date.now() + 86_400_000).toISOString();
    const viewing = await seeker.send('POST', '/viewings', {
      propertyId: id,
      searchId: search.id,
      slots: [slot],
    });
    expect(JSON.stringify(await detail(seeker, id, search.id))).not.toMatch(/Test Street|8QP/);
    await agent.send('POST', `/viewings/${viewing.body.id}/confirm`, { slot });
    expect(await detail(seeker, id, search.id)).toMatchObject({
      address: '12 Test Street',
      score: 90,
      match: { score: 90 },
    });
    expect(await detail(stranger, id)).not.toHaveProperty('address');
    expect((await stranger.send('GET', `/properties/${id}?searchId=${search.id}`)).status).toBe(403);
  });

  it('keeps a withdrawn home for the tribes that shortlisted it', async () => {
    const { id } = await server.publishHome(agent);
    await server.shortlist(seeker, (await server.createSearch(seeker)).id, id);
    await agent.call(listingsApi.remove, { params: { id } });
    expect((await detail(seeker, id)).status).toBe('removed');
    expect([(await look(stranger, id)).status, (await publicPage(id)).status]).toEqual([404, 404]);
  });

  it('shows a home found elsewhere to its tribe alone', async () => {
    const concierge = await server.signUp('concierge');
    const client = await server.signUp();
    const [search, other] = [await server.createSearch(client), await server.createSearch(client)];
    await server.hireConcierge(client, concierge, search.id);
    const facts = await detail(agent, (await server.publishHome(agent)).id);
    const { body } = await concierge.send('POST', `/searches/${search.id}/found-homes`, {
      ...facts,
      photoIds: [(await server.uploadPhoto(concierge)).id],
    });
    expect((await look(client, body.id)).status).toBe(200);
    expect((await look(stranger, body.id)).status).toBe(404);
    expect((await publicPage(body.id)).status).toBe(404);
    expect((await stranger.send('GET', body.photos[0].url)).status).toBe(403);
    expect(
      (await client.send('POST', '/shortlist', { searchId: other.id, propertyId: body.id })).status,
    ).toBe(404);
    expect((await patch(body.id, { status: 'let' }, concierge)).body.status).toBe('let');
  });
});

describe('questions', () => {
  it('are private until answered, and never name who asked', async () => {
    const { id } = await server.publishHome(agent);
    const question = await seeker.call(questionsApi.ask, {
      body: { propertyId: id, text: 'Are cats allowed?' },
    });
    expect((await detail(stranger, id)).questions).toEqual([]);
    expect((await detail(seeker, id)).questions).toMatchObject([{ answer: null, mine: true }]);
    const inbox = await agent.call(questionsApi.inbox, { query: { answered: false } });
    expect(inbox.items).toMatchObject([{ id: question.id, property: { id, address: '12 Test Street' } }]);

    const answering = { params: { id: question.id }, body: { answer: 'Yes, one.' } };
    expect((await (await server.signUp('agent')).attempt(questionsApi.answer, answering)).status).toBe(403);
    await agent.call(questionsApi.answer, answering);
    const shown = await detail(stranger, id);
    expect(shown.questions).toMatchObject([{ text: 'Are cats allowed?', answer: 'Yes, one.', mine: false }]);
    expect(JSON.stringify([shown, inbox])).not.toMatch(new RegExp(`Priya|${seeker.id}`));
    expect((await agent.call(questionsApi.inbox, { query: { answered: false } })).items).toEqual([]);
    expect((await seeker.send('GET', '/activity')).body.items[0].text).toMatch(
      /^Your question about .* has an answer$/,
    );
  });

  it("can't be asked of a let home", async () => {
    const { id } = await server.publishHome(agent);
    await patch(id, { status: 'let' });
    expect(
      (await seeker.attempt(questionsApi.ask, { body: { propertyId: id, text: 'Hello?' } })).status,
    ).toBe(409);
  });
});

describe('the public page', () => {
  it('has preview tags, shows HTML as text, and holds no address', async () => {
    const home = await server.publishHome(agent, {
      description: '"><script>alert(1)</script>',
      features: ['<b>Lift</b>'],
    });
    const { status, body } = await publicPage(home.id);
    expect(status).toBe(200);
    expect(body).toContain(`<meta property="og:image" content="${server.url}${home.photos[0].url}">`);
    expect(body).toContain('&#34;&#62;&#60;script&#62;alert(1)');
    expect(body).not.toMatch(/<script|<b>|Test Street|8QP/);
  });

  it('is not there for a draft or a mistyped link', async () => {
    const { id } = await server.publishHome(agent, { status: 'draft' });
    for (const wrong of [id, 'nonsense']) expect((await publicPage(wrong)).status).toBe(404);
  });
});

describe('scams', () => {
  it('lets the operator read reports and remove a listing for good', async () => {
    const own = await server.signUp('agent');
    const { body: template } = await own.send('GET', importApi.template.path);
    const file = template.replace('"draft"', '"live"');
    await own.call(importApi.importFile, { body: file });
    const [{ id }] = (await own.call(listingsApi.mine)).items;
    for (const note of ['First', 'Wants money up front'])
      await seeker.call(reportsApi.report, { params: { id }, body: { reason: 'scam', note } });
    expect((await server.admin.call(reportsApi.open)).items).toMatchObject([
      { note: 'Wants money up front', property: { id }, agent: { email: own.email } },
    ]);

    const operator = {
      PORT: new URL(server.url).port,
      ADMIN_TOKEN: server.adminToken,
      DATA_DIR: server.dataDir,
    };
    expect((await runCommand(['listings', 'reports'], operator)).output).toContain(
      'scam: Wants money up front',
    );
    expect((await runCommand(['listings', 'remove', id], operator)).code).toBe(0);
    expect((await server.admin.call(reportsApi.open)).items).toEqual([]);
    expect((await patch(id, { status: 'live' }, own)).body.error.code).toBe('taken_down');
    expect((await own.call(importApi.importFile, { body: file })).errors).toMatchObject([
      { row: 2, field: 'reference' },
    ]);
    expect((await look(seeker, id)).status).toBe(404);
  });

  it("takes down a suspended agent's listings, and scrubs a deleted agent's", async () => {
    const [suspended, leaving] = [await server.signUp('agent'), await server.signUp('agent')];
    const [first, second] = [await server.publishHome(suspended), await server.publishHome(leaving)];
    await server.context.write((work) =>
      work.raise('account.suspended', { userId: suspended.id, role: 'agent' }),
    );
    await leaving.send('DELETE', '/me');
    expect((await look(seeker, first.id)).status).toBe(404);
    expect(
      await server.context.db.select().from(properties).where(eq(properties.id, second.id)),
    ).toMatchObject([{ status: 'removed', address: '', postcode: '', description: '' }]);
  });
});
