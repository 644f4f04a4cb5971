import { and, eq, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '#domain/fields';
import type { SearchPreview, SearchSummary } from '#domain/searches/api';
import type { SearchInput } from '#domain/searches/search';
import type { AppContext } from '../context';
import { NOW, subquery } from '../platform/database/columns';
import { keyset } from '../platform/paging';
import { requireAccess } from '../tribes/access';
import { memberships } from '../tribes/tables';
import { NO_REQUIREMENTS } from './advice/nearestMiss';
import { catalogueOf, revisionColumn } from './catalogue';
import { criteriaOf, draftSearch, editableBy, redraftSearch } from './drafts';
import { readOutlook } from './outlook';
import { sift } from './ranking/sift';
import { countPublishedSince } from './ranking/tallies';
import { hiddenIdsColumn, searchColumns } from './searches';
import { searches, searchVisits } from './tables';

export async function listSearches(
  context: AppContext,
  userId: string,
  query: PageQuery,
): Promise<Page<SearchSummary>> {
  const paging = keyset(query, searches.createdAt, searches.id);
  const rows = await context.db
    .select({
      ...searchColumns,
      access: memberships.role,
      memberCount: subquery<number>(
        sql`select count(*)::int from ${memberships} m where m.search_id = ${searches.id}`,
      ),
      seenAt: sql`greatest(${searchVisits.at}, ${memberships.joinedAt})`.mapWith(searchVisits.at),
      hiddenIds: hiddenIdsColumn,
      revision: revisionColumn,
    })
    .from(memberships)
    .innerJoin(searches, eq(searches.id, memberships.searchId))
    .leftJoin(searchVisits, and(eq(searchVisits.userId, userId), eq(searchVisits.searchId, searches.id)))
    .where(and(eq(memberships.userId, userId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const page = paging.page(rows, (row) => row.createdAt);
  if (rows.length === 0) return { items: [] };
  const store = await catalogueOf(context.db).at(rows[0].revision);
  const items = page.items.map((search) => {
    const selection = sift(store, criteriaOf(context.places, search), search.hiddenIds);
    const newMatches =
      search.status === 'active' ? countPublishedSince(selection, Date.parse(search.seenAt)) : 0;
    return { ...search, total: selection.total, newMatches };
  });
  return { ...page, items };
}

export function markVisited(context: AppContext, searchId: string, userId: string): Promise<void> {
  return context.write(async ({ tx }) => {
    await requireAccess(tx, searchId, userId);
    await tx
      .insert(searchVisits)
      .values({ searchId, userId })
      .onConflictDoUpdate({ target: [searchVisits.userId, searchVisits.searchId], set: { at: NOW } });
  });
}

/** The counts that saving would give: as a new search, or as the owner's edit of `searchId`. */
export async function previewSearch(
  context: AppContext,
  viewerId: string,
  input: SearchInput,
  searchId?: string,
): Promise<SearchPreview> {
  const { places } = context;
  const saved = searchId ? await readOutlook(context, searchId, viewerId) : null;
  const draft = saved
    ? redraftSearch(places, saved.search, input, editableBy(saved.search, saved.search.ownerId))
    : draftSearch(places, input);
  const store = await catalogueOf(context.db).current();
  const criteria = criteriaOf(places, draft);
  const { total, withinLimits } = sift(store, criteria, saved?.hiddenIds);
  const anyListed = total > 0 || sift(store, { ...criteria, ...NO_REQUIREMENTS, commuters: [] }).total > 0;
  const { city, bbox } = draft;
  return { city, anyListed, total, withinLimits, bbox, coverage: places.coverageIn(bbox) };
}
