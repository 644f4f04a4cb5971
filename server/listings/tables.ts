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
    surroundings: jsonb().$type<Surroundings>().notNull(),
    /** The place data that `area` and `surroundings` were worked out from. */
    placesVersion: text().notNull(),
    status: text({ enum: HOME_STATUSES }).notNull(),
    sample: boolean().notNull().default(false),
    createdAt: stampedNow(),
    publishedAt: instant(),
    /** A trigger sets it to `listingsRevision.value` on every write. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    index().on(table.revision, table.id),
    index().on(table.agentId, table.createdAt, table.id),
    uniqueIndex('properties_agent_reference').on(table.agentId, table.reference),
  ],
);

/** One row. A trigger raises it before each statement that writes homes, and its lock makes revisions commit in order. */
export const listingsRevision = pgTable('listings_revision', {
  value: bigint({ mode: 'number' }).primaryKey(),
});
