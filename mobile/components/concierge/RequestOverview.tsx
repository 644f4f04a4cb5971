import type { ReactElement, ReactNode } from 'react';
import { isHired, isOpen, type ConciergeRequest } from '#domain/concierge/request';
import { nextMoveOf, timelineOf } from '#domain/concierge/timeline';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Timeline } from '@/components/ui/Timeline';
import { journeyWords, stepWords } from '@/constants/conciergeJourneyWords';
import { paymentWords } from '@/constants/conciergeWords';
import { useJourneyLinks } from '@/hooks/concierge/useJourneyLinks';
import { BriefPanel } from './BriefPanel';
import { EndingButtons } from './EndingButtons';
import { GuestsPanel } from './GuestsPanel';
import { NextMovePanel } from './NextMovePanel';
import { ReceiptPanel } from './ReceiptPanel';
import { MessagesRow, StepRows } from './RequestLinks';
import { whoseMove } from './requestPhrases';
import { SharesPanel } from './SharesPanel';

function JourneyTimeline({ request }: { request: ConciergeRequest }): ReactNode {
  const move = nextMoveOf(request);
  if (!move) return null;
  const steps = timelineOf(request).map(({ step, state }) => ({
    state,
    title: stepWords[step].title,
    detail: { done: undefined, current: whoseMove(move.by, request), upcoming: stepWords[step].detail }[
      state
    ],
  }));
  return (
    <Panel title={journeyWords.timeline}>
      <Timeline steps={steps} />
    </Panel>
  );
}

/** A request as its client sees it, or a member who follows it. */
export function RequestOverview({ request }: { request: ConciergeRequest }): ReactElement {
  const links = useJourneyLinks(request);
  const { status, standing, payment, concierge } = request;
  const isClient = standing === 'client';
  const sharingComesFirst = nextMoveOf(request)?.step === 'share';
  const shares = isClient && isOpen(status) && <SharesPanel request={request} />;
  const hasEndedUnpaid = !isOpen(status) && !request.paymentRef;
  return (
    <>
      <NextMovePanel request={request} links={links} />
      {payment && !hasEndedUnpaid && <Notice tone="warning" message={paymentWords.notes[payment.state]} />}
      {sharingComesFirst && shares}
      {(concierge || request.progress.stage) && (
        <Panel variant="rows">
          <MessagesRow request={request} />
          <StepRows
            request={request}
            links={links}
            steps={['proposal', 'viewing', 'offer', 'review', 'move_in']}
          />
        </Panel>
      )}
      <JourneyTimeline request={request} />
      {!sharingComesFirst && shares}
      {isClient && (isHired(status) || concierge) && <GuestsPanel requestId={request.id} />}
      {isClient && <BriefPanel request={request} />}
      <ReceiptPanel request={request} />
      <EndingButtons request={request} />
    </>
  );
}
