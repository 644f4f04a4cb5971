import type { Topic } from '@/app/navigation/topic';
import { entryWords, resetWords } from '@/constants/accountWording';

declare module '@/app/navigation/routes' {
  interface StackParams {
    SignUp: undefined;
    ResetPassword: undefined;
  }
}

export const entryTopic: Topic = {
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      title: entryWords.signIn,
      roles: ['signedOut'],
      load: () => import('./SignInScreen').then((file) => file.SignInScreen),
    },
    {
      name: 'SignUp',
      path: 'sign-up',
      title: entryWords.signUpTitle,
      roles: ['signedOut'],
      load: () => import('./SignUpScreen').then((file) => file.SignUpScreen),
    },
    {
      name: 'ResetPassword',
      path: 'reset-password',
      title: resetWords.title,
      roles: ['signedOut'],
      load: () => import('./ResetPasswordScreen').then((file) => file.ResetPasswordScreen),
    },
  ],
};
