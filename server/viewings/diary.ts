import { and, asc, desc, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { MAX_PAGE_SIZE } from '#domain/fields';
import { screenLinks } from '#domain/links';
import { addDays, formatLongDay, ukDay, ukMidnight } from '#domain/time';
import { diaryApi, type ClientHome, type Diary } from '#domain/viewings/deskApi';
import { countOf } from '#domain/words';
import { users } from '../accounts/tables';
import { dueDatesFor } from '../concierge/moveIn';
import { requestIsWorking, requireStanding, sharedSearchIds } from '../concierge/standing';
import { conciergeRequests, conciergeShares } from '../concierge/tables';
import type { Topic } from '../context';
import { homeColumns } from '../listings/homeShape';
import { properties } from '../listings/tables';
import type { Db } from '../platform/database/types';
import { invalid } from '../platform/refusal';
import { shortlistItems } from '../tribes/tables';
import { postToThreads } from './announce';
import { bookViewings } from './booking';
import { viewingStatusColumn, yoursColumn } from './progress';
import { selectViewings } from './shape';
import { slotsOf } from './slots';
import { viewingReports, viewings } from './tables';

/** More than anyone could attend in the longest span, so it bounds the answer without cutting a real diary short. */
const MAX_DIARY_VIEWINGS = 1000;
/** How long a viewing that the concierge went to stays in view while it has no report. */
const REPORT_DAYS = 7;
const LONG_AGO = '2000-01-01';

async function diaryOf(db: Db, conciergeId: string, from: string, days: number): Promise<Diary> {
  const clients = await db
    .select({
      searchId: conciergeShares.searchId,
      requestId: conciergeRequests.id,
      clientName: users.displayName,
    })
    .from(conciergeRequests)
    .innerJoin(conciergeShares, eq(conciergeShares.requestId, conciergeRequests.id))
    .innerJoin(users, eq(users.id, conciergeRequests.userId))
    .where(
      and(
        eq(conciergeRequests.conciergeId, conciergeId),
        requestIsWorking,
        eq(conciergeShares.status, 'shared'),
      ),
    );
  const clientOf = new Map(clients.map((client) => [client.searchId, client]));
  const lastDay = addDays(from, days - 1);
  const latestTime = sql`case when ${viewings.status} = 'pending'
    then (${viewings.slots} ->> -1)::timestamptz else ${viewings.slot} end`;
  const holdsToday = from <= ukDay() && ukDay() <= lastDay;
  const reportOwed = sql`${viewings.status} = 'done' and ${conciergeId} = any(${viewings.attendeeIds})
    and ${viewings.slot} >= ${ukMidnight(addDays(ukDay(), -REPORT_DAYS))}
    and not exists (select from ${viewingReports} where ${viewingReports.viewingId} = ${viewings.id})`;
  const found = await selectViewings(db, 'tribe', {
    where: and(
      inArray(viewings.searchId, [...clientOf.keys()]),
      inArray(viewings.status, ['pending', 'confirmed', 'done']),
      lt(viewings.slot, ukMidnight(addDays(from, days))),
      or(sql`${latestTime} >= ${ukMidnight(from)}`, holdsToday ? reportOwed : undefined),
    ),
    orderBy: [asc(viewings.slot), asc(viewings.id)],
    limit: MAX_DIARY_VIEWINGS,
  });
  return {
    viewings: found.map((viewing) => ({ ...viewing, ...clientOf.get(viewing.searchId)! })),
    dueDates: await dueDatesFor(db, conciergeId, holdsToday ? LONG_AGO : from, lastDay),
  };
}

async function homesOf(db: Db, requestId: string): Promise<ClientHome[]> {
  const { searchId, propertyId, ruledOutAt, addedAt } = shortlistItems;
  const homes = await db
    .select({
      searchId,
      property: homeColumns,
      viewingStatus: viewingStatusColumn(searchId, propertyId),
      yours: yoursColumn(searchId, propertyId),
    })
    .from(shortlistItems)
    .innerJoin(properties, eq(properties.id, propertyId))
    .where(and(inArray(searchId, await sharedSearchIds(db, requestId)), isNull(ruledOutAt)))
    .orderBy(desc(addedAt))
    .limit(MAX_PAGE_SIZE);
  const slots = await slotsOf(
    db,
    homes.map(({ property }) => property.id),
  );
  return homes.map((home) => ({
    ...home,
    slots: slots
      .filter((slot) => slot.propertyId === home.property.id && !slot.taken)
      .map(({ startsAt }) => startsAt),
  }));
}

export const diaryRoutes: Topic = ({ db, write }, route) => {
  route(diaryApi.read, ({ query, caller }) => diaryOf(db, caller.id, query.from ?? ukDay(), query.days));

  route(diaryApi.clientHomes, async ({ params, caller }) => {
    await requireStanding(db, params.id, caller.id, { as: ['concierge'] });
    return { items: await homesOf(db, params.id) };
  });

  route(diaryApi.requestDay, ({ body: { stops, ...booking }, caller }) => {
    const day = ukDay(stops[0].slot);
    if (stops.some(({ slot }) => ukDay(slot) !== day))
      throw invalid('stops', 'Keep all the viewings to one day');
    if (new Set(stops.map(({ propertyId }) => propertyId)).size < stops.length)
      throw invalid('stops', 'Each home can be in the day once');
    return write(async (work) => {
      const asked = stops.map(({ propertyId, slot }) => ({ propertyId, slots: [slot] }));
      const ids = (await bookViewings(work, caller, { ...booking, stops: asked })).map(
        ({ viewing }) => viewing.id,
      );
      await postToThreads(work, booking.searchId, {
        kind: 'viewing',
        refId: ids[0],
        link: screenLinks.viewings(booking.searchId),
        title: `Viewing day requested: ${countOf(ids.length, 'home')}`,
        detail: formatLongDay(day),
        actorId: caller.id,
        next: 'agent',
      });
      const where = inArray(viewings.id, ids);
      return {
        items: await selectViewings(work.tx, 'tribe', {
          where,
          orderBy: [asc(viewings.slot)],
          limit: ids.length,
        }),
      };
    });
  });
};
