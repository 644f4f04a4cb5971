import type { UseQueryResult } from '@tanstack/react-query';
import { accountsApi, type SignedIn } from '#domain/accounts/api';
import type { AnswerOf } from '#domain/endpoint';
import { serviceApi, type SampleAccount } from '#domain/service';
import { useSession } from '@/stores/session';
import { call, queryClient, readKey, useRead, useWrite, type Write } from './api';
import { closeSession, openSession, updateAccount } from './session/lifecycle';
import { vault } from './session/vault';

type Api = typeof accountsApi;

const entering = { inlineErrors: true, onSuccess: (session: SignedIn) => openSession(session) };

export const useEmailSignIn = (): Write<Api['signInWithEmail']> =>
  useWrite(accountsApi.signInWithEmail, entering);
export const useAppleSignIn = (): Write<Api['signInWithApple']> =>
  useWrite(accountsApi.signInWithApple, entering);
export const usePasswordReset = (): Write<Api['resetPassword']> =>
  useWrite(accountsApi.resetPassword, entering);

export const useResetCodeRequest = (): Write<Api['requestResetCode']> =>
  useWrite(accountsApi.requestResetCode, { inlineErrors: true });

export const usePasswordChange = (): Write<Api['changePassword']> =>
  useWrite(accountsApi.changePassword, { inlineErrors: true });

export const useSignInMethods = (): UseQueryResult<AnswerOf<Api['signInMethods']>> =>
  useRead(accountsApi.signInMethods);

/** Empty outside the demo. */
export const useSampleAccounts = (): SampleAccount[] => useRead(serviceApi.about).data?.sampleAccounts ?? [];

export const useProfileChange = ({ inlineErrors = false } = {}): Write<Api['updateMe']> =>
  useWrite(accountsApi.updateMe, {
    inlineErrors,
    async onSuccess(account) {
      const queryKey = readKey(accountsApi.me);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, account);
      updateAccount(account);
    },
  });

export const useAccountDeletion = (): Write<Api['deleteMe']> =>
  useWrite(accountsApi.deleteMe, {
    onSuccess() {
      closeSession('deleted');
      // The socket's closing may have ended the session first, without knowing why.
      useSession.setState({ ended: 'deleted' });
    },
  });

/** Signs this device out at once. With no connection the server can't be told, and its session runs out by itself. */
export async function signOut(): Promise<void> {
  if (!(await vault.isShared())) call(accountsApi.signOut).catch(() => undefined);
  closeSession('signedOut');
}
