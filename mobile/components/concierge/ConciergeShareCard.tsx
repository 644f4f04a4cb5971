import type { ReactElement, ReactNode } from 'react';
import { sharingApi, type TribeShare } from '#domain/concierge/api';
import { useStack } from '@/app/navigation/actions';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { askToConfirm } from '@/components/ui/confirm';
import { IconDisc } from '@/components/ui/IconDisc';
import { Panel } from '@/components/ui/Panel';
import { Column, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { shareWords } from '@/constants/conciergeWords';
import { useSearchConcierges, useShareChange } from '@/services/concierge';
import { useAccount } from '@/stores/session';

function wordsFor(
  { status, client, concierge }: TribeShare,
  isClient: boolean,
  isOwner: boolean,
): [string, string] {
  if (status === 'asked')
    return [
      isClient ? shareWords.youAsked : shareWords.asks(client.displayName),
      isOwner ? shareWords.asksOwner : shareWords.asksMember,
    ];
  const whose = shareWords.whose(isClient ? null : client.displayName);
  return [
    concierge ? shareWords.reads(concierge.displayName, whose) : shareWords.willRead(whose),
    shareWords.readsDetail,
  ];
}

function ShareCard({
  share,
  searchId,
  ownerId,
}: {
  share: TribeShare;
  searchId: string;
  ownerId: string;
}): ReactElement {
  const me = useAccount();
  const stack = useStack();
  const agree = useShareChange(sharingApi.share);
  const withdraw = useShareChange(sharingApi.withdraw);
  const { requestId, status, following } = share;
  const params = { id: requestId, searchId };
  const [isClient, isOwner] = [share.client.id === me.id, ownerId === me.id];
  const deciding = isOwner && status === 'asked';
  const [title, detail] = wordsFor(share, isClient, isOwner);
  const stop = async (): Promise<void> => {
    if (await askToConfirm(shareWords.stopPrompt)) withdraw.mutate({ params });
  };
  return (
    <Panel variant={deciding ? 'highlight' : 'plain'}>
      <Row align="flex-start" gap="md">
        <IconDisc icon="key" />
        <Column gap="none" grow>
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
          <Row wrap gap="lg">
            {following && (
              <TextLink
                label={shareWords.open}
                onPress={() => stack.navigate('ConciergeRequest', { requestId })}
              />
            )}
            {!deciding && (isOwner || isClient) && (
              <TextLink tone="quiet" label={shareWords.stop} onPress={stop} />
            )}
          </Row>
        </Column>
      </Row>
      {deciding && (
        <Row wrap>
          <ActionButton
            compact
            grow
            variant="secondary"
            label={shareWords.refuse}
            busy={withdraw.isPending}
            onPress={() => withdraw.mutate({ params })}
          />
          <ActionButton
            compact
            grow
            variant="navy"
            label={shareWords.agree}
            busy={agree.isPending}
            onPress={() => agree.mutate({ params })}
          />
        </Row>
      )}
    </Panel>
  );
}

/** Shows every member which concierge reads the search, and asks its owner when a member wants to share it. */
export function ConciergeShareCard({ searchId }: { searchId: string }): ReactNode {
  const { data } = useSearchConcierges(useAccount().role === 'seeker' ? searchId : null);
  return data?.items.map((share) => (
    <ShareCard key={share.requestId} share={share} searchId={searchId} ownerId={data.ownerId} />
  ));
}
