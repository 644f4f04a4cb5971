import { z } from 'zod';
import { idSchema } from '../fields';
import { bboxSchema } from '../places/geo';
import { searchPatchSchema } from '../searches/search';
import { matchSchema } from './match';

export const clusterSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  count: z.number(),
  /** The least box around its homes. Zoom to it, or list them with the results' `bbox` filter. */
  bbox: bboxSchema,
  /** Its homes share one point, so that zooming can't part them. */
  onePoint: z.boolean(),
  /** Set when it is a single home. */
  home: z.object({ id: idSchema, rentPcm: z.number(), score: z.number() }).nullable(),
});
export type HomeCluster = z.output<typeof clusterSchema>;

/** A neighbourhood, judged at its centre. Its name is the results' `area` filter. */
export const areaSchema = matchSchema
  .pick({ commuteMinutes: true, withinLimits: true, facilities: true, preferences: true })
  .extend({
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    /** The score of a home at its centre, with no personal taste. */
    score: z.number(),
    /** How many of the results are in it. */
    homes: z.number(),
    medianRentPcm: z.number().nullable(),
  });
export type Area = z.output<typeof areaSchema>;

/** The outline of where everyone is within their limit. Empty with no commuters, or no such place. */
export const shadingSchema = z.array(z.object({ lat: z.number(), lon: z.number() }));

const suggestionSchema = z.object({
  text: z.string(),
  extraHomes: z.number(),
  /** How many more homes suit everyone's limit. */
  extraWithinLimits: z.number(),
  /** A body for `PATCH /searches/:id`. */
  patch: searchPatchSchema,
  /** Set when it changes a commute that a member other than the owner has claimed. Only they can apply it. */
  forUserId: idSchema.nullable(),
});
export type Suggestion = z.output<typeof suggestionSchema>;

/** Requirements are applied in this order, and each step counts what it took from the step before. */
const funnelStepSchema = z.object({
  kind: z.enum(['rent', 'bedrooms', 'type', 'moveIn', 'hidden', 'commute']),
  /** "Rent of £1,200 to £1,800", "Ana's commute". */
  label: z.string(),
  removed: z.number(),
  left: z.number(),
});
export type FunnelStep = z.output<typeof funnelStepSchema>;

export const adviceSchema = z.object({
  items: z.array(suggestionSchema),
  /** Changes to other members' own commutes, which the caller can only ask for. */
  askOthers: z.array(suggestionSchema),
  /** Live homes in the search's box, before any requirement. */
  homesInBox: z.number(),
  funnel: z.array(funnelStepSchema),
  total: z.number(),
  withinLimits: z.number(),
  /** Set when no place can suit all the commutes. It names two people, or three when every pair could agree. */
  conflict: z.object({ commuterIds: z.array(idSchema), text: z.string() }).nullable(),
});
export type Advice = z.output<typeof adviceSchema>;

export const tasteSummarySchema = z.object({
  /** False while personalFit is still 0.5 for every home. */
  learning: z.boolean(),
  interactions: z.number(),
  /** How many more interactions it needs before it starts. */
  needed: z.number(),
  liked: z.number(),
  hidden: z.number(),
  /** Strongest first. `strength` is from -1 (avoided) to 1 (sought). */
  traits: z.array(z.object({ label: z.string(), strength: z.number() })),
});
export type TasteSummary = z.output<typeof tasteSummarySchema>;
