import { z } from 'zod';
import { idSchema, instantSchema, optionalText, requiredText } from '../fields';
import { NATIONS } from '../places/geo';
import { findingSchema } from './finding';
import { leaseTermsSchema } from './terms';

export const MAX_LEASE_BYTES = 20 * 1024 * 1024;
export const MAX_LEASE_NOTES = 30;
export const MAX_LEASE_VERSIONS = 50;

const leaseNoteSchema = z.object({
  /** A `concern` is listed with the queries, and a `tip` after them. */
  level: z.enum(['concern', 'tip'], 'Choose concern or tip'),
  text: requiredText('the note', 1000),
});
export type LeaseNote = z.output<typeof leaseNoteSchema>;

export const leaseDocumentSchema = z.object({ id: idSchema, name: z.string(), bytes: z.number() });
export type LeaseDocument = z.output<typeof leaseDocumentSchema>;

export const leaseDraftSchema = z.object({
  /** The nation is taken from this home's location. */
  propertyId: idSchema.toLowerCase(),
  documentId: idSchema.nullish(),
  terms: leaseTermsSchema,
  summary: optionalText('the summary', 2000).default(''),
  notes: z.array(leaseNoteSchema).max(MAX_LEASE_NOTES, `Add up to ${MAX_LEASE_NOTES} notes`).default([]),
});
export type LeaseDraft = z.output<typeof leaseDraftSchema>;

export const leaseReviewSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  homeLabel: z.string(),
  nation: z.enum(NATIONS),
  /** Counted for each home. Null on the draft, which only the concierge is given. */
  version: z.number().nullable(),
  publishedAt: instantSchema.nullable(),
  authorName: z.string(),
  document: leaseDocumentSchema.nullable(),
  terms: leaseTermsSchema,
  summary: z.string(),
  notes: z.array(leaseNoteSchema),
  /** As they stood when it was saved, so a later change in the law does not rewrite a published review. */
  findings: z.array(findingSchema),
});
export type LeaseReview = z.output<typeof leaseReviewSchema>;
