import { formatPence } from '../money';
import { countOf } from '../words';
import { judge, type Check, type Verdict } from './finding';
import { FEE_NAMES, type Fee, type FeeKind, type Lease, type LeaseTerms } from './terms';

export const annualPence = ({ rentPcmPence }: LeaseTerms): number => rentPcmPence * 12;

/** Rounded down once, so five weeks is not five rounded weeks. */
export const weeksOfRent = (lease: LeaseTerms, weeks: number): number =>
  Math.floor((annualPence(lease) * weeks) / 52);

/** The deposit with anything extra for pets. */
export const wholeDeposit = ({ depositPence, petDepositPence }: LeaseTerms): number | undefined =>
  depositPence === undefined && !petDepositPence ? undefined : (depositPence ?? 0) + (petDepositPence ?? 0);

function capped(what: string, amount: number | undefined, limitPence: number, rule: string): Verdict {
  const over = (amount ?? 0) - limitPence;
  const said = `${what} is ${formatPence(amount ?? 0)}`;
  return judge({
    rule,
    limitPence,
    terms: [amount],
    faults: [
      over > 0 && (limitPence === 0 ? `${said}.` : `${said}, which is ${formatPence(over)} too much.`),
    ],
    fine: amount === 0 ? 'None is asked for.' : `${said}.`,
  });
}

const depositName = ({ petDepositPence }: Lease): string =>
  petDepositPence ? 'The deposit, with the extra for pets,' : 'The deposit';

const SIX_WEEKS_FROM_PENCE = 5_000_000;

export const depositInWeeks: Check = (lease) => {
  const weeks = annualPence(lease) >= SIX_WEEKS_FROM_PENCE ? 6 : 5;
  const limit = weeksOfRent(lease, weeks);
  const rule = `The most allowed is ${weeks} weeks' rent, ${formatPence(limit)}, with nothing extra for pets.`;
  return capped(depositName(lease), wholeDeposit(lease), limit, rule);
};

export const depositInMonths =
  (months: number): Check =>
  (lease) => {
    const limit = lease.rentPcmPence * months;
    const rule = `The most allowed is ${months} months' rent, ${formatPence(limit)}.`;
    return capped(depositName(lease), wholeDeposit(lease), limit, rule);
  };

export const depositUncapped: Check = (lease) => {
  const deposit = wholeDeposit(lease) ?? 0;
  const said = `${depositName(lease)} is ${formatPence(deposit)}`;
  return judge({
    rule: 'We know of no cap.',
    terms: [wholeDeposit(lease)],
    faults: [],
    doubts: [
      deposit > 2 * lease.rentPcmPence && `${said}, more than two months' rent. Ask why it is so high.`,
    ],
    fine: `${said}.`,
  });
};

export const holdingUpTo =
  (weekOf: (lease: Lease) => number): Check =>
  (lease) => {
    const limit = weekOf(lease);
    const rule = `The most allowed is one week's rent, ${formatPence(limit)}.`;
    return capped('The holding deposit', lease.holdingDepositPence, limit, rule);
  };

export const holdingBanned: Check = ({ holdingDepositPence }) =>
  capped('The holding deposit', holdingDepositPence, 0, 'Holding deposits are banned, even refundable ones.');

export interface FeeRule {
  rule: string;
  banned: readonly FeeKind[];
  /** What a change of sharer may cost without question, where it is allowed. */
  sharerPence?: number;
}

const feeText = ({ kind, amountPence }: Fee): string => `${FEE_NAMES[kind]}: ${formatPence(amountPence)}`;

export const feeBan =
  ({ rule, banned, sharerPence = 0 }: FeeRule): Check =>
  ({ fees }) => {
    const charged = (fees ?? []).filter(({ amountPence }) => amountPence > 0);
    const barred = charged.filter(({ kind }) => banned.includes(kind));
    const others = charged.filter(({ kind }) => !banned.includes(kind));
    const onlySharer = barred.length === 0 && others.some(({ kind }) => kind === 'change_of_sharer');
    const doubt = (fee: Fee): string | false =>
      fee.kind === 'change_of_sharer'
        ? fee.amountPence > sharerPence && `${feeText(fee)}. Ask for proof of what it costs.`
        : `${feeText(fee)}. Ask what it is for, since few charges are allowed.`;
    return judge({
      rule,
      limitPence: onlySharer ? sharerPence : 0,
      terms: [fees],
      faults: barred.map((fee) => `${feeText(fee)}.`),
      doubts: others.map(doubt),
      fine: charged.length === 0 ? 'There are no fees.' : charged.map((fee) => `${feeText(fee)}.`).join(' '),
    });
  };

const advanceText = ({ rentInAdvanceMonths: months = 0, rentPcmPence }: Lease): string =>
  months === 0
    ? 'No rent is due in advance.'
    : `The lease asks for ${countOf(months, 'month')} in advance, ${formatPence(Math.round(months * rentPcmPence))}.`;

const BEFORE_SIGNING = 'Rent is asked for before signing.';

export const advanceUpTo =
  (months: number): Check =>
  (lease) =>
    judge({
      rule: `No rent can be taken before signing, and then at most ${countOf(months, 'month')}, ${formatPence(months * lease.rentPcmPence)}.`,
      limitPence: months * lease.rentPcmPence,
      terms: [lease.rentInAdvanceMonths, lease.rentDueBeforeSigning || undefined],
      faults: [
        (lease.rentInAdvanceMonths ?? 0) > months && advanceText(lease),
        lease.rentDueBeforeSigning && BEFORE_SIGNING,
      ],
      fine: advanceText(lease),
    });

export const advanceUncapped: Check = (lease) =>
  judge({
    rule: 'We know of no cap, though one month after signing is usual.',
    terms: [lease.rentInAdvanceMonths, lease.rentDueBeforeSigning || undefined],
    faults: [],
    doubts: [
      (lease.rentInAdvanceMonths ?? 0) > 1 && advanceText(lease),
      lease.rentDueBeforeSigning && BEFORE_SIGNING,
    ],
    fine: advanceText(lease),
  });

export const bidding =
  (banned: boolean): Check =>
  ({ rentPcmPence, advertisedRentPcmPence: advertised }) => {
    const over = rentPcmPence - (advertised ?? rentPcmPence);
    const above =
      over > 0 &&
      `The rent is ${formatPence(over)} a month above the advertised ${formatPence(advertised ?? 0)}.`;
    return judge({
      rule: banned
        ? "A landlord can't ask for or accept more than the advertised rent."
        : 'We know of no rule against bidding.',
      limitPence: banned ? advertised : undefined,
      terms: [advertised],
      faults: [banned && above],
      doubts: [!banned && above],
      fine: `The rent of ${formatPence(rentPcmPence)} is ${over < 0 ? `${formatPence(-over)} below what was` : 'as'} advertised.`,
    });
  };
