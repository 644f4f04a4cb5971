import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { accountsApi, SignedIn } from '#domain/accounts/api';
import type { BodyOf } from '#domain/endpoint';
import type { AppContext } from '../context';
import { Refusal } from '../platform/refusal';
import { users } from './tables';

type Credentials = BodyOf<typeof accountsApi.signInWithEmail>;

const EMAIL_TAKEN = 'That email address already has an account. Sign in instead';

export const emailSubject = (email: string): string => `email:${email}`;

async function signUp(
  context: AppContext,
  { email, password, signUp }: Required<Credentials>,
  address: string,
): Promise<SignedIn> {
  await context.throttle.spend({ key: `sign-up:${address}`, max: 200, minutes: 60 });
  const passwordHash = await hash(password);
  return context.write(async (work) => {
    const [user] = await work.tx
      .insert(users)
      .values({ ...signUp, email, passwordHash, authSubject: emailSubject(email) })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal(409, 'email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });
    return { user, token: await context.sessions.start(work, user) };
  });
}

async function signIn(
  context: AppContext,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const allowances = [
    { key: `sign-in-from:${address}`, max: 100, minutes: 15 },
    { key: `sign-in:${email}`, max: 10, minutes: 15 },
  ];
  for (const allowance of allowances) await context.throttle.spend(allowance);
  const [user] = await context.db
    .select()
    .from(users)
    .where(eq(users.authSubject, emailSubject(email)));
  // Hashing for an unknown address too keeps the two refusals equally slow.
  const matches = user?.passwordHash
    ? await verify(user.passwordHash, password)
    : await hash(password).then(() => false);
  if (!matches) throw new Refusal(401, 'wrong_credentials', "That email address and password don't match");
  for (const allowance of allowances) await context.throttle.refund(allowance);
  return { user, token: await context.write((work) => context.sessions.start(work, user)) };
}

export const signInWithEmail = (
  context: AppContext,
  credentials: Credentials,
  address: string,
): Promise<SignedIn> =>
  credentials.signUp
    ? signUp(context, { ...credentials, signUp: credentials.signUp }, address)
    : signIn(context, credentials, address);
