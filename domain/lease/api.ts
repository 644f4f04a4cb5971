import { z } from 'zod';
import { endpoint } from '../endpoint';
import { pageOf, requiredText } from '../fields';
import { findingSchema } from './finding';
import { leaseDocumentSchema, leaseDraftSchema, leaseReviewSchema } from './review';
import { leaseCheckSchema } from './terms';

export const leaseApi = {
  check: endpoint({
    method: 'POST',
    path: '/lease-checks',
    summary: "Check a lease's terms against its nation's rules. Nothing is stored",
    audience: ['concierge'],
    body: leaseCheckSchema,
    response: z.object({ items: z.array(findingSchema) }),
  }),
  reviews: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/lease-reviews',
    summary: "Every published version, newest first, after the concierge's own draft",
    audience: ['seeker', 'concierge'],
    response: pageOf(leaseReviewSchema),
  }),
  saveDraft: endpoint({
    method: 'PUT',
    path: '/concierge/requests/:id/lease-reviews/draft',
    summary: 'Save the draft, which the client does not see',
    audience: ['concierge'],
    body: leaseDraftSchema,
    response: leaseReviewSchema,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/lease-reviews',
    summary: 'Publish the next version, in place of any draft. Repeating it adds nothing',
    audience: ['concierge'],
    body: leaseDraftSchema,
    response: leaseReviewSchema,
  }),
  upload: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/lease-documents',
    summary: 'Upload a lease as a PDF, in the multipart field `file`',
    audience: ['concierge'],
    consumes: 'multipart/form-data',
    query: z.object({ name: requiredText('a file name', 255).default('Lease.pdf') }),
    response: leaseDocumentSchema,
  }),
  download: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/lease-documents/:documentId',
    summary: 'A lease, for those who may read the thread',
    audience: ['seeker', 'concierge'],
    produces: 'application/pdf',
  }),
};
