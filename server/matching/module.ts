import { matchingApi } from '#domain/matching/api';
import { searchesApi } from '#domain/searches/api';
import type { AppContext, Topic } from '../context';
import { advise } from './advice/advise';
import { readAreas } from './areas';
import { catalogueOf } from './catalogue';
import { forgetPerson } from './departures';
import { hideHome, liftHides, listHidden, restoreHome } from './hiding';
import { forgetInteractions } from './interactions';
import { readClusters } from './map';
import { readOutlookWithHomes } from './outlook';
import { readResults } from './results';
import { createSearch, editSearch, readSearch } from './searches';
import { listSearches, markVisited, previewSearch } from './summaries';
import { summariseTaste } from './tastes';

const FOLLOW_MS = 5000;
const BULK_HOMES = 100;

/** Each request catches up by itself. Following in the background only keeps that short after a large import. */
async function followListings(context: AppContext): Promise<void> {
  const catalogue = catalogueOf(context.db);
  await catalogue.current();
  const follower = context.chores.every(FOLLOW_MS, () => catalogue.current());
  context.on('homes.published', (work, { propertyIds }) => {
    if (propertyIds.length >= BULK_HOMES) work.afterCommit(() => void follower.wake());
  });
}

export const matchingTopic: Topic = async (context, route) => {
  const { db } = context;
  route(searchesApi.create, ({ caller, body }) => createSearch(context, caller.id, body));
  route(searchesApi.list, ({ caller, query }) => listSearches(context, caller.id, query));
  route(searchesApi.read, ({ caller, params }) => readSearch(db, params.id, caller.id));
  route(searchesApi.update, ({ caller, params, body }) => editSearch(context, params.id, caller.id, body));
  route(searchesApi.markVisited, ({ caller, params }) => markVisited(context, params.id, caller.id));
  route(searchesApi.preview, ({ caller, query, body }) =>
    previewSearch(context, caller.id, body, query.searchId),
  );

  route(matchingApi.results, ({ caller, params, query }) =>
    readResults(context, params.id, caller.id, query),
  );
  route(matchingApi.variation, ({ caller, params, query, body }) =>
    readResults(context, params.id, caller.id, query, body),
  );
  route(matchingApi.clusters, ({ caller, params, query }) =>
    readClusters(context, params.id, caller.id, query),
  );
  route(matchingApi.areas, ({ caller, params, query }) => readAreas(context, params.id, caller.id, query));
  route(matchingApi.suggestions, async ({ caller, params }) => {
    const outlook = await readOutlookWithHomes(context, params.id, caller.id);
    return advise(outlook.store, outlook, caller.id);
  });

  route(matchingApi.hidden, ({ caller, params, query }) => listHidden(db, params.id, caller.id, query));
  route(matchingApi.hide, ({ caller, params: { id, propertyId } }) =>
    hideHome(context, { searchId: id, propertyId, userId: caller.id }),
  );
  route(matchingApi.restore, ({ caller, params: { id, propertyId } }) =>
    restoreHome(context, { searchId: id, propertyId, userId: caller.id }),
  );
  route(matchingApi.taste, ({ caller }) => summariseTaste(context, caller.id));
  route(matchingApi.resetTaste, ({ caller }) =>
    context.write((work) => forgetInteractions(context, work, caller.id)),
  );

  context.on('member.left', (work, { searchId, userId }) => liftHides(context, work, searchId, userId));
  context.on('account.deleted', (work, { userId }) => forgetPerson(work, userId));
  await followListings(context);
};
