import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accountsApi } from '#domain/accounts/api';
import { startAppleStandIn, type AppleCredential, type AppleStandIn } from '../../testing/appleStandIn';
import { startTestServer, type TestServer } from '../../testing/server';
import { appleGrants } from '../tables';
import { openApple } from './client';

let apple: AppleStandIn;
let server: TestServer;

beforeAll(async () => {
  apple = await startAppleStandIn();
  server = await startTestServer({ env: apple.env });
});

afterAll(async () => {
  await server.close();
  apple.close();
});

const ANA = { displayName: 'Ana', role: 'seeker' } as const;
const signIn = (credential: AppleCredential, signUp?: any) =>
  server.anonymous.attempt(accountsApi.signInWithApple, { body: { ...credential, signUp } });
const deleteAccount = (token: string) =>
  server.app.inject({ method: 'DELETE', url: '/me', headers: { authorization: `Bearer ${token}` } });
const poll = <T>(read: () => T) => expect.poll(read, { timeout: 30_000 });

test('a newcomer is asked for a role, and is known by `sub` from then on', async () => {
  const first = await apple.authorize('ana', { claims: { email: 'Ana@relay.example' } });
  expect((await signIn(first)).body.error.code).toBe('role_needed');
  const { user } = (await signIn(first, ANA)).body;
  expect(user).toMatchObject({ ...ANA, email: 'ana@relay.example', hasPassword: false });

  expect((await signIn(await apple.authorize('ana'))).body.user).toEqual(user);
  const renamed = await signIn(await apple.authorize('ana'), { displayName: 'Other', role: 'agent' });
  expect(renamed.body.user).toEqual(user);
});

test('an Apple account never joins the password account that has its address', async () => {
  const ben = await server.signUp();
  const made = await signIn(await apple.authorize('ben', { claims: { email: ben.email } }), ANA);
  expect(made.body.user.id).not.toBe(ben.id);
});

test('a nonce works once, even with a fresh code', async () => {
  const used = await apple.authorize('cy');
  expect((await signIn(used, ANA)).status).toBe(200);
  expect((await signIn(used)).status).toBe(401);
  const { authorizationCode } = await apple.authorize('cy');
  expect((await signIn({ ...used, authorizationCode })).status).toBe(401);
});

test('a token or code that is wrong in any one way is refused', async () => {
  const good = await apple.authorize('dee');
  const other = await apple.authorize('eve');
  const claims = decodeJwt(good.identityToken);
  const [head, body] = good.identityToken.split('.');
  const hmac = new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid: 'apple-1' });
  const wrong: Record<string, AppleCredential> = {
    issuer: await apple.authorize('dee', { claims: { iss: 'https://other.example' } }),
    audience: await apple.authorize('dee', { claims: { aud: 'uk.other.app' } }),
    expired: await apple.authorize('dee', { claims: { exp: 1 } }),
    'no expiry': await apple.authorize('dee', { claims: { exp: undefined } }),
    'no nonce': await apple.authorize('dee', { claims: { nonce: undefined } }),
    'unknown key': await apple.authorize('dee', { kid: 'apple-2' }),
    'other nonce': { ...good, nonce: other.nonce },
    'nonce read from the token': { ...good, nonce: claims.nonce as string },
    signature: { ...good, identityToken: [head, body, other.identityToken.split('.')[2]].join('.') },
    unsigned: { ...good, identityToken: new UnsecuredJWT(claims).encode() },
    HS256: { ...good, identityToken: await hmac.sign(new Uint8Array(32)) },
    'not a token': { ...good, identityToken: 'hello' },
    'unknown code': { ...good, authorizationCode: 'hello' },
    "someone else's code": { ...good, authorizationCode: other.authorizationCode },
  };
  for (const [fault, credential] of Object.entries(wrong)) {
    expect((await signIn(credential, ANA)).body.error?.code, fault).toBe('apple_refused');
  }
  expect((await signIn(good, ANA)).status).toBe(200);
});

test("deleting an account revokes Apple's token, later if Apple is down", async () => {
  const fay = (await signIn(await apple.authorize('fay'), ANA)).body;
  const gus = (await signIn(await apple.authorize('gus'), ANA)).body;

  apple.down = true;
  expect((await signIn(await apple.authorize('gus'))).body.error.code).toBe('apple_unavailable');
  expect((await deleteAccount(fay.token)).statusCode).toBe(204);
  await poll(() => server.logs.join()).toContain('/auth/revoke failed');
  apple.down = false;

  const { db } = server.context;
  await db.execute('update apple_grants set revoke_due_at = to_timestamp(0) where user_id is null');
  await deleteAccount(gus.token);
  await poll(() => apple.revoked.toSorted()).toEqual(['fay', 'gus']);
  await poll(async () => JSON.stringify(await db.select().from(appleGrants))).not.toMatch(/fay|gus/);
  expect((await signIn(await apple.authorize('fay'))).body.error.code).toBe('role_needed');
});

test('it is off without APPLE_CLIENT_ID, and a wrong setting stops the start', () => {
  const open = (env: Record<string, string>) => () => openApple(env, () => undefined);
  expect(open({})()).toBeNull();
  expect(open({ APPLE_CLIENT_ID: 'uk.app' })).toThrow('APPLE_TEAM_ID must be set');
  expect(open({ ...apple.env, APPLE_KEY_FILE: import.meta.filename })).toThrow('APPLE_KEY_FILE');
});
