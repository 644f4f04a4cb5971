import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import {
  credentialsSchema,
  emailSchema,
  chosenPassword,
  passwordResetSchema,
  signUpSchema,
} from '#domain/accounts/api';
import { useEmailSignIn, usePasswordReset, useResetCodeRequest, useSignInMethods } from '@/services/accounts';
import { showFailure } from '@/services/api';
import { useSubmit, worded, type Submitting } from '../useSubmit';

export type FormFor<S extends z.ZodObject> = Submitting & {
  control: Control<z.input<S>, unknown, z.output<S>>;
};

/** What Sign-in holds, for the forms that open over it. A route's params would put it in the browser's history. */
let typedEmail = '';

export function useCredentials(): FormFor<typeof credentialsSchema> & { toPassword: () => void } {
  const signIn = useEmailSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const email = useWatch({ control: form.control, name: 'email' });
  useEffect(() => {
    typedEmail = email;
    return () => void (typedEmail = '');
  }, [email]);
  const submitting = useSubmit(form, (body) => signIn.mutateAsync({ body }));
  return { ...submitting, control: form.control, toPassword: () => form.setFocus('password') };
}

const newAccountSchema = signUpSchema.extend({ email: emailSchema, password: chosenPassword });

export function useNewAccount(): FormFor<typeof newAccountSchema> {
  const signIn = useEmailSignIn();
  const form = useForm<z.input<typeof newAccountSchema>>({
    resolver: zodResolver(newAccountSchema),
    defaultValues: { role: 'seeker', displayName: '', email: typedEmail, password: '' },
  });
  const submitting = useSubmit(form, ({ email, password, ...signUp }) =>
    signIn.mutateAsync({ body: { email, password, signUp } }),
  );
  return { ...submitting, control: form.control };
}

interface Recovery extends FormFor<typeof passwordResetSchema> {
  /** False when the operator hands out the codes. */
  byEmail: boolean;
  askingForCode: boolean;
  sentTo: string | undefined;
  sending: boolean;
  sendCode: () => Promise<void>;
  skipToCode: () => void;
}

export function useRecovery(): Recovery {
  const byEmail = useSignInMethods().data?.resetByEmail ?? true;
  const request = useResetCodeRequest();
  const reset = usePasswordReset();
  const [hasCode, setHasCode] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: typedEmail, code: '', password: '' },
  });

  async function sendCode(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email'))) return;
    request.mutate(
      { body: { email: form.getValues('email').trim() } },
      { onSuccess: () => setHasCode(true), onError: (error) => showFailure(form, worded(error)) },
    );
  }

  return {
    ...useSubmit(form, (body) => reset.mutateAsync({ body })),
    control: form.control,
    byEmail,
    askingForCode: hasCode || !byEmail,
    sentTo: request.isSuccess ? request.variables.body.email : undefined,
    sending: request.isPending,
    sendCode,
    skipToCode: () => setHasCode(true),
  };
}
