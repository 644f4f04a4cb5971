import { expect, it } from 'vitest';
import { osmFile, type OsmBlock } from '../testing/files';
import { placeFolders } from '../testing/folders';
import { nearest, TRURO } from '../testing/nearby';

const BIG_ID = 11_000_000_000;
const square = (firstId: number, lat: number, lon: number, side: number) =>
  [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
  ].map(([up, across], i) => ({ id: firstId + i, lat: lat + up * side, lon: lon + across * side }));
const nodes: OsmBlock = {
  nodes: [
    ...square(1, 50.2, -5.1, 0.02),
    ...square(11, 50.205, -5.095, 0.01),
    ...square(BIG_ID, 50.26, -5.05, 0.002),
  ],
};
const points: OsmBlock = {
  sparse: true,
  nodes: [
    { id: 31, lat: 50.261, lon: -5.049, tags: { amenity: 'school', name: 'Hill School' } },
    {
      id: 32,
      lat: 50.263,
      lon: -5.051,
      tags: { railway: 'station', station: 'miniature', name: 'Toy Halt' },
    },
    { id: 33, lat: 50.263, lon: -5.051, tags: { shop: 'supermarket', brand: 'Testco' } },
  ],
};
const ways: OsmBlock = {
  ways: [
    { id: 1, nodes: [1, 2, 3] },
    { id: 2, nodes: [1, 4, 3] },
    { id: 3, nodes: [11, 12, 13, 14, 11] },
    { id: 4, nodes: [0, 1, 2, 3, 0].map((i) => BIG_ID + i), tags: { amenity: 'school' } },
  ],
};
const park = (members: [number, string][]): OsmBlock => ({
  relations: [{ id: 1, ways: members, tags: { leisure: 'park', name: 'Wide Park' } }],
});

it('reads nodes, ways and relations, and measures a park to its edge', async () => {
  const file = osmFile(
    nodes,
    points,
    ways,
    park([
      [1, 'outer'],
      [2, 'outer'],
      [3, 'inner'],
    ]),
  );
  const { places, said } = await placeFolders({ 'a.osm.pbf': file, 'copy.osm.pbf': file }).start();
  expect(nearest(places, { lat: 50.221, lon: -5.09 }, 'park')).toMatchObject({
    name: 'Wide Park',
    distanceM: 111,
  });
  expect(nearest(places, { lat: 50.21, lon: -5.09 }, 'park')?.distanceM).toBe(0);
  expect(nearest(places, TRURO, 'school')?.name).toBe('Hill School');
  expect(nearest(places, TRURO, 'supermarket')?.name).toBe('Testco');
  expect(nearest(places, TRURO, 'station')?.name).toBe('Truro');
  expect(said).toMatch(/schools +1, too few/);
});

it('has no inside to a park that the extract cuts through', async () => {
  const { places } = await placeFolders({
    'a.osm.pbf': osmFile(
      nodes,
      ways,
      park([
        [1, 'outer'],
        [99, 'outer'],
      ]),
    ),
  }).start();
  expect(nearest(places, { lat: 50.21, lon: -5.2 }, 'park')?.distanceM).toBeGreaterThan(7000);
});
