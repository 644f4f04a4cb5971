import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Db } from './types';

/**
 * What PostgreSQL's autovacuum does, by its default thresholds. The embedded database has no background
 * processes, so without this its tables would only grow and its planner would never learn their sizes.
 */
export async function vacuumWhereDue(db: Db): Promise<void> {
  const { rows } = await db.execute<{ name: string; bloated: boolean }>(sql`
    select relname as name, n_dead_tup > 50 + 0.2 * n_live_tup as bloated from pg_stat_user_tables
    where schemaname = 'public' and (n_dead_tup > 50 + 0.2 * n_live_tup or n_mod_since_analyze > 50 + 0.1 * n_live_tup)`);
  for (const { name, bloated } of rows) {
    await db.execute(sql`${sql.raw(bloated ? 'vacuum analyze' : 'analyze')} ${sql.identifier(name)}`);
    await nextTurn();
  }
}

/**
 * A prepared statement keeps its plan until a table is next analysed. Autovacuum can take a minute to notice an
 * import, and until then a plan made for sixty homes would read all fifty thousand at each request.
 */
export async function analyseOutgrown(db: Db): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and pg_relation_size(oid) / current_setting('block_size')::int > 100 + 4 * relpages::bigint`);
  for (const { name } of rows) await db.execute(sql`analyze (skip_locked) ${sql.identifier(name)}`);
}
