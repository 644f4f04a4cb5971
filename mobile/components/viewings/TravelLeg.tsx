import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TravelMode } from '#domain/searches/search';
import { clash, travelMinutes, type Appointment } from '#domain/viewings/dayPlan';
import { Column } from '@/components/ui/Stack';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { viewingWords } from '@/constants/viewingWords';
import { IconLine } from './IconLine';

interface Props {
  from: Appointment;
  to: Appointment;
  mode: TravelMode;
}

/** The journey between two viewings on one day. */
export function TravelLeg({ from, to, mode }: Props): ReactElement {
  return (
    <Column gap="xs" style={styles.leg}>
      <IconLine
        icon="navigation"
        tone="quiet"
        text={viewingWords.travel(travelMinutes(from, to, mode), mode)}
      />
      {clash(from, to, mode) && (
        <IconLine icon="alert-triangle" tone="warning" text={viewingWords.tooTight} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  leg: {
    marginLeft: space.xl,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderLeftWidth: 2,
    borderLeftColor: palette.gold,
  },
});
