import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { RequestOverview } from '@/components/concierge/RequestOverview';
import { requestLine } from '@/components/concierge/requestPhrases';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { hireWords } from '@/constants/conciergeWords';
import { useConciergeRequest } from '@/services/concierge';

/** `children` go under the request. */
export function RequestPage({
  requestId,
  children,
}: {
  requestId: string;
  children?: ReactNode;
}): ReactElement {
  const query = useConciergeRequest(requestId);
  const { data } = query;
  return (
    <Screen
      title={data?.standing === 'guest' ? hireWords.theirConcierge(data.client.displayName) : hireWords.title}
      subtitle={data && requestLine(data)}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(request) => <RequestOverview request={request} />}</Loaded>
      {children}
    </Screen>
  );
}

export const RequestScreen = ({ route }: ScreenProps<'ConciergeRequest'>): ReactElement => (
  <RequestPage requestId={route.params.requestId} />
);
