import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/types';
import { conflict, notFound } from '../platform/refusal';
import { accessColumn } from '../tribes/access';
import { shortlistItems } from '../tribes/tables';
import { properties, type HomeRow } from './tables';

/**
 * The one rule for who may see a home. A private home is for its search's readers. A listing is for everyone while
 * it is live or let, and otherwise for its agent and the tribes that have it on their shortlist.
 */
export const visibleTo = (userId: string): SQL => sql`case
  when ${properties.privateSearchId} is not null then ${accessColumn(properties.privateSearchId, userId)} is not null
  when ${properties.agentId} = ${userId} then true
  when ${properties.publishedAt} is null then false
  when ${properties.status} in ('live', 'let') then true
  else exists (select from ${shortlistItems} where ${shortlistItems.propertyId} = ${properties.id}
    and ${accessColumn(shortlistItems.searchId, userId)} is not null) end`;

export interface HomeNeed {
  /** The search that the home is wanted for. A private home exists only in its own. */
  searchId?: string;
  /** Refuse unless it is live, and in a transaction keep it so until the commit. */
  available?: boolean;
}

/** The home, or a 404 for someone who may not see it. */
export async function requireHome(
  db: Db,
  propertyId: string,
  userId: string,
  { searchId, available }: HomeNeed = {},
): Promise<HomeRow> {
  const query = db
    .select()
    .from(properties)
    .where(and(eq(properties.id, propertyId), visibleTo(userId)));
  const [home] = await (available ? query.for('share') : query);
  if (!home || (searchId && home.privateSearchId && home.privateSearchId !== searchId.toLowerCase()))
    throw notFound('that home');
  if (available && home.status !== 'live') throw conflict('unavailable', 'This home is no longer available');
  return home;
}
