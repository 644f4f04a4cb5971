import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { accountsAdminApi, accountsApi, RESET_CODE } from '#domain/accounts/api';
import type { TestPerson } from '../testing/scenes';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { addAccountsCommands } from './commands';
import { openMail } from './mail';
import { resetCodes, users } from './tables';

let server: TestServer;
const outbox: { to: string; body: string }[] = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData(stream: any, { envelope }: any, done: () => void) {
    void text(stream).then((body) => {
      outbox.push({ to: envelope.rcptTo[0].address, body });
      done();
    });
  },
});

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const env = { RATE_LIMITS: 'on', SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'homes@test.example' };
  server = await startTestServer({ env, postgres: true });
});

afterAll(async () => {
  await server.close();
  smtp.close();
});

const signIn = (email: string, password: string, signUp?: any) =>
  server.anonymous.attempt(accountsApi.signInWithEmail, { body: { email, password, signUp } });
const statusOfMe = async (token: string) =>
  (await server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } })).statusCode;
const reset = ({ email }: TestPerson, code: string) =>
  server.anonymous.attempt(accountsApi.resetPassword, { body: { email, code, password: 'a new password' } });
const issueCode = async ({ email }: TestPerson) =>
  (await server.admin.call(accountsAdminApi.issueResetCode, { body: { email } })).code;

