import { useState, type ReactElement } from 'react';
import { SEARCH_LIMITS } from '#domain/searches/search';
import { tribesApi } from '#domain/tribes/api';
import type { Tribe } from '#domain/tribes/tribe';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { searchWords } from '@/constants/searchWords';
import { commuteWords } from '@/constants/tribeWords';
import { requireOnline } from '@/services/api';
import { useTribeChange } from '@/services/tribes';
import { useAccount } from '@/stores/session';
import { CommuteSheet } from './CommuteSheet';

/** A member's own commute: claim one that the owner entered, add one, or edit it. */
export function CommutePanel({ tribe: { searchId, commuters } }: { tribe: Tribe }): ReactElement {
  const me = useAccount().id;
  const [editing, setEditing] = useState(false);
  const claim = useTribeChange(tribesApi.claimCommute);
  const own = commuters.find(({ userId }) => userId === me);
  const unclaimed = own ? [] : commuters.filter(({ userId }) => !userId);
  return (
    <Panel title={commuteWords.title} subtitle={commuteWords.advice}>
      {own && <ListRow icon="navigation" title={own.label} subtitle={searchWords.journey(own)} />}
      {unclaimed.length > 0 && <AppText variant="small">{commuteWords.claimAdvice}</AppText>}
      {unclaimed.map((commuter) => (
        <ListRow
          key={commuter.id}
          divided
          title={commuter.label}
          subtitle={searchWords.journey(commuter)}
          trailing={
            <ActionButton
              compact
              variant="navy"
              label={commuteWords.claim}
              aria-label={commuteWords.claimOf(commuter.label)}
              disabled={claim.isPending}
              onPress={() => claim.mutate({ params: { id: searchId, commuterId: commuter.id } })}
            />
          }
        />
      ))}
      {!own && commuters.length >= SEARCH_LIMITS.commuters ? (
        <Notice tone="neutral" message={commuteWords.full} />
      ) : (
        <ActionButton
          compact
          variant="secondary"
          icon={own ? 'edit-2' : 'plus'}
          label={own ? commuteWords.edit : commuteWords.add}
          onPress={() => requireOnline() && setEditing(true)}
        />
      )}
      {editing && <CommuteSheet searchId={searchId} own={own} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
