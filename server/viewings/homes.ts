import { asc, inArray } from 'drizzle-orm';
import type { Home } from '#domain/listings/home';
import { properties } from '../listings/tables';
import type { Db } from '../platform/database/types';
import { conflict, notFound } from '../platform/refusal';

const { id, agentId, privateSearchId, status, type, bedrooms, area, nation, rentPcm } = properties;

/** What viewings and offers need to know of a home. */
export const homeFacts = { id, agentId, privateSearchId, status, type, bedrooms, area, nation, rentPcm };
export type HomeFacts = Pick<Home, Exclude<keyof typeof homeFacts, 'privateSearchId'>> & {
  privateSearchId: string | null;
};

/** The agent to tell. A home found elsewhere has none here. */
export const agentsOf = (home: HomeFacts): string[] => (home.privateSearchId ? [] : [home.agentId]);

/** Live homes that this search may see, in the order asked for. They can't be let or removed before the commit. */
export async function holdLiveHomes(tx: Db, searchId: string, propertyIds: string[]): Promise<HomeFacts[]> {
  const homes = await tx
    .select({ ...homeFacts, publishedAt: properties.publishedAt })
    .from(properties)
    .where(inArray(id, propertyIds))
    .orderBy(asc(id))
    .for('share');
  return propertyIds.map((propertyId) => {
    const home = homes.find((one) => one.id === propertyId);
    if (!home || (home.privateSearchId ? home.privateSearchId !== searchId : !home.publishedAt))
      throw notFound('that home');
    if (home.status !== 'live')
      throw conflict('unavailable', `The home in ${home.area} is no longer available`);
    return home;
  });
}
