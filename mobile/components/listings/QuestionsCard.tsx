import { Fragment, type ReactElement, useState } from 'react';
import type { HomeDetail } from '#domain/listings/api';
import { homeLabel } from '#domain/listings/home';
import { questionInputSchema, type Question } from '#domain/listings/questions';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Divider } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { questionWords } from '@/constants/listingWords';
import { requireOnline } from '@/services/api';
import { useAskQuestion, useHomeQuestions } from '@/services/listings/questions';
import { useAccount } from '@/stores/session';
import { AnswerSheet, QuestionThread } from './QuestionThread';
import { WritingSheet } from './WritingSheet';

const SHOWN_AT_FIRST = 4;

interface Props {
  home: HomeDetail;
  /** Whether the sheet for a new question is open. */
  asking: boolean;
  onAskingChange: (asking: boolean) => void;
}

export function QuestionsCard({ home, asking, onAskingChange }: Props): ReactElement {
  const me = useAccount();
  const [expanded, setExpanded] = useState(false);
  const [answering, setAnswering] = useState<Question>();
  const all = useHomeQuestions(home.id, expanded);
  const question = useAskQuestion();
  const paged = expanded && !!all.data;
  const shown = paged ? all.items : home.questions.slice(0, expanded ? undefined : SHOWN_AT_FIRST);
  const isOwner = home.agentId === me.id;
  const { ask: title, yours: label, askPrivacy: audience, send, sent } = questionWords;

  return (
    <Panel title={questionWords.title}>
      {shown.length === 0 && <AppText tone="quiet">{questionWords.none}</AppText>}
      {shown.map((each, index) => (
        <Fragment key={each.id}>
          {index > 0 && <Divider />}
          <QuestionThread question={each} onAnswer={isOwner ? () => setAnswering(each) : undefined} />
        </Fragment>
      ))}
      {(paged ? all.hasNextPage : shown.length < home.questions.length) && (
        <TextLink label={questionWords.more} onPress={() => (paged ? all.loadMore() : setExpanded(true))} />
      )}
      {home.status === 'live' && !isOwner && me.role !== 'agent' && (
        <TextLink
          icon="message-circle"
          label={title}
          onPress={() => requireOnline() && onAskingChange(true)}
        />
      )}
      {asking && (
        <WritingSheet
          words={{ title, label, audience, send, sent, subtitle: homeLabel(home) }}
          schema={questionInputSchema.shape.text}
          onSend={(text) => question.mutateAsync({ body: { propertyId: home.id, text } })}
          onClose={() => onAskingChange(false)}
        />
      )}
      {answering && <AnswerSheet question={answering} onClose={() => setAnswering(undefined)} />}
    </Panel>
  );
}
