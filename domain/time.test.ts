import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatUkTime, HOUR_MS, ukDay } from './time';

test('UK time agrees with the time zone database, above all when the clocks change', () => {
  const nearChange = fc
    .tuple(
      fc.integer({ min: 2020, max: 2060 }),
      fc.constantFrom(2, 9),
      fc.integer({ min: 24, max: 31 }),
      fc.nat(2),
      fc.constantFrom(-1, 0),
    )
    .map(([year, month, day, hour, nudge]) => new Date(Date.UTC(year, month, day) + hour * HOUR_MS + nudge));
  const any = fc.date({ min: new Date('2020-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.oneof(nearChange, any), (moment) => {
      expect(`${ukDay(moment)} ${formatUkTime(moment)}`).toBe(
        format(new TZDate(moment, 'Europe/London'), 'yyyy-MM-dd EEE d MMM, HH:mm'),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
