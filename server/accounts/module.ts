import { eq } from 'drizzle-orm';
import { accountsApi } from '#domain/accounts/api';
import type { Topic } from '../context';
import { signInWithEmail } from './emailSignIn';
import { endSessions } from './sessions';
import { sessions, users } from './tables';

export const accountsTopic: Topic = (context, route) => {
  route(accountsApi.signInWithEmail, ({ body, request }) => signInWithEmail(context, body, request.ip));
  route(accountsApi.signOut, ({ caller }) =>
    context.write((work) => endSessions(work, caller.id, eq(sessions.id, caller.sessionId))),
  );
  route(accountsApi.me, async ({ caller }) => {
    const [user] = await context.db.select().from(users).where(eq(users.id, caller.id));
    return user;
  });
};
