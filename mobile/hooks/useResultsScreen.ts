import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { searchesApi } from '#domain/searches/api';
import type { Search, SearchPatch } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import { call } from '@/services/api';
import type { ListedResult } from '@/services/resultMarks';
import type { ResultsAsk } from '@/services/results';
import { canDecideIn } from '@/services/searches';
import { type HomeChoices, useHomeChoices } from './useHomeChoices';
import { type SteadyResults, useSteadyResults } from './useSteadyResults';

export type ResultsSheet = 'filters' | 'sort' | 'menu' | 'advice' | 'variation';

/** Scrolled less than this, the person has no place in the list to lose. */
const NEAR_TOP = 200;

export interface ResultsScreenState extends SteadyResults {
  /** With a concierge's variation applied. */
  search: Search;
  ask: ResultsAsk;
  /** Changes what is shown, and closes the sheet that asked for it. */
  change: (some: Partial<ResultsAsk>) => void;
  sheet: ResultsSheet | undefined;
  showSheet: (sheet?: ResultsSheet) => void;
  choices: HomeChoices;
  list: RefObject<FlashListRef<ListedResult> | null>;
  openHome: (propertyId: string) => void;
  openAreas: () => void;
}

function varied(search: Search, { commuters, facilityPrefs, ...fields }: SearchPatch): Search {
  const limitOf = (id: string): number | undefined => commuters?.find((other) => other.id === id)?.maxMinutes;
  return {
    ...search,
    ...fields,
    commuters: search.commuters.map((one) => ({ ...one, maxMinutes: limitOf(one.id) ?? one.maxMinutes })),
  };
}

export function useResultsScreen(saved: Search, first?: Partial<ResultsAsk>): ResultsScreenState {
  const stack = useStack();
  const searchId = saved.id;
  const [ask, setAsk] = useState<ResultsAsk>({ filters: {}, sort: 'score', ...first });
  const [sheet, showSheet] = useState<ResultsSheet>();
  const list = useRef<FlashListRef<ListedResult>>(null);
  const leftForHome = useRef(false);
  const openingHome = useRef(false);

  const results = useSteadyResults(
    saved,
    ask,
    () => !leftForHome.current && (list.current?.getAbsoluteLastScrollOffset() ?? 0) < NEAR_TOP,
  );
  useEffect(
    () =>
      stack.addListener('blur', () => {
        leftForHome.current = openingHome.current;
        openingHome.current = false;
      }),
    [stack],
  );

  const countsAsVisit = canDecideIn(saved);
  useFocusEffect(
    useCallback(() => {
      // If this fails, Home goes on calling the same matches new, which is true enough.
      if (countsAsVisit) call(searchesApi.markVisited, { params: { id: searchId } }).catch(() => undefined);
    }, [countsAsVisit, searchId]),
  );

  return {
    ...results,
    search: useMemo(() => (ask.variation ? varied(saved, ask.variation) : saved), [saved, ask.variation]),
    ask,
    change(some) {
      setAsk({ ...ask, ...some });
      showSheet(undefined);
    },
    sheet,
    showSheet,
    choices: useHomeChoices(searchId, results.check),
    list,
    openHome: useCallback(
      (propertyId) => {
        openingHome.current = true;
        stack.navigate('HomeDetail', { propertyId, searchId });
      },
      [stack, searchId],
    ),
    openAreas() {
      showSheet(undefined);
      stack.navigate('Areas', { searchId });
    },
  };
}
