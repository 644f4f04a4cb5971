import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { corners } from '@/constants/corners';
import { homeWords } from '@/constants/homeWords';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';

export const ScoreBadge = memo(function ScoreBadge({
  score,
  style,
}: {
  score: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={homeWords.score(score)} style={[styles.badge, style]}>
      <AppText variant="heading" style={styles.ink}>
        {score}
      </AppText>
      <AppText variant="caption" style={styles.ink}>
        {homeWords.match}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: corners.field,
    backgroundColor: palette.gold,
  },
  ink: { color: palette.navy },
});
