import type { ResultFilters, ResultSort } from '#domain/matching/filters';
import {
  assessResult,
  compareStandings,
  leadOf,
  passesFilters,
  type Assessment,
  type Criteria,
  type HomeFacts,
  type Standing,
} from '#domain/matching/formula';
import { personalFit, type Taste } from '#domain/matching/taste';

export interface PlainQuery {
  criteria: Criteria;
  hiddenIds?: string[];
  filters?: ResultFilters;
  sort?: ResultSort;
  taste?: Taste | null;
}

/** Every result in order, by the plain formula and a full sort: what the fast path must agree with. */
export function plainResults(
  homes: HomeFacts[],
  { criteria, hiddenIds = [], filters = {}, sort = 'score', taste = null }: PlainQuery,
): { home: HomeFacts; assessment: Assessment; standing: Standing }[] {
  return homes
    .flatMap((home) => {
      const assessment = hiddenIds.includes(home.id)
        ? null
        : assessResult(criteria, home, personalFit(taste, home));
      if (!assessment || !passesFilters(filters, home, assessment.withinLimits)) return [];
      const lead = leadOf(sort, home.rentPcm, Date.parse(home.publishedAt ?? ''));
      const standing = {
        lead,
        key: assessment.key,
        strain: assessment.strain,
        rent: home.rentPcm,
        id: home.id,
      };
      return [{ home, assessment, standing }];
    })
    .sort((a, b) => compareStandings(a.standing, b.standing));
}
