import { and, asc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { isOpen, isWorking, WORKING_STATUSES, type Standing } from '#domain/concierge/request';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { conflict, forbidden, notFound, type Refusal } from '../platform/refusal';
import { conciergeGuests, conciergeRequests, conciergeShares, type RequestRow } from './tables';

export const requestIsWorking: SQL = inArray(conciergeRequests.status, WORKING_STATUSES);

/** The one rule for who may read a request: its client, its working concierge, and the members whom the client chose. */
export const standingColumn = (userId: string): SQL<Standing | null> =>
  subquery(sql`case
    when ${conciergeRequests.userId} = ${userId} then 'client'
    when ${conciergeRequests.conciergeId} = ${userId} and ${requestIsWorking} then 'concierge'
    when exists (select from ${conciergeGuests}
      where ${conciergeGuests.requestId} = ${conciergeRequests.id} and ${conciergeGuests.userId} = ${userId}) then 'guest'
    end`);

export interface RequestNeed {
  /** The default is any of the three. */
  as?: Standing[];
  /** Refuse unless a concierge is at work on it. */
  working?: boolean;
  /** Refuse unless its package is `full`. */
  full?: boolean;
}

export type StoodRequest = RequestRow & { standing: Standing };

export const requestEnded = (): Refusal => conflict('ended', 'This concierge request has ended');

/** The request and the person's standing in it, or a refusal. For a write, use `lockRequest`. */
export async function requireStanding(
  db: Db,
  requestId: string,
  userId: string,
  { as, working, full }: RequestNeed = {},
): Promise<StoodRequest> {
  const [found] = await db
    .select({ ...getTableColumns(conciergeRequests), standing: standingColumn(userId) })
    .from(conciergeRequests)
    .where(eq(conciergeRequests.id, requestId));
  if (!found) throw notFound('that concierge request');
  const { standing, status } = found;
  if (!standing) throw forbidden("You aren't part of this concierge request", 'outside_request');
  if (as && !as.includes(standing))
    throw forbidden(`Only the ${as.join(' or the ')} can do this`, 'wrong_standing');
  if (full && found.package !== 'full')
    throw forbidden(
      'Offers, the lease review and the move-in list come with the full package',
      'not_in_package',
    );
  if (working && !isWorking(status))
    throw isOpen(status) ? conflict('not_assigned', 'No concierge has been assigned yet') : requestEnded();
  return { ...found, standing };
}

/** The request, locked until the commit, whoever is asking. */
export async function holdRequest(tx: Db, requestId: string): Promise<RequestRow> {
  const [request] = await tx
    .select()
    .from(conciergeRequests)
    .where(eq(conciergeRequests.id, requestId))
    .for('no key update');
  if (!request) throw notFound('that concierge request');
  return request;
}

/** As `requireStanding`, holding the request's lock so that no refund or reassignment slips in between. */
export async function lockRequest(
  tx: Db,
  requestId: string,
  userId: string,
  need?: RequestNeed,
): Promise<StoodRequest> {
  await holdRequest(tx, requestId);
  return requireStanding(tx, requestId, userId, need);
}

/** The requests whose concierge reads this search now, oldest first. */
export function workingRequestsOn(db: Db, searchId: string): Promise<RequestRow[]> {
  return db
    .select(getTableColumns(conciergeRequests))
    .from(conciergeShares)
    .innerJoin(conciergeRequests, eq(conciergeRequests.id, conciergeShares.requestId))
    .where(
      and(eq(conciergeShares.searchId, searchId), eq(conciergeShares.status, 'shared'), requestIsWorking),
    )
    .orderBy(asc(conciergeRequests.createdAt));
}

/** The request under which a concierge reads a search. */
export const workingRequestFor = async (
  db: Db,
  conciergeId: string,
  searchId: string,
): Promise<RequestRow | undefined> =>
  (await workingRequestsOn(db, searchId)).find((request) => request.conciergeId === conciergeId);

export async function sharedSearchIds(db: Db, requestId: string): Promise<string[]> {
  const shares = await db
    .select({ searchId: conciergeShares.searchId })
    .from(conciergeShares)
    .where(and(eq(conciergeShares.requestId, requestId), eq(conciergeShares.status, 'shared')))
    .orderBy(asc(conciergeShares.createdAt));
  return shares.map(({ searchId }) => searchId);
}

/** Everyone with a standing in the request. */
export async function followersOf(db: Db, request: RequestRow): Promise<string[]> {
  const guests = await db
    .select({ userId: conciergeGuests.userId })
    .from(conciergeGuests)
    .where(eq(conciergeGuests.requestId, request.id));
  const concierge = isWorking(request.status) && request.conciergeId ? [request.conciergeId] : [];
  return [request.userId, ...concierge, ...guests.map(({ userId }) => userId)];
}
