import type { ReactElement } from 'react';
import type { Finding, LeaseOutcome } from '#domain/lease/finding';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tag, type TagTone } from '@/components/ui/Tag';
import { outcomeWords, ruleNames } from '@/constants/leaseWords';

const LOOKS: Record<LeaseOutcome, { tone: TagTone; icon: IconName }> = {
  breach: { tone: 'error', icon: 'alert-octagon' },
  query: { tone: 'warning', icon: 'help-circle' },
  unknown: { tone: 'neutral', icon: 'minus' },
  ok: { tone: 'good', icon: 'check' },
  out_of_scope: { tone: 'neutral', icon: 'slash' },
};

export const OutcomeTag = ({ outcome }: { outcome: LeaseOutcome }): ReactElement => (
  <Tag {...LOOKS[outcome]} label={outcomeWords[outcome]} />
);

export function FindingHeading({
  rule,
  outcome,
}: Pick<Finding, 'rule'> & { outcome?: LeaseOutcome }): ReactElement {
  return (
    <Row wrap spread>
      <AppText variant="strong" level={3}>
        {ruleNames[rule]}
      </AppText>
      {outcome && <OutcomeTag outcome={outcome} />}
    </Row>
  );
}

/** What was found, and the law that says so. */
export function FindingText({ finding: { message, source, outcome } }: { finding: Finding }): ReactElement {
  const matters = outcome === 'breach' || outcome === 'query';
  return (
    <Column gap="xs">
      <AppText variant={matters ? 'body' : 'small'} tone={matters ? 'ink' : 'quiet'}>
        {message}
      </AppText>
      <AppText variant="caption" tone="gold">
        {source}
      </AppText>
    </Column>
  );
}
