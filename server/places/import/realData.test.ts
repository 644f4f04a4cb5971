import { existsSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { UNKNOWN_CITY } from '#domain/places/api';
import { FACILITY_CATEGORIES } from '#domain/places/facilities';
import { distanceKm } from '#domain/places/geo';
import { CAMDEN } from '../../testing/scenes';
import { placeFolders } from '../testing/folders';

const REAL = process.env.REAL_DATA_DIR ?? '';
const lacks = (folder: string) => !REAL || !existsSync(join(REAL, folder));

describe('real open data (skipped unless REAL_DATA_DIR holds it)', () => {
  const startWith = (...paths: string[]) => {
    const folders = placeFolders();
    for (const path of paths) symlinkSync(join(REAL, path), join(folders.PLACES_DIR, path.split('/')[1]));
    return folders.start();
  };

  it.skipIf(lacks('opendata'))('places NW1 8QP, with a real facility of each kind', async () => {
    const { places } = await startWith(
      'opendata/codepo_gb.zip',
      'opendata/GB.zip',
      'opendata/facilities.csv',
    );
    const london = places.resolveCity('London', undefined, 'city');
    expect(distanceKm(places.resolveDestination('nw18qp', london, 'to'), CAMDEN)).toBeLessThan(0.01);
    expect(places.surroundingsOf(CAMDEN)).toMatchObject({
      facilities: FACILITY_CATEGORIES.map((category) => ({ category })),
      uncovered: [],
    });
    expect(places.areaAt(CAMDEN)).toBe('Camden Town');
    expect(places.surroundingsOf({ lat: 51.48, lon: -3.18 }).uncovered).toEqual(['park', 'hospital', 'gym']);
    expect(places.surroundingsOf({ lat: 53.48, lon: -2.24 }).uncovered).toEqual(['park']);
    expect(() => places.resolveCity('Paris', undefined, 'city')).toThrow(UNKNOWN_CITY);
    expect(places.resolveDestination('clapham', london, 'to').lat).toBeCloseTo(51.46, 1);
  });

  it.skipIf(lacks('osm-samples'))(
    "finds all six kinds in Camden, and the edge of Regent's Park",
    async () => {
      const { places, said } = await startWith('osm-samples/camden.osm.pbf');
      const { facilities, uncovered } = places.surroundingsOf({ lat: 51.5273, lon: -0.1452 });
      expect(facilities.map(({ category }) => category)).toEqual(FACILITY_CATEGORIES);
      expect(uncovered).toEqual([]);
      expect(facilities[1].name).toContain("Regent's Park");
      expect(facilities[1].distanceM).toBeLessThan(100);
      expect(said).toMatch(/gyms .*covering Camden\n/);
    },
  );
});
