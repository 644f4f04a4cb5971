import type { LeaseOutcome, LeaseRule } from '#domain/lease/finding';
import { RULES_AS_OF } from '#domain/lease/ruleTable';
import type { LeaseTerms, Period } from '#domain/lease/terms';
import { formatPence } from '#domain/money';
import type { Nation } from '#domain/places/geo';
import { formatDay, ukDay } from '#domain/time';
import { countOf } from '#domain/words';
import type { Question } from './offerWords';

const NATION_NAMES: Record<Nation, string> = { england: 'England', wales: 'Wales', scotland: 'Scotland' };

export const ruleNames: Record<LeaseRule, string> = {
  deposit: 'Deposit',
  holding_deposit: 'Holding deposit',
  fees: 'Fees',
  rent_in_advance: 'Rent in advance',
  bidding: 'Advertised rent',
  fixed_term: 'Fixed term',
  tenant_notice: 'Notice to leave',
  rent_increase: 'Rent increases',
  late_interest: 'Interest on late rent',
  deposit_protection: 'Deposit protection',
  pets: 'Pets',
  discrimination: 'Children and benefits',
};

export const outcomeWords: Record<LeaseOutcome, string> = {
  breach: 'Breach',
  query: 'Query',
  unknown: 'Not given',
  ok: 'No issue found',
  out_of_scope: 'Not covered',
};

export const periodUnitWords: Record<Period['unit'], string> = {
  days: 'Days',
  working_days: 'Working days',
  weeks: 'Weeks',
  months: 'Months',
};

/** How a term is asked for and shown. */
export type TermField = { name: keyof LeaseTerms; label: string; hint?: string } & (
  | { kind: 'money' | 'number' | 'day' | 'yesNo' | 'fees' }
  | { kind: 'period'; units: Period['unit'][] }
  | { kind: 'choice'; choices: Record<string, string> }
);

const NOTICE_UNITS: Period['unit'][] = ['months', 'weeks', 'days'];

export const BASIC_TERMS: TermField[] = [
  { name: 'rentPcmPence', kind: 'money', label: 'Rent a month' },
  { name: 'startDate', kind: 'day', label: 'Start date' },
  {
    name: 'tenancyKind',
    kind: 'choice',
    label: 'Kind of tenancy',
    choices: { ordinary: 'Ordinary', lodger: 'Lodger', student_hall: 'Student hall' },
  },
];

export const TERMS_BY_RULE: Record<LeaseRule, TermField[]> = {
  deposit: [
    { name: 'depositPence', kind: 'money', label: 'Deposit asked for' },
    { name: 'petDepositPence', kind: 'money', label: 'Extra deposit for pets' },
  ],
  holding_deposit: [
    {
      name: 'holdingDepositPence',
      kind: 'money',
      label: 'Holding deposit asked for',
      hint: 'Enter 0 if there is none.',
    },
  ],
  fees: [{ name: 'fees', kind: 'fees', label: 'Fees charged' }],
  rent_in_advance: [
    { name: 'rentInAdvanceMonths', kind: 'number', label: 'Months of rent in advance' },
    { name: 'rentDueBeforeSigning', kind: 'yesNo', label: 'Any due before signing' },
  ],
  bidding: [{ name: 'advertisedRentPcmPence', kind: 'money', label: 'Rent as advertised' }],
  fixed_term: [
    {
      name: 'fixedTermMonths',
      kind: 'number',
      label: 'Months of fixed term',
      hint: 'Enter 0 if it is open-ended.',
    },
  ],
  tenant_notice: [{ name: 'tenantNotice', kind: 'period', label: "Tenant's notice", units: NOTICE_UNITS }],
  rent_increase: [
    { name: 'rentIncreasesPerYear', kind: 'number', label: 'Rises allowed a year' },
    { name: 'rentIncreaseNotice', kind: 'period', label: 'Notice of a rise', units: NOTICE_UNITS },
    { name: 'rentReviewClause', kind: 'yesNo', label: 'Has a rent review clause' },
  ],
  late_interest: [
    { name: 'chargesLateInterest', kind: 'yesNo', label: 'Charges interest' },
    { name: 'lateInterestAfterDays', kind: 'number', label: 'Days before interest starts' },
    { name: 'lateInterestOverBase', kind: 'number', label: 'Per cent above the base rate' },
  ],
  deposit_protection: [
    { name: 'depositProtected', kind: 'yesNo', label: 'Goes into a scheme' },
    {
      name: 'depositProtectedWithin',
      kind: 'period',
      label: 'Protected within',
      units: ['days', 'working_days'],
    },
  ],
  pets: [
    {
      name: 'petPolicy',
      kind: 'choice',
      label: 'Pets are',
      choices: { allowed: 'Allowed', on_request: 'On request', banned: 'Banned' },
    },
    { name: 'petAnswerDays', kind: 'number', label: 'Days to answer a request' },
    { name: 'petInsuranceRequired', kind: 'yesNo', label: 'Requires pet insurance' },
  ],
  discrimination: [
    { name: 'bansChildren', kind: 'yesNo', label: 'Bans children' },
    { name: 'bansBenefits', kind: 'yesNo', label: 'Bans people on benefits' },
  ],
};

