import { index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Lesson } from '#domain/matching/learning';
import { INTERACTION_KINDS, type Taste } from '#domain/matching/taste';
import { users } from '../accounts/tables';
import { properties } from '../listings/tables';
import { primaryId, stampedNow } from '../platform/database/columns';
import { searches } from './tables';

export const hiddenHomes = pgTable(
  'hidden_homes',
  {
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    hiddenBy: uuid()
      .notNull()
      .references(() => users.id),
    hiddenAt: stampedNow(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.propertyId] }), index().on(table.hiddenBy)],
);

/** Kept for each search, so that undoing an action in one leaves the same action in another. */
export const interactions = pgTable(
  'interactions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    kind: text({ enum: INTERACTION_KINDS }).notNull(),
    /** Null for a view. */
    searchId: uuid().references(() => searches.id),
    /** A rating's stars. */
    value: integer(),
    /** Filled in once, just after the commit, so that a taste depends on these rows alone. Views have none. */
    lesson: jsonb().$type<Lesson>(),
    at: stampedNow(),
  },
  (table) => [
    unique('interactions_one_each')
      .on(table.userId, table.propertyId, table.kind, table.searchId)
      .nullsNotDistinct(),
  ],
);

/** A person's interactions, folded. It is up to date when `folded` has caught up with `changes`. */
export const tastes = pgTable('tastes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  changes: integer().notNull().default(1),
  folded: integer().notNull().default(0),
  /** Null while personalFit is neutral. */
  weights: jsonb().$type<Taste>(),
});
