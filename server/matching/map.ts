import type { ResultFilters } from '#domain/matching/filters';
import type { HomeCluster } from '#domain/matching/insights';
import type { AppContext } from '../context';
import { readOutlookWithHomes } from './outlook';
import { clustersOf } from './ranking/clusters';
import { sift } from './ranking/sift';

export async function readClusters(
  context: AppContext,
  searchId: string,
  viewerId: string,
  filters: ResultFilters,
): Promise<{ total: number; items: HomeCluster[] }> {
  const { store, criteria, hiddenIds, taste } = await readOutlookWithHomes(context, searchId, viewerId);
  const selection = sift(store, criteria, hiddenIds, filters);
  return { total: selection.total, items: clustersOf(selection, filters.bbox ?? criteria.bbox, taste) };
}
