import { z } from 'zod';
import { endpoint } from '../endpoint';
import { daySchema, idSchema, instantSchema, pageOf, wholeNumber } from '../fields';
import { homeSchema } from '../listings/home';
import { TRAVEL_MODES } from '../searches/search';
import {
  futureTimeSchema,
  VIEWING_LIMITS,
  VIEWING_STATUSES,
  viewingDaySchema,
  viewingRequestSchema,
  viewingSchema,
} from './viewing';

/** A home on the shortlist of a search that the client has shared. */
const clientHomeSchema = z.object({
  searchId: idSchema,
  property: homeSchema,
  viewingStatus: z.enum(VIEWING_STATUSES).nullable(),
  yours: z.boolean(),
  /** The agent's free slots, soonest first. */
  slots: z.array(instantSchema),
});
export type ClientHome = z.output<typeof clientHomeSchema>;

const viewingDayRequestSchema = viewingRequestSchema.omit({ propertyId: true, slots: true }).extend({
  travelMode: z.enum(TRAVEL_MODES, 'Choose transit, cycle, walk or drive'),
  stops: z
    .array(z.object({ propertyId: idSchema.toLowerCase(), slot: futureTimeSchema }))
    .min(1, 'Choose a home')
    .max(VIEWING_LIMITS.homesInDay, `A day takes up to ${VIEWING_LIMITS.homesInDay} homes`),
});

const diaryViewingSchema = viewingSchema.extend({ requestId: idSchema, clientName: z.string() });
export type DiaryViewing = z.output<typeof diaryViewingSchema>;

const dueDateSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  clientName: z.string(),
  title: z.string(),
  dueOn: daySchema,
});
export type DiaryDueDate = z.output<typeof dueDateSchema>;

const diarySchema = z.object({
  viewings: z.array(diaryViewingSchema),
  dueDates: z.array(dueDateSchema),
});
export type Diary = z.output<typeof diarySchema>;

export const diaryApi = {
  clientHomes: endpoint({
    method: 'GET',
    path: '/concierge/requests/:id/homes',
    summary: "The client's 100 latest shortlisted homes, with agents' free slots",
    audience: ['concierge'],
    response: pageOf(clientHomeSchema),
  }),
  requestDay: endpoint({
    method: 'POST',
    path: '/viewing-days',
    summary: 'Request several viewings at once: all of them, or none',
    audience: ['concierge'],
    body: viewingDayRequestSchema,
    response: pageOf(viewingSchema),
  }),
  read: endpoint({
    method: 'GET',
    path: '/concierge/diary',
    summary:
      "Every client's viewings and due dates over some UK days. A span that holds today also gives what is overdue",
    audience: ['concierge'],
    query: z.object({
      from: viewingDaySchema.optional(),
      days: z.coerce
        .number<number>()
        .pipe(wholeNumber('Days', 1, 31))
        .default(14),
    }),
    response: diarySchema,
  }),
};
