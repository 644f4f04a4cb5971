import { ROLES } from '#domain/accounts/user';
import { openLink } from '@/app/navigation/actions';
import type { Topic } from '@/app/navigation/topic';
import { refreshActivity } from '@/services/activity';
import { usePush } from '@/services/push/usePush';

export const notificationsTopic: Topic = {
  screens: [
    {
      name: 'Activity',
      path: 'activity',
      title: 'Activity',
      roles: ROLES,
      load: () => import('./ActivityScreen').then((file) => file.ActivityScreen),
    },
  ],
  onLive({ type }) {
    if (type === 'activity.new' || type === 'access.lost') refreshActivity();
  },
  useWhileSignedIn: function usePushLinks() {
    usePush(openLink);
  },
};
