import { sql, type SQL } from 'drizzle-orm';
import { isWorking, type CardKind, type Party } from '#domain/concierge/request';
import { NOW } from '../platform/database/columns';
import type { Work } from '../platform/work';
import { saveRequest, tellFollowers } from './changes';
import { followersOf, holdRequest } from './standing';
import { conciergeMessages, conciergeRequests } from './tables';

export interface ThreadCard {
  kind: CardKind;
  /** The shortlist item, viewing, offer or review. */
  refId: string;
  /** From `screenLinks`. */
  link: string;
  title: string;
  detail?: string;
  propertyId?: string;
  /** Who did it. The card goes if they delete their account. */
  actorId?: string;
  /** Whose move it is now. The default is the client's. */
  next?: Party;
}

/** A client who was already waiting keeps their place on the desk. */
export const stillWaiting: SQL = sql`coalesce(${conciergeRequests.waitingSince}, ${NOW})`;

/** Adds a card to the thread of a request that is being worked on, and does nothing to any other. */
export async function postCard(work: Work, requestId: string, card: ThreadCard): Promise<void> {
  const request = await holdRequest(work.tx, requestId);
  if (!isWorking(request.status)) return;
  const { kind, refId, link, title, detail = null, propertyId, actorId, next = 'client' } = card;
  const [{ id }] = await work.tx
    .insert(conciergeMessages)
    .values({
      requestId,
      senderId: actorId,
      text: title,
      cardKind: kind,
      card: { refId, link, detail },
      next,
      propertyId,
    })
    .returning({ id: conciergeMessages.id });
  const byConcierge = actorId === request.conciergeId;
  // The concierge's first card is their first work, which ends the client's right to cancel.
  if (byConcierge && request.status === 'assigned')
    await tellFollowers(work, await saveRequest(work, requestId, { status: 'active' }));
  if (next === 'concierge' || byConcierge)
    await saveRequest(work, requestId, { waitingSince: next === 'concierge' ? stillWaiting : null });
  work.tell({ userIds: await followersOf(work.tx, request) }, { type: 'message.new', requestId, id });
}
