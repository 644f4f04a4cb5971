import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

export const attempts = pgTable('attempts', {
  /** A hash, so that no email or network address is kept. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
