import type { ReactElement } from 'react';
import type { ConciergeRequest } from '#domain/concierge/request';
import { goToTab, useStack } from '@/app/navigation/actions';
import type { ScreenProps } from '@/app/navigation/routes';
import { BriefPanel } from '@/components/concierge/BriefPanel';
import { DeskNotes } from '@/components/concierge/DeskNotes';
import { DeskSearches } from '@/components/concierge/DeskSearches';
import { EndingButtons } from '@/components/concierge/EndingButtons';
import { NextMovePanel } from '@/components/concierge/NextMovePanel';
import { MessagesRow, StepRows } from '@/components/concierge/RequestLinks';
import { requestLine } from '@/components/concierge/requestPhrases';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { deskWords, journeyWords } from '@/constants/conciergeJourneyWords';
import { useJourneyLinks } from '@/hooks/concierge/useJourneyLinks';
import { useConciergeRequest } from '@/services/concierge';

function ClientDesk({ request }: { request: ConciergeRequest }): ReactElement {
  const stack = useStack();
  const links = useJourneyLinks(request);
  const requestId = request.id;
  return (
    <>
      <NextMovePanel request={request} links={links} />
      <Panel variant="rows">
        <MessagesRow request={request} />
        {links.viewing && (
          <ListRow
            divided
            icon="map"
            title={journeyWords.viewingDay}
            aria-label={journeyWords.viewingDay}
            onPress={() => stack.navigate('ViewingDay', { requestId })}
          />
        )}
        <StepRows request={request} links={links} steps={['offer', 'review', 'move_in']} />
      </Panel>
      <BriefPanel request={request} />
      <DeskSearches shares={request.shares} />
      <DeskNotes requestId={requestId} />
      <EndingButtons request={request} />
    </>
  );
}

export function DeskClientScreen({ route }: ScreenProps<'DeskClient'>): ReactElement {
  const query = useConciergeRequest(route.params.requestId);
  const { data, error } = query;
  return (
    <Screen
      title={data?.client.displayName ?? deskWords.client}
      subtitle={data && requestLine(data)}
      onRefresh={query.refetch}
    >
      {error?.isRefusal ? (
        <EmptyState
          icon="lock"
          tone="neutral"
          title={deskWords.gone}
          message={deskWords.goneDetail}
          action={{ label: deskWords.backToClients, onPress: () => goToTab('Clients') }}
        />
      ) : (
        <Loaded query={query}>{(request) => <ClientDesk request={request} />}</Loaded>
      )}
    </Screen>
  );
}
