import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { type Tone, tones } from '@/constants/palette';
import { Icon, type IconName } from './Icon';

export function IconDisc({
  icon,
  tone = 'gold',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].wash }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} colour={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corners.pill, alignItems: 'center', justifyContent: 'center' },
});
