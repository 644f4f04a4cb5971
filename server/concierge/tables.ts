import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { searches } from '../matching/tables';
import { primaryId, stampedNow } from '../platform/database/columns';

export const conciergeRequests = pgTable(
  'concierge_requests',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    city: text().notNull(),
    package: text({ enum: ['search_only', 'full'] }).notNull(),
    status: text({
      enum: ['awaiting_payment', 'paid', 'assigned', 'active', 'completed', 'refunded'],
    }).notNull(),
    conciergeId: uuid().references(() => users.id),
    paymentRef: text(),
    amountPence: integer().notNull(),
    createdAt: stampedNow(),
  },
  (table) => [index().on(table.userId), index().on(table.conciergeId)],
);

/** A search that its owner has shared with a request's concierge, or has been asked to. */
export const conciergeShares = pgTable(
  'concierge_shares',
  {
    requestId: uuid()
      .notNull()
      .references(() => conciergeRequests.id, { onDelete: 'cascade' }),
    searchId: uuid()
      .notNull()
      .references(() => searches.id),
    status: text({ enum: ['asked', 'shared'] }).notNull(),
    createdAt: stampedNow(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.searchId] }), index().on(table.searchId)],
);
