import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SolidIcon } from '@/components/ui/SolidIcon';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { resultWords } from '@/constants/resultWords';
import { sizes } from '@/constants/space';

interface Props {
  /** The home's name. */
  home: string;
  shortlisted: boolean;
  onPress: () => void;
  variant?: 'onPhoto' | 'soft';
}

export function HeartButton({ home, shortlisted, onPress, variant = 'onPhoto' }: Props): ReactElement {
  if (!shortlisted)
    return (
      <IconButton icon="heart" variant={variant} label={resultWords.shortlistHome(home)} onPress={onPress} />
    );
  return (
    <Tappable aria-label={resultWords.unlistHome(home)} onPress={onPress} style={styles.on}>
      <SolidIcon name="heart" size={22} fill={palette.navy} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  on: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.gold,
  },
});
