import { z } from 'zod';
import { countOf, listOf } from '../words';
import type { Lease } from './terms';

export const LEASE_RULES = [
  'deposit',
  'holding_deposit',
  'fees',
  'rent_in_advance',
  'bidding',
  'fixed_term',
  'tenant_notice',
  'rent_increase',
  'late_interest',
  'deposit_protection',
  'pets',
  'discrimination',
] as const;
export type LeaseRule = (typeof LEASE_RULES)[number];

/** Worst first. */
const OUTCOMES = ['breach', 'query', 'unknown', 'ok', 'out_of_scope'] as const;
export type LeaseOutcome = (typeof OUTCOMES)[number];

export const findingSchema = z.object({
  rule: z.enum(LEASE_RULES),
  outcome: z.enum(OUTCOMES),
  /** Given wherever money is capped. */
  limitPence: z.number().optional(),
  message: z.string(),
  source: z.string(),
});
export type Finding = z.output<typeof findingSchema>;

export type Verdict = Omit<Finding, 'rule' | 'source'>;
export type Check = (lease: Lease) => Verdict;

export const worstFirst = (findings: readonly Finding[]): Finding[] =>
  [...findings].sort((a, b) => OUTCOMES.indexOf(a.outcome) - OUTCOMES.indexOf(b.outcome));

/** Sentences, leaving out those whose condition failed. */
export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

interface Clauses {
  /** What the law says, as a sentence. */
  rule: string;
  /** The terms that bear on it. */
  terms: unknown[];
  /** A sentence for each way in which the lease breaks the rule. */
  faults: (string | false | undefined)[];
  /** A sentence for each thing that is only worth asking about. */
  doubts?: (string | false | undefined)[];
  /** What the lease says, when nothing is wrong. */
  fine?: string;
  limitPence?: number;
}

/** The verdict on one rule: what the lease says, then what the law says. */
export function judge({ rule, terms, faults, doubts = [], fine, limitPence }: Clauses): Verdict {
  const limit = limitPence === undefined ? {} : { limitPence };
  if (terms.every((term) => term === undefined))
    return { outcome: 'unknown', ...limit, message: sentences('This term was not given.', rule) };
  const outcome = faults.some(Boolean) ? 'breach' : doubts.some(Boolean) ? 'query' : 'ok';
  const said = sentences(...faults, ...doubts) || (fine ?? 'Nothing entered goes against this.');
  return { outcome, ...limit, message: sentences(said, rule) };
}

/** "2 breaches, 1 query and 3 terms not given". It counts what was found, and never calls a lease sound. */
export function tallyFindings(findings: readonly Finding[]): string {
  const count = (wanted: LeaseOutcome): number => findings.filter(({ outcome }) => outcome === wanted).length;
  if (count('out_of_scope') === findings.length) return 'These rules do not cover this tenancy';
  return listOf([
    count('breach') > 0 ? countOf(count('breach'), 'breach', 'breaches') : 'No breaches found',
    ...(count('query') > 0 ? [countOf(count('query'), 'query', 'queries')] : []),
    ...(count('unknown') > 0 ? [`${countOf(count('unknown'), 'term')} not given`] : []),
  ]);
}
