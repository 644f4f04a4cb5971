import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { HomeFacts } from '#domain/matching/formula';
import { listingsRevision, properties } from '../listings/tables';
import { BEFORE_EVERY_ID, subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { lazyByObject } from '../platform/remember';
import { HomeStore } from './ranking/store';

/** Selects the revision that the homes have reached, as part of a larger query. */
export const revisionColumn: SQL<number> = subquery(
  sql`select ${listingsRevision.value} from ${listingsRevision}`,
).mapWith(Number);

const { id, lat, lon, area, rentPcm, bedrooms, bathrooms, type, furnished, features } = properties;
const { availableFrom, publishedAt, surroundings, revision } = properties;

/** Selects `HomeFacts`. */
export const factColumns = {
  ...{ id, lat, lon, area, rentPcm, bedrooms, bathrooms, type, furnished, features },
  ...{ availableFrom, publishedAt, surroundings },
};

/** Whether a home may be among anyone's results. */
export const isRanked = and(
  eq(properties.status, 'live'),
  isNull(properties.privateSearchId),
) as SQL<boolean>;

/** Small enough that the embedded database, which shares our thread, lets other requests in between. */
const BATCH = 2000;

interface Position {
  revision: number;
  id: string;
}
type Change = HomeFacts & Position & { ranked: boolean };

const changeColumns = sql.join(
  Object.entries({ ...factColumns, revision, ranked: isRanked }).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  ),
  sql`, `,
);

/** `changes` is the JSON of a `Change[]`, left as text until the next batch has been asked for. */
type Batch = { changes: string; full: boolean; last: Position | null };
/** `wanted` is a revision that had been committed before the batch was asked for. */
type Reading = Batch & { wanted: number };

/**
 * The next writes, as one JSON value, which is read twice as fast as rows are. The inner query has no other
 * condition: without statistics, one would make the planner sort all that remains for every batch.
 */
async function readChanges(db: Db, after: Position, startedAt: number): Promise<Batch> {
  const { rows } = await db.execute<Batch>(sql`
    with batch as (
      select ${changeColumns} from ${properties}
      where (${revision}, ${id}) > (${after.revision}, ${after.id}::uuid)
      order by ${revision}, ${id} limit ${BATCH}
    )
    select coalesce(json_agg(batch) filter (where ranked or revision > ${startedAt}), '[]')::text as changes,
      count(*) = ${BATCH} as full,
      (select to_json(edge) from (select revision, id from batch order by revision desc, id desc limit 1) edge) as last
    from batch`);
  return rows[0];
}

/** This server's columns, following the database. Never use it inside a transaction. */
export class Catalogue {
  private readonly store = new HomeStore();
  /** Every write up to this revision is in the store. */
  private reached = -1;
  /** Homes that were already off the market at this revision never need reading. */
  private startedAt = -1;
  private position: Position = { revision: -1, id: BEFORE_EVERY_ID };
  private reading: Promise<void> | null = null;
  private readAhead: Reading | null = null;

  constructor(private readonly db: Db) {}

  /** The homes as of `wanted` or later. With nothing new, it runs no query. */
  async at(wanted: number): Promise<HomeStore> {
    if (this.startedAt < 0) this.startedAt = wanted;
    while (this.reached < wanted)
      await (this.reading ??= this.readBatch(wanted).finally(() => (this.reading = null)));
    this.store.settle();
    return this.store;
  }

  async current(): Promise<HomeStore> {
    const [{ value }] = await this.db.select().from(listingsRevision);
    return this.at(value);
  }

  private async readBatch(wanted: number): Promise<void> {
    const readAfter = async (position: Position): Promise<Reading> => ({
      ...(await readChanges(this.db, position, this.startedAt)),
      wanted,
    });
    const batch = this.readAhead ?? (await readAfter(this.position));
    // PostgreSQL works on the next batch while this one is taken in. If that fails, it is asked for again in its turn.
    const next = batch.full && batch.last ? readAfter(batch.last).catch(() => null) : null;
    if (next) await nextTurn();
    this.takeIn(batch);
    this.readAhead = await next;
  }

  private takeIn({ changes, full, last, wanted }: Reading): void {
    for (const change of JSON.parse(changes) as Change[]) {
      if (change.ranked) this.store.put(change);
      else this.store.remove(change.id);
    }
    this.position = last ?? this.position;
    // Revisions commit in order, so a full batch has finished every revision before its last.
    this.reached = full ? this.position.revision - 1 : Math.max(wanted, this.position.revision);
  }
}

export const catalogueOf = lazyByObject((db: Db) => new Catalogue(db));
