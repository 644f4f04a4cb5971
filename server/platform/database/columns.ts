import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A moment in UTC, read and written as an ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder types are only practical when inferred. */
export const primaryId = () => uuid().primaryKey().defaultRandom();
export const stampedNow = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);
/* eslint-enable @typescript-eslint/explicit-module-boundary-types */

export const NOW = sql`clock_timestamp()`;

/** When the transaction began. Unlike `NOW` it can bound an index scan, which a sweep of a large table needs. */
export const BEGAN = sql`now()`;

/**
 * A correlated subquery for a select list. In a one-table select Drizzle drops table names from
 * top-level columns, which would bind them to the inner table; nesting keeps them.
 */
export const subquery = <T>(inner: SQL): SQL<T> => sql<T>`(${inner})`;

export const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

/** An id as a value, a column or an expression. */
export type Id = string | SQLWrapper;
