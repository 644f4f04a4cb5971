import { eq, inArray } from 'drizzle-orm';
import { MINUTE_MS } from '#domain/viewings/viewing';
import { conciergeRequests } from '../concierge/tables';
import type { Topic } from '../context';
import { cancelViewings, catchUpWithClock, dropAttendee, forgetNotesOf } from './endings';
import { viewingRoutes } from './routes';
import { viewingReports, viewings } from './tables';

export const viewingsTopic: Topic = async (context, route, app) => {
  const { on, chores, write } = context;
  for (const part of [viewingRoutes]) await part(context, route, app);

  chores.every(MINUTE_MS, () => write(catchUpWithClock));

  // An unpublished home may be back in a minute, so its viewings stand.
  on('homes.withdrawn', async (work, { propertyIds, status }) => {
    if (status === 'draft') return;
    const reason = status === 'let' ? 'The home has been let' : 'The home is no longer available';
    await cancelViewings(work, inArray(viewings.propertyId, propertyIds), reason);
  });

  on('search.archived', (work, { searchId }) =>
    cancelViewings(work, eq(viewings.searchId, searchId), 'The search was archived'),
  );

  on('member.left', (work, { userId }) => dropAttendee(work, userId));

  on('concierge.ended', async (work, { requestId }) => {
    const [{ conciergeId }] = await work.tx
      .select()
      .from(conciergeRequests)
      .where(eq(conciergeRequests.id, requestId));
    if (conciergeId) await dropAttendee(work, conciergeId);
  });

  on('account.deleted', async (work, { userId }) => {
    await forgetNotesOf(work, userId);
    await work.tx.delete(viewingReports).where(eq(viewingReports.authorId, userId));
  });
};
