import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, optionalText, pageOf, pageQuery, requiredText } from '../fields';
import { briefSchema, packageSchema, requestSchema, requestSummarySchema } from './request';

export const TEST_CARDS = { succeeds: '4242424242424242', declined: '4000000000000002' } as const;

const cityFields = { city: requiredText('a city', 120), placeId: z.string().max(120).optional() };

const conciergeTermsSchema = z.object({
  servedCities: z.array(z.string()),
  pricesPence: z.record(packageSchema, z.number()),
  payments: z.enum(['test', 'gateway', 'off']),
  /** The city that was asked about, by the name that it counts under. */
  city: z.object({ name: z.string(), served: z.boolean(), requested: z.boolean() }).nullable(),
});
export type ConciergeTerms = z.output<typeof conciergeTermsSchema>;

export const cityRequestInputSchema = z.object({
  ...cityFields,
  note: optionalText('your note', 500).nullish(),
});

const tribeShareSchema = z.object({
  requestId: idSchema,
  status: z.enum(['asked', 'shared']),
  client: personSchema,
  concierge: personSchema.nullable(),
  /** The caller may open the request. */
  following: z.boolean(),
});
export type TribeShare = z.output<typeof tribeShareSchema>;

export const hiringApi = {
  terms: endpoint({
    method: 'GET',
    path: '/concierge/terms',
    summary: 'Served cities, prices and how to pay; with `city`, whether that one is served',
    audience: 'user',
    query: z.object(cityFields).partial(),
    response: conciergeTermsSchema,
  }),
  requestCity: endpoint({
    method: 'POST',
    path: '/city-requests',
    summary: 'Ask for the concierge to come to a city. Each person counts once per city',
    audience: ['seeker'],
    body: cityRequestInputSchema,
    response: z.object({
      id: idSchema,
      userId: idSchema,
      city: z.string(),
      note: z.string().nullable(),
      createdAt: instantSchema,
    }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/concierge/requests',
    summary: 'Start hiring a concierge. The search is shared if you own it; otherwise its owner is asked',
    audience: ['seeker'],
    body: z.object({
      ...cityFields,
      package: packageSchema,
      searchId: idSchema.nullish(),
      brief: briefSchema.optional(),
    }),
    response: requestSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/concierge/requests',
    summary: 'Your requests, and those that a tribe member lets you follow, newest first',
    audience: ['seeker'],
    query: pageQuery,
    response: pageOf(requestSummarySchema),
  }),
  read: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id',
    summary: 'A request. Reading it settles a payment that was under way',
    audience: 'user',
    response: requestSchema,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/concierge/requests/:id',
    summary: 'Change the brief, or the package before paying',
    audience: ['seeker'],
    body: z.object({ package: packageSchema, brief: briefSchema }).partial(),
    response: requestSchema,
  }),
  pay: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/payment',
    summary:
      "Pay, once however often it is called. While `payment.url` is set, the card goes on the gateway's page",
    audience: ['seeker'],
    body: z.object({ paymentMethod: optionalText('a payment method', 500).optional() }),
    response: requestSchema,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/cancel',
    summary: 'Cancel, with a full refund, until the concierge has started work',
    audience: ['seeker'],
    response: requestSchema,
  }),
  complete: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/complete',
    summary: "Finish an active request, which ends the concierge's access",
    audience: ['seeker', 'concierge'],
  }),
};

export const sharingApi = {
  share: endpoint({
    method: 'PUT',
    path: '/concierge/requests/:id/shares/:searchId',
    summary: "As the client, share a search or ask its owner to. As the search's owner, agree",
    audience: ['seeker'],
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/concierge/requests/:id/shares/:searchId',
    summary: "Stop sharing a search, or say no, as the client or the search's owner",
    audience: ['seeker'],
  }),
  onSearch: endpoint({
    method: 'GET',
    path: '/searches/:id/concierges',
    summary: 'The concierges that a search is shared with, and those that its owner is asked about',
    audience: ['seeker'],
    response: z.object({ items: z.array(tribeShareSchema), ownerId: idSchema }),
  }),
  guests: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/guests',
    summary: 'The tribe members who could follow the request, and which of them do',
    audience: ['seeker'],
    response: z.object({ items: z.array(personSchema.extend({ following: z.boolean() })) }),
  }),
  addGuest: endpoint({
    method: 'PUT',
    path: '/concierge/requests/:id/guests/:userId',
    summary: 'Let a tribe member read the thread, the lease review and the move-in list',
    audience: ['seeker'],
  }),
  removeGuest: endpoint({
    method: 'DELETE',
    path: '/concierge/requests/:id/guests/:userId',
    summary: 'Stop a tribe member following the request',
    audience: ['seeker'],
  }),
};