export const leaseWords = {
  title: 'Lease review',
  none: 'No review yet',
  noneAdvice: {
    concierge: "Attach the lease and enter its terms. They're checked as you type.",
    client: 'When the agent sends a lease, your concierge checks it and explains it here.',
  },
  start: 'Start the review',
  resume: 'Continue your draft',
  next: 'Review a new version',
  draftWaiting: "You have a draft that your client can't see yet.",
  versions: 'Version',
  version: (version: number | null): string => `Version ${version}`,
  versionOf: (version: number | null, home: string): string => `${home}, version ${version}`,
  byline: (author: string, at: string): string => `By ${author}, ${formatDay(ukDay(at))}`,
  notAdvice: 'This is not legal advice',
  scope: (nation: Nation): string =>
    `It lists what was checked against the rules for ${NATION_NAMES[nation]} as of ${RULES_AS_OF}, and can't say that the lease is legal. For advice, ask a solicitor, Shelter or Citizens Advice.`,
  privacy:
    'Only the client, their concierge and members whom the client chose see this review and the lease.',
  openLease: 'Open the lease (PDF)',
  openFailed: "We couldn't fetch the lease. Check your connection and try again",
  breaches: 'Ask to change these',
  queries: 'Worth asking about',
  unknowns: "Terms we weren't given",
  tips: 'Good to know',
  checked: 'Also checked',
  showChecked: (count: number): string => `Show ${countOf(count, 'other check')}`,
  hideChecked: 'Hide them',
  noteBy: (author: string): string => `${author}'s note`,
  cash: 'Cash before the keys',
  total: 'Total',
  holding: (pence: number): string => `${formatPence(pence)} of this is paid first, as the holding deposit.`,
  corrected: (pence: number): string => `With the breaches put right, it would be ${formatPence(pence)}.`,
  changes: 'What changed',
  noChanges: 'The terms that we check are the same.',
  notGiven: 'Not given',
  noFees: 'None',
  yes: 'Yes',
  no: 'No',
};

export const leaseEditorWords = {
  title: 'Review the lease',
  steps: ['The lease', 'Money', 'Clauses', 'Your notes'],
  stepAdvice: [
    'Which home it is for, and its main terms.',
    "Leave a term empty if the lease doesn't give it.",
    "Leave a term empty if the lease doesn't give it.",
    "Add what the checks can't see, then publish.",
  ],
  whichHome: 'Which home is the lease for?',
  chooseHome: 'Choose the home',
  changeHome: 'Choose another home',
  rulesFor: (nation: Nation): string => `Checked against the rules for ${NATION_NAMES[nation]}`,
  pdf: 'The PDF',
  attach: 'Attach the lease',
  replace: 'Replace the PDF',
  size: (bytes: number): string =>
    bytes < 1e6 ? `${Math.ceil(bytes / 1000)} kB` : `${(bytes / 1e6).toFixed(1)} MB`,
  tooLarge: (bytes: number): string => `A lease can be up to ${bytes / 1024 / 1024} MB`,
  unit: (label: string): string => `${label} is in`,
  noFees: 'The lease has no fees',
  addFee: 'Add a fee',
  removeFee: (name: string): string => `Remove ${name.toLowerCase()}`,
  summary: 'Summary for your client',
  summaryHint: 'They read this first. Say what you would do.',
  note: (index: number): string => `Note ${index + 1}`,
  noteLevel: (index: number): string => `Kind of note ${index + 1}`,
  levels: { concern: 'A concern', tip: 'Good to know' },
  addNote: 'Add a note',
  removeNote: (index: number): string => `Remove note ${index + 1}`,
  next: 'Next',
  saveDraft: 'Save draft',
  saved: 'Draft saved',
  publish: 'Publish',
  published: 'Review published',
  publishPrompt: (hasPdf: boolean): Question => ({
    title: 'Publish to your client?',
    message: `${hasPdf ? '' : 'No PDF is attached. '}A published version can't be changed, only followed by another.`,
    confirmLabel: 'Publish review',
  }),
};
