import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { ResultsPage } from '#domain/matching/api';
import type { MatchResult } from '#domain/matching/match';
import { queryClient } from '@/services/api/cache';

/** A home that was hidden keeps its place in the loaded list, so that Undo puts it back where it was. */
export type ListedResult = MatchResult & { hidden?: boolean };
export type ListedPage = Omit<ResultsPage, 'items'> & { items: ListedResult[] };

export const rankingKey = (searchId: string): QueryKey => ['ranking', searchId];

/** Changes one home in the lists that are loaded, and leaves their order alone. */
export function markResult(
  searchId: string,
  propertyId: string,
  marks: Partial<Pick<ListedResult, 'hidden' | 'shortlistItemId'>>,
): void {
  const isIt = (item: ListedResult): boolean => item.property.id === propertyId;
  const mark = (page: ListedPage): ListedPage =>
    page.items.some(isIt)
      ? { ...page, items: page.items.map((item) => (isIt(item) ? { ...item, ...marks } : item)) }
      : page;

  queryClient.setQueriesData<InfiniteData<ListedPage>>(
    { queryKey: rankingKey(searchId) },
    (data) => data && { ...data, pages: data.pages.map(mark) },
  );
}
