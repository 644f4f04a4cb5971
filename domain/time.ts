import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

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
