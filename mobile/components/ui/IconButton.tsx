import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const VARIANTS = {
  plain: { ink: palette.ink, fill: palette.clear },
  soft: { ink: palette.ink, fill: palette.sunken },
  gold: { ink: palette.navy, fill: palette.gold },
  danger: { ink: palette.error, fill: palette.clear },
  onNavy: { ink: palette.onNavy, fill: palette.clear },
  onPhoto: { ink: palette.onNavy, fill: palette.overPhoto },
};

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  /** A gold counter at the corner. Say it in `label` too. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count,
  style,
  ...rest
}: Props): ReactElement {
  const { ink, fill } = VARIANTS[variant];
  return (
    <Tappable
      {...rest}
      aria-label={label}
      onPress={() => void onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      <Icon name={icon} size={22} colour={ink} />
      {!!count && (
        <View style={styles.counter}>
          <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.count}>
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  counter: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: corners.pill,
    backgroundColor: palette.gold,
  },
  count: { color: palette.navy, fontWeight: '700' },
});
