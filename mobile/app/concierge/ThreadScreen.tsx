import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { isOpen, isWorking, type ConciergeRequest } from '#domain/concierge/request';
import { ukDay } from '#domain/time';
import type { ScreenProps } from '@/app/navigation/routes';
import { audienceOf } from '@/components/concierge/requestPhrases';
import { ThreadComposer } from '@/components/concierge/ThreadComposer';
import { ThreadEntry } from '@/components/concierge/ThreadEntry';
import { PrivacyNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { readableWidth } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { TextLink } from '@/components/ui/TextLink';
import { threadWords } from '@/constants/conciergeJourneyWords';
import { space } from '@/constants/space';
import { useThreadReading } from '@/hooks/concierge/useThreadDraft';
import { useConciergeRequest, useConciergeThread } from '@/services/concierge';
import { useAccount } from '@/stores/session';

function closedNotice({ standing, status, client }: ConciergeRequest): string | null {
  if (standing === 'guest') return threadWords.readOnly(client.displayName);
  if (isWorking(status)) return null;
  return isOpen(status) ? threadWords.notYet : threadWords.ended;
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { requestId } = route.params;
  const me = useAccount();
  const request = useConciergeRequest(requestId).data;
  const thread = useConciergeThread(requestId);
  const { items, hasNextPage } = thread;
  useThreadReading(requestId, items[0]?.position);
  const closed = request && closedNotice(request);
  const other = request?.standing === 'concierge' ? request.client : request?.concierge;
  const startsDay = (index: number): boolean =>
    items[index + 1] ? ukDay(items[index + 1].sentAt) !== ukDay(items[index].sentAt) : !hasNextPage;
  return (
    <Screen
      title={other?.displayName ?? threadWords.title}
      subtitle={request && audienceOf(request, me.id)}
      body={items.length > 0 ? 'fill' : 'scroll'}
      footer={
        request && (closed ? <PrivacyNotice message={closed} /> : <ThreadComposer requestId={requestId} />)
      }
    >
      {items.length > 0 ? (
        <FlatList
          inverted
          tabIndex={0}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ThreadEntry message={item} mine={item.senderId === me.id} dated={startsDay(index)} />
          )}
          onEndReached={thread.loadMore}
          ListFooterComponent={
            hasNextPage ? <TextLink centred label={threadWords.older} onPress={thread.loadMore} /> : null
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        <Loaded query={thread}>
          {() => (
            <EmptyState icon="message-circle" title={threadWords.empty} message={threadWords.emptyDetail} />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { ...readableWidth, paddingVertical: space.sm } });
