import { asc, inArray } from 'drizzle-orm';
import type { Payment, PaymentState } from '#domain/concierge/request';
import type { Db } from '../../platform/database/types';
import type { RequestRow } from '../tables';
import { transfers, type Transfer } from './tables';

export const transfersOf = (db: Db, requestIds: string[]): Promise<Transfer[]> =>
  db
    .select()
    .from(transfers)
    .where(inArray(transfers.requestId, requestIds))
    .orderBy(asc(transfers.createdAt), asc(transfers.key));

export const isCharge = ({ refundOf }: Transfer): boolean => refundOf === null;

/** Of several tries, the one that counts: at most one was not declined. */
const standingTry = (tries: Transfer[]): Transfer | undefined =>
  tries.find(({ status }) => status !== 'declined') ?? tries.at(-1);

const REFUND_STATES = { open: 'refunding', declined: 'refund_declined', succeeded: 'refunded' } as const;

function chargeState(charge: Transfer | undefined): PaymentState {
  if (!charge) return 'unpaid';
  if (charge.status === 'open') return charge.reference === null ? 'unconfirmed' : 'pending';
  return charge.status === 'succeeded' ? 'paid' : 'declined';
}

export function paymentOf(request: RequestRow, all: Transfer[]): Payment {
  const charges = all.filter((one) => one.requestId === request.id && isCharge(one));
  const charge =
    charges.find(({ status, reference }) => status === 'succeeded' && reference === request.paymentRef) ??
    standingTry(charges);
  const refund = standingTry(all.filter(({ refundOf }) => refundOf === charge?.key));
  const state = refund ? REFUND_STATES[refund.status] : chargeState(charge);
  const refunded = refund?.status === 'succeeded' ? refund : undefined;
  return {
    state,
    url: (state === 'pending' && request.status === 'awaiting_payment' && charge?.url) || null,
    test: charge?.test ?? false,
    paidAt: request.paidAt,
    refundedAt: refunded?.settledAt ?? null,
    refundRef: refunded?.reference ?? null,
  };
}
