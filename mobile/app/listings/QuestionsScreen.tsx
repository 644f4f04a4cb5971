import { type ReactElement, useState } from 'react';
import type { InboxQuestion } from '#domain/listings/questions';
import { useStack } from '@/app/navigation/actions';
import { HomeRow } from '@/components/homes/HomeRow';
import { AnswerSheet, QuestionThread } from '@/components/listings/QuestionThread';
import { AppText } from '@/components/ui/AppText';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Divider } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { questionWords } from '@/constants/listingWords';
import { useQuestionInbox } from '@/services/listings/questions';

const STAGES = [
  { value: false, label: questionWords.toAnswer },
  { value: true, label: questionWords.answered },
];

export function QuestionsScreen(): ReactElement {
  const stack = useStack();
  const [answered, setAnswered] = useState(false);
  const [answering, setAnswering] = useState<InboxQuestion>();
  const inbox = useQuestionInbox(answered);

  const card = (question: InboxQuestion): ReactElement => (
    <Panel>
      <HomeRow
        home={question.property}
        onPress={() => stack.navigate('HomeDetail', { propertyId: question.propertyId })}
      >
        <AppText variant="small" tone="quiet" grow>
          {question.property.address}
        </AppText>
      </HomeRow>
      <Divider />
      <QuestionThread question={question} onAnswer={() => setAnswering(question)} />
    </Panel>
  );

  return (
    <Screen
      title={questionWords.tab}
      body="fill"
      toolbar={
        <Segments
          hideLabel
          label={questionWords.show}
          options={STAGES}
          value={answered}
          onChange={setAnswered}
        />
      }
    >
      <PagedList
        query={inbox}
        keyOf={({ id }) => id}
        renderItem={card}
        empty={
          answered ? (
            <EmptyState
              icon="message-circle"
              title={questionWords.noneAnswered}
              message={questionWords.noneAnsweredAdvice}
            />
          ) : (
            <EmptyState
              icon="check-circle"
              title={questionWords.inboxClear}
              message={questionWords.inboxClearAdvice}
            />
          )
        }
      />
      {answering && <AnswerSheet question={answering} onClose={() => setAnswering(undefined)} />}
    </Screen>
  );
}
