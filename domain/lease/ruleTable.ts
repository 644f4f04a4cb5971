import type { Nation } from '../places/geo';
import * as clause from './clauseChecks';
import type { Check, LeaseRule } from './finding';
import * as money from './moneyChecks';
import { FEE_KINDS, type FeeKind, type Period } from './terms';

export interface RuleRow {
  /** The day that it came into force. Null where no rule is known. */
  from: string | null;
  source: string;
  check: Check;
  /** Not confirmed against a source, so it may raise a query and never a breach. */
  unconfirmed?: true;
  /** It does not cover lodgers or student halls. */
  ordinaryOnly?: true;
}

type Statute = (part?: string) => Omit<RuleRow, 'check'>;

const statute =
  (title: string, from: string, rest?: Pick<RuleRow, 'ordinaryOnly'>): Statute =>
  (part) => ({ ...rest, from, source: part ? `${title}, ${part}` : title });

const tenantFees = statute('Tenant Fees Act 2019', '2019-06-01');
const rentersRights = statute("Renters' Rights Act 2025", '2026-05-01', { ordinaryOnly: true });
const welshFees = statute('Renting Homes (Fees etc.) (Wales) Act 2019', '2019-09-01');
const rentingHomes = statute('Renting Homes (Wales) Act 2016', '2022-12-01');
const scottishRent = statute('Rent (Scotland) Act 1984', '1985-01-31');
const scottishTenancies = statute('Private Housing (Tenancies) (Scotland) Act 2016', '2017-12-01');

const NO_RULE = { from: null, source: 'No rule found', unconfirmed: true } as const;

const days = (count: number): Period => ({ count, unit: 'days' });
const months = (count: number): Period => ({ count, unit: 'months' });

const LETTING_FEES: FeeKind[] = ['admin', 'referencing', 'inventory', 'check_out', 'cleaning', 'guarantor'];
const LETTING_FEES_TEXT = 'Admin, referencing, inventory, check-out, cleaning and guarantor fees are banned';

/** When the table was last checked against statute and guidance. It was not compiled by a lawyer. */
export const RULES_AS_OF = 'January 2027';

export const RULE_TABLE: Record<Nation, Record<LeaseRule, RuleRow>> = {
  england: {
    deposit: { ...tenantFees('Sch 1 para 2'), check: money.depositInWeeks },
    holding_deposit: {
      ...tenantFees('Sch 1 para 3'),
      check: money.holdingUpTo((lease) => money.weeksOfRent(lease, 1)),
    },
    fees: {
      ...tenantFees('s.3 and Sch 1 para 6'),
      check: money.feeBan({
        rule: `${LETTING_FEES_TEXT}. A change of sharer can cost up to £50, or more only with good reason.`,
        banned: LETTING_FEES,
        sharerPence: 5000,
      }),
    },
    rent_in_advance: { ...rentersRights('ss.8-9'), check: money.advanceUpTo(1) },
    bidding: { ...rentersRights('s.56'), check: money.bidding(true) },
    fixed_term: { ...rentersRights('s.1'), check: clause.fixedTerm(false, 'Fixed terms are banned.') },
    tenant_notice: { ...rentersRights('s.20'), check: clause.noticeUpTo(months(2)) },
    rent_increase: {
      ...rentersRights('s.6'),
      check: clause.yearlyIncrease(months(2), { reviewClausesVoid: true }),
    },
    late_interest: { ...tenantFees('Sch 1 para 4'), check: clause.interestAfter(14) },
    deposit_protection: {
      from: '2012-04-06',
      source: 'Housing Act 2004',
      unconfirmed: true,
      check: clause.protectedWithin(days(30)),
    },
    pets: { ...rentersRights('s.11'), check: clause.petRequests },
    discrimination: { ...rentersRights('Part 1 Ch 3'), check: clause.noBlanketBans },
  },
  wales: {
    deposit: { ...NO_RULE, check: money.depositUncapped },
    holding_deposit: {
      ...welshFees('Sch 1 paras 4-5'),
      // Welsh guidance takes a week as a month ÷ 4.35.
      check: money.holdingUpTo(({ rentPcmPence }) => Math.floor((rentPcmPence * 100) / 435)),
    },
    fees: {
      ...welshFees('ss.2-4'),
      check: money.feeBan({
        rule: `${LETTING_FEES_TEXT}, and so is a fee for a change of sharer.`,
        banned: [...LETTING_FEES, 'change_of_sharer'],
      }),
    },
    rent_in_advance: { ...NO_RULE, check: money.advanceUncapped },
    bidding: { ...NO_RULE, check: money.bidding(false) },
    fixed_term: {
      ...rentingHomes(),
      unconfirmed: true,
      check: clause.fixedTerm(true, 'Fixed terms are allowed.'),
    },
    tenant_notice: {
      ...rentingHomes(),
      check: clause.noticeUpTo({ count: 4, unit: 'weeks' }, { onlyWhenPeriodic: true }),
    },
    rent_increase: { ...rentingHomes(), check: clause.yearlyIncrease(months(2)) },
    late_interest: { from: '2020-04-28', source: 'SI 2020/202 (Wales)', check: clause.interestAfter(7) },
    deposit_protection: { ...rentingHomes('s.45'), check: clause.protectedWithin(days(30)) },
    pets: { ...NO_RULE, check: clause.petsUnruled('We know of no rule on pets.') },
    discrimination: { ...welshFees('ss.8A-8B'), from: '2026-06-01', check: clause.noBlanketBans },
  },
  scotland: {
    deposit: { ...scottishRent('s.90'), check: money.depositInMonths(2) },
    holding_deposit: { ...scottishRent('s.82'), check: money.holdingBanned },
    fees: {
      ...scottishRent('s.82'),
      check: money.feeBan({ rule: 'All fees are banned.', banned: FEE_KINDS }),
    },
    rent_in_advance: { ...scottishRent(), check: money.advanceUpTo(6) },
    bidding: { ...NO_RULE, check: money.bidding(false) },
    fixed_term: {
      ...scottishTenancies(),
      check: clause.fixedTerm(false, 'Tenancies are open-ended, with no fixed term.'),
    },
    tenant_notice: { ...scottishTenancies('s.49'), check: clause.noticeUpTo(days(28)) },
    rent_increase: { ...scottishTenancies('ss.19 and 22'), check: clause.yearlyIncrease(months(3)) },
    late_interest: { ...NO_RULE, source: 'Not researched', check: clause.interestNotResearched },
    deposit_protection: {
      from: '2012-07-02',
      source: 'Tenancy Deposit Schemes (Scotland) Regulations 2011',
      check: clause.protectedWithin({ count: 30, unit: 'working_days' }, " of the tenancy's start"),
    },
    pets: {
      ...NO_RULE,
      source: 'Not yet in force',
      check: clause.petsUnruled('The right to ask for a pet is not yet in force.'),
    },
    discrimination: { ...scottishTenancies('ss.6A-6B'), from: '2026-05-01', check: clause.noBlanketBans },
  },
};
