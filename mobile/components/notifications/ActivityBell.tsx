import type { ReactElement } from 'react';
import { useStack } from '@/app/navigation/actions';
import { IconButton } from '@/components/ui/IconButton';
import { activityWords } from '@/constants/activityWords';
import { useUnreadActivity } from '@/services/activity';

/** For a header's `actions`. */
export function ActivityBell(): ReactElement {
  const stack = useStack();
  const unread = useUnreadActivity();
  return (
    <IconButton
      icon="bell"
      variant="onNavy"
      label={activityWords.open(unread)}
      count={unread}
      onPress={() => stack.navigate('Activity')}
    />
  );
}
