import type { accountsApi, SignedIn } from '#domain/accounts/api';
import type { BodyOf } from '#domain/endpoint';
import type { AppContext } from '../context';
import { Refusal } from '../platform/refusal';
import { hashSecret, secretMatches } from './hashing';
import { users } from './tables';
import { accountOf, emailSubject, findBySubject, lockUser } from './users';

type Credentials = BodyOf<typeof accountsApi.signInWithEmail>;

const EMAIL_TAKEN = 'That email address already has an account. Sign in instead';

const wrongCredentials = (): Refusal =>
  new Refusal(401, 'wrong_credentials', "That email address and password don't match");

async function signUp(
  context: AppContext,
  { email, password, signUp }: Required<Credentials>,
  address: string,
): Promise<SignedIn> {
  await context.throttle.spend({ key: `sign-up:${address}`, max: 200, minutes: 60 });
  const passwordHash = await hashSecret(password);
  return context.write(async (work) => {
    const [user] = await work.tx
      .insert(users)
      .values({ ...signUp, email, passwordHash, authSubject: emailSubject(email) })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal(409, 'email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });
    return { user: accountOf(user), token: await context.sessions.start(work, user) };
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
  const found = await findBySubject(context.db, emailSubject(email));
  if (!(await secretMatches(found?.passwordHash, password)) || !found) throw wrongCredentials();
  for (const allowance of allowances) await context.throttle.refund(allowance);
  return context.write(async (work) => {
    const user = await lockUser(work.tx, found.id);
    if (user.passwordHash !== found.passwordHash) throw wrongCredentials();
    return { user: accountOf(user), token: await context.sessions.start(work, user) };
  });
}

export const signInWithEmail = (
  context: AppContext,
  credentials: Credentials,
  address: string,
): Promise<SignedIn> =>
  credentials.signUp
    ? signUp(context, { ...credentials, signUp: credentials.signUp }, address)
    : signIn(context, credentials, address);
