import { useState, type ReactElement } from 'react';
import { formatLongDay } from '#domain/time';
import { VIEWING_LIMITS } from '#domain/viewings/viewing';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Chips';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { bookingWords, timeWords } from '@/constants/viewingWords';
import type { ViewingForm } from '@/hooks/useBooking';
import { groupByDay } from '@/utils/groupByDay';
import { AttendeeChips } from './AttendeeChips';
import { NO_TIME, UkTimeField } from './UkTimeField';

function SlotChoice({ booking: { offered, draft, change, errors } }: { booking: ViewingForm }): ReactElement {
  const days = groupByDay(offered, (slot) => slot);
  const [picked, setPicked] = useState<string>();
  const [day, slots] = days.find(([each]) => each === picked) ?? days[0];
  return (
    <>
      <ChoiceChips
        label={bookingWords.day}
        options={days.map(([value]) => ({ value, label: timeWords.shortDay(value) }))}
        value={day}
        onChange={(chosen) => {
          setPicked(chosen);
          change({ slot: null });
        }}
      />
      <ChoiceChips
        label={bookingWords.slot(formatLongDay(day))}
        options={slots.map((value) => ({ value, label: timeWords.clock(value) }))}
        value={draft.slot}
        onChange={(slot) => change({ slot })}
        error={errors['slots.0']}
      />
    </>
  );
}

function Proposals({ booking: { offered, draft, change, errors } }: { booking: ViewingForm }): ReactElement {
  const { times } = draft;
  return (
    <>
      <AppText variant="small" tone="quiet">
        {offered.length === 0
          ? `${bookingWords.noSlots} ${bookingWords.proposeAdvice}`
          : bookingWords.proposeAdvice}
      </AppText>
      {times.map((time, index) => (
        <Column key={index} gap="none">
          <UkTimeField
            label={bookingWords.choice(index)}
            value={time}
            error={errors[`slots.${index}`]}
            onChange={(value) => change({ times: times.map((kept, at) => (at === index ? value : kept)) })}
          />
          {index > 0 && (
            <TextLink
              tone="quiet"
              icon="x"
              label={bookingWords.removeChoice(index)}
              onPress={() => change({ times: times.filter((_, at) => at !== index) })}
            />
          )}
        </Column>
      ))}
      {times.length < VIEWING_LIMITS.proposedTimes && (
        <TextLink
          icon="plus"
          label={bookingWords.addChoice}
          onPress={() => change({ times: [...times, NO_TIME] })}
        />
      )}
    </>
  );
}

const WAYS = [
  { value: false, label: bookingWords.offered },
  { value: true, label: bookingWords.propose },
];

export function BookingForm({ booking, searchId }: { booking: ViewingForm; searchId: string }): ReactElement {
  const { draft, change, errors, offered, proposing } = booking;
  return (
    <>
      <Panel title={bookingWords.when}>
        {offered.length > 0 && (
          <Segments
            hideLabel
            label={bookingWords.how}
            options={WAYS}
            value={proposing}
            onChange={(ownTimes) => change({ ownTimes })}
          />
        )}
        {proposing ? <Proposals booking={booking} /> : <SlotChoice booking={booking} />}
      </Panel>
      <Panel>
        <AttendeeChips
          searchId={searchId}
          value={draft.attendeeIds}
          onChange={(attendeeIds) => change({ attendeeIds })}
          error={errors.attendeeIds}
        />
        <TextField
          multiline
          label={bookingWords.note}
          value={draft.note}
          onChangeText={(note) => change({ note })}
          error={errors.note}
        />
      </Panel>
    </>
  );
}
