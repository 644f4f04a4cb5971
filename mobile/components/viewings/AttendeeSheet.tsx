import { useState, type ReactElement } from 'react';
import { viewingsApi } from '#domain/viewings/api';
import type { Viewing } from '#domain/viewings/viewing';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { timeWords, viewingWords } from '@/constants/viewingWords';
import { useViewingWrite } from '@/services/viewings';
import { AttendeeChips } from './AttendeeChips';

export function AttendeeSheet({ viewing, onClose }: { viewing: Viewing; onClose: () => void }): ReactElement {
  const [attendeeIds, setAttendeeIds] = useState(viewing.attendees.map(({ id }) => id));
  const save = useViewingWrite(viewingsApi.setAttendees, { inlineErrors: true, onSuccess: onClose });
  const send = (): void => save.mutate({ params: { id: viewing.id }, body: { attendeeIds } });
  return (
    <Sheet
      title={timeWords.full(viewing.slot)}
      onClose={onClose}
      footer={<ActionButton label={viewingWords.save} busy={save.isPending} onPress={send} />}
    >
      <AttendeeChips
        searchId={viewing.searchId}
        value={attendeeIds}
        onChange={setAttendeeIds}
        error={save.error?.fields.attendeeIds ?? save.error?.message}
      />
    </Sheet>
  );
}
