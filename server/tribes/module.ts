import { eq } from 'drizzle-orm';
import { commentsApi, ratingsApi, shortlistApi, tribesApi } from '#domain/tribes/api';
import type { Topic } from '../context';
import { addComment, commentsOn, deleteComment, editComment } from './comments';
import { serveCommutes } from './commutes';
import { archiveSearch, handOver, leaveEveryTribe, leaveTribe, removeMember } from './departures';
import { serveInvites } from './invites';
import { compareItems, itemById, requireItem, shortlistOf } from './items';
import { readTribe } from './members';
import { deleteRating, saveRating } from './ratings';
import { shortlistAndLearn, ruleOut, tellTribesWith } from './shortlisting';
import { comments, ratings, shortlistItems } from './tables';

export const tribesTopic: Topic = async (context, route, app) => {
  const { db, write, on } = context;
  await serveInvites(context, route, app);
  await serveCommutes(context, route, app);

  route(tribesApi.read, ({ params, caller }) => readTribe(db, params.id, caller.id));
  route(tribesApi.removeMember, ({ params: { id, userId }, caller }) =>
    write((work) =>
      userId === caller.id ? leaveTribe(work, id, caller) : removeMember(work, id, caller, userId),
    ),
  );
  route(tribesApi.handOver, ({ params, body, caller }) =>
    write(async (work) => {
      await handOver(work, params.id, caller, body.userId);
      return readTribe(work.tx, params.id, caller.id);
    }),
  );
  route(tribesApi.archive, ({ params, caller }) =>
    write(async (work) => {
      await archiveSearch(work, params.id, caller);
      return readTribe(work.tx, params.id, caller.id);
    }),
  );

  route(shortlistApi.add, ({ body, caller }) =>
    write((work) => shortlistAndLearn(context, work, caller, body)),
  );
  route(shortlistApi.ruleOut, ({ params, caller }) =>
    write((work) => ruleOut(context, work, caller, params.id)),
  );
  route(shortlistApi.list, ({ params, query, caller }) => shortlistOf(db, params.id, caller.id, query));
  route(shortlistApi.item, async ({ params, caller }) => {
    await requireItem(db, params.id, params.itemId, caller.id);
    return itemById(db, params.itemId, caller.id);
  });
  route(shortlistApi.compare, async ({ params, query, caller }) => ({
    items: await compareItems(context, params.id, caller.id, query.itemIds),
  }));

  route(ratingsApi.save, ({ body, caller }) => write((work) => saveRating(context, work, caller, body)));
  route(ratingsApi.remove, ({ params, caller }) =>
    write((work) => deleteRating(context, work, caller, params.id)),
  );

  route(commentsApi.list, async ({ params, query, caller }) => {
    await requireItem(db, params.id, params.itemId, caller.id);
    return commentsOn(db, params.itemId, query);
  });
  route(commentsApi.add, ({ body, caller }) => write((work) => addComment(work, caller, body)));
  route(commentsApi.edit, ({ params, body, caller }) =>
    write((work) => editComment(work, caller, params.id, body.text)),
  );
  route(commentsApi.remove, ({ params, caller }) => write((work) => deleteComment(work, caller, params.id)));

  on('homes.withdrawn', (work, { propertyIds }) => tellTribesWith(work, propertyIds));
  on('homes.repriced', (work, { changes }) =>
    tellTribesWith(
      work,
      changes.map(({ propertyId }) => propertyId),
    ),
  );
  on('account.deleted', async (work, { userId }) => {
    // Leaving first takes each search's lock, so a rating that is being saved is deleted too.
    await leaveEveryTribe(work, userId);
    await work.tx.delete(ratings).where(eq(ratings.userId, userId));
    await work.tx.delete(comments).where(eq(comments.userId, userId));
    await work.tx.update(shortlistItems).set({ reason: null }).where(eq(shortlistItems.addedBy, userId));
  });
};
