import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { isWorking } from '#domain/concierge/request';
import type { Page, PageQuery } from '#domain/fields';
import type { Home } from '#domain/listings/home';
import { movesFor, statusForAgent, stepsForAgent, type OfferState } from '#domain/offers/negotiation';
import type { Offer, OfferParty } from '#domain/offers/offer';
import { users } from '../../accounts/tables';
import { standingColumn } from '../../concierge/standing';
import { conciergeRequests } from '../../concierge/tables';
import { homeColumns } from '../../listings/homeShape';
import { properties } from '../../listings/tables';
import type { Db } from '../../platform/database/types';
import { keyset } from '../../platform/paging';
import type { Caller } from '../../platform/route';
import { accessColumn } from '../../tribes/access';
import { addressFor, type Listing, type Side } from '../shape';
import { offers } from '../tables';

export type OfferRow = typeof offers.$inferSelect;

/** An offer that the caller may see. */
export interface SeenOffer {
  row: OfferRow;
  home: Home & { privateSearchId: string | null };
  /** The capacities in which the caller may act. A guest has none. */
  parties: OfferParty[];
  view: Offer;
}

export const stateOf = ({ status, sharedAt, settled }: OfferRow): OfferState => ({
  status,
  settled,
  shared: sharedAt !== null,
});

const sideOf = ({ role }: Caller): Side => (role === 'agent' ? 'agent' : 'tribe');

/** The agent sees an offer once the client has approved it. The other side must follow the request and read the search. */
const seenBy = (caller: Caller): SQL | undefined =>
  sideOf(caller) === 'agent'
    ? and(eq(properties.agentId, caller.id), isNotNull(offers.sharedAt))
    : and(isNotNull(standingColumn(caller.id)), isNotNull(accessColumn(offers.searchId, caller.id)));

async function selectOffers(
  db: Db,
  caller: Caller,
  { where, orderBy = [], limit }: Listing,
): Promise<SeenOffer[]> {
  const side = sideOf(caller);
  const found = await db
    .select({
      row: offers,
      property: homeColumns,
      privateSearchId: properties.privateSearchId,
      address: addressFor(side, offers.searchId),
      clientName: users.displayName,
      standing: standingColumn(caller.id),
      requestStatus: conciergeRequests.status,
    })
    .from(offers)
    .innerJoin(properties, eq(properties.id, offers.propertyId))
    .innerJoin(conciergeRequests, eq(conciergeRequests.id, offers.requestId))
    .innerJoin(users, eq(users.id, conciergeRequests.userId))
    .where(and(seenBy(caller), where))
    .orderBy(...orderBy)
    .limit(limit);
  return found.map(({ row, property, privateSearchId, address, clientName, standing, requestStatus }) => {
    const foundElsewhere = privateSearchId !== null;
    const parties: OfferParty[] = [];
    if (standing && standing !== 'guest' && isWorking(requestStatus)) parties.push(standing);
    if (side === 'agent' || (standing === 'concierge' && foundElsewhere)) parties.push('agent');
    const steps = side === 'agent' ? stepsForAgent(row.steps) : row.steps;
    const { terms } = steps[steps.length - 1];
    const { id, propertyId, askingRentPcm } = row;
    const view: Offer = {
      ...{ id, propertyId, property, address, clientName, foundElsewhere, askingRentPcm, terms, steps },
      status: side === 'agent' ? statusForAgent(row.status) : row.status,
      savingPcm: askingRentPcm - terms.rentPcm,
      moves: movesFor(stateOf(row), parties),
    };
    return { row, home: { ...property, privateSearchId }, parties, view };
  });
}

export async function offerFor(db: Db, caller: Caller, id: string): Promise<SeenOffer | undefined> {
  return (await selectOffers(db, caller, { where: eq(offers.id, id), limit: 1 }))[0];
}

export async function pageOffers(
  db: Db,
  caller: Caller,
  query: PageQuery,
  which?: SQL,
): Promise<Page<Offer>> {
  const time = sideOf(caller) === 'agent' ? 'sharedAt' : 'createdAt';
  const { where, page, ...order } = keyset(query, offers[time], offers.id);
  const seen = await selectOffers(db, caller, { ...order, where: and(which, where) });
  return page(
    seen.map(({ row, view }) => ({ ...view, at: row[time]! })),
    ({ at }) => at,
  );
}
