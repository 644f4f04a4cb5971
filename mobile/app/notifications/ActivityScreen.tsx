import type { ReactElement } from 'react';
import type { ActivityEntry } from '#domain/notifications/activity';
import { openLink } from '@/app/navigation/actions';
import { ActivityRow } from '@/components/notifications/ActivityRow';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { activityWords as words } from '@/constants/activityWords';
import { markOpened, useActivity, useMarkActivityRead } from '@/services/activity';
import { useAccount } from '@/stores/session';

function open({ id, read, link }: ActivityEntry): void {
  if (!read) markOpened(id);
  openLink(link);
}

export function ActivityScreen(): ReactElement {
  const { role } = useAccount();
  const activity = useActivity();
  const markRead = useMarkActivityRead();
  const unread = activity.data?.pages[0].unread ?? 0;
  return (
    <Screen
      title={words.title}
      subtitle={activity.items.length > 0 ? words.unread(unread) : undefined}
      body="fill"
      actions={
        unread > 0 && (
          <IconButton
            icon="check-circle"
            variant="onNavy"
            label={words.markAll}
            onPress={() => markRead.mutate({ body: {} })}
          />
        )
      }
    >
      <PagedList<ActivityEntry>
        query={activity}
        keyOf={({ id }) => id}
        renderItem={(entry) => <ActivityRow entry={entry} onOpen={() => open(entry)} />}
        empty={<EmptyState icon="bell" title={words.emptyTitle} message={words.emptyAdvice[role]} />}
      />
    </Screen>
  );
}
