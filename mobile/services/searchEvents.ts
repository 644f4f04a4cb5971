import { listingsApi } from '#domain/listings/api';
import type { LiveEvent } from '#domain/live';
import { matchingApi } from '#domain/matching/api';
import { searchesApi } from '#domain/searches/api';
import { shortlistApi } from '#domain/tribes/api';
import { call, queryClient, refresh } from '@/services/api';
import { markResult, rankingKey } from './resultMarks';

async function markShortlisted(searchId: string, id: string): Promise<void> {
  if (!queryClient.getQueryCache().find({ queryKey: rankingKey(searchId), exact: false })) return;
  const item = await call(shortlistApi.item, { params: { id: searchId, itemId: id } }).catch(() => undefined);
  if (item) markResult(searchId, item.property.id, { shortlistItemId: item.ruledOutAt ? null : id });
}

/** Keeps searches, hearts and open homes in step with what the tribe does. */
export function followSearches({ type, searchId, propertyId, shortlistItemId }: LiveEvent): void {
  if (type === 'activity.new') void refresh(searchesApi.list);
  if (!searchId) return;

  if (type === 'search.updated' || type === 'tribe.updated') {
    for (const read of [
      searchesApi.read,
      matchingApi.hidden,
      matchingApi.areas,
      matchingApi.suggestions,
      matchingApi.clusters,
    ])
      void refresh(read, { id: searchId });
    void refresh(searchesApi.list);
  }
  if (type.startsWith('shortlist.') && shortlistItemId) void markShortlisted(searchId, shortlistItemId);
  // A viewing or an offer can reveal the address.
  if (/^(search|shortlist|viewing|offer)\./.test(type))
    void refresh(listingsApi.detail, propertyId ? { id: propertyId } : undefined);
}
