import { and, eq, type SQL } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { isHired } from '#domain/concierge/request';
import { screenLinks } from '#domain/links';
import { users } from '../accounts/tables';
import { holdAccount, isInGoodStanding } from '../accounts/users';
import { recordActivity } from '../notifications/record';
import { NOW } from '../platform/database/columns';
import { conflict, forbidden } from '../platform/refusal';
import type { Work } from '../platform/work';
import { dropConcierge, handOverViewings } from '../viewings/endings';
import { stillWaiting } from './cards';
import { moveRequest, notifyClient } from './changes';
import { startMoveInList } from './moveIn';
import { announceShares } from './shares';
import { holdRequest, requestEnded, requestIsWorking, sharedSearchIds } from './standing';
import { conciergeAssignments, conciergeRequests, type RequestRow } from './tables';

/** Has every concierge's queue read again, and with `news` tells them of an arrival. */
export async function tellDesks(work: Work, news?: string): Promise<void> {
  const staff = await work.tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'concierge'), isInGoodStanding));
  const userIds = staff.map(({ id }) => id);
  work.tell({ userIds }, { type: 'concierge.updated' });
  if (news)
    await recordActivity(work, {
      kind: 'concierge',
      text: news,
      link: screenLinks.deskQueue(),
      userIds,
      mergeKey: 'desk-queue',
    });
}

const arrivalIn = ({ city }: RequestRow): string => `A client in ${city} is waiting in the queue`;

/** A locked request has been paid for. */
export async function joinQueue(
  work: Work,
  request: RequestRow,
  receipt: { paymentRef: string | null; paidAt: SQL },
): Promise<void> {
  const paid = await moveRequest(work, request, { ...receipt, status: 'paid', waitingSince: NOW });
  await startMoveInList(work, paid);
  await announceShares(work, paid);
  await tellDesks(work, arrivalIn(paid));
}

/** A concierge may claim only from the queue. The operator may also take a client from another concierge. */
export async function assignConcierge(
  work: Work,
  requestId: string,
  concierge: Person,
  cause: 'claimed' | 'assigned',
): Promise<void> {
  await holdAccount(work.tx, concierge.id);
  const request = await holdRequest(work.tx, requestId);
  const { status, conciergeId } = request;
  if (status === 'awaiting_payment') throw conflict('not_paid', "This request hasn't been paid for");
  if (!isHired(status)) throw requestEnded();
  if (request.userId === concierge.id) throw forbidden("A concierge can't be their own client");
  if (conciergeId === concierge.id) return;
  if (conciergeId && cause === 'claimed')
    throw conflict('already_claimed', 'Another concierge has taken this client');

  await work.tx.insert(conciergeAssignments).values({ requestId, conciergeId: concierge.id, cause });
  const assigned = await moveRequest(work, request, {
    conciergeId: concierge.id,
    status: status === 'paid' ? 'assigned' : status,
    waitingSince: stillWaiting,
  });
  if (conciergeId)
    await handOverViewings(work, await sharedSearchIds(work.tx, requestId), conciergeId, concierge.id);
  await notifyClient(work, assigned, `${concierge.displayName} is now your concierge`, concierge.id);
  await announceShares(work, assigned);
  await tellDesks(work);
  if (cause === 'assigned')
    await recordActivity(work, {
      kind: 'concierge',
      text: `You have been given a client in ${request.city}`,
      link: screenLinks.deskClient(requestId),
      userIds: [concierge.id],
    });
}

/** Puts a departing concierge's clients back in the queue, where their payment date keeps them near the front. */
export async function releaseClients(work: Work, conciergeId: string): Promise<void> {
  const clients = await work.tx
    .select()
    .from(conciergeRequests)
    .where(and(eq(conciergeRequests.conciergeId, conciergeId), requestIsWorking))
    .for('no key update');
  for (const request of clients) {
    await work.tx
      .insert(conciergeAssignments)
      .values({ requestId: request.id, conciergeId, cause: 'released' });
    await moveRequest(work, request, { conciergeId: null, status: 'paid', waitingSince: stillWaiting });
    await dropConcierge(work, await sharedSearchIds(work.tx, request.id), conciergeId);
    await notifyClient(work, request, "Your concierge has left. We're finding you another");
  }
  if (clients.length > 0) await tellDesks(work, arrivalIn(clients[0]));
}
