import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitWords } from '@/constants/kitWords';
import { space } from '@/constants/space';
import { Notice } from './Notice';
import { RowList } from './RowList';
import type { RowListProps } from './rowListTypes';
import { readableWidth } from './Stack';
import { type Loadable, Loaded, LoadingCards } from './States';

/** The result of `useInfiniteQuery` over pages of `{items}`, or of `useQuery` for a single page. */
interface ListQuery<T> extends Loadable<{ pages: { items: T[] }[] } | { items: T[] }> {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

interface Props<T> extends Pick<RowListProps<T>, 'keyOf' | 'testID' | 'ref'> {
  query: ListQuery<T>;
  /** Rows to draw in place of the query's own, when they are filtered or grouped. */
  items?: T[];
  renderItem: (item: T, index: number) => ReactElement | null;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  empty: ReactNode;
  loading?: ReactNode;
  /** What a pull does, if not `query.refetch`. */
  onRefresh?: () => unknown;
}

const inset = (content: ReactNode): ReactElement => <View style={styles.row}>{content}</View>;

/** An endless list with its loading, empty and failed states. It goes in `<Screen body="fill">`. */
export function PagedList<T>({
  query,
  items,
  renderItem,
  header,
  footer,
  empty,
  loading,
  onRefresh,
  ...list
}: Props<T>): ReactElement {
  const { data, hasNextPage, fetchNextPage } = query;
  const rows = useMemo(
    () => items ?? (data && ('pages' in data ? data.pages.flatMap((page) => page.items) : data.items)) ?? [],
    [items, data],
  );
  const renderRow = useCallback(
    ({ item, index }: { item: T; index: number }) => inset(renderItem(item, index)),
    [renderItem],
  );
  const loadMore = (): unknown => fetchNextPage?.({ cancelRefetch: false });

  let end = footer;
  if (query.isFetchNextPageError) {
    end = (
      <Notice
        tone="neutral"
        message={kitWords.moreFailed}
        action={{ label: kitWords.retry, onPress: loadMore }}
      />
    );
  } else if (hasNextPage) {
    // It waits out of sight for most of the time, where a spinner would still cost every frame.
    end = <LoadingCards count={1} />;
  }

  return (
    <RowList
      {...list}
      rows={rows}
      renderRow={renderRow}
      onRefresh={onRefresh ?? query.refetch}
      onNearEnd={() => hasNextPage && !query.isFetchNextPageError && loadMore()}
      header={header ? inset(header) : null}
      footer={end ? inset(end) : null}
      empty={inset(
        <Loaded query={query} loading={loading}>
          {() => empty}
        </Loaded>,
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...readableWidth, paddingHorizontal: space.margin, paddingVertical: space.sm, gap: space.lg },
});
