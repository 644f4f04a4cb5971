import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement, ReactNode } from 'react';
import type { DeskClient, QueuedRequest } from '#domain/concierge/desk';
import { nextMoveOf } from '#domain/concierge/timeline';
import { formatDay, MINUTE_MS } from '#domain/time';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Captioned } from '@/components/ui/Captioned';
import { Initials } from '@/components/ui/Initials';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { deskWords, journeyWords, stepWords } from '@/constants/conciergeJourneyWords';
import { requestLine, whoseMove } from './requestPhrases';

const waitedSince = (instant: string): string =>
  deskWords.waited(formatDistanceStrict(0, Math.max(MINUTE_MS, Date.now() - Date.parse(instant))));

function Who({ name, line, trailing }: { name: string; line: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row gap="md">
      <Initials name={name} size={44} />
      <Captioned caption={line}>
        <AppText variant="heading">{name}</AppText>
      </Captioned>
      {trailing}
    </Row>
  );
}

const MoveDate = ({ day }: { day: string | null }): ReactNode =>
  day && <Tag icon="calendar" label={deskWords.movesBy(formatDay(day))} />;

export function ClientCard({ request, onPress }: { request: DeskClient; onPress: () => void }): ReactElement {
  const { client, waitingSince, unread, moveBy } = request;
  const move = nextMoveOf(request);
  const owesReply = waitingSince && move?.by !== 'concierge';
  const next =
    move &&
    `${stepWords[move.step].title} · ${owesReply ? deskWords.replyOwed : whoseMove(move.by, request)}`;
  const waited = waitingSince && waitedSince(waitingSince);
  const news = unread > 0 && journeyWords.unread(unread);
  return (
    <Panel onPress={onPress} aria-label={[client.displayName, waited, news, next].filter(Boolean).join(', ')}>
      <Who
        name={client.displayName}
        line={requestLine(request)}
        trailing={news && <Tag tone="solid" icon="message-circle" label={news} />}
      />
      <AppText variant="label">{next}</AppText>
      {!!(waited || moveBy) && (
        <Row wrap>
          {!!waited && <Tag tone="warning" icon="clock" label={waited} />}
          <MoveDate day={moveBy} />
        </Row>
      )}
    </Panel>
  );
}

export function QueueCard({
  request,
  busy,
  onClaim,
}: {
  request: QueuedRequest;
  busy: boolean;
  onClaim: () => void;
}): ReactElement {
  return (
    <Panel>
      <Who name={request.clientName} line={requestLine(request)} />
      <Row wrap>
        <Tag tone="warning" icon="clock" label={waitedSince(request.paidAt)} />
        <MoveDate day={request.moveBy} />
      </Row>
      <ActionButton
        variant="navy"
        label={deskWords.claim(request.clientName)}
        busy={busy}
        onPress={onClaim}
      />
    </Panel>
  );
}

export function DeskFigures({
  figures,
}: {
  figures: [label: string, count: number | undefined][];
}): ReactElement {
  return (
    <Panel variant="navy">
      <Row align="flex-start">
        {figures.map(([label, count]) => (
          <Column key={label} gap="none" grow>
            <AppText variant="display" tone="onNavyGold" centred>
              {count ?? '–'}
            </AppText>
            <AppText variant="caption" tone="onNavy" centred>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}
