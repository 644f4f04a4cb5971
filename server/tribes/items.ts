import { and, count, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantSchema } from '#domain/fields';
import { homeLabel } from '#domain/listings/home';
import type { SearchAccess } from '#domain/searches/search';
import type { ComparedHome, ShortlistItem, ShortlistPage, ShortlistQuery } from '#domain/tribes/shortlist';
import type { AppContext } from '../context';
import { properties } from '../listings/tables';
import { explainHomes } from '../matching/explain';
import { searches } from '../matching/tables';
import { BEFORE_EVERY_ID, type Id } from '../platform/database/columns';
import { statement, unseen, type Given } from '../platform/database/statement';
import type { Db } from '../platform/database/types';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { accessColumn, requireAccess, type Need } from './access';
import { averageStars, itemColumns } from './itemShape';
import { shortlistItems } from './tables';

const { id, searchId, propertyId, addedAt, ruledOutAt } = shortlistItems;

const NO_SUCH_ITEM = 'that shortlisted home';

/** Access is asked again in the query itself, so that someone removed a moment ago reads nothing newer. */
const selectItems = (db: Db, readerId: Id, where: SQL | undefined) =>
  db
    .select(itemColumns)
    .from(shortlistItems)
    .innerJoin(properties, eq(properties.id, propertyId))
    .where(and(where, isNotNull(accessColumn(searchId, readerId))));

const findItem = statement((db, given: Given<{ itemId: string; readerId: string }>) =>
  selectItems(db, given('readerId'), eq(id, given('itemId'))),
);

export async function itemById(db: Db, itemId: string, readerId: string): Promise<ShortlistItem> {
  const [item] = await findItem(db, { itemId, readerId });
  if (!item) throw notFound(NO_SUCH_ITEM);
  return item;
}

/** Where an item is, and the caller's standing there. */
export interface ItemPlace {
  shortlistItemId: string;
  searchId: string;
  propertyId: string;
  /** "2-bed flat in Camden Town". */
  label: string;
  access: SearchAccess;
}

function selectPlace(db: Db, given: Given<{ itemId: string }>) {
  const { type, bedrooms, area } = properties;
  return db
    .select({ shortlistItemId: id, searchId, propertyId, home: { type, bedrooms, area } })
    .from(shortlistItems)
    .innerJoin(properties, eq(properties.id, propertyId))
    .innerJoin(searches, eq(searches.id, searchId))
    .where(eq(id, given('itemId')));
}

const findPlace = statement(selectPlace);
const findPlaceAndHoldSearch = statement((db, given: Given<{ itemId: string }>) =>
  selectPlace(db, given).for('no key update', { of: searches }),
);

async function locate(db: Db, itemId: string, find = findPlace): Promise<Omit<ItemPlace, 'access'>> {
  const [found] = await find(db, { itemId });
  if (!found) throw notFound(NO_SUCH_ITEM);
  const { home, ...place } = found;
  return { ...place, label: homeLabel(home) };
}

/** Refuses unless the person may read the search and the item is in it. */
export async function requireItem(db: Db, search: string, itemId: string, userId: string): Promise<void> {
  await requireAccess(db, search, userId);
  if ((await locate(db, itemId)).searchId !== search) throw notFound(NO_SUCH_ITEM);
}

/** For a write: holds the lock of the item's search until the commit. */
export async function lockItem(tx: Db, itemId: string, userId: string, need?: Need): Promise<ItemPlace> {
  const place = await locate(tx, itemId, findPlaceAndHoldSearch);
  const { access } = await requireAccess(tx, place.searchId, userId, { active: true, ...need });
  return { ...place, access };
}

const position = z.tuple([z.number(), instantSchema, idSchema]);
const BEFORE_THE_FIRST: z.output<typeof position> = [
  Number.MAX_SAFE_INTEGER,
  new Date(0).toISOString(),
  BEFORE_EVERY_ID,
];

interface PageAsked {
  search: string;
  readerId: string;
  byRating: boolean;
  /** The values of "is ruled out" to show. */
  ruledOut: boolean[];
  onlyHome: string | null;
  afterRank: number;
  afterTime: string;
  afterId: string;
  limit: number;
}

const RULED_OUT = { shortlisted: [false], ruled_out: [true], all: [false, true] };

const findPage = statement((db, given: Given<PageAsked>) => {
  const rank = sql`case when ${unseen(given('byRating'), 'boolean')} then coalesce(${averageStars}, 0) else 0 end`;
  const wanted = and(
    eq(searchId, given('search')),
    sql`(${isNotNull(ruledOutAt)}) = any(${unseen(given('ruledOut'), 'boolean[]')})`,
    sql`${propertyId} = coalesce(${unseen(given('onlyHome'), 'uuid')}, ${propertyId})`,
    sql`(${rank}, ${addedAt}, ${id})
      < (${given('afterRank')}::float8, ${given('afterTime')}::timestamptz, ${given('afterId')}::uuid)`,
  );
  return selectItems(db, given('readerId'), wanted)
    .orderBy(desc(rank), desc(addedAt), desc(id))
    .limit(sql.placeholder('limit'));
});

const countItems = statement((db, given: Given<{ search: string }>) =>
  db
    .select({ all: count(), ruledOut: count(ruledOutAt) })
    .from(shortlistItems)
    .where(eq(searchId, given('search'))),
);

export async function shortlistOf(
  db: Db,
  search: string,
  readerId: string,
  query: ShortlistQuery,
): Promise<ShortlistPage> {
  await requireAccess(db, search, readerId);
  const byRating = query.sort === 'rating';
  const [afterRank, afterTime, afterId] = query.cursor
    ? decodeCursor(position, query.cursor)
    : BEFORE_THE_FIRST;
  const rows = await findPage(db, {
    ...{ search, readerId, byRating, afterRank, afterTime, afterId },
    ruledOut: RULED_OUT[query.show],
    onlyHome: query.propertyId ?? null,
    limit: query.limit + 1,
  });
  const [{ all, ruledOut }] = await countItems(db, { search });
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit),
    nextCursor: last && encodeCursor([byRating ? (last.averageStars ?? 0) : 0, last.addedAt, last.id]),
    counts: { shortlisted: all - ruledOut, ruledOut },
  };
}

/** In the order asked for. */
export async function compareItems(
  context: AppContext,
  search: string,
  readerId: string,
  itemIds: string[],
): Promise<ComparedHome[]> {
  await requireAccess(context.db, search, readerId);
  const items = await selectItems(context.db, readerId, and(eq(searchId, search), inArray(id, itemIds)));
  const homeIds = items.map((item) => item.propertyId);
  const matches = await explainHomes(context, search, readerId, homeIds, { shared: true });
  return [...new Set(itemIds)].map((itemId) => {
    const item = items.find((candidate) => candidate.id === itemId);
    const match = item && matches.get(item.propertyId);
    if (!match) throw notFound(NO_SUCH_ITEM);
    return { ...match, ...item };
  });
}
