import { and, eq, inArray, isNull } from 'drizzle-orm';
import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { properties } from '../listings/tables';
import { searches } from '../matching/tables';
import { groupBy } from '../platform/groupBy';
import type { Work } from '../platform/work';
import type { Happenings } from '../reactions';
import { shortlistItems } from '../tribes/tables';
import { yoursColumn } from '../viewings/progress';
import { recordActivity, type News } from './record';

interface Change extends Pick<News, 'kind' | 'mergedText'> {
  propertyIds: string[];
  /** Completes "2-bed flat in Camden Town…". */
  describe(propertyId: string): string;
  /** Leaves out the tribe whose offer for the home was accepted. */
  exceptTakers?: boolean;
}

/** One entry for each tribe that has any of these homes on its shortlist. */
async function tellShortlisters(
  work: Work,
  { propertyIds, describe, exceptTakers, ...news }: Change,
): Promise<void> {
  const { id, type, bedrooms, area } = properties;
  const items = await work.tx
    .select({ id, type, bedrooms, area, searchId: searches.id, taken: yoursColumn(searches.id, id) })
    .from(shortlistItems)
    .innerJoin(searches, and(eq(searches.id, shortlistItems.searchId), eq(searches.status, 'active')))
    .innerJoin(properties, eq(id, shortlistItems.propertyId))
    .where(and(inArray(shortlistItems.propertyId, propertyIds), isNull(shortlistItems.ruledOutAt)));
  const affected = items.filter(({ taken }) => !(exceptTakers && taken));
  for (const [searchId, homes] of groupBy(affected, (item) => item.searchId)) {
    await recordActivity(work, {
      ...news,
      searchId,
      text: homeLabel(homes[0]) + describe(homes[0].id),
      link: screenLinks.shortlist(searchId),
      mergeKey: `shortlist-${news.kind}:${searchId}`,
      count: homes.length,
    });
  }
}

export function announceRentChanges(work: Work, { changes }: Happenings['homes.repriced']): Promise<void> {
  const byHome = new Map(changes.map((change) => [change.propertyId, change]));
  return tellShortlisters(work, {
    kind: 'rent',
    propertyIds: [...byHome.keys()],
    mergedText: '{count} rent changes on your shortlist',
    describe(propertyId) {
      const { from, to } = byHome.get(propertyId)!;
      return `: the rent went ${to < from ? 'down' : 'up'} from ${formatPounds(from)} to ${formatPounds(to)}`;
    },
  });
}

export async function announceWithdrawals(
  work: Work,
  { propertyIds, status }: Happenings['homes.withdrawn'],
): Promise<void> {
  if (status === 'draft') return;
  await tellShortlisters(work, {
    kind: 'tribe',
    propertyIds,
    exceptTakers: true,
    mergedText: '{count} homes on your shortlist are no longer available',
    describe: () => ' is no longer available',
  });
}
