import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { reachesAgent } from '#domain/offers/negotiation';
import type { OfferParty, OfferStatus, OfferStep } from '#domain/offers/offer';
import { formatDay } from '#domain/time';
import { postCard } from '../../concierge/cards';
import { followersOf, holdRequest } from '../../concierge/standing';
import { recordActivity } from '../../notifications/record';
import type { Work } from '../../platform/work';
import { readersOf } from '../../tribes/access';
import { agentsOf, type HomeFacts } from '../homes';
import type { OfferRow } from './shape';

const TITLES: Record<OfferStep['kind'], string> = {
  draft: 'Offer ready to approve',
  approve: 'Offer sent',
  return: 'Changes to the offer asked for',
  counter: 'Counter-offer from the agent',
  accept: 'Offer accepted',
  decline: 'Offer declined',
  withdraw: 'Offer withdrawn',
  cancel: 'Offer cancelled',
};

const WHOSE_MOVE: Partial<Record<OfferStatus, OfferParty>> = {
  draft: 'client',
  sent: 'agent',
  countered: 'client',
};

/** Tells those who follow the request of an offer's latest step, and the agent too if it passed between the sides. */
export async function announceOffer(
  work: Work,
  offer: OfferRow,
  home: HomeFacts,
  actorId?: string,
): Promise<void> {
  const { id, requestId, searchId, status, steps } = offer;
  const { kind, terms } = steps[steps.length - 1];
  const event = { type: 'offer.updated', id, propertyId: home.id } as const;
  const news = { kind: 'concierge', text: `${TITLES[kind]}: ${homeLabel(home)}`, actorId } as const;
  const link = screenLinks.offers(requestId);
  const readers = await readersOf(work.tx, searchId);
  const everyone = await followersOf(work.tx, await holdRequest(work.tx, requestId));
  const followers = everyone.filter((userId) => readers.includes(userId));

  work.tell({ userIds: followers }, { ...event, requestId });
  await recordActivity(work, { ...news, link, searchId, userIds: followers });
  await postCard(work, requestId, {
    ...{ kind: 'offer', refId: id, link, title: TITLES[kind], propertyId: home.id, actorId },
    detail: `${formatPounds(terms.rentPcm)} a month from ${formatDay(terms.startDate)}`,
    next: WHOSE_MOVE[status] ?? 'concierge',
  });

  // The rest of the tribe learns only that the home is theirs, or no longer is.
  if (steps.some((step) => step.kind === 'accept')) {
    const others = readers.filter((userId) => !followers.includes(userId));
    work.tell({ userIds: others }, { ...event, searchId });
    await recordActivity(work, { ...news, searchId, userIds: others, link: screenLinks.shortlist(searchId) });
  }

  if (!reachesAgent(kind, offer.sharedAt !== null)) return;
  work.tell({ userIds: agentsOf(home) }, event);
  if (kind === 'cancel' && home.status === 'let') return;
  await recordActivity(work, {
    ...news,
    kind: 'viewing',
    ...(kind === 'approve' && { text: `New offer: ${homeLabel(home)}` }),
    userIds: agentsOf(home),
    link: screenLinks.agentOffers(),
  });
}
