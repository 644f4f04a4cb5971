import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, pageOf, pageQuery } from '../fields';
import { commuterInputSchema, commuterSchema } from '../searches/search';
import { invitePreviewSchema, inviteSchema } from './invite';
import {
  commentInputSchema,
  commentSchema,
  commentTextSchema,
  ratingInputSchema,
  ratingSchema,
} from './rating';
import {
  comparedHomeSchema,
  comparisonQuerySchema,
  shortlistInputSchema,
  shortlistItemSchema,
  shortlistPageSchema,
  shortlistQuerySchema,
} from './shortlist';
import { membershipSchema, tribeSchema } from './tribe';

const seekers = ['seeker'] as const;
const readers = ['seeker', 'concierge'] as const;
const byCode = z.object({ code: z.string() });

export const tribesApi = {
  read: endpoint({
    method: 'GET',
    path: '/searches/:id/tribe',
    summary: "A search's members, their commutes, and any concierge who can see it",
    audience: readers,
    response: tribeSchema,
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/searches/:id/members/:userId',
    summary: 'Remove a member, or leave. An owner who leaves archives the search',
    audience: seekers,
  }),
  handOver: endpoint({
    method: 'PUT',
    path: '/searches/:id/owner',
    summary: 'Make another member the owner',
    audience: seekers,
    body: z.object({ userId: idSchema.toLowerCase() }),
    response: tribeSchema,
  }),
  archive: endpoint({
    method: 'POST',
    path: '/searches/:id/archive',
    summary: 'Make a search read-only for good',
    audience: seekers,
    response: tribeSchema,
  }),
  saveCommute: endpoint({
    method: 'PUT',
    path: '/searches/:id/my-commute',
    summary: 'Add or edit your own commute',
    audience: seekers,
    body: commuterInputSchema.omit({ id: true }),
    response: commuterSchema,
  }),
  removeCommute: endpoint({
    method: 'DELETE',
    path: '/searches/:id/my-commute',
    summary: 'Remove your own commute',
    audience: seekers,
  }),
  claimCommute: endpoint({
    method: 'PUT',
    path: '/searches/:id/commuters/:commuterId/claim',
    summary: 'Make a commuter that the owner entered your own',
    audience: seekers,
    response: commuterSchema,
  }),
  releaseCommute: endpoint({
    method: 'DELETE',
    path: '/searches/:id/commuters/:commuterId/claim',
    summary: 'Give back a commuter that you claimed by mistake',
    audience: seekers,
  }),
};

export const invitesApi = {
  create: endpoint({
    method: 'POST',
    path: '/invites',
    summary: 'A new code, good for one person and seven days',
    audience: seekers,
    body: z.object({ searchId: idSchema }),
    response: inviteSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/searches/:id/invites',
    summary: "A search's unused invites, newest first",
    audience: seekers,
    query: pageQuery,
    response: pageOf(inviteSchema),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/searches/:id/invites/:code',
    summary: 'Cancel an unused invite',
    audience: seekers,
    params: byCode.extend({ id: idSchema.toLowerCase() }),
  }),
  preview: endpoint({
    method: 'GET',
    path: '/invites/:code',
    summary: 'Who invited you, and to which city',
    audience: seekers,
    params: byCode,
    response: invitePreviewSchema,
  }),
  join: endpoint({
    method: 'POST',
    path: '/invites/:code/join',
    summary: 'Join a tribe',
    audience: seekers,
    params: byCode,
    response: membershipSchema,
  }),
};

export const shortlistApi = {
  add: endpoint({
    method: 'POST',
    path: '/shortlist',
    summary: 'Shortlist a home, or bring it back from Ruled out. From a concierge it is a proposal',
    audience: readers,
    body: shortlistInputSchema,
    response: shortlistItemSchema,
  }),
  ruleOut: endpoint({
    method: 'DELETE',
    path: '/shortlist/:id',
    summary: 'Move a home to Ruled out, with its ratings',
    audience: seekers,
    response: shortlistItemSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/searches/:id/shortlist',
    summary: "A search's shortlist, with the tribe's ratings",
    audience: readers,
    query: shortlistQuerySchema,
    response: shortlistPageSchema,
  }),
  item: endpoint({
    method: 'GET',
    path: '/searches/:id/shortlist/:itemId',
    summary: 'One shortlisted home',
    audience: readers,
    response: shortlistItemSchema,
  }),
  compare: endpoint({
    method: 'GET',
    path: '/searches/:id/comparison',
    summary: 'Two to four shortlisted homes, with commutes and facilities',
    audience: readers,
    query: comparisonQuerySchema,
    response: z.object({ items: z.array(comparedHomeSchema) }),
  }),
};

export const ratingsApi = {
  save: endpoint({
    method: 'POST',
    path: '/ratings',
    summary: 'Rate a shortlisted home. Repeating it for the same stage edits the rating',
    audience: seekers,
    body: ratingInputSchema,
    response: ratingSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/ratings/:id',
    summary: 'Delete your rating, with its photos',
    audience: seekers,
  }),
};

export const commentsApi = {
  add: endpoint({
    method: 'POST',
    path: '/comments',
    summary: 'Comment on a shortlisted home',
    audience: readers,
    body: commentInputSchema,
    response: commentSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/searches/:id/shortlist/:itemId/comments',
    summary: "A shortlisted home's free remarks, newest first",
    audience: readers,
    query: pageQuery,
    response: pageOf(commentSchema),
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/comments/:id',
    summary: 'Edit your comment',
    audience: readers,
    body: commentTextSchema,
    response: commentSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your comment',
    audience: readers,
  }),
};
