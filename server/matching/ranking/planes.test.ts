import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEARCH_LIMITS } from '#domain/searches/search';
import { allocateColumns, dayNumber } from './columns';
import { BLOCK, homesIn } from './masks';
import { atLeast, PLANE, PLANES_A_BLOCK, slicePlanes } from './planes';
import { OVER_BITS } from './selection';

const RANGES = {
  rent: { min: 0, max: 0xffff },
  bedrooms: { min: 0, max: 255 },
  bathrooms: { min: 0, max: 255 },
  availableDay: { min: dayNumber('0000-01-01'), max: dayNumber('9999-12-31') },
};

test.each(Object.keys(RANGES) as (keyof typeof RANGES)[])('planes compare every %s as numbers do', (fact) => {
  const values = fc.array(fc.integer(RANGES[fact]), { minLength: 1, maxLength: BLOCK, size: 'max' });
  fc.assert(
    fc.property(values, fc.nat(), fc.integer({ min: -1, max: 1 }), (homes, pick, nudge) => {
      const [columns, planes] = [allocateColumns(BLOCK), new Int32Array(PLANES_A_BLOCK)];
      columns[fact].set(homes);
      slicePlanes(columns, homes.length, planes, 0);
      const least = homes[pick % homes.length] + nudge;
      const mask = atLeast(planes, PLANE[fact], least) & (2 ** homes.length - 1);
      expect(homes.map((_, slot) => Boolean((mask >> slot) & 1))).toEqual(
        homes.map((value) => value >= least),
      );
      expect(homesIn(mask)).toBe(homes.filter((value) => value >= least).length);
    }),
    { seed: 13, numRuns: 300 },
  );
});

test('the count of people over their limit has room for every commuter', () => {
  expect(SEARCH_LIMITS.commuters).toBeLessThan(2 ** OVER_BITS);
});
