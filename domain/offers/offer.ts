import { z } from 'zod';
import { daySchema, idSchema, instantSchema, optionalText, requiredText, wholeNumber } from '../fields';
import { homeSchema } from '../listings/home';
import { ukDay } from '../time';

/**
 * `draft` waits for the client, `returned` for the concierge, `sent` for the agent,
 * and `countered` for the client or the concierge.
 */
export const OPEN_OFFER_STATUSES = ['draft', 'returned', 'sent', 'countered'] as const;
export const OFFER_STATUSES = [
  ...OPEN_OFFER_STATUSES,
  'accepted',
  'declined',
  'withdrawn',
  'cancelled',
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

const OFFER_PARTIES = ['concierge', 'client', 'agent'] as const;
export type OfferParty = (typeof OFFER_PARTIES)[number];

const OFFER_MOVES = ['draft', 'approve', 'return', 'counter', 'accept', 'decline', 'withdraw'] as const;
export type OfferMove = (typeof OFFER_MOVES)[number];

/** `cancel` is nobody's move: the home was let, or the search or the request ended. */
const OFFER_STEP_KINDS = [...OFFER_MOVES, 'cancel'] as const;

const offerTermsSchema = z.object({ rentPcm: z.number(), startDate: daySchema, requests: z.string() });
export type OfferTerms = z.output<typeof offerTermsSchema>;

const offerTermsInputSchema = z.object({
  rentPcm: wholeNumber('The rent', 1, 100_000, '£'),
  startDate: daySchema.refine((day) => day >= ukDay(), 'Choose a start date from today on'),
  /** Such as "A professional clean before moving in". */
  requests: optionalText('the requests', 1000).default(''),
});

const remark = optionalText('the note', 500).optional();

/** `step` is the number of steps that the caller has seen, so that nobody agrees to terms that have since changed. */
const seen = z.object({ step: z.number().int().min(1).optional() });

export const offerMoveSchema = z.discriminatedUnion(
  'move',
  [
    seen.extend({ move: z.enum(['draft', 'counter']), terms: offerTermsInputSchema, note: remark }),
    seen.extend({ move: z.enum(['return', 'decline']), note: requiredText('a reason', 500) }),
    seen.extend({ move: z.enum(['approve', 'accept', 'withdraw']), note: remark }),
  ],
  `Choose one of ${OFFER_MOVES.join(', ')}`,
);
export type OfferMoveInput = z.output<typeof offerMoveSchema>;

export const newOfferSchema = z.object({
  searchId: idSchema.toLowerCase(),
  propertyId: idSchema.toLowerCase(),
  terms: offerTermsInputSchema,
  /** The concierge's advice, for the client alone. */
  note: remark,
});
export type NewOffer = z.output<typeof newOfferSchema>;

const offerStepSchema = z.object({
  kind: z.enum(OFFER_STEP_KINDS),
  by: z.enum(OFFER_PARTIES).nullable(),
  /** The terms on the table after this step. */
  terms: offerTermsSchema,
  note: z.string().nullable(),
  at: instantSchema,
});
export type OfferStep = z.output<typeof offerStepSchema>;

export const offerSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  property: homeSchema,
  address: z.string().nullable(),
  clientName: z.string(),
  foundElsewhere: z.boolean(),
  status: z.enum(OFFER_STATUSES),
  /** The advertised rent when the offer was first drafted. */
  askingRentPcm: z.number(),
  terms: offerTermsSchema,
  /** A month, against the asking rent. Negative when the offer is above it. */
  savingPcm: z.number(),
  /** Oldest first. The agent is shown only what passed between the two sides. */
  steps: z.array(offerStepSchema),
  /** What the caller may do now, and in which capacity. */
  moves: z.array(z.object({ move: z.enum(OFFER_MOVES), as: z.enum(OFFER_PARTIES) })),
});
export type Offer = z.output<typeof offerSchema>;
