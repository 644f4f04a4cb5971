import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { idSchema, instantSchema } from '../fields';
import { ACCESS_KINDS, commuterSchema } from '../searches/search';

/** The owner included. */
export const MAX_MEMBERS = 10;

export const MEMBER_ROLES = ['owner', 'member'] as const;

export const membershipSchema = z.object({
  searchId: idSchema,
  userId: idSchema,
  role: z.enum(MEMBER_ROLES),
  joinedAt: instantSchema,
});
export type Membership = z.output<typeof membershipSchema>;

const memberSchema = personSchema.extend({ role: z.enum(MEMBER_ROLES), joinedAt: instantSchema });
export type Member = z.output<typeof memberSchema>;

/** Who is in a search, and who else can see into it. */
export const tribeSchema = z.object({
  searchId: idSchema,
  city: z.string(),
  status: z.enum(['active', 'archived']),
  /** The caller's own standing. */
  access: z.enum(ACCESS_KINDS),
  members: z.array(memberSchema),
  concierges: z.array(personSchema),
  commuters: z.array(commuterSchema),
});
export type Tribe = z.output<typeof tribeSchema>;

/** What the caller may change. The server enforces the same. */
export function powersIn({ access, status }: Pick<Tribe, 'access' | 'status'>): {
  comment: boolean;
  decide: boolean;
  manage: boolean;
} {
  const active = status === 'active';
  return { comment: active, decide: active && access !== 'concierge', manage: active && access === 'owner' };
}
