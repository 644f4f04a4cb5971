import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { hiringApi } from '#domain/concierge/api';
import { conciergeOperatorApi } from '#domain/concierge/operator';
import { startTestServer, type TestServer } from '../../testing/server';
import { installGateway } from '../testing/gatewayFolder';
import { many, placeOrder } from '../testing/orders';

const gateway = installGateway();
const SOON = { timeout: 30_000 };
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    postgres: true,
    env: { PAYMENTS: gateway.path, PAYMENT_TIMEOUT_MS: '60000' },
  });
});
afterEach(() => gateway.set('refunds', null));
afterAll(async () => {
  await server.close();
  gateway.remove();
});

const order = () => placeOrder(server, gateway);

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
  const { pay, client, params, refunds, stored, runChore } = await order();
  await pay('succeed');
  gateway.set('refunds', 'throw');
  expect((await client.call(hiringApi.cancel, { params })).payment?.state).toBe('refunding');
  gateway.set('refunds', null);
  await runChore();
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
  const { pay, client, params, charges, stored, runChore } = await order();
  await pay();
  expect((await client.call(hiringApi.cancel, { params })).payment?.url).toBeNull();
  gateway.decide(charges()[0].key, 'succeeded');
  await runChore();
  await vi.waitFor(async () => expect((await stored()).status).toBe('refunded'), SOON);
});
