import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import type { Page, PageQuery } from '#domain/fields';
import type { CommentInput, TribeComment } from '#domain/tribes/rating';
import { users } from '../accounts/tables';
import { NOW } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { conflict, forbidden, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockItem, type ItemPlace } from './items';
import { shownComment } from './itemShape';
import { recordDeed, tellAbout } from './news';
import { comments, shortlistItems } from './tables';

export async function commentsOn(db: Db, itemId: string, query: PageQuery): Promise<Page<TribeComment>> {
  const paging = keyset(query, comments.createdAt, comments.id);
  const rows = await db
    .select({ ...getTableColumns(comments), displayName: users.displayName })
    .from(shortlistItems)
    .innerJoin(comments, shownComment)
    .innerJoin(users, eq(users.id, comments.userId))
    .where(and(eq(shortlistItems.id, itemId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, ({ createdAt }) => createdAt);
}

export async function addComment(
  work: Work,
  caller: Person,
  { id, text, ...input }: CommentInput,
): Promise<TribeComment> {
  const place = await lockItem(work.tx, input.shortlistItemId, caller.id);
  const { shortlistItemId } = place;
  // Sent again because the first answer was lost.
  const resent = and(
    eq(comments.userId, caller.id),
    eq(comments.shortlistItemId, shortlistItemId),
    eq(comments.text, text),
  );
  const [comment] = await work.tx
    .insert(comments)
    .values({ id, shortlistItemId, userId: caller.id, byConcierge: place.access === 'concierge', text })
    .onConflictDoUpdate({ target: comments.id, set: { text }, setWhere: resent })
    .returning();
  if (!comment) throw conflict('id_taken', 'That id belongs to another comment');
  tellAbout(work, place, 'comment.added', caller, comment.id);
  await recordDeed(work, place, caller, 'commented on');
  return { ...comment, displayName: caller.displayName };
}

async function lockOwnComment(tx: Db, id: string, userId: string): Promise<ItemPlace> {
  const [comment] = await tx.select().from(comments).where(eq(comments.id, id));
  if (!comment) throw notFound('that comment');
  const place = await lockItem(tx, comment.shortlistItemId, userId);
  if (comment.userId !== userId) throw forbidden('You can only change your own comment', 'not_yours');
  return place;
}

export async function editComment(
  work: Work,
  caller: Person,
  id: string,
  text: string,
): Promise<TribeComment> {
  const place = await lockOwnComment(work.tx, id, caller.id);
  const [comment] = await work.tx
    .update(comments)
    .set({ text, editedAt: NOW })
    .where(eq(comments.id, id))
    .returning();
  if (!comment) throw notFound('that comment');
  tellAbout(work, place, 'comment.updated', caller, id);
  return { ...comment, displayName: caller.displayName };
}

export async function deleteComment(work: Work, caller: Person, id: string): Promise<void> {
  const place = await lockOwnComment(work.tx, id, caller.id);
  await work.tx.delete(comments).where(eq(comments.id, id));
  tellAbout(work, place, 'comment.updated', caller, id);
}
