import { z } from 'zod';
import { idSchema, instantSchema, optionalText, requiredText } from '../fields';
import { photoSchema } from '../listings/photos';

export const MAX_COMMENT_LENGTH = 1000;
export const MAX_RATING_PHOTOS = 6;

export const RATING_STAGES = ['before', 'after'] as const;
export type RatingStage = (typeof RATING_STAGES)[number];

const CHOOSE_STARS = 'Choose 1 to 5 stars';

/** When it edits a rating, a comment or photos that are left out stay as they were. */
export const ratingInputSchema = z.object({
  shortlistItemId: idSchema,
  stage: z.enum(RATING_STAGES, 'Choose before or after the viewing'),
  stars: z.number(CHOOSE_STARS).int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(5, CHOOSE_STARS),
  comment: optionalText('your comment', MAX_COMMENT_LENGTH).optional(),
  photoIds: z.array(idSchema).max(MAX_RATING_PHOTOS, `Add up to ${MAX_RATING_PHOTOS} photos`).optional(),
});
export type RatingInput = z.output<typeof ratingInputSchema>;

const authored = {
  id: idSchema,
  shortlistItemId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
};

export const ratingSchema = z.object({
  ...authored,
  stage: z.enum(RATING_STAGES),
  stars: z.number(),
  comment: z.string(),
  photos: z.array(photoSchema),
});
export type Rating = z.output<typeof ratingSchema>;

export const commentTextSchema = z.object({ text: requiredText('your comment', MAX_COMMENT_LENGTH) });

export const commentInputSchema = commentTextSchema.extend({
  shortlistItemId: idSchema,
  /** Chosen by the client, so that sending again after a lost answer posts it once. */
  id: idSchema.optional(),
});
export type CommentInput = z.output<typeof commentInputSchema>;

/** A free remark on a shortlisted home. */
export const commentSchema = z.object({ ...authored, text: z.string(), byConcierge: z.boolean() });
export type TribeComment = z.output<typeof commentSchema>;
