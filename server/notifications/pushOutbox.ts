import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Expo, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { sessionIsCurrent } from '../accounts/sessions';
import { sessions, users } from '../accounts/tables';
import { NOW } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { stillTheirs } from './activityList';
import { activity, pushTickets, pushTokens } from './tables';

const BATCH = 100;
/** The waits double from a minute, so the last try is about an hour after the first. */
const MAX_ATTEMPTS = 7;
/** Expo suggests reading receipts after 15 minutes, and keeps them for a day. */
const RECEIPT_WAIT = sql`interval '15 minutes'`;
const RECEIPT_LIFE = sql`interval '1 day'`;

const errorOf = (answer: ExpoPushTicket | ExpoPushReceipt | undefined): string | undefined =>
  answer?.status === 'error' ? answer.details?.error : undefined;

async function dropTokens(db: Db, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db.delete(pushTokens).where(inArray(pushTokens.token, tokens));
}

/** Claiming moves an entry's time on, so no other server takes it, and a crash or failure only delays it. */
async function claimEntries(db: Db): Promise<string[]> {
  const due = db
    .select({ id: activity.id })
    .from(activity)
    .where(lte(activity.pushDueAt, NOW))
    .orderBy(activity.pushDueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(activity)
    .set({
      pushAttempts: sql`${activity.pushAttempts} + 1`,
      pushDueAt: sql`case when ${activity.pushAttempts} + 1 < ${MAX_ATTEMPTS}
        then ${NOW} + interval '1 minute' * power(2, ${activity.pushAttempts}) end`,
    })
    .where(sql`${activity.id} = any(array${due})`)
    .returning({ id: activity.id });
  return claimed.map(({ id }) => id);
}

async function noteTickets(db: Db, sent: { token: string; ticket: ExpoPushTicket }[]): Promise<void> {
  await dropTokens(
    db,
    sent.filter(({ ticket }) => errorOf(ticket) === 'DeviceNotRegistered').map(({ token }) => token),
  );
  const checkAt = sql`${NOW} + ${RECEIPT_WAIT}`;
  const accepted = sent.flatMap(({ token, ticket }) =>
    ticket.status === 'ok' ? [{ id: ticket.id, token, checkAt }] : [],
  );
  if (accepted.length > 0) await db.insert(pushTickets).values(accepted).onConflictDoNothing();
}

/** Pushes one batch of due entries to whoever may still read them. False when none was due. */
export async function pushDueEntries(db: Db, connect: () => Promise<Expo>): Promise<boolean> {
  const ids = await claimEntries(db);
  if (ids.length === 0) return false;
  const deliveries = await db
    .select({ id: activity.id, text: activity.text, link: activity.link, token: pushTokens.token })
    .from(activity)
    .innerJoin(users, and(eq(users.id, activity.userId), users.notificationsOn))
    .innerJoin(sessions, and(eq(sessions.userId, users.id), sessionIsCurrent))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .where(and(inArray(activity.id, ids), stillTheirs))
    .orderBy(activity.createdAt);
  const unsent = new Set(deliveries);
  try {
    for (let start = 0; start < deliveries.length; start += BATCH) {
      const chunk = deliveries.slice(start, start + BATCH);
      const tickets = await (
        await connect()
      ).sendPushNotificationsAsync(
        chunk.map(({ id, token, text, link }) => ({
          to: token,
          body: text,
          sound: 'default',
          data: { id, link },
        })),
      );
      chunk.forEach(
        (delivery, index) => errorOf(tickets[index]) === 'MessageRateExceeded' || unsent.delete(delivery),
      );
      await noteTickets(
        db,
        chunk.map(({ token }, index) => ({ token, ticket: tickets[index] })),
      );
    }
  } finally {
    const again = new Set([...unsent].map(({ id }) => id));
    await db
      .update(activity)
      .set({ pushDueAt: null })
      .where(
        inArray(
          activity.id,
          ids.filter((id) => !again.has(id)),
        ),
      );
  }
  return true;
}

/** Reads one batch of receipts and drops the tokens of devices that have gone. False when none was due. */
export async function readDueReceipts(db: Db, connect: () => Promise<Expo>): Promise<boolean> {
  await db.delete(pushTickets).where(lte(pushTickets.createdAt, sql`${NOW} - ${RECEIPT_LIFE}`));
  const due = db
    .select({ id: pushTickets.id })
    .from(pushTickets)
    .where(lte(pushTickets.checkAt, NOW))
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const tickets = await db
    .update(pushTickets)
    .set({ checkAt: sql`${NOW} + ${RECEIPT_WAIT}` })
    .where(sql`${pushTickets.id} = any(array${due})`)
    .returning();
  if (tickets.length === 0) return false;
  const receipts = await (await connect()).getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
  await dropTokens(
    db,
    tickets.filter(({ id }) => errorOf(receipts[id]) === 'DeviceNotRegistered').map(({ token }) => token),
  );
  await db.delete(pushTickets).where(inArray(pushTickets.id, Object.keys(receipts)));
  return true;
}
