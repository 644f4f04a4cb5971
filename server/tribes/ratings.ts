import { and, desc, eq, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import type { Rating, RatingInput } from '#domain/tribes/rating';
import type { AppContext } from '../context';
import { deletePhotos, setPhotos } from '../listings/photos/attach';
import { photos } from '../listings/photos/tables';
import { recordInteraction, undoInteraction } from '../matching/interactions';
import { NOW } from '../platform/database/columns';
import { statement, type Given } from '../platform/database/statement';
import { forbidden, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockItem } from './items';
import { ratingJson } from './itemShape';
import { recordDeed, tellAbout } from './news';
import { ratings } from './tables';

const photoIdsOf = (rating: Rating): string => rating.photos.map(({ id }) => id).join();

type RatingKey = Pick<Rating, 'shortlistItemId' | 'userId' | 'stage'>;

const findRating = statement((db, given: Given<RatingKey>) =>
  db
    .select({ rating: ratingJson })
    .from(ratings)
    .where(
      and(
        eq(ratings.shortlistItemId, given('shortlistItemId')),
        eq(ratings.userId, given('userId')),
        eq(ratings.stage, given('stage')),
      ),
    ),
);

const putRating = statement((db, given: Given<RatingKey & Pick<Rating, 'stars' | 'comment'>>) => {
  const verdict = { stars: given('stars'), comment: given('comment') };
  return db
    .insert(ratings)
    .values({
      shortlistItemId: given('shortlistItemId'),
      userId: given('userId'),
      stage: given('stage'),
      ...verdict,
    })
    .onConflictDoUpdate({
      target: [ratings.shortlistItemId, ratings.userId, ratings.stage],
      set: { ...verdict, editedAt: NOW },
    })
    .returning({ rating: ratingJson });
});

export async function saveRating(
  context: AppContext,
  work: Work,
  caller: Person,
  input: RatingInput,
): Promise<Rating> {
  const { tx } = work;
  const { stage, stars, photoIds } = input;
  const place = await lockItem(tx, input.shortlistItemId, caller.id, { as: 'member' });
  const { shortlistItemId, searchId, propertyId } = place;
  const key = { shortlistItemId, userId: caller.id, stage };
  const read = async (): Promise<Rating | undefined> => (await findRating(tx, key))[0]?.rating;

  const before = await read();
  const comment = input.comment ?? before?.comment ?? '';
  const newPhotos = photoIds !== undefined && photoIds.join() !== (before ? photoIdsOf(before) : '');
  // A double tap is not an edit.
  if (before?.stars === stars && before.comment === comment && !newPhotos) {
    tellAbout(work, place, 'rating.saved', caller, before.id);
    return before;
  }

  const [{ rating }] = await putRating(tx, { ...key, stars, comment });
  const { id } = rating;
  if (newPhotos)
    await setPhotos(work, context.files, { ownerType: 'rating', ownerId: id, searchId }, caller.id, photoIds);
  await recordInteraction(context, work, { userId: caller.id, searchId, propertyId, kind: 'rate' }, stars);
  tellAbout(work, place, 'rating.saved', caller, id);
  if (comment && comment !== before?.comment) tellAbout(work, place, 'comment.added', caller, id);
  await recordDeed(work, place, caller, 'rated');
  return newPhotos ? ((await read()) as Rating) : rating;
}

/** Allowed in an archived search too: what someone said stays theirs to take back. */
export async function deleteRating(
  context: AppContext,
  work: Work,
  caller: Person,
  id: string,
): Promise<void> {
  const { tx } = work;
  const [rating] = await tx.select().from(ratings).where(eq(ratings.id, id));
  if (!rating) throw notFound('that rating');
  const place = await lockItem(tx, rating.shortlistItemId, caller.id, { as: 'member', active: false });
  if (rating.userId !== caller.id) throw forbidden('You can only delete your own rating', 'not_yours');
  await tx.delete(ratings).where(eq(ratings.id, id));
  await deletePhotos(work, context.files, eq(photos.ownerId, id));
  const [latest] = await tx
    .select({ stars: ratings.stars })
    .from(ratings)
    .where(and(eq(ratings.shortlistItemId, place.shortlistItemId), eq(ratings.userId, caller.id)))
    .orderBy(desc(sql`coalesce(${ratings.editedAt}, ${ratings.createdAt})`));
  const act = { ...place, userId: caller.id, kind: 'rate' as const };
  await (latest ? recordInteraction(context, work, act, latest.stars) : undoInteraction(context, work, act));
  tellAbout(work, place, 'rating.deleted', caller, id);
}
