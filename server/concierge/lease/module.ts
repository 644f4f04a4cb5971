import { eq, inArray, or } from 'drizzle-orm';
import { leaseApi } from '#domain/lease/api';
import { checkLease } from '#domain/lease/checkLease';
import type { Topic } from '../../context';
import { requireStanding } from '../standing';
import { conciergeRequests } from '../tables';
import { deleteDocuments, documentRoutes } from './documents';
import { isPublished, publishReview, reviewsOf, saveDraft } from './reviews';
import { leaseDocuments, leaseReviews } from './tables';

export const leaseTopic: Topic = async (context, route, app) => {
  const { db, write, files, on } = context;
  await documentRoutes(context, route, app);

  route(leaseApi.check, ({ body }) => ({ items: checkLease(body) }));

  route(leaseApi.reviews, async ({ params, caller }) => {
    const { standing } = await requireStanding(db, params.id, caller.id, { full: true });
    return { items: await reviewsOf(db, params.id, standing === 'concierge' ? undefined : isPublished) };
  });

  route(leaseApi.saveDraft, ({ params, body, caller }) =>
    write((work) => saveDraft(work, caller, params.id, body)),
  );
  route(leaseApi.publish, ({ params, body, caller }) =>
    write((work) => publishReview(work, caller, params.id, body)),
  );

  on('account.deleted', async (work, { userId }) => {
    const requests = work.tx
      .select({ id: conciergeRequests.id })
      .from(conciergeRequests)
      .where(eq(conciergeRequests.userId, userId));
    await work.tx.delete(leaseReviews).where(inArray(leaseReviews.requestId, requests));
    await deleteDocuments(
      work,
      files,
      or(inArray(leaseDocuments.requestId, requests), eq(leaseDocuments.uploaderId, userId)),
    );
  });
};
