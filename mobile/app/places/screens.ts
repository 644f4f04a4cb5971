import { ROLES } from '#domain/accounts/user';
import type { Topic } from '@/app/navigation/topic';
import { creditWords } from '@/constants/placeWords';

export const placesTopic: Topic = {
  screens: [
    {
      name: 'Credits',
      path: 'credits',
      title: creditWords.title,
      roles: [...ROLES, 'signedOut'],
      load: () => import('./CreditsScreen').then((file) => file.CreditsScreen),
    },
  ],
};
