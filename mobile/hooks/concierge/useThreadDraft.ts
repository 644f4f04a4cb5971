import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { threadApi } from '#domain/concierge/thread';
import { useMessageDraft, type MessageDraft } from '@/hooks/useMessageDraft';
import { useReadMarker, useThreadChange } from '@/services/concierge';
import { useOnline } from '@/services/offline/connection';

export function useThreadDraft(requestId: string): MessageDraft {
  const post = useThreadChange(threadApi.send, { inlineErrors: true });
  return useMessageDraft((body) => post.mutateAsync({ params: { id: requestId }, body }));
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
