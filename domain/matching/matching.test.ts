import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOME_TYPES } from '../listings/home';
import type { Surroundings } from '../places/facilities';
import { distanceKm, EARTH_RADIUS_KM, RADIANS } from '../places/geo';
import { TRAVEL_MODES, type Commuter } from '../searches/search';
import { commonGround, findConflict } from './commonGround';
import { commuteMinutes, destinationOf, reachKm } from './commute';
import { explainerFor, whyLeftOut } from './explain';
import { featureKey, featureKeys } from './features';
import { assess, compareStandings, type Criteria, type HomeFacts } from './formula';
import { learnTaste, type Lesson } from './learning';
import { leaningsOf, personalFit, SCALE_SIZES, SCALES, traitsOf } from './taste';

const at = (eastKm: number, northKm: number) => ({
  lat: 51.5 + northKm / EARTH_RADIUS_KM / RADIANS,
  lon: eastKm / EARTH_RADIUS_KM / RADIANS / Math.cos(51.5 * RADIANS),
});

const commuter = (
  label: string,
  maxMinutes: number,
  { lat, lon } = at(0, 0),
  mode: Commuter['mode'] = 'cycle',
): Commuter => ({
  ...{ id: label, userId: null, label, maxMinutes, mode },
  ...{ destAddress: 'Work', destLat: lat, destLon: lon, approximate: false },
});

const criteria = (changes: Partial<Criteria>): Criteria => ({
  ...{
    bbox: [-1, 51, 1, 52],
    rentMin: 500,
    rentMax: 2000,
    bedroomsMin: 0,
    propertyType: 'any',
    moveIn: null,
  },
  ...{ commuters: [], facilityPrefs: [], ignoredKinds: [], ...changes },
});

const home = (changes: Partial<HomeFacts> = {}): HomeFacts => ({
  ...{ id: 'home', ...at(0, 0), area: 'Town', rentPcm: 1500, bedrooms: 2, bathrooms: 1, type: 'flat' },
  ...{ furnished: true, features: [], availableFrom: '2027-02-01', publishedAt: null },
  ...{ surroundings: { facilities: [], uncovered: [] }, ...changes },
});

describe('the formula', () => {
  it('estimates 10 km by each mode', () => {
    const minutes = TRAVEL_MODES.map((mode) =>
      commuteMinutes(at(0, 10), commuter('Ana', 30, at(0, 0), mode)),
    );
    expect(minutes).toEqual([40, 40, 120, 30]);
  });

  it('is 50 × commuteFit + 30 × facilityFit + 20 × personalFit', () => {
    expect(assess(criteria({}), home())).toMatchObject({
      score: 90,
      fit: { commute: 1, facility: 1, personal: 0.5 },
    });
    const commuters = [commuter('Ana', 20), commuter('Ben', 20), commuter('Cy', 20, at(0, 6))];
    const facilityPrefs = [300, 299].map((maxDistanceM, i) => ({
      category: 'park' as const,
      importance: 1 + 2 * i,
      maxDistanceM,
    }));
    const surroundings: Surroundings = {
      facilities: [{ category: 'park', name: 'Green', distanceM: 300 }],
      uncovered: [],
    };
    const { fit, score } = assess(criteria({ commuters, facilityPrefs }), home({ surroundings }), 734);
    expect(fit).toEqual({ commute: 2 / 3, facility: 1 / 4, personal: 0.734 });
    expect(score).toBe(56);
  });

  it('puts 25 and 25 minutes before 12 and 44, though it costs more', () => {
    const standing = (first: number, second: number, rent: number) => {
      const commuters = [commuter('Ana', 45, at(0, first / 4)), commuter('Ben', 45, at(0, -second / 4))];
      return { ...assess(criteria({ commuters }), home()), lead: 0, rent, id: 'home' };
    };
    expect(compareStandings(standing(25, 25, 2000), standing(12, 44, 1000))).toBeLessThan(0);
  });

  it('never shows missing data as a missing facility', () => {
    const kinds = ['park', 'school', 'gym', 'station', 'hospital'] as const;
    const facilityPrefs = kinds.map((category) => ({ category, importance: 1, maxDistanceM: 800 }));
    const surroundings: Surroundings = {
      uncovered: ['park', 'school', 'gym'],
      facilities: [
        { category: 'park', name: 'Green', distanceM: 300 },
        { category: 'school', name: 'Academy', distanceM: 900 },
        { category: 'station', name: 'Halt', distanceM: 1500 },
      ],
    };
    const match = explainerFor(
      criteria({ facilityPrefs, ignoredKinds: ['gym'] }),
      null,
    )(home({ surroundings }));
    expect(match.reasons).toEqual([
      'Park 300 m',
      'No school data here',
      'No gym data here',
      'Nearest station is 1.5 km away',
      'No hospital nearby',
    ]);
    expect(match.fit.facility).toBe(1 / 4);
  });

  it('says why a home is left out, with the ends of each range included', () => {
    expect(
      whyLeftOut(criteria({ rentMin: 1500, rentMax: 1500, bedroomsMin: 2, moveIn: '2027-02-01' }), home()),
    ).toEqual([]);
    const strict = { rentMax: 1499, bedroomsMin: 3, propertyType: 'house', moveIn: '2027-01-31' } as const;
    expect(whyLeftOut(criteria({ ...strict, commuters: [commuter('Ana', 20, at(0, 8))] }), home())).toEqual([
      'Over the budget',
      'Fewer than 3 bedrooms',
      'Not a house',
      'Not available until 1 Feb 2027',
      'Too far for Ana',
    ]);
  });
});

