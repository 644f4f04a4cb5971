import type { ReactNode } from 'react';
import { sharingApi } from '#domain/concierge/api';
import { Panel } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/Toggles';
import { shareWords } from '@/constants/conciergeWords';
import { usePossibleGuests, useShareChange } from '@/services/concierge';

/** Draws nothing for a client who searches alone. */
export function GuestsPanel({ requestId }: { requestId: string }): ReactNode {
  const members = usePossibleGuests(requestId).data?.items ?? [];
  const add = useShareChange(sharingApi.addGuest);
  const remove = useShareChange(sharingApi.removeGuest);
  if (members.length === 0) return null;
  return (
    <Panel title={shareWords.guests} subtitle={shareWords.guestsDetail}>
      {members.map(({ id: userId, displayName, following }) => (
        <SwitchRow
          key={userId}
          label={shareWords.guestSwitch(displayName)}
          value={following}
          onChange={(on) => (on ? add : remove).mutate({ params: { id: requestId, userId } })}
        />
      ))}
    </Panel>
  );
}
