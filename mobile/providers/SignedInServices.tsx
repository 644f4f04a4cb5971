import { useEffect } from 'react';
import { accountsApi } from '#domain/accounts/api';
import { topics } from '@/app/navigation/registry';
import { useRead } from '@/services/api/reads';
import { startLive, useLiveEvents } from '@/services/live';
import { keepAppFiles } from '@/services/offline/appFiles';
import { updateAccount } from '@/services/session/lifecycle';
import { useAccount } from '@/stores/session';

/** What runs behind every screen while someone is signed in. */
export function SignedInServices({ token }: { token: string }): null {
  const account = useAccount();
  const latest = useRead(accountsApi.me).data;

  useEffect(() => latest && updateAccount(latest), [latest]);
  useEffect(() => startLive(token), [token]);
  useEffect(keepAppFiles, []);
  useLiveEvents((event) => topics.forEach((topic) => topic.onLive?.(event, account)));
  // The list of topics is fixed, so these hooks keep their order.
  for (const topic of topics) topic.useWhileSignedIn?.();
  return null;
}
