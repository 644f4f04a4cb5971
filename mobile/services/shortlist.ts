import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { Endpoint } from '#domain/endpoint';
import { commentsApi, ratingsApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import {
  sortShortlist,
  type ComparedHome,
  type ShortlistItem,
  type ShortlistPage,
  type ShortlistQuery,
} from '#domain/tribes/shortlist';
import type { Loadable } from '@/components/ui/States';
import {
  queryClient,
  readsOf,
  refresh,
  usePagedRead,
  useRead,
  useWrite,
  type PagedRead,
  type Write,
  type WriteOptions,
} from './api';
import { useOnline } from './offline/connection';
import { ITEM_READS, THREAD_READS } from './tribeEvents';

export type ShortlistView = Pick<ShortlistQuery, 'sort' | 'show'>;

export const FIRST_VIEW: ShortlistView = { sort: 'newest', show: 'shortlisted' };

type ShortlistRead = PagedRead<typeof shortlistApi.list>;

const useShortlistPages = (searchId: string, view: ShortlistView, enabled = true): ShortlistRead =>
  usePagedRead(
    shortlistApi.list,
    { params: { id: searchId }, query: { ...view, limit: 40 } },
    { offline: true, enabled },
  );

/** Offline, a change of order sorts the homes in hand: the device's copy in that order may be older, or missing. */
export function useShortlist(searchId: string, view: ShortlistView): ShortlistRead {
  const online = useOnline();
  const [asked, setAsked] = useState(view.sort);
  if (online && asked !== view.sort) setAsked(view.sort);
  const list = useShortlistPages(searchId, { ...view, sort: asked });
  const items = useMemo(
    () => (asked === view.sort ? list.items : sortShortlist(list.items, view.sort)),
    [list.items, asked, view.sort],
  );
  return { ...list, items };
}

/** A home's place on a search's shortlist, ruled out or not. Undefined while loading, and when it has none. */
export function useShortlistItemOf(searchId: string, propertyId: string): ShortlistItem | undefined {
  const input = { params: { id: searchId }, query: { propertyId, show: 'all' as const } };
  return useRead(shortlistApi.list, input).data?.items[0];
}

function itemInLists(searchId: string, itemId: string): ShortlistItem | undefined {
  return queryClient
    .getQueriesData<ShortlistPage | InfiniteData<ShortlistPage>>(readsOf(shortlistApi.list, { id: searchId }))
    .flatMap(([, data]) => (!data ? [] : 'pages' in data ? data.pages : [data]))
    .flatMap((page) => page.items)
    .find(({ id }) => id === itemId);
}

/** Until its own answer comes, or offline, an item is shown as the list had it. */
export function useShortlistItem(searchId: string, itemId: string): Loadable<ShortlistItem> {
  const { data, error, refetch } = useRead(shortlistApi.item, { params: { id: searchId, itemId } });
  const known = data ?? (error?.isRefusal ? undefined : itemInLists(searchId, itemId));
  // After a start offline on this very screen, no list has been read from the device yet.
  const kept = useShortlistPages(searchId, FIRST_VIEW, !known && !!error?.isOffline);
  const copy = error?.isOffline ? kept.items.find(({ id }) => id === itemId) : undefined;
  return { data: known ?? copy, error, refetch };
}

export const useComments = (searchId: string, itemId: string): PagedRead<typeof commentsApi.list> =>
  usePagedRead(commentsApi.list, { params: { id: searchId, itemId } }, { offline: true });

export const useComparison = (
  searchId: string,
  itemIds: string[],
): UseQueryResult<{ items: ComparedHome[] }> =>
  useRead(shortlistApi.compare, { params: { id: searchId }, query: { itemIds } }, { offline: true });

function writeHook<E extends Endpoint>(endpoint: E, outdated: Endpoint[]) {
  return function useShortlistWrite(options: WriteOptions<E> = {}): Write<E> {
    const write = useWrite(endpoint, { ...options, refreshes: [...outdated, ...(options.refreshes ?? [])] });
    // These calls don't all name their search. Reading the tribe does, and a refusal there wipes it from the device.
    const shutOut = write.error?.code === 'outside_tribe' || write.error?.code === 'archived';
    useEffect(() => {
      if (shutOut) void refresh(tribesApi.read);
    }, [shutOut]);
    return write;
  };
}

/** Also brings a home back from Ruled out, and is a concierge's proposal. */
export const useAddToShortlist = writeHook(shortlistApi.add, ITEM_READS);
export const useRuleOut = writeHook(shortlistApi.ruleOut, ITEM_READS);
export const useSaveRating = writeHook(ratingsApi.save, ITEM_READS);
export const useDeleteRating = writeHook(ratingsApi.remove, ITEM_READS);
export const useAddComment = writeHook(commentsApi.add, THREAD_READS);
export const useEditComment = writeHook(commentsApi.edit, THREAD_READS);
export const useDeleteComment = writeHook(commentsApi.remove, THREAD_READS);
