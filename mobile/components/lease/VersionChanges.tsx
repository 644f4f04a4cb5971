import type { ReactElement, ReactNode } from 'react';
import { cashBeforeKeys } from '#domain/lease/cash';
import { worstFirst, type LeaseRule } from '#domain/lease/finding';
import type { LeaseReview } from '#domain/lease/review';
import { FEE_NAMES, formatPeriod, type LeaseTerms } from '#domain/lease/terms';
import { formatPence } from '#domain/money';
import { formatDay } from '#domain/time';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Column, Divider, Row } from '@/components/ui/Stack';
import { BASIC_TERMS, leaseWords, ruleNames, TERMS_BY_RULE, type TermField } from '@/constants/leaseWords';
import { OutcomeTag } from './FindingParts';

function termText(field: TermField, terms: LeaseTerms): string {
  const value = terms[field.name];
  if (value === undefined) return leaseWords.notGiven;
  if (Array.isArray(value))
    return (
      value.map(({ kind, amountPence }) => `${FEE_NAMES[kind]} ${formatPence(amountPence)}`).join(', ') ||
      leaseWords.noFees
    );
  if (typeof value === 'object') return formatPeriod(value);
  if (typeof value === 'boolean') return value ? leaseWords.yes : leaseWords.no;
  if (typeof value === 'number') return field.kind === 'money' ? formatPence(value) : String(value);
  return field.kind === 'choice' ? field.choices[value] : formatDay(value);
}

interface Change {
  label: string;
  textOf?: (review: LeaseReview) => string;
  /** Shows this rule's outcome in each version. */
  rule?: LeaseRule;
}

const outcomeOf = ({ findings }: LeaseReview, rule: LeaseRule) =>
  findings.find((finding) => finding.rule === rule)?.outcome;

function changesOf(before: LeaseReview, after: LeaseReview): Change[] {
  const differs = ({ textOf }: Change): boolean => textOf?.(before) !== textOf?.(after);
  const ofFields = (fields: TermField[]): Change[] =>
    fields
      .map((field): Change => ({ label: field.label, textOf: ({ terms }) => termText(field, terms) }))
      .filter(differs);
  const ofRules = worstFirst(before.findings).flatMap(({ rule, outcome }) => {
    const changed = ofFields(TERMS_BY_RULE[rule]);
    if (changed.length > 0) return [...changed.slice(0, -1), { ...changed[changed.length - 1], rule }];
    // A new rent can move a cap, and so an outcome, while the term itself stays the same.
    return outcome === outcomeOf(after, rule) ? [] : [{ label: ruleNames[rule], rule }];
  });
  const cash: Change = {
    label: leaseWords.cash,
    textOf: ({ terms, findings }) => formatPence(cashBeforeKeys(terms, findings).totalPence),
  };
  return [...ofFields(BASIC_TERMS), ...ofRules, ...[cash].filter(differs)];
}

function Pair({
  versions,
  draw,
}: {
  versions: LeaseReview[];
  draw: (review: LeaseReview, isNew: boolean) => ReactNode;
}): ReactElement {
  return (
    <Row align="flex-start" gap="md">
      {versions.map((review, index) => (
        <Column key={review.id} grow gap="xs" align="flex-start">
          {draw(review, index > 0)}
        </Column>
      ))}
    </Row>
  );
}

/** A version beside the last, showing only what differs. */
export function VersionChanges({ before, after }: { before: LeaseReview; after: LeaseReview }): ReactElement {
  const changes = changesOf(before, after);
  const versions = [before, after];
  if (changes.length === 0) return <Panel title={leaseWords.changes} subtitle={leaseWords.noChanges} />;
  return (
    <Panel title={leaseWords.changes}>
      <Pair
        versions={versions}
        draw={({ version }, isNew) => (
          <AppText variant="eyebrow" tone={isNew ? 'gold' : 'quiet'}>
            {leaseWords.version(version)}
          </AppText>
        )}
      />
      {changes.map(({ label, textOf, rule }) => (
        <Column key={label} gap="xs">
          <Divider />
          <AppText variant="label">{label}</AppText>
          <Pair
            versions={versions}
            draw={(review, isNew) => {
              const outcome = rule && outcomeOf(review, rule);
              return (
                <>
                  {textOf && (
                    <AppText variant={isNew ? 'strong' : 'body'} tone={isNew ? 'ink' : 'quiet'}>
                      {textOf(review)}
                    </AppText>
                  )}
                  {outcome && <OutcomeTag outcome={outcome} />}
                </>
              );
            }}
          />
        </Column>
      ))}
    </Panel>
  );
}
