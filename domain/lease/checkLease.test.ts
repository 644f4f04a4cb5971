import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NATIONS, type Nation } from '../places/geo';
import { cashBeforeKeys } from './cash';
import { checkLease } from './checkLease';
import {
  LEASE_RULES,
  tallyFindings,
  worstFirst,
  type Finding,
  type LeaseOutcome,
  type LeaseRule,
} from './finding';
import { RULE_TABLE } from './ruleTable';
import {
  FEE_KINDS,
  leaseCheckSchema,
  PERIOD_UNITS,
  PET_POLICIES,
  TENANCY_KINDS,
  type FeeKind,
  type LeaseTerms,
  type Period,
} from './terms';

const TODAY = '2027-01-06';
type Terms = Partial<LeaseTerms>;

const findings = (nation: Nation, terms: Terms = {}): Finding[] =>
  checkLease(leaseCheckSchema.parse({ nation, rentPcmPence: 100_000, ...terms }), TODAY);
const find = (nation: Nation, rule: LeaseRule, terms?: Terms): Finding =>
  findings(nation, terms).find((each) => each.rule === rule)!;

const period =
  (unit: Period['unit']) =>
  (count: number): Period => ({ count, unit });
const [days, workingDays, weeks, months] = PERIOD_UNITS.map(period);
const fee = (kind: FeeKind, amountPence = 1): Terms => ({ fees: [{ kind, amountPence }] });

describe('caps on money, to the penny', () => {
  const caps: [Nation, LeaseRule, keyof LeaseTerms, rent: number, cap: number][] = [
    ['england', 'deposit', 'depositPence', 100_000, 115_384],
    ['england', 'deposit', 'depositPence', 180_000, 207_692],
    ['england', 'deposit', 'depositPence', 416_600, 480_692],
    ['england', 'deposit', 'depositPence', 416_700, 576_969],
    ['england', 'deposit', 'depositPence', 416_666, 480_768],
    ['england', 'deposit', 'depositPence', 416_667, 576_923],
    ['england', 'holding_deposit', 'holdingDepositPence', 100_000, 23_076],
    ['england', 'holding_deposit', 'holdingDepositPence', 180_000, 41_538],
    ['england', 'holding_deposit', 'holdingDepositPence', 416_600, 96_138],
    ['england', 'holding_deposit', 'holdingDepositPence', 416_700, 96_161],
    ['wales', 'holding_deposit', 'holdingDepositPence', 100_000, 22_988],
    ['wales', 'holding_deposit', 'holdingDepositPence', 87_000, 20_000],
    ['scotland', 'deposit', 'depositPence', 100_000, 200_000],
    ['scotland', 'holding_deposit', 'holdingDepositPence', 100_000, 0],
  ];
  test.each(caps)(
    '%s %s (%s) at a rent of %i is capped at %i',
    (nation, rule, term, rentPcmPence, limitPence) => {
      expect(find(nation, rule, { rentPcmPence, [term]: limitPence })).toMatchObject({
        outcome: 'ok',
        limitPence,
      });
      expect(find(nation, rule, { rentPcmPence, [term]: limitPence + 1 })).toMatchObject({
        outcome: 'breach',
        limitPence,
      });
      expect(find(nation, rule, { rentPcmPence })).toMatchObject({ outcome: 'unknown', limitPence });
    },
  );

  test('the other limits are given, and only where there is one', () => {
    expect(find('england', 'rent_in_advance').limitPence).toBe(100_000);
    expect(find('scotland', 'rent_in_advance').limitPence).toBe(600_000);
    expect(find('england', 'bidding', { advertisedRentPcmPence: 95_000 }).limitPence).toBe(95_000);
    expect(find('england', 'fees', fee('change_of_sharer')).limitPence).toBe(5000);
    expect(find('england', 'fees', fee('admin')).limitPence).toBe(0);
    for (const rule of ['deposit', 'rent_in_advance', 'bidding'] as const)
      expect(find('wales', rule, { advertisedRentPcmPence: 1 })).not.toHaveProperty('limitPence');
  });

  test('a breach gives the amounts and the citation', () => {
    expect(find('england', 'deposit', { rentPcmPence: 180_000, depositPence: 250_000 })).toMatchObject({
      message:
        "The deposit is £2,500, which is £423.08 too much. The most allowed is 5 weeks' rent, £2,076.92, with nothing extra for pets.",
      source: 'Tenant Fees Act 2019, Sch 1 para 2',
    });
  });
});

