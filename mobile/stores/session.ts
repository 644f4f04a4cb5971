import { create } from 'zustand';
import type { SignedIn } from '#domain/accounts/api';
import type { Account } from '#domain/accounts/user';

export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  session: SignedIn | null;
  /** Why the last session ended, for Sign-in to explain. */
  ended: SessionEnd | null;
}

export const useSession = create<SessionState>(() => ({ session: null, ended: null }));

export const currentToken = (): string | undefined => useSession.getState().session?.token;

/** The signed-in person. Only for screens behind Sign-in. */
export function useAccount(): Account {
  const account = useSession((state) => state.session?.user);
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}
