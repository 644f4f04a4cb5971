import { and, asc, eq, gte, lt } from 'drizzle-orm';
import { MAX_PAGE_SIZE } from '#domain/fields';
import { addDays, ukMidnight } from '#domain/time';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import type { Viewing } from '#domain/viewings/viewing';
import { users } from '../accounts/tables';
import type { Topic } from '../context';
import { properties } from '../listings/tables';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { requireAccess, searchReaders } from '../tribes/access';
import { postViewingCard } from './announce';
import * as answers from './answers';
import { bookViewings } from './booking';
import { calendarFile } from './calendarFile';
import { postReport } from './reports';
import { isOpen, isPast, pageViewings, selectViewings, viewingFor } from './shape';
import { listSlots, offerSlots, withdrawSlot } from './slots';
import { viewings } from './tables';

export const viewingRoutes: Topic = ({ db, write, files, throttle }, route) => {
  const change = (
    { params, caller }: { params: { id: string }; caller: Caller },
    step: (work: Work, held: answers.Held) => Promise<void>,
  ): Promise<Viewing> =>
    write(async (work) => {
      const held = await answers.lockViewing(work.tx, params.id, caller);
      await step(work, held);
      return viewingFor(work.tx, held.side, params.id);
    });

  route(viewingsApi.request, async ({ body: { propertyId, slots, ...booking }, caller }) => {
    await throttle.spend({ key: `viewing:${caller.id}`, max: 120, minutes: 60 });
    return write(async (work) => {
      const [booked] = await bookViewings(work, caller, { ...booking, stops: [{ propertyId, slots }] });
      await postViewingCard(work, booked);
      return viewingFor(work.tx, 'tribe', booked.viewing.id);
    });
  });

  route(viewingsApi.read, async ({ params, caller }) =>
    viewingFor(db, (await answers.findViewing(db, params.id, caller)).side, params.id),
  );
  route(viewingsApi.confirm, (call) =>
    change(call, (work, held) => answers.confirmViewing(work, held, call.body.slot)),
  );
  route(viewingsApi.decline, (call) =>
    change(call, (work, held) => answers.declineViewing(work, held, call.body.reason)),
  );
  route(viewingsApi.cancel, (call) => change(call, answers.cancelViewing));
  route(viewingsApi.finish, (call) => change(call, answers.finishViewing));
  route(viewingsApi.setAttendees, (call) =>
    change(call, (work, held) => answers.setAttendees(work, held, call.body.attendeeIds)),
  );
  route(viewingsApi.report, (call) => change(call, (work, held) => postReport(work, files, held, call.body)));

  route(viewingsApi.ofSearch, async ({ params, query, caller }) => {
    await requireAccess(db, params.id, caller.id);
    const which = and(
      eq(viewings.searchId, params.id),
      query.propertyId ? eq(viewings.propertyId, query.propertyId) : undefined,
      { all: undefined, open: isOpen, past: isPast }[query.show],
    );
    return pageViewings(db, 'tribe', which, query, query.show === 'open' ? 'oldest' : 'newest');
  });

  route(viewingsApi.possibleAttendees, async ({ params, caller }) => {
    await requireAccess(db, params.id, caller.id);
    const people = await db
      .selectDistinct({ id: users.id, displayName: users.displayName, access: searchReaders.access })
      .from(searchReaders)
      .innerJoin(users, eq(users.id, searchReaders.userId))
      .where(eq(searchReaders.searchId, params.id))
      .orderBy(asc(users.displayName), asc(users.id));
    return { items: people.map((person) => ({ ...person, concierge: person.access === 'concierge' })) };
  });

  route(viewingsApi.calendar, async ({ params, query: { day }, caller, reply }) => {
    await requireAccess(db, params.id, caller.id);
    const thatDay = day
      ? [gte(viewings.slot, ukMidnight(day)), lt(viewings.slot, ukMidnight(addDays(day, 1)))]
      : [];
    const where = and(eq(viewings.searchId, params.id), isOpen, ...thatDay);
    const open = await selectViewings(db, 'tribe', {
      where,
      orderBy: [asc(viewings.slot)],
      limit: MAX_PAGE_SIZE,
    });
    reply.header('content-disposition', 'attachment; filename="viewings.ics"');
    return calendarFile(open);
  });

  route(viewingsApi.inbox, ({ query, caller }) => {
    const { tray } = query;
    const inTray = tray && (tray === 'past' ? isPast : eq(viewings.status, tray));
    const first = tray && tray !== 'past' ? 'oldest' : 'newest';
    return pageViewings(db, 'agent', and(eq(properties.agentId, caller.id), inTray), query, first);
  });

  route(slotsApi.list, async ({ params, caller }) => ({ items: await listSlots(db, params.id, caller) }));
  route(slotsApi.offer, async ({ params, body, caller }) => ({
    items: await write(({ tx }) => offerSlots(tx, params.id, caller, body.slots)),
  }));
  route(slotsApi.withdraw, ({ params, caller }) =>
    write(({ tx }) => withdrawSlot(tx, params.id, caller, params.slotId)),
  );
};
