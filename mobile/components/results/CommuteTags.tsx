import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Commuter } from '#domain/searches/search';
import { AppText } from '@/components/ui/AppText';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { resultWords } from '@/constants/resultWords';
import { searchWords } from '@/constants/searchWords';
import { space } from '@/constants/space';

/** Each person's minutes: green within their limit, amber and marked "+n" over it. */
export function CommuteTags({
  commuters,
  minutes,
}: {
  commuters: readonly Commuter[];
  minutes: Record<string, number>;
}): ReactNode {
  const known = commuters.filter(({ id }) => id in minutes);
  if (known.length === 0) return null;
  const spoken = known.map(({ id, label, maxMinutes }) =>
    resultWords.minutesOf(label, minutes[id], maxMinutes),
  );
  return (
    <View accessible role="img" aria-label={spoken.join('. ')} style={styles.row}>
      {known.map(({ id, label, maxMinutes }) => {
        const over = minutes[id] - maxMinutes;
        return (
          <AppText
            key={id}
            variant="caption"
            tone={over > 0 ? 'warning' : 'good'}
            style={over > 0 ? styles.over : styles.within}
          >
            {`${label} ${searchWords.minutes(minutes[id])}${over > 0 ? ` (+${over})` : ''}`}
          </AppText>
        );
      })}
      <AppText variant="caption" tone="quiet">
        {resultWords.estimate}
      </AppText>
    </View>
  );
}

const tag = {
  maxWidth: '100%',
  fontWeight: '700',
  paddingHorizontal: space.sm,
  paddingVertical: space.xs + 1,
  borderRadius: corners.field,
  overflow: 'hidden',
} as const;
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  within: { ...tag, backgroundColor: palette.goodWash },
  over: { ...tag, backgroundColor: palette.warningWash },
});
