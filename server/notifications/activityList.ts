import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { notificationsApi } from '#domain/notifications/api';
import { DAY_MS } from '#domain/time';
import type { AppContext } from '../context';
import { BEGAN } from '../platform/database/columns';
import { keyset } from '../platform/paging';
import type { Route } from '../platform/route';
import { accessColumn } from '../tribes/access';
import { activity } from './tables';

const KEPT_DAYS = 90;

/** An entry about a search is for those who may read it now, whoever could when it was made. */
export const stillTheirs: SQL = sql`(${isNull(activity.searchId)} or ${accessColumn(activity.searchId, activity.userId)} is not null)`;

export function serveActivity({ db, write, on, chores }: AppContext, route: Route): void {
  route(notificationsApi.activity, async ({ caller, query }) => {
    const mine = and(eq(activity.userId, caller.id), stillTheirs);
    const { where, orderBy, limit, page } = keyset(query, activity.createdAt, activity.id);
    const [rows, unread] = await Promise.all([
      db
        .select()
        .from(activity)
        .where(and(mine, where))
        .orderBy(...orderBy)
        .limit(limit),
      db.$count(activity, and(mine, eq(activity.read, false))),
    ]);
    return { ...page(rows, (row) => row.createdAt), unread };
  });

  route(notificationsApi.markRead, async ({ caller, body: { ids } }) => {
    const chosen = and(
      eq(activity.userId, caller.id),
      eq(activity.read, false),
      ids && inArray(activity.id, ids),
    );
    await write(({ tx }) => tx.update(activity).set({ read: true, pushDueAt: null }).where(chosen));
  });

  on('account.deleted', ({ tx }, { userId }) =>
    tx.delete(activity).where(or(eq(activity.userId, userId), eq(activity.actorId, userId))),
  );

  chores.every(DAY_MS, () =>
    db.delete(activity).where(sql`${activity.createdAt} < ${BEGAN} - make_interval(days => ${KEPT_DAYS})`),
  );
}
