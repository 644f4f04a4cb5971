import { formatDay, ukDay } from '../time';
import { LEASE_RULES, sentences, type Finding, type Verdict } from './finding';
import { annualPence } from './moneyChecks';
import { RULE_TABLE, type RuleRow } from './ruleTable';
import type { Lease } from './terms';

const ENGLISH_CEILING_PENCE = 10_000_000;

function verdictOn(lease: Lease, row: RuleRow, today: string): Verdict {
  const { nation, startDate = today, tenancyKind = 'ordinary' } = lease;
  const outside = (message: string): Verdict => ({ outcome: 'out_of_scope', message });
  if (nation === 'england' && annualPence(lease) > ENGLISH_CEILING_PENCE)
    return outside('This rule does not cover a rent above £100,000 a year.');
  if (row.ordinaryOnly && tenancyKind !== 'ordinary')
    return outside('This rule does not cover lodgers or student halls.');
  if (row.from && startDate < row.from)
    return outside(
      `This rule came into force on ${formatDay(row.from)}, after the tenancy's start, so it was not checked.`,
    );

  const verdict = row.check(lease);
  if (verdict.outcome !== 'breach') return verdict;
  const doubt = sentences(
    row.unconfirmed && 'We could not confirm this rule against its source.',
    nation !== 'england' &&
      tenancyKind !== 'ordinary' &&
      'We have not confirmed that it covers lodgers or student halls.',
  );
  return doubt ? { ...verdict, outcome: 'query', message: sentences(verdict.message, doubt) } : verdict;
}

/** One finding for each rule, in the table's order. It lists what was checked, and never says that a lease is legal. */
export const checkLease = (lease: Lease, today = ukDay()): Finding[] =>
  LEASE_RULES.map((rule) => {
    const row = RULE_TABLE[lease.nation][rule];
    return { rule, ...verdictOn(lease, row, today), source: row.source };
  });
