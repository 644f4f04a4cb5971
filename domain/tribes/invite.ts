import { z } from 'zod';
import { idSchema, instantSchema } from '../fields';

export const INVITE_DAYS = 7;
export const INVITE_CODE_LENGTH = 8;

/** Without the look-alikes 0 and O, and 1, I and L. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** The code in what someone typed or pasted: any case, with spaces or hyphens, or a whole invitation with its link. */
export function readInviteCode(typed: string): string {
  const inLink = /join\/([a-z\d]+)/i.exec(typed)?.[1];
  return (inLink ?? typed).replace(/[^a-z\d]/gi, '').toUpperCase();
}

/** "ABCD-EFGH", which is easier to read aloud. */
export const formatInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

export const inviteSchema = z.object({
  code: z.string(),
  searchId: idSchema,
  link: z.string(),
  expiresAt: instantSchema,
});
export type Invite = z.output<typeof inviteSchema>;

/** All that the holder of a good code learns before joining. */
export const invitePreviewSchema = z.object({
  city: z.string(),
  invitedBy: z.string(),
  memberCount: z.number(),
  /** Set when the caller is in that tribe already. */
  joinedSearchId: idSchema.nullable(),
});
export type InvitePreview = z.output<typeof invitePreviewSchema>;
