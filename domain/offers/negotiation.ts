import { formatPounds } from '../money';
import type { Nation } from '../places/geo';
import type { Offer, OfferMove, OfferParty, OfferStatus, OfferStep } from './offer';

type Moves = Partial<Record<OfferMove, OfferStatus>>;

/** Who may do what in each status, and where it leads. Only the client can send or agree terms for their side. */
const TRANSITIONS: Partial<Record<OfferStatus, Partial<Record<OfferParty, Moves>>>> = {
  draft: {
    client: { approve: 'sent', return: 'returned', withdraw: 'withdrawn' },
    concierge: { draft: 'draft', withdraw: 'withdrawn' },
  },
  returned: {
    client: { withdraw: 'withdrawn' },
    concierge: { draft: 'draft', withdraw: 'withdrawn' },
  },
  sent: {
    agent: { accept: 'accepted', counter: 'countered', decline: 'declined' },
    client: { withdraw: 'withdrawn' },
    concierge: { withdraw: 'withdrawn' },
  },
  countered: {
    client: { accept: 'accepted', return: 'returned', withdraw: 'withdrawn' },
    concierge: { draft: 'draft', withdraw: 'withdrawn' },
    agent: { decline: 'declined' },
  },
  // Nothing binds until the lease is signed, so either side can still call it off.
  accepted: {
    client: { withdraw: 'withdrawn' },
    agent: { decline: 'declined' },
  },
};

/** The agent is not told that the other side is preparing an answer: to them, their counter still stands. */
export const statusForAgent = (status: OfferStatus): OfferStatus =>
  status === 'draft' || status === 'returned' ? 'countered' : status;

export interface OfferState {
  status: OfferStatus;
  /** The agent has been sent it. */
  shared: boolean;
  /** Accepted, and the home since let. */
  settled: boolean;
}

function movesOf({ status, shared, settled }: OfferState, party: OfferParty): Moves {
  if (settled || (party === 'agent' && !shared)) return {};
  return TRANSITIONS[party === 'agent' ? statusForAgent(status) : status]?.[party] ?? {};
}

export const movesFor = (state: OfferState, parties: readonly OfferParty[]): Offer['moves'] =>
  parties.flatMap((as) => Object.keys(movesOf(state, as)).map((move) => ({ move: move as OfferMove, as })));

export const statusAfter = (state: OfferState, party: OfferParty, move: OfferMove): OfferStatus | undefined =>
  movesOf(state, party)[move];

/** Whether a step passes between the two sides, given whether one has already. */
export const reachesAgent = (kind: OfferStep['kind'], shared: boolean): boolean =>
  kind === 'approve' || (shared && kind !== 'draft' && kind !== 'return');

/** The history without drafts, the concierge's advice or the client's remarks, and with only the terms that were sent. */
export function stepsForAgent(steps: readonly OfferStep[]): OfferStep[] {
  const shown: OfferStep[] = [];
  for (const step of steps) {
    if (!reachesAgent(step.kind, shown.length > 0)) continue;
    const setsTerms = step.kind === 'approve' || step.kind === 'counter';
    shown.push({
      ...step,
      terms: setsTerms ? step.terms : shown[shown.length - 1].terms,
      note: step.by === 'agent' || step.by === null ? step.note : null,
    });
  }
  return shown;
}

/** Why this rent can't be offered, asked for or accepted, or null if it can. */
export const biddingRefusal = (home: { nation: Nation; rentPcm: number }, rentPcm: number): string | null =>
  home.nation === 'england' && rentPcm > home.rentPcm
    ? `In England a landlord can't invite or accept more than the advertised rent of ${formatPounds(home.rentPcm)} a month (Renters' Rights Act 2025, s.56)`
    : null;
