import type { ReactElement } from 'react';
import { MultiChips } from '@/components/ui/Chips';
import { viewingWords } from '@/constants/viewingWords';
import { usePossibleAttendees } from '@/services/viewings';

interface Props {
  searchId: string;
  value: string[];
  onChange: (ids: string[]) => void;
  error?: string;
}

export function AttendeeChips({ searchId, ...field }: Props): ReactElement {
  const people = usePossibleAttendees(searchId).data?.items ?? [];
  return (
    <MultiChips
      {...field}
      label={viewingWords.whoGoes}
      hint={viewingWords.whoGoesHint}
      options={people.map(({ id, displayName, concierge }) => ({
        value: id,
        label: concierge ? viewingWords.concierge(displayName) : displayName,
      }))}
    />
  );
}
