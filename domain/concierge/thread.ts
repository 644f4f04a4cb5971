import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, pageOf, pageQuery, requiredText } from '../fields';
import { homeSchema } from '../listings/home';
import { CARD_KINDS } from './request';

const MAX_MESSAGE_LENGTH = 4000;

const cardSchema = z.object({
  kind: z.enum(CARD_KINDS),
  /** The shortlist item, viewing, offer or review. */
  refId: z.string(),
  /** The screen that it opens, as a path under `/app/`. */
  link: z.string(),
  detail: z.string().nullable(),
  /** The home that it is about, while that is public. */
  home: homeSchema.nullable(),
});

export const messageSchema = z.object({
  id: idSchema,
  conciergeRequestId: idSchema,
  senderId: idSchema.nullable(),
  sender: personSchema.nullable(),
  /** For a card, its title. */
  text: z.string(),
  card: cardSchema.nullable(),
  sentAt: instantSchema,
  /** Rises through the thread. */
  position: z.number(),
});
export type ThreadMessage = z.output<typeof messageSchema>;

export const threadApi = {
  list: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/messages',
    summary: 'The thread, newest first',
    audience: ['seeker', 'concierge'],
    query: pageQuery,
    response: pageOf(messageSchema),
  }),
  send: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/messages',
    summary: 'Send a message. Sending the same `id` again adds nothing',
    audience: ['seeker', 'concierge'],
    body: z.object({ id: idSchema.optional(), text: requiredText('a message', MAX_MESSAGE_LENGTH) }),
    response: messageSchema,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/concierge/requests/:id/messages/read',
    summary: 'Mark the thread as read up to a position',
    audience: ['seeker', 'concierge'],
    body: z.object({ position: z.int().min(0) }),
  }),
};
