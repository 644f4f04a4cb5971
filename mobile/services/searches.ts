import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_PAGE_SIZE } from '#domain/fields';
import { matchingApi } from '#domain/matching/api';
import { searchesApi, type SearchSummary } from '#domain/searches/api';
import type { Search } from '#domain/searches/search';
import {
  type PagedRead,
  queryClient,
  readKey,
  usePagedRead,
  useRead,
  useWrite,
  type Write,
} from '@/services/api';
import { useCurrentSearchId } from '@/stores/currentSearch';

/** The searches that the seeker owns or has joined, newest first. */
export const useSearches = (): PagedRead<typeof searchesApi.list> =>
  usePagedRead(searchesApi.list, { query: { limit: MAX_PAGE_SIZE } }, { offline: true });

export const useSearch = (searchId: string | null | undefined): UseQueryResult<Search> =>
  useRead(searchesApi.read, searchId ? { params: { id: searchId } } : null, { offline: true });

/** The search that the seeker picked, or else their newest. `search` is undefined while loading, and if they have none. */
export function useCurrentSearch(): {
  search: SearchSummary | undefined;
  searches: PagedRead<typeof searchesApi.list>;
} {
  const searches = useSearches();
  const pickedId = useCurrentSearchId();
  const { items } = searches;
  const picked = items.find(({ id }) => id === pickedId);
  // A search that was just made or joined is picked before the list knows of it, so one answer is waited for.
  const [pick, setPick] = useState({ id: pickedId, listedAt: searches.dataUpdatedAt });
  if (pick.id !== pickedId) setPick({ id: pickedId, listedAt: searches.dataUpdatedAt });
  const awaited = searches.isFetching && searches.dataUpdatedAt === pick.listedAt;
  if (pickedId && !picked && awaited) return { search: undefined, searches };
  return { search: picked ?? items.find(({ status }) => status === 'active') ?? items[0], searches };
}

/** Whether this person may shortlist and hide in a search. */
export const canDecideIn = ({ status, access }: Search): boolean =>
  status === 'active' && access !== 'concierge';

export const canEdit = ({ status, access }: Search): boolean => status === 'active' && access === 'owner';

const saving = {
  refreshes: [searchesApi.list, matchingApi.suggestions, matchingApi.areas, matchingApi.clusters],
  onSuccess: (search: Search) =>
    queryClient.setQueryData(readKey(searchesApi.read, { params: { id: search.id } }), search),
};

export const useCreateSearch = (): Write<typeof searchesApi.create> =>
  useWrite(searchesApi.create, { ...saving, inlineErrors: true });

export const useUpdateSearch = ({ inlineErrors = false } = {}): Write<typeof searchesApi.update> =>
  useWrite(searchesApi.update, { ...saving, inlineErrors });
