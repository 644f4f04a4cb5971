import type { Place } from '#domain/places/api';
import type { Bbox, Nation, Point } from '#domain/places/geo';
import { indexPoints } from './geometry/spatialIndex';
import { lazy } from './lazy';
import { tabulateNames } from './names/nameTable';
import { isSettlement, type PlaceRecord } from './records';
import type { Territory } from './territory';

/** Towns and neighbourhoods, and the words for where anything is. */
export interface Settlements {
  all(): PlaceRecord[];
  /** Those that homes are named after. */
  areasIn(bbox: Bbox): PlaceRecord[];
  areaAt(point: Point): string;
  /** "Lambeth, London, England" for a settlement; "Camden Town, London" for anything in one. */
  detailOf(place: PlaceRecord): string;
  present(place: PlaceRecord): Place;
}

export const NATION_NAMES: Record<Nation, string> = {
  england: 'England',
  wales: 'Wales',
  scotland: 'Scotland',
};

const AREA_REACH_M = 25_000;
/** The middle of a town this large says no more about a workplace than a postcode district does. */
const VAGUE_TOWN_POPULATION = 30_000;

export function mapSettlements(records: PlaceRecord[], territory: Territory): Settlements {
  const all = lazy(() => tabulateNames(records.filter(isSettlement)).places);
  const areas = lazy(() => indexPoints(all().filter(({ broad }) => !broad)));
  const areaAt = (point: Point): string =>
    areas().nearest(point, AREA_REACH_M)?.item.name ?? territory.councilAt(point)?.name ?? 'Great Britain';

  function detailOf(place: PlaceRecord): string {
    const council = territory.councilOf(place);
    if (!council) return 'Great Britain';
    const nation = NATION_NAMES[council.nation];
    const parts = isSettlement(place)
      ? [place.broad && council.london ? '' : council.name, council.london ? 'London' : '', nation]
      : [areaAt(place), council.london ? 'London' : council.name];
    const said = [...new Set(parts)].filter((part) => part && part !== place.name);
    return said.join(', ') || nation;
  }

  return {
    all,
    areaAt,
    detailOf,
    areasIn: (bbox) => areas().inBox(bbox),
    present(place) {
      const { id, name, type, lat, lon, population = 0, broad = false } = place;
      const vague = type === 'district' || broad || (type === 'town' && population >= VAGUE_TOWN_POPULATION);
      return { id, name, type, lat, lon, detail: detailOf(place), approximate: vague };
    },
  };
}
