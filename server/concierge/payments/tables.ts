import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, stampedNow } from '../../platform/database/columns';
import { conciergeRequests } from '../tables';

/** Every charge and refund, written before the gateway hears of it. Changed only under its request's lock. */
export const transfers = pgTable(
  'concierge_transfers',
  {
    /** The idempotency key. */
    key: text().primaryKey(),
    requestId: uuid()
      .notNull()
      .references(() => conciergeRequests.id),
    /** For a refund, the key of the charge that it gives back. Null for a charge. */
    refundOf: text(),
    amountPence: integer().notNull(),
    /** `open` until the gateway says that it succeeded or was declined. */
    status: text({ enum: ['open', 'succeeded', 'declined'] })
      .notNull()
      .default('open'),
    /** Null until the gateway has shown that it knows the key. */
    reference: text(),
    url: text(),
    test: boolean().notNull(),
    /** A server is calling the gateway with this key, and others wait. It lapses if that server dies. */
    busyUntil: instant(),
    /** When the chore next looks it up. */
    checkAt: instant().default(sql`clock_timestamp()`),
    createdAt: stampedNow(),
    settledAt: instant(),
  },
  (table) => [
    index().on(table.requestId),
    index('concierge_transfers_due')
      .on(table.checkAt)
      .where(sql`${table.status} = 'open'`),
    uniqueIndex('concierge_one_open_charge')
      .on(table.requestId)
      .where(sql`${table.status} = 'open' and ${table.refundOf} is null`),
    uniqueIndex('concierge_one_refund')
      .on(table.refundOf)
      .where(sql`${table.status} <> 'declined'`),
  ],
);
export type Transfer = typeof transfers.$inferSelect;

/** The test-card gateway's own books, which outlast a restart and are shared between servers as a real one's are. */
export const testGatewayEntries = pgTable('test_gateway_entries', {
  key: text().primaryKey(),
  status: text({ enum: ['succeeded', 'declined'] }).notNull(),
  reference: text().notNull().unique(),
  /** The reference of the charge that a successful refund gave back. */
  refunds: text().unique(),
});
