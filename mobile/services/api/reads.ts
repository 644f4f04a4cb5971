import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';
import type { AnswerOf, CallInput, Endpoint } from '#domain/endpoint';
import type { Page } from '#domain/fields';
import { isOnline } from '@/services/offline/connection';
import { withOfflineCopy } from '@/services/offline/copies';
import { CallError } from './CallError';
import { queryClient, readKey } from './cache';
import { exchange, type AnyInput } from './call';

const PAGES_KEPT_OFFLINE = 5;

interface ReadOptions {
  /** Keeps the answer on the device, and gives it back while there is no connection. */
  offline?: boolean;
  enabled?: boolean;
  /** Goes on showing the last answer while one for a new input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

/** A `null` input holds the read back, as while an id is not yet known. */
type ReadArguments<E extends Endpoint> =
  object extends CallInput<E>
    ? [input?: CallInput<E> | null, options?: ReadOptions]
    : [input: CallInput<E> | null, options?: ReadOptions];

/** Reads an endpoint, and again whenever the screen comes back into view. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: ReadArguments<E>
): UseQueryResult<AnswerOf<E>> {
  const given = (input ?? {}) as AnyInput;
  const settings = querySettings(input, options);
  const query = useQuery({
    ...settings,
    queryKey: readKey(endpoint, given),
    queryFn: ({ queryKey, signal }) => load(endpoint, given, { queryKey, signal, keep: options.offline }),
  });
  useRefreshOnFocus(query.refetch, settings.enabled && !options.staleTime);
  return query as UseQueryResult<AnswerOf<E>>;
}

type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never;

export type PagedRead<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<AnswerOf<E>>> & {
  /** The items of every page loaded so far. */
  items: ItemOf<E>[];
  /** Loads the next page if there is one. Safe to pass as a list's `onEndReached`. */
  loadMore: () => void;
};

/** `useRead` for a list that is paged by `cursor`. */
export function usePagedRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options = {}]: ReadArguments<E>
): PagedRead<E> {
  const given = (input ?? {}) as AnyInput;
  const settings = querySettings(input, options);
  const query = useInfiniteQuery({
    ...settings,
    queryKey: readKey(endpoint, given, 'pages'),
    initialPageParam: { index: 0 } as { index: number; cursor?: string },
    queryFn: async ({ queryKey, signal, pageParam: { index, cursor } }) => {
      const pageInput = { ...given, query: { ...(given.query as object), cursor } };
      const keep = options.offline && index < PAGES_KEPT_OFFLINE;
      return (await load(endpoint, pageInput, { queryKey, signal, keep })) as Page<ItemOf<E>>;
    },
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor ? { index: pages.length, cursor: nextCursor } : undefined,
  });
  useRefreshOnFocus(query.refetch, settings.enabled && !options.staleTime);

  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return { ...query, items, loadMore } as PagedRead<E>;
}

const querySettings = (
  input: unknown,
  { offline, enabled = true, keepPrevious, ...timing }: ReadOptions,
) => ({
  ...timing,
  enabled: enabled && input !== null,
  placeholderData: keepPrevious ? keepPreviousData : undefined,
});

async function load<E extends Endpoint>(
  endpoint: E,
  input: AnyInput,
  { queryKey, signal, keep }: { queryKey: QueryKey; signal: AbortSignal; keep?: boolean },
): Promise<AnswerOf<E>> {
  const ask = (): Promise<AnswerOf<E>> => exchange(endpoint, input, { signal });
  try {
    return await (keep ? withOfflineCopy(endpoint, input, ask) : ask());
  } catch (error) {
    // React Query keeps the last answer beside an error, but what is now refused must leave the screen.
    if (error instanceof CallError && error.isRefusal) {
      queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined, status: 'error', error });
    }
    throw error;
  }
}

function useRefreshOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
  enabled: boolean,
): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!enabled) return;
    return navigation?.addListener('focus', () => {
      if (isOnline()) refetch({ cancelRefetch: false });
    });
  }, [navigation, refetch, enabled]);
}
