import { useIsFocused } from '@react-navigation/native';
import { getRandomBytes } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { v4 } from 'uuid';
import { threadApi } from '#domain/concierge/thread';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useReadMarker, useThreadChange } from '@/services/concierge';
import { useOnline } from '@/services/offline/connection';

export interface ThreadDraft {
  text: string;
  setText: (text: string) => void;
  send: () => void;
  busy: boolean;
  failure: string | undefined;
}

export function useThreadDraft(requestId: string): ThreadDraft {
  const [text, setText] = useState('');
  const lastTry = useRef<{ id: string; text: string }>(undefined);
  const post = useThreadChange(threadApi.send, {
    inlineErrors: true,
    onSuccess(_, { body }) {
      lastTry.current = undefined;
      // Whatever was typed while it was on its way stays in the box.
      setText((typed) => (typed.startsWith(body.text) ? typed.slice(body.text.length).trimStart() : typed));
    },
  });
  useLeaveGuard(text.trim() !== '');
  return {
    text,
    setText,
    busy: post.isPending,
    failure: post.error?.message,
    send() {
      // A retry keeps its id, so a message whose answer was lost is not posted twice.
      if (lastTry.current?.text !== text) lastTry.current = { id: v4({ random: getRandomBytes(16) }), text };
      post.mutate({ params: { id: requestId }, body: lastTry.current });
    },
  };
}

/** Marks the thread as read up to its newest message, while it is on screen. */
export function useThreadReading(requestId: string, position: number | undefined): void {
  const focused = useIsFocused();
  const online = useOnline();
  const { mutate } = useReadMarker(threadApi.markRead, { inlineErrors: true });
  useEffect(() => {
    if (focused && online && position !== undefined)
      mutate({ params: { id: requestId }, body: { position } });
  }, [focused, online, position, requestId, mutate]);
}
