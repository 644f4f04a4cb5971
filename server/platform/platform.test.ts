import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { claimDatabase } from '../operations/purpose';
import { startTestServer, type TestServer } from '../testing/server';
import { loggable } from './failures';
import { loadSettings } from './settings';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { RATE_LIMITS: 'on' } })));
afterAll(() => server.close());

describe('settings', () => {
  test('default to loopback, and an empty value counts as unset', () => {
    expect(loadSettings({ PORT: ' ', DATABASE_URL: '' }, false)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      RATE_LIMITS: 'on',
    });
    expect(loadSettings({}, true).DATA_DIR).not.toBe(loadSettings({}, false).DATA_DIR);
  });

  test('each wrong one is named, without its value', () => {
    expect(() => loadSettings({ PORT: 'http', DATABASE_URL: 'mysql://me:secret@db' }, false)).toThrow(
      'PORT must be a whole number from 0 to 65535\nDATABASE_URL must look like postgres://user:password@host/database',
    );
  });
});

test("the demo refuses a real service's database", async () => {
  await expect(claimDatabase(server.context.db, true)).rejects.toThrow("holds a real service's data");
  expect((await server.anonymous.send('GET', '/about')).body).toMatchObject({
    demo: false,
    sampleAccounts: [],
  });
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = (await server.anonymous.send('GET', '/openapi.json')).body;
  const missing = server.endpoints.filter(
    ({ path, method }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
  );
  expect(missing).toEqual([]);
  expect(paths['/auth/email'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'password',
  ]);
});

test('every kind of bad request gets the same shape of answer', async () => {
  const { send } = server.anonymous;
  const signUp = { displayName: 'A\u0000B', role: 'seeker' };
  const answers = [
    await send('POST', '/auth/email', '{"email":', 'application/json'),
    await send('POST', '/auth/email', '<a/>', 'text/xml'),
    await send('POST', '/auth/email', { email: 'nul@test.example', password: 'long enough', signUp }),
    await send('GET', '/photos/%E0%A4%A'),
    await send('GET', '/me'),
    await send('GET', '/photos/not-an-id'),
    await send('GET', '/nowhere'),
    await send('POST', '/auth/email', { email: 'x'.repeat(300_000) }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 400, 401, 404, 404, 413]);
  for (const { body } of answers)
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('logs hold no token, no query string and no value of a failed query', async () => {
  const person = await server.signUp();
  await person.send('GET', '/places?kind=city&q=private-words');
  expect(server.logs.join()).toContain('/places');
  expect(server.logs.join()).not.toMatch(new RegExp(`private-words|${person.token}|${person.email}`));
  const failure = await server.context.db
    .execute(sql`select ${'a private comment'}::int`)
    .catch((error) => error);
  expect(JSON.stringify(loggable(failure))).toContain('22P02');
  expect(JSON.stringify(loggable(failure))).not.toContain('private');
});
