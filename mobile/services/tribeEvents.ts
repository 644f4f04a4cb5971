import type { Account } from '#domain/accounts/user';
import type { LiveEvent, LiveEventType } from '#domain/live';
import type { Endpoint } from '#domain/endpoint';
import { commentsApi, invitesApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import { announce } from '@/components/ui/toasts';
import { liveWords } from '@/constants/tribeWords';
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

/** Reads again what a live event changed, and says who did it. */
export function followTribe({ type, searchId, id, actor }: LiveEvent, account: Account): void {
  for (const read of OUTDATED_BY[type] ?? []) void refresh(read, searchId ? { id: searchId } : undefined);
  const deed = liveWords[type];
  // A rating and its comment share an id, so they make one toast.
  if (deed && actor && actor.id !== account.id) announce(`${actor.displayName} ${deed}`, { id });
}
