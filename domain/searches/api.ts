import { z } from 'zod';
import { endpoint } from '../endpoint';
import { pageOf, pageQuery } from '../fields';
import { facilityCategorySchema } from '../places/facilities';
import { bboxSchema } from '../places/geo';
import { searchInputSchema, searchPatchSchema, searchSchema } from './search';

const searchSummarySchema = searchSchema.extend({
  memberCount: z.number(),
  /** How many results it has now. */
  total: z.number(),
  /** Results first published since the caller last opened it. */
  newMatches: z.number(),
});
export type SearchSummary = z.output<typeof searchSummarySchema>;

const searchPreviewSchema = z.object({
  /** The city's own name, however it was typed. */
  city: z.string(),
  /** False when no change to the other requirements could find a home there. */
  anyListed: z.boolean(),
  total: z.number(),
  /** How many of them suit everyone's limit. */
  withinLimits: z.number(),
  bbox: bboxSchema,
  /** How complete the data is for each kind of facility in the box. */
  coverage: z.record(facilityCategorySchema, z.enum(['full', 'thin', 'none'])),
});
export type SearchPreview = z.output<typeof searchPreviewSchema>;

export const searchesApi = {
  create: endpoint({
    method: 'POST',
    path: '/searches',
    summary: 'Create a search',
    audience: ['seeker'],
    body: searchInputSchema,
    response: searchSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/searches',
    summary: 'The searches that you own or have joined, newest first',
    audience: ['seeker'],
    query: pageQuery,
    response: pageOf(searchSummarySchema),
  }),
  read: endpoint({
    method: 'GET',
    path: '/searches/:id',
    summary: 'One search',
    audience: 'user',
    response: searchSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/searches/:id',
    summary:
      'Edit your search. Commutes that other members have claimed are kept, whatever `commuters` holds',
    audience: ['seeker'],
    body: searchPatchSchema,
    response: searchSchema,
  }),
  markVisited: endpoint({
    method: 'POST',
    path: '/searches/:id/visit',
    summary: 'Note that you have seen its results, which resets `newMatches`',
    audience: 'user',
  }),
  preview: endpoint({
    method: 'POST',
    path: '/searches/preview',
    summary: 'Count the homes of an unsaved search. When editing, `searchId` leaves out its hidden homes',
    audience: ['seeker', 'concierge'],
    query: z.object({ searchId: searchSchema.shape.id.optional() }),
    body: searchInputSchema,
    response: searchPreviewSchema,
  }),
};
