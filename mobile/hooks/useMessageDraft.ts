import { getRandomBytes } from 'expo-crypto';
import { useRef, useState } from 'react';
import { v4 } from 'uuid';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { messageOf } from '@/services/api';

export interface MessageDraft {
  text: string;
  setText: (text: string) => void;
  send: () => Promise<void>;
  busy: boolean;
  failure: string | undefined;
}

interface Message {
  id: string;
  text: string;
}

/** The text of a comment or message box, which stays until `post` has succeeded. */
export function useMessageDraft(post: (message: Message) => Promise<unknown>): MessageDraft {
  const [text, setText] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const lastTry = useRef<Message>(undefined);
  useLeaveGuard(text.trim() !== '');

  async function send(): Promise<void> {
    if (busy || !text.trim()) return;
    // A retry keeps its id, so a message whose answer was lost is not posted twice.
    if (lastTry.current?.text !== text) lastTry.current = { id: v4({ random: getRandomBytes(16) }), text };
    setBusy(true);
    setFailure(undefined);
    try {
      await post(lastTry.current);
      lastTry.current = undefined;
      // Whatever was typed while it was on its way stays in the box.
      setText((typed) => (typed.startsWith(text) ? typed.slice(text.length).trimStart() : typed));
    } catch (error) {
      setFailure(messageOf(error));
    }
    setBusy(false);
  }

  return { text, setText, send, busy, failure };
}
