import { z } from 'zod';
import { idSchema } from '../fields';
import { homeSchema } from '../listings/home';
import { facilityCategorySchema, nearbyFacilitySchema } from '../places/facilities';

/** The spec's weights: the most points that each fit can earn. */
export const SCORE_WEIGHTS = { commute: 50, facility: 30, personal: 20 } as const;

/** `over` is a commute beyond its limit, `missed` a facility out of reach, `unknown` a gap in the data. */
const REASON_TONES = ['good', 'over', 'missed', 'unknown', 'taste'] as const;

const reasonSchema = z.object({ text: z.string(), tone: z.enum(REASON_TONES) });
export type Reason = z.output<typeof reasonSchema>;

/** `unknown` earns nothing; `ignored` has no data anywhere in the search's box, so it is left out of the fit. */
const PREFERENCE_STATES = ['met', 'missed', 'unknown', 'ignored'] as const;
export type PreferenceState = (typeof PREFERENCE_STATES)[number];

/** How one home suits one search, for one viewer. */
export const matchSchema = z.object({
  score: z.number(),
  fit: z.object({ commute: z.number(), facility: z.number(), personal: z.number() }),
  reasons: z.array(z.string()),
  /** The same reasons, each with its tone. */
  tonedReasons: z.array(reasonSchema),
  /** Estimates, by commuter id. */
  commuteMinutes: z.record(z.string(), z.number()),
  withinLimits: z.boolean(),
  /** The nearest of every kind that is known, wanted or not. */
  facilities: z.array(nearbyFacilitySchema),
  /** One for each of the search's `facilityPrefs`, in order. */
  preferences: z.array(z.object({ category: facilityCategorySchema, state: z.enum(PREFERENCE_STATES) })),
});
export type Match = z.output<typeof matchSchema>;

/** A match for a home that need not be among the results. */
export const homeMatchSchema = matchSchema.extend({
  /** Why it is not among the results, such as "Over the budget". Empty when it is. */
  leftOutBecause: z.array(z.string()),
  hidden: z.boolean(),
  /** Null unless it is on the shortlist and not ruled out. */
  shortlistItemId: idSchema.nullable(),
});
export type HomeMatch = z.output<typeof homeMatchSchema>;

export const resultSchema = matchSchema.extend({
  property: homeSchema,
  shortlistItemId: homeMatchSchema.shape.shortlistItemId,
});
export type MatchResult = z.output<typeof resultSchema>;
