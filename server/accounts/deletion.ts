import { eq } from 'drizzle-orm';
import type { Work } from '../platform/work';
import { endSessions } from './sessions';
import { resetCodes } from './tables';
import { changeUser } from './users';

/** Empties the account's row, which stays so that payments and the like keep their reference. */
export async function deleteAccount(work: Work, userId: string): Promise<void> {
  // The name goes first, so that nothing written by the reactions below can hold it.
  const { role } = await changeUser(work.tx, userId, {
    authSubject: null,
    email: null,
    passwordHash: null,
    displayName: 'Deleted account',
    notificationsOn: false,
    deletedAt: new Date().toISOString(),
  });
  await work.tx.delete(resetCodes).where(eq(resetCodes.userId, userId));
  await endSessions(work, userId);
  await work.raise('account.deleted', { userId, role });
}
