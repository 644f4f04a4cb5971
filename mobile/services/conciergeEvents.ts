import type { Account } from '#domain/accounts/user';
import { hiringApi, sharingApi } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { moveInApi } from '#domain/concierge/moveIn';
import { threadApi } from '#domain/concierge/thread';
import type { LiveEvent } from '#domain/live';
import { refresh, usePagedRead, type PagedRead } from './api';

/** The reads that show a request's status, progress and unread count. */
export const REQUEST_READS = [hiringApi.read, hiringApi.list, deskApi.clients];
export const SHARE_READS = [hiringApi.read, sharingApi.onSearch, sharingApi.guests];

export function refreshConcierge({ type, requestId: id, searchId }: LiveEvent, { role }: Account): void {
  if (type === 'tribe.updated' || (type === 'concierge.updated' && searchId))
    SHARE_READS.forEach((read) => refresh(read));
  if (type === 'concierge.updated' && role === 'concierge') void refresh(deskApi.queue);
  if (!id || (type !== 'concierge.updated' && type !== 'message.new')) return;
  REQUEST_READS.forEach((read) => refresh(read));
  void refresh(threadApi.list, { id });
  if (type === 'concierge.updated') [moveInApi.read, sharingApi.onSearch].forEach((read) => refresh(read));
}

export const useConciergeRequests = (): PagedRead<typeof hiringApi.list> => usePagedRead(hiringApi.list);
export const useDeskClients = (): PagedRead<typeof deskApi.clients> => usePagedRead(deskApi.clients);
export const useDeskQueue = (): PagedRead<typeof deskApi.queue> => usePagedRead(deskApi.queue);
