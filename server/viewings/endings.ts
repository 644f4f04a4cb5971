import { and, eq, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { MINUTE_MS } from '#domain/time';
import { VIEWING_MINUTES } from '#domain/viewings/viewing';
import { properties } from '../listings/tables';
import { NOW } from '../platform/database/columns';
import type { Work } from '../platform/work';
import { searchReaders } from '../tribes/access';
import { announceViewing, postViewingCard, type ViewingRow } from './announce';
import { CONCIERGE_GONE, homeFacts } from './homes';
import { isOpen } from './shape';
import { viewings, viewingSlots } from './tables';

/** The update claims its rows, so with several servers each viewing is announced once. */
async function endViewings(
  work: Work,
  which: SQL | undefined,
  ending: Pick<ViewingRow, 'status'> & { reason?: string },
): Promise<void> {
  const ended = await work.tx
    .update(viewings)
    .set({ ...ending, updatedAt: NOW })
    .where(and(isOpen, which))
    .returning();
  if (ended.length === 0) return;
  const ids = [...new Set(ended.map(({ propertyId }) => propertyId))];
  const homes = await work.tx.select(homeFacts).from(properties).where(inArray(properties.id, ids));
  for (const home of homes)
    for (const viewing of ended.filter(({ propertyId }) => propertyId === home.id)) {
      await announceViewing(work, { viewing, home });
      await postViewingCard(work, { viewing, home });
    }
}

export const cancelViewings = (work: Work, which: SQL | undefined, reason: string): Promise<void> =>
  endViewings(work, which, { status: 'cancelled', reason });

/** Cancels requests whose times have all passed. */
export function lapseRequests(work: Work, which?: SQL): Promise<void> {
  const now = new Date().toISOString();
  const passed = sql`${viewings.slot} <= ${now} and (${viewings.slots} ->> -1)::timestamptz <= ${now}`;
  return cancelViewings(
    work,
    and(which, eq(viewings.status, 'pending'), passed),
    'The times passed with no answer from the agent',
  );
}

/** What the passing of time does: viewings end, requests lapse, and old slots go. */
export async function catchUpWithClock(work: Work): Promise<void> {
  const begunBy = new Date(Date.now() - VIEWING_MINUTES * MINUTE_MS).toISOString();
  await endViewings(work, and(eq(viewings.status, 'confirmed'), lte(viewings.slot, begunBy)), {
    status: 'done',
  });
  await lapseRequests(work);
  await work.tx.delete(viewingSlots).where(lte(viewingSlots.startsAt, begunBy));
}

const reads = (who: SQL): SQL => sql`exists (select from ${searchReaders}
  where ${searchReaders.searchId} = ${viewings.searchId} and ${searchReaders.userId} = ${who})`;

/** Open viewings that name someone who can no longer read the search. */
const leftBy = (userId: string): SQL | undefined =>
  and(isOpen, sql`${userId} = any(${viewings.attendeeIds}) and not ${reads(sql`${userId}`)}`);

/** A client's new concierge goes in place of the last one. */
export async function handOverViewings(
  work: Work,
  searchIds: string[],
  from: string,
  to: string,
): Promise<void> {
  const others = sql`array_remove(${viewings.attendeeIds}, ${to}::uuid)`;
  await work.tx
    .update(viewings)
    .set({ attendeeIds: sql`array_replace(${others}, ${from}::uuid, ${to}::uuid)`, updatedAt: NOW })
    .where(and(inArray(viewings.searchId, searchIds), leftBy(from)));
}

/** A concierge has stopped working on these searches, and nobody takes over. */
export async function dropConcierge(work: Work, searchIds: string[], conciergeId: string): Promise<void> {
  const within = inArray(viewings.searchId, searchIds);
  await dropAttendee(work, conciergeId, within);
  await cancelUnanswerable(work, within);
}

/** Someone has lost access. The agent is spared any of their viewings that nobody else is going to. */
export async function dropAttendee(work: Work, userId: string, within: SQL): Promise<void> {
  const theirs = and(within, leftBy(userId));
  const alone = sql`not ${reads(sql`any(${viewings.attendeeIds})`)}`;
  await cancelViewings(work, and(theirs, alone), 'Nobody was left to go');
  await work.tx
    .update(viewings)
    .set({ attendeeIds: sql`array_remove(${viewings.attendeeIds}, ${userId}::uuid)` })
    .where(theirs);
}

/** Requests for homes found elsewhere, in searches that no longer have a concierge to record the answer. */
function cancelUnanswerable(work: Work, within: SQL): Promise<void> {
  const orphaned = sql`exists (select from ${properties}
      where ${properties.id} = ${viewings.propertyId} and ${properties.privateSearchId} is not null)
    and not exists (select from ${searchReaders}
      where ${searchReaders.searchId} = ${viewings.searchId} and ${searchReaders.access} = 'concierge')`;
  return cancelViewings(work, and(within, eq(viewings.status, 'pending'), orphaned), CONCIERGE_GONE);
}

/** Removes what someone wrote: their notes to agents, or their reasons for declining. */
export async function forgetNotesOf(work: Work, userId: string): Promise<void> {
  const theirHomes = work.tx
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.agentId, userId));
  await work.tx
    .update(viewings)
    .set({ reason: null })
    .where(and(eq(viewings.status, 'declined'), inArray(viewings.propertyId, theirHomes)));
  await work.tx
    .update(viewings)
    .set({ note: null })
    .where(and(eq(viewings.requesterId, userId), isNotNull(viewings.note)));
}
