import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { answerInputSchema, type Question } from '#domain/listings/questions';
import { formatUkTime } from '#domain/time';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { questionWords } from '@/constants/listingWords';
import { palette } from '@/constants/palette';
import { space } from '@/constants/space';
import { requireOnline } from '@/services/api';
import { useAnswerQuestion } from '@/services/listings/questions';
import { WritingSheet } from './WritingSheet';

interface Props {
  question: Question;
  /** Given to whoever listed the home. */
  onAnswer?: () => void;
}

export function QuestionThread({
  question: { text, answer, createdAt, mine },
  onAnswer,
}: Props): ReactElement {
  const start = (): unknown => requireOnline() && onAnswer?.();
  return (
    <Column gap="sm">
      <Column gap="none">
        <AppText variant="strong">{text}</AppText>
        <AppText variant="small" tone="quiet">
          {[mine && questionWords.youAsked, formatUkTime(createdAt)].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      {answer !== null && <AppText style={styles.answer}>{answer}</AppText>}
      {answer !== null && onAnswer && (
        <TextLink icon="edit-2" label={questionWords.changeAnswer} onPress={start} />
      )}
      {answer === null &&
        (onAnswer ? (
          <ActionButton compact variant="navy" label={questionWords.answer} onPress={start} />
        ) : (
          <Row>
            <Tag icon="clock" label={questionWords.waiting} />
          </Row>
        ))}
    </Column>
  );
}

export function AnswerSheet({
  question,
  onClose,
}: {
  question: Question;
  onClose: () => void;
}): ReactElement {
  const answering = useAnswerQuestion();
  const {
    answer: title,
    yourAnswer: label,
    answerPrivacy: audience,
    sendAnswer: send,
    answerSent: sent,
  } = questionWords;
  return (
    <WritingSheet
      words={{ title, label, audience, send, sent, subtitle: question.text }}
      schema={answerInputSchema.shape.answer}
      initial={question.answer}
      onSend={(answer) => answering.mutateAsync({ params: { id: question.id }, body: { answer } })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  answer: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: palette.gold },
});
