import { z } from 'zod';
import { endpoint } from '../endpoint';
import { requiredText } from '../fields';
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
export const newPasswordSchema = typedPassword.min(MIN_PASSWORD_LENGTH, TOO_SHORT);

export const signUpSchema = z.object({
  displayName: requiredText('your name', 60),
  role: z.enum(['seeker', 'agent'], 'Choose seeker or agent'),
});

export const emailSignInSchema = z
  .object({ email: emailSchema, password: typedPassword, signUp: signUpSchema.optional() })
  .refine(({ password, signUp }) => !signUp || password.length >= MIN_PASSWORD_LENGTH, {
    path: ['password'],
    message: TOO_SHORT,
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
};
