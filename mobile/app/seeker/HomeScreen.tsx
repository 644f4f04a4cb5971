import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStack } from '@/app/navigation/actions';
import { RequestCityBanner } from '@/components/concierge/RequestCityBanner';
import { ActivityBell } from '@/components/notifications/ActivityBell';
import { BestAreas } from '@/components/searches/BestAreas';
import { SearchCard } from '@/components/searches/SearchCard';
import { Skyline } from '@/components/searches/Skyline';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel, Section } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Loaded, LoadingCards } from '@/components/ui/States';
import { gradients } from '@/constants/palette';
import { searchWords, startWords } from '@/constants/searchWords';
import { space } from '@/constants/space';
import { useCurrentSearch } from '@/services/searches';
import { useAccount } from '@/stores/session';

/** Each picture costs a ranking, so only the first few searches have one. */
const PICTURED = 4;

function Welcome({ title, actions }: { title: string; actions: ReactElement }): ReactElement {
  return (
    <Panel variant="flush">
      <LinearGradient colors={gradients.navy}>
        <Skyline />
      </LinearGradient>
      <Column gap="lg" style={styles.welcome}>
        <Column gap="xs">
          <AppText variant="title" level={2}>
            {title}
          </AppText>
          <AppText tone="quiet">{startWords.firstMessage}</AppText>
        </Column>
        {actions}
      </Column>
    </Panel>
  );
}

export function HomeScreen(): ReactElement {
  const stack = useStack();
  const { displayName } = useAccount();
  const { search: current, searches } = useCurrentSearch();
  const active = searches.items.filter(({ status }) => status === 'active');
  const archived = searches.items.filter(({ status }) => status === 'archived');

  const actions = (
    <Row wrap>
      <ActionButton
        grow
        icon="plus"
        label={startWords.newSearch}
        onPress={() => stack.navigate('SearchSetup')}
      />
      <ActionButton grow variant="secondary" label={startWords.join} onPress={() => stack.navigate('Join')} />
    </Row>
  );

  const start = (
    <>
      <Welcome
        title={archived.length > 0 ? startWords.againTitle : startWords.firstTitle}
        actions={actions}
      />
      <Panel variant="rows">
        {startWords.promises.map((promise, index) => (
          <ListRow key={promise.title} divided={index > 0} {...promise} />
        ))}
      </Panel>
    </>
  );

  const cards = (
    <>
      {actions}
      <Section title={startWords.yours}>
        {active.map((search, index) => (
          <Fragment key={search.id}>
            <SearchCard
              search={search}
              current={active.length > 1 && search === current}
              pictured={index < PICTURED}
            />
            {search === current && <RequestCityBanner search={search} />}
          </Fragment>
        ))}
      </Section>
      {current?.status === 'active' && <BestAreas search={current} />}
    </>
  );

  return (
    <Screen
      title={startWords.greeting(displayName)}
      subtitle={startWords.tagline}
      actions={<ActivityBell />}
      onRefresh={searches.refetch}
    >
      <Loaded query={searches} loading={<LoadingCards count={2} photo />}>
        {() => (active.length > 0 ? cards : start)}
      </Loaded>
      {archived.length > 0 && (
        <Section title={startWords.archived}>
          <Panel variant="rows">
            {archived.map((search, index) => (
              <ListRow
                key={search.id}
                divided={index > 0}
                icon="archive"
                title={search.city}
                subtitle={searchWords.summary(search)}
                onPress={() => stack.navigate('SearchResults', { searchId: search.id })}
              />
            ))}
          </Panel>
        </Section>
      )}
      {searches.hasNextPage && (
        <ActionButton
          variant="secondary"
          label={startWords.more}
          busy={searches.isFetchingNextPage}
          onPress={searches.loadMore}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { padding: space.lg } });
