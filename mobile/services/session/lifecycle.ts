import { sessionSchema, type SignedIn } from '#domain/accounts/api';
import type { Account } from '#domain/accounts/user';
import { queryClient } from '@/services/api/cache';
import { wipeAccountStore, wipeAccountStoresExcept } from '@/services/offline/accountStore';
import { restoreCurrentSearch } from '@/stores/currentSearch';
import { useSession, type SessionEnd } from '@/stores/session';
import { parseJson } from '@/utils/json';
import { vault } from './vault';

/** A keychain that refuses costs a sign-in at the next start, and must not stop the app. */
const ignoreVaultFailure = (): null => null;

/** Picks up the stored session. It holds the account too, so the app can start offline. */
export async function restoreSession(): Promise<void> {
  const session = parseJson(sessionSchema, await vault.read().catch(ignoreVaultFailure)) ?? null;
  if (session) restoreCurrentSearch(session.user.id);
  useSession.setState({ session });
}

export function openSession(session: SignedIn): void {
  restoreCurrentSearch(session.user.id);
  store(session);
  wipeAbandonedAccounts(session.user.id).catch(ignoreVaultFailure);
}

/** Someone who closed their tab without signing out has left copies that nothing else would remove. */
async function wipeAbandonedAccounts(accountId: string): Promise<void> {
  const others = await vault.otherAccounts();
  if (others) wipeAccountStoresExcept([accountId, ...others]);
}

export function updateAccount(user: Account): void {
  const { session } = useSession.getState();
  if (session?.user.id === user.id) store({ ...session, user });
}

function store(session: SignedIn): void {
  useSession.setState({ session, ended: null });
  vault.write(JSON.stringify(session)).catch(ignoreVaultFailure);
}

/** Returns to Sign-in, and leaves nothing of the account on the device. */
export function closeSession(ended: SessionEnd): void {
  const { session } = useSession.getState();
  if (!session) return;
  useSession.setState({ session: null, ended });
  queryClient.clear();
  wipeAccountStore(session.user.id);
  vault.clear().catch(ignoreVaultFailure);
}
