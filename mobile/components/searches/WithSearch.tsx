import type { ReactNode } from 'react';
import type { Search } from '#domain/searches/search';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useSearch } from '@/services/searches';

interface Props {
  searchId: string;
  /** The screen's title while the search is loading or refused. */
  title: string;
  children: (search: Search) => ReactNode;
}

/** Draws a screen once its search is at hand. */
export function WithSearch({ searchId, title, children }: Props): ReactNode {
  const search = useSearch(searchId);
  if (search.data) return children(search.data);
  return (
    <Screen title={title}>
      <Loaded query={search}>{() => null}</Loaded>
    </Screen>
  );
}
