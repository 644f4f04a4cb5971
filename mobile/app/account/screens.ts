import { ROLES } from '#domain/accounts/user';
import type { Topic } from '@/app/navigation/topic';

export const accountTopic: Topic = {
  tabs: [
    {
      name: 'Profile',
      path: 'profile',
      title: 'Profile',
      icon: 'user',
      roles: ROLES,
      load: () => import('./ProfileScreen').then((file) => file.ProfileScreen),
    },
  ],
};
