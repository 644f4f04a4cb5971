import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { UNKNOWN_CITY, type PlaceKind } from '#domain/places/api';
import { MAX_FACILITY_DISTANCE_M } from '#domain/places/facilities';
import { distanceKm, inBbox } from '#domain/places/geo';
import { Refusal } from '../platform/refusal';
import { assemblePlaces } from './atlas';
import { bundledData } from './bundle';
import { indexFacilities, metresToFacility } from './facilities/facilityIndex';
import { placeFolders } from './testing/folders';

const places = assemblePlaces(bundledData(), []);
const city = (text: string, id?: string) => places.resolveCity(text, id, 'city');
const destination = (text: string, within = 'London') => places.resolveDestination(text, city(within), 'to');
const suggest = (q: string, kind: PlaceKind = 'destination', near = 'London') =>
  places.suggest({ q, kind, city: near, limit: 8 });
const at = (lat: number, lon: number) => ({ lat, lon });
const CAMDEN = at(51.53974, -0.14304);
const SEED = { seed: 2027 };

describe('cities', () => {
  it.each([
    'Belfast',
    'Paris',
    'Londonderry',
    'St Peter Port',
    'Dublin',
    'Manchestr',
    '...',
    'London, Ontario',
  ])('refuses %s', (text) => {
    expect(() => city(text)).toThrow(
      expect.objectContaining({ status: 400, fields: { city: UNKNOWN_CITY } }),
    );
  });

  it.each([
    ['Hull', 'Kingston upon Hull'],
    ['Caerdydd', 'Cardiff'],
    ['  LONDON ', 'London'],
    ['London, UK', 'London'],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['St.Albans', 'St Albans'],
    ['Saint Albans', 'St Albans'],
    ['kings lynn', "King's Lynn"],
    ['Dun Eideann', 'Edinburgh'],
    ['Newcastle', 'Newcastle upon Tyne'],
  ])('takes %s for %s', (text, name) => expect(city(text).name).toBe(name));

  it('offers a choice of namesakes, and takes one by id or by its county', () => {
    expect(() => city('Richmond')).toThrow(/London, England; Richmond, North Yorkshire, England/);
    const offered = suggest('Richmond', 'city').items.find(
      ({ detail }) => detail === 'North Yorkshire, England',
    );
    expect(city('Richmond', offered?.id)).toMatchObject({ metro: 'Richmond', bbox: offered?.bbox });
    expect(city('Richmond, North Yorkshire').id).toBe(offered?.id);
    expect(city('Richmond London').metro).toBe('London');
  });

  it('takes a namesake ten times the size of the others', () => {
    expect(places.nationAt(city('Newport'))).toBe('wales');
  });

  it.each([
    ['London', [at(51.556, 0.251), at(51.546, -0.479), at(51.67, -0.03), at(51.31, -0.14)]],
    ['Manchester', [at(53.4715, -2.289), at(53.417, -2.2315)]],
    ['Edinburgh', [at(55.975, -3.17), at(55.953, -3.114)]],
    ['Camden', [at(51.556, -0.178), at(51.5175, -0.12)]],
    ['Exeter', [at(50.72, -3.49), at(50.73, -3.56)]],
  ])("%s's box covers its built-up area", (name, points) => {
    expect(points.filter((point) => !inBbox(city(name).bbox, point))).toEqual([]);
  });

  it('counts a place inside Greater London, and no other, as London', () => {
    expect(['Croydon', 'Camden', 'Watford', 'Dartford'].map((name) => city(name).metro)).toEqual([
      'London',
      'London',
      'Watford',
      'Dartford',
    ]);
  });

  it('forgives slips while typing, but offers nothing for a city abroad', () => {
    const first = (q: string) => suggest(q, 'city').items[0]?.name;
    expect(['Manchster', 'lodnon', 'Edinbrugh', 'birm', 'Kardiff'].map(first)).toEqual([
      'Manchester',
      'London',
      'Edinburgh',
      'Birmingham',
      'Cardiff',
    ]);
    expect(suggest('Belfast', 'city')).toEqual({ items: [], hint: UNKNOWN_CITY });
  });
});

