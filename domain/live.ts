import { z } from 'zod';
import type { Person } from './accounts/user';

export const LIVE_PATH = '/live';

export const LIVE_EVENT_TYPES = [
  'shortlist.added',
  'shortlist.updated',
  'rating.saved',
  'rating.deleted',
  'comment.added',
  'comment.updated',
  'tribe.updated',
  'search.updated',
  'access.lost',
  'viewing.updated',
  'offer.updated',
  'message.new',
  'concierge.updated',
  'question.updated',
  'activity.new',
] as const;
export type LiveEventType = (typeof LIVE_EVENT_TYPES)[number];

/** A notice that something changed. It names the record and never carries stars or text: clients read those over HTTP. */
export const liveEventSchema = z.object({
  type: z.enum(LIVE_EVENT_TYPES),
  searchId: z.string().optional(),
  propertyId: z.string().optional(),
  shortlistItemId: z.string().optional(),
  requestId: z.string().optional(),
  /** The rating, comment, viewing, offer, message or question. */
  id: z.string().optional(),
  actor: z.object({ id: z.string(), displayName: z.string() }).optional(),
});
export type LiveEvent = z.output<typeof liveEventSchema>;

/** A caller without their session, fit to go in a live event. */
export const asActor = ({ id, displayName }: Person): Person => ({ id, displayName });
