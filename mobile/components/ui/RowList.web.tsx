import { useIsFocused } from '@react-navigation/native';
import { useVirtualizer } from '@tanstack/react-virtual';
import {
  type CSSProperties,
  memo,
  type ReactElement,
  type Ref,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { space } from '@/constants/space';
import type { RowListProps } from './rowListTypes';

const GUESSED_HEIGHT = 300;
/** Drawn beyond each edge of the screen, so that the Tab key always has a next row to reach. */
const SPARE_ROWS = 4;
const NEAR_END_ROWS = 8;

interface RowProps<T> extends Pick<RowListProps<T>, 'renderRow'> {
  item: T;
  index: number;
  /** On the screen, or the next to come on. */
  urgent: boolean;
  /** As last measured, or guessed. */
  height: number;
  ref: Ref<HTMLDivElement>;
}

function MeasuredRow<T>({ item, index, urgent, height, renderRow, ref }: RowProps<T>): ReactElement {
  // The other rows are drawn between frames.
  const ready = useDeferredValue(true, urgent) || urgent;
  if (!ready) return <div style={{ height }} />;
  return (
    <div ref={ref} data-index={index} style={styles.row}>
      {renderRow({ item, index })}
    </div>
  );
}
const SteadyRow = memo(MeasuredRow) as typeof MeasuredRow;

/** Recycled rows would reach a keyboard and a screen reader out of order, so these are drawn afresh, in order. */
export function RowList<T>({ ref, rows, keyOf, renderRow, ...props }: RowListProps<T>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const covered = !useIsFocused();
  const scrollMargin = space.sm + headerHeight;
  const list = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => keyOf(rows[index]), [keyOf, rows]),
    estimateSize: () => GUESSED_HEIGHT,
    overscan: SPARE_ROWS,
    scrollMargin,
    // Everything on a covered screen measures as nothing.
    useCachedMeasurements: covered,
    useFlushSync: false,
  });
  useImperativeHandle(ref, () => ({
    offset: () => list.scrollOffset ?? 0,
    showRow: (index) => list.scrollToIndex(index, { align: 'start' }),
  }));

  const drawn = list.getVirtualItems();
  const nearEnd = drawn.some(({ index }) => index >= rows.length - NEAR_END_ROWS);
  const onNearEnd = useEffectEvent(props.onNearEnd);
  useEffect(() => {
    if (nearEnd) onNearEnd();
  }, [nearEnd, rows]);

  const { startIndex = 0, endIndex = 0 } = list.range ?? {};
  const skipped = drawn.length > 0 ? drawn[0].start - scrollMargin : 0;
  return (
    // Focusable, so that a keyboard can scroll rows that hold no control.
    <div ref={scroller} tabIndex={0} data-testid={props.testID} style={styles.scroller}>
      <View onLayout={({ nativeEvent }) => covered || setHeaderHeight(nativeEvent.layout.height)}>
        {props.header}
      </View>
      <div style={{ boxSizing: 'border-box', minHeight: list.getTotalSize(), paddingTop: skipped }}>
        {drawn.map(({ key, index, size }) => (
          <SteadyRow
            key={key}
            ref={list.measureElement}
            item={rows[index]}
            index={index}
            urgent={index >= startIndex - 1 && index <= endIndex + 1}
            height={size}
            renderRow={renderRow}
          />
        ))}
      </div>
      <View>
        {rows.length === 0 && props.empty}
        {props.footer}
      </View>
    </div>
  );
}

const styles = {
  scroller: {
    flex: '1 1 0px',
    overflow: 'hidden auto',
    overflowAnchor: 'none',
    paddingBlock: space.sm,
    contain: 'strict',
    willChange: 'scroll-position',
  },
  row: { display: 'flex', flexDirection: 'column' },
} satisfies Record<string, CSSProperties>;
