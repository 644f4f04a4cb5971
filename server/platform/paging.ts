import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idSchema, instantSchema, type Page, type PageQuery } from '#domain/fields';
import { invalid } from './refusal';

export const encodeCursor = (value: unknown): string =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

export function decodeCursor<S extends z.ZodType>(schema: S, cursor: string): z.output<S> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'That cursor is not one of ours. Start again from the first page');
  }
}

export interface Keyset {
  /** Add to the query's conditions. */
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  /** Turns the query's rows into a page. `timeOf` gives a row's value of the time column. */
  page<T extends { id: string }>(rows: T[], timeOf: (row: T) => string): Page<T>;
}

const position = z.tuple([instantSchema, idSchema]);

/** Paging by a time column and an id, which neither repeats nor skips rows as others are added. */
export function keyset(
  { limit, cursor }: PageQuery,
  time: PgColumn,
  id: PgColumn,
  first: 'newest' | 'oldest' = 'newest',
): Keyset {
  const after = cursor ? decodeCursor(position, cursor) : undefined;
  const beyond = sql.raw(first === 'newest' ? '<' : '>');
  return {
    where: after && sql`(${time}, ${id}) ${beyond} (${after[0]}::timestamptz, ${after[1]}::uuid)`,
    orderBy: [time, id].map(first === 'newest' ? desc : asc),
    limit: limit + 1,
    page(rows, timeOf) {
      const items = rows.slice(0, limit);
      const last = items[limit - 1];
      return rows.length > limit ? { items, nextCursor: encodeCursor([timeOf(last), last.id]) } : { items };
    },
  };
}

/** Paging by count, for short lists whose order keeps changing and so has no key to resume from. */
export function offsetPage({ limit, cursor }: PageQuery): {
  limit: number;
  offset: number;
  page<T>(rows: T[]): Page<T>;
} {
  const offset = cursor ? decodeCursor(z.int32().min(0), cursor) : 0;
  return {
    limit: limit + 1,
    offset,
    page: (rows) => ({
      items: rows.slice(0, limit),
      ...(rows.length > limit && { nextCursor: encodeCursor(offset + limit) }),
    }),
  };
}
