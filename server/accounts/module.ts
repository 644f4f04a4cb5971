import { eq, lt, sql } from 'drizzle-orm';
import { accountsAdminApi, accountsApi } from '#domain/accounts/api';
import { HOUR_MS } from '#domain/time';
import type { Topic } from '../context';
import { BEGAN, NOW } from '../platform/database/columns';
import { notFound } from '../platform/refusal';
import { addressOf } from '../platform/throttle';
import type { Work } from '../platform/work';
import { openApple } from './apple/client';
import { revokeOnDeletion } from './apple/revocation';
import { signInWithApple } from './apple/signIn';
import { deleteAccount } from './deletion';
import { signInWithEmail } from './emailSignIn';
import { openMail } from './mail';
import { makeConcierge, restoreAccount, suspendAccount } from './operator';
import { changePassword, emailResetCode, issueResetCode, resetPassword } from './passwords';
import { endSessions } from './sessions';
import { resetCodes, sessions, usedNonces } from './tables';
import { accountOf, changeUser, readUser } from './users';

export const accountsTopic: Topic = (context, route) => {
  const { db, write } = context;
  const apple = openApple(context.env, (problem) => context.log.warn(problem));
  const sendMail = openMail(context.env);

  route(accountsApi.signInMethods, () => ({ apple: apple !== null, resetByEmail: sendMail !== null }));
  route(accountsApi.signInWithEmail, ({ body, request }) =>
    signInWithEmail(context, body, addressOf(request)),
  );
  route(accountsApi.signInWithApple, ({ body, request }) =>
    signInWithApple(context, apple, body, addressOf(request)),
  );
  route(accountsApi.requestResetCode, ({ body, request }) =>
    emailResetCode(context, sendMail, body.email, addressOf(request)),
  );
  route(accountsApi.resetPassword, ({ body, request }) => resetPassword(context, body, addressOf(request)));
  route(accountsApi.signOut, ({ caller }) =>
    write((work) => endSessions(work, caller.id, eq(sessions.id, caller.sessionId))),
  );

  route(accountsApi.me, async ({ caller }) => accountOf(await readUser(db, caller.id)));
  route(accountsApi.updateMe, ({ caller, body }) =>
    write(({ tx }) => changeUser(tx, caller.id, body).then(accountOf)),
  );
  route(accountsApi.changePassword, ({ caller, body }) => changePassword(context, caller, body));
  route(accountsApi.deleteMe, ({ caller }) => write((work) => deleteAccount(work, caller.id)));

  route(accountsAdminApi.makeConcierge, ({ body }) => write((work) => makeConcierge(work, body.email)));
  route(accountsAdminApi.suspend, ({ body }) => write((work) => suspendAccount(work, body.account)));
  route(accountsAdminApi.restore, ({ body }) => write((work) => restoreAccount(work, body.account)));
  route(accountsAdminApi.issueResetCode, async ({ body }) => {
    const issued = await issueResetCode(context, body.email);
    if (!issued) throw notFound('an account that signs in with that address and a password');
    return issued;
  });

  revokeOnDeletion(context, apple);
  context.chores.every(HOUR_MS, () => write(sweepExpired));
};

async function sweepExpired({ tx }: Work): Promise<void> {
  await tx.delete(sessions).where(lt(sessions.expiresAt, BEGAN));
  await tx.delete(resetCodes).where(lt(resetCodes.expiresAt, NOW));
  // Tokens expire by this server's clock, which may trail the database's.
  await tx.delete(usedNonces).where(lt(usedNonces.expiresAt, sql`${NOW} - interval '1 hour'`));
}
