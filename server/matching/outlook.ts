import { eq, sql } from 'drizzle-orm';
import type { Criteria } from '#domain/matching/formula';
import type { Taste } from '#domain/matching/taste';
import type { Search } from '#domain/searches/search';
import type { AppContext } from '../context';
import { statement, type Given } from '../platform/database/statement';
import { accessColumn, checkAccess } from '../tribes/access';
import { catalogueOf, revisionColumn } from './catalogue';
import { tastes } from './choiceTables';
import { criteriaOf } from './drafts';
import type { HomeStore } from './ranking/store';
import { hiddenIdsColumn, searchColumns } from './searches';
import { searches } from './tables';
import { currentTaste } from './tastes';

/** A search as one person sees it now. */
export interface Outlook {
  search: Search;
  criteria: Criteria;
  hiddenIds: string[];
  /** Null while it is neutral, and always for a concierge. */
  taste: Taste | null;
  /** The revision that the homes had reached. */
  revision: number;
}

const findOutlook = statement((db, given: Given<{ searchId: string; viewerId: string }>) =>
  db
    .select({
      ...searchColumns,
      access: accessColumn(searches.id, given('viewerId')),
      hiddenIds: hiddenIdsColumn,
      revision: revisionColumn,
      weights: tastes.weights,
      stale: sql<boolean | null>`${tastes.folded} < ${tastes.changes}`,
    })
    .from(searches)
    .leftJoin(tastes, eq(tastes.userId, given('viewerId')))
    .where(eq(searches.id, given('searchId'))),
);

/** Everything that ranking needs, in one query, or a refusal. Not for use in a transaction. */
export async function readOutlook(context: AppContext, searchId: string, viewerId: string): Promise<Outlook> {
  const [found] = await findOutlook(context.db, { searchId, viewerId });
  const { hiddenIds, revision, weights, stale, ...search } = checkAccess(found);
  const taste =
    search.access === 'concierge' ? null : stale ? await currentTaste(context, viewerId) : weights;
  return { search, criteria: criteriaOf(context.places, search), hiddenIds, taste, revision };
}

/** The same, with columns that are at least as new. */
export async function readOutlookWithHomes(
  context: AppContext,
  searchId: string,
  viewerId: string,
): Promise<Outlook & { store: HomeStore }> {
  const outlook = await readOutlook(context, searchId, viewerId);
  return { ...outlook, store: await catalogueOf(context.db).at(outlook.revision) };
}
