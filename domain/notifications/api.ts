import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, MAX_PAGE_SIZE, pageOf, pageQuery } from '../fields';
import { activitySchema } from './activity';

export const notificationsApi = {
  activity: endpoint({
    method: 'GET',
    path: '/activity',
    summary: 'What is new for you, newest first, and how much of it is unread',
    audience: 'user',
    query: pageQuery,
    response: pageOf(activitySchema).extend({ unread: z.number() }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/activity/read',
    summary: 'Mark these entries as read, or all of them',
    audience: 'user',
    body: z.object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE).optional() }),
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/me/push-token',
    summary: "Send this session's push messages to an Expo push token",
    audience: 'user',
    body: z.object({
      token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'That is not an Expo push token'),
    }),
  }),
};
