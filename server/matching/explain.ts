import { sql, type SQL } from 'drizzle-orm';
import { explainerFor, whyLeftOut } from '#domain/matching/explain';
import type { HomeMatch } from '#domain/matching/match';
import type { AppContext } from '../context';
import { properties } from '../listings/tables';
import { subquery } from '../platform/database/columns';
import { shortlistItems } from '../tribes/tables';
import { factColumns } from './catalogue';
import { readOutlook } from './outlook';
import { perServer } from './perServer';

/** For queries on `properties` that are given `searchId` and `ids`. */
export const isAskedFor = sql`${properties.id} = any(${sql.placeholder('ids')}::uuid[])`;
export const shortlistItemColumn: SQL<string | null> = subquery(sql`
  select ${shortlistItems.id} from ${shortlistItems}
  where ${shortlistItems.searchId} = ${sql.placeholder('searchId')}
    and ${shortlistItems.propertyId} = ${properties.id} and ${shortlistItems.ruledOutAt} is null`);

const factsQuery = perServer(({ db }) =>
  db
    .select({ ...factColumns, status: properties.status, shortlistItemId: shortlistItemColumn })
    .from(properties)
    .where(isAskedFor)
    .prepare('read_home_facts'),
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
  const homes = await factsQuery(context).execute({ searchId, ids: propertyIds });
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
