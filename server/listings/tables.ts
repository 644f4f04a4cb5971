import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { HOME_STATUSES, HOME_TYPES } from '#domain/listings/home';
import { COUNCIL_TAX_BANDS, ENERGY_RATINGS } from '#domain/listings/listing';
import { REPORT_REASONS } from '#domain/listings/reports';
import type { Surroundings } from '#domain/places/facilities';
import { NATIONS } from '#domain/places/geo';
import { users } from '../accounts/tables';
import { searches } from '../matching/tables';
import { instant, primaryId, stampedNow } from '../platform/database/columns';

/** Rows are never deleted, only marked `removed`, so that every server's ranking columns can follow by `revision`. */
export const properties = pgTable(
  'properties',
  {
    id: primaryId(),
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    /** The agent's own reference, by which an import finds the home again. */
    reference: text(),
    /** From `referenceKeyOf`. One column, so that its index is chosen even before the table has statistics. */
    referenceKey: text(),
    /** Set on a home that a concierge found elsewhere for this tribe alone. It is never ranked or public. */
    privateSearchId: uuid().references(() => searches.id),
    address: text().notNull(),
    postcode: text().notNull(),
    district: text().notNull(),
    area: text().notNull(),
    nation: text({ enum: NATIONS }).notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    rentPcm: integer().notNull(),
    deposit: integer().notNull(),
    bedrooms: integer().notNull(),
    bathrooms: integer().notNull(),
    type: text({ enum: HOME_TYPES }).notNull(),
    furnished: boolean().notNull(),
    availableFrom: date().notNull(),
    description: text().notNull(),
    features: text().array().notNull(),
    councilTaxBand: text({ enum: COUNCIL_TAX_BANDS }),
    energyRating: text({ enum: ENERGY_RATINGS }),
    surroundings: jsonb().$type<Surroundings>().notNull(),
    /** The place data that `area` and `surroundings` were worked out from. */
    placesVersion: text().notNull(),
    status: text({ enum: HOME_STATUSES }).notNull(),
    /** The operator removed it, so it stays `removed`. */
    takenDown: boolean().notNull().default(false),
    /** Of the imported row that last wrote it, so that an unchanged row costs no write. Any other edit clears it. */
    importDigest: text(),
    sample: boolean().notNull().default(false),
    createdAt: stampedNow(),
    publishedAt: instant(),
    /** A trigger sets it to `listingsRevision.value` on every write. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    index().on(table.revision, table.id),
    index().on(table.agentId, table.createdAt, table.id),
    index().on(table.placesVersion),
    uniqueIndex('properties_reference_key').on(table.referenceKey),
  ],
);

export type HomeRow = typeof properties.$inferSelect;

/** One row. A trigger raises it before each statement that writes homes, and its lock makes revisions commit in order. */
export const listingsRevision = pgTable('listings_revision', {
  value: bigint({ mode: 'number' }).primaryKey(),
});

export const questions = pgTable(
  'questions',
  {
    id: primaryId(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    /** Copied from the home, so that an inbox is one range of an index. */
    agentId: uuid()
      .notNull()
      .references(() => users.id),
    askerId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    answer: text(),
    answeredAt: instant(),
    createdAt: stampedNow(),
  },
  (table) => [
    index().on(table.propertyId, table.createdAt, table.id),
    index().on(table.agentId, table.createdAt, table.id),
    index().on(table.askerId),
  ],
);

/** Open reports only: dealing with one deletes it. */
export const listingReports = pgTable(
  'listing_reports',
  {
    id: primaryId(),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull(),
    createdAt: stampedNow(),
  },
  (table) => [
    uniqueIndex('listing_reports_one_each').on(table.propertyId, table.reporterId),
    index().on(table.createdAt, table.id),
    index().on(table.reporterId),
  ],
);
