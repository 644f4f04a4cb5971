import { useState, type ReactElement } from 'react';
import { COMPARED, SHORTLIST_SORTS, type ShortlistItem } from '#domain/tribes/shortlist';
import { powersIn, type Tribe } from '#domain/tribes/tribe';
import { goToTab, useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { ConciergeShareCard } from '@/components/concierge/ConciergeShareCard';
import { CompareSheet } from '@/components/tribes/CompareSheet';
import { InviteButton } from '@/components/tribes/InviteButton';
import { RateSheet } from '@/components/tribes/RateSheet';
import { ShortlistCard } from '@/components/tribes/ShortlistCard';
import { ArchivedNotice, WhoSees } from '@/components/tribes/WhoSees';
import { ChoiceChips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Row } from '@/components/ui/Stack';
import { EmptyState, Loaded, LoadingCards } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import { compareWords, shortlistWords } from '@/constants/shortlistWords';
import { inviteWords, tribeWords } from '@/constants/tribeWords';
import { useShortlistMoves } from '@/hooks/useShortlistMoves';
import { useCurrentSearch } from '@/services/searches';
import { FIRST_VIEW, useShortlist, type ShortlistView } from '@/services/shortlist';
import { useTribe } from '@/services/tribes';

const SORTS = SHORTLIST_SORTS.map((value) => ({ value, label: shortlistWords.sorts[value] }));

export function ShortlistTab(): ReactElement {
  const { search, searches } = useCurrentSearch();
  if (search) return <SharedShortlist key={search.id} searchId={search.id} />;
  const query = { ...searches, data: searches.items.length > 0 ? undefined : searches.data };
  return (
    <Screen title={shortlistWords.title} onRefresh={query.refetch}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="heart"
            title={shortlistWords.empty}
            message={shortlistWords.noSearch}
            action={{ label: shortlistWords.goHome, onPress: () => goToTab('Home') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export const SearchShortlistScreen = ({
  route: { params },
}: ScreenProps<'SearchShortlist'>): ReactElement => (
  <SharedShortlist key={params.searchId} searchId={params.searchId} />
);

function SharedShortlist({ searchId }: { searchId: string }): ReactElement {
  const stack = useStack();
  const [view, setView] = useState(FIRST_VIEW);
  const tribeRead = useTribe(searchId);
  const list = useShortlist(searchId, view);
  const moves = useShortlistMoves();
  // Held here, so that the sheet and what is typed in it outlast any change to the list.
  const [rating, setRating] = useState<ShortlistItem>();
  const [comparing, setComparing] = useState(false);
  const tribe = tribeRead.data;
  const counts = list.data?.pages[0].counts;
  const untouched = view.show === 'shortlisted' && counts?.shortlisted === 0 && counts.ruledOut === 0;
  const refresh = (): Promise<unknown> => Promise.all([list.refetch(), tribeRead.refetch()]);

  if (!tribe)
    return (
      <WaitingScreen
        title={shortlistWords.title}
        query={{ ...tribeRead, refetch: refresh }}
        loading={<LoadingCards photo />}
      />
    );

  const invitation = powersIn(tribe).decide && tribe.members.length === 1 && list.items.length > 0 && (
    <Panel title={inviteWords.alone} subtitle={inviteWords.aloneAdvice}>
      <InviteButton searchId={searchId} variant="secondary" />
    </Panel>
  );

  return (
    <Screen
      body="fill"
      title={shortlistWords.title}
      subtitle={tribeWords.subtitle(tribe)}
      actions={
        <>
          <IconButton
            variant="onNavy"
            icon="calendar"
            label={shortlistWords.viewings}
            onPress={() => stack.navigate('Viewings', { searchId })}
          />
          <IconButton
            variant="onNavy"
            icon="users"
            label={tribeWords.title}
            onPress={() => stack.navigate('Tribe', { searchId })}
          />
        </>
      }
      toolbar={
        !untouched && (
          <Segments<ShortlistView['show']>
            hideLabel
            label={shortlistWords.show}
            value={view.show}
            onChange={(show) => setView({ ...view, show })}
            options={[
              { value: 'shortlisted', label: shortlistWords.shortlisted(counts?.shortlisted) },
              { value: 'ruled_out', label: shortlistWords.ruledOutTab(counts?.ruledOut) },
            ]}
          />
        )
      }
    >
      <PagedList
        query={list}
        items={list.items}
        onRefresh={refresh}
        keyOf={({ id }: ShortlistItem) => id}
        renderItem={(item) => <ShortlistCard item={item} tribe={tribe} moves={moves} onRate={setRating} />}
        loading={<LoadingCards photo />}
        header={
          <>
            <ArchivedNotice tribe={tribe} />
            <WhoSees tribe={tribe} />
            <ConciergeShareCard searchId={searchId} />
            {list.items.length >= COMPARED.min && (
              <Row wrap spread>
                <ChoiceChips
                  hideLabel
                  label={shortlistWords.sort}
                  options={SORTS}
                  value={view.sort}
                  onChange={(sort) => setView({ ...view, sort })}
                />
                <TextLink icon="columns" label={compareWords.title} onPress={() => setComparing(true)} />
              </Row>
            )}
          </>
        }
        empty={view.show === 'ruled_out' ? <NoneRuledOut /> : <NoneShortlisted tribe={tribe} />}
        footer={invitation}
      />
      {rating && <RateSheet item={rating} tribe={tribe} onClose={() => setRating(undefined)} />}
      {comparing && <CompareSheet searchId={searchId} list={list} onClose={() => setComparing(false)} />}
    </Screen>
  );
}

const NoneRuledOut = (): ReactElement => (
  <EmptyState
    icon="x-circle"
    tone="neutral"
    title={shortlistWords.noneRuledOut}
    message={shortlistWords.noneRuledOutAdvice}
  />
);

function NoneShortlisted({ tribe }: { tribe: Tribe }): ReactElement {
  const stack = useStack();
  const { searchId, access, members } = tribe;
  return (
    <EmptyState
      icon="heart"
      title={shortlistWords.empty}
      message={access === 'concierge' ? shortlistWords.emptyForConcierge : shortlistWords.emptyAdvice}
    >
      {powersIn(tribe).decide && (
        <InviteButton searchId={searchId} variant={members.length === 1 ? 'gold' : 'secondary'} />
      )}
      <TextLink
        icon="search"
        label={shortlistWords.seeResults}
        onPress={() => stack.navigate('SearchResults', { searchId })}
      />
    </EmptyState>
  );
}
