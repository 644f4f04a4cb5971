import type { Query } from '@tanstack/react-query';
import type { Endpoint } from '#domain/endpoint';
import { shellWording } from '@/constants/shellWording';
import { CallError } from '@/services/api/CallError';
import { queryClient } from '@/services/api/cache';
import type { AnyInput } from '@/services/api/call';
import { setCurrentSearchId, useCurrentSearchStore } from '@/stores/currentSearch';
import { useSession } from '@/stores/session';
import { wipeAccountStore } from './accountStore';

/** Other 403s, such as a member trying what only the owner may do, leave the search readable. */
const OUTSIDE_THE_TRIBE = 'outside_tribe';

/** The search that a failed call shows to be closed to this person, if any. */
export function lostSearchId(
  { path }: Endpoint,
  { params, query, body }: AnyInput,
  error: CallError,
): string | undefined {
  if (error.code !== OUTSIDE_THE_TRIBE) return undefined;
  const inPath = /^\/searches\/:(\w+)/.exec(path)?.[1];
  return inPath ? params?.[inPath] : (searchIdIn(query) ?? searchIdIn(body));
}

const searchIdIn = (part: unknown): string | undefined =>
  (part as { searchId?: string } | undefined)?.searchId;

/** Removes all that the device holds about a search, in storage and in memory. */
export function forgetSearch(searchId: string): void {
  const { session } = useSession.getState();
  if (!session) return;
  wipeAccountStore(session.user.id, searchId);
  if (useCurrentSearchStore.getState().searchId === searchId) setCurrentSearchId(null);

  // What is off screen may belong to the search without naming it, and is cheap to read again.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });

  const error = new CallError({ code: OUTSIDE_THE_TRIBE, message: shellWording.accessLost }, 403);
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.queryHash.includes(searchId)) fail(query, error);
    else if (JSON.stringify(query.state.data ?? null).includes(searchId)) {
      void queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
    }
  }
}

/** Cancelled first, so that an answer that was already on its way is neither shown nor kept. */
function fail(query: Query, error: CallError): void {
  void query.cancel({ silent: true });
  query.setState({ data: undefined, status: 'error', fetchStatus: 'idle', error });
}
