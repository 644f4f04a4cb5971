import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { HomeDetail } from '#domain/listings/api';
import { homeTitle } from '#domain/listings/home';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { Commutes } from '@/components/homes/detail/Commutes';
import { DetailActions } from '@/components/homes/detail/DetailActions';
import { Gallery } from '@/components/homes/detail/Gallery';
import { Nearby } from '@/components/homes/detail/Nearby';
import { About, Overview } from '@/components/homes/detail/Overview';
import { ScoreBreakdown } from '@/components/homes/detail/ScoreBreakdown';
import { Standing } from '@/components/homes/detail/Standing';
import { QuestionsCard } from '@/components/listings/QuestionsCard';
import { ReportListingLink } from '@/components/listings/ReportListingLink';
import { ShareHomeButton } from '@/components/listings/ShareHomeButton';
import { SmallMap } from '@/components/map/SmallMap';
import { destinationPins } from '@/components/results/destinationPins';
import { TribeVerdict } from '@/components/tribes/TribeVerdict';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { LoadingCards } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
import { HomeViewings } from '@/components/viewings/HomeViewings';
import { detailWords } from '@/constants/detailWords';
import { homeWords } from '@/constants/homeWords';
import { space } from '@/constants/space';
import { useHomeChoices } from '@/hooks/useHomeChoices';
import { useHomeDetail } from '@/services/homeDetail';
import { canDecideIn, useCurrentSearch, useSearch } from '@/services/searches';
import { useAccount } from '@/stores/session';

const skeleton = <LoadingCards count={1} photo />;

export function HomeDetailScreen({ route: { params } }: ScreenProps<'HomeDetail'>): ReactElement {
  const { role } = useAccount();
  const Page = role === 'seeker' && !params.searchId ? InCurrentSearch : Fetched;
  return <Page key={params.propertyId} {...params} />;
}

/** A shared link names no search, so the home is judged by the seeker's own. */
function InCurrentSearch({ propertyId }: { propertyId: string }): ReactElement {
  const { search, searches } = useCurrentSearch();
  if (searches.isPending) return <Screen title={detailWords.title}>{skeleton}</Screen>;
  return <Fetched propertyId={propertyId} searchId={search?.status === 'active' ? search.id : undefined} />;
}

function Fetched({ propertyId, searchId }: { propertyId: string; searchId?: string }): ReactElement {
  const home = useHomeDetail(propertyId, searchId);
  const search = useSearch(searchId);
  if (home.data && !search.isLoading)
    return <Detail home={home.data} search={search.data} onRefresh={home.refetch} />;
  return <WaitingScreen title={detailWords.title} query={home} loading={skeleton} />;
}

function Detail({
  home,
  search,
  onRefresh,
}: {
  home: HomeDetail;
  search: Search | undefined;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const stack = useStack();
  const me = useAccount();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [asking, setAsking] = useState(false);
  const [busy, setBusy] = useState(false);
  const choices = useHomeChoices(search?.id ?? '');
  const { id: propertyId, match } = home;
  const decides = !!search && canDecideIn(search);
  const live = home.status === 'live';
  const actionable = live && (search ? search.status === 'active' : me.role === 'seeker');

  async function toggleShortlist(): Promise<void> {
    setBusy(true);
    await choices.toggleShortlist(propertyId, match?.shortlistItemId ?? null);
    setBusy(false);
  }

  const actions = (
    <>
      {home.agentId === me.id && (
        <IconButton
          icon="edit-2"
          variant="onNavy"
          label={detailWords.edit}
          onPress={() => stack.navigate('ListingEditor', { propertyId })}
        />
      )}
      {decides && live && !match?.hidden && (
        <IconButton
          icon="eye-off"
          variant="onNavy"
          label={detailWords.hide}
          onPress={() => choices.hide(propertyId)}
        />
      )}
      <ShareHomeButton home={home} photoIndex={photoIndex} />
    </>
  );

  return (
    <Screen
      title={homeTitle(home)}
      subtitle={homeWords.where(home)}
      actions={actions}
      body="bleed"
      onRefresh={onRefresh}
      footer={
        actionable && (
          <DetailActions
            home={home}
            search={search}
            busy={busy}
            onShortlist={toggleShortlist}
            onAsk={() => setAsking(true)}
          />
        )
      }
    >
      <Gallery
        photos={home.photos}
        index={photoIndex}
        onIndexChange={setPhotoIndex}
        tags={home.sample && <Tag tone="onPhoto" label={homeWords.sample} />}
      />
      <Column gap="lg" style={styles.sections}>
        <Standing home={home} onRestore={decides ? () => choices.restore(propertyId) : undefined} />
        <Overview home={home} />
        {search && <TribeVerdict searchId={search.id} propertyId={propertyId} />}
        {search && <HomeViewings searchId={search.id} propertyId={propertyId} />}
        {search && match && (
          <>
            <Commutes home={home} match={match} commuters={search.commuters} />
            <ScoreBreakdown match={match} search={search} />
          </>
        )}
        <About home={home} />
        <Nearby home={home} prefs={search?.facilityPrefs ?? []} />
        <Panel title={detailWords.where}>
          <SmallMap
            label={detailWords.mapLabel}
            pins={[
              { id: propertyId, kind: 'spot', label: homeWords.where(home), lat: home.lat, lon: home.lon },
              ...destinationPins(search?.commuters ?? []),
            ]}
          />
          {!home.address && (
            <AppText variant="small" tone="quiet">
              {detailWords.addressLater}
            </AppText>
          )}
        </Panel>
        <QuestionsCard home={home} asking={asking} onAskingChange={setAsking} />
        <ReportListingLink home={home} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { padding: space.margin, paddingBottom: space.xxl } });
