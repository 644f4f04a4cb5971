import { createHash } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { eq, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '#domain/time';
import { countOf } from '#domain/words';
import { NOW } from './database/columns';
import type { Db } from './database/types';
import { Refusal } from './refusal';
import { attempts } from './tables';

export interface Allowance {
  key: string;
  max: number;
  minutes: number;
}

/** Limits on guessing. They are counted in the database, so they hold across servers. Call it outside `write`. */
export interface Throttle {
  /** Counts one attempt, and refuses with 429 past the allowance. */
  spend(allowance: Allowance): Promise<void>;
  /** Takes back an attempt that turned out to be right. */
  refund(allowance: Allowance): Promise<void>;
  sweep(): Promise<unknown>;
}

/** The address that limits count. One IPv6 subscriber has a whole network of them, which counts as one. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

const digest = (key: string): string => createHash('sha256').update(key).digest('base64url');

export function createThrottle(db: Db, enabled: boolean): Throttle {
  const lapsed = lt(attempts.resetsAt, NOW);
  return {
    async spend({ key, max, minutes }) {
      if (!enabled) return;
      const [row] = await db
        .insert(attempts)
        .values({ key: digest(key), count: 1, resetsAt: sql`${NOW} + make_interval(mins => ${minutes})` })
        .onConflictDoUpdate({
          target: attempts.key,
          set: {
            count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attempts.resetsAt} end`,
          },
        })
        .returning();
      if (row.count <= max) return;
      const wait = Math.max(1, Math.ceil((Date.parse(row.resetsAt) - Date.now()) / MINUTE_MS));
      throw new Refusal(
        429,
        'too_many_attempts',
        `Too many attempts. Try again in ${countOf(wait, 'minute')}`,
      );
    },
    async refund({ key }) {
      if (!enabled) return;
      await db
        .update(attempts)
        .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
        .where(eq(attempts.key, digest(key)));
    },
    sweep: () => db.delete(attempts).where(lapsed),
  };
}
