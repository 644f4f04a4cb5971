import { and, eq, inArray, sql } from 'drizzle-orm';
import { isOpen } from '#domain/concierge/request';
import { NOW } from '../../platform/database/columns';
import type { Db } from '../../platform/database/types';
import { conflict, invalid, Refusal } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { lockRequest, requestEnded } from '../standing';
import { conciergeRequests } from '../tables';
import { nextChargeKey } from './ledger';
import { lookUp, settle, takeTurn, turnMs, spendTurn, waitForTurn, type Till } from './settling';
import { isCharge, transfersOf } from './state';
import { transfers, type Transfer } from './tables';

export interface Payer {
  requestId: string;
  userId: string;
  /** Goes to the gateway and nowhere else. */
  paymentMethod?: string;
}

export const paymentsOff = (): Refusal =>
  conflict('payments_off', "Payments aren't set up on this server, so no money can be taken or returned");

const unconfirmed = (): Refusal =>
  new Refusal(
    503,
    'payment_unconfirmed',
    "We couldn't confirm the payment yet. It is safe to try again: you won't be charged twice",
  );

/** Declines allowed in an hour: enough for anyone's wallet, and too few to test stolen cards with. */
const MAX_DECLINES = 10;

async function limitDeclines(tx: Db, userId: string): Promise<void> {
  const theirs = tx
    .select({ id: conciergeRequests.id })
    .from(conciergeRequests)
    .where(eq(conciergeRequests.userId, userId));
  const lately = sql`${transfers.settledAt} > ${NOW} - interval '1 hour'`;
  const declines = await tx.$count(
    transfers,
    and(inArray(transfers.requestId, theirs), eq(transfers.status, 'declined'), lately),
  );
  if (declines >= MAX_DECLINES)
    throw new Refusal(429, 'too_many_attempts', 'Too many cards have been declined. Try again in an hour');
}

type Step = { next: 'done' } | { next: 'charge' | 'look up'; charge: Transfer };

/** Decides under the request's lock. An open key is sent again only once `lookedUp`, and a new one only when none is open. */
async function nextStep(
  work: Work,
  { context, gateway }: Till,
  payer: Payer,
  lookedUp?: string,
): Promise<Step> {
  const { id, status, amountPence } = await lockRequest(work.tx, payer.requestId, payer.userId, {
    as: ['client'],
  });
  if (!isOpen(status) && status !== 'completed') throw requestEnded();
  if (status !== 'awaiting_payment') return { next: 'done' };
  const all = await transfersOf(work.tx, [id]);
  let charge = all.find((one) => one.status === 'open' && isCharge(one));
  if (charge && charge.key !== lookedUp) return { next: 'look up', charge };
  if (gateway.test && !payer.paymentMethod) throw invalid('paymentMethod', 'Enter a test card number');
  if (!charge && context.settings.RATE_LIMITS === 'on') await limitDeclines(work.tx, payer.userId);
  if (!charge)
    [charge] = await work.tx
      .insert(transfers)
      .values({ key: nextChargeKey(id, all), requestId: id, amountPence, test: gateway.test })
      .returning();
  const turn = await takeTurn(work.tx, gateway, charge.key);
  return turn ? { next: 'charge', charge: turn } : { next: 'look up', charge };
}

async function sendCharge(till: Till, charge: Transfer, { requestId, paymentMethod }: Payer): Promise<void> {
  const order = { key: charge.key, amountPence: charge.amountPence, ...(paymentMethod && { paymentMethod }) };
  const { status } = await spendTurn(till, charge, till.gateway.of(charge).charge(order));
  if (status === 'declined')
    throw new Refusal(
      402,
      'card_declined',
      'Your card was declined and nothing was charged. Try another card',
    );
  if (status === 'silent' || status === 'unknown') throw unconfirmed();
  // The request may have been cancelled meanwhile, in which case a refund is now owed.
  if (status === 'succeeded') await settle(till, requestId);
}

/** Resolves once the request is paid, or the gateway is waiting for the card or the bank. */
export async function payOnce(till: Till, payer: Payer): Promise<void> {
  const giveUpAt = Date.now() + 2 * turnMs(till.gateway);
  let lookedUp: string | undefined;
  for (;;) {
    const step = await till.context.write((work) => nextStep(work, till, payer, lookedUp));
    if (step.next === 'done') return;
    if (step.next === 'charge') return sendCharge(till, step.charge, payer);
    if (Date.now() > giveUpAt) throw unconfirmed();
    const heard = await lookUp(till, step.charge);
    const waited = await waitForTurn(till, step.charge.key);
    // If the answer that held the gateway's page was lost, sending the same key again fetches it.
    if (heard.status === 'pending' && !waited && (payer.paymentMethod || heard.url || step.charge.url))
      return;
    lookedUp = waited ? undefined : step.charge.key;
  }
}
