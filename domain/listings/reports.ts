import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, optionalText, pageOf, pageQuery } from '../fields';
import { listingSchema } from './listing';

export const REPORT_REASONS = ['scam', 'unavailable', 'misleading', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportInputSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose what is wrong'),
  note: optionalText('your note', 1000).optional(),
});

const listingReportSchema = z.object({
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  createdAt: instantSchema,
  property: listingSchema.pick({ id: true, address: true, postcode: true, rentPcm: true, status: true }),
  agent: z.object({ id: idSchema, displayName: z.string(), email: z.string().nullable() }),
});
export type ListingReport = z.output<typeof listingReportSchema>;

export const reportsApi = {
  report: endpoint({
    method: 'POST',
    path: '/properties/:id/reports',
    summary: 'Report a listing to the operator. Its agent is not told who did',
    audience: 'user',
    body: reportInputSchema,
  }),
  open: endpoint({
    method: 'GET',
    path: '/admin/reports',
    summary: 'Reports that have not been dealt with, oldest first',
    audience: 'admin',
    query: pageQuery,
    response: pageOf(listingReportSchema),
  }),
  dismiss: endpoint({
    method: 'POST',
    path: '/admin/reports/:id/dismiss',
    summary: 'Close a report and leave the listing up',
    audience: 'admin',
  }),
  takeDown: endpoint({
    method: 'POST',
    path: '/admin/properties/:id/remove',
    summary: 'Remove a listing for good and close its reports',
    audience: 'admin',
  }),
};
