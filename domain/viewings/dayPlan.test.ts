import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TRAVEL_MODES } from '../searches/search';
import { exactUkTime, localClock, MINUTE_MS, ukInstants } from '../time';
import { clash, planDay, travelMinutes, type DayBrief, type DayHome } from './dayPlan';
import { VIEWING_LIMITS, VIEWING_MINUTES } from './viewing';

const START = Date.parse('2027-02-06T09:00:00Z');
const after = (minutes: number): number => START + minutes * MINUTE_MS;
const VIEWING_MS = VIEWING_MINUTES * MINUTE_MS;

const place = {
  lat: fc.integer({ min: 5145, max: 5158 }).map((n) => n / 100),
  lon: fc.integer({ min: -25, max: 5 }).map((n) => n / 100),
};
const anyTime = fc.integer({ min: -4, max: 40 }).map((quarters) => after(quarters * 15));
const anyBrief = (maxLength: number): fc.Arbitrary<DayBrief> =>
  fc.record({
    homes: fc
      .array(fc.record({ ...place, slots: fc.array(anyTime, { maxLength: 4 }) }), { maxLength, size: 'max' })
      .map((homes) => homes.map((home, index) => ({ ...home, id: `${index}` }))),
    from: fc.nat(60).map(after),
    until: fc.integer({ min: 60, max: 540 }).map(after),
    mode: fc.constantFrom(...TRAVEL_MODES),
    busy: fc.array(fc.record({ ...place, at: anyTime }), { maxLength: 2 }),
  });

const inHours = ({ from, until }: DayBrief, at: number): boolean => at >= from && at + VIEWING_MS <= until;

/** Tries every order, and gives the most homes that fit with the soonest last start. */
function byBruteForce(
  brief: DayBrief,
  left: DayHome[],
  last?: DayHome & { at: number },
): [homes: number, lastAt: number] {
  const grid = Array.from({ length: 109 }, (_, index) => after(index * 5));
  const outcomes = left.flatMap((home): [number, number][] => {
    const slots = home.slots.filter((at) => inHours(brief, at)).sort((a, b) => a - b);
    const at = (slots.length > 0 ? slots : grid).find(
      (time) =>
        inHours(brief, time) &&
        (!last || time > last.at) &&
        ![...brief.busy, ...(last ? [last] : [])].some((other) =>
          clash({ ...home, at: time }, other, brief.mode),
        ),
    );
    if (at === undefined) return [];
    const [count, lastAt] = byBruteForce(
      brief,
      left.filter((other) => other !== home),
      { ...home, at },
    );
    return [[count + 1, lastAt]];
  });
  return outcomes.sort((a, b) => b[0] - a[0] || a[1] - b[1])[0] ?? [0, last?.at ?? 0];
}

describe('a viewing day', () => {
  test('keeps to the hours, the slots, the diary and the time it takes to travel', () => {
    fc.assert(
      fc.property(anyBrief(VIEWING_LIMITS.homesInDay), (brief) => {
        const stops = planDay(brief);
        expect(new Set(stops.map(({ id }) => id)).size).toBe(stops.length);
        for (const [index, stop] of stops.entries()) {
          const slots = brief.homes[Number(stop.id)].slots.filter((at) => inHours(brief, at));
          expect(inHours(brief, stop.at)).toBe(true);
          if (slots.length > 0) expect(slots).toContain(stop.at);
          expect(brief.busy.filter((other) => clash(stop, other, brief.mode))).toEqual([]);
          if (index > 0)
            expect(stop.at - stops[index - 1].at).toBeGreaterThanOrEqual(
              VIEWING_MS + travelMinutes(stops[index - 1], stop, brief.mode) * MINUTE_MS,
            );
        }
      }),
      { seed: 5, numRuns: 200 },
    );
  });

  test('fits as many homes, and ends as early, as trying every order', () => {
    fc.assert(
      fc.property(anyBrief(5), (brief) => {
        const stops = planDay(brief);
        expect([stops.length, stops.at(-1)?.at ?? 0]).toEqual(byBruteForce(brief, brief.homes));
      }),
      { seed: 5, numRuns: 150 },
    );
  });

  test('goes along a line of homes in order, and moves them up against a late slot', () => {
    const home = (id: string, lat: number, slots: number[] = []): DayHome => ({ id, lat, lon: -0.1, slots });
    const homes = [home('middle', 51.52), home('north', 51.54, [after(360)]), home('south', 51.5)];
    expect(travelMinutes(homes[2], homes[0], 'transit')).toBe(17);
    const stops = planDay({ homes, from: START, until: after(540), mode: 'transit', busy: [] });
    expect(stops.map(({ id, at }) => [id, at])).toEqual([
      ['south', after(260)],
      ['middle', after(310)],
      ['north', after(360)],
    ]);
  });
});

describe('the nights that the clocks change', () => {
  test('in spring, an hour does not exist', () => {
    expect(ukInstants('2027-03-28', '00:30')).toEqual(['2027-03-28T00:30:00.000Z']);
    expect(ukInstants('2027-03-28', '01:30')).toEqual([]);
    expect(ukInstants('2027-03-28', '02:30')).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  test('in autumn, the hour that repeats is told apart, here and abroad', () => {
    const times = ukInstants('2027-10-31', '01:30');
    expect(times).toEqual(['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z']);
    expect(times.map(exactUkTime)).toEqual(['Sun 31 Oct, 01:30 BST', 'Sun 31 Oct, 01:30 GMT']);
    expect(times.map((time) => localClock(time, new TZDate(time, 'America/New_York')))).toEqual([
      'Sat 20:30',
      'Sat 21:30',
    ]);
    expect(times.map((time) => localClock(time, new TZDate(time, 'Asia/Kolkata')))).toEqual([
      '06:00',
      '07:00',
    ]);
    expect(times.map((time) => localClock(time, new TZDate(time, 'Atlantic/Reykjavik')))).toEqual([
      '00:30',
      null,
    ]);
    expect(times.map((time) => localClock(time, new TZDate(time, 'Europe/Dublin')))).toEqual([null, null]);
  });
});
