import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, pageOf, pageQuery } from '../fields';
import { homeMatchSchema } from '../matching/match';
import { facilityCategorySchema, nearbyFacilitySchema } from '../places/facilities';
import { listingInputSchema, listingSchema, statusSchema } from './listing';
import { questionSchema } from './questions';

/** A home's own page. `address`, `postcode` and `reference` are there only for those who may know them. */
const homeDetailSchema = listingSchema
  .partial({ address: true, postcode: true, reference: true, takenDown: true })
  .extend({
    agentName: z.string(),
    /** The nearest known facility of each kind. */
    facilities: z.array(nearbyFacilitySchema),
    /** Kinds whose data does not cover this home. */
    uncovered: z.array(facilityCategorySchema),
    /** The latest hundred. */
    questions: z.array(questionSchema),
    /** The tribe's offer on it was accepted. */
    yours: z.boolean(),
    /** With `searchId`: how it suits that search. The fields that a result has are repeated at the top level. */
    match: homeMatchSchema.optional(),
    ...homeMatchSchema.pick({ score: true, fit: true, reasons: true, commuteMinutes: true }).partial().shape,
  });
export type HomeDetail = z.output<typeof homeDetailSchema>;

/** Where a shared link leads, from the server's root. */
export const publicPagePath = (propertyId: string): string => `/homes/${propertyId}`;

export const listingsApi = {
  create: endpoint({
    method: 'POST',
    path: '/properties',
    summary: 'List a home',
    audience: ['agent'],
    body: listingInputSchema,
    response: listingSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/properties/:id',
    summary: 'Edit your listing. `status` publishes it, unpublishes it or marks it let',
    audience: ['agent', 'concierge'],
    body: listingInputSchema.partial(),
    response: listingSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/properties/:id',
    summary: 'Delete your listing. Tribes that shortlisted it keep their ratings',
    audience: ['agent', 'concierge'],
  }),
  detail: endpoint({
    method: 'GET',
    path: '/properties/:id',
    summary: 'A home. With `searchId`, also how it suits that search',
    audience: 'user',
    query: z.object({ searchId: idSchema.optional() }),
    response: homeDetailSchema,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/agent/listings',
    summary: 'Your listings, newest first. `q` looks in the address, postcode, area and reference',
    audience: ['agent'],
    query: pageQuery.extend({ status: statusSchema.optional(), q: z.string().trim().max(100).optional() }),
    response: pageOf(listingSchema),
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/homes/:id',
    summary: 'The page that a shared link opens, with preview tags',
    audience: 'public',
    params: z.object({ id: z.string() }),
    produces: 'text/html; charset=utf-8',
  }),
};
