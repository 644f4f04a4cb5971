import type { Topic } from '@/app/navigation/topic';

export const entryTopic: Topic = {
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      title: 'Sign in',
      roles: ['signedOut'],
      load: () => import('./SignInScreen').then((file) => file.SignInScreen),
    },
  ],
};
