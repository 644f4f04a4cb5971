import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { HomeFacts } from '#domain/matching/formula';
import { listingsRevision, properties } from '../listings/tables';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { perServer } from './perServer';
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
const NO_ID = '00000000-0000-0000-0000-000000000000';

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

/** The next batch of writes. It comes as one JSON value, which is read twice as fast as rows are. */
async function readChanges(db: Db, after: Position, startedAt: number): Promise<Change[]> {
  const { rows } = await db.execute<{ changes: Change[] | null }>(sql`
    select json_agg(batch order by revision, id) as changes from (
      select ${changeColumns} from ${properties}
      where (${revision}, ${id}) > (${after.revision}, ${after.id}::uuid) and (${isRanked} or ${revision} > ${startedAt})
      order by ${revision}, ${id} limit ${BATCH}
    ) batch`);
  return rows[0].changes ?? [];
}

/** This server's columns, following the database. Never use it inside a transaction. */
export class Catalogue {
  private readonly store = new HomeStore();
  /** Every write up to this revision is in the store. */
  private reached = -1;
  /** Homes that were already off the market at this revision never need reading. */
  private startedAt = -1;
  private position: Position = { revision: -1, id: NO_ID };
  private reading: Promise<void> | null = null;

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
    const rows = await readChanges(this.db, this.position, this.startedAt);
    if (rows.length === BATCH) await nextTurn();
    for (const row of rows) {
      if (row.ranked) this.store.put(row);
      else this.store.remove(row.id);
    }
    const last = rows.at(-1);
    if (last) this.position = { revision: last.revision, id: last.id };
    // Revisions commit in order, so a full batch has finished every revision before its last.
    this.reached =
      rows.length < BATCH ? Math.max(wanted, this.position.revision) : this.position.revision - 1;
  }
}

export const catalogueOf = perServer(({ db }) => new Catalogue(db));
