import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { RESET_CODE, type accountsApi, type SignedIn } from '#domain/accounts/api';
import type { BodyOf } from '#domain/endpoint';
import type { AppContext } from '../context';
import { NOW } from '../platform/database/columns';
import { conflict, invalid, type Refusal } from '../platform/refusal';
import type { Caller } from '../platform/route';
import { hashSecret, secretMatches } from './hashing';
import type { SendMail } from './mail';
import { endSessions } from './sessions';
import { resetCodes, sessions, users } from './tables';
import { accountOf, changeUser, emailSubject, findBySubject, lockUser, readUser } from './users';

const wrongPassword = (): Refusal =>
  invalid('currentPassword', "That isn't your current password", 'wrong_password');
const wrongCode = (): Refusal => invalid('code', 'That code is wrong or has expired', 'wrong_code');

export async function changePassword(
  context: AppContext,
  caller: Caller,
  { currentPassword, newPassword }: BodyOf<typeof accountsApi.changePassword>,
): Promise<void> {
  await context.throttle.spend({ key: `change-password:${caller.id}`, max: 10, minutes: 15 });
  const before = await readUser(context.db, caller.id);
  if (!before.passwordHash) throw conflict('no_password', 'You sign in with Apple, so you have no password');
  if (!(await secretMatches(before.passwordHash, currentPassword))) throw wrongPassword();
  const passwordHash = await hashSecret(newPassword);
  await context.write(async (work) => {
    if ((await lockUser(work.tx, caller.id)).passwordHash !== before.passwordHash) throw wrongPassword();
    await changeUser(work.tx, caller.id, { passwordHash });
    await work.tx.delete(resetCodes).where(eq(resetCodes.userId, caller.id));
    await endSessions(work, caller.id, ne(sessions.id, caller.sessionId));
  });
}

/** Replaces any earlier code. Null when no account signs in with this address and a password. */
export async function issueResetCode(
  context: AppContext,
  email: string,
): Promise<{ code: string; expiresAt: string } | null> {
  const code = String(randomInt(10 ** RESET_CODE.digits)).padStart(RESET_CODE.digits, '0');
  const fresh = {
    codeHash: await hashSecret(code),
    tries: 0,
    expiresAt: sql`${NOW} + make_interval(mins => ${RESET_CODE.minutes})`,
  };
  return context.write(async ({ tx }) => {
    const user = await findBySubject(tx, emailSubject(email));
    if (!user) return null;
    const [{ expiresAt }] = await tx
      .insert(resetCodes)
      .values({ userId: user.id, ...fresh })
      .onConflictDoUpdate({ target: resetCodes.userId, set: fresh })
      .returning();
    return { code, expiresAt };
  });
}

export async function emailResetCode(
  context: AppContext,
  sendMail: SendMail | null,
  email: string,
  address: string,
): Promise<void> {
  if (!sendMail) throw conflict('no_mail', "This service doesn't send email. Ask its operator for a code");
  await context.throttle.spend({ key: `reset-code-from:${address}`, max: 30, minutes: 60 });
  await context.throttle.spend({ key: `reset-code:${email}`, max: 3, minutes: 60 });
  const issued = await issueResetCode(context, email);
  if (!issued) return;
  const text = [
    `Your code is ${issued.code}`,
    `Enter it in Rental Search within ${RESET_CODE.minutes} minutes to choose a new password.`,
    "If you didn't ask for it, ignore this message. Your password has not changed.",
  ].join('\n\n');
  // Not awaited: the wait would show which addresses have accounts. The error's text may quote the address.
  sendMail({ to: email, subject: 'Your Rental Search password reset code', text }).catch(({ code }) =>
    context.log.error({ code }, 'A reset code could not be emailed. Check SMTP_URL and MAIL_FROM'),
  );
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: BodyOf<typeof accountsApi.resetPassword>,
  address: string,
): Promise<SignedIn> {
  await context.throttle.spend({ key: `reset-from:${address}`, max: 100, minutes: 15 });
  // The try is counted before the code is checked, so guesses sent together cannot pass the limit.
  const [issued] = await context.write(({ tx }) =>
    tx
      .update(resetCodes)
      .set({ tries: sql`${resetCodes.tries} + 1` })
      .from(users)
      .where(
        and(
          eq(users.id, resetCodes.userId),
          eq(users.authSubject, emailSubject(email)),
          lt(resetCodes.tries, RESET_CODE.tries),
          gt(resetCodes.expiresAt, NOW),
        ),
      )
      .returning({ userId: resetCodes.userId, codeHash: resetCodes.codeHash }),
  );
  if (!(await secretMatches(issued?.codeHash, code))) throw wrongCode();
  const passwordHash = await hashSecret(password);
  return context.write(async (work) => {
    const user = await changeUser(work.tx, issued.userId, { passwordHash });
    const spent = await work.tx
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, user.id), eq(resetCodes.codeHash, issued.codeHash)))
      .returning();
    if (spent.length === 0) throw wrongCode();
    await endSessions(work, user.id);
    return { user: accountOf(user), token: await context.sessions.start(work, user) };
  });
}
