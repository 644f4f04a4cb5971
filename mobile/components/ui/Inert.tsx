import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

type Props = PropsWithChildren<{ when?: boolean; style?: StyleProp<ViewStyle> }>;

/** Puts its children out of reach of fingers, keyboards and screen readers. They keep their layout and scroll. */
export function Inert({ when = true, style, children }: Props): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      {...(Platform.OS === 'web' && { inert: when })}
      style={[style, when && styles.untouchable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
