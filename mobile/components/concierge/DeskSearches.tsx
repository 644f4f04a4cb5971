import type { ReactElement, ReactNode } from 'react';
import type { Share } from '#domain/concierge/request';
import { useStack } from '@/app/navigation/actions';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel, Section } from '@/components/ui/Panel';
import { deskWords, journeyWords } from '@/constants/conciergeJourneyWords';
import { shareWords } from '@/constants/conciergeWords';
import { shareStatusLine } from './SharesPanel';

function SharedSearch({ share: { searchId, owner, city } }: { share: Share }): ReactElement {
  const stack = useStack();
  const rows = [
    {
      icon: 'search',
      title: deskWords.results,
      subtitle: deskWords.resultsDetail,
      onPress: () => stack.navigate('SearchResults', { searchId }),
    },
    {
      icon: 'heart',
      title: journeyWords.shortlist,
      onPress: () => stack.navigate('SearchShortlist', { searchId }),
    },
    {
      icon: 'calendar',
      title: journeyWords.viewings,
      onPress: () => stack.navigate('Viewings', { searchId }),
    },
    {
      icon: 'plus',
      title: deskWords.found,
      subtitle: deskWords.foundDetail,
      onPress: () => stack.navigate('ListingEditor', { privateSearchId: searchId }),
    },
  ] as const;
  return (
    <Section title={shareWords.name(owner.displayName, city)}>
      <Panel variant="rows">
        {rows.map((row, index) => (
          <ListRow key={row.title} {...row} aria-label={row.title} divided={index > 0} />
        ))}
      </Panel>
    </Section>
  );
}

/** The searches that a concierge may read, and why they may not read the others. */
export function DeskSearches({ shares }: { shares: Share[] }): ReactNode {
  if (shares.length === 0) return <Notice tone="warning" message={deskWords.noSearch} />;
  return shares.map((share) =>
    share.status === 'shared' ? (
      <SharedSearch key={share.searchId} share={share} />
    ) : (
      <Notice
        key={share.searchId}
        tone="neutral"
        icon="eye-off"
        title={shareWords.name(share.owner.displayName, share.city)}
        message={shareStatusLine(share)}
      />
    ),
  );
}