describe('features', () => {
  it('are one however they are written', () => {
    expect(featureKeys(['Garden', 'garden ', 'private garden', 'Large south-facing Garden', '!'])).toEqual([
      'garden',
    ]);
    expect(featureKeys(['Communal garden', 'En-suite', 'Wine  Cellar', 'Café'])).toEqual([
      'shared garden',
      'en suite',
      'wine cellar',
      'cafe',
    ]);
  });

  it('keep their key when it is read again', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        (text) => featureKey(featureKey(text)) === featureKey(text),
      ),
      { seed: 1 },
    );
  });
});

describe('learning', () => {
  const market = Array.from({ length: 200 }, (_, i) =>
    home({
      rentPcm: 1000 + 10 * i,
      furnished: i % 2 === 0,
      features: ['Oven', ...(i % 7 === 0 ? ['Garden'] : [])],
    }),
  );
  const all = market.map(traitsOf);
  const [type, furnished, bedrooms, rent] = SCALES.map((scale) =>
    Array.from(
      { length: SCALE_SIZES[scale] },
      (_, value) => all.filter((one) => one[scale] === value).length,
    ),
  );
  const offer: Lesson['offer'] = {
    homes: 200,
    type,
    furnished,
    bedrooms,
    rent,
    features: [
      ['oven', 200],
      ['garden', 29],
    ],
  };
  const lessons = (...picks: number[]) => picks.map((i) => ({ traits: all[i], offer }));

  it('picks out what sets liked homes apart, not what all homes have', () => {
    const taste = learnTaste(lessons(0, 28, 70, 98, 126, 154, 196), lessons(1, 51, 101, 151, 191))!;
    expect(leaningsOf(taste).map(({ label }) => label)).toEqual(['garden', 'furnished']);
    expect(explainerFor(criteria({}), taste)(market[14]).reasons).toEqual([
      'Like homes you shortlisted: garden, furnished',
    ]);
  });

  it('learns a taste for middling rents', () => {
    const taste = learnTaste(lessons(81, 88, 95, 102, 109, 116), lessons(3, 20, 180, 197))!;
    const [cheap, middling, dear] = [10, 100, 190].map((i) => personalFit(taste, market[i]));
    expect(middling).toBeGreaterThan(800);
    expect(Math.max(cheap, dear)).toBeLessThan(500);
    expect(leaningsOf(taste)[0].label).toBe('rent of £1,800 to £2,200');
  });

  it('names the favourite type, not every type that gains from passing on another', () => {
    const learned = learnTaste(lessons(0, 28, 70), lessons(1, 51))!;
    const type = HOME_TYPES.map((one) => ({ flat: -150, house: 300, room: 80 })[one]);
    const labels = leaningsOf({ ...learned, type }).map(({ label }) => label);
    expect(labels).toEqual(expect.arrayContaining(['house', 'flat']));
    expect(labels).not.toContain('room');
  });

  it('learns from hides alone', () => {
    const taste = learnTaste([], lessons(1, 41, 81, 121, 161, 199))!;
    expect(personalFit(taste, market[101])).toBeLessThan(500);
    expect(explainerFor(criteria({}), taste)(market[100]).reasons).toEqual([
      'Unlike homes you hid: furnished',
    ]);
  });
});

describe('common ground', () => {
  it('outlines only places that suit everyone, and is empty whenever there is a conflict', () => {
    const km = fc.integer({ min: -8, max: 8 });
    const anyone = fc
      .tuple(fc.integer({ min: 5, max: 90 }), km, km, fc.constantFrom(...TRAVEL_MODES))
      .map(([limit, east, north, mode]) => commuter('Someone', limit, at(east, north), mode));
    fc.assert(
      fc.property(fc.array(anyone, { minLength: 1, maxLength: 4 }), (group) => {
        const outline = commonGround(group);
        const spareKm = outline.map((point) =>
          Math.min(
            ...group.map((one) => reachKm(one.mode, one.maxMinutes) - distanceKm(point, destinationOf(one))),
          ),
        );
        expect(spareKm.every((spare) => spare > -1e-6 && spare < 0.03)).toBe(true);
        expect(outline.length === 0).toBe(findConflict(group) !== null);
      }),
      { seed: 2 },
    );
  });

  it('names one person, or three, when no pair is to blame', () => {
    expect(findConflict([commuter('Ana', 9, at(0, 0), 'transit')])?.text).toMatch(
      /9 minutes for Ana: the shortest estimate by transit is 10/,
    );
    const trio = [
      commuter('Ana', 21),
      commuter('Ben', 21, at(10, 0)),
      commuter('Di', 120),
      commuter('Cy', 21, at(5, 8.66)),
    ];
    expect(findConflict(trio)?.commuterIds).toEqual(['Ana', 'Ben', 'Cy']);
  });
});
