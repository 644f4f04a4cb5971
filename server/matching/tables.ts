import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Bbox } from '#domain/places/geo';
import { TRAVEL_MODES, WANTED_TYPES, type FacilityPref } from '#domain/searches/search';
import { users } from '../accounts/tables';
import { primaryId, stampedNow } from '../platform/database/columns';

/** Rows are archived, never deleted. Lock a row to serialise changes to its tribe and commuters. */
export const searches = pgTable('searches', {
  id: primaryId(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  city: text().notNull(),
  placeId: text().notNull(),
  /** The city that it counts as, such as "London" for Croydon. */
  metro: text().notNull(),
  centerLat: doublePrecision().notNull(),
  centerLon: doublePrecision().notNull(),
  bbox: jsonb().$type<Bbox>().notNull(),
  widenKm: integer().notNull().default(0),
  rentMin: integer().notNull(),
  rentMax: integer().notNull(),
  bedroomsMin: integer().notNull(),
  propertyType: text({ enum: WANTED_TYPES }).notNull(),
  moveIn: date(),
  facilityPrefs: jsonb().$type<FacilityPref[]>().notNull(),
  status: text({ enum: ['active', 'archived'] })
    .notNull()
    .default('active'),
  createdAt: stampedNow(),
});

export const commuters = pgTable(
  'commuters',
  {
    id: primaryId(),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    /** The member whose commute this is, once claimed. */
    userId: uuid().references(() => users.id),
    enteredBy: uuid()
      .notNull()
      .references(() => users.id),
    position: integer().notNull(),
    label: text().notNull(),
    destAddress: text().notNull(),
    destLat: doublePrecision().notNull(),
    destLon: doublePrecision().notNull(),
    approximate: boolean().notNull().default(false),
    mode: text({ enum: TRAVEL_MODES }).notNull(),
    maxMinutes: integer().notNull(),
  },
  (table) => [
    uniqueIndex('commuters_one_per_member').on(table.searchId, table.userId),
    index().on(table.userId),
    index().on(table.enteredBy),
  ],
);

/** When each person last opened a search's results. */
export const searchVisits = pgTable(
  'search_visits',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    at: stampedNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.searchId] })],
);
