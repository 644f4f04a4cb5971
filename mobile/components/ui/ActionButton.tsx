import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { gradients, palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const VARIANTS = {
  gold: { ink: palette.navy, fill: palette.gold, edge: palette.clear },
  navy: { ink: palette.onNavy, fill: palette.navy, edge: palette.navy },
  secondary: { ink: palette.ink, fill: palette.surface, edge: palette.outline },
  quiet: { ink: palette.link, fill: palette.clear, edge: palette.clear },
  danger: { ink: palette.errorInk, fill: palette.errorWash, edge: palette.errorWash },
};
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  /** `gold` is a screen's one main action. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'gold',
  icon,
  busy,
  compact,
  grow,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { ink, fill, edge } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        variant === 'gold' && styles.borderless,
        compact && styles.compact,
        grow && styles.grow,
        style,
      ]}
    >
      {variant === 'gold' && (
        <LinearGradient colors={gradients.gold} start={LEFT} end={RIGHT} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator color={ink} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={compact ? 16 : 18} colour={ink} />
        )}
        <AppText variant={compact ? 'label' : 'strong'} centred style={[styles.label, { color: ink }]}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.button,
    borderWidth: 1,
    overflow: 'hidden',
  },
  borderless: { borderWidth: 0 },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
