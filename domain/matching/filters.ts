import { z } from 'zod';
import { queryFlag, wholeNumber } from '../fields';
import { HOME_TYPES } from '../listings/home';
import { bboxSchema } from '../places/geo';
import { SEARCH_LIMITS } from '../searches/search';
import { featureKeys } from './features';

export const RESULT_SORTS = ['score', 'rent', 'newest'] as const;
export type ResultSort = (typeof RESULT_SORTS)[number];

const upTo = (what: string, max: number): z.ZodOptional<z.ZodType<number, number>> =>
  z.coerce
    .number<number>()
    .pipe(wholeNumber(what, 0, max))
    .optional();

/** Filters narrow the results without changing the search. */
export const resultFiltersSchema = z.object({
  /** Only homes where everyone is within their limit. */
  withinLimits: queryFlag.optional(),
  rentMin: upTo('The lowest rent', SEARCH_LIMITS.rent.max),
  rentMax: upTo('The highest rent', SEARCH_LIMITS.rent.max),
  bedroomsMin: upTo('Bedrooms', 50),
  bedroomsMax: upTo('Bedrooms', 50),
  bathroomsMin: upTo('Bathrooms', 50),
  type: z.enum(HOME_TYPES, 'Choose flat, house or room').optional(),
  furnished: queryFlag.optional(),
  /** Split by commas. A home must have them all. */
  features: z
    .string()
    .max(1000)
    .transform((text) => featureKeys(text.split(',')))
    .optional(),
  /** A neighbourhood's name. */
  area: z.string().max(120).optional(),
  /** `west,south,east,north`, ends included. */
  bbox: z
    .string()
    .max(120)
    .transform((text) => text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part))))
    .pipe(bboxSchema)
    .optional(),
});
/** As a caller writes them. */
export type ResultFiltersInput = z.input<typeof resultFiltersSchema>;
export type ResultFilters = z.output<typeof resultFiltersSchema>;
