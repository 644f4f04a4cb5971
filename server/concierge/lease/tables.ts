import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Finding } from '#domain/lease/finding';
import type { LeaseNote } from '#domain/lease/review';
import type { LeaseTerms } from '#domain/lease/terms';
import { NATIONS } from '#domain/places/geo';
import { users } from '../../accounts/tables';
import { properties } from '../../listings/tables';
import { instant, primaryId, stampedNow } from '../../platform/database/columns';
import { conciergeRequests } from '../tables';

export const leaseDocuments = pgTable(
  'lease_documents',
  {
    id: primaryId(),
    requestId: uuid()
      .notNull()
      .references(() => conciergeRequests.id),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    bytes: integer().notNull(),
    createdAt: stampedNow(),
  },
  (table) => [index().on(table.requestId), index().on(table.uploaderId)],
);

/** A published row never changes. */
export const leaseReviews = pgTable(
  'lease_reviews',
  {
    id: primaryId(),
    requestId: uuid()
      .notNull()
      .references(() => conciergeRequests.id),
    propertyId: uuid()
      .notNull()
      .references(() => properties.id),
    homeLabel: text().notNull(),
    nation: text({ enum: NATIONS }).notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null on the draft. */
    version: integer(),
    publishedAt: instant(),
    documentId: uuid().references(() => leaseDocuments.id, { onDelete: 'set null' }),
    terms: jsonb().$type<LeaseTerms>().notNull(),
    summary: text().notNull(),
    notes: jsonb().$type<LeaseNote[]>().notNull(),
    findings: jsonb().$type<Finding[]>().notNull(),
  },
  (table) => [
    uniqueIndex('lease_reviews_version').on(table.requestId, table.propertyId, table.version),
    uniqueIndex('lease_reviews_one_draft')
      .on(table.requestId)
      .where(sql`${table.version} is null`),
    index().on(table.documentId),
  ],
);
