import type { ReactElement } from 'react';
import { goToTab } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { CommutePanel } from '@/components/tribes/CommutePanel';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { inviteWords, joinWords, tribeWords } from '@/constants/tribeWords';
import { useJoining } from '@/hooks/useJoining';
import { useTribe } from '@/services/tribes';
import { setCurrentSearchId } from '@/stores/currentSearch';
import { useAccount } from '@/stores/session';

function openShortlist(searchId: string): void {
  setCurrentSearchId(searchId);
  goToTab('Shortlist');
}

/** Keyed, so that a second link opened over the first starts afresh. */
export const JoinScreen = ({ route: { params } }: ScreenProps<'Join'>): ReactElement => (
  <EnterCode key={params?.code} linked={params?.code} />
);

function EnterCode({ linked }: { linked?: string }): ReactElement {
  const { typed, type, preview, error, busy, join, joinedId } = useJoining(linked);
  if (joinedId) return <Welcome searchId={joinedId} />;
  const alreadyIn = preview?.joinedSearchId;
  return (
    <Screen
      title={joinWords.title}
      footer={
        alreadyIn ? (
          <ActionButton label={joinWords.open} onPress={() => openShortlist(alreadyIn)} />
        ) : (
          <ActionButton label={joinWords.join} busy={busy} onPress={join} />
        )
      }
    >
      <Panel>
        <TextField
          icon="key"
          label={inviteWords.code}
          hint={joinWords.advice}
          error={error}
          value={typed}
          onChangeText={type}
          onSubmitEditing={join}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="join"
        />
      </Panel>
      {preview && (
        <EmptyState
          icon="users"
          title={alreadyIn ? joinWords.already : joinWords.invited(preview)}
          message={alreadyIn ? undefined : joinWords.invitedAdvice(preview)}
        />
      )}
    </Screen>
  );
}

/** A new member claims a commute, adds one or skips. */
function Welcome({ searchId }: { searchId: string }): ReactElement {
  const me = useAccount().id;
  const read = useTribe(searchId);
  const settled = read.data?.commuters.some(({ userId }) => userId === me);
  return (
    <Screen
      title={joinWords.welcome}
      subtitle={read.data && tribeWords.subtitle(read.data)}
      footer={
        <ActionButton
          variant={settled ? 'gold' : 'secondary'}
          label={settled ? joinWords.open : joinWords.skip}
          onPress={() => openShortlist(searchId)}
        />
      }
    >
      <Loaded query={read}>{(tribe) => <CommutePanel tribe={tribe} />}</Loaded>
    </Screen>
  );
}
