import { and, desc, eq, inArray, isNull, like, lt, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { threadApi, type ThreadMessage } from '#domain/concierge/thread';
import { screenLinks } from '#domain/links';
import { asActor } from '#domain/live';
import type { Topic } from '../context';
import { homeColumns } from '../listings/homeShape';
import { properties } from '../listings/tables';
import { recordActivity } from '../notifications/record';
import { activity } from '../notifications/tables';
import type { Db } from '../platform/database/types';
import { decodeCursor, encodeCursor } from '../platform/paging';
import { conflict } from '../platform/refusal';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { stillWaiting } from './cards';
import { saveRequest } from './changes';
import { personColumn } from './reading';
import { followersOf, lockRequest, requireStanding } from './standing';
import { conciergeMessages as messages, conciergeReads as reads } from './tables';

const newsKey = (requestId: string, senderId: string): string => `thread:${requestId}:${senderId}`;

async function readMessages(db: Db, where: SQL | undefined, limit: number): Promise<ThreadMessage[]> {
  const rows = await db
    .select({ message: messages, sender: personColumn(messages.senderId) })
    .from(messages)
    .where(where)
    .orderBy(desc(messages.position))
    .limit(limit);
  const homeIds = rows.flatMap(({ message }) => message.propertyId ?? []);
  // Someone who reads the thread may not read the search, so a card shows only a home that is public.
  const isPublic = and(isNull(properties.privateSearchId), inArray(properties.status, ['live', 'let']));
  const homes = homeIds.length
    ? await db
        .select(homeColumns)
        .from(properties)
        .where(and(inArray(properties.id, homeIds), isPublic))
    : [];
  return rows.map(({ message: { card, cardKind, ...message }, sender }) => ({
    ...message,
    conciergeRequestId: message.requestId,
    sender,
    card: card &&
      cardKind && {
        ...card,
        kind: cardKind,
        home: homes.find(({ id }) => id === message.propertyId) ?? null,
      },
  }));
}

async function sendMessage(
  work: Work,
  requestId: string,
  sender: Caller,
  body: { id?: string; text: string },
): Promise<ThreadMessage> {
  const request = await lockRequest(work.tx, requestId, sender.id, {
    as: ['client', 'concierge'],
    working: true,
  });
  const [added] = await work.tx
    .insert(messages)
    .values({ ...body, requestId, senderId: sender.id })
    .onConflictDoNothing()
    .returning({ id: messages.id });
  if (added) {
    await saveRequest(work, requestId, { waitingSince: request.standing === 'client' ? stillWaiting : null });
    const userIds = await followersOf(work.tx, request);
    const actor = asActor(sender);
    work.tell({ userIds }, { type: 'message.new', requestId, id: added.id, actor });
    await recordActivity(work, {
      kind: 'concierge',
      text: `${sender.displayName} sent a message`,
      mergedText: `${sender.displayName} sent {count} messages`,
      mergeKey: newsKey(requestId, sender.id),
      link: screenLinks.conciergeThread(requestId),
      actorId: sender.id,
      userIds,
    });
  }
  const id = added?.id ?? body.id;
  const theirs = and(
    eq(messages.id, id),
    eq(messages.requestId, requestId),
    eq(messages.senderId, sender.id),
  );
  const [message] = await readMessages(work.tx, theirs, 1);
  if (!message) throw conflict('id_taken', 'That message id is already in use');
  return message;
}

export const threadRoutes: Topic = (context, route) => {
  route(threadApi.list, async ({ params, query: { limit, cursor }, caller }) => {
    await requireStanding(context.db, params.id, caller.id);
    const older = cursor ? lt(messages.position, decodeCursor(z.int(), cursor)) : undefined;
    const rows = await readMessages(context.db, and(eq(messages.requestId, params.id), older), limit + 1);
    const items = rows.slice(0, limit);
    return rows.length > limit ? { items, nextCursor: encodeCursor(items[limit - 1].position) } : { items };
  });
  route(threadApi.send, ({ params, body, caller }) =>
    context.write((work) => sendMessage(work, params.id, caller, body)),
  );
  route(threadApi.markRead, ({ params: { id: requestId }, body, caller }) =>
    context.write(async ({ tx, tell }) => {
      await requireStanding(tx, requestId, caller.id);
      const position = sql`(select coalesce(max(${messages.position}), 0) from ${messages}
        where ${messages.requestId} = ${requestId} and ${messages.position} <= ${body.position})`;
      await tx
        .insert(reads)
        .values({ requestId, userId: caller.id, position })
        .onConflictDoUpdate({
          target: [reads.userId, reads.requestId],
          set: { position: sql`greatest(${reads.position}, excluded.position)` },
        });
      const cleared = await tx
        .update(activity)
        .set({ read: true })
        .where(
          and(
            eq(activity.userId, caller.id),
            not(activity.read),
            like(activity.mergeKey, newsKey(requestId, '%')),
          ),
        )
        .returning({ id: activity.id });
      if (cleared.length > 0) tell({ userIds: [caller.id] }, { type: 'activity.new' });
    }),
  );
};
