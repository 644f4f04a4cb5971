import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { signUpSchema } from '#domain/accounts/api';
import { entryWords } from '@/constants/accountWording';
import { useAppleSignIn } from '@/services/accounts';
import { CallError, messageOf } from '@/services/api';
import { isOnline } from '@/services/offline/connection';
import { askApple, type AppleAnswer } from '@/services/session/apple';
import type { FormFor } from './useEntryForms';
import { useSubmit, worded } from '../useSubmit';

interface AppleEntry {
  start: () => Promise<void>;
  failure: string | undefined;
  /** The name and role questions, while a newcomer is answering them. */
  questions: FormFor<typeof signUpSchema> | undefined;
  cancel: () => void;
}

export function useAppleEntry(): AppleEntry {
  const signIn = useAppleSignIn();
  const [failure, setFailure] = useState<string>();
  const [newcomer, setNewcomer] = useState<AppleAnswer['credential']>();
  const form = useForm<z.input<typeof signUpSchema>>({
    resolver: zodResolver(signUpSchema),
    defaultValues: { role: 'seeker', displayName: '' },
  });

  async function signInWithApple(): Promise<void> {
    if (!isOnline()) return setFailure(entryWords.offline);
    setFailure(undefined);
    const answer = await askApple().catch(() => setFailure(entryWords.appleFailed));
    if (!answer) return;
    if (answer.name) form.setValue('displayName', answer.name);
    await signIn.mutateAsync({ body: answer.credential }).catch((error: unknown) => {
      if (error instanceof CallError && error.code === 'role_needed') setNewcomer(answer.credential);
      else setFailure(messageOf(worded(error)));
    });
  }

  // The button is Apple's own, so it passes on both halves of a double tap.
  const attempt = useRef<Promise<void>>(undefined);
  const start = (): Promise<void> =>
    (attempt.current ??= signInWithApple().finally(() => (attempt.current = undefined)));

  const submitting = useSubmit(form, async (signUp) => {
    if (!newcomer) return;
    await signIn.mutateAsync({ body: { ...newcomer, signUp } }).catch((error: unknown) => {
      if (!(error instanceof CallError && error.code === 'apple_refused')) throw error;
      // Apple's code lasts five minutes, so they must go back to its button. Their answers are kept.
      setNewcomer(undefined);
      setFailure(error.message);
    });
  });

  return {
    start,
    failure,
    questions: newcomer && { ...submitting, control: form.control },
    cancel: () => setNewcomer(undefined),
  };
}
