import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** `value` runs from 0 to 1. */
export function ProgressBar({
  value,
  label,
  colour = palette.gold,
}: {
  value: number;
  label: string;
  colour?: string;
}): ReactElement {
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colour }]} />
    </View>
  );
}

interface StepProps {
  /** Counted from 1. */
  step: number;
  of: number;
  title: string;
  subtitle?: string;
}

/** The top of one step of a long form. */
export function StepHeading({ step, of, title, subtitle }: StepProps): ReactElement {
  return (
    <Column gap="lg">
      <Row gap="xs" aria-hidden>
        {Array.from({ length: of }, (_, index) => (
          <View key={index} style={[styles.step, index < step && styles.reached]} />
        ))}
      </Row>
      <Column gap="xs">
        <AppText variant="eyebrow" tone="gold">{`Step ${step} of ${of}`}</AppText>
        <AppText variant="title" level={2} aria-live="polite">
          {title}
        </AppText>
        {!!subtitle && <AppText tone="quiet">{subtitle}</AppText>}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corners.pill, backgroundColor: palette.sunken, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: corners.pill },
  step: { flex: 1, height: 4, borderRadius: corners.pill, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.gold },
});
