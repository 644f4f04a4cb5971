import { and, eq, isNull } from 'drizzle-orm';
import type { Account } from '#domain/accounts/user';
import { idSchema } from '#domain/fields';
import { hasOpenRequest } from '../concierge/hiring';
import type { Db } from '../platform/database/types';
import { conflict, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { searchReaders } from '../tribes/access';
import { endSessions } from './sessions';
import { users } from './tables';
import { accountOf, changeUser, type UserRow } from './users';

/** Finds and locks an account by its id or its email address. */
async function lockNamed(tx: Db, name: string): Promise<UserRow> {
  const column = idSchema.safeParse(name).success ? users.id : users.email;
  const found = await tx
    .select()
    .from(users)
    .where(and(eq(column, name), isNull(users.deletedAt)))
    .for('no key update');
  if (found.length === 0) throw notFound('that account');
  // One may sign in with Apple, and another with a password.
  if (found.length > 1) {
    throw conflict('ambiguous', `That address has several accounts: ${found.map(({ id }) => id).join(', ')}`);
  }
  return found[0];
}

export async function makeConcierge(work: Work, email: string): Promise<Account> {
  const user = await lockNamed(work.tx, email);
  if (user.role === 'concierge') return accountOf(user);
  if (user.role === 'agent') throw conflict('is_agent', "An agent can't be a concierge");
  const [membership] = await work.tx
    .select()
    .from(searchReaders)
    .where(eq(searchReaders.userId, user.id))
    .limit(1);
  if (membership) {
    throw conflict(
      'in_tribe',
      "A concierge can't be in a tribe. They must leave their searches or use another account",
    );
  }
  if (await hasOpenRequest(work.tx, user.id)) {
    throw conflict('is_client', 'They have an open concierge request of their own, which must end first');
  }
  await endSessions(work, user.id);
  return accountOf(await changeUser(work.tx, user.id, { role: 'concierge' }));
}

export async function suspendAccount(work: Work, name: string): Promise<Account> {
  const user = await lockNamed(work.tx, name);
  if (!user.suspendedAt) {
    await changeUser(work.tx, user.id, { suspendedAt: new Date().toISOString() });
    await endSessions(work, user.id);
    await work.raise('account.suspended', { userId: user.id, role: user.role });
  }
  return accountOf(user);
}

export async function restoreAccount({ tx }: Work, name: string): Promise<Account> {
  const { id } = await lockNamed(tx, name);
  return accountOf(await changeUser(tx, id, { suspendedAt: null }));
}
