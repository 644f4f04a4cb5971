import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ResultsPage } from '#domain/matching/api';
import type { MatchResult } from '#domain/matching/match';
import type { Search } from '#domain/searches/search';
import { useLiveEvents } from '@/services/live';
import { isOnline, onConnectionChange } from '@/services/offline/connection';
import { type ListedResult, markResult } from '@/services/resultMarks';
import { fetchResults, type Ranking, type ResultsAsk, useRanking } from '@/services/results';

export interface SteadyResults {
  ranking: Ranking;
  rows: ListedResult[];
  /** Changes whenever the list is replaced by another. */
  loadedKey: string;
  /** Undefined until the first page has loaded. */
  counts: { total: number; withinLimits: number } | undefined;
  /** The server would now rank them differently. */
  outdated: boolean;
  /** Loads the present ranking from its top. */
  restart: () => void;
  /** Asks whether the ranking has changed, without moving anything. */
  check: () => void;
}

const face = ({ property, score }: MatchResult): string => `${property.id} ${property.rentPcm} ${score}`;

const agrees = (latest: ResultsPage, rows: MatchResult[], total: number | undefined): boolean =>
  latest.total === total &&
  latest.items.slice(0, rows.length).every((item, index) => face(item) === face(rows[index]));

/**
 * Results that never reshuffle under a thumb. A changed ranking is only offered, unless the person is
 * arriving at the screen and `mayReplace` says that they have no place in the list to lose.
 */
export function useSteadyResults(search: Search, ask: ResultsAsk, mayReplace: () => boolean): SteadyResults {
  const navigation = useNavigation();
  const [edition, setEdition] = useState(0);
  const ranking = useRanking(search, ask, edition);
  const listKey = JSON.stringify([search, ask, edition]);
  const [outdatedKey, setOutdatedKey] = useState<string>();
  const [loadedKey, setLoadedKey] = useState(listKey);
  if (loadedKey !== listKey && !ranking.isPlaceholderData) setLoadedKey(listKey);
  const restart = useCallback(() => setEdition((last) => last + 1), []);

  const { rows, counts } = useMemo(() => {
    const loaded = ranking.data?.pages.flatMap((page) => page.items) ?? [];
    const hidden = loaded.filter((item) => item.hidden);
    const first = ranking.data?.pages[0];
    return {
      rows: loaded.filter((item) => !item.hidden),
      counts: first && {
        total: first.total - hidden.length,
        withinLimits: first.withinLimits - hidden.filter((item) => item.withinLimits).length,
      },
    };
  }, [ranking.data]);

  const shown = useRef({ search, ask, listKey, rows, counts, ranking });
  useEffect(() => {
    shown.current = { search, ask, listKey, rows, counts, ranking };
  });

  const lastCheck = useRef(0);
  const compare = useCallback(
    async function compare(replace?: () => boolean): Promise<void> {
      const asked = shown.current;
      if (!isOnline() || asked.ranking.isPending || asked.ranking.isPlaceholderData) return;
      const turn = ++lastCheck.current;
      const latest = await fetchResults(asked.search.id, asked.ask).catch(() => undefined);
      const now = shown.current;
      if (!latest || turn !== lastCheck.current || now.listKey !== asked.listKey) return;

      // The person acted meanwhile, so this answer may predate it.
      if (now.rows !== asked.rows) return compare();

      if (agrees(latest, now.rows, now.counts?.total)) setOutdatedKey(undefined);
      else if (replace?.() || now.rows.length === 0) return restart();
      else setOutdatedKey(now.listKey);

      // A heart that changed while the live channel was down.
      for (const [index, { property, shortlistItemId }] of latest.items.entries()) {
        const row = now.rows[index];
        if (row?.property.id === property.id && row.shortlistItemId !== shortlistItemId) {
          markResult(now.search.id, property.id, { shortlistItemId });
        }
      }
    },
    [restart],
  );
  const check = useCallback(() => void compare(), [compare]);

  const arrive = useEffectEvent(() => void compare(mayReplace));
  useEffect(() => navigation.addListener('focus', () => arrive()), [navigation]);
  useEffect(() => onConnectionChange(check), [check]);
  useLiveEvents(({ type, searchId }) => {
    if (type === 'activity.new' || (type === 'search.updated' && searchId === search.id)) check();
  });

  return { ranking, rows, loadedKey, counts, outdated: outdatedKey === listKey, restart, check };
}
