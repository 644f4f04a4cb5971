import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { endpoint } from '../endpoint';
import { instantSchema, pageOf, pageQuery } from '../fields';
import { homeSchema } from '../listings/home';
import { searchPatchSchema } from '../searches/search';
import { RESULT_SORTS, resultFiltersSchema } from './filters';
import { adviceSchema, areaSchema, clusterSchema, shadingSchema, tasteSummarySchema } from './insights';
import { resultSchema } from './match';

const resultsQuery = resultFiltersSchema.extend({
  limit: pageQuery.shape.limit,
  /** Longer than other cursors, since it carries the taste that ranked the first page. */
  cursor: z.string().max(4000).optional(),
  sort: z.enum(RESULT_SORTS, 'Sort by score, rent or newest').default('score'),
});
export type ResultsQuery = z.output<typeof resultsQuery>;

const resultsPageSchema = pageOf(resultSchema).extend({
  total: z.number(),
  /** How many of `total` suit everyone's limit. */
  withinLimits: z.number(),
});
export type ResultsPage = z.output<typeof resultsPageSchema>;

const hiddenHomeSchema = z.object({ property: homeSchema, hiddenBy: personSchema, hiddenAt: instantSchema });
export type HiddenHome = z.output<typeof hiddenHomeSchema>;

export const matchingApi = {
  results: endpoint({
    method: 'GET',
    path: '/searches/:id/results',
    summary: 'Ranked homes. Later pages keep the order of the first, however your taste changes meanwhile',
    audience: 'user',
    query: resultsQuery,
    response: resultsPageSchema,
  }),
  variation: endpoint({
    method: 'POST',
    path: '/searches/:id/variation',
    summary: 'The results that the search would have with these changes. Nothing is saved',
    audience: 'user',
    query: resultsQuery,
    body: searchPatchSchema,
    response: resultsPageSchema,
  }),
  clusters: endpoint({
    method: 'GET',
    path: '/searches/:id/map',
    summary: "Results as map clusters. `bbox` is the map's view; the default is the search's box",
    audience: 'user',
    query: resultFiltersSchema,
    response: z.object({ total: z.number(), items: z.array(clusterSchema) }),
  }),
  areas: endpoint({
    method: 'GET',
    path: '/searches/:id/areas',
    summary: 'Neighbourhoods, best for the whole group first',
    audience: 'user',
    query: pageQuery,
    response: pageOf(areaSchema).extend({ total: z.number(), shading: shadingSchema }),
  }),
  suggestions: endpoint({
    method: 'GET',
    path: '/searches/:id/suggestions',
    summary: 'The small changes that help most, and how many homes each requirement removed',
    audience: 'user',
    response: adviceSchema,
  }),
  hidden: endpoint({
    method: 'GET',
    path: '/searches/:id/hidden',
    summary: 'Hidden homes with who hid each, latest first',
    audience: 'user',
    query: pageQuery,
    response: pageOf(hiddenHomeSchema),
  }),
  hide: endpoint({
    method: 'PUT',
    path: '/searches/:id/hidden/:propertyId',
    summary: 'Hide a home from this search, for the whole tribe',
    audience: ['seeker'],
  }),
  restore: endpoint({
    method: 'DELETE',
    path: '/searches/:id/hidden/:propertyId',
    summary: 'Bring back a hidden home',
    audience: ['seeker'],
  }),
  taste: endpoint({
    method: 'GET',
    path: '/me/taste',
    summary: 'What has been learned of your taste',
    audience: ['seeker'],
    response: tasteSummarySchema,
  }),
  resetTaste: endpoint({
    method: 'DELETE',
    path: '/me/taste',
    summary: 'Forget your taste. Shortlists, ratings and hidden homes stay',
    audience: ['seeker'],
  }),
};
