import { FACILITY_CATEGORIES, type FacilityCategory } from '#domain/places/facilities';
import { inBbox, RADIANS, type Bbox, type Point } from '#domain/places/geo';
import type { Bundle } from '../bundle';
import { METRES_PER_DEGREE } from '../geometry/paths';
import type { Facility, Layer } from '../records';
import { councilsWhere } from './coverage';

const DEMO_CITIES = ['London', 'Manchester', 'Edinburgh', 'Cardiff'];

/** Spaced so that about two homes in three have one within its usual distance. */
const SPACING_M: Record<FacilityCategory, number> = {
  supermarket: 1200,
  park: 1600,
  station: 1600,
  school: 1700,
  gym: 2000,
  hospital: 6000,
};

/** A fixed number from 0 to 1 for each seed. */
const scatter = (seed: number): number => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

function scatteredOver([west, south, east, north]: Bbox, spacingM: number): Point[] {
  const dLat = spacingM / METRES_PER_DEGREE;
  const dLon = dLat / Math.cos(south * RADIANS);
  const points: Point[] = [];
  for (let lat = south; lat < north; lat += dLat) {
    for (let lon = west; lon < east; lon += dLon) {
      const seed = spacingM + 2 * points.length;
      points.push({ lat: lat + dLat * scatter(seed), lon: lon + dLon * scatter(seed + 1) });
    }
  }
  return points;
}

/** For the demo: made-up facilities, named as samples, of each kind that no source has any of. */
export function sampleLayer(real: Layer[], bundle: Bundle): Layer {
  const missing = FACILITY_CATEGORIES.filter((category) =>
    real.every(({ facilities }) => !facilities.some((facility) => facility.category === category)),
  );
  const boxes = bundle.towns.flatMap(({ name, bbox }) => (bbox && DEMO_CITIES.includes(name) ? [bbox] : []));
  const facilities = missing.flatMap((category) =>
    boxes
      .flatMap((box) => scatteredOver(box, SPACING_M[category]))
      .map((point, index): Facility => ({ category, name: `Sample ${category} ${index + 1}`, ...point })),
  );
  const councils = councilsWhere(bundle, 0.5, (town) => boxes.some((box) => inBbox(box, town)));
  return {
    kind: 'samples',
    name: 'Samples',
    digest: missing.join(),
    places: [],
    anchors: [],
    facilities,
    covers: Object.fromEntries(missing.map((category) => [category, councils])),
  };
}
