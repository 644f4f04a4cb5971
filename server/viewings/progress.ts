import { sql, type SQL } from 'drizzle-orm';
import type { ViewingStatus } from '#domain/viewings/viewing';
import { subquery, type Id } from '../platform/database/columns';
import { searchReaders } from '../tribes/access';

/**
 * Select expressions for how far a tribe has got with a home. Their tables have aliases of their own,
 * so they can sit inside a query on viewings or offers too.
 */

/** The status of the viewing that matters most (confirmed, pending, done, else the latest), or null. */
export const viewingStatusColumn = (searchId: Id, propertyId: Id): SQL<ViewingStatus | null> =>
  subquery(sql`select best.status from viewings best
    where best.search_id = ${searchId} and best.property_id = ${propertyId}
    order by array_position(array['confirmed', 'pending', 'done'], best.status), best.updated_at desc limit 1`);

const accepted = (propertyId: Id): SQL =>
  sql`select won.search_id from offers won where won.property_id = ${propertyId} and won.status = 'accepted'`;

const admitted = (propertyId: Id): SQL =>
  sql`${accepted(propertyId)} union all select seen.search_id from viewings seen
    where seen.property_id = ${propertyId} and seen.status in ('confirmed', 'done')`;

const readsOneOf = (searchIds: SQL, userId: Id): SQL<boolean> =>
  subquery(sql`exists (select from ${searchReaders}
    where ${searchReaders.userId} = ${userId} and ${searchReaders.searchId} in (${searchIds}))`);

/** "Yours": this search's offer for the home was accepted. */
export const yoursColumn = (searchId: Id, propertyId: Id): SQL<boolean> =>
  subquery(sql`${searchId} in (${accepted(propertyId)})`);

/** "Yours", through any search that the person may read. */
export const yoursForPersonColumn = (userId: Id, propertyId: Id): SQL<boolean> =>
  readsOneOf(accepted(propertyId), userId);

/** Whether this search has a confirmed viewing of the home or an accepted offer for it. */
export const searchKnowsAddressColumn = (searchId: Id, propertyId: Id): SQL<boolean> =>
  subquery(sql`${searchId} in (${admitted(propertyId)})`);

/** The same, through any search that the person may read. The home's own agent is not covered. */
export const knowsAddressColumn = (userId: Id, propertyId: Id): SQL<boolean> =>
  readsOneOf(admitted(propertyId), userId);
