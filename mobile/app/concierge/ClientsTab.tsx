import type { ReactElement } from 'react';
import { goToTab, useStack } from '@/app/navigation/actions';
import { ClientCard, DeskFigures } from '@/components/concierge/DeskCards';
import { ActivityBell } from '@/components/notifications/ActivityBell';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { deskWords } from '@/constants/conciergeJourneyWords';
import { useDeskClients, useDeskQueue } from '@/services/conciergeEvents';
import { useAccount } from '@/stores/session';

export function ClientsTab(): ReactElement {
  const stack = useStack();
  const clients = useDeskClients();
  const totals = clients.data?.pages[0];
  const queued = useDeskQueue().data?.pages[0].total;
  return (
    <Screen
      title={deskWords.clients}
      subtitle={deskWords.hello(useAccount().displayName)}
      actions={<ActivityBell />}
      body="fill"
    >
      <PagedList
        query={clients}
        keyOf={({ id }) => id}
        header={
          <DeskFigures
            figures={[
              [deskWords.waitingCount, totals?.waiting],
              [deskWords.clients, totals?.total],
              [deskWords.queueCount, queued],
            ]}
          />
        }
        renderItem={(request) => (
          <ClientCard
            request={request}
            onPress={() => stack.navigate('DeskClient', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon="users"
            title={deskWords.noClients}
            message={deskWords.noClientsDetail}
            action={{ label: deskWords.openQueue, onPress: () => goToTab('Queue') }}
          />
        }
      />
    </Screen>
  );
}
