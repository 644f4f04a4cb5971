import { eq, inArray, lte, sql } from 'drizzle-orm';
import { MINUTE_MS } from '#domain/time';
import type { AppContext } from '../../context';
import { NOW } from '../../platform/database/columns';
import { Refusal } from '../../platform/refusal';
import { appleGrants } from '../tables';
import type { AppleClient } from './client';

const RETRY_MINUTES = 15;
const BATCH = 20;

/** Has Apple revoke the token of each deleted account. Deleting never depends on Apple answering. */
export function revokeOnDeletion(context: AppContext, apple: AppleClient | null): void {
  const chore =
    apple && context.chores.every(RETRY_MINUTES * MINUTE_MS, (signal) => revokeDue(context, apple, signal));
  context.on('account.deleted', async (work, { userId }) => {
    const released = await work.tx
      .update(appleGrants)
      .set({ userId: null, revokeDueAt: sql`${NOW} - interval '1 second'` })
      .where(eq(appleGrants.userId, userId))
      .returning({ id: appleGrants.id });
    if (released.length > 0) work.afterCommit(() => void chore?.wake());
  });
}

async function revokeDue(context: AppContext, apple: AppleClient, signal: AbortSignal): Promise<void> {
  const claimed = await context.write(({ tx }) => {
    const due = tx
      .select({ id: appleGrants.id })
      .from(appleGrants)
      .where(lte(appleGrants.revokeDueAt, NOW))
      .orderBy(appleGrants.revokeDueAt)
      .limit(BATCH)
      .for('update', { skipLocked: true });
    return tx
      .update(appleGrants)
      .set({ revokeDueAt: sql`${NOW} + make_interval(mins => ${RETRY_MINUTES - 1})` })
      .where(inArray(appleGrants.id, due))
      .returning();
  });
  for (const { id, refreshToken } of claimed) {
    if (signal.aborted) return;
    // Apple refuses a token that is already void, and that needs no second try.
    const done = await apple.revoke(refreshToken).then(
      () => true,
      (error: unknown) => error instanceof Refusal && error.code === 'apple_refused',
    );
    if (done) await context.write(({ tx }) => tx.delete(appleGrants).where(eq(appleGrants.id, id)));
  }
}
