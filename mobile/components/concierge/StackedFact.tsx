import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';

/** A name above a value that may be too long to sit beside it. */
export function StackedFact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none">
      <AppText variant="small" tone="quiet">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  );
}
