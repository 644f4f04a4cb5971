import { z } from 'zod';
import { emailSchema } from '../accounts/api';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, pageOf, pageQuery } from '../fields';
import { packageSchema, paymentSchema, REQUEST_STATUSES } from './request';

export const ASSIGNMENT_CAUSES = ['claimed', 'assigned', 'released'] as const;

/** The operator sees who, what and the money, and never the brief, the notes or the thread. */
const ledgerEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  clientEmail: z.string().nullable(),
  city: z.string(),
  package: packageSchema,
  status: z.enum(REQUEST_STATUSES),
  conciergeId: idSchema.nullable(),
  amountPence: z.number(),
  paymentRef: z.string().nullable(),
  payment: paymentSchema,
  createdAt: instantSchema,
  /** Each change of concierge, oldest first. */
  history: z.array(
    z.object({ cause: z.enum(ASSIGNMENT_CAUSES), conciergeName: z.string(), at: instantSchema }),
  ),
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export const conciergeOperatorApi = {
  list: endpoint({
    method: 'GET',
    path: '/admin/concierge-requests',
    summary: 'Concierge requests, newest first',
    audience: 'admin',
    query: pageQuery.extend({
      status: z.enum(REQUEST_STATUSES, `Choose one of ${REQUEST_STATUSES.join(', ')}`).optional(),
    }),
    response: pageOf(ledgerEntrySchema),
  }),
  assign: endpoint({
    method: 'POST',
    path: '/admin/concierge-requests/:id/assign',
    summary: 'Assign or reassign a paid request. The new concierge gets its thread and notes',
    audience: 'admin',
    body: z.object({ email: emailSchema }),
    response: ledgerEntrySchema,
  }),
  refund: endpoint({
    method: 'POST',
    path: '/admin/concierge-requests/:id/refund',
    summary: 'End a paid request and refund it in full, once however often it is called',
    audience: 'admin',
    response: ledgerEntrySchema,
  }),
  demand: endpoint({
    method: 'GET',
    path: '/admin/city-requests',
    summary: 'Cities by how many people have asked for them',
    audience: 'admin',
    query: pageQuery,
    response: pageOf(
      z.object({
        city: z.string(),
        placeId: z.string(),
        people: z.number(),
        latestAt: instantSchema,
        /** The latest few. */
        notes: z.array(z.string()),
      }),
    ),
  }),
};
