import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { TASK_DOERS } from '#domain/concierge/moveIn';
import { ASSIGNMENT_CAUSES } from '#domain/concierge/operator';
import {
  CARD_KINDS,
  OPEN_STATUSES,
  PACKAGES,
  PARTIES,
  REQUEST_STATUSES,
  SHARE_ENDINGS,
  SHARE_STATUSES,
  type Brief,
} from '#domain/concierge/request';
import { users } from '../accounts/tables';
import { properties } from '../listings/tables';
import { searches } from '../matching/tables';
import { instant, primaryId, stampedNow } from '../platform/database/columns';
import { memberships } from '../tribes/tables';

const person = () => uuid().references(() => users.id);

/** Rows are never deleted. Lock one to serialise everything that hangs on it, after any search's lock. */
export const conciergeRequests = pgTable(
  'concierge_requests',
  {
    id: primaryId(),
    userId: person().notNull(),
    city: text().notNull(),
    package: text({ enum: PACKAGES }).notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    conciergeId: person(),
    paymentRef: text(),
    amountPence: integer().notNull(),
    brief: jsonb().$type<Brief>(),
    tenancyStart: date(),
    /** Since when the concierge has owed the client a move or a reply. */
    waitingSince: instant(),
    createdAt: stampedNow(),
    paidAt: instant(),
    endedAt: instant(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.conciergeId),
    index().on(table.status, table.paidAt),
    index().on(table.createdAt, table.id),
    uniqueIndex('concierge_one_open_request')
      .on(table.userId)
      .where(sql`${table.status} in (${sql.raw(OPEN_STATUSES.map((status) => `'${status}'`).join(', '))})`),
  ],
);
export type RequestRow = typeof conciergeRequests.$inferSelect;

const request = () =>
  uuid()
    .notNull()
    .references(() => conciergeRequests.id);

/** A search that its owner has shared with a request's concierge, or has been asked to. */
export const conciergeShares = pgTable(
  'concierge_shares',
  {
    requestId: request(),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    status: text({ enum: SHARE_STATUSES }).notNull(),
    ending: text({ enum: SHARE_ENDINGS }),
    createdAt: stampedNow(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.searchId] }), index().on(table.searchId)],
);

/** Members whom the client lets follow a request. The row goes with either person's membership. */
export const conciergeGuests = pgTable(
  'concierge_guests',
  {
    requestId: request(),
    userId: uuid().notNull(),
    clientId: uuid().notNull(),
    searchId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.userId] }),
    index().on(table.userId),
    index().on(table.searchId),
    ...(['userId', 'clientId'] as const).map((who) =>
      foreignKey({
        name: who === 'userId' ? 'concierge_guest_is_member' : 'concierge_client_is_member',
        columns: [table.searchId, table[who]],
        foreignColumns: [memberships.searchId, memberships.userId],
      }).onDelete('cascade'),
    ),
  ],
);

export const conciergeAssignments = pgTable(
  'concierge_assignments',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    requestId: request(),
    conciergeId: person().notNull(),
    cause: text({ enum: ASSIGNMENT_CAUSES }).notNull(),
    at: stampedNow(),
  },
  (table) => [index().on(table.requestId)],
);

/** Written under the request's lock, so positions commit in order within a thread. */
export const conciergeMessages = pgTable(
  'concierge_messages',
  {
    id: primaryId(),
    requestId: request(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    senderId: person(),
    text: text().notNull(),
    cardKind: text({ enum: CARD_KINDS }),
    card: jsonb().$type<{ refId: string; link: string; detail: string | null }>(),
    /** Whose move a card leaves it. */
    next: text({ enum: PARTIES }),
    propertyId: uuid().references(() => properties.id),
    sentAt: stampedNow(),
  },
  (table) => [index().on(table.requestId, table.position), index().on(table.senderId)],
);

export const conciergeReads = pgTable(
  'concierge_reads',
  { requestId: request(), userId: person().notNull(), position: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.requestId] }), index().on(table.requestId)],
);

export const conciergeNotes = pgTable(
  'concierge_notes',
  {
    id: primaryId(),
    requestId: request(),
    authorId: person().notNull(),
    text: text().notNull(),
    createdAt: stampedNow(),
  },
  (table) => [index().on(table.requestId, table.createdAt), index().on(table.authorId)],
);

export const moveInTasks = pgTable(
  'move_in_tasks',
  {
    id: primaryId(),
    requestId: request(),
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    title: text().notNull(),
    detail: text().notNull().default(''),
    doer: text({ enum: TASK_DOERS }).notNull(),
    /** While set, the due date follows the tenancy's start by this many days. */
    offsetDays: integer(),
    dueOn: date(),
    doneAt: instant(),
  },
  (table) => [index().on(table.requestId)],
);

export const cityRequests = pgTable(
  'city_requests',
  {
    id: primaryId(),
    userId: person().notNull(),
    city: text().notNull(),
    placeId: text().notNull(),
    note: text(),
    createdAt: stampedNow(),
  },
  (table) => [
    uniqueIndex('city_requests_one_each').on(table.userId, table.placeId),
    index().on(table.placeId),
  ],
);
