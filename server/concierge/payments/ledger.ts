import { eq } from 'drizzle-orm';
import { formatPence } from '#domain/money';
import { NOW } from '../../platform/database/columns';
import type { Work } from '../../platform/work';
import { joinQueue } from '../assignment';
import { moveRequest, notifyClient, saveRequest, tellFollowers } from '../changes';
import { holdRequest } from '../standing';
import type { RequestRow } from '../tables';
import type { GatewayAnswer } from './gateway';
import { isCharge, transfersOf } from './state';
import { transfers, type Transfer } from './tables';

/** Keys are counted, not random, so that a database restored from a backup asks the gateway with the same ones. */
export const nextChargeKey = (requestId: string, all: Transfer[]): string =>
  `${requestId}-charge-${all.filter(isCharge).length + 1}`;

async function oweRefund(work: Work, charge: Transfer, all: Transfer[]): Promise<void> {
  const tries = all.filter(({ refundOf }) => refundOf === charge.key);
  if (tries.some(({ status }) => status !== 'declined')) return;
  const { key, requestId, amountPence, test } = charge;
  await work.tx
    .insert(transfers)
    .values({ key: `${key}-refund-${tries.length + 1}`, refundOf: key, requestId, amountPence, test });
}

/** Notes that all the money taken for a locked request must go back. `settle` then sends it. */
export async function oweRefunds(work: Work, requestId: string): Promise<void> {
  const all = await transfersOf(work.tx, [requestId]);
  for (const one of all) if (isCharge(one) && one.status === 'succeeded') await oweRefund(work, one, all);
}

async function chargeSucceeded(
  work: Work,
  request: RequestRow,
  charge: Transfer,
  all: Transfer[],
): Promise<void> {
  const receipt = { paymentRef: charge.reference, paidAt: NOW };
  if (request.status === 'awaiting_payment') return joinQueue(work, request, receipt);
  // The request ended while the gateway was working, so the money goes straight back.
  if (!request.paymentRef) await saveRequest(work, request.id, receipt);
  await oweRefund(work, charge, all);
}

async function refundSucceeded(
  work: Work,
  request: RequestRow,
  refund: Transfer,
  all: Transfer[],
): Promise<void> {
  if (all.find(({ key }) => key === refund.refundOf)?.reference !== request.paymentRef) return;
  await moveRequest(work, request, { status: 'refunded' });
  await notifyClient(
    work,
    request,
    `Your ${formatPence(refund.amountPence)} concierge payment has been refunded`,
  );
}

/** Takes in what the gateway said of a key. Any server may, any number of times, in any order. */
export async function recordAnswer(
  work: Work,
  { key, requestId }: Transfer,
  answer: GatewayAnswer,
): Promise<void> {
  const request = await holdRequest(work.tx, requestId);
  const all = await transfersOf(work.tx, [requestId]);
  const before = all.find((one) => one.key === key);
  const { status } = answer;
  // Money that moved is always taken in, even on a key that was declined before.
  const isNews =
    before?.status === 'open' ||
    (before?.status === 'declined' && isCharge(before) && status === 'succeeded');
  if (!before || !isNews) return;
  const known = { reference: answer.reference ?? before.reference ?? '', url: answer.url ?? before.url };
  if (status === 'pending' && known.reference === before.reference && known.url === before.url) return;
  const [after] = await work.tx
    .update(transfers)
    .set(status === 'pending' ? known : { ...known, status, url: null, busyUntil: null, settledAt: NOW })
    .where(eq(transfers.key, key))
    .returning();
  if (status === 'succeeded')
    await (isCharge(after) ? chargeSucceeded : refundSucceeded)(work, request, after, all);
  await tellFollowers(work, request);
}
