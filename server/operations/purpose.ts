import { getTableName } from 'drizzle-orm';
import { listingsRevision } from '../listings/tables';
import type { Db } from '../platform/database/types';
import { OperatorError } from '../platform/refusal';
import { emptyTables, tableNames } from './catalogue';
import { knownFormat, requireUnicode } from './format';
import { installation } from './tables';

/** Keeps sample accounts and test cards away from real data, and an older release away from a newer one's. */
export async function claimDatabase(db: Db, demo: boolean): Promise<void> {
  await knownFormat(db);
  const [found] = await db.select().from(installation);
  if (!found) {
    await requireUnicode(db);
    return void (await db.insert(installation).values({ demo }));
  }
  if (found.demo !== demo) {
    const holds = found.demo
      ? "the demo's sample accounts, whose passwords are public"
      : "a real service's data";
    throw new OperatorError(
      `This database holds ${holds}. Give ${demo ? 'the demo' : 'the service'} a DATA_DIR or DATABASE_URL of its own.`,
    );
  }
  if (found.samples !== 'begun') return;
  // The first start was stopped while making samples, before anyone could connect.
  const kept: string[] = [installation, listingsRevision].map(getTableName);
  await emptyTables(
    db,
    (await tableNames(db)).filter((name) => !kept.includes(name)),
  );
}

export const isSeeded = async (db: Db): Promise<boolean> =>
  (await db.select().from(installation))[0].samples === 'done';

export const markSeeded = async (db: Db, samples: 'begun' | 'done'): Promise<void> =>
  void (await db.update(installation).set({ samples }));
