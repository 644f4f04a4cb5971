import type { ReactElement } from 'react';
import { deskApi } from '#domain/concierge/desk';
import { useStack } from '@/app/navigation/actions';
import { QueueCard } from '@/components/concierge/DeskCards';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { deskWords } from '@/constants/conciergeJourneyWords';
import { keepRequest, useRequestChange } from '@/services/concierge';
import { useDeskQueue } from '@/services/conciergeEvents';

export function QueueTab(): ReactElement {
  const stack = useStack();
  const queue = useDeskQueue();
  const claim = useRequestChange(deskApi.claim, {
    onSuccess(request) {
      keepRequest(request);
      stack.navigate('DeskClient', { requestId: request.id });
    },
  });
  const claiming = claim.isPending ? claim.variables.params.id : undefined;
  return (
    <Screen title={deskWords.queue} subtitle={deskWords.queueSubtitle} body="fill">
      <PagedList
        query={queue}
        keyOf={({ id }) => id}
        extraData={claiming}
        renderItem={(request) => (
          <QueueCard
            request={request}
            busy={claiming === request.id}
            onClaim={() =>
              claim.mutate({ params: { id: request.id } }, { onError: () => void queue.refetch() })
            }
          />
        )}
        empty={<EmptyState icon="inbox" title={deskWords.emptyQueue} message={deskWords.emptyQueueDetail} />}
      />
    </Screen>
  );
}
