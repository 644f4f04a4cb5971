import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchResult } from '#domain/matching/match';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Column, Row } from '@/components/ui/Stack';
import { EmptyState, LoadingCards } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { adviceWords, filterWords, resultWords, sortWords, variationWords } from '@/constants/resultWords';
import { searchWords } from '@/constants/searchWords';
import { space } from '@/constants/space';
import type { ResultsScreenState } from '@/hooks/useResultsScreen';
import { AdvicePanels } from './AdvicePanels';
import { appliedFilters } from './filterChips';
import { ResultCard } from './ResultCard';

/** With fewer homes than this that suit everyone, the list points to the advice. */
const FEW = 5;

const keyOf = ({ property }: MatchResult): string => property.id;

export function ResultsList({ state }: { state: ResultsScreenState }): ReactElement {
  const { search, ask, change, ranking, rows, counts, choices, openHome, showSheet } = state;
  const filtered = appliedFilters(ask.filters).length > 0;
  // Judged as the list loaded, so that the notice never appears mid-swipe and pushes the cards down.
  const first = ranking.data?.pages[0];
  const fewSuit = rows.length > 0 && !!first && first.withinLimits < Math.min(FEW, first.total);
  const renderItem = useCallback(
    (result: MatchResult) => (
      <ResultCard result={result} search={search} choices={choices} onOpen={openHome} />
    ),
    [search, choices, openHome],
  );

  const header = (
    <>
      {search.status === 'archived' && (
        <Notice tone="neutral" icon="archive" message={resultWords.archived} />
      )}
      {search.access === 'concierge' &&
        (ask.variation ? (
          <Notice
            tone="gold"
            icon="sliders"
            message={variationWords.active}
            action={{ label: variationWords.end, onPress: () => change({ variation: undefined }) }}
          />
        ) : (
          <Notice tone="neutral" icon="eye" message={resultWords.conciergeView} />
        ))}
      {!!counts?.total && (
        <Row spread wrap gap="none">
          <Column gap="none" aria-live="polite" style={styles.counts}>
            <AppText variant="heading" level={2}>
              {searchWords.homes(counts.total)}
            </AppText>
            {search.commuters.length > 0 && (
              <AppText variant="small" tone="quiet">
                {searchWords.suitEveryone(counts.withinLimits)}
              </AppText>
            )}
          </Column>
          <TextLink
            icon="chevron-down"
            label={sortWords[ask.sort]}
            aria-label={resultWords.sortedBy(ask.sort)}
            onPress={() => showSheet('sort')}
          />
        </Row>
      )}
      {fewSuit && !filtered && !ask.variation && (
        <Notice
          tone="gold"
          icon="trending-up"
          message={adviceWords.few(counts?.withinLimits ?? 0)}
          action={{ label: adviceWords.seeHow, onPress: () => showSheet('advice') }}
        />
      )}
    </>
  );

  const empty = filtered ? (
    <EmptyState
      icon="sliders"
      title={resultWords.noneFiltered}
      message={resultWords.noneFilteredAdvice}
      action={{ label: filterWords.clear, onPress: () => change({ filters: {} }) }}
    />
  ) : (
    <Column gap="lg">
      <Column gap="xs">
        <AppText variant="title" level={2}>
          {resultWords.noHomes}
        </AppText>
        {!ask.variation && <AppText tone="quiet">{resultWords.noHomesAdvice}</AppText>}
      </Column>
      {!ask.variation && (
        <AdvicePanels
          search={search}
          onTry={(variation) => change({ variation })}
          onAreas={state.openAreas}
        />
      )}
    </Column>
  );

  const footer = rows.length > 0 && (
    <Column align="center" style={styles.end}>
      <AppText tone="quiet">{resultWords.end}</AppText>
      <ActionButton
        variant="secondary"
        icon="trending-up"
        label={adviceWords.title}
        onPress={() => showSheet('advice')}
      />
    </Column>
  );

  return (
    <>
      <PagedList
        // Mounted afresh, so that it starts at the top and screen readers meet its rows in order.
        key={state.loadedKey}
        ref={state.list}
        testID="results"
        query={ranking}
        items={rows}
        keyOf={keyOf}
        renderItem={renderItem}
        header={header}
        empty={empty}
        footer={footer}
        loading={<LoadingCards count={2} photo />}
        onRefresh={state.restart}
      />
      {state.outdated && (
        <View style={styles.offer}>
          <ActionButton
            compact
            variant="navy"
            icon="refresh-cw"
            label={resultWords.updated}
            onPress={state.restart}
            style={styles.pill}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexShrink: 1 },
  end: { paddingTop: space.sm, paddingBottom: 2 * space.xxl },
  offer: {
    position: 'absolute',
    bottom: space.lg,
    left: space.margin,
    right: space.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { borderRadius: corners.pill, paddingHorizontal: space.margin, ...depth.floating },
});
