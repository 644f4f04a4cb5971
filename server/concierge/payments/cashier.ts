import { setTimeout as pause } from 'node:timers/promises';
import type { ConciergeTerms } from '#domain/concierge/api';
import type { AppContext } from '../../context';
import { loggable } from '../../platform/failures';
import type { ConciergeSettings } from '../settings';
import { openGateway } from './gateway';
import { paymentsOff, payOnce, type Payer } from './paying';
import { settle, settleOverdue } from './settling';

const CHORE_MS = 10_000;
const READ_WAIT_MS = 2000;

/** All that the rest of the topic knows of the gateway. */
export interface Cashier {
  mode: ConciergeTerms['payments'];
  pay(payer: Payer): Promise<void>;
  /** Settles a request's open charge and sends its refunds. What is left over falls to the chore. */
  settle(requestId: string): Promise<void>;
  /** As `settle`, but a slow gateway does not hold the caller up. */
  settleBriefly(requestId: string): Promise<void>;
}

export async function openCashier(context: AppContext, settings: ConciergeSettings): Promise<Cashier> {
  const gateway = await openGateway(context, settings);
  if (!gateway) {
    const nothing = (): Promise<void> => Promise.resolve();
    return { mode: 'off', pay: () => Promise.reject(paymentsOff()), settle: nothing, settleBriefly: nothing };
  }
  const till = { context, gateway };
  context.chores.every(CHORE_MS, (signal) => settleOverdue(till, signal));
  return {
    mode: gateway.test ? 'test' : 'gateway',
    pay: (payer) => payOnce(till, payer),
    settle: (requestId) => settle(till, requestId),
    settleBriefly: (requestId) =>
      Promise.race([
        settle(till, requestId).catch((error: unknown) =>
          context.log.warn({ failure: loggable(error) }, 'A payment could not be settled'),
        ),
        pause(READ_WAIT_MS, undefined, { ref: false }),
      ]),
  };
}
