import type { Account } from '#domain/accounts/user';
import type { LiveEvent, LiveEventType } from '#domain/live';
import type { Endpoint } from '#domain/endpoint';
import { commentsApi, invitesApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import { announce } from '@/components/ui/toasts';
import { liveWords, tribeWords } from '@/constants/tribeWords';
import { refresh } from './api/cache';

export const ITEM_READS = [shortlistApi.list, shortlistApi.item, shortlistApi.compare];
export const THREAD_READS = [...ITEM_READS, commentsApi.list];

const OUTDATED_BY: Partial<Record<LiveEventType, Endpoint[]>> = {
  'shortlist.added': ITEM_READS,
  'shortlist.updated': THREAD_READS,
  'rating.saved': ITEM_READS,
  'rating.deleted': ITEM_READS,
  'comment.added': THREAD_READS,
  'comment.updated': THREAD_READS,
  'viewing.updated': ITEM_READS,
  'offer.updated': ITEM_READS,
  'tribe.updated': [tribesApi.read, invitesApi.list, ...THREAD_READS],
  'search.updated': [tribesApi.read, shortlistApi.compare],
  'concierge.updated': [tribesApi.read],
};

/** Someone who leaves hears it from both the answer and the socket, and the shared id makes that one toast. */
export const announceParting = (): void => announce(tribeWords.parted, { id: 'parted' });

/** Reads again what a live event changed, and says who did it. */
export function followTribe({ type, searchId, id, actor }: LiveEvent, account: Account): void {
  for (const read of OUTDATED_BY[type] ?? []) void refresh(read, searchId ? { id: searchId } : undefined);
  // Otherwise the screen, and anything half typed on it, would vanish without a word.
  if (type === 'access.lost' && account.role === 'seeker') announceParting();
  const deed = liveWords[type];
  // A rating and its comment share an id, so they make one toast.
  if (deed && actor && actor.id !== account.id) announce(`${actor.displayName} ${deed}`, { id });
}
