import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { exactUkClock, localClock, ukDay, ukInstants } from '#domain/time';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Chips';
import { FieldError } from '@/components/ui/FieldFrame';
import { ClockField, DayField } from '@/components/ui/MomentFields';
import { Column, Row } from '@/components/ui/Stack';
import { timeWords } from '@/constants/viewingWords';

/** A reading of a UK clock. `later` picks the second time round, in the hour that repeats in autumn. */
export interface UkTime {
  day: string | null;
  clock: string | null;
  later?: boolean;
}

export const NO_TIME: UkTime = { day: null, clock: null };

const readings = ({ day, clock }: UkTime): string[] => (day && clock ? ukInstants(day, clock) : []);

export const instantOf = (time: UkTime): string | undefined => readings(time).at(time.later ? -1 : 0);

/** Why `instantOf` gave nothing. */
export const timeFault = ({ day, clock }: UkTime): string =>
  day && clock ? timeWords.skipped : timeWords.missing;

interface Props {
  label: string;
  value: UkTime;
  onChange: (value: UkTime) => void;
  error?: string;
}

/** Picks a UK time wherever the device is, and says what that is on the device's own clock. */
export function UkTimeField({ label, value, onChange, error }: Props): ReactElement {
  const instants = readings(value);
  const instant = instantOf(value);
  const local = instant && localClock(instant);
  return (
    <Column gap="sm">
      <Row wrap align="flex-start">
        <Column style={styles.day}>
          <DayField
            label={timeWords.day(label)}
            min={ukDay()}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
        </Column>
        <Column style={styles.clock}>
          <ClockField
            label={timeWords.clockField(label)}
            value={value.clock}
            onChange={(clock) => onChange({ ...value, clock })}
          />
        </Column>
      </Row>
      {instants.length > 1 && (
        <ChoiceChips
          label={timeWords.repeated}
          options={instants.map((each, index) => ({ value: index > 0, label: exactUkClock(each) }))}
          value={!!value.later}
          onChange={(later) => onChange({ ...value, later })}
        />
      )}
      {!!local && (
        <AppText variant="small" tone="quiet">
          {timeWords.local(local)}
        </AppText>
      )}
      <FieldError message={error} />
    </Column>
  );
}

// iOS opens its pickers in place, and they need the full width.
const sideBySide = Platform.OS !== 'ios';
const styles = StyleSheet.create({
  day: { flexGrow: 1, flexBasis: sideBySide ? 160 : '100%' },
  clock: { flexGrow: 1, flexBasis: sideBySide ? 140 : '100%' },
});
