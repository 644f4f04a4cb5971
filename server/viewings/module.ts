import { eq, inArray } from 'drizzle-orm';
import { MINUTE_MS } from '#domain/time';
import { leaseTopic } from '../concierge/lease/module';
import { conciergeRequests, conciergeShares } from '../concierge/tables';
import type { Topic } from '../context';
import { diaryRoutes } from './diary';
import { cancelViewings, catchUpWithClock, dropAttendee, dropConcierge, forgetNotesOf } from './endings';
import { NO_LONGER_LOOKING, withdrawalReason } from './homes';
import { offersTopic } from './offers/module';
import { viewingRoutes } from './routes';
import { viewingReports, viewings } from './tables';

export const viewingsTopic: Topic = async (context, route, app) => {
  const { on, chores, write } = context;
  for (const part of [viewingRoutes, diaryRoutes, offersTopic, leaseTopic]) await part(context, route, app);

  chores.every(MINUTE_MS, () => write(catchUpWithClock));

  // An unpublished home may be back in a minute, so its viewings stand.
  on('homes.withdrawn', async (work, { propertyIds, status }) => {
    if (status === 'draft') return;
    await cancelViewings(work, inArray(viewings.propertyId, propertyIds), withdrawalReason(status));
  });

  on('search.archived', (work, { searchId }) =>
    cancelViewings(work, eq(viewings.searchId, searchId), NO_LONGER_LOOKING),
  );

  on('member.left', (work, { searchId, userId }) =>
    dropAttendee(work, userId, eq(viewings.searchId, searchId)),
  );

  on('concierge.ended', async (work, { requestId }) => {
    const [{ conciergeId }] = await work.tx
      .select()
      .from(conciergeRequests)
      .where(eq(conciergeRequests.id, requestId));
    if (!conciergeId) return;
    const shared = await work.tx
      .select({ id: conciergeShares.searchId })
      .from(conciergeShares)
      .where(eq(conciergeShares.requestId, requestId));
    await dropConcierge(
      work,
      shared.map(({ id }) => id),
      conciergeId,
    );
  });

  on('account.deleted', async (work, { userId }) => {
    await forgetNotesOf(work, userId);
    await work.tx.delete(viewingReports).where(eq(viewingReports.authorId, userId));
  });
};
