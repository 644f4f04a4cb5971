import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AnswerOf } from '#domain/endpoint';
import { matchingApi, type ResultsPage } from '#domain/matching/api';
import type { ResultFiltersInput, ResultSort } from '#domain/matching/filters';
import type { Advice } from '#domain/matching/insights';
import type { Bbox } from '#domain/places/geo';
import type { Search, SearchPatch } from '#domain/searches/search';
import { call, type PagedRead, usePagedRead, useRead } from '@/services/api';
import { withOfflineCopy } from '@/services/offline/copies';
import { type ListedPage, rankingKey } from './resultMarks';

const PAGES_KEPT_OFFLINE = 3;

/** What the person has asked to see of a search. */
export interface ResultsAsk {
  filters: ResultFiltersInput;
  sort: ResultSort;
  /** A concierge's unsaved changes. */
  variation?: SearchPatch;
}

interface PagePlace {
  index: number;
  cursor?: string;
}

export function fetchResults(
  searchId: string,
  { filters, sort, variation }: ResultsAsk,
  { index, cursor }: PagePlace = { index: 0 },
): Promise<ResultsPage> {
  const input = { params: { id: searchId }, query: { ...filters, sort, cursor } };
  if (variation) return call(matchingApi.variation, { ...input, body: variation });
  const ask = (): Promise<ResultsPage> => call(matchingApi.results, input);
  return index < PAGES_KEPT_OFFLINE ? withOfflineCopy(matchingApi.results, input, ask) : ask();
}

export type Ranking = UseInfiniteQueryResult<InfiniteData<ListedPage>>;

/** One ranking, page by page. It is never refreshed behind the person's back: a new `edition` asks afresh. */
export function useRanking(search: Search, ask: ResultsAsk, edition: number): Ranking {
  return useInfiniteQuery({
    queryKey: [...rankingKey(search.id), search, ask, edition],
    queryFn: ({ pageParam }): Promise<ListedPage> => fetchResults(search.id, ask, pageParam),
    initialPageParam: { index: 0 } as PagePlace,
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor ? { index: pages.length, cursor: nextCursor } : undefined,
    placeholderData: keepPreviousData,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
    // Comparing a thousand homes at each new page would drop frames.
    structuralSharing: false,
  });
}

/** The first few results, with the counts. Null filters hold it back. */
export const useFirstResults = (
  searchId: string,
  limit: number,
  filters: ResultFiltersInput | null = {},
): UseQueryResult<ResultsPage> =>
  useRead(matchingApi.results, filters && { params: { id: searchId }, query: { ...filters, limit } }, {
    keepPrevious: true,
  });

export const useClusters = (
  searchId: string,
  filters: ResultFiltersInput,
  view: Bbox | undefined,
): UseQueryResult<AnswerOf<typeof matchingApi.clusters>> =>
  useRead(
    matchingApi.clusters,
    { params: { id: searchId }, query: { ...filters, bbox: view?.join() } },
    { keepPrevious: true },
  );

export const useAreas = (searchId: string, limit = 20): PagedRead<typeof matchingApi.areas> =>
  usePagedRead(matchingApi.areas, { params: { id: searchId }, query: { limit } });

export const useAdvice = (searchId: string): UseQueryResult<Advice> =>
  useRead(matchingApi.suggestions, { params: { id: searchId } });

export const useHiddenHomes = (searchId: string): PagedRead<typeof matchingApi.hidden> =>
  usePagedRead(matchingApi.hidden, { params: { id: searchId } });
