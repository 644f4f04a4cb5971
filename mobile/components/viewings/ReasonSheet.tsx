import { useState, type ReactElement } from 'react';
import { declineSchema } from '#domain/viewings/viewing';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { messageOf } from '@/services/api';

interface Props {
  title: string;
  label: string;
  hint: string;
  sendLabel: string;
  onSend: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, before something is declined or sent back. */
export function ReasonSheet({ title, label, hint, sendLabel, onSend, onClose }: Props): ReactElement {
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function send(): Promise<void> {
    const checked = declineSchema.safeParse({ reason });
    if (!checked.success) return setError(checked.error.issues[0].message);
    setBusy(true);
    await onSend(checked.data.reason).then(onClose, (failure: unknown) => setError(messageOf(failure)));
    setBusy(false);
  }

  return (
    <Sheet
      title={title}
      unsaved={reason.trim() !== ''}
      onClose={onClose}
      footer={<ActionButton variant="navy" label={sendLabel} busy={busy} onPress={send} />}
    >
      <TextField multiline label={label} hint={hint} error={error} value={reason} onChangeText={setReason} />
    </Sheet>
  );
}
