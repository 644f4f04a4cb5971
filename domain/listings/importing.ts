import { z } from 'zod';
import { endpoint } from '../endpoint';
import { queryFlag } from '../fields';

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 64 * 1024 * 1024;

const rowErrorSchema = z.object({
  /** As a spreadsheet numbers it, so the row under a first-row header is 2. */
  row: z.number(),
  field: z.string(),
  message: z.string(),
});
export type RowError = z.output<typeof rowErrorSchema>;

const importReportSchema = z.object({
  created: z.number(),
  /** Rows whose reference was already known. */
  updated: z.number(),
  /** Of `updated`, rows that were the same as last time. */
  unchanged: z.number(),
  /** Rows left out. Each has at least one entry in `errors`. */
  rejected: z.number(),
  errors: z.array(rowErrorSchema),
  /** Headings that we don't know. */
  ignoredColumns: z.array(z.string()),
  /** Live homes from earlier imports that this file does not list, with the first few references. */
  missing: z.object({ count: z.number(), references: z.array(z.string()) }),
  /** How many of those were unpublished. */
  unpublished: z.number(),
});
export type ImportReport = z.output<typeof importReportSchema>;

export const importApi = {
  importFile: endpoint({
    method: 'POST',
    path: '/properties/import',
    summary: 'Create and update your listings from a CSV file. Good rows are kept',
    audience: ['agent'],
    query: z.object({ unpublishMissing: queryFlag.default(false) }),
    consumes: 'text/csv',
    response: importReportSchema,
  }),
  template: endpoint({
    method: 'GET',
    path: '/properties/import/template.csv',
    summary: 'A CSV file with every column and an example row',
    audience: 'public',
    produces: 'text/csv; charset=utf-8',
  }),
};
