import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pgView, text, uuid } from 'drizzle-orm/pg-core';
import { ACCESS_KINDS, type SearchAccess } from '#domain/searches/search';
import { searches } from '../matching/tables';
import { subquery, type Id } from '../platform/database/columns';
import { statement, type Given } from '../platform/database/statement';
import type { Db } from '../platform/database/types';
import { conflict, forbidden, notFound } from '../platform/refusal';

/**
 * The one rule for who may read a search: its tribe, and the working concierge that its owner has shared it with.
 * HTTP, the socket, photos and push all ask this view, at the moment of reading or sending.
 */
export const searchReaders = pgView('search_readers', {
  searchId: uuid('search_id').notNull(),
  userId: uuid('user_id').notNull(),
  access: text('access', { enum: ACCESS_KINDS }).notNull(),
}).as(sql`
  select search_id, user_id, role as access from memberships
  union all
  select s.search_id, r.concierge_id, 'concierge'
  from concierge_shares s join concierge_requests r on r.id = s.request_id
  where s.status = 'shared' and r.status in ('assigned', 'active')`);

/** Selects how a person may read a search, or null, as part of a larger query. */
export const accessColumn = (searchId: Id, userId: Id): SQL<SearchAccess | null> =>
  subquery(sql`select ${searchReaders.access} from ${searchReaders}
    where ${searchReaders.searchId} = ${searchId} and ${searchReaders.userId} = ${userId} limit 1`);

interface Asker {
  searchId: string;
  userId: string;
}

const findReader = statement((db, given: Given<Asker>) =>
  db
    .select({ access: searchReaders.access })
    .from(searchReaders)
    .where(and(eq(searchReaders.searchId, given('searchId')), eq(searchReaders.userId, given('userId')))),
);

export const accessTo = async (db: Db, searchId: string, userId: string): Promise<SearchAccess | null> =>
  (await findReader(db, { searchId, userId }))[0]?.access ?? null;

const findReaders = statement((db, given: Given<{ searchId: string }>) =>
  db
    .selectDistinct({ userId: searchReaders.userId })
    .from(searchReaders)
    .where(eq(searchReaders.searchId, given('searchId')))
    .orderBy(asc(searchReaders.userId)),
);

export const readersOf = async (db: Db, searchId: string): Promise<string[]> =>
  (await findReaders(db, { searchId })).map(({ userId }) => userId);

export interface Need {
  /** `reader` takes in the concierge; `member` is the tribe alone. The default is `reader`. */
  as?: 'reader' | 'member' | 'owner';
  /** Refuse when the search is archived. */
  active?: boolean;
}

export type SearchRow = typeof searches.$inferSelect;

/** Refuses unless `found`, a search with the caller's `accessColumn`, meets the need. */
export function checkAccess<T extends { access: SearchAccess | null; status: SearchRow['status'] }>(
  found: T | undefined,
  { as = 'reader', active = false }: Need = {},
): T & { access: SearchAccess } {
  if (!found) throw notFound('that search');
  const { access } = found;
  if (!access) throw forbidden("You aren't in this search's tribe", 'outside_tribe');
  if (as !== 'reader' && access === 'concierge') throw forbidden('Only the tribe can do this', 'tribe_only');
  if (as === 'owner' && access !== 'owner')
    throw forbidden("Only the search's owner can do this", 'owner_only');
  if (active && found.status === 'archived')
    throw conflict('archived', 'This search is archived, so it can only be read');
  return { ...found, access };
}

const findSearch = statement((db, given: Given<Asker>) =>
  db
    .select({ ...getTableColumns(searches), access: accessColumn(searches.id, given('userId')) })
    .from(searches)
    .where(eq(searches.id, given('searchId'))),
);

/** The search and the person's standing in it, or a refusal. For a write, use `lockSearch`. */
export async function requireAccess(
  db: Db,
  searchId: string,
  userId: string,
  need?: Need,
): Promise<SearchRow & { access: SearchAccess }> {
  const [found] = await findSearch(db, { searchId, userId });
  return checkAccess(found, need);
}

const takeLock = statement((db, given: Given<{ searchId: string }>) =>
  db
    .select({ id: searches.id })
    .from(searches)
    .where(eq(searches.id, given('searchId')))
    .for('no key update'),
);

/** Takes the search's lock until the commit, whoever is asking. */
export async function holdSearch(tx: Db, searchId: string): Promise<void> {
  await takeLock(tx, { searchId });
}

/** As `requireAccess`, holding the search's lock until the commit, so that no removal or archiving slips in between. */
export async function lockSearch(
  tx: Db,
  searchId: string,
  userId: string,
  need?: Need,
): Promise<SearchRow & { access: SearchAccess }> {
  await holdSearch(tx, searchId);
  return requireAccess(tx, searchId, userId, { active: true, ...need });
}
