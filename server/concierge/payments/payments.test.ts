import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { hiringApi } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { conciergeOperatorApi } from '#domain/concierge/operator';
import { users } from '../../accounts/tables';
import { createApiClient, type ApiClient } from '../../platform/apiClient';
import { httpTransport } from '../../platform/httpTransport';
import { packagePath } from '../../platform/paths';
import { startTestServer, type TestServer } from '../../testing/server';
import { conciergeSettings } from '../settings';
import { conciergeRequests } from '../tables';
import { installGateway } from '../testing/gatewayFolder';
import { openGateway } from './gateway';
import { settleOverdue } from './settling';
import { transfers } from './tables';

const gateway = installGateway();
const SOON = { timeout: 30_000 };
/** Two servers on one PostgreSQL. `hasty` gives up on the gateway almost at once. */
let server: TestServer, hasty: TestServer;
let shared: Record<string, string | undefined>;

beforeAll(async () => {
  server = await startTestServer({
    postgres: true,
    env: { PAYMENTS: gateway.path, PAYMENT_TIMEOUT_MS: '60000' },
  });
  shared = { PAYMENTS: gateway.path, DATABASE_URL: server.databaseUrl, DATA_DIR: server.dataDir };
  hasty = await startTestServer({ env: { ...shared, PAYMENT_TIMEOUT_MS: '100' } });
});
afterEach(() => ['down', 'refunds'].forEach((name) => gateway.set(name, null)));
afterAll(async () => {
  await hasty.close();
  await server.close();
  gateway.remove();
});

const through = (url: string, person: ApiClient) => createApiClient(httpTransport(url), person.token);
const many = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function order() {
  const client = await server.signUp();
  const { id } = await client.call(hiringApi.create, { body: { city: 'London', package: 'full' } });
  const params = { id };
  return {
    ...{ client, id, params },
    pay: (paymentMethod?: string, url = server.url) =>
      through(url, client).attempt(hiringApi.pay, { params, body: { paymentMethod } }),
    read: () => client.call(hiringApi.read, { params }),
    charges: () => gateway.calls(id, 'charge'),
    refunds: () => gateway.calls(id, 'refund'),
    /** Straight from the database, since reading it over HTTP would settle it. */
    stored: async () =>
      (await server.context.db.select().from(conciergeRequests).where(eq(conciergeRequests.id, id)))[0],
  };
}

async function runChore(requestId: string) {
  const { context } = server;
  await context.db
    .update(transfers)
    .set({ checkAt: sql`now() - interval '1 second'` })
    .where(eq(transfers.requestId, requestId));
  const opened = await openGateway(context, conciergeSettings(context.env, false));
  await settleOverdue({ context, gateway: opened! }, new AbortController().signal);
}

