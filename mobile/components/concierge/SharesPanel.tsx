import { useState, type ReactElement } from 'react';
import { sharingApi } from '#domain/concierge/api';
import type { ConciergeRequest, Share } from '#domain/concierge/request';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice, PrivacyNotice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { shareWords } from '@/constants/conciergeWords';
import { requireOnline } from '@/services/api';
import { useShareChange } from '@/services/concierge';
import { useSearches } from '@/services/searches';
import { searchName, sharingHint } from './SearchChoice';

export function shareStatusLine({ status, ending, owner }: Share): string {
  if (status === 'withdrawn') return shareWords.endings[ending ?? 'withdrawn'];
  return status === 'shared' ? shareWords.shared : shareWords.asked(owner.displayName);
}

function AddShareSheet({
  request,
  onClose,
}: {
  request: ConciergeRequest;
  onClose: () => void;
}): ReactElement {
  const searches = useSearches();
  const share = useShareChange(sharingApi.share, { inlineErrors: true, onSuccess: onClose });
  const current = request.shares
    .filter(({ status }) => status !== 'withdrawn')
    .map(({ searchId }) => searchId);
  const offered = searches.items.filter(({ id, status }) => status === 'active' && !current.includes(id));
  return (
    <Sheet title={shareWords.add} onClose={onClose}>
      <PrivacyNotice message={shareWords.explained} />
      <Notice tone="error" message={share.error?.message} />
      <Loaded query={searches}>
        {() =>
          offered.length === 0 ? (
            <AppText tone="quiet">{shareWords.nothingToAdd}</AppText>
          ) : (
            offered.map((search) => (
              <ListRow
                key={search.id}
                icon="search"
                title={searchName(search)}
                subtitle={sharingHint(search)}
                onPress={() => share.mutate({ params: { id: request.id, searchId: search.id } })}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** The client's view of which searches their concierge reads. */
export function SharesPanel({ request }: { request: ConciergeRequest }): ReactElement {
  const [adding, setAdding] = useState(false);
  const withdraw = useShareChange(sharingApi.withdraw);
  const stop = async (searchId: string): Promise<void> => {
    if (await askToConfirm(shareWords.stopPrompt)) withdraw.mutate({ params: { id: request.id, searchId } });
  };
  return (
    <Panel title={shareWords.title}>
      {request.shares.every(({ status }) => status === 'withdrawn') && (
        <Notice tone="warning" message={shareWords.none} />
      )}
      {request.shares.map((share) => {
        const { searchId, owner, city, status } = share;
        const name =
          owner.id === request.userId ? shareWords.yourName(city) : shareWords.name(owner.displayName, city);
        return (
          <ListRow
            key={searchId}
            icon={status === 'shared' ? 'eye' : status === 'asked' ? 'clock' : 'eye-off'}
            title={name}
            subtitle={shareStatusLine(share)}
            trailing={
              status !== 'withdrawn' && (
                <IconButton icon="x" label={`${shareWords.stop}: ${name}`} onPress={() => stop(searchId)} />
              )
            }
          />
        );
      })}
      <TextLink icon="plus" label={shareWords.add} onPress={() => setAdding(requireOnline())} />
      {adding && <AddShareSheet request={request} onClose={() => setAdding(false)} />}
    </Panel>
  );
}
