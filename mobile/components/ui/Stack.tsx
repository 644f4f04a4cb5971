import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Column({ gap = 'md', align, grow, style, ...rest }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align };
  return <View {...rest} style={[layout, grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export const Divider = (): ReactElement => <View style={styles.divider} />;

/** Keeps content to a readable width, centred, in a wide window. */
export const readableWidth: ViewStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: palette.hairline },
});
