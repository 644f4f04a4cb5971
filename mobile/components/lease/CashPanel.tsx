import type { ReactElement } from 'react';
import { cashBeforeKeys } from '#domain/lease/cash';
import type { LeaseReview } from '#domain/lease/review';
import { formatPence } from '#domain/money';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Divider } from '@/components/ui/Stack';
import { leaseWords } from '@/constants/leaseWords';

export function CashPanel({ terms, findings }: Pick<LeaseReview, 'terms' | 'findings'>): ReactElement {
  const { lines, totalPence, holdingPence, correctedPence, caveats } = cashBeforeKeys(terms, findings);
  const remarks = [...(holdingPence > 0 ? [leaseWords.holding(holdingPence)] : []), ...caveats];
  return (
    <Panel title={leaseWords.cash}>
      {lines.map(({ label, pence }, index) => (
        <FactRow key={index} label={label} value={formatPence(pence)} />
      ))}
      <Divider />
      <FactRow total label={leaseWords.total} value={formatPence(totalPence)} />
      {remarks.length > 0 && (
        <AppText variant="small" tone="quiet">
          {remarks.join(' ')}
        </AppText>
      )}
      {correctedPence < totalPence && (
        <Notice tone="good" icon="trending-down" message={leaseWords.corrected(correctedPence)} />
      )}
    </Panel>
  );
}
