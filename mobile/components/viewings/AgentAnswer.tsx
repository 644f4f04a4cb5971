import { useState, type ReactElement } from 'react';
import { viewingsApi } from '#domain/viewings/api';
import type { AgentViewing } from '#domain/viewings/viewing';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { announce } from '@/components/ui/toasts';
import { inboxWords, timeWords } from '@/constants/viewingWords';
import { requireOnline } from '@/services/api';
import { useViewingWrite } from '@/services/viewings';
import { ReasonSheet } from './ReasonSheet';

/** Confirms one of a request's free times, or declines it. */
export function AgentAnswer({ viewing }: { viewing: AgentViewing }): ReactElement {
  const [declining, setDeclining] = useState(false);
  const confirm = useViewingWrite(viewingsApi.confirm, { onSuccess: () => announce(inboxWords.confirmed) });
  const decline = useViewingWrite(viewingsApi.decline, { inlineErrors: true });
  const params = { id: viewing.id };
  const free = viewing.slots.filter(
    (slot) => !viewing.takenSlots.includes(slot) && Date.parse(slot) > Date.now(),
  );
  return (
    <Column gap="sm">
      {free
        .filter((slot) => viewing.overlappingSlots?.includes(slot))
        .map((slot) => (
          <Notice
            key={`overlap-${slot}`}
            tone="gold"
            icon="clock"
            message={inboxWords.overlaps(timeWords.full(slot))}
          />
        ))}
      {free.map((slot) => (
        <ActionButton
          key={slot}
          compact
          variant="navy"
          icon="check"
          label={inboxWords.confirm(timeWords.full(slot))}
          disabled={confirm.isPending}
          onPress={() => confirm.mutate({ params, body: { slot } })}
        />
      ))}
      <ActionButton
        compact
        variant="secondary"
        label={inboxWords.decline}
        onPress={() => setDeclining(requireOnline())}
      />
      {declining && (
        <ReasonSheet
          title={inboxWords.declineTitle}
          label={inboxWords.reason}
          hint={inboxWords.declineHint}
          sendLabel={inboxWords.declineSend}
          onSend={(reason) => decline.mutateAsync({ params, body: { reason } })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Column>
  );
}
