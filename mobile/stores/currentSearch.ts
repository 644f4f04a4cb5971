import { create } from 'zustand';
import { accountStore } from '@/services/offline/accountStore';
import { useSession } from './session';

const KEY = 'currentSearch';

export const useCurrentSearchStore = create<{ searchId: string | null }>(() => ({ searchId: null }));

/** The search that the seeker last picked, which the Results and Shortlist tabs show. Null until they pick one. */
export const useCurrentSearchId = (): string | null => useCurrentSearchStore((state) => state.searchId);

export function setCurrentSearchId(searchId: string | null): void {
  const { session } = useSession.getState();
  if (!session) return;
  const store = accountStore(session.user.id);
  if (searchId) store.set(KEY, searchId);
  else store.remove(KEY);
  useCurrentSearchStore.setState({ searchId });
}

export function restoreCurrentSearch(accountId: string): void {
  useCurrentSearchStore.setState({ searchId: accountStore(accountId).get(KEY) });
}
