import { and, eq, isNull } from 'drizzle-orm';
import type { Account } from '#domain/accounts/user';
import type { Db } from '../platform/database/types';
import { conflict, Refusal } from '../platform/refusal';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;

export const emailSubject = (email: string): string => `email:${email}`;

export const accountOf = (user: UserRow): Account => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  role: user.role,
  notificationsOn: user.notificationsOn,
  hasPassword: user.passwordHash !== null,
  createdAt: user.createdAt,
});

export async function findBySubject(db: Db, authSubject: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.authSubject, authSubject));
  return user;
}

const selectLiving = (db: Db, id: string) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)));

function onlyRow([user]: UserRow[]): UserRow {
  if (!user) throw new Refusal(401, 'signed_out', 'This account has been deleted');
  return user;
}

export const readUser = async (db: Db, id: string): Promise<UserRow> => onlyRow(await selectLiving(db, id));

/** The account, held against other changes to it until the commit. */
export const lockUser = async (tx: Db, id: string): Promise<UserRow> =>
  onlyRow(await selectLiving(tx, id).for('no key update'));

export async function changeUser(tx: Db, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  const user = await lockUser(tx, id);
  if (Object.keys(changes).length === 0) return user;
  return onlyRow(await tx.update(users).set(changes).where(eq(users.id, id)).returning());
}

export const isInGoodStanding = and(isNull(users.deletedAt), isNull(users.suspendedAt));

/** Refuses a closed account, and keeps an open one so until the commit. */
export async function holdAccount(tx: Db, userId: string): Promise<void> {
  const held = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isInGoodStanding))
    .for('share');
  if (held.length === 0) throw conflict('gone', 'That account has been closed');
}
