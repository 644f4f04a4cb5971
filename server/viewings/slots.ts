import { and, asc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { distinctTimes, VIEWING_LIMITS, VIEWING_MINUTES, type OfferedSlot } from '#domain/viewings/viewing';
import { properties } from '../listings/tables';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { forbidden, invalid, notFound } from '../platform/refusal';
import type { Caller } from '../platform/route';
import { accessColumn } from '../tribes/access';
import { viewingSlots } from './tables';

const LENGTH = sql.raw(`interval '${VIEWING_MINUTES} minutes'`);

/** A confirmed viewing of the home overlaps one that would start then. */
export const overlapsViewing = (
  propertyId: PgColumn,
  start: PgColumn | SQL,
): SQL => sql`exists (select from viewings held
  where held.property_id = ${propertyId} and held.status in ('confirmed', 'done')
  and held.slot > ${start} - ${LENGTH} and held.slot < ${start} + ${LENGTH})`;

const taken = subquery<boolean>(overlapsViewing(viewingSlots.propertyId, viewingSlots.startsAt));

const upcoming = (): SQL => gt(viewingSlots.startsAt, new Date().toISOString());

export const isOfferedAndTaken = async (db: Db, propertyId: string, slot: string): Promise<boolean> =>
  (await db.$count(
    viewingSlots,
    and(eq(viewingSlots.propertyId, propertyId), eq(viewingSlots.startsAt, slot), taken),
  )) > 0;

/** Future slots of these homes, soonest first. */
export const slotsOf = (db: Db, propertyIds: string[]): Promise<(OfferedSlot & { propertyId: string })[]> =>
  db
    .select({
      id: viewingSlots.id,
      propertyId: viewingSlots.propertyId,
      startsAt: viewingSlots.startsAt,
      taken,
    })
    .from(viewingSlots)
    .where(and(inArray(viewingSlots.propertyId, propertyIds), upcoming()))
    .orderBy(asc(viewingSlots.startsAt));

/** Whether the caller keeps the home's diary. It refuses anyone who may not see the home. */
async function keepsDiary(db: Db, propertyId: string, caller: Caller): Promise<boolean> {
  const { agentId, privateSearchId, publishedAt } = properties;
  const [home] = await db
    .select({ agentId, privateSearchId, publishedAt, access: accessColumn(privateSearchId, caller.id) })
    .from(properties)
    .where(eq(properties.id, propertyId));
  if (home?.privateSearchId && home.access) return home.access === 'concierge';
  if (!home || home.privateSearchId) throw notFound('that home');
  if (home.agentId === caller.id) return true;
  if (!home.publishedAt) throw notFound('that home');
  return false;
}

async function requireDiary(db: Db, propertyId: string, caller: Caller): Promise<void> {
  if (!(await keepsDiary(db, propertyId, caller)))
    throw forbidden("Only the home's agent can change its slots");
}

export async function listSlots(db: Db, propertyId: string, caller: Caller): Promise<OfferedSlot[]> {
  const keeper = await keepsDiary(db, propertyId, caller);
  return (await slotsOf(db, [propertyId])).filter((slot) => keeper || !slot.taken);
}

export async function offerSlots(
  tx: Db,
  propertyId: string,
  caller: Caller,
  times: string[],
): Promise<OfferedSlot[]> {
  await requireDiary(tx, propertyId, caller);
  await tx
    .insert(viewingSlots)
    .values(distinctTimes(times).map((startsAt) => ({ propertyId, startsAt })))
    .onConflictDoNothing();
  const slots = await slotsOf(tx, [propertyId]);
  if (slots.length > VIEWING_LIMITS.offeredSlots)
    throw invalid('slots', `A home takes up to ${VIEWING_LIMITS.offeredSlots} slots. Remove some first`);
  return slots;
}

export async function withdrawSlot(
  tx: Db,
  propertyId: string,
  caller: Caller,
  slotId: string,
): Promise<void> {
  await requireDiary(tx, propertyId, caller);
  await tx
    .delete(viewingSlots)
    .where(and(eq(viewingSlots.id, slotId), eq(viewingSlots.propertyId, propertyId)));
}
