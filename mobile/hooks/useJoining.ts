import { useState } from 'react';
import { invitesApi } from '#domain/tribes/api';
import { INVITE_CODE_LENGTH, readInviteCode, type InvitePreview } from '#domain/tribes/invite';
import { joinWords } from '@/constants/tribeWords';
import { useInvitePreview, useTribeChange } from '@/services/tribes';
import { setCurrentSearchId } from '@/stores/currentSearch';

interface Joining {
  typed: string;
  type: (text: string) => void;
  preview: InvitePreview | undefined;
  error: string | undefined;
  busy: boolean;
  join: () => void;
  /** The search that has just been joined. */
  joinedId: string | undefined;
}

/** Looks a code up as soon as it is whole, so that the person sees whose tribe it is before joining. */
export function useJoining(linked = ''): Joining {
  const [typed, setTyped] = useState(linked);
  const [tooSoon, setTooSoon] = useState(false);
  const code = readInviteCode(typed);
  const whole = code.length === INVITE_CODE_LENGTH;
  const write = useTribeChange(invitesApi.join, {
    inlineErrors: true,
    onSuccess: ({ searchId }) => setCurrentSearchId(searchId),
  });
  const preview = useInvitePreview(whole && !write.data ? code : null);
  return {
    typed,
    type(text) {
      setTyped(text);
      setTooSoon(false);
      write.reset();
    },
    preview: write.error ? undefined : preview.data,
    error: tooSoon ? joinWords.wrongLength : (write.error ?? preview.error)?.message,
    busy: write.isPending,
    join: () => (whole ? write.mutate({ params: { code } }) : setTooSoon(true)),
    joinedId: write.data?.searchId,
  };
}
