import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { entryWords } from '@/constants/accountWording';
import { CallError, showFailure } from '@/services/api';
import { useSession } from '@/stores/session';

export interface Submitting {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  failure: string | undefined;
}

/** Before signing in there is nothing to save, so the usual offline message would not fit. */
export const worded = (error: unknown): unknown =>
  error instanceof CallError && error.isOffline && !useSession.getState().session
    ? new CallError({ code: error.code, message: entryWords.offline })
    : error;

/** Validates a form and sends it. A failure is shown on the form, which keeps what was typed. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): Submitting {
  const { isSubmitting, errors } = form.formState;
  const submit = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => showFailure(form, worded(error), 'signUp.')),
  );
  return { submit: () => void (isSubmitting || submit()), busy: isSubmitting, failure: errors.root?.message };
}
