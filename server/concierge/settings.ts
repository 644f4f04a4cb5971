import { z } from 'zod';
import type { ConciergePackage } from '#domain/concierge/request';
import { parsePence } from '#domain/money';
import { readSettings, whole, type Environment } from '../platform/settings';

const PRICE = 'must be an amount from £1 to £100,000, such as 299 or 299.50';

const price = (pounds: string): z.ZodType<number> =>
  z
    .string()
    .default(pounds)
    .transform(parsePence)
    .pipe(z.number(PRICE).min(100, PRICE).max(10_000_000, PRICE));

const schema = z.object({
  CONCIERGE_CITIES: z.string().default('London'),
  CONCIERGE_PRICE_SEARCH_ONLY: price('299'),
  CONCIERGE_PRICE_FULL: price('899'),
  PAYMENTS: z.string().optional(),
  PAYMENT_TIMEOUT_MS: whole(50, 60_000).default(8000),
});

export interface ConciergeSettings {
  servedCities: string[];
  pricesPence: Record<ConciergePackage, number>;
  /** `test`, or the path of the operator's gateway module. */
  payments: string | undefined;
  timeoutMs: number;
}

export function conciergeSettings(env: Environment, demo: boolean): ConciergeSettings {
  const read = readSettings(schema, env);
  return {
    servedCities: read.CONCIERGE_CITIES.split(',')
      .map((city) => city.trim())
      .filter(Boolean),
    pricesPence: { search_only: read.CONCIERGE_PRICE_SEARCH_ONLY, full: read.CONCIERGE_PRICE_FULL },
    // The demo pays for its sample clients, so it must never reach a real gateway.
    payments: demo ? 'test' : read.PAYMENTS,
    timeoutMs: read.PAYMENT_TIMEOUT_MS,
  };
}
