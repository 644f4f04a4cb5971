import { z } from 'zod';
import { idSchema, instantSchema, optionalText, pageOf, pageQuery } from '../fields';
import { homeSchema } from '../listings/home';
import { matchSchema } from '../matching/match';
import { VIEWING_STATUSES } from '../viewings/viewing';
import { ratingSchema } from './rating';

export const COMPARED = { min: 2, max: 4 } as const;

export const shortlistInputSchema = z.object({
  searchId: idSchema,
  propertyId: idSchema,
  /** Why a concierge proposes it. */
  reason: optionalText('the reason', 500).optional(),
});
export type ShortlistInput = z.output<typeof shortlistInputSchema>;

export const shortlistItemSchema = z.object({
  id: idSchema,
  searchId: idSchema,
  propertyId: idSchema,
  property: homeSchema,
  source: z.enum(['user', 'concierge']),
  reason: z.string().nullable(),
  addedBy: idSchema,
  /** Null once that person can no longer read the search, as is `ruledOutByName`. */
  addedByName: z.string().nullable(),
  addedAt: instantSchema,
  ruledOutAt: instantSchema.nullable(),
  ruledOutByName: z.string().nullable(),
  /** Of one rating per member: after the viewing if there is one, else before. */
  averageStars: z.number().nullable(),
  /** Ratings with text, and free remarks. */
  commentCount: z.number(),
  /** Current members' only. */
  ratings: z.array(ratingSchema),
  viewingStatus: z.enum(VIEWING_STATUSES).nullable(),

  /** This tribe's offer was accepted. */
  yours: z.boolean(),
});
export type ShortlistItem = z.output<typeof shortlistItemSchema>;

export const SHORTLIST_SORTS = ['newest', 'rating'] as const;
export type ShortlistSort = (typeof SHORTLIST_SORTS)[number];

type Sortable = Pick<ShortlistItem, 'averageStars' | 'addedAt'>;

/** The server's order, for homes that are already on the device. */
export function sortShortlist<I extends Sortable>(items: readonly I[], sort: ShortlistSort): I[] {
  const rank = (item: I): number => (sort === 'rating' ? (item.averageStars ?? 0) : 0);
  return [...items].sort((a, b) => rank(b) - rank(a) || Date.parse(b.addedAt) - Date.parse(a.addedAt));
}

export const shortlistQuerySchema = pageQuery.extend({
  sort: z.enum(SHORTLIST_SORTS).default('newest'),
  show: z.enum(['shortlisted', 'ruled_out', 'all']).default('shortlisted'),
  propertyId: idSchema.optional(),
});
export type ShortlistQuery = z.output<typeof shortlistQuerySchema>;

export const shortlistPageSchema = pageOf(shortlistItemSchema).extend({
  counts: z.object({ shortlisted: z.number(), ruledOut: z.number() }),
});
export type ShortlistPage = z.output<typeof shortlistPageSchema>;

const CHOOSE_HOMES = `Choose ${COMPARED.min} to ${COMPARED.max} homes to compare`;

export const comparisonQuerySchema = z.object({
  itemIds: z
    .array(idSchema.toLowerCase(), CHOOSE_HOMES)
    .min(COMPARED.min, CHOOSE_HOMES)
    .max(COMPARED.max, CHOOSE_HOMES),
});

export const comparedHomeSchema = shortlistItemSchema.extend(
  matchSchema.pick({ commuteMinutes: true, facilities: true, preferences: true }).shape,
);
export type ComparedHome = z.output<typeof comparedHomeSchema>;
