import { MIN_PASSWORD_LENGTH, RESET_CODE } from '#domain/accounts/api';
import type { Role } from '#domain/accounts/user';

export const roleNames: Record<Role, string> = {
  seeker: 'Seeker',
  agent: 'Letting agent',
  concierge: 'Concierge',
};

export const fieldWords = {
  email: 'Email address',
  password: 'Password',
  newPassword: 'New password',
  currentPassword: 'Current password',
  passwordHint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  show: (label: string): string => `Show ${label.toLowerCase()}`,
  hide: (label: string): string => `Hide ${label.toLowerCase()}`,
  name: 'Your name',
  nameHint: 'Shown to the people you search or work with',
  role: 'What brings you here?',
  roles: {
    seeker: { title: "I'm looking for a home", detail: 'On my own, or with family or friends' },
    agent: { title: "I'm a letting agent", detail: 'List homes, answer questions and hold viewings' },
  },
};

export const entryWords = {
  tagline: 'Find a home that suits everyone',
  signIn: 'Sign in',
  forgot: 'Forgot your password?',
  toSignUp: 'Create an account',
  signUp: 'Create account',
  signUpTitle: 'Create your account',
  offline: "You're offline. Connect to the internet to sign in.",
  invited: "You've been invited to a tribe. Sign in or create an account to join it.",
  homeWaits: 'Sign in or create an account to ask about this home or book a viewing.',
  ended: {
    signedOut: null,
    expired: 'Your session has ended. Sign in again.',
    deleted: 'Your account has been deleted.',
  },
  samples: 'Or look around as a sample account',
  asSample: (name: string): string => `Sign in as ${name}`,
  appleFailed: "Sign in with Apple didn't finish. Try again.",
  appleWelcome: 'Two quick questions',
};

export const resetWords = {
  title: 'Reset your password',
  byEmail: "Enter your account's email address and we'll send you a code.",
  byOperator:
    "This service doesn't send email. Ask the people who run it for a reset code, then enter it here.",
  sent: (email: string): string =>
    `If ${email} has an account, a code is on its way. It works for ${RESET_CODE.minutes} minutes.`,
  send: 'Email me a code',
  sendAgain: 'Send another code',
  haveCode: 'I already have a code',
  code: 'Reset code',
  codeHint: `${RESET_CODE.digits} digits`,
  save: 'Save and sign in',
};

export const profileWords = {
  title: 'Profile',
  withApple: 'Signs in with Apple',
  changeName: 'Change name',
  saveName: 'Save name',
  nameSaved: 'Name saved',
  changePassword: 'Change password',
  changePasswordDetail: 'Your other devices will be signed out',
  savePassword: 'Save password',
  passwordSaved: 'Password changed',
  notifications: 'Notifications',
  notificationsHint: 'Push messages to your phone. Your activity list is kept either way.',
  taste: 'Your taste',
  tasteDetail: 'What your results have learned',
  credits: 'Data credits',
  creditsDetail: 'Where places and maps come from',
  privacy: 'Privacy policy',
  signOut: 'Sign out',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteConfirm: 'Delete for good',
  deleteDetail: {
    seeker:
      "Your ratings, comments, photos, messages and commutes are removed, and you leave your tribes. Searches that you own are archived, so hand over any that others still need. A payment keeps its amount, date and reference. This can't be undone.",
    agent:
      "Your listings and photos are removed, and their viewings and offers are cancelled. This can't be undone.",
    concierge: "Your messages and photos are removed, and you lose your clients. This can't be undone.",
  } satisfies Record<Role, string>,
};
