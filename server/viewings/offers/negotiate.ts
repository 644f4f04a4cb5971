import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { biddingRefusal, reachesAgent, statusAfter } from '#domain/offers/negotiation';
import {
  OPEN_OFFER_STATUSES,
  type NewOffer,
  type OfferMoveInput,
  type OfferStatus,
  type OfferStep,
  type OfferTerms,
} from '#domain/offers/offer';
import { scheduleMoveIn } from '../../concierge/moveIn';
import { holdRequest, lockRequest, sharedSearchIds } from '../../concierge/standing';
import { properties } from '../../listings/tables';
import { requireHome } from '../../listings/visibility';
import { isUniqueViolation } from '../../platform/database/errors';
import { conflict, forbidden, invalid, notFound } from '../../platform/refusal';
import type { Caller } from '../../platform/route';
import type { Work } from '../../platform/work';
import { lockSearch } from '../../tribes/access';
import { homeFacts, type HomeFacts } from '../homes';
import { offers } from '../tables';
import { announceOffer } from './announce';
import { offerFor, stateOf, type OfferRow } from './shape';

/** Far more than a real negotiation takes. Ending an offer is allowed beyond it. */
const MAX_STEPS = 100;

export const offerIsOpen: SQL = inArray(offers.status, OPEN_OFFER_STATUSES);

const termsOf = ({ steps }: OfferRow): OfferTerms => steps[steps.length - 1].terms;

function refuseBidding(home: HomeFacts, { rentPcm }: OfferTerms): void {
  const refusal = biddingRefusal(home, rentPcm);
  if (refusal) throw invalid('terms.rentPcm', refusal, 'above_advertised_rent');
}

async function addStep(
  work: Work,
  offer: OfferRow,
  status: OfferStatus,
  step: Omit<OfferStep, 'at'>,
): Promise<OfferRow> {
  const at = new Date().toISOString();
  const sharedAt = reachesAgent(step.kind, offer.sharedAt !== null) ? at : offer.sharedAt;
  const [saved] = await work.tx
    .update(offers)
    .set({ status, sharedAt, steps: [...offer.steps, { ...step, at }] })
    .where(eq(offers.id, offer.id))
    .returning();
  return saved;
}

export async function draftOffer(
  work: Work,
  caller: Caller,
  requestId: string,
  input: NewOffer,
): Promise<string> {
  const { searchId, propertyId, terms, note } = input;
  await lockSearch(work.tx, searchId, caller.id);
  await lockRequest(work.tx, requestId, caller.id, { as: ['concierge'], full: true });
  if (!(await sharedSearchIds(work.tx, requestId)).includes(searchId))
    throw forbidden("That search isn't shared with this request");
  const home = await requireHome(work.tx, propertyId, caller.id, { searchId, available: true });
  refuseBidding(home, terms);
  const step = {
    kind: 'draft',
    by: 'concierge',
    terms,
    note: note || null,
    at: new Date().toISOString(),
  } as const;
  const [offer] = await work.tx
    .insert(offers)
    .values({ requestId, searchId, propertyId, status: 'draft', askingRentPcm: home.rentPcm, steps: [step] })
    .onConflictDoNothing()
    .returning();
  if (!offer) throw conflict('duplicate_offer', 'There is already an offer for this home. Change that one');
  await announceOffer(work, offer, home, caller.id);
  return offer.id;
}

export async function makeMove(work: Work, caller: Caller, id: string, input: OfferMoveInput): Promise<void> {
  const { move } = input;
  const [locked] = await work.tx.select().from(offers).where(eq(offers.id, id)).for('no key update');
  if (!locked) throw notFound('that offer');
  await holdRequest(work.tx, locked.requestId);
  const seen = await offerFor(work.tx, caller, id);
  if (!seen) throw forbidden("That offer isn't yours");
  const { row, home, parties, view } = seen;
  if (parties.length === 0) throw forbidden('You can read this offer, but not answer it');
  if (input.step !== undefined && input.step !== view.steps.length)
    throw conflict('offer_changed', 'This offer has just changed. Read it again before you answer');
  const by = view.moves.find((allowed) => allowed.move === move)?.as;
  const status = by && statusAfter(stateOf(row), by, move);
  if (!status) throw conflict('wrong_move', `You can't ${move} this offer now`);

  const terms = 'terms' in input ? input.terms : termsOf(row);
  if (status !== 'declined' && status !== 'withdrawn' && row.steps.length >= MAX_STEPS)
    throw conflict(
      'too_many_steps',
      'This offer has gone back and forth too often. Withdraw it and start again',
    );
  // Checked at every step, since the advertised rent may have dropped in between.
  if (['draft', 'approve', 'counter', 'accept'].includes(move)) refuseBidding(home, terms);
  const saved = await addStep(work, row, status, { kind: move, by, terms, note: input.note || null }).catch(
    (error: unknown) => {
      throw isUniqueViolation(error, 'offers_one_accepted')
        ? conflict('under_offer', 'Another offer for this home has already been accepted')
        : error;
    },
  );
  await announceOffer(work, saved, home, caller.id);
  if (status === 'accepted') await scheduleMoveIn(work, row.requestId, terms.startDate);
}

export async function cancelOffers(work: Work, which: SQL | undefined, note: string): Promise<void> {
  const found = await work.tx
    .select({ offer: offers, home: homeFacts })
    .from(offers)
    .innerJoin(properties, eq(properties.id, offers.propertyId))
    .where(and(eq(offers.settled, false), which))
    .for('no key update', { of: offers });
  for (const { offer, home } of found) {
    const step = { kind: 'cancel', by: null, terms: termsOf(offer), note } as const;
    await announceOffer(work, await addStep(work, offer, 'cancelled', step), home);
  }
}
