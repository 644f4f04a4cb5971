import type { ReactElement } from 'react';
import { invitesApi } from '#domain/tribes/api';
import { MAX_MEMBERS, powersIn } from '#domain/tribes/tribe';
import type { ScreenProps } from '@/app/navigation/routes';
import { ConciergeShareCard } from '@/components/concierge/ConciergeShareCard';
import { CommutePanel } from '@/components/tribes/CommutePanel';
import { InviteButton } from '@/components/tribes/InviteButton';
import { InvitesPanel } from '@/components/tribes/InvitesPanel';
import { MembersPanel } from '@/components/tribes/MembersPanel';
import { PartingPanel } from '@/components/tribes/PartingPanel';
import { ArchivedNotice, WhoSees } from '@/components/tribes/WhoSees';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { inviteWords, tribeWords } from '@/constants/tribeWords';
import { refresh } from '@/services/api';
import { useTribe } from '@/services/tribes';

export function TribeScreen({
  route: {
    params: { searchId },
  },
}: ScreenProps<'Tribe'>): ReactElement {
  const read = useTribe(searchId);
  const decides = !!read.data && powersIn(read.data).decide;
  const full = (read.data?.members.length ?? 0) >= MAX_MEMBERS;
  return (
    <Screen
      title={tribeWords.title}
      subtitle={read.data && tribeWords.subtitle(read.data)}
      onRefresh={() => Promise.all([read.refetch(), refresh(invitesApi.list)])}
      footer={
        decides &&
        (full ? <Notice tone="neutral" message={inviteWords.full} /> : <InviteButton searchId={searchId} />)
      }
    >
      <Loaded query={read}>
        {(tribe) => (
          <>
            <ArchivedNotice tribe={tribe} />
            <WhoSees tribe={tribe} />
            <MembersPanel tribe={tribe} />
            <ConciergeShareCard searchId={searchId} />
            {decides && <CommutePanel tribe={tribe} />}
            {decides && <InvitesPanel searchId={searchId} />}
            {tribe.access !== 'concierge' && <PartingPanel tribe={tribe} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
