import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette } from '@/constants/palette';
import { type TextVariant, typeScale } from '@/constants/typeScale';

const variants = StyleSheet.create(typeScale);
const colours = StyleSheet.create({
  ink: { color: palette.ink },
  quiet: { color: palette.quiet },
  gold: { color: palette.goldInk },
  link: { color: palette.link },
  good: { color: palette.good },
  warning: { color: palette.warning },
  error: { color: palette.errorInk },
  onNavy: { color: palette.onNavy },
  onNavyQuiet: { color: palette.onNavyQuiet },
  onNavyGold: { color: palette.gold },
});
const styles = StyleSheet.create({
  // In a browser one long word would otherwise push its neighbours off the screen.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});

type TextTone = keyof typeof colours;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  centred?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
  /** Announces it as a heading of this level. */
  level?: 1 | 2 | 3;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'ink',
  centred,
  grow,
  level,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        colours[tone],
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
    />
  );
});
