import { Fragment, useState, type ReactElement } from 'react';
import { homeLabel } from '#domain/listings/home';
import { formatLongDay, ukClock } from '#domain/time';
import { travelMinutes } from '#domain/viewings/dayPlan';
import { HomeRow } from '@/components/homes/HomeRow';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ClockField } from '@/components/ui/MomentFields';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { StepHeading } from '@/components/ui/Progress';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { bookingWords, dayWords, timeWords } from '@/constants/viewingWords';
import type { PlannedStop, ViewingDay } from '@/hooks/useViewingDay';
import { IconLine } from './IconLine';
import { TravelLeg } from './TravelLeg';

function StopCard({ stop, onMove }: { stop: PlannedStop; onMove: (clock: string) => void }): ReactElement {
  const { slot, home, clashes } = stop;
  // Held apart from the stop, since a time is incomplete while it is being typed.
  const [typed, setTyped] = useState<{ clock: string | null }>();
  const offered = home.slots.includes(slot);
  return (
    <Panel>
      <Row>
        <Row wrap grow>
          <AppText variant="heading">{timeWords.clock(slot)}</AppText>
          <Tag
            tone={offered ? 'good' : 'neutral'}
            label={offered ? dayWords.offeredSlot : dayWords.proposedTime}
          />
        </Row>
        <IconButton
          icon={typed ? 'check' : 'edit-2'}
          label={dayWords.change(homeLabel(home.property))}
          aria-expanded={!!typed}
          onPress={() => setTyped(typed ? undefined : { clock: ukClock(slot) })}
        />
      </Row>
      {typed && (
        <ClockField
          label={dayWords.changeTime}
          value={typed.clock}
          onChange={(clock) => {
            setTyped({ clock });
            if (clock) onMove(clock);
          }}
        />
      )}
      <HomeRow home={home.property} />
      {clashes.map((other) => (
        <IconLine
          key={other.id + other.slot}
          icon="alert-triangle"
          tone="warning"
          text={dayWords.clash(other.clientName, timeWords.clock(other.slot))}
        />
      ))}
    </Panel>
  );
}

export function DayPlan({ planner, stops }: { planner: ViewingDay; stops: PlannedStop[] }): ReactElement {
  const { choices, change, leftOut, busy, moveStop } = planner;
  const { mode } = choices;
  const travel = stops
    .slice(1)
    .reduce((total, stop, index) => total + travelMinutes(stops[index], stop, mode), 0);
  return (
    <>
      <StepHeading
        step={2}
        of={2}
        title={formatLongDay(choices.day!)}
        subtitle={dayWords.summary(stops.length, travel)}
      />
      {leftOut.length > 0 && (
        <Notice
          tone="warning"
          title={dayWords.leftOut(leftOut.length)}
          message={dayWords.leftOutAdvice(leftOut.map(({ property }) => homeLabel(property)))}
        />
      )}
      <Column>
        {stops.map((stop, index) => (
          <Fragment key={stop.id}>
            {index > 0 && <TravelLeg from={stops[index - 1]} to={stop} mode={mode} />}
            <StopCard stop={stop} onMove={(clock) => moveStop(stop.id, clock)} />
          </Fragment>
        ))}
      </Column>
      {busy.length > 0 && (
        <Panel title={dayWords.diary} subtitle={dayWords.diaryAdvice}>
          {busy.map(({ id, slot, clientName, property }) => (
            <IconLine
              key={id + slot}
              icon="clock"
              text={`${timeWords.clock(slot)} · ${clientName} · ${homeLabel(property)}`}
            />
          ))}
        </Panel>
      )}
      <Panel>
        <TextField
          multiline
          label={bookingWords.note}
          value={choices.note}
          onChangeText={(note) => change({ note })}
        />
      </Panel>
    </>
  );
}
