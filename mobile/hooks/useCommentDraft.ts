import { useState } from 'react';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useAddComment } from '@/services/shortlist';
import { newClientId } from '@/utils/clientId';

export interface CommentDraft {
  text: string;
  type: (text: string) => void;
  send: () => void;
  sending: boolean;
  error: string | undefined;
}

/** A draft keeps its id until it is sent, so trying again after a lost answer posts it once. */
export function useCommentDraft(shortlistItemId: string, onSent: () => void): CommentDraft {
  const [id, setId] = useState(newClientId);
  const [text, setText] = useState('');
  useLeaveGuard(text.trim() !== '');
  const add = useAddComment({
    inlineErrors: true,
    onSuccess(_, { body }) {
      setId(newClientId());
      // Whatever was typed while it was on its way stays.
      setText((now) => (now.startsWith(body.text) ? now.slice(body.text.length).trimStart() : now));
      onSent();
    },
  });
  return {
    text,
    type(next) {
      setText(next);
      if (add.isError) add.reset();
    },
    send() {
      if (text.trim() && !add.isPending) add.mutate({ body: { id, shortlistItemId, text } });
    },
    sending: add.isPending,
    error: add.error?.message,
  };
}
