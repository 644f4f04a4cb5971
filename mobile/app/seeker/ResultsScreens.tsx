import type { ReactElement } from 'react';
import { RESULT_SORTS } from '#domain/matching/filters';
import { useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { ResultsView } from '@/components/results/ResultsView';
import { WithSearch } from '@/components/searches/WithSearch';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded, LoadingCards } from '@/components/ui/States';
import { resultWords } from '@/constants/resultWords';
import { startWords } from '@/constants/searchWords';
import type { ResultsAsk } from '@/services/results';
import { useCurrentSearch } from '@/services/searches';

function ResultsOf({ searchId, first }: { searchId: string; first?: Partial<ResultsAsk> }): ReactElement {
  return (
    <WithSearch searchId={searchId} title={resultWords.title}>
      {(search) => <ResultsView key={JSON.stringify([searchId, first])} search={search} first={first} />}
    </WithSearch>
  );
}

export function ResultsTab(): ReactElement {
  const stack = useStack();
  const { search, searches } = useCurrentSearch();
  if (search) return <ResultsOf searchId={search.id} />;

  const loading = <LoadingCards count={2} photo />;
  const start = { label: startWords.newSearch, onPress: () => stack.navigate('SearchSetup') };
  return (
    <Screen title={resultWords.title} onRefresh={searches.refetch}>
      <Loaded query={searches} loading={loading}>
        {() =>
          searches.isFetching ? (
            loading
          ) : (
            <EmptyState
              icon="search"
              title={resultWords.noSearch}
              message={resultWords.noSearchAdvice}
              action={start}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export const SearchResultsScreen = ({ route }: ScreenProps<'SearchResults'>): ReactElement => (
  <ResultsOf searchId={route.params.searchId} />
);

export function SomeResultsScreen({ route }: ScreenProps<'SomeResults'>): ReactElement {
  const { searchId, area, sort } = route.params;
  return (
    <ResultsOf
      searchId={searchId}
      first={{ filters: { area }, sort: RESULT_SORTS.find((known) => known === sort) ?? 'score' }}
    />
  );
}
