import { z } from 'zod';
import { endpoint } from '../endpoint';
import { instantSchema, requiredText } from '../fields';
import { userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long')
  .pipe(z.email('Enter an email address such as name@example.com'));

const typedPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Keep your password to ${MAX_PASSWORD_LENGTH} characters`);

const TOO_SHORT = `Use at least ${MIN_PASSWORD_LENGTH} characters`;
export const chosenPassword = typedPassword.min(MIN_PASSWORD_LENGTH, TOO_SHORT);

const displayNameSchema = requiredText('your name', 60);

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  role: z.enum(['seeker', 'agent'], 'Choose seeker or agent'),
});

export const credentialsSchema = z.object({ email: emailSchema, password: typedPassword });

const emailSignInSchema = credentialsSchema
  .extend({ signUp: signUpSchema.optional() })
  .refine(({ password, signUp }) => !signUp || password.length >= MIN_PASSWORD_LENGTH, {
    path: ['password'],
    message: TOO_SHORT,
  });

const appleSignInSchema = z.object({
  identityToken: requiredText("Apple's identity token", 8000),
  /** The random text whose SHA-256, in hex, the app gave to Apple. */
  nonce: requiredText('the nonce', 200),
  authorizationCode: requiredText("Apple's authorization code", 1000),
  signUp: signUpSchema.optional(),
});

export const profileSchema = z.object({ displayName: displayNameSchema, notificationsOn: z.boolean() });

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: chosenPassword,
});

export const RESET_CODE = { digits: 8, minutes: 60, tries: 5 } as const;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the code')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE.digits}}$`), `Enter the ${RESET_CODE.digits} digits of the code`),
  password: chosenPassword,
});

const namedAccountSchema = z.object({
  account: requiredText("the account's email address or id", 254).toLowerCase(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.output<typeof sessionSchema>;

export const accountsApi = {
  signInWithEmail: endpoint({
    method: 'POST',
    path: '/auth/email',
    summary: 'Sign in, or create an account when `signUp` is given',
    audience: 'public',
    body: emailSignInSchema,
    response: sessionSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    audience: 'user',
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Your account',
    audience: 'user',
    response: userSchema,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, or turn notifications on or off',
    audience: 'user',
    body: profileSchema.partial(),
    response: userSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, and end your other sessions',
    audience: 'user',
    body: passwordChangeSchema,
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account and what you have written',
    audience: 'user',
  }),
  signInMethods: endpoint({
    method: 'GET',
    path: '/auth/methods',
    summary: 'Whether this server signs in with Apple, and whether it emails reset codes',
    audience: 'public',
    response: z.object({ apple: z.boolean(), resetByEmail: z.boolean() }),
  }),
  signInWithApple: endpoint({
    method: 'POST',
    path: '/auth/apple',
    summary: 'Sign in with Apple. A newcomer gets `role_needed`, and sends the same again with `signUp`',
    audience: 'public',
    body: appleSignInSchema,
    response: sessionSchema,
  }),
  requestResetCode: endpoint({
    method: 'POST',
    path: '/auth/reset-codes',
    summary: 'Email a reset code. The answer is the same whether or not the address has an account',
    audience: 'public',
    body: z.object({ email: emailSchema }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with a reset code, end every session and sign in',
    audience: 'public',
    body: passwordResetSchema,
    response: sessionSchema,
  }),
};

export const accountsAdminApi = {
  makeConcierge: endpoint({
    method: 'POST',
    path: '/admin/concierges',
    summary: 'Make a seeker a concierge. They then sign in again',
    audience: 'admin',
    body: z.object({ email: emailSchema }),
    response: userSchema,
  }),
  issueResetCode: endpoint({
    method: 'POST',
    path: '/admin/reset-codes',
    summary: 'Issue a password reset code, to pass on yourself',
    audience: 'admin',
    body: z.object({ email: emailSchema }),
    response: z.object({ code: z.string(), expiresAt: instantSchema }),
  }),
  suspend: endpoint({
    method: 'POST',
    path: '/admin/accounts/suspend',
    summary: 'Sign an account out everywhere, refuse its sign-ins and take down its listings',
    audience: 'admin',
    body: namedAccountSchema,
    response: userSchema,
  }),
  restore: endpoint({
    method: 'POST',
    path: '/admin/accounts/restore',
    summary: 'Let a suspended account sign in again',
    audience: 'admin',
    body: namedAccountSchema,
    response: userSchema,
  }),
};
