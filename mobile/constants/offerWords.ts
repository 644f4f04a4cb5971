import { formatPounds } from '#domain/money';
import type { OfferMove, OfferParty, OfferStatus, OfferStep, OfferTerms } from '#domain/offers/offer';
import { formatDay } from '#domain/time';
import type { askToConfirm } from '@/components/ui/confirm';

export type Question = Parameters<typeof askToConfirm>[0];

export const offerStatusWords: Record<OfferStatus, string> = {
  draft: 'Waiting for approval',
  returned: 'Changes asked for',
  sent: 'With the agent',
  countered: 'Countered',
  accepted: 'Accepted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
  cancelled: 'Cancelled',
};

const STEP_DEEDS: Record<OfferStep['kind'], string> = {
  draft: 'drafted',
  approve: 'offered',
  return: 'asked for changes',
  counter: 'countered with',
  accept: 'accepted',
  decline: 'declined',
  withdraw: 'withdrew',
  cancel: 'Cancelled',
};
const WITH_RENT: OfferStep['kind'][] = ['draft', 'approve', 'counter', 'accept'];

const MOVES: Record<OfferMove, string> = {
  draft: 'Draft new terms',
  approve: 'Approve and send',
  return: 'Ask for changes',
  counter: 'Counter',
  accept: 'Accept',
  decline: 'Decline',
  withdraw: 'Withdraw',
};

const RECORDED: Partial<Record<OfferMove, string>> = {
  accept: 'Agent accepted',
  counter: 'Agent countered',
  decline: 'Agent declined',
};

const termsLine = ({ rentPcm, startDate }: OfferTerms): string =>
  `${formatPounds(rentPcm)} a month from ${formatDay(startDate)}`;

export const offerWords = {
  title: 'Offers',
  privacy: 'The agent sees an offer only once the client approves it, and never drafts or advice.',
  none: 'No offers yet',
  noneAdvice: {
    concierge: 'Draft one for a shortlisted home. Your client approves it before the agent sees it.',
    client: "Tell your concierge which home you want. They'll draft an offer for you to approve.",
    agent: 'Offers appear here once a client has approved them.',
  },
  yourAnswer: 'Your answer is needed',
  from: (name: string): string => `From ${name}`,
  perMonth: 'a month',
  startDate: 'Start date',
  requests: (text: string): string => `Requests: ${text}`,
  about: (home: string): string => `Offer: ${home}`,
  saving: (pounds: number): string =>
    `Saves ${formatPounds(pounds)} a month, ${formatPounds(pounds * 12)} a year`,
  below: (pounds: number): string => `${formatPounds(pounds)} below the asking rent`,
  above: (pounds: number): string => `${formatPounds(pounds)} above the asking rent`,
  atAsking: 'At the asking rent',
  showHistory: (steps: number): string => `Show the history (${steps})`,
  hideHistory: 'Hide the history',
  step({ kind, by, terms }: OfferStep, clientName: string): string {
    const who: Record<OfferParty, string> = {
      client: clientName,
      concierge: 'The concierge',
      agent: 'The agent',
    };
    return [by && who[by], STEP_DEEDS[kind], WITH_RENT.includes(kind) && formatPounds(terms.rentPcm)]
      .filter(Boolean)
      .join(' ');
  },
  stepTerms: ({ startDate, requests }: OfferTerms): string =>
    `From ${formatDay(startDate)}${requests ? `. ${requests}` : ''}`,
  noteFrom: { client: "The client's note", concierge: "The concierge's note", agent: "The agent's note" },
  /** A concierge who answers for an agent elsewhere is recording what they were told. */
  move: (move: OfferMove, recording: boolean): string => (recording && RECORDED[move]) || MOVES[move],
  callOff: 'Call it off',
  confirm: {
    approve: (terms: OfferTerms): Question => ({
      title: 'Send this offer to the agent?',
      message: `${termsLine(terms)}.`,
      confirmLabel: 'Send offer',
    }),
    accept: (terms: OfferTerms): Question => ({
      title: 'Accept these terms?',
      message: `${termsLine(terms)}. References and the lease come next.`,
      confirmLabel: 'Accept offer',
    }),
    withdraw: (): Question => ({
      title: 'Withdraw this offer?',
      message: "This can't be undone.",
      confirmLabel: 'Withdraw offer',
      danger: true,
    }),
  },
  reasons: {
    return: {
      title: 'Ask for changes',
      label: 'What should change',
      hint: "Your concierge reads this. The agent doesn't.",
      sendLabel: 'Send to concierge',
    },
    decline: {
      title: 'Decline this offer',
      label: 'Reason',
      hint: 'The client reads this.',
      sendLabel: 'Decline offer',
    },
  },
  forms: {
    draft: {
      title: 'Draft an offer',
      note: 'Your advice (optional)',
      hint: 'For the client alone.',
      send: 'Send to client',
    },
    counter: {
      title: 'Counter the offer',
      note: 'Note (optional)',
      hint: 'The client reads this.',
      send: 'Send counter',
    },
  },
  newOffer: 'Draft an offer',
  chooseHome: 'Which home?',
  noHomes: "No home on the client's shortlist suits. Propose one from their results first.",
  rent: 'Rent a month',
  advertised: (pounds: number): string => `Advertised at ${formatPounds(pounds)}`,
  requestsLabel: 'Requests (optional)',
  requestsHint: 'Such as a professional clean, or a desk in the second bedroom.',
  letReminder:
    'Mark the listing as let once the lease is signed. That cancels its other viewings and offers.',
};
