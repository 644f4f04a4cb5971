import { z } from 'zod';
import type { Page, PageQuery } from '#domain/fields';
import { decodeCursor, encodeCursor } from '../platform/paging';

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
