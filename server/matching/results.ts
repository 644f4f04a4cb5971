import { and } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '#domain/fields';
import type { ResultsPage, ResultsQuery } from '#domain/matching/api';
import { explainerFor } from '#domain/matching/explain';
import { RESULT_SORTS } from '#domain/matching/filters';
import type { Standing } from '#domain/matching/formula';
import { tasteSchema } from '#domain/matching/taste';
import type { SearchPatch } from '#domain/searches/search';
import type { AppContext } from '../context';
import { homeColumns } from '../listings/homeShape';
import { properties } from '../listings/tables';
import { statement, type Given } from '../platform/database/statement';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { invalid } from '../platform/refusal';
import { isRanked } from './catalogue';
import { criteriaOf, redraftSearch } from './drafts';
import { isAskedFor, shortlistItemColumn, type HomesAsked } from './explain';
import { readOutlookWithHomes, type Outlook } from './outlook';
import { sift } from './ranking/sift';
import { topOf, type Order } from './ranking/top';

const standingSchema: z.ZodType<Standing> = z.object({
  lead: z.number(),
  key: z.number(),
  strain: z.number(),
  rent: z.number(),
  id: idSchema,
});

/** It carries the taste that ranked the first page, so that any server goes on in the same order while that taste changes. */
const cursorSchema = z.object({
  sort: z.enum(RESULT_SORTS),
  taste: tasteSchema.nullable(),
  after: standingSchema,
});

function orderFor({ search, taste }: Outlook, { sort, cursor }: ResultsQuery): Order {
  if (!cursor) return { sort, taste };
  const order = decodeCursor(cursorSchema, cursor);
  if (order.sort !== sort)
    throw invalid('cursor', 'That cursor is for another sort. Start again from the first page');
  return search.access === 'concierge' ? { ...order, taste: null } : order;
}

const findPage = statement((db, given: Given<HomesAsked>) =>
  db
    .select({
      ...homeColumns,
      surroundings: properties.surroundings,
      shortlistItemId: shortlistItemColumn(given),
    })
    .from(properties)
    .where(and(isAskedFor(given), isRanked)),
);

/** The columns choose and order a page; the plain formula then explains its homes. `variation` is tried unsaved. */
export async function readResults(
  context: AppContext,
  searchId: string,
  viewerId: string,
  query: ResultsQuery,
  variation?: SearchPatch,
): Promise<ResultsPage> {
  const { places } = context;
  const outlook = await readOutlookWithHomes(context, searchId, viewerId);
  const criteria = variation
    ? criteriaOf(
        places,
        redraftSearch(places, outlook.search, variation, () => true),
      )
    : outlook.criteria;
  const order = orderFor(outlook, query);
  const selection = sift(outlook.store, criteria, outlook.hiddenIds, query);
  const { total, withinLimits } = selection;
  const standings = topOf(selection, order, query.limit + 1);
  const ids = standings.slice(0, query.limit).map(({ id }) => id);
  const rows = ids.length > 0 ? await findPage(context.db, { searchId, ids }) : [];
  const explain = explainerFor(criteria, order.taste);
  const items = rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((home) => ({ ...explain(home), property: home, shortlistItemId: home.shortlistItemId }));
  const more = standings.length > query.limit;
  const nextCursor = more ? encodeCursor({ ...order, after: standings[query.limit - 1] }) : undefined;
  return { total, withinLimits, items, nextCursor };
}