describe('each rule in England, Wales and Scotland', () => {
  const LETTING_FEES = ['admin', 'referencing', 'inventory', 'check_out', 'cleaning', 'guarantor'] as const;
  type Row = [LeaseRule, Terms, england: LeaseOutcome, wales: LeaseOutcome, scotland: LeaseOutcome];
  const rows: Row[] = [
    ['deposit', { depositPence: 115_384, petDepositPence: 1 }, 'breach', 'ok', 'ok'],
    ['deposit', { depositPence: 900_000 }, 'breach', 'query', 'breach'],
    ...LETTING_FEES.map((kind): Row => ['fees', fee(kind), 'breach', 'breach', 'breach']),
    ['fees', { fees: [] }, 'ok', 'ok', 'ok'],
    ['fees', fee('admin', 0), 'ok', 'ok', 'ok'],
    ['fees', fee('change_of_sharer', 5000), 'ok', 'breach', 'breach'],
    ['fees', fee('change_of_sharer', 5001), 'query', 'breach', 'breach'],
    ['fees', fee('other'), 'query', 'query', 'breach'],
    ['rent_in_advance', { rentInAdvanceMonths: 1 }, 'ok', 'ok', 'ok'],
    ['rent_in_advance', { rentInAdvanceMonths: 1.5 }, 'breach', 'query', 'ok'],
    ['rent_in_advance', { rentInAdvanceMonths: 6 }, 'breach', 'query', 'ok'],
    ['rent_in_advance', { rentInAdvanceMonths: 7 }, 'breach', 'query', 'breach'],
    ['rent_in_advance', { rentInAdvanceMonths: 1, rentDueBeforeSigning: true }, 'breach', 'query', 'breach'],
    ['bidding', { advertisedRentPcmPence: 100_000 }, 'ok', 'ok', 'ok'],
    ['bidding', { advertisedRentPcmPence: 99_999 }, 'breach', 'query', 'query'],
    ['fixed_term', { fixedTermMonths: 0 }, 'ok', 'ok', 'ok'],
    ['fixed_term', { fixedTermMonths: 12 }, 'breach', 'ok', 'breach'],
    ['tenant_notice', { tenantNotice: days(28) }, 'ok', 'ok', 'ok'],
    ['tenant_notice', { tenantNotice: weeks(4) }, 'ok', 'ok', 'ok'],
    ['tenant_notice', { tenantNotice: days(29) }, 'ok', 'breach', 'breach'],
    ['tenant_notice', { tenantNotice: months(1) }, 'ok', 'breach', 'breach'],
    ['tenant_notice', { tenantNotice: months(2), fixedTermMonths: 12 }, 'ok', 'query', 'breach'],
    ['tenant_notice', { tenantNotice: days(63) }, 'breach', 'breach', 'breach'],
    ['tenant_notice', { tenantNotice: months(3) }, 'breach', 'breach', 'breach'],
    ['rent_increase', { rentIncreasesPerYear: 1, rentIncreaseNotice: months(3) }, 'ok', 'ok', 'ok'],
    ['rent_increase', { rentIncreasesPerYear: 2 }, 'breach', 'breach', 'breach'],
    ['rent_increase', { rentIncreaseNotice: months(2) }, 'ok', 'ok', 'breach'],
    ['rent_increase', { rentIncreaseNotice: weeks(8) }, 'breach', 'breach', 'breach'],
    ['rent_increase', { rentIncreasesPerYear: 1, rentReviewClause: true }, 'query', 'ok', 'ok'],
    ['late_interest', { chargesLateInterest: false }, 'ok', 'ok', 'ok'],
    ['late_interest', { lateInterestAfterDays: 14, lateInterestOverBase: 3 }, 'ok', 'ok', 'query'],
    ['late_interest', { lateInterestAfterDays: 13 }, 'breach', 'ok', 'query'],
    ['late_interest', { lateInterestAfterDays: 7 }, 'breach', 'ok', 'query'],
    ['late_interest', { lateInterestAfterDays: 6 }, 'breach', 'breach', 'query'],
    ['late_interest', { lateInterestOverBase: 3.01 }, 'breach', 'breach', 'query'],
    ['deposit_protection', { depositProtectedWithin: days(30) }, 'ok', 'ok', 'ok'],
    ['deposit_protection', { depositProtectedWithin: days(31) }, 'query', 'breach', 'ok'],
    ['deposit_protection', { depositProtectedWithin: workingDays(30) }, 'query', 'breach', 'ok'],
    ['deposit_protection', { depositProtectedWithin: workingDays(31) }, 'query', 'breach', 'breach'],
    ['deposit_protection', { depositProtected: false }, 'query', 'breach', 'breach'],
    ['deposit_protection', { depositProtected: false, depositPence: 0 }, 'ok', 'ok', 'ok'],
    ['pets', { petPolicy: 'on_request', petAnswerDays: 28 }, 'ok', 'ok', 'ok'],
    ['pets', { petAnswerDays: 29 }, 'breach', 'ok', 'ok'],
    ['pets', { petPolicy: 'banned' }, 'breach', 'query', 'query'],
    ['pets', { petInsuranceRequired: true }, 'breach', 'query', 'query'],
    ['discrimination', { bansChildren: false, bansBenefits: false }, 'ok', 'ok', 'ok'],
    ['discrimination', { bansBenefits: true }, 'breach', 'breach', 'breach'],
    [
      'discrimination',
      { bansChildren: true, startDate: '2026-04-30' },
      'out_of_scope',
      'out_of_scope',
      'out_of_scope',
    ],
    ['discrimination', { bansChildren: true, startDate: '2026-05-01' }, 'breach', 'out_of_scope', 'breach'],
    ['discrimination', { bansChildren: true, startDate: '2026-05-31' }, 'breach', 'out_of_scope', 'breach'],
    ['discrimination', { bansChildren: true, startDate: '2026-06-01' }, 'breach', 'breach', 'breach'],
    ['fixed_term', { fixedTermMonths: 12, startDate: '2026-04-30' }, 'out_of_scope', 'ok', 'breach'],
    ['fixed_term', { fixedTermMonths: 12, tenancyKind: 'lodger' }, 'out_of_scope', 'ok', 'query'],
  ];
  test.each(rows)('%s with %j is %s, %s and %s', (rule, terms, ...outcomes) => {
    expect(NATIONS.map((nation) => find(nation, rule, terms).outcome)).toEqual(outcomes);
  });

  test('with only a rent, every rule is unknown', () => {
    for (const nation of NATIONS)
      expect(findings(nation).map(({ rule, outcome }) => [rule, outcome])).toEqual(
        LEASE_RULES.map((rule) => [rule, 'unknown']),
      );
  });
});

