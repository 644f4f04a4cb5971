import type { Endpoint } from '#domain/endpoint';
import { leaseApi } from '#domain/lease/api';
import type { LiveEvent, LiveEventType } from '#domain/live';
import { offersApi } from '#domain/offers/api';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import { diaryApi } from '#domain/viewings/deskApi';
import { refresh } from './api/cache';
import { usePagedRead, type PagedRead } from './api/reads';

export const VIEWING_READS = [
  viewingsApi.ofSearch,
  viewingsApi.inbox,
  slotsApi.list,
  diaryApi.read,
  diaryApi.clientHomes,
];

/** An accepted offer also gives the address and dates the move-in list. */
export const OFFER_READS = [
  offersApi.ofRequest,
  offersApi.inbox,
  viewingsApi.ofSearch,
  diaryApi.read,
  diaryApi.clientHomes,
];

const OUTDATED_BY: Partial<Record<LiveEventType, Endpoint[]>> = {
  'viewing.updated': VIEWING_READS,
  'offer.updated': OFFER_READS,
  'shortlist.added': [diaryApi.clientHomes],
  'shortlist.updated': [diaryApi.clientHomes],
  'tribe.updated': [viewingsApi.ofSearch, viewingsApi.possibleAttendees],
  'concierge.updated': [...OFFER_READS, leaseApi.reviews, viewingsApi.possibleAttendees],
};

export function followViewings({ type }: LiveEvent): void {
  for (const read of OUTDATED_BY[type] ?? []) void refresh(read);
}

export const useOfferInbox = (): PagedRead<typeof offersApi.inbox> => usePagedRead(offersApi.inbox, {});

/** The requests and offers that wait for an agent's answer, among the pages loaded. */
export function useWaitingForAgent(): { requests: number; offers: number } {
  const requests = usePagedRead(viewingsApi.inbox, { query: { tray: 'pending' } }).items.length;
  return { requests, offers: useOfferInbox().items.filter(({ status }) => status === 'sent').length };
}
