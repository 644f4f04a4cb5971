import type { Place } from '#domain/places/api';
import { inBbox, type Bbox, type Nation, type Point } from '#domain/places/geo';
import { lazy } from '../platform/remember';
import { indexPoints, metresBetween } from './geometry/spatialIndex';
import { sizeOf } from './names/merit';
import { tabulateNames } from './names/nameTable';
import { isSettlement, type PlaceRecord } from './records';
import type { Territory } from './territory';

/** Towns and neighbourhoods, and the words for where anything is. */
export interface Settlements {
  all(): PlaceRecord[];
  /** Those that homes are named after. */
  areasIn(bbox: Bbox): PlaceRecord[];
  areaAt(point: Point): string;
  /** The largest town in a box. */
  mainTownIn(bbox: Bbox): PlaceRecord | undefined;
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
const SAME_BOROUGH_BONUS_M = 300;
/** The middle of a town this large says no more about a workplace than a postcode district does. */
const VAGUE_TOWN_POPULATION = 30_000;

const CITY_CENTRE_M = 1500;

/** In a list of Edinburgh's neighbourhoods, "Edinburgh" would say nothing. */
const nameAround = (area: PlaceRecord, point: Point): string =>
  area.type === 'town' && area.bbox && metresBetween(area, point) <= CITY_CENTRE_M
    ? `Central ${area.name}`
    : area.name;

export function mapSettlements(records: PlaceRecord[], territory: Territory): Settlements {
  const all = lazy(() => tabulateNames(records.filter(isSettlement)).places);
  const towns = lazy(() =>
    all()
      .filter(({ type, minor }) => type === 'town' && !minor)
      .sort((a, b) => sizeOf(b) - sizeOf(a)),
  );
  const areas = lazy(() => indexPoints(all().filter(({ broad }) => !broad)));

  /** The nearest, unless one nearly as near is in the same London borough, and so on the same bank of the river. */
  function areaOf(point: Point): PlaceRecord | undefined {
    const nearest = areas().nearest(point, AREA_REACH_M);
    const borough = territory.councilAt(point);
    if (!nearest || !borough?.london || territory.councilOf(nearest.item) === borough) return nearest?.item;
    const reachM = nearest.metres + SAME_BOROUGH_BONUS_M;
    const [own] = areas()
      .around(point, reachM)
      .filter((area) => metresBetween(area, point) <= reachM && territory.councilOf(area) === borough)
      .sort((a, b) => metresBetween(a, point) - metresBetween(b, point));
    return own ?? nearest.item;
  }

  function areaAt(point: Point): string {
    const area = areaOf(point);
    return area ? nameAround(area, point) : (territory.councilAt(point)?.name ?? 'Great Britain');
  }

  function detailOf(place: PlaceRecord): string {
    const council = territory.councilOf(place);
    if (!council) return 'Great Britain';
    const nation = NATION_NAMES[council.nation];
    const parts = isSettlement(place)
      ? [place.broad && council.london ? '' : council.name, council.london ? 'London' : '', nation]
      : [areaOf(place)?.name, council.london ? 'London' : council.name];
    const said = [...new Set(parts)].filter((part) => part && part !== place.name);
    return said.join(', ') || nation;
  }

  return {
    all,
    areaAt,
    detailOf,
    areasIn: (bbox) =>
      areas()
        .inBox(bbox)
        .map((area) => ({ ...area, name: nameAround(area, area) })),
    mainTownIn: (bbox) => towns().find((town) => inBbox(bbox, town)),
    present(place) {
      const { id, name, type, lat, lon, population = 0, broad = false } = place;
      const vague = type === 'district' || broad || (type === 'town' && population >= VAGUE_TOWN_POPULATION);
      return { id, name, type, lat, lon, detail: detailOf(place), approximate: vague };
    },
  };
}
