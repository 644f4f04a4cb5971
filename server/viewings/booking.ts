import { and, eq } from 'drizzle-orm';
import type { TravelMode } from '#domain/searches/search';
import { distinctTimes, type ViewingRequest } from '#domain/viewings/viewing';
import { conflict, invalid } from '../platform/refusal';
import type { Caller } from '../platform/route';
import type { Db } from '../platform/database/types';
import type { Work } from '../platform/work';
import { requireHome } from '../listings/visibility';
import { lockSearch, readersOf } from '../tribes/access';
import { announceViewing, type ViewingChange, type ViewingRow } from './announce';
import { lapseRequests } from './endings';
import type { HomeFacts } from './homes';
import { isOfferedAndTaken } from './slots';
import { viewings } from './tables';

export interface ViewingOrder extends Omit<ViewingRequest, 'propertyId' | 'slots'> {
  stops: Pick<ViewingRequest, 'propertyId' | 'slots'>[];
  travelMode?: TravelMode;
}

export async function checkAttendees(db: Db, searchId: string, attendeeIds: string[]): Promise<string[]> {
  const readers = await readersOf(db, searchId);
  if (!attendeeIds.every((id) => readers.includes(id)))
    throw invalid('attendeeIds', 'Only the tribe and its concierge can be named as going');
  return [...new Set(attendeeIds)];
}

async function insertRequest(
  work: Work,
  home: HomeFacts,
  values: Omit<typeof viewings.$inferInsert, 'slot' | 'propertyId'>,
): Promise<ViewingRow> {
  const { searchId, slots } = values;
  // A request whose times have all passed must not block a new one while it waits to be tidied away.
  await lapseRequests(work, and(eq(viewings.searchId, searchId), eq(viewings.propertyId, home.id)));
  const [viewing] = await work.tx
    .insert(viewings)
    .values({ ...values, propertyId: home.id, slot: slots[0] })
    .onConflictDoNothing()
    .returning();
  if (!viewing)
    throw conflict(
      'duplicate_viewing',
      `Your tribe is already waiting to hear about the home in ${home.area}`,
    );
  if (slots.length === 1 && (await isOfferedAndTaken(work.tx, home.id, slots[0])))
    throw conflict('slot_taken', `That slot in ${home.area} has just been taken. Choose another`);
  return viewing;
}

/** Requests a viewing of each stop: all of them, or none. */
export async function bookViewings(
  work: Work,
  caller: Caller,
  booking: ViewingOrder,
): Promise<ViewingChange[]> {
  const { searchId, stops, travelMode } = booking;
  await lockSearch(work.tx, searchId, caller.id);
  const attendeeIds = await checkAttendees(work.tx, searchId, booking.attendeeIds ?? [caller.id]);
  const shared = { searchId, attendeeIds, travelMode, requesterId: caller.id, note: booking.note || null };
  const booked: ViewingChange[] = [];
  for (const { propertyId, slots } of stops) {
    const home = await requireHome(work.tx, propertyId, caller.id, { searchId, available: true });
    const viewing = await insertRequest(work, home, { ...shared, slots: distinctTimes(slots) });
    const change = { viewing, home, actor: caller };
    await announceViewing(work, change);
    booked.push(change);
  }
  return booked;
}
