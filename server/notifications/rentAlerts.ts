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
import { recordActivity } from './record';

/** One entry for each tribe that has any of these homes on its shortlist. */
export async function announceRentChanges(
  work: Work,
  { changes }: Happenings['homes.repriced'],
): Promise<void> {
  const byHome = new Map(changes.map((change) => [change.propertyId, change]));
  const items = await work.tx
    .select({
      id: properties.id,
      searchId: searches.id,
      type: properties.type,
      bedrooms: properties.bedrooms,
      area: properties.area,
    })
    .from(shortlistItems)
    .innerJoin(searches, and(eq(searches.id, shortlistItems.searchId), eq(searches.status, 'active')))
    .innerJoin(properties, eq(properties.id, shortlistItems.propertyId))
    .where(and(inArray(shortlistItems.propertyId, [...byHome.keys()]), isNull(shortlistItems.ruledOutAt)));
  for (const [searchId, homes] of groupBy(items, (item) => item.searchId)) {
    const { from, to } = byHome.get(homes[0].id)!;
    await recordActivity(work, {
      kind: 'rent',
      searchId,
      text: `${homeLabel(homes[0])}: the rent went ${to < from ? 'down' : 'up'} from ${formatPounds(from)} to ${formatPounds(to)}`,
      link: screenLinks.shortlist(searchId),
      mergeKey: `rent:${searchId}`,
      count: homes.length,
      mergedText: '{count} rent changes on your shortlist',
    });
  }
}
