import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { corners } from '@/constants/corners';
import { palette, personColours } from '@/constants/palette';

/** The same name always gets the same colour. */
export const colourOfName = (name: string): string =>
  personColours[
    [...name].reduce((sum, letter) => sum + (letter.codePointAt(0) ?? 0), 0) % personColours.length
  ];

const initialsOf = (name: string): string =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();

/** A person's avatar. Screen readers skip it, so show the name beside it. */
export function Initials({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colourOfName(name) }]}
    >
      <Text allowFontScaling={false} style={[styles.letters, { fontSize: Math.round(size * 0.42) }]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corners.pill, alignItems: 'center', justifyContent: 'center' },
  letters: { color: palette.onNavy, fontWeight: '700' },
});
