import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActivityEntry, ActivityKind } from '#domain/notifications/activity';
import { formatUkTime } from '#domain/time';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { activityWords } from '@/constants/activityWords';
import { corners } from '@/constants/corners';
import { palette } from '@/constants/palette';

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
        trailing={
          !entry.read && <View accessible role="img" aria-label={activityWords.new} style={styles.dot} />
        }
        onPress={onOpen}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: corners.pill, backgroundColor: palette.goldInk },
});
