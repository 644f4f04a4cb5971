import type { Db } from '../platform/database/types';
import type { Work } from '../platform/work';
import { listingsRevision, type HomeRow } from './tables';

/** Writes to homes queue on this lock in any case. Taking it before reading keeps what was read true. */
export async function lockHomes(tx: Db): Promise<void> {
  await tx.select().from(listingsRevision).for('update');
}

export type Standing = Pick<HomeRow, 'status' | 'rentPcm' | 'publishedAt'>;

export interface HomeChange {
  id: string;
  /** Missing for a new home. */
  before?: Standing;
  after: Pick<Standing, 'status' | 'rentPcm'>;
}

/** A listing is stamped the first time that it goes live, and never again. */
export const isFirstPublishing = ({ before, after }: Omit<HomeChange, 'id'>): boolean =>
  after.status === 'live' && !before?.publishedAt;

/** Tells other topics which homes were published, withdrawn or repriced. */
export async function raiseChanges(work: Work, changes: HomeChange[]): Promise<void> {
  const idsOf = (test: (change: HomeChange) => boolean): string[] => changes.filter(test).map(({ id }) => id);

  const published = idsOf(isFirstPublishing);
  if (published.length > 0) await work.raise('homes.published', { propertyIds: published });

  for (const status of ['draft', 'let', 'removed'] as const) {
    // An unpublished home may still have viewings, which letting or removing it must cancel.
    const from = status === 'draft' ? ['live'] : ['live', 'draft'];
    const propertyIds = idsOf(
      ({ before, after }) => after.status === status && !!before?.publishedAt && from.includes(before.status),
    );
    if (propertyIds.length > 0) await work.raise('homes.withdrawn', { propertyIds, status });
  }

  const repriced = changes.flatMap(({ id, before, after }) =>
    before?.publishedAt && after.status === 'live' && before.rentPcm !== after.rentPcm
      ? [{ propertyId: id, from: before.rentPcm, to: after.rentPcm }]
      : [],
  );
  if (repriced.length > 0) await work.raise('homes.repriced', { changes: repriced });
}
