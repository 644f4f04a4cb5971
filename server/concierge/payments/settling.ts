import { setTimeout as pause } from 'node:timers/promises';
import { and, asc, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { NOW } from '../../platform/database/columns';
import type { Db } from '../../platform/database/types';
import type { Gateway, Heard } from './gateway';
import { recordAnswer } from './ledger';
import { isCharge, transfersOf } from './state';
import { transfers, type Transfer } from './tables';

/** The server with a gateway to call. The gateway is never called inside a transaction. */
export interface Till {
  context: AppContext;
  gateway: Gateway;
}

const isOpen = eq(transfers.status, 'open');
const isBusy: SQL = sql`coalesce(${transfers.busyUntil} > ${NOW}, false)`;
const POLL_MS = 50;
const MAX_POLL_MS = 500;
const CHORE_BATCH = 20;

export const turnMs = ({ timeoutMs }: Gateway): number => timeoutMs + 1000;

/** Takes the turn to call the gateway with a key, unless another call has it or the key is settled. */
export async function takeTurn(db: Db, gateway: Gateway, key: string): Promise<Transfer | undefined> {
  const [taken] = await db
    .update(transfers)
    .set({ busyUntil: sql`${NOW} + make_interval(secs => ${turnMs(gateway) / 1000})`, checkAt: NOW })
    .where(and(eq(transfers.key, key), isOpen, sql`not ${isBusy}`))
    .returning();
  return taken;
}

/** Resolves when whoever has the key's turn has finished or has run out of time. False if nobody had it. */
export async function waitForTurn({ context, gateway }: Till, key: string): Promise<boolean> {
  const giveUpAt = Date.now() + turnMs(gateway);
  let waits = 0;
  while (
    Date.now() < giveUpAt &&
    (await context.db.$count(transfers, and(eq(transfers.key, key), isBusy))) > 0
  )
    await pause(Math.min(POLL_MS * ++waits, MAX_POLL_MS));
  return waits > 0;
}

async function takeIn({ context }: Till, transfer: Transfer, heard: Heard): Promise<Heard> {
  if (heard.status === 'succeeded' || heard.status === 'declined' || heard.status === 'pending')
    await context.write((work) => recordAnswer(work, transfer, heard));
  if (heard.status === 'declined' && !isCharge(transfer))
    context.log.warn({ key: transfer.key }, 'The payment gateway declined a refund');
  return heard;
}

export const lookUp = async (till: Till, transfer: Transfer): Promise<Heard> =>
  takeIn(till, transfer, await till.gateway.of(transfer).lookup(transfer.key));

/** Makes the call that a turn was taken for. With no answer, it asks whether the call got through all the same. */
export async function spendTurn(till: Till, transfer: Transfer, call: Promise<Heard>): Promise<Heard> {
  const heard = await takeIn(till, transfer, await call);
  await till.context.db
    .update(transfers)
    .set({ busyUntil: null })
    .where(and(eq(transfers.key, transfer.key), sql`${transfers.busyUntil} = ${transfer.busyUntil}`));
  return heard.status === 'silent' ? lookUp(till, transfer) : heard;
}

async function pressRefund(till: Till, refund: Transfer, reference: string): Promise<void> {
  const { status } = await lookUp(till, refund);
  if (status !== 'unknown' && status !== 'silent') return;
  const turn = await takeTurn(till.context.db, till.gateway, refund.key);
  await (turn
    ? spendTurn(till, turn, till.gateway.of(refund).refund({ key: refund.key, reference }))
    : waitForTurn(till, refund.key));
}

/** Learns what became of a request's open charge, and sends the refunds that it owes. It never charges. */
export async function settle(till: Till, requestId: string): Promise<void> {
  const read = (): Promise<Transfer[]> => transfersOf(till.context.db, [requestId]);
  let all = await read();
  const charge = all.find((one) => one.status === 'open' && isCharge(one));
  if (charge && (await lookUp(till, charge)).status === 'succeeded') all = await read();
  for (const refund of all.filter((one) => one.status === 'open' && !isCharge(one)))
    await pressRefund(till, refund, all.find(({ key }) => key === refund.refundOf)?.reference ?? '');
}

/** Settles what nobody came back for, less often as it ages. Moving `checkAt` on claims a row from other servers. */
export async function settleOverdue(till: Till, signal: AbortSignal): Promise<void> {
  const { db } = till.context;
  const backOff = sql`least(greatest((${NOW} - ${transfers.createdAt}) / 4, interval '10 seconds'), interval '1 hour')`;
  while (!signal.aborted) {
    const due = db
      .select({ key: transfers.key })
      .from(transfers)
      .where(and(isOpen, lte(transfers.checkAt, NOW)))
      .orderBy(asc(transfers.checkAt))
      .limit(CHORE_BATCH)
      .for('update', { skipLocked: true });
    const claimed = await db
      .update(transfers)
      .set({ checkAt: sql`${NOW} + ${backOff}` })
      .where(inArray(transfers.key, due))
      .returning({ requestId: transfers.requestId });
    await Promise.all(claimed.map(({ requestId }) => settle(till, requestId)));
    if (claimed.length < CHORE_BATCH) return;
  }
}
