import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ACTIVITY_KINDS } from '#domain/notifications/activity';
import { sessions, users } from '../accounts/tables';
import { searches } from '../matching/tables';
import { instant, primaryId, stampedNow } from '../platform/database/columns';

/** Each person's activity list, and the outbox for push. */
export const activity = pgTable(
  'activity',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Whose name the text may hold. */
    actorId: uuid().references(() => users.id),
    /** When set, the entry shows and is sent only while its person may read this search. */
    searchId: uuid().references(() => searches.id),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    text: text().notNull(),
    link: text().notNull(),
    /** Entries of one person with one key are merged while unread. */
    mergeKey: text(),
    count: integer().notNull().default(1),
    read: boolean().notNull().default(false),
    createdAt: stampedNow(),
    /** When it is next to be pushed. Null when there is nothing more to send. */
    pushDueAt: instant(),
    pushAttempts: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.actorId),
    index().on(table.createdAt),
    index('activity_push_due')
      .on(table.pushDueAt)
      .where(sql`${table.pushDueAt} is not null`),
    uniqueIndex('activity_merge')
      .on(table.userId, table.mergeKey)
      .where(sql`not ${table.read}`),
  ],
);

/** A device's token belongs to the session signed in on it, and goes when that ends. */
export const pushTokens = pgTable('push_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});

/** Messages that Expo accepted, kept until their receipt says whether the device still exists. */
export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade' }),
    createdAt: stampedNow(),
    checkAt: instant().notNull(),
  },
  (table) => [index().on(table.token)],
);

/** Newly published homes that have yet to be offered to every search. */
export const alertRounds = pgTable('alert_rounds', {
  id: primaryId(),
  propertyIds: uuid().array().notNull(),
  createdAt: stampedNow(),
  /** Searches up to this id have been told. Null until the round starts. */
  doneUpTo: uuid(),
});
