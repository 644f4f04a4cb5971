import { webcrypto } from 'node:crypto';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Role } from '#domain/accounts/user';
import { NOW } from '../platform/database/columns';
import { statement, type Given } from '../platform/database/statement';
import type { Db } from '../platform/database/types';
import { forbidden } from '../platform/refusal';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { sessions, users } from './tables';
import { lockUser } from './users';

const SESSION_DAYS = 180;
const TOKENS_REMEMBERED = 50_000;

export const sessionIsCurrent: SQL = gt(sessions.expiresAt, NOW);

const findCaller = statement((db, given: Given<{ sessionId: string }>) =>
  db
    .select({ id: users.id, role: users.role, displayName: users.displayName, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, given('sessionId')), sessionIsCurrent)),
);

export interface Sessions {
  /** Starts a session and returns its token. */
  start(work: Work, user: { id: string; role: Role }): Promise<string>;
  identify(token: string): Promise<Caller | null>;
}

export async function createSessions(db: Db, secret: string): Promise<Sessions> {
  const key = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Only the signature is remembered. The database says at every call whether the session still stands.
  const signed = new Map<string, string>();
  async function sessionIdOf(token: string): Promise<string | undefined> {
    if (!signed.has(token)) {
      const verified = await jwtVerify<{ sid: string }>(token, key, { algorithms: ['HS256'] }).catch(
        () => null,
      );
      if (signed.size >= TOKENS_REMEMBERED) signed.clear();
      if (verified) signed.set(token, verified.payload.sid);
    }
    return signed.get(token);
  }
  return {
    async start({ tx }, { id }) {
      // Under the lock, so that no session slips past a suspension or a deletion.
      const user = await lockUser(tx, id);
      if (user.suspendedAt)
        throw forbidden("This account is suspended. Contact this service's operator", 'suspended');
      const [session] = await tx
        .insert(sessions)
        .values({ userId: user.id, expiresAt: sql`${NOW} + make_interval(days => ${SESSION_DAYS})` })
        .returning();
      return new SignJWT({ role: user.role, sid: session.id })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(user.id)
        .setExpirationTime(new Date(session.expiresAt))
        .sign(key);
    },
    async identify(token) {
      const sessionId = await sessionIdOf(token);
      if (!sessionId) return null;
      const [caller] = await findCaller(db, { sessionId });
      return caller ?? null;
    },
  };
}

/** Ends a person's sessions, or those of them that match `only`, with their sockets and push tokens. */
export async function endSessions(work: Work, userId: string, only?: SQL): Promise<void> {
  await work.tx.delete(sessions).where(and(eq(sessions.userId, userId), only));
  work.dropEndedSockets(userId);
}
