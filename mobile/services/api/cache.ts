import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { Endpoint, ParamsOf } from '#domain/endpoint';
import { CallError } from './CallError';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The default mode pauses while offline, which would queue writes and hide the offline copies.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof CallError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Where a read is cached. Keys start with the endpoint, so that one filter finds all its reads. */
export const readKey = (endpoint: Endpoint, input: object = {}, shape: 'one' | 'pages' = 'one'): QueryKey => [
  `${endpoint.method} ${endpoint.path}`,
  input,
  shape,
];

/** Finds the cached reads of an endpoint, or only those with the given path parameters. */
export function readsOf<E extends Endpoint>(endpoint: E, params?: Partial<ParamsOf<E>>): QueryFilters {
  return { queryKey: readKey(endpoint, params ? { params } : {}).slice(0, 2) };
}

/** Reads an endpoint again wherever it is on screen, and marks the rest of its reads as stale. */
export function refresh<E extends Endpoint>(endpoint: E, params?: Partial<ParamsOf<E>>): Promise<void> {
  return refreshReads(readsOf(endpoint, params));
}

export const refreshEverything = (): Promise<void> => refreshReads({});

async function refreshReads(filters: QueryFilters): Promise<void> {
  // Invalidating alone would settle for a first load that is under way, and that may predate the change.
  await queryClient.cancelQueries({ ...filters, type: 'active', fetchStatus: 'fetching' });
  await queryClient.invalidateQueries(filters);
}
