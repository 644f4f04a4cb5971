import { and, eq, isNull } from 'drizzle-orm';
import { listingsApi } from '#domain/listings/api';
import type { Topic } from '../context';
import { listingsOf } from './agentListings';
import { homeDetail } from './detail';
import { serveImport } from './import/module';
import { servePublicPage } from './publicPage';
import { serveQuestions } from './questions';
import { serveReports } from './reports';
import { createListing, updateListing } from './saving';
import { properties } from './tables';
import { SCRUBBED, withdrawHomes } from './withdrawing';

export const listingsTopic: Topic = async (context, route, app) => {
  const { db, write, on } = context;

  route(listingsApi.create, ({ body, caller }) =>
    write((work) => createListing(context, work, caller.id, body)),
  );
  route(listingsApi.update, ({ params, body, caller }) =>
    write((work) => updateListing(context, work, caller.id, params.id, body)),
  );
  route(listingsApi.remove, async ({ params, caller }) => {
    await write((work) => updateListing(context, work, caller.id, params.id, { status: 'removed' }));
  });
  route(listingsApi.detail, ({ params, query, caller }) =>
    homeDetail(context, caller, params.id, query.searchId),
  );
  route(listingsApi.mine, ({ query, caller }) => listingsOf(db, caller.id, query));

  on('account.suspended', (work, { userId }) =>
    withdrawHomes(work, and(eq(properties.agentId, userId), isNull(properties.privateSearchId)), 'removed'),
  );
  on('account.deleted', async (work, { userId, role }) => {
    if (role === 'seeker') return;
    const theirs = eq(properties.agentId, userId);
    await withdrawHomes(work, theirs, 'removed');
    await work.tx.update(properties).set(SCRUBBED).where(theirs);
  });

  for (const part of [serveImport, serveQuestions, serveReports, servePublicPage])
    await part(context, route, app);
};
