import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    role: text({ enum: ['owner', 'member'] }).notNull(),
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
  },
  (table) => [
    uniqueIndex('shortlist_one_per_home').on(table.searchId, table.propertyId),
    index().on(table.propertyId),
  ],
);
