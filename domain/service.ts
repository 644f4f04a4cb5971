import { z } from 'zod';
import { ROLES } from './accounts/user';
import { endpoint } from './endpoint';

const sampleAccountSchema = z.object({
  displayName: z.string(),
  role: z.enum(ROLES),
  about: z.string(),
  email: z.string(),
  password: z.string(),
});
export type SampleAccount = z.output<typeof sampleAccountSchema>;

export const serviceApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: '200 once places and listings are loaded, while the database answers',
    audience: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  openapi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    audience: 'public',
    produces: 'application/json',
  }),
  about: endpoint({
    method: 'GET',
    path: '/about',
    summary: 'The version, and in the demo its sample accounts',
    audience: 'public',
    response: z.object({
      version: z.string(),
      demo: z.boolean(),
      sampleAccounts: z.array(sampleAccountSchema),
    }),
  }),
  backup: endpoint({
    method: 'GET',
    path: '/admin/backup',
    summary: 'The database, uploads, places and secrets as one archive',
    audience: 'admin',
    produces: 'application/gzip',
  }),
};