describe('destinations', () => {
  it("puts the search's city first among namesakes", () => {
    expect(distanceKm(destination('clapham'), at(51.462, -0.138))).toBeLessThan(1);
    expect(suggest('clapham').items[0].detail).toContain('London');
    expect(suggest('clapham', 'destination', 'Bedford').items[0].detail).toBe('Bedford, England');
    expect(destination('Victoria Park', 'Cardiff').lon).toBeCloseTo(-3.2, 1);
  });

  it.each([
    ['U.C.L.', at(51.5246, -0.134)],
    ['lse', at(51.5144, -0.1165)],
    ['Kings Cross', at(51.531, -0.123)],
    ['Bank tube station', at(51.5133, -0.0886)],
    ['Waterloo', at(51.503, -0.113)],
    ['London Waterloo', at(51.503, -0.113)],
    ['St Thomas’ Hospital, London', at(51.499, -0.119)],
    ['Canary Wharf', at(51.505, -0.02)],
  ])('finds %s', (text, point) => {
    expect(distanceKm(destination(text), point)).toBeLessThan(0.4);
    expect(destination(text).approximate).toBe(false);
  });

  it.each(['nw18qp', 'Flat B2 1st floor, 12 Parkway, London NW1 8QP', 'Parkway, London NW1', 'NW1'])(
    'places %s only roughly without postcodes',
    (text) => {
      expect(destination(text).approximate).toBe(true);
      expect(distanceKm(destination(text), CAMDEN)).toBeLessThan(1.5);
      expect(suggest(text).items[0]).toMatchObject({ type: 'district', approximate: true });
    },
  );

  it.each([
    ['10 Downing Street, London', /without its postcode.*area.*pin/],
    ['TR1 2AB', /don't have the postcodes around TR1 2AB.*area.*pin/],
    ['BT1 5GS', /outside England, Wales and Scotland/],
    ['Belfast', /outside England, Wales and Scotland/],
    ['canary warf', /Did you mean Canary Wharf\?/],
    ['Zzyzx', /can't find that place.*pin/],
    ['Victoria Park Cardiff Bay', /can't find that place/],
  ])('says why %s cannot be placed', (text, message) => expect(() => destination(text)).toThrow(message));

  it.each([
    ['city centre', 'Manchester', at(53.481, -2.238)],
    ['central london', 'London', at(51.509, -0.126)],
    ['victoria', 'Manchester', at(53.487, -2.242)],
    ['Piccadilly station', 'Manchester', at(53.477, -2.231)],
    ['waverley', 'Edinburgh', at(55.952, -3.19)],
  ])('takes %s as people in %s mean it', (text, within, point) => {
    expect(distanceKm(destination(text, within), point)).toBeLessThan(0.5);
    expect(distanceKm(suggest(text, 'destination', within).items[0], point)).toBeLessThan(0.5);
  });

  it('lists the choices when namesakes are far apart, and offers the area named in an address', () => {
    expect(() => destination('Alexandra Park', 'Cardiff')).toThrow(
      /Choose from: .*London.*Manchester|Choose from: .*Manchester.*London/,
    );
    expect(suggest('12 Some Street, Brixton').items[0].name).toBe('Brixton');
    expect(suggest('221B Baker Street').items[0].name).toBe('Baker Street station');
  });

  it('never places a listing from a district', () => {
    expect(places.locatePostcode('NW1 8QP')).toBeNull();
    expect(places.lookUpPostcode('TR1 2AB', 'postcode')).toMatchObject({
      exact: null,
      near: { area: 'Truro' },
    });
    expect(places.lookUpPostcode('nw18qp', 'postcode')).toMatchObject({
      postcode: 'NW1 8QP',
      exact: null,
      near: { area: 'Camden Town' },
    });
  });

  it('answers any text with places or a refusal', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[a-z0-9 ,.'-]{0,12}$/),
      fc.constantFrom('constructor', '__proto__', 'the'),
    );
    fc.assert(
      fc.property(text, (typed) => {
        expect(suggest(typed).items.length).toBeLessThanOrEqual(8);
        for (const resolve of [city, destination]) {
          try {
            expect(places.nationAt(resolve(typed))).not.toBeNull();
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
        }
      }),
      { ...SEED, numRuns: 300 },
    );
  });
});

describe('nations', () => {
  it.each([
    ['Chepstow', 51.6415, -2.6755, 'wales'],
    ['Sedbury, across the Wye', 51.638, -2.654, 'england'],
    ['Berwick', 55.77, -2.004, 'england'],
    ['Coldstream', 55.65, -2.253, 'scotland'],
    ['Chester', 53.19, -2.89, 'england'],
    ['Brighton pier', 50.8153, -0.137, 'england'],
    ['the Llandudno seafront', 53.3235, -3.824, 'wales'],
    ['Portobello beach', 55.955, -3.11, 'scotland'],
    ['a houseboat on the Thames', 51.5075, -0.1, 'england'],
    ['Scilly', 49.914, -6.315, 'england'],
    ['Fair Isle', 59.535, -1.628, 'scotland'],
    ['Belfast', 54.597, -5.93, null],
    ['Rathlin', 55.293, -6.195, null],
    ['Douglas', 54.15, -4.48, null],
    ['Jersey', 49.186, -2.107, null],
    ['Calais', 50.951, 1.858, null],
    ['the North Sea', 55, 1, null],
    ['the pole', 90, 180, null],
  ])('%s', (_, lat, lon, nation) => expect(places.nationAt({ lat, lon })).toBe(nation));

  it('has every bundled place in Great Britain, under an id of its own', () => {
    const all = bundledData().layer.places;
    expect(all.filter((place) => !places.nationAt(place))).toEqual([]);
    expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
  });
});

describe('surroundings', () => {
  it('names the neighbourhood', () => {
    expect([CAMDEN, at(53.417, -2.232), at(55.975, -3.171)].map(places.areaAt)).toEqual([
      'Camden Town',
      'Didsbury',
      'Leith',
    ]);
  });

  it.each([
    ['Bromley-by-Bow', at(51.523, -0.014)],
    ['Walthamstow', at(51.584, -0.022)],
    ['Central Leeds', at(53.797, -1.546)],
    ['Angel', at(51.532, -0.106)],
    ['Borough', at(51.5055, -0.086)],
  ])('calls a home in %s by that name', (name, point) => expect(places.areaAt(point)).toBe(name));

  it('knows main parks and hospitals, but claims coverage only for stations', () => {
    const { facilities, uncovered } = places.surroundingsOf(CAMDEN);
    expect(facilities.map(({ name }) => name)).toEqual([
      "Regent's Park",
      'University College Hospital',
      'Camden Town',
    ]);
    expect(uncovered).toEqual(['school', 'park', 'hospital', 'gym', 'supermarket']);
    expect(places.coverageIn(city('London').bbox)).toMatchObject({
      station: 'full',
      park: 'thin',
      hospital: 'thin',
      school: 'none',
    });
    expect(places.coverageIn(city('Truro').bbox)).toMatchObject({ station: 'full', park: 'none' });
  });

  it('adds samples to the demo, named as such, only for kinds with no data', async () => {
    const folders = placeFolders({ 'gyms.csv': 'category,name,lat,lon\ngym,Real Gym,51.54,-0.143\n' });
    const demo = (await folders.start(true)).places;
    const samples = demo.surroundingsOf(CAMDEN).facilities.filter(({ name }) => name.startsWith('Sample '));
    expect(samples.map(({ category }) => category)).toEqual(['school', 'supermarket']);
    expect(demo.suggest({ q: 'Sample school', kind: 'destination', limit: 8 }).items).toEqual([]);
    expect(JSON.stringify((await folders.start()).places.surroundingsOf(CAMDEN))).not.toContain('Sample');
  });

  it('finds the same nearest facility as measuring to every one', () => {
    const point = fc.record({
      lat: fc.integer({ min: 55_000, max: 55_300 }).map((n) => n / 1000),
      lon: fc.integer({ min: -300, max: 300 }).map((n) => n / 1000),
    });
    const park = fc.tuple(point, fc.nat(2000), fc.boolean()).map(([{ lat, lon }, radiusM, drawn]) => ({
      ...{ category: 'park' as const, name: '', lat, lon },
      ...(drawn ? { edges: [[lon, lat, lon + 0.05, lat, lon, lat + 0.02, lon, lat]] } : { radiusM }),
    }));
    fc.assert(
      fc.property(fc.array(park, { maxLength: 40, size: 'max' }), point, (parks, home) => {
        const least = Math.min(...parks.map((one) => metresToFacility(one, home)));
        expect(indexFacilities(parks).nearest(home, MAX_FACILITY_DISTANCE_M)?.metres).toBe(
          least <= MAX_FACILITY_DISTANCE_M ? least : undefined,
        );
      }),
      { ...SEED, numRuns: 500 },
    );
  });
});
