import { and, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Person } from '#domain/accounts/user';
import type { Page, PageQuery } from '#domain/fields';
import { inUtc, OPEN_VIEWING_STATUSES, type Viewing, type ViewingReport } from '#domain/viewings/viewing';
import { users } from '../accounts/tables';
import { homeColumns } from '../listings/homeShape';
import { photosOf } from '../listings/photos/attach';
import { properties } from '../listings/tables';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { searchReaders } from '../tribes/access';
import { shortlistItems } from '../tribes/tables';
import { searchKnowsAddressColumn } from './progress';
import { overlapsViewing } from './slots';
import { viewingReports, viewings } from './tables';

/** `tribe` takes in their concierge. */
export type Side = 'tribe' | 'agent';

export const isOpen = inArray(viewings.status, OPEN_VIEWING_STATUSES);
export const isPast = notInArray(viewings.status, [...OPEN_VIEWING_STATUSES]);

/** The home's address if this side may know it, else null. */
export const addressFor = (side: Side, searchId: PgColumn | string): SQL<string | null> =>
  subquery(sql`case when ${side === 'agent' ? sql`true` : searchKnowsAddressColumn(searchId, properties.id)}
    then concat_ws(', ', nullif(${properties.address}, ''), nullif(${properties.postcode}, '')) end`);

/** Someone who can no longer read the search is no longer going. */
const attendees = subquery<Person[]>(sql`
  select coalesce(json_agg(json_build_object('id', going.id, 'displayName', going.display_name)
    order by array_position(${viewings.attendeeIds}, going.id)), '[]')
  from users going where going.id = any(${viewings.attendeeIds}) and exists (select from ${searchReaders}
    where ${searchReaders.searchId} = ${viewings.searchId} and ${searchReaders.userId} = going.id)`);

const takenSlots = subquery<string[]>(sql`
  select coalesce(json_agg(asked), '[]') from jsonb_array_elements_text(${viewings.slots}) asked
  where ${viewings.status} = 'pending' and exists (select from viewings held
    where held.property_id = ${viewings.propertyId} and held.slot = asked::timestamptz
    and held.status in ('confirmed', 'done'))`);

const overlappingSlots = subquery<string[]>(sql`
  select coalesce(json_agg(asked), '[]') from jsonb_array_elements_text(${viewings.slots}) asked
  where ${viewings.status} = 'pending' and ${overlapsViewing(viewings.propertyId, sql`asked::timestamptz`)}`);

const report = subquery<ViewingReport | null>(sql`
  select json_build_object('author', json_build_object('id', author.id, 'displayName', author.display_name),
    'text', ${viewingReports.text}, 'postedAt', ${viewingReports.postedAt}, 'photos', ${photosOf(viewings.id)})
  from ${viewingReports} join users author on author.id = ${viewingReports.authorId}
  where ${viewingReports.viewingId} = ${viewings.id}`);

const shortlistItemId = subquery<string | null>(sql`select ${shortlistItems.id} from ${shortlistItems}
  where ${shortlistItems.searchId} = ${viewings.searchId} and ${shortlistItems.propertyId} = ${viewings.propertyId}`);

export interface Listing {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
}

/** Viewings as one side may see them, in one query. */
export async function selectViewings(
  db: Db,
  side: Side,
  { where, orderBy = [], limit }: Listing,
): Promise<Viewing[]> {
  const rows = await db
    .select({
      row: viewings,
      shared: {
        requesterName: users.displayName,
        address: addressFor(side, viewings.searchId),
        attendees,
        takenSlots,
        overlappingSlots: side === 'agent' ? overlappingSlots : sql<string[]>`'[]'::json`,
      },
      property: homeColumns,
      privateSearchId: properties.privateSearchId,
      ...{ report, shortlistItemId },
    })
    .from(viewings)
    .innerJoin(properties, eq(properties.id, viewings.propertyId))
    .innerJoin(users, eq(users.id, viewings.requesterId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ row: { travelMode, attendeeIds, ...row }, shared, property, ...tribeOnly }) => ({
    ...row,
    ...shared,
    property,
    ...(side === 'tribe' && {
      travelMode,
      foundElsewhere: tribeOnly.privateSearchId !== null,
      shortlistItemId: tribeOnly.shortlistItemId,
      report: tribeOnly.report && { ...tribeOnly.report, postedAt: inUtc(tribeOnly.report.postedAt) },
    }),
  }));
}

export async function viewingFor(db: Db, side: Side, id: string): Promise<Viewing> {
  const [viewing] = await selectViewings(db, side, { where: eq(viewings.id, id), limit: 1 });
  return viewing;
}

export async function pageViewings(
  db: Db,
  side: Side,
  which: SQL | undefined,
  query: PageQuery,
  first: 'newest' | 'oldest',
): Promise<Page<Viewing>> {
  const { where, page, ...order } = keyset(query, viewings.slot, viewings.id, first);
  return page(await selectViewings(db, side, { ...order, where: and(which, where) }), ({ slot }) => slot);
}
