import type { ReactNode } from 'react';
import type { RequestSummary } from '#domain/concierge/request';
import { formatDay, ukDay } from '#domain/time';
import { useStack } from '@/app/navigation/actions';
import { ListRow } from '@/components/ui/ListRow';
import { Panel, Section } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { journeyWords } from '@/constants/conciergeJourneyWords';
import { hireWords, statusWords } from '@/constants/conciergeWords';
import { requestLine } from './requestPhrases';

interface Props {
  title: string;
  requests: RequestSummary[];
}

/** Requests that have ended, or that a tribe member lets this person follow. */
export function OtherRequests({ title, requests }: Props): ReactNode {
  const stack = useStack();
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      <Panel variant="rows">
        {requests.map((request, index) => (
          <ListRow
            key={request.id}
            divided={index > 0}
            title={
              request.standing === 'guest'
                ? hireWords.theirConcierge(request.client.displayName)
                : requestLine(request)
            }
            subtitle={formatDay(ukDay(request.createdAt))}
            trailing={
              request.unread > 0 ? (
                <Tag tone="solid" label={journeyWords.unread(request.unread)} />
              ) : (
                <Tag {...statusWords[request.status]} />
              )
            }
            onPress={() => stack.navigate('ConciergeRequest', { requestId: request.id })}
          />
        ))}
      </Panel>
    </Section>
  );
}
