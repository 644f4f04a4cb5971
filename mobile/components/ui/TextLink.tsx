import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { sizes, space } from '@/constants/space';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const INKS = { link: palette.link, quiet: palette.quiet, error: palette.errorInk, onNavy: palette.gold };

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  tone?: keyof typeof INKS;
  centred?: boolean;
}

/** A light action in line with text. Give it `role="link"` when it leaves the app. */
export function TextLink({
  label,
  onPress,
  icon,
  tone = 'link',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      {...rest}
      onPress={() => void onPress()}
      style={[styles.link, centred && styles.centred, style]}
    >
      {icon && <Icon name={icon} size={16} colour={INKS[tone]} />}
      <AppText variant="label" style={[styles.label, { color: INKS[tone] }]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
  },
  centred: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
