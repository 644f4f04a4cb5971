import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const UK_ZONE = 'Europe/London';

/** 01:00 GMT on the last Sunday of a month, counted from 0. */
function clocksChange(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/**
 * One in summer time, by the Summer Time Order 2002. Zone libraries ask `Intl` for offsets,
 * which a phone's JavaScript engine can't be relied on to give.
 */
function hoursAheadOfGmt(instant: string | Date): number {
  const moment = new Date(instant);
  const year = moment.getUTCFullYear();
  return Number(moment.getTime() >= clocksChange(year, 2) && moment.getTime() < clocksChange(year, 9));
}

const ukReading = (instant: string | Date): string =>
  new Date(new Date(instant).getTime() + hoursAheadOfGmt(instant) * HOUR_MS).toISOString();

/** Local noon falls on the same day in every zone. */
const spell = (day: string, pattern: string): string => format(new Date(`${day}T12:00:00`), pattern);

/** The UK calendar day of an instant, as `YYYY-MM-DD`. */
export const ukDay = (instant: string | Date = new Date()): string => ukReading(instant).slice(0, -14);

/** "14:30", on a UK clock. */
export const ukClock = (instant: string | Date): string => ukReading(instant).slice(-13, -8);

/** "Sat 6 Feb, 14:30", on a UK clock. */
export const formatUkTime = (instant: string | Date): string =>
  `${spell(ukDay(instant), 'EEE d MMM')}, ${ukClock(instant)}`;

/** "6 Feb 2027", from `YYYY-MM-DD`. */
export const formatDay = (day: string): string => spell(day, 'd MMM yyyy');

/** "Saturday 6 February", from `YYYY-MM-DD`. */
export const formatLongDay = (day: string): string => spell(day, 'EEEE d MMMM');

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
  return `${clock} ${hoursAheadOfGmt(instant) ? 'BST' : 'GMT'}`;
}

/** "Sat 6 Feb, 14:30", with the hour that repeats told apart. */
export const exactUkTime = (instant: string): string =>
  `${spell(ukDay(instant), 'EEE d MMM')}, ${exactUkClock(instant)}`;

/** "09:30", or "Sun 01:30" on another day, on the device's clock. Null when it matches the UK's. */
export function localClock(instant: string, local = new Date(instant)): string | null {
  if (local.getTimezoneOffset() === -60 * hoursAheadOfGmt(instant)) return null;
  return format(local, format(local, 'yyyy-MM-dd') === ukDay(instant) ? 'HH:mm' : 'EEE HH:mm');
}
