import { and, asc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { sharingApi } from '#domain/concierge/api';
import { HIRED_STATUSES, isHired, isOpen, isWorking, type ShareEnding } from '#domain/concierge/request';
import { screenLinks } from '#domain/links';
import { users } from '../accounts/tables';
import type { Topic } from '../context';
import { searches } from '../matching/tables';
import { recordActivity } from '../notifications/record';
import { forbidden } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockSearch, requireAccess, type SearchRow } from '../tribes/access';
import { dropConcierge } from '../viewings/endings';
import { notifyClient, tellFollowers, tellTribe } from './changes';
import { personColumn } from './reading';
import { holdRequest, requestEnded, standingColumn } from './standing';
import { conciergeRequests, conciergeShares, type RequestRow } from './tables';

const theShare = (requestId: string, searchId: string): SQL | undefined =>
  and(eq(conciergeShares.requestId, requestId), eq(conciergeShares.searchId, searchId));
const isCurrent = ne(conciergeShares.status, 'withdrawn');

/** Asks owners once the request is paid for, and tells tribes once a concierge reads their search. */
export async function announceShares(work: Work, request: RequestRow, onlySearchId?: string): Promise<void> {
  if (!isHired(request.status)) return;
  const shares = await work.tx
    .select({
      searchId: searches.id,
      ownerId: searches.ownerId,
      status: conciergeShares.status,
      client: users.displayName,
    })
    .from(conciergeShares)
    .innerJoin(searches, eq(searches.id, conciergeShares.searchId))
    .innerJoin(users, eq(users.id, request.userId))
    .where(
      and(
        onlySearchId ? theShare(request.id, onlySearchId) : eq(conciergeShares.requestId, request.id),
        isCurrent,
      ),
    );
  for (const { searchId, ownerId, status, client } of shares) {
    await tellTribe(work, searchId, null);
    const news = {
      kind: 'concierge',
      searchId,
      actorId: request.userId,
      mergeKey: `share:${request.id}:${searchId}`,
    } as const;
    if (status === 'asked')
      await recordActivity(work, {
        ...news,
        text: `${client} asks you to share your search with their concierge`,
        link: screenLinks.tribe(searchId),
        userIds: [ownerId],
      });
    else if (isWorking(request.status))
      await recordActivity(work, {
        ...news,
        text: `${client}'s concierge can now read the search, with its ratings`,
        link: screenLinks.shortlist(searchId),
      });
  }
}

/** The client offers a locked search to a locked request. It is shared if they own it; otherwise its owner is asked. */
export async function offerSearch(work: Work, request: RequestRow, search: SearchRow): Promise<void> {
  const status = search.ownerId === request.userId ? 'shared' : 'asked';
  const changed = await work.tx
    .insert(conciergeShares)
    .values({ requestId: request.id, searchId: search.id, status })
    .onConflictDoUpdate({
      target: [conciergeShares.requestId, conciergeShares.searchId],
      set: { status, ending: null },
      setWhere: eq(conciergeShares.status, 'withdrawn'),
    })
    .returning();
  if (changed.length === 0) return;
  await announceShares(work, request, search.id);
  await tellFollowers(work, request);
}

async function agreeToShare(work: Work, request: RequestRow, search: SearchRow): Promise<void> {
  const [share] = await work.tx
    .select()
    .from(conciergeShares)
    .where(and(theShare(request.id, search.id), isCurrent));
  if (!share || search.ownerId === request.userId)
    throw forbidden("You haven't been asked to share this search");
  if (share.status === 'shared') return;
  await work.tx.update(conciergeShares).set({ status: 'shared' }).where(theShare(request.id, search.id));
  await announceShares(work, request, search.id);
  await notifyClient(work, request, 'The search is now shared with your concierge', search.ownerId);
  await tellFollowers(work, request);
}

/** Ends a search's shares: all of them, or those of the requests that match `only`. */
export async function endShares(
  work: Work,
  searchId: string,
  ending: ShareEnding,
  { only, actorId }: { only?: SQL; actorId?: string } = {},
): Promise<void> {
  const shares = await work.tx
    .select({ request: conciergeRequests, status: conciergeShares.status })
    .from(conciergeShares)
    .innerJoin(conciergeRequests, eq(conciergeRequests.id, conciergeShares.requestId))
    .where(and(eq(conciergeShares.searchId, searchId), isCurrent, only))
    .for('no key update');
  for (const { request, status } of shares) {
    await work.tx
      .update(conciergeShares)
      .set({ status: 'withdrawn', ending })
      .where(theShare(request.id, searchId));
    if (!isOpen(request.status)) continue;
    const reader = status === 'shared' && isWorking(request.status) ? request.conciergeId : null;
    await tellTribe(work, searchId, reader);
    // Archiving cancels every viewing, with a reason of its own.
    if (reader && ending !== 'archived') await dropConcierge(work, [searchId], reader);
    await tellFollowers(work, request);
    if (isHired(request.status) && ending !== 'client_left')
      await notifyClient(
        work,
        request,
        `The search ${status === 'shared' ? 'is no longer' : 'will not be'} shared with your concierge`,
        actorId,
      );
  }
}

export const shareRoutes =
  (checkServed: (search: SearchRow) => void): Topic =>
  (context, route) => {
    const decide = (
      { id, searchId }: { id: string; searchId: string },
      userId: string,
      step: (work: Work, request: RequestRow, search: SearchRow) => Promise<void>,
    ): Promise<void> =>
      context.write(async (work) => {
        const search = await lockSearch(work.tx, searchId, userId, { as: 'member' });
        const request = await holdRequest(work.tx, id);
        if (userId !== request.userId && userId !== search.ownerId)
          throw forbidden("Only the client or the search's owner can do this", 'owner_only');
        await step(work, request, search);
      });

    route(sharingApi.share, ({ params, caller }) =>
      decide(params, caller.id, async (work, request, search) => {
        if (!isOpen(request.status)) throw requestEnded();
        checkServed(search);
        await (caller.id === request.userId ? offerSearch : agreeToShare)(work, request, search);
      }),
    );
    route(sharingApi.withdraw, ({ params, caller }) =>
      decide(params, caller.id, (work, { id }, search) =>
        endShares(work, search.id, 'withdrawn', { only: eq(conciergeRequests.id, id), actorId: caller.id }),
      ),
    );
    route(sharingApi.onSearch, async ({ params, caller }) => {
      const { ownerId } = await requireAccess(context.db, params.id, caller.id);
      const items = await context.db
        .select({
          requestId: conciergeRequests.id,
          status: sql<'asked' | 'shared'>`${conciergeShares.status}`,
          client: personColumn(conciergeRequests.userId),
          concierge: personColumn(conciergeRequests.conciergeId),
          following: sql<boolean>`${standingColumn(caller.id)} is not null`,
        })
        .from(conciergeShares)
        .innerJoin(conciergeRequests, eq(conciergeRequests.id, conciergeShares.requestId))
        .where(
          and(
            eq(conciergeShares.searchId, params.id),
            isCurrent,
            inArray(conciergeRequests.status, HIRED_STATUSES),
          ),
        )
        .orderBy(asc(conciergeShares.createdAt));
      return { ownerId, items };
    });
  };
