import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { RATING_STAGES } from '#domain/tribes/rating';
import { MEMBER_ROLES } from '#domain/tribes/tribe';
import { users } from '../accounts/tables';
import { properties } from '../listings/tables';
import { searches } from '../matching/tables';
import { instant, primaryId, stampedNow } from '../platform/database/columns';

/** Current members only: a departure deletes the row. */
export const memberships = pgTable(
  'memberships',
  {
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: MEMBER_ROLES }).notNull(),
    joinedAt: stampedNow(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.userId] }), index().on(table.userId)],
);

export const shortlistItems = pgTable(
  'shortlist_items',
  {
    id: primaryId(),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    addedBy: uuid()
      .notNull()
      .references(() => users.id),
    addedAt: stampedNow(),
    source: text({ enum: ['user', 'concierge'] }).notNull(),
    /** Why the concierge proposed it. */
    reason: text(),
    ruledOutAt: instant(),
    ruledOutBy: uuid().references(() => users.id),
  },
  (table) => [
    uniqueIndex('shortlist_one_per_home').on(table.searchId, table.propertyId),
    index().on(table.propertyId),
    index().on(table.addedBy),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    code: text().notNull().unique(),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: stampedNow(),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => users.id),
    cancelled: boolean().notNull().default(false),
  },
  (table) => [index().on(table.searchId, table.createdAt)],
);

/** A rating outlives its author's membership, unseen and uncounted, and shows again if they are invited back. */
export const ratings = pgTable(
  'ratings',
  {
    id: primaryId(),
    shortlistItemId: uuid()
      .notNull()
      .references(() => shortlistItems.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    stage: text({ enum: RATING_STAGES }).notNull(),
    stars: integer().notNull(),
    comment: text().notNull(),
    createdAt: stampedNow(),
    editedAt: instant(),
  },
  (table) => [
    uniqueIndex('ratings_one_per_stage').on(table.shortlistItemId, table.userId, table.stage),
    index().on(table.userId),
  ],
);

/** Free remarks. A member's show while they are a member; a concierge's stay after the work ends. */
export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    shortlistItemId: uuid()
      .notNull()
      .references(() => shortlistItems.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    byConcierge: boolean().notNull(),
    text: text().notNull(),
    createdAt: stampedNow(),
    editedAt: instant(),
  },
  (table) => [index().on(table.shortlistItemId, table.createdAt, table.id), index().on(table.userId)],
);
