import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { endpoint } from '../endpoint';
import { idSchema, instantSchema, pageOf, pageQuery } from '../fields';
import {
  agentViewingSchema,
  attendeeIdsSchema,
  declineSchema,
  offeredSlotSchema,
  offeredSlotsInputSchema,
  viewingDaySchema,
  viewingReportInputSchema,
  viewingRequestSchema,
  viewingSchema,
} from './viewing';

const TRIBE_SIDE = ['seeker', 'concierge'] as const;
/** A concierge answers for the agent of a home that they found elsewhere. */
const AGENT_SIDE = ['agent', 'concierge'] as const;

const INBOX_TRAYS = ['pending', 'confirmed', 'past'] as const;
export type InboxTray = (typeof INBOX_TRAYS)[number];

export const viewingsApi = {
  request: endpoint({
    method: 'POST',
    path: '/viewings',
    summary: 'Ask to view a home, at one offered slot or up to three proposed times',
    audience: TRIBE_SIDE,
    body: viewingRequestSchema,
    response: viewingSchema,
  }),
  read: endpoint({
    method: 'GET',
    path: '/viewings/:id',
    summary: "A viewing, for the search's readers and the home's agent",
    audience: 'user',
    response: viewingSchema,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/viewings/:id/confirm',
    summary: 'Confirm one of the times asked for',
    audience: AGENT_SIDE,
    body: z.object({ slot: instantSchema }),
    response: viewingSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/viewings/:id/decline',
    summary: 'Decline a viewing, with a reason',
    audience: AGENT_SIDE,
    body: declineSchema,
    response: viewingSchema,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/viewings/:id/cancel',
    summary: 'Cancel a pending or confirmed viewing',
    audience: 'user',
    response: viewingSchema,
  }),
  finish: endpoint({
    method: 'POST',
    path: '/viewings/:id/done',
    summary: 'Mark a viewing that has begun as done. Otherwise that happens when it ends',
    audience: 'user',
    response: viewingSchema,
  }),
  setAttendees: endpoint({
    method: 'PUT',
    path: '/viewings/:id/attendees',
    summary: 'Say who is going',
    audience: TRIBE_SIDE,
    body: z.object({ attendeeIds: attendeeIdsSchema }),
    response: viewingSchema,
  }),
  report: endpoint({
    method: 'PUT',
    path: '/viewings/:id/report',
    summary: "Post or edit the concierge's report to the tribe",
    audience: ['concierge'],
    body: viewingReportInputSchema,
    response: viewingSchema,
  }),
  ofSearch: endpoint({
    method: 'GET',
    path: '/searches/:id/viewings',
    summary: "A search's viewings: open ones soonest first, others latest first",
    audience: TRIBE_SIDE,
    query: pageQuery.extend({
      show: z.enum(['all', 'open', 'past']).default('all'),
      propertyId: idSchema.optional(),
    }),
    response: pageOf(viewingSchema),
  }),
  possibleAttendees: endpoint({
    method: 'GET',
    path: '/searches/:id/attendees',
    summary: 'Who can be named as going to a viewing: the tribe and its concierge',
    audience: TRIBE_SIDE,
    response: pageOf(personSchema.extend({ concierge: z.boolean() })),
  }),
  calendar: endpoint({
    method: 'GET',
    path: '/searches/:id/viewings.ics',
    summary: 'Open viewings as a calendar file, or those of one UK day',
    audience: TRIBE_SIDE,
    query: z.object({ day: viewingDaySchema.optional() }),
    produces: 'text/calendar; charset=utf-8',
  }),
  inbox: endpoint({
    method: 'GET',
    path: '/agent/viewings',
    summary: "Viewings of the agent's homes",
    audience: ['agent'],
    query: pageQuery.extend({ tray: z.enum(INBOX_TRAYS).optional() }),
    response: pageOf(agentViewingSchema),
  }),
};

export const slotsApi = {
  list: endpoint({
    method: 'GET',
    path: '/properties/:id/slots',
    summary: "A home's future viewing slots, soonest first",
    audience: 'user',
    response: pageOf(offeredSlotSchema),
  }),
  offer: endpoint({
    method: 'POST',
    path: '/properties/:id/slots',
    summary: 'Offer viewing slots. Times already offered are skipped',
    audience: AGENT_SIDE,
    body: offeredSlotsInputSchema,
    response: pageOf(offeredSlotSchema),
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/properties/:id/slots/:slotId',
    summary: 'Stop offering a slot. Viewings at that time stand',
    audience: AGENT_SIDE,
  }),
};
