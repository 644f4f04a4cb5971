import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { offersApi } from '#domain/offers/api';
import type { Role } from '#domain/accounts/user';
import { requireStanding } from '../../concierge/standing';
import { conciergeRequests } from '../../concierge/tables';
import type { Topic } from '../../context';
import { properties } from '../../listings/tables';
import type { Work } from '../../platform/work';
import { CONCIERGE_GONE, NO_LONGER_LOOKING, withdrawalReason } from '../homes';
import { offers } from '../tables';
import { cancelOffers, draftOffer, makeMove, offerIsOpen } from './negotiate';
import { offerFor, pageOffers } from './shape';

const isAccepted = eq(offers.status, 'accepted');

const requestsWhere = (which: SQL): SQL =>
  sql`${offers.requestId} in (select ${conciergeRequests.id} from ${conciergeRequests} where ${which})`;

const ofClient = (userId: string): SQL => requestsWhere(eq(conciergeRequests.userId, userId));

/** The figures stay, as the other side's record. What the person wrote goes, and a client's requests with it. */
async function forgetWords(work: Work, userId: string, role: Role): Promise<void> {
  const theirs = {
    seeker: ofClient(userId),
    concierge: requestsWhere(eq(conciergeRequests.conciergeId, userId)),
    agent: sql`${offers.propertyId} in (select ${properties.id} from ${properties} where ${properties.agentId} = ${userId})`,
  }[role];
  const blanked = sql`jsonb_set(step, '{note}', 'null')`;
  const rewritten =
    role === 'seeker'
      ? sql`jsonb_set(${blanked}, '{terms,requests}', '""')`
      : sql`case when step ->> 'by' = ${role} then ${blanked} else step end`;
  await work.tx
    .update(offers)
    .set({
      steps: sql`(select jsonb_agg(${rewritten} order by n)
        from jsonb_array_elements(${offers.steps}) with ordinality as history (step, n))`,
    })
    .where(theirs);
}

export const offersTopic: Topic = ({ db, write, on }, route) => {
  route(offersApi.draft, ({ params, body, caller }) =>
    write(
      async (work) =>
        (await offerFor(work.tx, caller, await draftOffer(work, caller, params.id, body)))!.view,
    ),
  );

  route(offersApi.move, ({ params, body, caller }) =>
    write(async (work) => {
      await makeMove(work, caller, params.id, body);
      return (await offerFor(work.tx, caller, params.id))!.view;
    }),
  );

  route(offersApi.ofRequest, async ({ params, query, caller }) => {
    await requireStanding(db, params.id, caller.id, { full: true });
    return pageOffers(db, caller, query, eq(offers.requestId, params.id));
  });

  route(offersApi.inbox, ({ query, caller }) => pageOffers(db, caller, query));

  on('homes.withdrawn', async (work, { propertyIds, status }) => {
    if (status === 'draft') return;
    const theirs = inArray(offers.propertyId, propertyIds);
    await cancelOffers(work, and(theirs, offerIsOpen), withdrawalReason(status));
    await work.tx.update(offers).set({ settled: true }).where(and(theirs, isAccepted));
  });

  on('search.archived', (work, { searchId }) =>
    cancelOffers(work, and(eq(offers.searchId, searchId), offerIsOpen), NO_LONGER_LOOKING),
  );

  on('member.left', (work, { searchId, userId }) =>
    cancelOffers(work, and(eq(offers.searchId, searchId), ofClient(userId), offerIsOpen), NO_LONGER_LOOKING),
  );

  on('concierge.ended', (work, { requestId }) =>
    cancelOffers(work, and(eq(offers.requestId, requestId), offerIsOpen), CONCIERGE_GONE),
  );

  on('account.deleted', async (work, { userId, role }) => {
    await cancelOffers(work, and(ofClient(userId), or(offerIsOpen, isAccepted)), NO_LONGER_LOOKING);
    await forgetWords(work, userId, role);
  });
};
