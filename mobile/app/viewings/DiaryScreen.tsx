import { useState, type ReactElement } from 'react';
import { addDays, formatLongDay, ukDay } from '#domain/time';
import type { Diary } from '#domain/viewings/deskApi';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel, Section } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { DiaryViewingRow, DueDateRow } from '@/components/viewings/DiaryRows';
import { diaryWords } from '@/constants/viewingWords';
import { useDiary } from '@/services/viewings';

const SPAN_DAYS = 14;

function DiaryDays({ diary: { viewings, dueDates }, from }: { diary: Diary; from: string }): ReactElement {
  if (viewings.length + dueDates.length === 0)
    return <EmptyState icon="calendar" title={diaryWords.none} message={diaryWords.noneAdvice} />;
  // Everything overdue shares one heading, which sorts before any day.
  const dayOfDue = ({ dueOn }: { dueOn: string }): string => (dueOn < from ? '' : dueOn);
  const days = [...new Set([...dueDates.map(dayOfDue), ...viewings.map(({ slot }) => ukDay(slot))])].sort();
  const titleOf = (day: string): string =>
    !day ? diaryWords.overdue : day === ukDay() ? diaryWords.today : formatLongDay(day);
  return (
    <>
      {days.map((day) => {
        const booked = viewings.filter(({ slot }) => ukDay(slot) === day);
        const due = dueDates.filter((dueDate) => dayOfDue(dueDate) === day);
        return (
          <Section key={day} title={titleOf(day)}>
            <Panel variant="rows">
              {booked.map((viewing, index) => (
                <DiaryViewingRow key={viewing.id} viewing={viewing} sameDay={booked} divided={index > 0} />
              ))}
              {due.map((dueDate, index) => (
                <DueDateRow key={dueDate.id} dueDate={dueDate} divided={booked.length + index > 0} />
              ))}
            </Panel>
          </Section>
        );
      })}
    </>
  );
}

export function DiaryScreen(): ReactElement {
  const [spans, setSpans] = useState(0);
  const from = addDays(ukDay(), spans * SPAN_DAYS);
  const diary = useDiary(from, SPAN_DAYS);
  const toolbar = (
    <Row>
      <IconButton
        repeats
        icon="chevron-left"
        label={diaryWords.earlier}
        onPress={() => setSpans(spans - 1)}
      />
      <AppText variant="strong" centred grow aria-live="polite">
        {diaryWords.span(from, addDays(from, SPAN_DAYS - 1))}
      </AppText>
      <IconButton repeats icon="chevron-right" label={diaryWords.later} onPress={() => setSpans(spans + 1)} />
    </Row>
  );
  return (
    <Screen
      title={diaryWords.title}
      subtitle={diaryWords.subtitle}
      toolbar={toolbar}
      onRefresh={diary.refetch}
    >
      <Loaded query={diary}>{(data) => <DiaryDays diary={data} from={from} />}</Loaded>
      {spans !== 0 && <TextLink centred label={diaryWords.backToToday} onPress={() => setSpans(0)} />}
    </Screen>
  );
}
