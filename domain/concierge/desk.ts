import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { endpoint } from '../endpoint';
import { daySchema, idSchema, instantSchema, optionalText, pageOf, pageQuery, requiredText } from '../fields';
import { listingSchema, privateHomeInputSchema } from '../listings/listing';
import { packageSchema, requestSchema, requestSummarySchema } from './request';

/** All that a concierge learns of a client before claiming them. */
const queuedSchema = z.object({
  id: idSchema,
  clientName: z.string(),
  city: z.string(),
  package: packageSchema,
  moveBy: daySchema.nullable(),
  paidAt: instantSchema,
});
export type QueuedRequest = z.output<typeof queuedSchema>;

const deskClientSchema = requestSummarySchema.extend({ moveBy: daySchema.nullable() });
export type DeskClient = z.output<typeof deskClientSchema>;

const noteSchema = z.object({
  id: idSchema,
  author: personSchema,
  text: z.string(),
  createdAt: instantSchema,
});

const MAX_REASON_LENGTH = 500;

export const noteInputSchema = z.object({ text: requiredText('a note', 4000) });
export const proposalReasonSchema = z.object({ reason: requiredText('your reason', MAX_REASON_LENGTH) });

export const deskApi = {
  queue: endpoint({
    method: 'GET',
    path: '/concierge/queue',
    summary: 'Paid requests with no concierge, longest wait first',
    audience: ['concierge'],
    query: pageQuery,
    response: pageOf(queuedSchema).extend({ total: z.number() }),
  }),
  claim: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/claim',
    summary: 'Take a paid request',
    audience: ['concierge'],
    response: requestSchema,
  }),
  clients: endpoint({
    method: 'GET',
    path: '/concierge/clients',
    summary: 'Your clients, those who have waited longest for you first',
    audience: ['concierge'],
    query: pageQuery,
    response: pageOf(deskClientSchema).extend({ total: z.number(), waiting: z.number() }),
  }),
  addFoundHome: endpoint({
    method: 'POST',
    path: '/searches/:id/found-homes',
    summary: "Add a home found elsewhere to a client's shortlist. Nobody outside that search sees it",
    audience: ['concierge'],
    body: privateHomeInputSchema.extend({
      reason: optionalText('your reason', MAX_REASON_LENGTH).optional(),
    }),
    response: listingSchema,
  }),
  notes: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/notes',
    summary: 'Private notes on a client, newest first. The client never receives them',
    audience: ['concierge'],
    query: pageQuery,
    response: pageOf(noteSchema),
  }),
  addNote: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/notes',
    summary: 'Add a private note',
    audience: ['concierge'],
    body: noteInputSchema,
    response: noteSchema,
  }),
  deleteNote: endpoint({
    method: 'DELETE',
    path: '/concierge/requests/:id/notes/:noteId',
    summary: 'Delete a private note',
    audience: ['concierge'],
  }),
};
