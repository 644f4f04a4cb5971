import { and, eq, inArray, or } from 'drizzle-orm';
import { isCancellable, isOpen, isWorking } from '#domain/concierge/request';
import { screenLinks } from '#domain/links';
import { recordActivity } from '../notifications/record';
import { NOW } from '../platform/database/columns';
import { conflict } from '../platform/refusal';
import type { Work } from '../platform/work';
import { releaseClients, tellDesks } from './assignment';
import { moveRequest, notifyClient, tellTribe } from './changes';
import { oweRefunds } from './payments/ledger';
import { holdRequest, lockRequest } from './standing';
import {
  cityRequests,
  conciergeGuests,
  conciergeMessages,
  conciergeNotes,
  conciergeReads,
  conciergeRequests,
  conciergeShares,
  moveInTasks,
  type RequestRow,
} from './tables';

/** Ends a locked, open request, and with it the concierge's access. */
async function endRequest(
  work: Work,
  request: RequestRow,
  status: 'completed' | 'cancelled',
  actorId?: string,
): Promise<void> {
  const { id, conciergeId } = request;
  await moveRequest(work, request, { status, endedAt: NOW, waitingSince: null });
  const unanswered = await work.tx
    .delete(conciergeShares)
    .where(and(eq(conciergeShares.requestId, id), eq(conciergeShares.status, 'asked')))
    .returning();
  for (const { searchId } of unanswered) await tellTribe(work, searchId, null);
  if (request.status === 'paid') await tellDesks(work);
  if (conciergeId && isWorking(request.status) && actorId !== conciergeId)
    await recordActivity(work, {
      kind: 'concierge',
      text: `A client's request in ${request.city} was ${status}`,
      link: screenLinks.deskClients(),
      userIds: [conciergeId],
    });
  await work.raise('concierge.ended', { requestId: id });
}

/** The status is `cancelled` at once, and `refunded` only when the gateway says that the money has gone back. */
export async function cancelRequest(work: Work, requestId: string, userId: string): Promise<void> {
  const request = await lockRequest(work.tx, requestId, userId, { as: ['client'] });
  if (request.status === 'cancelled' || request.status === 'refunded') return;
  if (!isCancellable(request.status))
    throw conflict('work_started', "Your concierge has started work, so this can't be cancelled in the app");
  await endRequest(work, request, 'cancelled', userId);
  await oweRefunds(work, requestId);
}

/** The operator may refund in any paid state, and again after the gateway declined to. */
export async function refundRequest(work: Work, requestId: string): Promise<void> {
  const request = await holdRequest(work.tx, requestId);
  if (!request.paymentRef)
    throw conflict('not_paid', "This request hasn't been paid for, so there is nothing to refund");
  if (isOpen(request.status)) await endRequest(work, request, 'cancelled');
  await oweRefunds(work, requestId);
}

export async function completeRequest(work: Work, requestId: string, userId: string): Promise<void> {
  const request = await lockRequest(work.tx, requestId, userId, {
    as: ['client', 'concierge'],
    working: true,
  });
  if (request.status !== 'active')
    throw conflict('no_work_yet', 'No work has been done yet, so there is nothing to complete');
  await endRequest(work, request, 'completed', userId);
  await notifyClient(work, request, 'Your concierge has marked the job as complete', userId);
}

/**
 * Removes what a deleted account leaves here. A request that could be cancelled is refunded, and every request keeps
 * its amount, date and reference. Returns the ids of the person's requests.
 */
export async function forgetPerson(work: Work, userId: string): Promise<string[]> {
  const { tx } = work;
  await releaseClients(work, userId);
  const theirs = eq(conciergeRequests.userId, userId);
  const requests = await tx.select().from(conciergeRequests).where(theirs).for('no key update');
  for (const request of requests.filter(({ status }) => isOpen(status))) {
    await endRequest(work, request, 'cancelled', userId);
    if (isCancellable(request.status)) await oweRefunds(work, request.id);
  }
  const ids = requests.map(({ id }) => id);
  await tx.update(conciergeRequests).set({ brief: null, tenancyStart: null }).where(theirs);
  for (const [table, person] of [
    [conciergeMessages, conciergeMessages.senderId],
    [conciergeNotes, conciergeNotes.authorId],
    [conciergeReads, conciergeReads.userId],
    [conciergeGuests, conciergeGuests.userId],
  ] as const)
    await tx.delete(table).where(or(eq(person, userId), inArray(table.requestId, ids)));
  for (const table of [conciergeShares, moveInTasks])
    await tx.delete(table).where(inArray(table.requestId, ids));
  await tx.delete(cityRequests).where(eq(cityRequests.userId, userId));
  return ids;
}
