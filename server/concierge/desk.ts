import { and, asc, count, eq, getTableColumns, sql } from 'drizzle-orm';
import { deskApi } from '#domain/concierge/desk';
import { users } from '../accounts/tables';
import type { Topic } from '../context';
import { addPrivateHome } from '../listings/saving';
import { keyset, offsetPage } from '../platform/paging';
import { lockSearch } from '../tribes/access';
import { addToShortlist } from '../tribes/shortlisting';
import { assignConcierge } from './assignment';
import { personColumn, readRequest, summariesFor } from './reading';
import { lockRequest, requestIsWorking, requireStanding, type RequestNeed } from './standing';
import { conciergeNotes as notes, conciergeRequests as requests } from './tables';

const ITS_CONCIERGE: RequestNeed = { as: ['concierge'] };

export const deskRoutes: Topic = (context, route) => {
  const { db } = context;

  route(deskApi.queue, async ({ query }) => {
    const { where, orderBy, limit, page } = keyset(query, requests.paidAt, requests.id, 'oldest');
    const isQueued = eq(requests.status, 'paid');
    const rows = await db
      .select({
        id: requests.id,
        clientName: users.displayName,
        city: requests.city,
        package: requests.package,
        moveBy: sql<string | null>`${requests.brief} ->> 'moveBy'`,
        paidAt: sql`${requests.paidAt}`.mapWith(requests.createdAt),
      })
      .from(requests)
      .innerJoin(users, eq(users.id, requests.userId))
      .where(and(isQueued, where))
      .orderBy(...orderBy)
      .limit(limit);
    return { ...page(rows, ({ paidAt }) => paidAt), total: await db.$count(requests, isQueued) };
  });

  route(deskApi.claim, ({ params, caller }) =>
    context.write(async (work) => {
      await assignConcierge(work, params.id, caller, 'claimed');
      return readRequest(work.tx, params.id, caller.id);
    }),
  );

  route(deskApi.clients, async ({ query, caller }) => {
    const { limit, offset, page } = offsetPage(query);
    const where = and(eq(requests.conciergeId, caller.id), requestIsWorking);
    const orderBy = [requests.waitingSince, requests.paidAt, requests.id].map(asc);
    const rows = await summariesFor(db, caller.id, { where, orderBy, limit, offset });
    const [totals] = await db
      .select({ total: count(), waiting: count(requests.waitingSince) })
      .from(requests)
      .where(where);
    return {
      ...page(rows.map((row) => ({ ...row, moveBy: row.tenancyStart ?? row.brief?.moveBy ?? null }))),
      ...totals,
    };
  });

  route(deskApi.addFoundHome, ({ params: { id: searchId }, body: { reason, ...facts }, caller }) =>
    context.write(async (work) => {
      await lockSearch(work.tx, searchId, caller.id);
      const home = await addPrivateHome(context, work, { conciergeId: caller.id, searchId }, facts);
      await addToShortlist(work, caller, { searchId, propertyId: home.id, reason });
      return home;
    }),
  );

  route(deskApi.notes, async ({ params, query, caller }) => {
    await requireStanding(db, params.id, caller.id, ITS_CONCIERGE);
    const { where, orderBy, limit, page } = keyset(query, notes.createdAt, notes.id);
    const rows = await db
      .select({ ...getTableColumns(notes), author: personColumn(notes.authorId) })
      .from(notes)
      .where(and(eq(notes.requestId, params.id), where))
      .orderBy(...orderBy)
      .limit(limit);
    return page(rows, ({ createdAt }) => createdAt);
  });

  route(deskApi.addNote, ({ params, body, caller }) =>
    context.write(async ({ tx }) => {
      await lockRequest(tx, params.id, caller.id, ITS_CONCIERGE);
      const [note] = await tx
        .insert(notes)
        .values({ ...body, requestId: params.id, authorId: caller.id })
        .returning();
      return { ...note, author: caller };
    }),
  );

  route(deskApi.deleteNote, ({ params, caller }) =>
    context.write(async ({ tx }) => {
      await lockRequest(tx, params.id, caller.id, ITS_CONCIERGE);
      await tx.delete(notes).where(and(eq(notes.requestId, params.id), eq(notes.id, params.noteId)));
    }),
  );
};
