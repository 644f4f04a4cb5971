import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/space';
import type { RowListProps } from './rowListTypes';
import { usePullToRefresh } from './usePullToRefresh';

const KEEP_OFFSET = { disabled: true };

/** The scrolling part of a PagedList. It recycles its rows. */
export function RowList<T>({ ref, ...props }: RowListProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  useImperativeHandle(ref, () => ({
    offset: () => list.current?.getAbsoluteLastScrollOffset() ?? 0,
    showRow: (index) => void list.current?.scrollToIndex({ index, animated: true }),
  }));

  return (
    <FlashList
      ref={list}
      testID={props.testID}
      data={props.rows}
      keyExtractor={props.keyOf}
      renderItem={props.renderRow}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.footer}
      refreshControl={usePullToRefresh(props.onRefresh)}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: space.sm } });
