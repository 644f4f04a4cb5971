import type { ReactElement } from 'react';
import { tribesApi } from '#domain/tribes/api';
import { powersIn, type Tribe } from '#domain/tribes/tribe';
import { goToTab } from '@/app/navigation/actions';
import { askToConfirm } from '@/components/ui/confirm';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { tribeWords } from '@/constants/tribeWords';
import { forgetSearch } from '@/services/offline/lostAccess';
import { announceParting } from '@/services/tribeEvents';
import { useTribeChange } from '@/services/tribes';
import { useAccount } from '@/stores/session';

/** Archiving and leaving. */
export function PartingPanel({ tribe }: { tribe: Tribe }): ReactElement {
  const userId = useAccount().id;
  const id = tribe.searchId;
  const { manage } = powersIn(tribe);
  const archive = useTribeChange(tribesApi.archive);
  const leave = useTribeChange(tribesApi.removeMember, {
    onSuccess() {
      goToTab('Home');
      // The socket says the same, but it may be down.
      forgetSearch(id);
      announceParting();
    },
  });
  return (
    <Panel variant="rows">
      {manage && (
        <ListRow
          icon="archive"
          title={tribeWords.archive}
          subtitle={tribeWords.archiveAdvice}
          aria-label={tribeWords.archive}
          onPress={async () => {
            if (await askToConfirm(tribeWords.archivePrompt)) archive.mutate({ params: { id } });
          }}
        />
      )}
      <ListRow
        danger
        divided={manage}
        icon="log-out"
        title={tribeWords.leave}
        aria-label={tribeWords.leave}
        onPress={async () => {
          if (await askToConfirm(tribeWords.leavePrompt(manage))) leave.mutate({ params: { id, userId } });
        }}
      />
    </Panel>
  );
}
