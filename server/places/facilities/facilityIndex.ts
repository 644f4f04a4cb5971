import { widenBbox, type Bbox, type Point } from '#domain/places/geo';
import { boxAt, boxOfPaths, encloses, metresToPaths } from '../geometry/paths';
import { indexShapes, metresBetween, type SpatialIndex } from '../geometry/spatialIndex';
import { nameKey } from '../names/words';
import type { Facility } from '../records';

/** To its edge where its shape or radius is known, and 0 from inside it. */
export function metresToFacility(facility: Facility, point: Point): number {
  const { edges, open, radiusM = 0 } = facility;
  if (!edges) return Math.max(0, metresBetween(facility, point) - radiusM);
  return !open && encloses(edges, point) ? 0 : metresToPaths(edges, point);
}

function boxOf(facility: Facility): Bbox {
  if (facility.edges) return boxOfPaths(facility.edges);
  return facility.radiusM ? widenBbox(boxAt(facility), facility.radiusM / 1000) : boxAt(facility);
}

export const indexFacilities = (facilities: Facility[]): SpatialIndex<Facility> =>
  indexShapes(facilities, { boxOf, metresTo: metresToFacility });

const SAME_SPOT_M = 40;
const SAME_NAME_M = 300;

/** About how far it reaches from its middle. */
function extentOf({ edges, radiusM = 0 }: Facility): number {
  if (!edges) return radiusM;
  const [west, south, east, north] = boxOfPaths(edges);
  return metresBetween({ lat: south, lon: west }, { lat: north, lon: east }) / 3;
}

function isDouble(kept: Facility, facility: Facility): boolean {
  // Two outlines are one park only when they lie on each other, as in extracts that overlap.
  if (facility.edges) return kept.edges !== undefined && metresBetween(kept, facility) <= 1;
  const { radiusM = 0 } = facility;
  const metres = metresToFacility(kept, facility);
  // A playground that another source lists by itself must not stand in for the large park around it.
  if (metres > SAME_NAME_M + radiusM || (radiusM > SAME_SPOT_M && extentOf(kept) < radiusM / 2)) return false;
  if (metres <= SAME_SPOT_M) return true;
  const [a, b] = [nameKey(kept.name), nameKey(facility.name)];
  return a !== '' && b !== '' && (a.includes(b) || b.includes(a));
}

/** One kind's facilities from several sources, best source first. A double may lend its name to the one kept. */
export function mergeFacilities(sources: Facility[][]): Facility[] {
  return sources
    .filter((source) => source.length > 0)
    .reduce<Facility[]>((kept, source) => {
      const index = indexFacilities(kept);
      const lentNames = new Map<Facility, string>();
      const fresh = source.filter((facility) => {
        const reachM = SAME_NAME_M + (facility.radiusM ?? 0);
        const twin = index.around(facility, reachM).find((other) => isDouble(other, facility));
        if (twin?.name === '') lentNames.set(twin, facility.name);
        return !twin;
      });
      const named = kept.map((one) =>
        lentNames.has(one) ? { ...one, name: lentNames.get(one) ?? '' } : one,
      );
      return named.concat(fresh);
    }, []);
}
