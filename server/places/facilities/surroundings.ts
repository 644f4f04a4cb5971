import type { Coverage } from '#domain/places/api';
import {
  FACILITY_CATEGORIES,
  MAX_FACILITY_DISTANCE_M,
  type FacilityCategory,
  type Surroundings,
} from '#domain/places/facilities';
import { centreOf, type Bbox, type Point } from '#domain/places/geo';
import { sentenceCase } from '#domain/words';
import { lazy, lazyByKey } from '../../platform/remember';
import { indexPoints } from '../geometry/spatialIndex';
import type { Facility, Layer, PlaceRecord, SourceKind } from '../records';
import type { Territory } from '../territory';
import { indexFacilities, mergeFacilities } from './facilityIndex';

export interface KnownKind {
  category: FacilityCategory;
  facilities: Facility[];
  /** Councils in which they are all known. */
  covered: Set<string>;
}

export interface Facilities {
  kinds: KnownKind[];
  surroundingsOf(point: Point): Surroundings;
  coverageIn(bbox: Bbox): Coverage;
}

/** Best first: real shapes, then official points, then what is bundled. */
const TRUST: SourceKind[] = ['osm', 'csv', 'bundled', 'samples'];
/** A box takes in corners of the councils around its city, so some gaps are expected. */
const FULL_SHARE = 0.75;
const REMEMBERED_BOXES = 2000;

/** `towns` stand for where people live, when judging how much of a box is covered. */
export function openFacilities(layers: Layer[], territory: Territory, towns: PlaceRecord[]): Facilities {
  const sources = TRUST.flatMap((kind) => layers.filter((layer) => layer.kind === kind));
  const kinds = FACILITY_CATEGORIES.map((category) => {
    const facilities = mergeFacilities(
      sources.map((layer) => layer.facilities.filter((one) => one.category === category)),
    );
    const covered = new Set(sources.flatMap(({ covers }) => covers[category] ?? []));
    return { category, facilities, covered, index: lazy(() => indexFacilities(facilities)) };
  });
  const inhabited = lazy(() => indexPoints(towns));
  const remembered = lazyByKey<Coverage>(REMEMBERED_BOXES);

  function measureCoverage(bbox: Bbox): Coverage {
    const councils = [
      territory.councilAt(centreOf(bbox)),
      ...inhabited().inBox(bbox).map(territory.councilOf),
    ].flatMap((council) => council?.name ?? []);
    const levels = kinds.map(({ category, covered, index }) => {
      const share = councils.filter((name) => covered.has(name)).length / (councils.length || 1);
      if (share >= FULL_SHARE) return [category, 'full'];
      return [category, share > 0 || index().inBox(bbox).length > 0 ? 'thin' : 'none'];
    });
    return Object.fromEntries(levels);
  }

  return {
    kinds,
    surroundingsOf(point) {
      const council = territory.councilAt(point)?.name ?? '';
      const around: Surroundings = { facilities: [], uncovered: [] };
      for (const { category, covered, index } of kinds) {
        const found = index().nearest(point, MAX_FACILITY_DISTANCE_M);
        if (found)
          around.facilities.push({
            category,
            name: found.item.name || sentenceCase(category),
            distanceM: Math.round(found.metres),
          });
        if (!covered.has(council)) around.uncovered.push(category);
      }
      return around;
    },
    coverageIn: (bbox) => remembered(bbox.join(), () => measureCoverage(bbox)),
  };
}
