import { readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { UNKNOWN_CITY } from '#domain/places/api';
import { distanceKm, type Point } from '#domain/places/geo';
import type { Places } from '../places';
import { codePointZip, geonamesZip, osmBlock, osmFile, osmHeader, zipOf } from '../testing/files';
import { placeFolders } from '../testing/folders';
import { nearest, TRURO } from '../testing/nearby';

const HEADER = 'category,name,lat,lon,radiusM\n';

const names = (places: Places, q: string) =>
  places.suggest({ q, kind: 'destination', limit: 8 }).items.map(({ name }) => name);

// Greenwich's Airy transit circle, whose grid reference and GPS position are both well known.
const POSTCODES = codePointZip([
  ['SE108XJ', 538_880, 177_320],
  ['SE10 8AA', 538_000, 177_000],
  ['B1  1AA', 406_000, 286_000],
  ['SE10 8ZZ', 0, 0, 'E', 90],
  ['SE10 8ZY', 538_500, 177_500, 'E', 60],
]);

describe('postcodes', () => {
  it('places them exactly, in any spelling, and the rest of their district roughly', async () => {
    const { places, said } = await placeFolders({ 'any name.zip': POSTCODES }).start();
    const london = places.resolveCity('London', undefined, 'city');
    expect(
      distanceKm(places.locatePostcode('se108xj') as Point, { lat: 51.47781, lon: -0.00148 }),
    ).toBeLessThan(0.015);
    expect(places.resolveDestination('The Observatory, se10 8xj, UK', london, 'to').approximate).toBe(false);
    expect(places.locatePostcode('B1 1AA')).not.toBeNull();
    expect(['SE10 8ZZ', 'SE10 8ZY', 'SE10 9XX', 'nonsense'].map(places.locatePostcode)).toEqual([
      null,
      null,
      null,
      null,
    ]);
    expect(places.resolveDestination('SE10 8ZZ', london, 'to').approximate).toBe(true);
    expect(names(places, 'se10 8')).toEqual(['SE10 8AA', 'SE10 8XJ']);
    expect(said).toMatch(/postcodes +3\n/);
    expect(places.credits.map(({ title }) => title)).toContain('Code-Point Open');
  });

  it('takes their nations near a border', async () => {
    const zip = codePointZip([
      ['SY13 9AA', 350_000, 340_000, 'E'],
      ['SY13 9AB', 350_200, 340_000, 'W'],
    ]);
    const { places } = await placeFolders({ 'codepo_gb.zip': zip }).start();
    expect(
      ['SY13 9AA', 'SY13 9AB'].map((code) => places.nationAt(places.locatePostcode(code) as Point)),
    ).toEqual(['england', 'wales']);
  });
});

it('adds GeoNames places without doubles, Northern Ireland or a hamlet called Paris as a city', async () => {
  const zip = geonamesZip([
    ['Truro', 50.264, -5.052, 'P.PPL', 'ENG', 20_000],
    ['Testwick', 50.3, -5.2, 'P.PPL', 'ENG', 300],
    ['Paris', 53.56, -1.76, 'P.PPL'],
    ['Testmena', 54.86, -6.28, 'P.PPL', 'NIR', 30_000],
    ['Testwick Infirmary', 50.301, -5.201, 'S.HSP'],
  ]);
  const { places } = await placeFolders({ 'GB.zip': zip }).start();
  expect(names(places, 'Truro').filter((name) => name === 'Truro')).toHaveLength(1);
  expect(names(places, 'Test')).toEqual(expect.arrayContaining(['Testwick', 'Testwick Infirmary']));
  expect(places.resolveCity('Testwick', undefined, 'city').lat).toBe(50.3);
  for (const name of ['Paris', 'Testmena'])
    expect(() => places.resolveCity(name, undefined, 'city')).toThrow(UNKNOWN_CITY);
  expect(nearest(places, { lat: 50.3, lon: -5.2 }, 'hospital')).toBeUndefined();
});

describe('a facilities CSV', () => {
  it('is merged without doubles, and a park is measured to its edge', async () => {
    const rows = `${HEADER}station,Camden Town Underground Station,51.5394,-0.1427,\npark,"Round, Green",50.272,-5.051,400\ngym,,50.263,-5.051,\n`;
    const { places } = await placeFolders({ 'f.csv': rows, 'f.credit.txt': '© Testers\n' }).start();
    expect(nearest(places, TRURO, 'park')).toEqual({
      category: 'park',
      name: 'Round, Green',
      distanceM: 601,
    });
    expect(nearest(places, TRURO, 'gym')?.name).toBe('Gym');
    expect(names(places, 'Camden Town station')).toEqual(['Camden Town station']);
    expect(names(places, 'round gr')).toEqual(['Round, Green']);
    expect(places.credits.at(-1)?.notice).toBe('© Testers');
  });

  it('covers a council only where its rows lie thickly', async () => {
    const grid = Array.from(
      { length: 400 },
      (_, i) => `park,Park ${i},${55.89 + (i % 20) * 0.005},${-3.42 + Math.floor(i / 20) * 0.017},\n`,
    );
    const { places, said } = await placeFolders({
      'f.csv': `${HEADER}${grid.join('')}park,Lone Park,50.263,-5.05,\n`,
    }).start();
    expect(places.surroundingsOf({ lat: 55.95, lon: -3.19 }).uncovered).not.toContain('park');
    expect(places.surroundingsOf(TRURO).uncovered).toContain('park');
    expect(nearest(places, TRURO, 'park')?.name).toBe('Lone Park');
    expect(
      ['Edinburgh', 'Truro', 'Lincoln'].map(
        (name) => places.coverageIn(places.resolveCity(name, undefined, 'city').bbox).park,
      ),
    ).toEqual(['full', 'thin', 'none']);
    expect(said).toMatch(/parks .*covering Edinburgh\n/);
  });

  it('may come from a spreadsheet, and its bad rows are named', async () => {
    const text =
      'Our list\r\n\r\nName;Category;Longitude;Latitude\r\nCafé École;School;-5,051;50,263\r\nB;school;-5;50,2\r\nC;zoo;-5;50\r\n';
    const { places, said } = await placeFolders({ 'f.CSV': Buffer.from(text, 'latin1') }).start();
    expect(nearest(places, TRURO, 'school')).toMatchObject({ name: 'Café École', distanceM: 0 });
    expect(said).toContain('Skipped row 6: category "zoo" is not one of');
  });
});

describe('the imported data', () => {
  const GYM = `${HEADER}gym,First Gym,50.263,-5.051,\n`;
  const SHOP = osmFile({ nodes: [{ id: 1, ...TRURO, tags: { shop: 'supermarket' } }] });

  it('is imported once, again when changed, and kept when its file goes', async () => {
    const folders = placeFolders({ 'f.csv': GYM });
    const first = await folders.start();
    utimesSync(join(folders.PLACES_DIR, 'f.csv'), 1, 1);
    const touched = await folders.start();
    expect([first.said, touched.said].map((said) => said.includes('Importing'))).toEqual([true, false]);
    expect(touched.places.version).toBe(first.places.version);

    folders.put({ 'f.csv': GYM.replace('First', 'Second') });
    expect((await folders.start()).places.version).not.toBe(first.places.version);
    rmSync(folders.PLACES_DIR, { recursive: true });
    const last = await folders.start();
    expect(last.said).toContain("PLACES_DIR can't be read");
    expect(nearest(last.places, TRURO, 'gym')?.name).toBe('Second Gym');
  });

  it('stays when its files go bad', async () => {
    const folders = placeFolders({ 'f.csv': GYM, 'p.zip': POSTCODES, 'r.osm.pbf': SHOP });
    const { version } = (await folders.start()).places;
    const flipped = Buffer.from(POSTCODES.toString('latin1').replace('538880', '538881'), 'latin1');
    const cases: [string, string | Buffer, RegExp][] = [
      ['f.csv', '', /no header row/],
      ['f.csv', HEADER, /no rows/],
      ['f.csv', 'category,name,lat\ngym,A,50\n', /lacks lon/],
      ['f.csv', `${HEADER}gym,Swapped,-5.05,50.26,\n`, /1 bad row, beginning with row 2/],
      ['f.csv', `${GYM}gym,"Open,50,-5,\n`, /row 3 has a quotation mark/],
      ['p.zip', POSTCODES.subarray(0, 200), /not a complete zip/],
      ['p.zip', flipped, /damaged/],
      ['p.zip', zipOf({ 'Data/CSV/b.csv': 'hello' }), /line 1 of Data\/CSV\/b.csv/],
      ['p.zip', zipOf({ 'photo.jpg': '' }), /neither Code-Point/],
      ['r.osm.pbf', SHOP.subarray(0, -5), /cut short/],
      ['r.osm.pbf', Buffer.concat([SHOP.subarray(0, -8), Buffer.alloc(8)]), /damaged/],
      ['r.osm.pbf', '<html>Not found</html>', /not an OpenStreetMap/],
      [
        'r.osm.pbf',
        Buffer.concat([osmHeader('HistoricalInformation'), osmBlock({})]),
        /needs HistoricalInformation/,
      ],
    ];
    for (const [name, content, reason] of cases) {
      folders.put({ [name]: content });
      const { places, said } = await folders.start();
      const line = said.split('\n').find((one) => one.startsWith(`${name} was not imported`));
      expect(line).toMatch(reason);
      expect(line).toContain('earlier data stays');
      expect(places.version).toBe(version);
    }
  });

  it('survives two servers importing at once, and is made again when damaged', async () => {
    const folders = placeFolders({ 'f.csv': GYM, 'p.zip': POSTCODES });
    const [one, two] = await Promise.all([folders.start(), folders.start()]);
    expect(two.places.version).toBe(one.places.version);
    const kept = readdirSync(join(folders.DATA_DIR, 'places'));
    expect(kept).toHaveLength(2);
    writeFileSync(join(folders.DATA_DIR, 'places', kept[0]), 'damaged');
    expect((await folders.start()).places.version).toBe(one.places.version);
  });
});
