import type { Bbox, Nation, Point } from '#domain/places/geo';
import { lazy } from '../platform/remember';
import { boxOfPaths, encloses, metresToPaths } from './geometry/paths';
import { indexPoints, indexShapes } from './geometry/spatialIndex';
import type { Anchor, Council, PlaceRecord } from './records';

/** Which council and nation a point lies in. */
export interface Territory {
  councils: Council[];
  councilAt(point: Point): Council | null;
  councilOf(place: PlaceRecord): Council | null;
  /** The council that GeoNames gives for a point, unless the point is plainly in another. */
  councilByCode(code: string, point: Point): Council | null;
  nationAt(point: Point): Nation | null;
}

export const GREAT_BRITAIN_BOX: Bbox = [-8.7, 49.8, 1.8, 60.9];

/** The outlines cut off headlands, docks and piers. The nearest foreign shore is 19 km away. */
const COAST_SLACK_M = 3000;
/** The outlines also stray across borders, so a nearby point of known nation overrules them. */
const ANCHOR_REACH_M = 1200;
/** An islet that has no outline still belongs to a council. */
const ISLAND_REACH_M = 80_000;

export function mapTerritory(councils: Council[], anchors: Anchor[]): Territory {
  const byName = new Map(councils.map((council) => [council.name, council]));
  // The boroughs' outlines are the more exact, so they win where two overlap.
  const pieces = councils
    .toSorted((a, b) => Number(b.london ?? false) - Number(a.london ?? false))
    .flatMap((council) => council.polygons.map((rings) => ({ council, rings })));
  const land = indexShapes(pieces, {
    boxOf: ({ rings }) => boxOfPaths(rings),
    metresTo: ({ rings }, point) => metresToPaths(rings, point),
  });
  const known = lazy(() => indexPoints(anchors));

  function councilAt(point: Point): Council | null {
    const piece =
      land.around(point, 0).find(({ rings }) => encloses(rings, point)) ??
      land.nearest(point, COAST_SLACK_M)?.item ??
      (known().nearest(point, COAST_SLACK_M) && land.nearest(point, ISLAND_REACH_M)?.item);
    return piece?.council ?? null;
  }

  return {
    councils,
    councilAt,
    councilByCode(code, point) {
      const near = ({ council, rings }: (typeof pieces)[number]): boolean =>
        council.code === code && (encloses(rings, point) || metresToPaths(rings, point) <= COAST_SLACK_M);
      return land.around(point, COAST_SLACK_M).find(near)?.council ?? councilAt(point);
    },
    councilOf: (place) => byName.get(place.council ?? '') ?? councilAt(place),
    nationAt: (point) =>
      known().nearest(point, ANCHOR_REACH_M)?.item.nation ?? councilAt(point)?.nation ?? null,
  };
}
