import { and, eq } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import { asActor } from '#domain/live';
import { exactUkTime } from '#domain/time';
import { postCard, type ThreadCard } from '../concierge/cards';
import { workingRequestsOn } from '../concierge/standing';
import { recordActivity } from '../notifications/record';
import type { Work } from '../platform/work';
import { memberships, shortlistItems } from '../tribes/tables';
import { agentsOf, type HomeFacts } from './homes';
import type { viewings } from './tables';

export type ViewingRow = typeof viewings.$inferSelect;

export interface ViewingChange {
  viewing: ViewingRow;
  home: HomeFacts;
  /** Absent when the server did it. */
  actor?: Person;
}

/** Refreshes the screens of both sides, and tells nobody in words. */
export function signalViewing(work: Work, { viewing, home, actor }: ViewingChange): void {
  work.tell(
    { searchId: viewing.searchId, userIds: agentsOf(home) },
    {
      type: 'viewing.updated',
      id: viewing.id,
      propertyId: home.id,
      actor: actor && asActor(actor),
    },
  );
}

function headline({ viewing: { status, slot }, home }: ViewingChange): string {
  const label = homeLabel(home);
  const when = `${exactUkTime(slot)} UK time`;
  return {
    pending: `Viewing requested: ${label}`,
    confirmed: `Viewing confirmed for ${when}: ${label}`,
    declined: `Viewing declined: ${label}`,
    cancelled: `Viewing on ${when} cancelled: ${label}`,
    done: `How was the viewing? Rate it while it's fresh: ${label}`,
  }[status];
}

/** Only the tribe rates, so neither the concierge nor the agent is asked. */
async function promptToRate(work: Work, change: ViewingChange): Promise<void> {
  const { searchId, propertyId } = change.viewing;
  const members = await work.tx
    .select({ userId: memberships.userId, itemId: shortlistItems.id })
    .from(memberships)
    .leftJoin(
      shortlistItems,
      and(eq(shortlistItems.searchId, searchId), eq(shortlistItems.propertyId, propertyId)),
    )
    .where(eq(memberships.searchId, searchId));
  const itemId = members[0]?.itemId;
  await recordActivity(work, {
    kind: 'viewing',
    text: headline(change),
    searchId,
    userIds: members.map(({ userId }) => userId),
    link: itemId ? screenLinks.shortlistItem(searchId, itemId) : screenLinks.viewings(searchId),
  });
}

/** Adds a card to the thread of each concierge who works on this search. */
export async function postToThreads(work: Work, searchId: string, card: ThreadCard): Promise<void> {
  for (const request of await workingRequestsOn(work.tx, searchId)) await postCard(work, request.id, card);
}

export async function postViewingCard(work: Work, { viewing, home, actor }: ViewingChange): Promise<void> {
  const { id, searchId, status, slot, slots, reason } = viewing;
  if (status === 'done') return;
  const times = status === 'pending' ? slots : [slot];
  await postToThreads(work, searchId, {
    kind: 'viewing',
    refId: id,
    link: screenLinks.viewings(searchId),
    title: `Viewing ${status === 'pending' ? 'requested' : status}`,
    detail: reason ?? `${times.map(exactUkTime).join(' or ')} UK time`,
    propertyId: home.id,
    actorId: actor?.id,
    next: ({ pending: 'agent', confirmed: 'client', declined: 'concierge', cancelled: 'concierge' } as const)[
      status
    ],
  });
}

/** Tells both sides that a viewing has a new status. */
export async function announceViewing(work: Work, change: ViewingChange): Promise<void> {
  const { viewing, home, actor } = change;
  const { searchId } = viewing;
  const news = { kind: 'viewing', text: headline(change), actorId: actor?.id } as const;
  signalViewing(work, change);
  if (viewing.status === 'done') return promptToRate(work, change);
  await recordActivity(work, { ...news, searchId, link: screenLinks.viewings(searchId) });
  // An agent who let the home needs no news of what that cancelled.
  if (home.status === 'let' && !actor) return;
  await recordActivity(work, { ...news, userIds: agentsOf(home), link: screenLinks.agentViewings() });
}
