import type { ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import { formatPounds } from '#domain/money';
import { TRAVEL_MODES } from '#domain/searches/search';
import { localClock, ukDay, ukInstants } from '#domain/time';
import { ChoiceChips, type Choice } from '@/components/ui/Chips';
import { ClockField, DayField } from '@/components/ui/MomentFields';
import { Panel } from '@/components/ui/Panel';
import { StepHeading } from '@/components/ui/Progress';
import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import { TickBox } from '@/components/ui/Toggles';
import { modeWords } from '@/constants/searchWords';
import { dayWords, timeWords } from '@/constants/viewingWords';
import type { ViewingDay } from '@/hooks/useViewingDay';
import { AttendeeChips } from './AttendeeChips';

const MODES = TRAVEL_MODES.map((value) => ({ value, label: modeWords[value].label }));

function localHint(day: string | null, clock: string | null): string | undefined {
  const [instant] = day && clock ? ukInstants(day, clock) : [];
  const local = instant && localClock(instant);
  return local ? timeWords.local(local) : undefined;
}

export function DayChoices({
  planner,
  searches,
}: {
  planner: ViewingDay;
  searches: Choice<string>[];
}): ReactElement {
  const { choices, change, errors, homes, searchId } = planner;
  const { day, homeIds } = choices;
  return (
    <>
      <StepHeading step={1} of={2} title={dayWords.chooseTitle} />
      {searches.length > 1 && (
        <ChoiceChips
          label={dayWords.search}
          options={searches}
          value={searchId}
          onChange={(id) => change({ searchId: id, homeIds: [] })}
        />
      )}
      <Panel>
        <DayField
          label={dayWords.date}
          min={ukDay()}
          value={day}
          onChange={(value) => change({ day: value })}
        />
      </Panel>
      <Panel title={dayWords.homes} subtitle={dayWords.chooseAdvice}>
        <Column gap="xs">
          {homes.map(({ property, slots, viewingStatus }) => (
            <TickBox
              key={property.id}
              label={`${homeLabel(property)}, ${formatPounds(property.rentPcm)}`}
              hint={
                viewingStatus === 'pending'
                  ? dayWords.alreadyAsked
                  : dayWords.homeHint(slots, day, viewingStatus)
              }
              disabled={viewingStatus === 'pending' && !homeIds.includes(property.id)}
              value={homeIds.includes(property.id)}
              onChange={(ticked) =>
                change({
                  homeIds: ticked ? [...homeIds, property.id] : homeIds.filter((id) => id !== property.id),
                })
              }
            />
          ))}
        </Column>
      </Panel>
      <Panel>
        <ClockField
          label={dayWords.from}
          hint={localHint(day, choices.from)}
          value={choices.from}
          onChange={(from) => change({ from })}
        />
        <ClockField
          label={dayWords.until}
          hint={localHint(day, choices.until)}
          error={errors.until}
          value={choices.until}
          onChange={(until) => change({ until })}
        />
        <Segments
          label={dayWords.mode}
          options={MODES}
          value={choices.mode}
          onChange={(mode) => change({ mode })}
        />
        <AttendeeChips
          searchId={searchId}
          value={choices.attendeeIds}
          error={errors.attendeeIds}
          onChange={(attendeeIds) => change({ attendeeIds })}
        />
      </Panel>
    </>
  );
}
