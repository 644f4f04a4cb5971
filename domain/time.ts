import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const UK_ZONE = 'Europe/London';

const inUk = (instant: string | Date): TZDate => new TZDate(new Date(instant), UK_ZONE);

/** The UK calendar day of an instant, as `YYYY-MM-DD`. */
export const ukDay = (instant: string | Date = new Date()): string => format(inUk(instant), 'yyyy-MM-dd');

/** "14:30", on a UK clock. */
export const ukClock = (instant: string | Date): string => format(inUk(instant), 'HH:mm');

/** "Sat 6 Feb, 14:30", on a UK clock. */
export const formatUkTime = (instant: string | Date): string => format(inUk(instant), 'EEE d MMM, HH:mm');

/** "6 Feb 2027", from `YYYY-MM-DD`. */
export const formatDay = (day: string): string => format(new TZDate(`${day}T12:00:00Z`, 'UTC'), 'd MMM yyyy');

/** "Saturday 6 February", from `YYYY-MM-DD`. */
export const formatLongDay = (day: string): string =>
  format(new TZDate(`${day}T12:00:00Z`, 'UTC'), 'EEEE d MMMM');

export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/**
 * The moments at which a UK clock reads `clock` ("14:30") on `day`: none in the hour that
 * is skipped in spring, and two in the hour that repeats in autumn.
 */
export function ukInstants(day: string, clock: string): string[] {
  const asGmt = Date.parse(`${day}T${clock}:00Z`);
  if (Number.isNaN(asGmt)) return [];
  return [asGmt - HOUR_MS, asGmt]
    .map((moment) => new Date(moment).toISOString())
    .filter((instant) => ukDay(instant) === day && ukClock(instant) === clock);
}

/** When a UK day begins. Clocks never change at midnight. */
export const ukMidnight = (day: string): string => ukInstants(day, '00:00')[0];

/** "14:30", or "01:30 BST" in the hour that repeats when the clocks go back. */
export function exactUkClock(instant: string): string {
  const clock = ukClock(instant);
  if (ukInstants(ukDay(instant), clock).length < 2) return clock;
  return `${clock} ${inUk(instant).getTimezoneOffset() === 0 ? 'GMT' : 'BST'}`;
}

/** "Sat 6 Feb, 14:30", with the hour that repeats told apart. */
export const exactUkTime = (instant: string): string =>
  `${format(inUk(instant), 'EEE d MMM')}, ${exactUkClock(instant)}`;

/** "09:30", or "Sun 01:30" on another day, on the device's clock or that of `zone`. Null when it matches the UK's. */
export function localClock(instant: string, zone?: string): string | null {
  const local = zone ? new TZDate(new Date(instant), zone) : new Date(instant);
  if (local.getTimezoneOffset() === inUk(instant).getTimezoneOffset()) return null;
  return format(local, format(local, 'yyyy-MM-dd') === ukDay(instant) ? 'HH:mm' : 'EEE HH:mm');
}
