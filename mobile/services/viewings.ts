import type { UseQueryResult } from '@tanstack/react-query';
import type { AnswerOf, Endpoint } from '#domain/endpoint';
import { MAX_PAGE_SIZE } from '#domain/fields';
import { slotsApi, viewingsApi, type InboxTray } from '#domain/viewings/api';
import { diaryApi } from '#domain/viewings/deskApi';
import { usePagedRead, useRead, writesThatChange, type PagedRead } from './api';
import { ITEM_READS } from './tribeEvents';
import { VIEWING_READS } from './viewingEvents';

type Read<E extends Endpoint> = UseQueryResult<AnswerOf<E>>;
type ViewingPages = PagedRead<typeof viewingsApi.ofSearch>;

/** Kept on the device, since an itinerary is needed on the Tube. */
export const useOpenViewings = (searchId: string): ViewingPages =>
  usePagedRead(
    viewingsApi.ofSearch,
    { params: { id: searchId }, query: { show: 'open', limit: MAX_PAGE_SIZE } },
    { offline: true },
  );

export const usePastViewings = (searchId: string): ViewingPages =>
  usePagedRead(
    viewingsApi.ofSearch,
    { params: { id: searchId }, query: { show: 'past' } },
    { offline: true },
  );

export const useHomeViewings = (searchId: string, propertyId: string): ViewingPages =>
  usePagedRead(viewingsApi.ofSearch, { params: { id: searchId }, query: { propertyId } });

export const useViewingInbox = (tray: InboxTray): PagedRead<typeof viewingsApi.inbox> =>
  usePagedRead(viewingsApi.inbox, { query: { tray } });

export const usePossibleAttendees = (searchId: string): Read<typeof viewingsApi.possibleAttendees> =>
  useRead(viewingsApi.possibleAttendees, { params: { id: searchId } });

export const useOfferedSlots = (propertyId: string): Read<typeof slotsApi.list> =>
  useRead(slotsApi.list, { params: { id: propertyId } });

export const useDiary = (from: string | null, days: number): Read<typeof diaryApi.read> =>
  useRead(diaryApi.read, from ? { query: { from, days } } : null);

export const useClientHomes = (requestId: string): Read<typeof diaryApi.clientHomes> =>
  useRead(diaryApi.clientHomes, { params: { id: requestId } });

/** Any write to a viewing or a slot. */
export const useViewingWrite = writesThatChange([...VIEWING_READS, ...ITEM_READS]);
