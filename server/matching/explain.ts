import { sql, type SQL } from 'drizzle-orm';
import { explainerFor, whyLeftOut } from '#domain/matching/explain';
import type { HomeMatch } from '#domain/matching/match';
import type { AppContext } from '../context';
import { properties } from '../listings/tables';
import { subquery } from '../platform/database/columns';
import { statement, type Given } from '../platform/database/statement';
import { shortlistItems } from '../tribes/tables';
import { factColumns } from './catalogue';
import { readOutlook } from './outlook';

/** Some homes, as one search sees them. The next two are for statements on `properties` that are given this. */
export interface HomesAsked {
  searchId: string;
  ids: string[];
}
export const isAskedFor = (given: Given<HomesAsked>): SQL =>
  sql`${properties.id} = any(${given('ids')}::uuid[])`;
export const shortlistItemColumn = (given: Given<HomesAsked>): SQL<string | null> =>
  subquery(sql`select ${shortlistItems.id} from ${shortlistItems}
    where ${shortlistItems.searchId} = ${given('searchId')}
      and ${shortlistItems.propertyId} = ${properties.id} and ${shortlistItems.ruledOutAt} is null`);

const findFacts = statement((db, given: Given<HomesAsked>) =>
  db
    .select({ ...factColumns, status: properties.status, shortlistItemId: shortlistItemColumn(given) })
    .from(properties)
    .where(isAskedFor(given)),
);

/**
 * How any homes suit a search, by id, in two queries. It refuses a viewer who may not read the search; whether they
 * may see the homes is the caller's to check. With `shared`, nobody's taste counts. Not for use in a transaction.
 */
export async function explainHomes(
  context: AppContext,
  searchId: string,
  viewerId: string,
  propertyIds: string[],
  { shared = false } = {},
): Promise<Map<string, HomeMatch>> {
  const { criteria, taste, hiddenIds } = await readOutlook(context, searchId, viewerId);
  const homes = await findFacts(context.db, { searchId, ids: propertyIds });
  const explain = explainerFor(criteria, shared ? null : taste);
  return new Map(
    homes.map((home) => {
      const hidden = hiddenIds.includes(home.id);
      const leftOutBecause = [
        ...(home.status === 'live' ? [] : ['No longer available']),
        ...(hidden ? ['Hidden from this search'] : []),
        ...whyLeftOut(criteria, home),
      ];
      return [home.id, { ...explain(home), leftOutBecause, hidden, shortlistItemId: home.shortlistItemId }];
    }),
  );
}
