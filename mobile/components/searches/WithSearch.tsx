import type { ReactNode } from 'react';
import type { Search } from '#domain/searches/search';
import { WaitingScreen } from '@/components/ui/WaitingScreen';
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
  return <WaitingScreen title={title} query={search} />;
}
