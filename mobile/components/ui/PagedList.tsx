import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useCallback, useMemo } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { kitWords } from '@/constants/kitWords';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { Notice } from './Notice';
import { Column, readableWidth } from './Stack';
import { type Loadable, Loaded } from './States';
import { usePullToRefresh } from './usePullToRefresh';

/** The result of `useInfiniteQuery` over pages of `{items}`, or of `useQuery` for a single page. */
interface ListQuery<T> extends Loadable<{ pages: { items: T[] }[] } | { items: T[] }> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

interface Props<T> extends Pick<FlashListProps<T>, 'getItemType' | 'extraData' | 'testID' | 'drawDistance'> {
  query: ListQuery<T>;
  /** Rows to draw in place of the query's own, when they are filtered or grouped. */
  items?: T[];
  keyOf: (item: T) => string;
  renderItem: (item: T, index: number) => ReactElement | null;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  empty: ReactNode;
  loading?: ReactNode;
  /** What a pull does, if not `query.refetch`. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<T>>;
}

const KEEP_OFFSET = { disabled: true };
/** A browser draws rows far enough ahead to hear of scrolling at every third frame. */
const SCROLL_NEWS_MS = Platform.select({ web: 45 });

/** An endless list with its loading, empty and failed states. It goes in `<Screen body="fill">`. */
export function PagedList<T>({
  query,
  items,
  keyOf,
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
    ({ item, index }: { item: T; index: number }) => (
      <View style={styles.row}>{renderItem(item, index)}</View>
    ),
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
    // Turning out of sight would cost every frame.
    end = (
      <ActivityIndicator
        animating={query.isFetchingNextPage}
        color={palette.goldInk}
        aria-label={kitWords.loading}
      />
    );
  }

  return (
    <FlashList
      {...list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      refreshControl={usePullToRefresh(onRefresh ?? query.refetch)}
      onEndReached={() => hasNextPage && !query.isFetchNextPageError && loadMore()}
      onEndReachedThreshold={2}
      scrollEventThrottle={SCROLL_NEWS_MS}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.row}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.row}>
          <Loaded query={query} loading={loading}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        end ? (
          <Column gap="lg" style={styles.row}>
            {end}
          </Column>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  row: { ...readableWidth, paddingHorizontal: space.margin, paddingVertical: space.sm },
});
