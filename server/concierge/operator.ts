import { and, asc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { conciergeOperatorApi, type LedgerEntry } from '#domain/concierge/operator';
import { users } from '../accounts/tables';
import { isInGoodStanding } from '../accounts/users';
import type { Topic } from '../context';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { notFound, Refusal } from '../platform/refusal';
import { assignConcierge } from './assignment';
import { refundRequest } from './ending';
import type { Cashier } from './payments/cashier';
import { paymentsOff } from './payments/paying';
import { paymentOf, transfersOf } from './payments/state';
import { conciergeAssignments as assignments, conciergeRequests as requests } from './tables';

async function readLedger(
  db: Db,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<LedgerEntry[]> {
  const rows = await db
    .select({ ...getTableColumns(requests), clientEmail: users.email })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.userId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const ids = rows.map(({ id }) => id);
  const transfers = await transfersOf(db, ids);
  const history = await db
    .select({ ...getTableColumns(assignments), conciergeName: users.displayName })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.conciergeId))
    .where(inArray(assignments.requestId, ids))
    .orderBy(asc(assignments.id));
  return rows.map((row) => ({
    ...row,
    payment: paymentOf(row, transfers),
    history: history.filter(({ requestId }) => requestId === row.id),
  }));
}

export const operatorRoutes =
  (cashier: Cashier): Topic =>
  (context, route) => {
    const { db } = context;
    const entryOf = async (id: string): Promise<LedgerEntry> =>
      (await readLedger(db, eq(requests.id, id)))[0];

    route(conciergeOperatorApi.list, async ({ query }) => {
      const { where, orderBy, limit, page } = keyset(query, requests.createdAt, requests.id);
      const rows = await readLedger(
        db,
        and(query.status && eq(requests.status, query.status), where),
        orderBy,
        limit,
      );
      return page(rows, ({ createdAt }) => createdAt);
    });

    route(conciergeOperatorApi.assign, async ({ params, body }) => {
      const [concierge] = await db
        .select({ id: users.id, displayName: users.displayName })
        .from(users)
        .where(and(eq(users.email, body.email), eq(users.role, 'concierge'), isInGoodStanding));
      if (!concierge) throw notFound('a concierge with that email address');
      await context.write((work) => assignConcierge(work, params.id, concierge, 'assigned'));
      return entryOf(params.id);
    });

    route(conciergeOperatorApi.refund, async ({ params }) => {
      await cashier.settle(params.id);
      await context.write(async (work) => {
        await refundRequest(work, params.id);
        if (cashier.mode === 'off') throw paymentsOff();
      });
      await cashier.settle(params.id);
      const entry = await entryOf(params.id);
      if (entry.payment.state === 'refund_declined')
        throw new Refusal(
          402,
          'refund_declined',
          'The request has ended, but the gateway declined the refund. Put that right with the gateway, then refund again',
        );
      return entry;
    });
  };