describe('charging', () => {
  test('20 payments at once, over two servers, make one charge at the price that the server set', async () => {
    const other = await startTestServer({ env: shared });
    const { pay, charges } = await order();
    const answers = await many(20, (index) => pay('slow', index % 2 ? other.url : server.url)).finally(
      other.close,
    );
    expect(charges()).toEqual([{ call: 'charge', key: expect.any(String), amountPence: 89_900 }]);
    for (const { status, body } of answers)
      expect([status, body.status, body.paymentRef]).toEqual([200, 'paid', `ref-${charges()[0].key}`]);
  });

  test('a new key is used only after a decline, and good cards among bad ones succeed once', async () => {
    const { pay, read, charges, id } = await order();
    expect((await pay('decline')).status).toBe(402);
    expect(await read()).toMatchObject({
      status: 'awaiting_payment',
      paymentRef: null,
      payment: { state: 'declined' },
    });
    await many(8, (index) => pay(index % 2 ? 'succeed' : 'decline'));
    const tries = await server.context.db.select().from(transfers).where(eq(transfers.requestId, id));
    expect(tries.filter(({ status }) => status !== 'declined')).toMatchObject([
      { status: 'succeeded', key: charges().at(-1)!.key },
    ]);
    expect(charges()).toHaveLength(tries.length);
  });

  test('a time-out after the money moved is settled by look-up', async () => {
    const { pay, charges } = await order();
    expect((await pay('hang', hasty.url)).body.status).toBe('paid');
    await pay('succeed');
    expect(charges()).toHaveLength(1);
  });

  test('a charge that never arrived is sent again under the same key', async () => {
    const { pay, read, charges, client, params } = await order();
    expect((await pay('lost', hasty.url)).body.error.code).toBe('payment_unconfirmed');
    expect((await read()).payment?.state).toBe('unconfirmed');
    expect((await client.attempt(hiringApi.edit, { params, body: { package: 'search_only' } })).status).toBe(
      409,
    );
    expect((await pay('succeed')).body.status).toBe('paid');
    expect(new Set(charges().map(({ key }) => key)).size).toBe(1);
  });

  test('while the gateway is down no second key is made, and the chore settles it afterwards', async () => {
    const { pay, charges, stored, id } = await order();
    expect((await pay('blackout', hasty.url)).status).toBe(503);
    expect((await pay('succeed')).status).toBe(503);
    gateway.set('down', null);
    await runChore(id);
    expect((await stored()).status).toBe('paid');
    expect(new Set(charges().map(({ key }) => key)).size).toBe(1);
  });

  test('a server killed between the charge and its record leaves one charge and a paid request', async () => {
    const { pay, charges, stored } = await order();
    const doomed = spawn(process.execPath, ['--import', 'tsx', packagePath('server', 'cli.ts'), 'serve'], {
      cwd: packagePath(),
      env: { ...shared, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(doomed, 'exit');
    try {
      let printed = '';
      doomed.stdout.on('data', (text) => (printed += text));
      const url = await vi.waitUntil(() => /ready at (\S+)\n/.exec(printed)?.[1], { timeout: 80_000 });
      await expect(pay('crash', url)).rejects.toThrow();
      expect((await exit)[1]).toBe('SIGKILL');
    } finally {
      doomed.kill('SIGKILL');
    }
    expect((await pay('succeed')).body.status).toBe('paid');
    expect(charges()).toHaveLength(1);
    expect((await stored()).paymentRef).toBe(`ref-${charges()[0].key}`);
  });

  test("the gateway's own page is offered again until it decides, and reading settles it", async () => {
    const { pay, read, charges } = await order();
    const { url } = (await pay()).body.payment;
    expect(url).toBe(`https://pay.example/${charges()[0].key}`);
    expect((await pay()).body).toMatchObject({
      status: 'awaiting_payment',
      payment: { state: 'pending', url },
    });
    expect(charges()).toHaveLength(1);
    gateway.decide(charges()[0].key, 'declined');
    expect((await pay()).body.payment.url).toBe(`https://pay.example/${charges()[1].key}`);
    gateway.decide(charges()[1].key, 'succeeded');
    await vi.waitFor(
      async () => expect(await read()).toMatchObject({ status: 'paid', payment: { url: null, test: false } }),
      SOON,
    );
  });

  test('a gateway page whose address was lost is asked for again under the same key', async () => {
    const { pay, charges } = await order();
    await pay('lost', hasty.url);
    const [{ key }] = charges();
    gateway.decide(key, 'pending');
    expect((await pay()).body.payment.url).toBe(`https://pay.example/${key}`);
    expect(charges().map((charge) => charge.key)).toEqual([key, key]);
  });

  test("an error that quotes the card doesn't carry it into the answer or the log", async () => {
    const { pay } = await order();
    const { status, bytes } = await pay('throw 4111111111111111');
    expect(status).toBe(503);
    expect(server.logs.join()).toContain('no usable answer');
    expect(`${bytes}${server.logs.join()}`).not.toContain('4111111111111111');
  });
});

describe('refunding', () => {
  test('many cancellations and refunds at once send one refund', async () => {
    const { pay, client, params, refunds, stored } = await order();
    await pay('succeed');
    gateway.set('refunds', 'slow');
    const answers = await many(10, (index) =>
      index % 2
        ? client.attempt(hiringApi.cancel, { params })
        : server.admin.attempt(conciergeOperatorApi.refund, { params }),
    );
    expect(answers.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(refunds()).toHaveLength(1);
    expect((await stored()).status).toBe('refunded');
    expect((await pay('succeed')).status).toBe(409);
  });

  test('a declined refund is not called refunded, and the operator can send it again', async () => {
    const { pay, params, read, refunds } = await order();
    await pay('succeed');
    gateway.set('refunds', 'decline');
    expect((await server.admin.attempt(conciergeOperatorApi.refund, { params })).status).toBe(402);
    expect(await read()).toMatchObject({ status: 'cancelled', payment: { state: 'refund_declined' } });
    gateway.set('refunds', null);
    expect((await server.admin.call(conciergeOperatorApi.refund, { params })).status).toBe('refunded');
    expect(new Set(refunds().map(({ key }) => key)).size).toBe(2);
  });

  test('a refund that was lost on the way is sent again by the chore, under the same key', async () => {
    const { pay, client, params, id, refunds, stored } = await order();
    await pay('succeed');
    gateway.set('refunds', 'throw');
    expect((await client.call(hiringApi.cancel, { params })).payment?.state).toBe('refunding');
    gateway.set('refunds', null);
    await runChore(id);
    expect((await stored()).status).toBe('refunded');
    expect(new Set(refunds().map(({ key }) => key)).size).toBe(1);
  });

  test.each(['cancels', 'deletes their account'])(
    'money that arrives after the client %s goes back',
    async (deed) => {
      const { pay, client, params, charges, refunds, stored } = await order();
      const paying = pay('held');
      await vi.waitUntil(() => charges().length > 0, SOON);
      const ended = await (deed === 'cancels'
        ? client.attempt(hiringApi.cancel, { params })
        : client.send('DELETE', '/me'));
      expect([ended.status < 300, (await stored()).status]).toEqual([true, 'cancelled']);
      gateway.set(`${charges()[0].key}.released`, 'yes');
      await paying;
      expect(await stored()).toMatchObject({
        status: 'refunded',
        amountPence: 89_900,
        paymentRef: `ref-${charges()[0].key}`,
      });
      expect(refunds()).toHaveLength(1);
    },
  );

  test('a page that is paid after cancelling is refunded with nobody looking', async () => {
    const { pay, client, params, id, charges, stored } = await order();
    await pay();
    expect((await client.call(hiringApi.cancel, { params })).payment?.url).toBeNull();
    gateway.decide(charges()[0].key, 'succeeded');
    await runChore(id);
    await vi.waitFor(async () => expect((await stored()).status).toBe('refunded'), SOON);
  });
});

describe('races on a request', () => {
  test('two concierges cannot claim one client', async () => {
    const concierges = await many(4, () => server.signUp('concierge'));
    const { pay, params, stored } = await order();
    await pay('succeed');
    const answers = await many(4, (index) =>
      through((index % 2 ? hasty : server).url, concierges[index]).attempt(deskApi.claim, { params }),
    );
    const statuses = answers.map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, 409, 409, 409]);
    expect((await stored()).conciergeId).toBe(concierges[statuses.indexOf(200)].id);
  });

  test('a client cannot open two requests', async () => {
    const client = await server.signUp();
    const answers = await many(6, () =>
      client.attempt(hiringApi.create, { body: { city: 'London', package: 'full' } }),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  });
});

describe('settings', () => {
  const open = (PAYMENTS?: string) => openGateway(server.context, conciergeSettings({ PAYMENTS }, false));

  test('a gateway module that is missing or incomplete stops the start with a reason', async () => {
    await expect(open(`${gateway.path}.missing`)).rejects.toThrow('PAYMENTS must be "test" or the path');
    gateway.set('partial.mjs', 'export const charge = () => null;');
    await expect(open(gateway.path.replace('gateway.mjs', 'partial.mjs'))).rejects.toThrow(
      'must export charge, lookup and refund',
    );
  });

  test('prices are read as pounds, and the demo never takes a real gateway', () => {
    expect(conciergeSettings({ CONCIERGE_PRICE_FULL: '£1,250.50', PAYMENTS: 'real.js' }, true)).toMatchObject(
      {
        pricesPence: { search_only: 29_900, full: 125_050 },
        payments: 'test',
      },
    );
    expect(() => conciergeSettings({ CONCIERGE_PRICE_FULL: 'lots' }, false)).toThrow(
      'CONCIERGE_PRICE_FULL must be',
    );
  });

  test('with no gateway, paying is refused', async () => {
    const unpaid = await startTestServer({ env: { ...shared, PAYMENTS: undefined } });
    const { body } = await (await order()).pay('4242424242424242', unpaid.url).finally(unpaid.close);
    expect(body.error).toMatchObject({
      code: 'payments_off',
      message: expect.stringContaining("aren't set up"),
    });
  });

  test('when PAYMENTS changes, each payment stays with the gateway that it began with', async () => {
    const trial = await startTestServer({ env: { ...shared, PAYMENTS: 'test' } });
    onTestFinished(trial.close);

    const real = await order();
    expect((await real.pay('blackout', hasty.url)).body.error.code).toBe('payment_unconfirmed');
    expect((await real.pay('4000000000000002', trial.url)).body.error.code).toBe('payment_unconfirmed');
    gateway.set('down', null);
    expect((await real.pay('card')).body.status).toBe('paid');
    expect(real.charges()).toHaveLength(1);

    const pretend = await order();
    await pretend.pay('4242424242424242', trial.url);
    const entry = await server.admin.call(conciergeOperatorApi.refund, { params: pretend.params });
    expect([entry.status, pretend.refunds()]).toEqual(['refunded', []]);
  });

  test('the test-card gateway keeps a key, and refunds a charge once, across servers', async () => {
    const [one, two] = await many(2, async () => (await open('test'))!.of({ test: true }));
    const first = await one.charge({ key: 'a', amountPence: 100, paymentMethod: '4242 4242 4242 4242' });
    expect(await two.charge({ key: 'a', amountPence: 100, paymentMethod: 'another' })).toEqual(first);
    expect([await two.lookup('a'), await two.lookup('b')]).toEqual([first, { status: 'unknown' }]);
    const { reference } = first as { reference: string };
    const refunds = await many(2, (index) => [one, two][index].refund({ key: `back-${index}`, reference }));
    expect(refunds.map(({ status }) => status).sort()).toEqual(['declined', 'succeeded']);
  });
});

test('a payment is taken in when there are more concierges to tell than one database notice can name', async () => {
  const { db } = server.context;
  const staff = Array.from({ length: 250 }, () => ({ displayName: 'Staff', role: 'concierge' as const }));
  const hired = await db.insert(users).values(staff).returning({ id: users.id });
  const told = new Set<string>();
  hasty.context.bus.subscribe((notice) => {
    if (notice.kind === 'live' && notice.event.type === 'activity.new')
      notice.to.userIds?.forEach((id) => told.add(id));
  });
  const { pay } = await order();
  expect((await pay('card')).body.status).toBe('paid');
  await vi.waitFor(() => expect(hired.filter(({ id }) => !told.has(id))).toEqual([]), SOON);
});
