import type { UseQueryResult } from '@tanstack/react-query';
import { hiringApi, sharingApi, type ConciergeTerms } from '#domain/concierge/api';
import { deskApi } from '#domain/concierge/desk';
import { moveInApi, type MoveInList } from '#domain/concierge/moveIn';
import type { ConciergeRequest } from '#domain/concierge/request';
import { threadApi } from '#domain/concierge/thread';
import type { AnswerOf } from '#domain/endpoint';
import { MAX_PAGE_SIZE } from '#domain/fields';
import { shortlistApi } from '#domain/tribes/api';
import type { ShortlistItem } from '#domain/tribes/shortlist';
import { queryClient, readKey, usePagedRead, useRead, writesThatChange, type PagedRead } from './api';
import { REQUEST_READS, SHARE_READS } from './conciergeEvents';

export interface NamedCity {
  city: string;
  placeId?: string;
}

export const useConciergeTerms = (place?: NamedCity): UseQueryResult<ConciergeTerms> =>
  useRead(hiringApi.terms, { query: { city: place?.city, placeId: place?.placeId } });

export const useConciergeRequest = (
  id: string,
  refetchInterval: number | false = false,
): UseQueryResult<ConciergeRequest> => useRead(hiringApi.read, { params: { id } }, { refetchInterval });

export const useSearchConcierges = (
  searchId: string | null,
): UseQueryResult<AnswerOf<typeof sharingApi.onSearch>> =>
  useRead(sharingApi.onSearch, searchId ? { params: { id: searchId } } : null, { offline: true });

export const usePossibleGuests = (id: string): UseQueryResult<AnswerOf<typeof sharingApi.guests>> =>
  useRead(sharingApi.guests, { params: { id } });

export const useConciergeThread = (id: string): PagedRead<typeof threadApi.list> =>
  usePagedRead(threadApi.list, { params: { id }, query: { limit: 30 } });

export const useDeskNotes = (id: string): PagedRead<typeof deskApi.notes> =>
  usePagedRead(deskApi.notes, { params: { id }, query: { limit: 5 } });

export const useMoveInList = (id: string): UseQueryResult<MoveInList> =>
  useRead(moveInApi.read, { params: { id } });

export const useRequestChange = writesThatChange([...REQUEST_READS, deskApi.queue, sharingApi.onSearch]);
export const useShareChange = writesThatChange(SHARE_READS);
export const useReadMarker = writesThatChange(REQUEST_READS);
export const useThreadChange = writesThatChange([...REQUEST_READS, threadApi.list]);
export const useMoveInChange = writesThatChange([...REQUEST_READS, moveInApi.read]);
export const useNoteChange = writesThatChange([deskApi.notes]);
export const useCityChange = writesThatChange([hiringApi.terms]);

/** Shows a write's answer at once, so that the next screen doesn't open on the state before it. */
export function keepRequest(request: ConciergeRequest): void {
  queryClient.setQueryData(readKey(hiringApi.read, { params: { id: request.id } }), request);
}

/** A home's place among the newest of a client's shortlist. A whole list of results shares this one read. */
export function useShortlistStanding(searchId: string, propertyId: string): ShortlistItem | undefined {
  const input = { params: { id: searchId }, query: { show: 'all' as const, limit: MAX_PAGE_SIZE } };
  return useRead(shortlistApi.list, input, { staleTime: 30_000 }).data?.items.find(
    ({ property }) => property.id === propertyId,
  );
}

export function keepMoveInList(id: string, list: MoveInList): void {
  queryClient.setQueryData(readKey(moveInApi.read, { params: { id } }), list);
}
