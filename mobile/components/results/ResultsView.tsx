import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { adviceWords, areaWords, filterWords, resultWords, variationWords } from '@/constants/resultWords';
import { searchWords } from '@/constants/searchWords';
import { space } from '@/constants/space';
import { useResultsScreen } from '@/hooks/useResultsScreen';
import type { ResultsAsk } from '@/services/results';
import { canEdit } from '@/services/searches';
import { AdvicePanels } from './AdvicePanels';
import { appliedFilters } from './filterChips';
import { FilterSheet } from './FilterSheet';
import { ResultsList } from './ResultsList';
import { ResultsMap } from './ResultsMap';
import { SearchMenu } from './SearchMenu';
import { SortSheet } from './SortSheet';
import { VariationSheet } from './VariationSheet';

/** On narrower phones the toolbar fits one line only without its icons. */
const ICONS_FROM_WIDTH = 360;

const VIEWS = [
  { value: 'list', label: resultWords.list },
  { value: 'map', label: resultWords.map },
] as const;

/** The results of one search, as a list or a map. `first` sets the filters and sort that it opens with. */
export function ResultsView({
  search: saved,
  first,
}: {
  search: Search;
  first?: Partial<ResultsAsk>;
}): ReactElement {
  const stack = useStack();
  const state = useResultsScreen(saved, first);
  const { search, ask, change, sheet, showSheet } = state;
  const [view, setView] = useState<'list' | 'map'>('list');
  const applied = appliedFilters(ask.filters);
  const roomy = useWindowDimensions().width >= ICONS_FROM_WIDTH;
  const close = (): void => showSheet(undefined);

  const actions = (
    <>
      {canEdit(search) && (
        <IconButton
          icon="edit-2"
          variant="onNavy"
          label={resultWords.edit}
          onPress={() => stack.navigate('SearchSetup', { searchId: search.id })}
        />
      )}
      {search.access === 'concierge' && (
        <IconButton
          icon="shuffle"
          variant="onNavy"
          label={variationWords.title}
          onPress={() => showSheet('variation')}
        />
      )}
      <IconButton
        icon="more-horizontal"
        variant="onNavy"
        label={resultWords.menu}
        onPress={() => showSheet('menu')}
      />
    </>
  );

  const toolbar = (
    <>
      <Row wrap>
        {/* The map shows only saved searches. */}
        {!ask.variation && (
          <Column style={styles.views}>
            <Segments label={resultWords.view} hideLabel options={VIEWS} value={view} onChange={setView} />
          </Column>
        )}
        <ActionButton
          compact
          variant={applied.length > 0 ? 'navy' : 'secondary'}
          icon={roomy ? 'sliders' : undefined}
          label={filterWords.title}
          onPress={() => showSheet('filters')}
        />
        <ActionButton
          compact
          variant="secondary"
          icon={roomy ? 'compass' : undefined}
          label={areaWords.title}
          onPress={state.openAreas}
        />
      </Row>
      {applied.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.applied}>
          {applied.map(({ label, without }) => (
            <Chip
              key={label}
              icon="x"
              label={label}
              aria-label={filterWords.remove(label)}
              onPress={() => change({ filters: without })}
            />
          ))}
        </ScrollView>
      )}
    </>
  );

  return (
    <Screen
      title={search.city}
      subtitle={searchWords.summary(search)}
      actions={actions}
      toolbar={toolbar}
      body="fill"
    >
      {view === 'map' && !ask.variation ? (
        <ResultsMap
          key={`${search.bbox} ${ask.filters.area}`}
          search={search}
          ask={ask}
          choices={state.choices}
          onOpen={state.openHome}
        />
      ) : (
        <ResultsList state={state} />
      )}
      {sheet === 'filters' && (
        <FilterSheet
          search={search}
          filters={ask.filters}
          counted={!ask.variation}
          onApply={(filters) => change({ filters })}
          onClose={close}
        />
      )}
      {sheet === 'sort' && (
        <SortSheet sort={ask.sort} onChoose={(sort) => change({ sort })} onClose={close} />
      )}
      {sheet === 'menu' && (
        <SearchMenu search={search} onAdvice={() => showSheet('advice')} onClose={close} />
      )}
      {sheet === 'variation' && (
        <VariationSheet search={search} onTry={(variation) => change({ variation })} onClose={close} />
      )}
      {sheet === 'advice' && (
        <Sheet title={adviceWords.title} subtitle={adviceWords.subtitle} onClose={close}>
          <AdvicePanels
            search={saved}
            onTry={(variation) => change({ variation })}
            onApplied={close}
            onAreas={state.openAreas}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { flexGrow: 1 }, applied: { gap: space.sm } });
