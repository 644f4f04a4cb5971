import { isWorking, type ConciergeRequest, type RequestSummary } from '#domain/concierge/request';
import type { Mover } from '#domain/concierge/timeline';
import { journeyWords, threadWords } from '@/constants/conciergeJourneyWords';
import { packageWords } from '@/constants/conciergeWords';

/** "Your turn" or "Imogen's turn", for whoever is reading the request. */
export function whoseMove(
  by: Mover,
  request: Pick<RequestSummary, 'standing' | 'client' | 'concierge'>,
): string {
  if (by === request.standing) return journeyWords.yourMove;
  if (by !== 'client' && by !== 'concierge') return journeyWords.movers[by];
  return journeyWords.theirMove(request[by]?.displayName ?? journeyWords.yourConcierge);
}

/** "Full service · London". */
export const requestLine = (request: Pick<RequestSummary, 'package' | 'city'>): string =>
  `${packageWords[request.package].name} · ${request.city}`;

/** "Seen only by you and Imogen". */
export function audienceOf({ client, concierge, guests, status }: ConciergeRequest, myId: string): string {
  const people = [client, ...(concierge && isWorking(status) ? [concierge] : []), ...guests];
  return threadWords.seenBy(people.filter(({ id }) => id !== myId).map(({ displayName }) => displayName));
}
