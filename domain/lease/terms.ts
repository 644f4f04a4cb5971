import { z } from 'zod';
import { daySchema, wholeNumber } from '../fields';
import { NATIONS } from '../places/geo';
import { DAY_MS } from '../time';
import { countOf } from '../words';

export const TENANCY_KINDS = ['ordinary', 'lodger', 'student_hall'] as const;
export const PET_POLICIES = ['allowed', 'on_request', 'banned'] as const;
export const PERIOD_UNITS = ['days', 'working_days', 'weeks', 'months'] as const;

export const FEE_NAMES = {
  admin: 'Admin fee',
  referencing: 'Referencing fee',
  inventory: 'Inventory fee',
  check_out: 'Check-out fee',
  cleaning: 'Cleaning fee',
  guarantor: 'Guarantor fee',
  change_of_sharer: 'Change-of-sharer fee',
  other: 'Other fee',
} as const;
export type FeeKind = keyof typeof FEE_NAMES;
export const FEE_KINDS = Object.keys(FEE_NAMES) as [FeeKind, ...FeeKind[]];

const MAX_PENCE = 1_000_000_000;
export const MAX_FEES = 20;

function pence(what: string, min = 0): z.ZodNumber {
  const message = `Enter ${what} as an amount ${min > 0 ? 'above nothing and ' : ''}up to £10,000,000, in whole pence`;
  return z.number(message).int(message).min(min, message).max(MAX_PENCE, message);
}

function between(what: string, max: number): z.ZodNumber {
  const message = `${what} must be a number from 0 to ${max}`;
  return z.number(message).min(0, message).max(max, message);
}

const periodSchema = z.object({
  count: wholeNumber('The length', 0, 999),
  unit: z.enum(PERIOD_UNITS, 'Choose days, working days, weeks or months'),
});
export type Period = z.output<typeof periodSchema>;

const feeSchema = z.object({
  kind: z.enum(FEE_KINDS, `Choose one of ${FEE_KINDS.join(', ')}`),
  amountPence: pence('the fee'),
});
export type Fee = z.output<typeof feeSchema>;

/** What a lease says. A term that is left out was not given, which is not the same as nothing. */
export const leaseTermsSchema = z.object({
  rentPcmPence: pence('the rent', 1),
  /** The default is today. */
  startDate: daySchema.optional(),
  tenancyKind: z.enum(TENANCY_KINDS, 'Choose ordinary, lodger or student_hall').optional(),
  advertisedRentPcmPence: pence('the advertised rent', 1).optional(),
  depositPence: pence('the deposit').optional(),
  petDepositPence: pence('the pet deposit').optional(),
  holdingDepositPence: pence('the holding deposit').optional(),
  fees: z.array(feeSchema).max(MAX_FEES, `Enter up to ${MAX_FEES} fees`).optional(),
  rentInAdvanceMonths: between('Months of rent in advance', 120).optional(),
  rentDueBeforeSigning: z.boolean().optional(),
  /** 0 for an open-ended tenancy. */
  fixedTermMonths: between('The fixed term in months', 1200).optional(),
  tenantNotice: periodSchema.optional(),
  rentIncreasesPerYear: between('Rises a year', 52).optional(),
  rentIncreaseNotice: periodSchema.optional(),
  rentReviewClause: z.boolean().optional(),
  chargesLateInterest: z.boolean().optional(),
  lateInterestAfterDays: wholeNumber('Days before interest', 0, 999).optional(),
  /** Percentage points above the Bank of England base rate. */
  lateInterestOverBase: between('The rate above base', 100).optional(),
  depositProtected: z.boolean().optional(),
  depositProtectedWithin: periodSchema.optional(),
  petPolicy: z.enum(PET_POLICIES, 'Choose allowed, on_request or banned').optional(),
  petAnswerDays: wholeNumber('Days to answer', 0, 999).optional(),
  petInsuranceRequired: z.boolean().optional(),
  bansChildren: z.boolean().optional(),
  bansBenefits: z.boolean().optional(),
});
export type LeaseTerms = z.output<typeof leaseTermsSchema>;

export const leaseCheckSchema = leaseTermsSchema.extend({
  nation: z.enum(NATIONS, 'Choose england, wales or scotland'),
});
export type Lease = z.output<typeof leaseCheckSchema>;

/** "2 months", "1 week". */
export const formatPeriod = ({ count, unit }: Period): string =>
  countOf(count, unit.replace('_', ' ').slice(0, -1));

/** The calendar days that a period can span, since months differ. */
function spans({ count, unit }: Period): number[] {
  if (unit !== 'months') return [Math.ceil((count * { days: 5, working_days: 7, weeks: 35 }[unit]) / 5)];
  return Array.from(
    { length: 12 },
    (_, month) => (Date.UTC(2025, month + count) - Date.UTC(2025, month)) / DAY_MS,
  );
}

/** Whether `period` can run past `limit`: a month can run past 28 days, and 60 days not past 2 months. */
export const longerThan = (period: Period, limit: Period): boolean =>
  Math.max(...spans(period)) > Math.max(...spans(limit));

export const shorterThan = (period: Period, limit: Period): boolean =>
  Math.min(...spans(period)) < Math.min(...spans(limit));