describe('scope', () => {
  const outside = (nation: Nation, terms: Terms): LeaseRule[] =>
    findings(nation, terms).flatMap(({ rule, outcome }) => (outcome === 'out_of_scope' ? [rule] : []));

  test('only in England is a rent above £100,000 a year outside it', () => {
    expect(outside('england', { rentPcmPence: 833_333 })).toEqual([]);
    expect(outside('england', { rentPcmPence: 833_334 })).toEqual(LEASE_RULES);
    expect(outside('wales', { rentPcmPence: 833_334 })).toEqual([]);
    expect(outside('scotland', { rentPcmPence: 833_334 })).toEqual([]);
  });

  test.each(['lodger', 'student_hall'] as const)(
    "a %s gets the Tenant Fees Act but not the Renters' Rights Act",
    (tenancyKind) => {
      expect(outside('england', { tenancyKind })).toEqual([
        'rent_in_advance',
        'bidding',
        'fixed_term',
        'tenant_notice',
        'rent_increase',
        'pets',
        'discrimination',
      ]);
      expect(find('england', 'deposit', { tenancyKind, depositPence: 200_000 }).outcome).toBe('breach');
    },
  );
});

test('for any lease, an unconfirmed point is never a breach, and nothing is called legal', () => {
  const pence = fc.nat(2_000_000);
  const anyPeriod = fc.record({ count: fc.nat(99), unit: fc.constantFrom(...PERIOD_UNITS) });
  const anyTerms = fc.record(
    {
      ...{
        rentPcmPence: fc.integer({ min: 1, max: 900_000 }),
        tenancyKind: fc.constantFrom(...TENANCY_KINDS),
      },
      ...{
        advertisedRentPcmPence: fc.integer({ min: 1, max: 900_000 }),
        depositPence: pence,
        petDepositPence: pence,
      },
      ...{
        holdingDepositPence: pence,
        fees: fc.array(fc.record({ kind: fc.constantFrom(...FEE_KINDS), amountPence: pence })),
      },
      ...{ rentInAdvanceMonths: fc.nat(24), rentDueBeforeSigning: fc.boolean(), fixedTermMonths: fc.nat(36) },
      ...{ tenantNotice: anyPeriod, depositProtected: fc.boolean(), depositProtectedWithin: anyPeriod },
      ...{
        lateInterestAfterDays: fc.nat(30),
        petPolicy: fc.constantFrom(...PET_POLICIES),
        petInsuranceRequired: fc.boolean(),
      },
    },
    { requiredKeys: ['rentPcmPence'] },
  );
  const unconfirmed = {
    england: ['deposit_protection'],
    wales: ['deposit', 'rent_in_advance', 'bidding', 'fixed_term', 'pets'],
    scotland: ['bidding', 'late_interest', 'pets'],
  };
  for (const nation of NATIONS)
    expect(LEASE_RULES.filter((rule) => RULE_TABLE[nation][rule].unconfirmed)).toEqual(unconfirmed[nation]);
  fc.assert(
    fc.property(fc.constantFrom(...NATIONS), anyTerms, (nation, terms) => {
      const found = findings(nation, terms);
      for (const { rule, outcome, message } of found) {
        if (unconfirmed[nation].includes(rule)) expect(outcome).not.toBe('breach');
        expect(message).not.toMatch(/legal|lawful|undefined|NaN/);
      }
      const { totalPence, correctedPence, holdingPence } = cashBeforeKeys(terms, found);
      expect(totalPence).toBeGreaterThanOrEqual(Math.max(correctedPence, holdingPence));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('the cash before the keys counts the holding deposit once, and leaves out fees that come later', () => {
  const terms: LeaseTerms = {
    ...{ rentPcmPence: 180_000, depositPence: 250_000, holdingDepositPence: 41_538, rentInAdvanceMonths: 3 },
    fees: [
      { kind: 'admin', amountPence: 20_000 },
      { kind: 'check_out', amountPence: 9000 },
      { kind: 'other', amountPence: 500 },
    ],
  };
  const found = findings('england', terms);
  expect(cashBeforeKeys(terms, found)).toMatchObject({
    totalPence: 250_000 + 540_000 + 20_000 + 500,
    holdingPence: 41_538,
    correctedPence: 207_692 + 180_000,
    caveats: [],
  });
  expect(cashBeforeKeys({ rentPcmPence: 180_000 }, [])).toMatchObject({
    totalPence: 180_000,
    caveats: { length: 2 },
  });
  expect(
    worstFirst(found)
      .slice(0, 3)
      .map(({ outcome }) => outcome),
  ).toEqual(['breach', 'breach', 'breach']);
  expect(tallyFindings(found)).toBe('3 breaches and 8 terms not given');
});