describe('email sign-in', () => {
  test('ignores the case of the address, and never answers with the hash', async () => {
    const made = await signIn(' Ana@Test.Example ', 'a long password', { displayName: 'Ana', role: 'agent' });
    expect(made.body.user).toMatchObject({ email: 'ana@test.example', role: 'agent', hasPassword: true });
    expect(JSON.stringify(made.body)).not.toContain('argon2');
    expect((await signIn('ANA@test.example', 'a long password')).body.user.id).toBe(made.body.user.id);
    const again = await signIn('ana@TEST.example', 'another password', {
      displayName: 'Ana',
      role: 'seeker',
    });
    expect(again).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  test('ten sign-ups at once with one address make one account', async () => {
    const signUp = () => signIn('race@test.example', 'a long password', { displayName: 'R', role: 'seeker' });
    const outcomes = await Promise.all(Array.from({ length: 10 }, signUp));
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  test('refuses a short password and the concierge role', async () => {
    const short = await signIn('b@test.example', 'short', { displayName: 'B', role: 'seeker' });
    expect(short.body.error.fields).toEqual({ password: 'Use at least 8 characters' });
    const staff = await signIn('b@test.example', 'a long password', { displayName: 'B', role: 'concierge' });
    expect(Object.keys(staff.body.error.fields)).toEqual(['signUp.role']);
  });

  test('answers a wrong password as it does an unknown address, and stops after ten', async () => {
    const { email, password } = await server.signUp();
    const unknown = await signIn('nobody@test.example', 'wrong');
    expect(unknown.status).toBe(401);
    for (let guess = 0; guess < 10; guess++)
      expect((await signIn(email, 'wrong')).body).toEqual(unknown.body);
    expect((await signIn(email, password)).status).toBe(429);
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const ana = await server.signUp();
    const other = (await signIn(ana.email, ana.password)).body.token;
    const live = await openSocket(server.url, ana.token);
    await ana.call(accountsApi.signOut);
    expect(await live.closed).toBe(4401);
    expect([await statusOfMe(ana.token), await statusOfMe(other)]).toEqual([401, 200]);
  });
});

describe('profile', () => {
  test('changes the name and the notifications toggle, and nothing else', async () => {
    const ana = await server.signUp();
    await ana.send('PATCH', '/me', { displayName: ' Ana B ', role: 'concierge', passwordHash: 'x' });
    await ana.call(accountsApi.updateMe, { body: { notificationsOn: false } });
    expect(await ana.call(accountsApi.updateMe, { body: {} })).toMatchObject({
      displayName: 'Ana B',
      role: 'seeker',
      notificationsOn: false,
    });
    expect((await signIn(ana.email, ana.password)).status).toBe(200);
  });

  test('a new password needs the old one, and ends other sessions and reset codes', async () => {
    const ana = await server.signUp();
    const other = (await signIn(ana.email, ana.password)).body.token;
    const code = await issueCode(ana);
    const change = (currentPassword: string) =>
      ana.attempt(accountsApi.changePassword, {
        body: { currentPassword, newPassword: 'a changed password' },
      });
    expect(await change('wrong')).toMatchObject({ status: 400, body: { error: { code: 'wrong_password' } } });
    expect((await change(ana.password)).status).toBe(204);
    expect([await statusOfMe(ana.token), await statusOfMe(other)]).toEqual([200, 401]);
    expect((await signIn(ana.email, ana.password)).status).toBe(401);
    expect((await reset(ana, code)).status).toBe(400);
    expect((await signIn(ana.email, 'a changed password')).status).toBe(200);
  });

  test('deleting empties the row, ends sockets, tells other topics and frees the address', async () => {
    const ana = await server.signUp('seeker', 'Zebedee');
    const live = await openSocket(server.url, ana.token);
    const reaction = vi.fn();
    server.context.on('account.deleted', (_, details) => void reaction(details));
    await issueCode(ana);
    await ana.call(accountsApi.deleteMe);

    expect(reaction).toHaveBeenCalledExactlyOnceWith({ userId: ana.id, role: 'seeker' });
    expect(await live.closed).toBe(4401);
    const rows = await server.context.db.select().from(users).where(eq(users.id, ana.id));
    expect(JSON.stringify(rows)).not.toMatch(/Zebedee|test\.example|argon2/);
    expect((await signIn(ana.email, ana.password)).status).toBe(401);
    const fresh = await signIn(ana.email, ana.password, { displayName: 'Z', role: 'seeker' });
    expect(fresh.body.user.id).not.toBe(ana.id);
  });
});

describe('password reset', () => {
  test('an emailed code works once and ends every session; a stranger gets the same answer and no mail', async () => {
    const ana = await server.signUp();
    for (const email of ['nobody@test.example', ana.email]) {
      expect((await server.anonymous.attempt(accountsApi.requestResetCode, { body: { email } })).status).toBe(
        204,
      );
    }
    await expect.poll(() => outbox.map(({ to }) => to), { timeout: 30_000 }).toEqual([ana.email]);
    const code = /Your code is (\d+)/.exec(outbox[0].body)![1];

    const outcomes = await Promise.all([
      reset(ana, `${code.slice(0, 4)} ${code.slice(4)}`),
      reset(ana, code),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await statusOfMe(ana.token)).toBe(401);
    expect((await signIn(ana.email, 'a new password')).status).toBe(200);
    expect(server.logs.join()).not.toContain(code);
  });

  test('a code dies after five wrong tries, when it expires, and when another is issued', async () => {
    const ana = await server.signUp();
    const guessed = await issueCode(ana);
    const wrong = guessed === '00000000' ? '00000001' : '00000000';
    for (let guess = 0; guess < RESET_CODE.tries; guess++) await reset(ana, wrong);
    expect((await reset(ana, guessed)).body.error.code).toBe('wrong_code');

    const expired = await issueCode(ana);
    await server.context.db.update(resetCodes).set({ expiresAt: new Date(0).toISOString() });
    expect((await reset(ana, expired)).status).toBe(400);

    const [replaced, latest] = [await issueCode(ana), await issueCode(ana)];
    expect([(await reset(ana, replaced)).status, (await reset(ana, latest)).status]).toEqual([400, 200]);
  });

  test('mail is off without SMTP_URL, and half a setting stops the start', () => {
    expect(openMail({})).toBeNull();
    expect(() => openMail({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow('MAIL_FROM must be set');
  });
});

describe('the operator', () => {
  const promote = (email: string) =>
    server.admin.attempt(accountsAdminApi.makeConcierge, { body: { email } });

  test('makes a seeker a concierge, but not an agent, a client or someone in a tribe', async () => {
    const [ana, ben, agent] = [await server.signUp(), await server.signUp(), await server.signUp('agent')];
    expect((await ana.attempt(accountsAdminApi.makeConcierge, { body: { email: ana.email } })).status).toBe(
      403,
    );
    expect((await promote(ana.email.toUpperCase())).status).toBe(200);
    expect(await statusOfMe(ana.token)).toBe(401);
    expect((await signIn(ana.email, ana.password)).body.user.role).toBe('concierge');

    await server.createSearch(ben);
    expect((await promote(ben.email)).body.error.code).toBe('in_tribe');
    const client = await server.signUp();
    await client.send('POST', '/concierge/requests', { city: 'London', package: 'full' });
    expect((await promote(client.email)).body.error.code).toBe('is_client');
    expect((await promote(agent.email)).body.error.code).toBe('is_agent');
    expect((await promote('nobody@test.example')).status).toBe(404);
  });

  test('has a command for each of these', async () => {
    const ana = await server.signUp('seeker', 'Ana');
    vi.stubEnv('HOST', '127.0.0.1')
      .stubEnv('PORT', new URL(server.url).port)
      .stubEnv('ADMIN_TOKEN', server.adminToken);
    const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    onTestFinished(() => void vi.unstubAllEnvs().restoreAllMocks());
    const program = new Command();
    addAccountsCommands(program);
    for (const name of ['suspend', 'restore', 'make-concierge', 'reset-code']) {
      await program.parseAsync(['accounts', name, ana.email], { from: 'user' });
    }
    const code = printed.mock.lastCall![0].split(' ')[0];
    expect((await reset(ana, code)).body.user.role).toBe('concierge');
  });

  test('suspends an account, which not even a reset gets round, and restores it', async () => {
    const agent = await server.signUp('agent');
    const live = await openSocket(server.url, agent.token);
    const reaction = vi.fn();
    server.context.on('account.suspended', (_, details) => void reaction(details));
    await server.admin.call(accountsAdminApi.suspend, { body: { account: agent.id } });

    expect(reaction).toHaveBeenCalledExactlyOnceWith({ userId: agent.id, role: 'agent' });
    expect(await live.closed).toBe(4401);
    expect((await signIn(agent.email, agent.password)).body.error.code).toBe('suspended');
    expect((await reset(agent, await issueCode(agent))).body.error.code).toBe('suspended');

    await server.admin.call(accountsAdminApi.restore, { body: { account: agent.email } });
    expect((await signIn(agent.email, agent.password)).status).toBe(200);
  });
});
