import type { Outline, Outlines } from '#domain/places/api';
import type { Bbox } from '#domain/places/geo';
import type { Bundle } from './bundle';
import { boxesMeet, boxOfPaths, roundTo } from './geometry/paths';
import { indexPoints } from './geometry/spatialIndex';
import { sizeOf } from './names/merit';
import type { Path, PlaceRecord } from './records';

type Position = [number, number];

/** Detail finer than this share of the box's width would not show. */
const STEPS_ACROSS = 800;
/** In a box wider than this, in degrees, Tube lines and neighbourhoods are clutter. */
const CITY_WIDTH = 2;
const LABEL_COLUMNS = 8;
const MAJOR_POPULATION = 90_000;

/** Model-compiled. The published coast runs straight on from Cramond, its first point, and leaves Leith in the sea. */
const LEITH_SHORE: Path = [
  -3.3035, 55.9776, -3.27, 55.982, -3.24, 55.9855, -3.215, 55.9815, -3.197, 55.983, -3.18, 55.99, -3.158,
  55.983, -3.14, 55.972,
];

function withLeith(ring: Path): Path {
  const at = ring.findIndex((lon, i) => lon === LEITH_SHORE[0] && ring[i + 1] === LEITH_SHORE[1]);
  return at < 0 ? ring : ring.toSpliced(at, 2, ...LEITH_SHORE);
}

/** Snaps a path to a grid and drops repeats. Neighbours snap alike, so no gaps open between them. */
function coarsen(path: Path, step: number): Position[] {
  const positions: Position[] = [];
  for (let i = 0; i < path.length; i += 2) {
    const lon = roundTo(Math.round(path[i] / step) * step, 5);
    const lat = roundTo(Math.round(path[i + 1] / step) * step, 5);
    const last = positions.at(-1);
    if (last?.[0] !== lon || last[1] !== lat) positions.push([lon, lat]);
  }
  return positions;
}

/** The largest place in each cell of a grid. The grid is fixed to the world, so labels stay put as the map pans. */
function spreadLabels(places: PlaceRecord[], cell: number): Outlines['labels'] {
  const taken = new Set<string>();
  return places
    .toSorted((a, b) => sizeOf(b) - sizeOf(a))
    .filter(({ lat, lon }) => {
      const key = `${Math.floor(lon / cell)},${Math.floor((2 * lat) / cell)}`;
      return !taken.has(key) && taken.add(key);
    })
    .map(({ name, lat, lon, type, population = 0 }) => ({
      name,
      lat,
      lon,
      major: type === 'town' && population >= MAJOR_POPULATION,
    }));
}

export function openOutlines({ territory, backdrop, towns }: Bundle): (bbox: Bbox) => Outlines {
  const area = (kind: Outline['properties']['kind'], name: string, polygons: Path[][]) => ({
    properties: { kind, name },
    pieces: polygons.map((rings) => ({ rings, box: boxOfPaths(rings) })),
  });
  const areas = [
    area('council', 'Greater London', backdrop.london),
    ...territory.councils
      .filter(({ london }) => !london)
      .map(({ name, polygons }) =>
        area(
          'council',
          name,
          polygons.map((rings) => rings.map(withLeith)),
        ),
      ),
    area('water', 'River Thames', [[backdrop.thames]]),
    ...territory.councils
      .filter(({ london }) => london)
      .map(({ name, polygons }) => area('borough', name, polygons)),
  ];
  const lines = backdrop.tube.map((line) => ({ ...line, box: boxOfPaths(line.paths) }));
  const named = indexPoints(towns.filter(({ broad, type }) => !broad || type === 'town'));

  return (bbox) => {
    const span = Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1], 0.01);
    const width = 2 ** Math.round(Math.log2(Math.min(span, 16)));
    const step = width / STEPS_ACROSS;
    const filled = areas.map(({ properties, pieces }): Outline => {
      const coordinates = pieces
        .filter(({ box }) => boxesMeet(box, bbox))
        .map(({ rings }) => rings.map((ring) => coarsen(ring, step)).filter((ring) => ring.length > 3))
        .filter((rings) => rings.length > 0);
      return { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates } };
    });
    const tube = lines
      .filter(({ box }) => width <= CITY_WIDTH && boxesMeet(box, bbox))
      .map(({ name, colour, paths }): Outline => {
        const coordinates = paths.map((path) => coarsen(path, step)).filter((path) => path.length > 1);
        return {
          type: 'Feature',
          properties: { kind: 'tube', name, colour },
          geometry: { type: 'MultiLineString', coordinates },
        };
      });
    const places = named.inBox(bbox).filter(({ type }) => width <= CITY_WIDTH || type === 'town');
    return {
      type: 'FeatureCollection',
      features: [...filled, ...tube].filter(({ geometry }) => geometry.coordinates.length > 0),
      labels: spreadLabels(places, width / LABEL_COLUMNS),
    };
  };
}
