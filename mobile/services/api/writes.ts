import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import type { AnswerOf, CallInput, Endpoint } from '#domain/endpoint';
import { announceFailure } from '@/components/ui/toasts';
import { shellWording } from '@/constants/shellWording';
import { isOnline } from '@/services/offline/connection';
import type { CallError } from './CallError';
import { refresh } from './cache';
import { exchange, type AnyInput } from './call';

export interface WriteOptions<E extends Endpoint> {
  /** The reads that this write makes out of date. */
  refreshes?: readonly Endpoint[];
  onSuccess?: (answer: AnswerOf<E>, input: CallInput<E>) => unknown;
  /** The screen shows a failure itself, as a form does. Otherwise it appears as a toast. */
  inlineErrors?: boolean;
}

export type Write<E extends Endpoint> = UseMutationResult<AnswerOf<E>, CallError, CallInput<E>>;

/**
 * A write to an endpoint. `mutate` takes `{ params, query, body }`. A second press can land before its button
 * is drawn as busy, so asking again for the write that is under way shares its answer and sends nothing.
 */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], onSuccess, inlineErrors }: WriteOptions<E> = {},
): Write<E> {
  const write: Write<E> = useMutation({
    mutationFn: (input: CallInput<E>) => exchange(endpoint, input as AnyInput),
    onSuccess: async (answer, input) => {
      for (const read of refreshes) void refresh(read);
      await onSuccess?.(answer, input);
    },
    onError: (error) => {
      if (!inlineErrors && error.status !== 401) announceFailure(error);
    },
  });

  const send = write.mutateAsync;
  const underWay = useRef<{ key: string; answer: Promise<AnswerOf<E>> }>(undefined);
  const mutateAsync = useCallback<Write<E>['mutateAsync']>(
    (...asked) => {
      const key = hashKey([asked[0]]);
      if (underWay.current?.key === key) return underWay.current.answer;
      const answer = send(...asked).finally(() => {
        if (underWay.current?.answer === answer) underWay.current = undefined;
      });
      underWay.current = { key, answer };
      return answer;
    },
    [send],
  );
  const mutate = useCallback<Write<E>['mutate']>(
    (...asked) => void mutateAsync(...asked).catch(() => undefined),
    [mutateAsync],
  );
  return { ...write, mutate, mutateAsync };
}

/** Makes the `useWrite` for a family of writes that put the same reads out of date. */
export function writesThatChange(outdated: readonly Endpoint[]) {
  return function useRelatedWrite<E extends Endpoint>(endpoint: E, options?: WriteOptions<E>): Write<E> {
    return useWrite(endpoint, { ...options, refreshes: outdated });
  };
}

/** For a control that leads to a write, such as one that opens a form: says so and gives false when offline. */
export function requireOnline(): boolean {
  if (!isOnline()) announceFailure(shellWording.offlineWrite);
  return isOnline();
}
