import { sql, type SQL } from 'drizzle-orm';
import { lazyByObject } from '../remember';
import type { Db } from './types';

/** Stands for one of the values that a statement is given each time it runs. */
export type Given<Values> = (name: keyof Values & string) => SQL;

/** Hides a value from the planner, which would plan afresh at every run if knowing it made the query look cheaper. */
export const unseen = (value: SQL, type: string): SQL =>
  sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

interface Preparable<Result> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Result> };
}

let statements = 0;

/**
 * A query for a busy path. Drizzle builds it, and PostgreSQL plans it, once for each connection and not at every run,
 * which for a short query is most of its cost. It runs on the database or in a transaction alike.
 */
export function statement<Values extends object, Result>(
  build: (db: Db, given: Given<Values>) => Preparable<Result>,
): (db: Db, values: Values) => Promise<Result> {
  const name = `statement_${++statements}`;
  const preparedOn = lazyByObject((db: Db) => build(db, (key) => sql`${sql.placeholder(key)}`).prepare(name));
  return (db, values) => preparedOn(db).execute(values as Record<string, unknown>);
}
