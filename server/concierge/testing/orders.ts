import { eq, sql } from 'drizzle-orm';
import { hiringApi } from '#domain/concierge/api';
import type { ConciergeRequest } from '#domain/concierge/request';
import { createApiClient, type ApiClient, type Outcome } from '../../platform/apiClient';
import { httpTransport } from '../../platform/httpTransport';
import type { TestPerson } from '../../testing/scenes';
import type { TestServer } from '../../testing/server';
import { openGateway } from '../payments/gateway';
import { settleOverdue } from '../payments/settling';
import { transfers } from '../payments/tables';
import { conciergeSettings } from '../settings';
import { conciergeRequests } from '../tables';
import type { GatewayCall, GatewayFolder } from './gatewayFolder';

interface Order {
  client: TestPerson;
  id: string;
  params: { id: string };
  pay(paymentMethod?: string, url?: string): Promise<Outcome>;
  read(): Promise<ConciergeRequest>;
  charges(): GatewayCall[];
  refunds(): GatewayCall[];
  /** Straight from the database, since reading it over HTTP would settle it. */
  stored(): Promise<typeof conciergeRequests.$inferSelect>;
  /** Makes its transfers overdue, and settles them as the background chore does. */
  runChore(): Promise<void>;
}

export const through = (url: string, person: ApiClient): ApiClient =>
  createApiClient(httpTransport(url), person.token);

export const many = <T>(count: number, make: (index: number) => Promise<T>): Promise<T[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** A new client's unpaid request. */
export async function placeOrder({ context, ...server }: TestServer, gateway: GatewayFolder): Promise<Order> {
  const client = await server.signUp();
  const { id } = await client.call(hiringApi.create, { body: { city: 'London', package: 'full' } });
  const params = { id };
  return {
    ...{ client, id, params },
    pay: (paymentMethod, url = server.url) =>
      through(url, client).attempt(hiringApi.pay, { params, body: { paymentMethod } }),
    read: () => client.call(hiringApi.read, { params }),
    charges: () => gateway.calls(id, 'charge'),
    refunds: () => gateway.calls(id, 'refund'),
    stored: async () =>
      (await context.db.select().from(conciergeRequests).where(eq(conciergeRequests.id, id)))[0],
    async runChore() {
      await context.db
        .update(transfers)
        .set({ checkAt: sql`now() - interval '1 second'` })
        .where(eq(transfers.requestId, id));
      const opened = await openGateway(context, conciergeSettings(context.env, false));
      await settleOverdue({ context, gateway: opened! }, new AbortController().signal);
    },
  };
}
