import { Fragment, type ReactElement } from 'react';
import { formatLongDay } from '#domain/time';
import { appointmentOf } from '#domain/viewings/dayPlan';
import type { Viewing } from '#domain/viewings/viewing';
import { Section } from '@/components/ui/Panel';
import { TextLink } from '@/components/ui/TextLink';
import { announceFailure } from '@/components/ui/toasts';
import { calendarWords } from '@/constants/viewingWords';
import { addToCalendar } from '@/services/calendar/addToCalendar';
import { TravelLeg } from './TravelLeg';
import { ViewingCard } from './ViewingCard';

/** One day's viewings in order, with the journeys between them. */
export function Itinerary({ day, viewings }: { day: string; viewings: Viewing[] }): ReactElement {
  const title = formatLongDay(day);
  return (
    <Section title={title}>
      {viewings.map((viewing, index) => (
        <Fragment key={viewing.id}>
          {index > 0 && (
            <TravelLeg
              from={appointmentOf(viewings[index - 1])}
              to={appointmentOf(viewing)}
              mode={viewing.travelMode ?? 'transit'}
            />
          )}
          <ViewingCard viewing={viewing} clockOnly />
        </Fragment>
      ))}
      <TextLink
        icon="calendar"
        label={calendarWords.addDay(title)}
        onPress={() => addToCalendar(viewings).catch(announceFailure)}
      />
    </Section>
  );
}
