import { and, inArray, ne, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { HomeStatus } from '#domain/listings/home';
import type { Work } from '../platform/work';
import { lockHomes, raiseChanges } from './changes';
import { properties } from './tables';

/** Keeps each statement, ours and those of the topics that react, within PostgreSQL's limit on parameters. */
const AT_ONCE = 2000;

/** Moves the matching homes to `status`, and tells other topics. It gives how many moved. */
export async function withdrawHomes(
  work: Work,
  which: SQL | undefined,
  status: Exclude<HomeStatus, 'live'>,
): Promise<number> {
  await lockHomes(work.tx);
  const { id, rentPcm, publishedAt } = properties;
  const homes = await work.tx
    .select({ id, rentPcm, publishedAt, status: properties.status })
    .from(properties)
    .where(and(which, ne(properties.status, status)));
  for (let start = 0; start < homes.length; start += AT_ONCE) {
    const part = homes.slice(start, start + AT_ONCE);
    const ids = part.map((home) => home.id);
    await work.tx.update(properties).set({ status, importDigest: null }).where(inArray(id, ids));
    await raiseChanges(
      work,
      part.map((before) => ({ id: before.id, before, after: { ...before, status } })),
    );
  }
  return homes.length;
}

/** What is left of a deleted account's homes is enough to label them on a shortlist. */
export const SCRUBBED: PgUpdateSetSource<typeof properties> = {
  address: '',
  postcode: '',
  description: '',
  features: [],
  reference: null,
  referenceKey: null,
  importDigest: null,
};
