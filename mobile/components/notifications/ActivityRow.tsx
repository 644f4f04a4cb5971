import type { ReactElement } from 'react';
import type { ActivityEntry, ActivityKind } from '#domain/notifications/activity';
import { formatUkTime } from '#domain/time';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { activityWords } from '@/constants/activityWords';

const ICONS: Record<ActivityKind, IconName> = {
  tribe: 'users',
  viewing: 'calendar',
  question: 'help-circle',
  concierge: 'briefcase',
  match: 'home',
  rent: 'tag',
};

export function ActivityRow({ entry, onOpen }: { entry: ActivityEntry; onOpen: () => void }): ReactElement {
  return (
    <Panel variant="rows">
      <ListRow
        icon={ICONS[entry.kind]}
        title={entry.text}
        subtitle={formatUkTime(entry.createdAt)}
        trailing={!entry.read && <Tag label={activityWords.new} tone="solid" />}
        onPress={onOpen}
      />
    </Panel>
  );
}
