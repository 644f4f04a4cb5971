import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { hiringApi } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { conciergeOperatorApi } from '#domain/concierge/operator';
import { users } from '../../accounts/tables';
import { spawnServer } from '../../testing/process';
import { startTestServer, type TestServer } from '../../testing/server';
import { conciergeSettings } from '../settings';
import { installGateway } from '../testing/gatewayFolder';
import { many, placeOrder, through } from '../testing/orders';
import { openGateway } from './gateway';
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
afterEach(() => gateway.set('down', null));
afterAll(async () => {
  await hasty.close();
  await server.close();
  gateway.remove();
});

const order = () => placeOrder(server, gateway);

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
    const { pay, charges, stored, runChore } = await order();
    expect((await pay('blackout', hasty.url)).status).toBe(503);
    expect((await pay('succeed')).status).toBe(503);
    gateway.set('down', null);
    await runChore();
    expect((await stored()).status).toBe('paid');
    expect(new Set(charges().map(({ key }) => key)).size).toBe(1);
  });

  test('a server killed between the charge and its record leaves one charge and a paid request', async () => {
    const { pay, charges, stored } = await order();
    const doomed = await spawnServer(shared);
    onTestFinished(async () => void (await doomed.stop('SIGKILL')));
    await expect(pay('crash', doomed.url)).rejects.toThrow();
    expect(await doomed.stop()).toBeNull();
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
