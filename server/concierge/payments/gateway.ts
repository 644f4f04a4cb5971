import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { OperatorError } from '../../platform/refusal';
import type { ConciergeSettings } from '../settings';
import { testCardGateway } from './testCards';

const answerSchema = z
  .object({
    status: z.enum(['succeeded', 'declined', 'pending']),
    reference: z.union([z.string(), z.number().transform(String)]).nullish(),
    url: z
      .url({ protocol: /^https?$/ })
      .nullish()
      .catch(null),
  })
  .refine(({ status, reference }) => status !== 'succeeded' || Boolean(reference));
export type GatewayAnswer = z.output<typeof answerSchema>;

/** What the operator's module exports. It moves money once per key. */
export interface GatewayModule {
  charge(order: { key: string; amountPence: number; paymentMethod?: string }): Promise<GatewayAnswer>;
  lookup(key: string): Promise<GatewayAnswer | null>;
  refund(order: { key: string; reference: string }): Promise<GatewayAnswer>;
}

/** `unknown`: the gateway has never had the key. `silent`: it failed or timed out, so money may or may not have moved. */
export type Heard = GatewayAnswer | { status: 'unknown' | 'silent' };

/** A gateway's calls, which always resolve in time. */
type Calls = { [Name in keyof GatewayModule]: (...input: Parameters<GatewayModule[Name]>) => Promise<Heard> };

export interface Gateway {
  /** Whether new charges are made with test cards. */
  test: boolean;
  timeoutMs: number;
  /** The gateway that a transfer began with. After `PAYMENTS` changes, the other kind's word on it means nothing. */
  of(transfer: { test: boolean }): Calls;
}

const noAnswer = (): Promise<Heard> => Promise.resolve({ status: 'silent' });
const OUT_OF_REACH: Calls = { charge: noAnswer, lookup: noAnswer, refund: noAnswer };

const CALLS = ['charge', 'lookup', 'refund'] as const;

async function loadModule(path: string): Promise<GatewayModule> {
  const loaded = await import(pathToFileURL(resolve(path)).href).catch((error: Error) => {
    throw new OperatorError(
      `PAYMENTS must be "test" or the path of a gateway module. ${path} did not load: ${error.message}`,
    );
  });
  const found = [loaded, loaded.default].find((one) =>
    CALLS.every((name) => typeof one?.[name] === 'function'),
  );
  if (!found) throw new OperatorError(`The gateway module ${path} must export charge, lookup and refund.`);
  return found;
}

function guarded(module: GatewayModule, log: AppContext['log'], timeoutMs: number): Calls {
  async function hear(call: keyof GatewayModule, key: string, ask: () => Promise<unknown>): Promise<Heard> {
    // A gateway's error may quote the payment method, so nothing of it is logged.
    const silent = (fault: string): Heard => {
      log.warn({ call, key, fault }, 'The payment gateway gave no usable answer');
      return { status: 'silent' };
    };
    const late = Symbol();
    let timer: NodeJS.Timeout | undefined;
    try {
      const answer = await Promise.race([
        ask(),
        new Promise((done) => (timer = setTimeout(done, timeoutMs, late))),
      ]);
      if (answer === late) return silent('timed out');
      if (answer == null && call === 'lookup') return { status: 'unknown' };
      return answerSchema.safeParse(answer).data ?? silent('malformed answer');
    } catch {
      return silent('threw');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    charge: (order) => hear('charge', order.key, () => module.charge(order)),
    lookup: (key) => hear('lookup', key, () => module.lookup(key)),
    refund: (order) => hear('refund', order.key, () => module.refund(order)),
  };
}

export async function openGateway(
  { db, log }: AppContext,
  { payments, timeoutMs }: ConciergeSettings,
): Promise<Gateway | null> {
  if (!payments) return null;
  const test = payments.toLowerCase() === 'test';
  const testCards = guarded(testCardGateway(db, { takesCards: test }), log, timeoutMs);
  const real = test ? OUT_OF_REACH : guarded(await loadModule(payments), log, timeoutMs);
  return { test, timeoutMs, of: (transfer) => (transfer.test ? testCards : real) };
}
