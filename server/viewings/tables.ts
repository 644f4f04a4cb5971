import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { OFFER_STATUSES, type OfferStep } from '#domain/offers/offer';
import { TRAVEL_MODES } from '#domain/searches/search';
import { VIEWING_STATUSES } from '#domain/viewings/viewing';
import { users } from '../accounts/tables';
import { conciergeRequests } from '../concierge/tables';
import { properties } from '../listings/tables';
import { searches } from '../matching/tables';
import { instant, primaryId, stampedNow } from '../platform/database/columns';

export const viewingSlots = pgTable(
  'viewing_slots',
  {
    id: primaryId(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    startsAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('viewing_slots_once').on(table.propertyId, table.startsAt),
    index().on(table.startsAt),
  ],
);

export const viewings = pgTable(
  'viewings',
  {
    id: primaryId(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: VIEWING_STATUSES }).notNull().default('pending'),
    /** The confirmed time, or until then the first of `slots`. */
    slot: instant().notNull(),
    /** The times asked for, in UTC, earliest first. */
    slots: jsonb().$type<string[]>().notNull(),
    note: text(),
    reason: text(),
    attendeeIds: uuid().array().notNull(),
    travelMode: text({ enum: TRAVEL_MODES }),
    createdAt: stampedNow(),
    updatedAt: stampedNow(),
  },
  (table) => [
    uniqueIndex('viewings_one_pending')
      .on(table.searchId, table.propertyId)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex('viewings_one_per_slot')
      .on(table.propertyId, table.slot)
      .where(sql`${table.status} in ('confirmed', 'done')`),
    index().on(table.searchId, table.propertyId),
    index().on(table.propertyId),
    index().on(table.requesterId),
    index('viewings_open')
      .on(table.slot)
      .where(sql`${table.status} in ('pending', 'confirmed')`),
  ],
);

export const viewingReports = pgTable(
  'viewing_reports',
  {
    viewingId: uuid()
      .primaryKey()
      .references(() => viewings.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    postedAt: stampedNow(),
  },
  (table) => [index().on(table.authorId)],
);

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    requestId: uuid()
      .notNull()
      .references(() => conciergeRequests.id),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    status: text({ enum: OFFER_STATUSES }).notNull(),
    askingRentPcm: integer().notNull(),
    /** The whole history, oldest first. */
    steps: jsonb().$type<OfferStep[]>().notNull(),
    /** When something last passed between the two sides. While it is null, the agent knows nothing of the offer. */
    sharedAt: instant(),
    /** Accepted, and the home then let. It can no longer be called off, and does not block a later letting. */
    settled: boolean().notNull().default(false),
    createdAt: stampedNow(),
  },
  (table) => [
    uniqueIndex('offers_one_open')
      .on(table.searchId, table.propertyId)
      .where(
        sql`${table.status} in ('draft', 'returned', 'sent', 'countered', 'accepted') and not ${table.settled}`,
      ),
    uniqueIndex('offers_one_accepted')
      .on(table.propertyId)
      .where(sql`${table.status} = 'accepted' and not ${table.settled}`),
    index().on(table.propertyId),
    index().on(table.searchId, table.propertyId),
    index().on(table.requestId, table.createdAt),
  ],
);
