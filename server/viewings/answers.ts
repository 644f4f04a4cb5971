import { eq } from 'drizzle-orm';
import type { SearchAccess } from '#domain/searches/search';
import { inUtc, isOpenViewing } from '#domain/viewings/viewing';
import { properties } from '../listings/tables';
import { NOW } from '../platform/database/columns';
import { isUniqueViolation } from '../platform/database/errors';
import type { Db } from '../platform/database/types';
import { conflict, forbidden, invalid, notFound } from '../platform/refusal';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { accessColumn } from '../tribes/access';
import {
  announceViewing,
  postViewingCard,
  signalViewing,
  type ViewingChange,
  type ViewingRow,
} from './announce';
import { checkAttendees } from './booking';
import { agentsOf, homeFacts } from './homes';
import type { Side } from './shape';
import { viewings } from './tables';

/** A viewing, and how the caller stands to it. */
export interface Held extends ViewingChange {
  actor: Caller;
  side: Side;
  access: SearchAccess | null;
}

export async function findViewing(db: Db, id: string, actor: Caller): Promise<Held> {
  const [found] = await db
    .select({ viewing: viewings, home: homeFacts, access: accessColumn(viewings.searchId, actor.id) })
    .from(viewings)
    .innerJoin(properties, eq(properties.id, viewings.propertyId))
    .where(eq(viewings.id, id));
  if (!found) throw notFound('that viewing');
  if (found.access) return { ...found, actor, side: 'tribe' };
  if (agentsOf(found.home).includes(actor.id)) return { ...found, actor, side: 'agent' };
  throw forbidden("That viewing isn't yours");
}

export async function lockViewing(tx: Db, id: string, actor: Caller): Promise<Held> {
  await tx.select({ id: viewings.id }).from(viewings).where(eq(viewings.id, id)).for('no key update');
  return findViewing(tx, id, actor);
}

function requireAgentSide({ side, home, access }: Held): void {
  if (side !== 'agent' && !(home.privateSearchId && access === 'concierge'))
    throw forbidden("Only the home's agent can answer a viewing request");
}

const tooLate = ({ status }: ViewingRow): Error =>
  conflict('wrong_status', `This viewing is already ${status}`);

async function changeStatus(work: Work, held: Held, changes: Partial<ViewingRow>): Promise<void> {
  const [viewing] = await work.tx
    .update(viewings)
    .set({ ...changes, updatedAt: NOW })
    .where(eq(viewings.id, held.viewing.id))
    .returning();
  await announceViewing(work, { ...held, viewing });
  await postViewingCard(work, { ...held, viewing });
}

export async function confirmViewing(work: Work, held: Held, time: string): Promise<void> {
  const { viewing } = held;
  const slot = inUtc(time);
  requireAgentSide(held);
  if (viewing.status === 'confirmed' && viewing.slot === slot) return;
  if (viewing.status !== 'pending') throw tooLate(viewing);
  if (!viewing.slots.includes(slot)) throw invalid('slot', 'Confirm one of the times that were asked for');
  if (Date.parse(slot) <= Date.now()) throw invalid('slot', 'That time has passed');
  await changeStatus(work, held, { status: 'confirmed', slot }).catch((error: unknown) => {
    throw isUniqueViolation(error, 'viewings_one_per_slot')
      ? conflict('slot_taken', 'Another viewing of this home is confirmed for that time')
      : error;
  });
}

export async function declineViewing(work: Work, held: Held, reason: string): Promise<void> {
  requireAgentSide(held);
  if (held.viewing.status !== 'pending') throw tooLate(held.viewing);
  await changeStatus(work, held, { status: 'declined', reason });
}

export async function cancelViewing(work: Work, held: Held): Promise<void> {
  const { viewing, side, access } = held;
  if (viewing.status === 'cancelled') return;
  if (!isOpenViewing(viewing)) throw tooLate(viewing);
  if (side === 'agent' && viewing.status === 'pending')
    throw forbidden('Decline the request, with a reason', 'decline_instead');
  const who = side === 'agent' ? 'agent' : access === 'concierge' ? 'concierge' : 'tribe';
  await changeStatus(work, held, { status: 'cancelled', reason: `Cancelled by the ${who}` });
}

export async function finishViewing(work: Work, held: Held): Promise<void> {
  const { status, slot } = held.viewing;
  if (status === 'done') return;
  if (status !== 'confirmed') throw conflict('wrong_status', `This viewing is ${status}, not confirmed`);
  if (Date.parse(slot) > Date.now()) throw conflict('too_early', "This viewing hasn't begun yet");
  await changeStatus(work, held, { status: 'done' });
}

export async function setAttendees(work: Work, held: Held, ids: string[]): Promise<void> {
  if (!isOpenViewing(held.viewing)) throw tooLate(held.viewing);
  const attendeeIds = await checkAttendees(work.tx, held.viewing.searchId, ids);
  await work.tx.update(viewings).set({ attendeeIds, updatedAt: NOW }).where(eq(viewings.id, held.viewing.id));
  signalViewing(work, held);
}
