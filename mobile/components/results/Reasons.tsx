import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reason } from '#domain/matching/match';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';

const MARKS: Record<Reason['tone'], { name: IconName; colour: string }> = {
  good: { name: 'check', colour: palette.good },
  over: { name: 'alert-triangle', colour: palette.warning },
  missed: { name: 'minus', colour: palette.quiet },
  unknown: { name: 'help-circle', colour: palette.quiet },
  taste: { name: 'heart', colour: palette.goldInk },
};

const ReasonLine = memo(function ReasonLine({ text, tone }: Reason): ReactElement {
  return (
    <View style={styles.reason}>
      <Icon {...MARKS[tone]} size={14} />
      <AppText
        variant="small"
        tone={tone === 'missed' || tone === 'unknown' ? 'quiet' : 'ink'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
});

export function Reasons({ reasons }: { reasons: readonly Reason[] }): ReactElement {
  // The short ones share lines, so the long one about taste goes last.
  const ordered = [...reasons].sort((a, b) => Number(a.tone === 'taste') - Number(b.tone === 'taste'));
  return (
    <View style={styles.list}>
      {ordered.map(({ text, tone }, index) => (
        <ReasonLine key={index} text={text} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  reason: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
