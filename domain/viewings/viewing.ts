import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { daySchema, idSchema, instantSchema, optionalText, requiredText } from '../fields';
import { homeSchema } from '../listings/home';
import { photoSchema } from '../listings/photos';
import { TRAVEL_MODES } from '../searches/search';
import { DAY_MS, MINUTE_MS } from '../time';

export const VIEWING_LIMITS = {
  proposedTimes: 3,
  daysAhead: 366,
  offeredSlots: 200,
  reportPhotos: 12,
  homesInDay: 8,
} as const;

export const VIEWING_MINUTES = 30;

export const VIEWING_STATUSES = ['pending', 'confirmed', 'declined', 'cancelled', 'done'] as const;
export type ViewingStatus = (typeof VIEWING_STATUSES)[number];

export const OPEN_VIEWING_STATUSES = ['pending', 'confirmed'] as const;
export const isOpenViewing = ({ status }: { status: ViewingStatus }): boolean =>
  OPEN_VIEWING_STATUSES.some((open) => open === status);

export const viewingEnd = (slot: string): string =>
  new Date(Date.parse(slot) + VIEWING_MINUTES * MINUTE_MS).toISOString();

export const slotsInARow = (first: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) =>
    new Date(Date.parse(first) + index * VIEWING_MINUTES * MINUTE_MS).toISOString(),
  );

/** One spelling for each moment, so that times sent with different offsets compare equal. */
export const inUtc = (instant: string): string => new Date(instant).toISOString();

/** In UTC, earliest first, each once. */
export const distinctTimes = (instants: readonly string[]): string[] =>
  [...new Set(instants.map(inUtc))].sort();

export const futureTimeSchema = instantSchema
  .refine((slot) => !(Date.parse(slot) <= Date.now()), 'Choose a time in the future')
  .refine(
    (slot) => !(Date.parse(slot) > Date.now() + VIEWING_LIMITS.daysAhead * DAY_MS),
    'Choose a time within the next year',
  );

export const viewingDaySchema = daySchema.refine(
  (day) => day.startsWith('20'),
  'Choose a day in this century',
);

export const attendeeIdsSchema = z.array(idSchema.toLowerCase()).min(1, 'Choose who is going').max(11);
const viewingNoteSchema = optionalText('the note', 500);

export const viewingRequestSchema = z.object({
  propertyId: idSchema.toLowerCase(),
  searchId: idSchema.toLowerCase(),
  slots: z
    .array(futureTimeSchema, 'Choose a time')
    .min(1, 'Choose a time')
    .max(VIEWING_LIMITS.proposedTimes, `Propose up to ${VIEWING_LIMITS.proposedTimes} times`),
  /** For the agent. */
  note: viewingNoteSchema.nullish(),
  /** Members or their concierge. The default is the caller alone. */
  attendeeIds: attendeeIdsSchema.optional(),
});
export type ViewingRequest = z.output<typeof viewingRequestSchema>;

export const declineSchema = z.object({ reason: requiredText('a reason', 500) });

export const viewingReportInputSchema = z.object({
  text: requiredText('what you found', 4000),
  photoIds: z
    .array(idSchema)
    .max(VIEWING_LIMITS.reportPhotos, `A report takes up to ${VIEWING_LIMITS.reportPhotos} photos`)
    .default([]),
});
export type ViewingReportInput = z.output<typeof viewingReportInputSchema>;

/** A concierge's account of a viewing. It has no stars, so it stays out of the average. */
const viewingReportSchema = z.object({
  author: personSchema,
  text: z.string(),
  photos: z.array(photoSchema),
  postedAt: instantSchema,
});
export type ViewingReport = z.output<typeof viewingReportSchema>;

/** What the agent and the tribe both see. */
export const agentViewingSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  searchId: idSchema,
  requesterId: idSchema,
  requesterName: z.string(),
  property: homeSchema,
  /** Null for the tribe until a viewing is confirmed or an offer accepted. */
  address: z.string().nullable(),
  status: z.enum(VIEWING_STATUSES),
  /** The confirmed time, or until then the earliest asked for. */
  slot: instantSchema,
  slots: z.array(instantSchema),
  /** While pending: those of `slots` that another viewing holds. */
  takenSlots: z.array(instantSchema),
  /** For the agent, while pending: those of `slots` that run into a confirmed viewing of the home. */
  overlappingSlots: z.array(instantSchema).optional(),
  note: z.string().nullable(),
  /** Why it was declined or cancelled. */
  reason: z.string().nullable(),
  attendees: z.array(personSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type AgentViewing = z.output<typeof agentViewingSchema>;

export const viewingSchema = agentViewingSchema.extend({
  /** The concierge found this home elsewhere, and so records its agent's answers. */
  foundElsewhere: z.boolean().optional(),
  /** How people get here from the stop before, on a viewing day. */
  travelMode: z.enum(TRAVEL_MODES).nullish(),
  shortlistItemId: idSchema.nullish(),
  report: viewingReportSchema.nullish(),
});
export type Viewing = z.output<typeof viewingSchema>;

export const offeredSlotSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  /** Only the agent is shown taken slots. */
  taken: z.boolean(),
});
export type OfferedSlot = z.output<typeof offeredSlotSchema>;

export const offeredSlotsInputSchema = z.object({
  slots: z
    .array(futureTimeSchema)
    .min(1, 'Choose a time')
    .max(VIEWING_LIMITS.offeredSlots, `A home takes up to ${VIEWING_LIMITS.offeredSlots} slots`),
});
