import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

export const ACTIVITY_KINDS = ['tribe', 'viewing', 'question', 'concierge', 'match', 'rent'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** A new home is announced when everyone is within their limit and it scores this much before anyone's taste, out of a possible 90. */
export const STRONG_MATCH_SCORE = 80;

export const activitySchema = z.object({
  id: idSchema,
  kind: z.enum(ACTIVITY_KINDS),
  /** Also the text of the push message, so it never holds stars, comments or messages. */
  text: z.string(),
  /** The screen that it opens, as a path under `/app/`. */
  link: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type ActivityEntry = z.output<typeof activitySchema>;
