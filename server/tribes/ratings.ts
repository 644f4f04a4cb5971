import { and, desc, eq, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import type { Rating, RatingInput } from '#domain/tribes/rating';
import { deletePhotos, setPhotos } from '../listings/photos/attach';
import { photos } from '../listings/photos/tables';
import { recordRating } from './matchingPort';
import { NOW } from '../platform/database/columns';
import type { FileStore } from '../platform/files';
import { forbidden, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockItem } from './items';
import { ratingJson } from './itemShape';
import { recordDeed, tellAbout } from './news';
import { ratings } from './tables';

const photoIdsOf = (rating: Rating): string => rating.photos.map(({ id }) => id).join();

export async function saveRating(
  work: Work,
  files: FileStore,
  caller: Person,
  input: RatingInput,
): Promise<Rating> {
  const { tx } = work;
  const { stage, stars, photoIds } = input;
  const place = await lockItem(tx, input.shortlistItemId, caller.id, { as: 'member' });
  const { shortlistItemId, searchId, propertyId } = place;
  const theirs = and(
    eq(ratings.shortlistItemId, shortlistItemId),
    eq(ratings.userId, caller.id),
    eq(ratings.stage, stage),
  );
  const read = async (): Promise<Rating | undefined> =>
    (await tx.select({ rating: ratingJson }).from(ratings).where(theirs))[0]?.rating;

  const before = await read();
  const comment = input.comment ?? before?.comment ?? '';
  const newPhotos = photoIds !== undefined && photoIds.join() !== (before ? photoIdsOf(before) : '');
  // A double tap is not an edit.
  if (before?.stars === stars && before.comment === comment && !newPhotos) {
    tellAbout(work, place, 'rating.saved', caller, before.id);
    return before;
  }

  const [{ id }] = await tx
    .insert(ratings)
    .values({ shortlistItemId, userId: caller.id, stage, stars, comment })
    .onConflictDoUpdate({
      target: [ratings.shortlistItemId, ratings.userId, ratings.stage],
      set: { stars, comment, editedAt: NOW },
    })
    .returning({ id: ratings.id });
  if (newPhotos)
    await setPhotos(work, files, { ownerType: 'rating', ownerId: id, searchId }, caller.id, photoIds);
  await recordRating(work, { userId: caller.id, searchId, propertyId, stars });
  tellAbout(work, place, 'rating.saved', caller, id);
  if (comment && comment !== before?.comment) tellAbout(work, place, 'comment.added', caller, id);
  await recordDeed(work, place, caller, 'rated');
  return (await read()) as Rating;
}

/** Allowed in an archived search too: what someone said stays theirs to take back. */
export async function deleteRating(work: Work, files: FileStore, caller: Person, id: string): Promise<void> {
  const { tx } = work;
  const [rating] = await tx.select().from(ratings).where(eq(ratings.id, id));
  if (!rating) throw notFound('that rating');
  const place = await lockItem(tx, rating.shortlistItemId, caller.id, { as: 'member', active: false });
  if (rating.userId !== caller.id) throw forbidden('You can only delete your own rating', 'not_yours');
  await tx.delete(ratings).where(eq(ratings.id, id));
  await deletePhotos(work, files, eq(photos.ownerId, id));
  const [latest] = await tx
    .select({ stars: ratings.stars })
    .from(ratings)
    .where(and(eq(ratings.shortlistItemId, place.shortlistItemId), eq(ratings.userId, caller.id)))
    .orderBy(desc(sql`coalesce(${ratings.editedAt}, ${ratings.createdAt})`));
  const { searchId, propertyId } = place;
  await recordRating(work, { userId: caller.id, searchId, propertyId, stars: latest?.stars ?? null });
  tellAbout(work, place, 'rating.deleted', caller, id);
}
