import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatInviteCode, INVITE_ALPHABET, readInviteCode } from './invite';
import { sortShortlist } from './shortlist';
import { agreementOf, countedRatings, rentPerPerson, yetToRate } from './verdict';

const votes = (...stars: number[]) =>
  stars.map((given, seat) => ({ userId: `${seat}`, stage: 'before' as const, stars: given }));

it('sorts by rating with unrated homes last, and newest first among equals', () => {
  const items = [4, 5, 4, null].map((averageStars, day) => ({
    day,
    averageStars,
    addedAt: `2027-01-1${day}T09:00:00Z`,
  }));
  expect(sortShortlist(items, 'rating').map(({ day }) => day)).toEqual([1, 2, 0, 3]);
  expect(sortShortlist(items, 'newest').map(({ day }) => day)).toEqual([3, 2, 1, 0]);
});

it('tells a split from an agreement with the same average', () => {
  expect([votes(5, 5, 1), votes(4, 4, 3), votes(5, 3), votes(5)].map(agreementOf)).toEqual([
    'split',
    'agreed',
    'mixed',
    null,
  ]);
});

it('counts the rating after the viewing in place of the one before', () => {
  const ratings = [...votes(1, 5), { userId: '0', stage: 'after' as const, stars: 4 }];
  expect(countedRatings(ratings).map(({ stars }) => stars)).toEqual([5, 4]);
  expect(agreementOf(ratings)).toBe('agreed');
  expect(
    yetToRate(
      [
        { id: '1', displayName: 'Ben' },
        { id: '2', displayName: 'Cy' },
      ],
      ratings,
    ),
  ).toMatchObject([{ id: '2' }]);
});

it("shares a whole home's rent, but not a room's", () => {
  expect(rentPerPerson({ type: 'flat', rentPcm: 2000 }, 3)).toBe(667);
  expect(rentPerPerson({ type: 'room', rentPcm: 900 }, 3)).toBe(900);
});

it('finds the code however it is typed or pasted', () => {
  const codes = fc.string({ unit: fc.constantFrom(...INVITE_ALPHABET), minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(codes, (code) => {
      const forms = [
        code.toLowerCase(),
        ` ${formatInviteCode(code)}\n`,
        `Join us: https://homes.example/app/join/${code} (soon)`,
      ];
      expect(forms.map(readInviteCode)).toEqual([code, code, code]);
    }),
    { seed: 3 },
  );
});
