import { and, asc, eq, getTableColumns, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Person } from '#domain/accounts/user';
import {
  CARD_KINDS,
  type ConciergeRequest,
  type Progress,
  type RequestSummary,
} from '#domain/concierge/request';
import type { Page, PageQuery } from '#domain/fields';
import { users } from '../accounts/tables';
import { searches } from '../matching/tables';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { accessColumn } from '../tribes/access';
import { paymentOf, transfersOf } from './payments/state';
import { requireStanding, standingColumn } from './standing';
import {
  conciergeGuests as guests,
  conciergeMessages as messages,
  conciergeReads as reads,
  conciergeRequests as requests,
  conciergeShares as shares,
  moveInTasks as tasks,
  type RequestRow,
} from './tables';

/** Selects a person's id and name, or null for a null id. */
export const personColumn = (id: PgColumn): SQL<Person> =>
  subquery(
    sql`select json_build_object('id', p.id, 'displayName', p.display_name) from ${users} p where p.id = ${id}`,
  );

const inThread = sql`${messages.requestId} = ${requests.id}`;
const kindsInOrder = sql.raw(`array[${CARD_KINDS.map((kind) => `'${kind}'`).join(', ')}]`);

const offerAwaitsClient = sql`${messages.next} = 'client' and ${messages.position} =
  (select max(${messages.position}) from ${messages} where ${inThread} and ${messages.cardKind} = 'offer')`;

/**
 * A new proposal starts the round again, as it does after an offer has fallen through. An offer that the client has
 * yet to answer comes before a lease review that was written early.
 */
const progressColumn: SQL<Progress> = subquery(sql`
  select json_build_object('stage', furthest.card_kind, 'next', furthest.next, 'latest', furthest.text,
    'tasksDone', list.done, 'tasks', list.total)
  from (select count(${tasks.doneAt}) as done, count(*) as total from ${tasks} where ${tasks.requestId} = ${requests.id}) list
  left join lateral (
    select ${messages.cardKind}, ${messages.next}, ${messages.text} from ${messages}
    where ${inThread} and ${messages.cardKind} is not null and ${messages.position} >=
      (select coalesce(max(${messages.position}), 0) from ${messages} where ${inThread} and ${messages.cardKind} = 'proposal')
    order by (${offerAwaitsClient}) is true desc,
      array_position(${kindsInOrder}, ${messages.cardKind}) desc, ${messages.position} desc limit 1
  ) furthest on true`);

const unreadColumn = (userId: string): SQL<number> =>
  subquery(sql`select count(*)::int from ${messages}
    where ${inThread} and ${messages.senderId} is distinct from ${userId} and ${messages.position} > coalesce(
      (select ${reads.position} from ${reads} where ${reads.requestId} = ${requests.id} and ${reads.userId} = ${userId}), 0)`);

/** The requests that match `where` and that the person may read, as they see them. */
export function summariesFor(
  db: Db,
  userId: string,
  {
    where,
    orderBy = [],
    limit = 1,
    offset = 0,
  }: { where?: SQL; orderBy?: SQL[]; limit?: number; offset?: number },
): Promise<(RequestRow & RequestSummary)[]> {
  const standing = standingColumn(userId);
  return db
    .select({
      ...getTableColumns(requests),
      standing: standing as SQL<RequestSummary['standing']>,
      client: personColumn(requests.userId),
      concierge: personColumn(requests.conciergeId),
      unread: unreadColumn(userId),
      progress: progressColumn,
    })
    .from(requests)
    .where(and(where, isNotNull(standing)))
    .orderBy(...orderBy)
    .limit(limit)
    .offset(offset);
}

export async function listRequests(db: Db, userId: string, query: PageQuery): Promise<Page<RequestSummary>> {
  const { where, orderBy, limit, page } = keyset(query, requests.createdAt, requests.id);
  const theirs = db
    .select({ id: requests.id })
    .from(requests)
    .where(eq(requests.userId, userId))
    .unionAll(db.select({ id: guests.requestId }).from(guests).where(eq(guests.userId, userId)));
  const rows = await summariesFor(db, userId, {
    where: and(inArray(requests.id, theirs), where),
    orderBy,
    limit,
  });
  return page(rows, ({ createdAt }) => createdAt);
}

export async function readRequest(db: Db, requestId: string, userId: string): Promise<ConciergeRequest> {
  const [request] = await summariesFor(db, userId, { where: eq(requests.id, requestId) });
  if (!request) return requireStanding(db, requestId, userId).then(() => readRequest(db, requestId, userId));
  const isClient = request.standing === 'client';
  const isGuest = request.standing === 'guest';
  return {
    ...request,
    amountPence: isGuest ? null : request.amountPence,
    paymentRef: isClient ? request.paymentRef : null,
    payment: isClient ? paymentOf(request, await transfersOf(db, [requestId])) : null,
    brief: isGuest ? null : request.brief,
    shares: await db
      .select({ ...getTableColumns(shares), city: searches.city, owner: personColumn(searches.ownerId) })
      .from(shares)
      .innerJoin(searches, eq(searches.id, shares.searchId))
      .where(
        and(
          eq(shares.requestId, requestId),
          isGuest ? isNotNull(accessColumn(searches.id, userId)) : undefined,
        ),
      )
      .orderBy(asc(shares.createdAt)),
    guests: await db
      .select({ id: users.id, displayName: users.displayName })
      .from(guests)
      .innerJoin(users, eq(users.id, guests.userId))
      .where(eq(guests.requestId, requestId))
      .orderBy(asc(users.displayName)),
  };
}
