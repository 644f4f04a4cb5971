import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { daySchema, idSchema, instantSchema, optionalText } from '../fields';

export const PACKAGES = ['search_only', 'full'] as const;
export type ConciergePackage = (typeof PACKAGES)[number];
export const packageSchema = z.enum(PACKAGES, 'Choose search_only or full');

/** `cancelled` is a request that ended early and is unpaid, or whose money has not gone back yet. */
export const REQUEST_STATUSES = [
  'awaiting_payment',
  'paid',
  'assigned',
  'active',
  'completed',
  'refunded',
  'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const WORKING_STATUSES: RequestStatus[] = ['assigned', 'active'];
export const HIRED_STATUSES: RequestStatus[] = ['paid', ...WORKING_STATUSES];
export const OPEN_STATUSES: RequestStatus[] = ['awaiting_payment', ...HIRED_STATUSES];

export const isWorking = (status: RequestStatus): boolean => WORKING_STATUSES.includes(status);
export const isHired = (status: RequestStatus): boolean => HIRED_STATUSES.includes(status);
export const isOpen = (status: RequestStatus): boolean => OPEN_STATUSES.includes(status);
export const isCancellable = (status: RequestStatus): boolean => isOpen(status) && status !== 'active';

/** A guest is a tribe member whom the client lets read the thread, the lease review and the move-in list. */
const STANDINGS = ['client', 'concierge', 'guest'] as const;
export type Standing = (typeof STANDINGS)[number];

/** Only ticks are kept, never the documents. */
export const READINESS = ['guarantor', 'proof_of_income', 'right_to_rent'] as const;
export type Readiness = (typeof READINESS)[number];

export const briefSchema = z
  .object({
    moveFrom: daySchema.nullable(),
    moveBy: daySchema.nullable(),
    household: optionalText('who is moving', 200),
    pets: optionalText('your pets', 200),
    mustHaves: optionalText('your must-haves', 1000),
    ready: z.array(z.enum(READINESS, 'That is not something to tick')).max(READINESS.length),
  })
  .refine(({ moveFrom, moveBy }) => !moveFrom || !moveBy || moveFrom <= moveBy, {
    path: ['moveBy'],
    message: "The latest date can't be before the earliest",
  });
export type Brief = z.output<typeof briefSchema>;

export const EMPTY_BRIEF: Brief = {
  moveFrom: null,
  moveBy: null,
  household: '',
  pets: '',
  mustHaves: '',
  ready: [],
};

/** `unconfirmed`: the gateway has not said what became of the last try. Paying again is safe. */
const PAYMENT_STATES = [
  'unpaid',
  'unconfirmed',
  'pending',
  'declined',
  'paid',
  'refunding',
  'refund_declined',
  'refunded',
] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const paymentSchema = z.object({
  state: z.enum(PAYMENT_STATES),
  /** The gateway's own page, while it waits for the card. */
  url: z.string().nullable(),
  /** Made with a test card, so no money moved. */
  test: z.boolean(),
  paidAt: instantSchema.nullable(),
  refundedAt: instantSchema.nullable(),
  refundRef: z.string().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const SHARE_STATUSES = ['asked', 'shared', 'withdrawn'] as const;
export const SHARE_ENDINGS = ['withdrawn', 'handed_over', 'client_left', 'archived'] as const;
export type ShareEnding = (typeof SHARE_ENDINGS)[number];

const shareSchema = z.object({
  searchId: idSchema,
  city: z.string(),
  owner: personSchema,
  status: z.enum(SHARE_STATUSES),
  ending: z.enum(SHARE_ENDINGS).nullable(),
});
export type Share = z.output<typeof shareSchema>;

export const CARD_KINDS = ['proposal', 'viewing', 'offer', 'review'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

export const PARTIES = ['client', 'concierge', 'agent'] as const;
export type Party = (typeof PARTIES)[number];

/** How far the work has come. */
const progressSchema = z.object({
  /** The furthest kind of card in the thread, and whose move its latest card left it. */
  stage: z.enum(CARD_KINDS).nullable(),
  next: z.enum(PARTIES).nullable(),
  /** That card's title. */
  latest: z.string().nullable(),
  tasksDone: z.number(),
  tasks: z.number(),
});
export type Progress = z.output<typeof progressSchema>;

export const requestSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  city: z.string(),
  package: packageSchema,
  status: z.enum(REQUEST_STATUSES),
  conciergeId: idSchema.nullable(),
  createdAt: instantSchema,
  client: personSchema,
  concierge: personSchema.nullable(),
  /** The caller's own. */
  standing: z.enum(STANDINGS),
  unread: z.number(),
  /** Since when the concierge has owed the client a move or a reply. */
  waitingSince: instantSchema.nullable(),
  progress: progressSchema,
});
export type RequestSummary = z.output<typeof requestSummarySchema>;

/** The payment is for the client alone, and a guest does not get the brief. */
export const requestSchema = requestSummarySchema.extend({
  amountPence: z.number().nullable(),
  paymentRef: z.string().nullable(),
  payment: paymentSchema.nullable(),
  brief: briefSchema.nullable(),
  shares: z.array(shareSchema),
  guests: z.array(personSchema),
  endedAt: instantSchema.nullable(),
});
export type ConciergeRequest = z.output<typeof requestSchema>;
