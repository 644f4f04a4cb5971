import { eq } from 'drizzle-orm';
import { reportsApi } from '#domain/listings/reports';
import { users } from '../accounts/tables';
import type { Topic } from '../context';
import { keyset } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { listingReports, properties } from './tables';
import { requireHome } from './visibility';
import { withdrawHomes } from './withdrawing';

export const serveReports: Topic = ({ db, write, on, throttle }, route) => {
  route(reportsApi.report, async ({ params, body: { reason, note = '' }, caller }) => {
    await throttle.spend({ key: `report:${caller.id}`, max: 30, minutes: 60 });
    await write(async ({ tx }) => {
      await requireHome(tx, params.id, caller.id);
      await tx
        .insert(listingReports)
        .values({ propertyId: params.id, reporterId: caller.id, reason, note })
        .onConflictDoUpdate({
          target: [listingReports.propertyId, listingReports.reporterId],
          set: { reason, note },
        });
    });
  });

  route(reportsApi.open, async ({ query }) => {
    const { id, reason, note, createdAt } = listingReports;
    const { address, postcode, rentPcm, status } = properties;
    const paging = keyset(query, createdAt, id, 'oldest');
    const rows = await db
      .select({
        ...{ id, reason, note, createdAt },
        property: { id: properties.id, address, postcode, rentPcm, status },
        agent: { id: users.id, displayName: users.displayName, email: users.email },
      })
      .from(listingReports)
      .innerJoin(properties, eq(properties.id, listingReports.propertyId))
      .innerJoin(users, eq(users.id, properties.agentId))
      .where(paging.where)
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.page(rows, (row) => row.createdAt);
  });

  route(reportsApi.dismiss, ({ params }) =>
    write(async ({ tx }) => {
      const closed = await tx.delete(listingReports).where(eq(listingReports.id, params.id)).returning();
      if (closed.length === 0) throw notFound('that report');
    }),
  );

  route(reportsApi.takeDown, ({ params }) =>
    write(async (work) => {
      const which = eq(properties.id, params.id);
      await withdrawHomes(work, which, 'removed');
      const [home] = await work.tx
        .update(properties)
        .set({ takenDown: true, importDigest: null })
        .where(which)
        .returning();
      if (!home) throw notFound('that home');
      await work.tx.delete(listingReports).where(eq(listingReports.propertyId, home.id));
    }),
  );

  on('account.deleted', ({ tx }, { userId }) =>
    tx.delete(listingReports).where(eq(listingReports.reporterId, userId)),
  );
};
