import { countOf } from '../words';
import type { Finding, LeaseRule } from './finding';
import { wholeDeposit } from './moneyChecks';
import { FEE_NAMES, type FeeKind, type LeaseTerms } from './terms';

export interface CashLine {
  label: string;
  pence: number;
}

export interface CashBeforeKeys {
  lines: CashLine[];
  totalPence: number;
  /** The part of the total that is paid first, to reserve the home. */
  holdingPence: number;
  /** The total if every breach were put right. */
  correctedPence: number;
  /** What had to be assumed or left out. */
  caveats: string[];
}

const PAID_LATER: FeeKind[] = ['check_out', 'cleaning', 'change_of_sharer'];

const sum = (amounts: number[]): number => amounts.reduce((total, pence) => total + pence, 0);

/** What the lease asks for before moving in. A holding deposit counts towards the rest, so it is not added to it. */
export function cashBeforeKeys(terms: LeaseTerms, findings: readonly Finding[]): CashBeforeKeys {
  const {
    rentPcmPence,
    rentInAdvanceMonths: months = 1,
    holdingDepositPence: holdingPence = 0,
    fees = [],
  } = terms;
  const corrected = (rule: LeaseRule, pence: number): number => {
    const breach = findings.find((finding) => finding.rule === rule && finding.outcome === 'breach');
    return Math.min(pence, breach?.limitPence ?? pence);
  };
  const parts: (CashLine & { rule: LeaseRule })[] = [
    { rule: 'deposit', label: 'Deposit', pence: wholeDeposit(terms) ?? 0 },
    {
      rule: 'rent_in_advance',
      label: `Rent in advance, ${countOf(months, 'month')}`,
      pence: Math.round(months * rentPcmPence),
    },
    ...fees
      .filter(({ kind }) => !PAID_LATER.includes(kind))
      .map(({ kind, amountPence }) => ({
        rule: 'fees' as const,
        label: FEE_NAMES[kind],
        pence: amountPence,
      })),
  ];
  const lines = parts.filter(({ pence }) => pence > 0).map(({ label, pence }) => ({ label, pence }));
  const spare = holdingPence - sum(lines.map(({ pence }) => pence));
  if (spare > 0) lines.push({ label: 'The rest of the holding deposit', pence: spare });
  return {
    lines,
    holdingPence,
    totalPence: sum(lines.map(({ pence }) => pence)),
    correctedPence: Math.max(
      sum(parts.map(({ rule, pence }) => corrected(rule, pence))),
      corrected('holding_deposit', holdingPence),
    ),
    caveats: [
      ...(wholeDeposit(terms) === undefined ? ['The deposit was not given, so it is not counted.'] : []),
      ...(terms.rentInAdvanceMonths === undefined ? ["One month's rent in advance is assumed."] : []),
    ],
  };
}
