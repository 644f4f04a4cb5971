import { useState } from 'react';
import { slotsApi, viewingsApi } from '#domain/viewings/api';
import { viewingRequestSchema } from '#domain/viewings/viewing';
import { announce } from '@/components/ui/toasts';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { instantOf, NO_TIME, timeFault, type UkTime } from '@/components/viewings/UkTimeField';
import { bookingWords } from '@/constants/viewingWords';
import { refresh } from '@/services/api';
import { useViewingWrite } from '@/services/viewings';
import { useAccount } from '@/stores/session';
import { fieldErrors, type FieldErrors } from '@/utils/fieldErrors';

interface Draft {
  ownTimes: boolean;
  slot: string | null;
  times: UkTime[];
  attendeeIds: string[];
  note: string;
}

export interface ViewingForm {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  offered: string[];
  proposing: boolean;
  errors: FieldErrors;
  /** Shown beside the button, since a field's own error may have scrolled away. */
  failure: string | undefined;
  busy: boolean;
  send: () => void;
}

export function useBooking(
  ids: { searchId: string; propertyId: string },
  offered: string[],
  onBooked: () => void,
): ViewingForm {
  const { id: myId } = useAccount();
  const blank: Draft = { ownTimes: false, slot: null, times: [NO_TIME], attendeeIds: [myId], note: '' };
  const [draft, setDraft] = useState(blank);
  const [faults, setFaults] = useState<FieldErrors>({});
  const request = useViewingWrite(viewingsApi.request, {
    inlineErrors: true,
    onSuccess() {
      announce(bookingWords.sent);
      setDraft(blank);
      onBooked();
    },
  });
  useLeaveGuard(draft.note.trim() !== '');
  const proposing = draft.ownTimes || offered.length === 0;

  function send(): void {
    const { times, attendeeIds, note } = draft;
    const slots = proposing ? times.map(instantOf) : [offered.find((slot) => slot === draft.slot)];
    const checked = viewingRequestSchema.safeParse({ ...ids, slots, attendeeIds, note });
    const found = fieldErrors(checked.error);
    slots.forEach((slot, index) => {
      if (!slot) found[`slots.${index}`] = proposing ? timeFault(times[index]) : bookingWords.chooseSlot;
    });
    setFaults(found);
    if (checked.success)
      request.mutate({ body: checked.data }, { onError: () => void refresh(slotsApi.list) });
  }

  const errors = { ...request.error?.fields, ...faults };
  return {
    ...{ draft, offered, proposing, errors, send },
    busy: request.isPending,
    failure: Object.keys(errors).length > 0 ? bookingWords.notSent : request.error?.message,
    change(changes) {
      setDraft((before) => ({ ...before, ...changes }));
      setFaults({});
      if (request.isError) request.reset();
    },
  };
}
