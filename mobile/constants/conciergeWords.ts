import type {
  ConciergePackage,
  PaymentState,
  Readiness,
  RequestStatus,
  ShareEnding,
} from '#domain/concierge/request';
import { listOf } from '#domain/words';
import type { Tone } from './palette';

export const packageWords: Record<ConciergePackage, { name: string; summary: string; includes: string[] }> = {
  search_only: {
    name: 'Search only',
    summary: 'They find and view. You do the deal.',
    includes: [
      'Homes picked for your brief, with reasons',
      'Viewings arranged, or attended for you',
      'Messages with your concierge',
    ],
  },
  full: {
    name: 'Full service',
    summary: 'From the first search to the keys.',
    includes: [
      'Everything in Search only',
      'Offers negotiated, sent only when you approve',
      'Your lease checked and put in plain English',
      'A dated move-in list',
    ],
  },
};

export const statusWords: Record<RequestStatus, { label: string; tone: Tone }> = {
  awaiting_payment: { label: 'Awaiting payment', tone: 'warning' },
  paid: { label: 'Paid', tone: 'good' },
  assigned: { label: 'Assigned', tone: 'info' },
  active: { label: 'Active', tone: 'good' },
  completed: { label: 'Completed', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const hireWords = {
  title: 'Concierge',
  subtitle: 'A relocation expert on your side',
  pitch: (city: string): string => `Let an expert find your ${city} home`,
  anyCity: 'next',
  pitchDetail: 'They search, deal with the agents and go to viewings, even while you are abroad.',
  choosePackage: 'Choose a package',
  oneOff: 'One payment, refunded in full if you cancel before work starts.',
  free: 'Listings and alerts stay free without a concierge.',
  start: (name: string): string => `Continue with ${name}`,
  yourRequests: 'Earlier requests',
  older: 'Show older requests',
  following: 'Following',
  theirConcierge: (name: string): string => `${name}'s concierge`,
  briefTitle: 'Your brief',
  briefStep: 'Tell us about your move',
  briefStepDetail: 'Your concierge starts from this. You can change it at any time.',
  toPayment: 'Continue to payment',
};

export const cityWords = {
  title: 'Request your city',
  where: 'Where are you moving to?',
  whereDetail: (served: string[]): string => `The concierge works in ${listOf(served) || 'no city'} so far.`,
  city: 'City',
  check: 'Continue',
  otherCity: 'Choose another city',
  notServed: (city: string): string => `The concierge isn't in ${city} yet`,
  notServedDetail: (served: string[]): string =>
    `${served.length > 0 ? `It works in ${listOf(served)} so far. ` : ''}Requests decide where it goes next.`,
  note: 'Note (optional)',
  notePlaceholder: 'When you are moving, or what you would want help with',
  send: 'Request city',
  thanks: (city: string): string => `You've asked for ${city}`,
  thanksDetail: 'Your request is saved. Everything else in the app already works there.',
  done: 'Done',
};

export const readinessWords: Record<Readiness, { label: string; hint: string }> = {
  guarantor: { label: 'A guarantor', hint: 'Often asked of students and people new to the UK' },
  proof_of_income: { label: 'Proof of income', hint: 'Payslips, a contract or a funding letter' },
  right_to_rent: {
    label: 'A right-to-rent share code',
    hint: 'Needed in England, unless you are British or Irish',
  },
};

export const briefWords = {
  title: 'Brief',
  edit: 'Edit brief',
  save: 'Save brief',
  saved: 'Brief saved',
  checkFields: 'Check the field marked in red.',
  none: 'No brief has been written yet.',
  dates: 'Moving',
  moveFrom: 'Earliest move date',
  moveBy: 'Latest move date',
  between: (from: string | null, by: string | null): string =>
    from && by ? `${from} to ${by}` : from ? `From ${from}` : by ? `By ${by}` : '',
  household: 'Who is moving',
  householdPlaceholder: 'Two adults and a six-year-old',
  pets: 'Pets',
  petsPlaceholder: 'Leave empty if none',
  mustHaves: 'Must-haves',
  mustHavesPlaceholder: 'A quiet street, room for a desk, no basements',
  ready: 'What you have ready',
  readyDetail: 'Ticks only. Never send us identity documents or the code itself.',
  has: (label: string, ticked: boolean): string => `${label}: ${ticked ? 'ready' : 'not yet'}`,
  search: 'The search to share',
  newSearch: (city: string): string => `A new search in ${city}`,
  newSearchDetail: 'You can add commutes to it afterwards',
  yours: 'Yours, so it is shared once you have a concierge',
  theirs: 'Not yours, so its owner will be asked',
  searchName: (city: string, bedrooms: number, rent: string): string =>
    `${city}, ${bedrooms > 0 ? `${bedrooms}+ bed, ` : ''}up to ${rent}`,
  rentMax: 'Highest rent a month',
  bedrooms: 'Fewest bedrooms',
};

export const shareWords = {
  title: 'Shared searches',
  explained:
    'Your concierge will read the shared search with its shortlist, ratings and comments, and everyone in the tribe is told. Its owner can stop this at any time.',
  willShare: (city: string): string => `Your ${city} search will be shared.`,
  willAsk: (owner: string): string =>
    `${owner} owns the search and will be asked to share it. They may say no.`,
  none: 'No search is shared, so your concierge has nothing to work from.',
  name: (owner: string, city: string): string => `${owner}'s ${city} search`,
  yourName: (city: string): string => `Your ${city} search`,
  shared: 'Shared, with its ratings',
  asked: (owner: string): string => `Waiting for ${owner} to agree`,
  endings: {
    withdrawn: 'Not shared',
    handed_over: 'Not shared since it changed owner',
    client_left: 'Not shared since the client left its tribe',
    archived: 'Archived',
  } satisfies Record<ShareEnding, string>,
  add: 'Share a search',
  nothingToAdd: 'You have no other active search. Create one on Home, then share it here.',
  stop: 'Stop sharing',
  stopPrompt: {
    title: 'Stop sharing this search?',
    message: 'The concierge loses its results, shortlist and ratings at once.',
    confirmLabel: 'Yes, stop',
    danger: true,
  },
  reads: (concierge: string, client: string): string =>
    `${concierge}, ${client} concierge, can read this search`,
  willRead: (client: string): string => `Once assigned, ${client} concierge can read this search`,
  readsDetail: 'That includes its shortlist, ratings and comments. A concierge never rates.',
  asks: (client: string): string => `${client} asks to share this search with their concierge`,
  asksOwner:
    'The concierge would read its shortlist, ratings and comments until the job ends or you stop it.',
  asksMember: 'Nothing is shared unless its owner agrees.',
  whose: (name: string | null): string => (name ? `${name}'s` : 'your'),
  youAsked: 'You asked to share this search with your concierge',
  agree: 'Share search',
  refuse: 'Not now',
  open: 'Open concierge',
  guests: 'Who can follow',
  guestsDetail: 'They can read your messages, lease review and move-in list, but not your brief or payment.',
  guestSwitch: (name: string): string => `Let ${name} follow`,
};

export const paymentWords = {
  title: 'Payment',
  step: 'Check and pay',
  summary: 'Your order',
  package: 'Package',
  total: 'Total to pay',
  refundsDetail:
    'Cancel for a full refund until your concierge first proposes a home, a viewing or an offer.',
  card: 'Test card number',
  testMode: 'Test mode: no money moves',
  testModeDetail: "Don't enter a real card. Pick a test one.",
  goodCard: 'Succeeds',
  badCard: 'Is declined',
  elsewhere: "You enter your card on the payment provider's own page. We never see it.",
  off: "Payments aren't set up on this server yet, so a concierge can't be hired.",
  pay: (amount: string): string => `Pay ${amount}`,
  openPage: 'Open the payment page',
  cannotOpen: "The payment page didn't open. Try again",
  paid: 'Payment received',
  notes: {
    declined: 'Your last card was declined and nothing was charged.',
    unconfirmed: "We're still checking your last try. Paying again is safe: you won't be charged twice.",
    pending: "The payment isn't finished yet. This updates by itself once the provider confirms it.",
    refunding: 'Your refund is on its way.',
    refund_declined:
      "The payment provider refused your refund. It is still owed to you, and the service's operator can send it again.",
  } as Partial<Record<PaymentState, string>>,
  receipt: 'Receipt',
  billedTo: 'Paid by',
  paidOn: 'Paid on',
  reference: 'Reference',
  refundedOn: 'Refunded on',
  refundReference: 'Refund reference',
  totalPaid: 'Total paid',
  testReceipt: 'Paid with a test card. No money moved.',
  copy: 'Copy receipt',
  copied: 'Receipt copied',
};
