import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

export const ROLES = ['seeker', 'agent', 'concierge'] as const;
export type Role = (typeof ROLES)[number];

/** A person's own account. Other people only ever see an id and a display name. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  displayName: z.string(),
  role: z.enum(ROLES),
  notificationsOn: z.boolean(),
  /** False for an account that signs in with Apple. */
  hasPassword: z.boolean(),
  createdAt: instantSchema,
});
export type Account = z.output<typeof userSchema>;

export const personSchema = z.object({ id: idSchema, displayName: z.string() });
export type Person = z.output<typeof personSchema>;
