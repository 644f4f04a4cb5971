import type { ReactElement } from 'react';
import type { ConciergeRequest } from '#domain/concierge/request';
import { nextMoveOf } from '#domain/concierge/timeline';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { journeyWords, stepWords } from '@/constants/conciergeJourneyWords';
import { statusWords } from '@/constants/conciergeWords';
import { useNextAction, type JourneyLinks } from '@/hooks/concierge/useJourneyLinks';
import { requestLine, whoseMove } from './requestPhrases';

/** What happens next and whose move it is, with the button that leads there. */
export function NextMovePanel({
  request,
  links,
}: {
  request: ConciergeRequest;
  links: JourneyLinks;
}): ReactElement {
  const move = nextMoveOf(request);
  const ending = journeyWords.endings[request.status];
  const step = move && stepWords[move.step];
  const action = useNextAction(request, links);
  const { stage, latest } = request.progress;
  const detail = move && move.step === stage && latest ? journeyWords.latest(latest) : step?.detail;
  return (
    <Panel variant="navy">
      <Row spread wrap>
        <AppText variant="eyebrow" tone="onNavyGold">
          {move ? whoseMove(move.by, request) : requestLine(request)}
        </AppText>
        <Tag {...statusWords[request.status]} />
      </Row>
      <Column gap="xs">
        <AppText variant="title" tone="onNavy" level={2}>
          {step?.title ?? ending?.title}
        </AppText>
        <AppText tone="onNavyQuiet">{detail ?? ending?.message}</AppText>
      </Column>
      {action && <ActionButton {...action} />}
    </Panel>
  );
}
