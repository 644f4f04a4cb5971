import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { resultWords } from '@/constants/resultWords';
import { space } from '@/constants/space';
import { SWIPE_DISTANCE } from './swipeTypes';

const HINTS = {
  right: {
    icon: 'heart',
    label: resultWords.shortlist,
    ink: palette.navy,
    backgroundColor: palette.gold,
    alignItems: 'flex-start',
  },
  left: {
    icon: 'eye-off',
    label: resultWords.hide,
    ink: palette.onNavy,
    backgroundColor: palette.navy,
    alignItems: 'flex-end',
  },
} as const;

/** What shows behind a card as it is dragged one way. */
export function SwipeHint({ towards }: { towards: keyof typeof HINTS }): ReactElement {
  const { icon, label, ink, ...look } = HINTS[towards];
  return (
    <View aria-hidden style={[styles.back, look]}>
      <View style={styles.hint}>
        <Icon name={icon} size={28} colour={ink} />
        <AppText variant="label" maxFontSizeMultiplier={1.2} style={{ color: ink }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  back: { flex: 1, justifyContent: 'center', borderRadius: corners.card },
  hint: { width: SWIPE_DISTANCE, alignItems: 'center', gap: space.sm },
});
