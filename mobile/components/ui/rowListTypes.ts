import type { ReactElement, Ref } from 'react';

export interface ListHandle {
  /** How far the list is scrolled, in pixels. */
  offset: () => number;
  showRow: (index: number) => void;
}

export interface RowListProps<T> {
  rows: readonly T[];
  keyOf: (item: T) => string;
  /** Every row is drawn again when this changes, so a long list should keep it steady. */
  renderRow: (row: { item: T; index: number }) => ReactElement;
  header: ReactElement | null;
  footer: ReactElement | null;
  /** In place of the rows while there are none. */
  empty: ReactElement;
  onNearEnd: () => void;
  onRefresh: () => unknown;
  testID?: string;
  ref?: Ref<ListHandle>;
}
