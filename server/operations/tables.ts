import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, saying what this database is for. */
export const installation = pgTable('installation', {
  demo: boolean().primaryKey(),
  samples: text({ enum: ['begun', 'done'] }),
});
