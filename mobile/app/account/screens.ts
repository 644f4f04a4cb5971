import { ROLES } from '#domain/accounts/user';
import type { Topic } from '@/app/navigation/topic';
import { profileWords } from '@/constants/accountWording';

export const accountTopic: Topic = {
  tabs: [
    {
      name: 'Profile',
      path: 'profile',
      title: profileWords.title,
      icon: 'user',
      roles: ROLES,
      load: () => import('./AccountTab').then((file) => file.AccountTab),
    },
  ],
};
