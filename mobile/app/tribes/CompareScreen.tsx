import { useState, type ReactElement } from 'react';
import { MAX_MEMBERS } from '#domain/tribes/tribe';
import type { ScreenProps } from '@/app/navigation/routes';
import { ComparisonHeads, ComparisonTable } from '@/components/tribes/ComparisonTable';
import { WhoSees } from '@/components/tribes/WhoSees';
import { Counter } from '@/components/ui/Counter';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { compareWords } from '@/constants/shortlistWords';
import { useComparison } from '@/services/shortlist';
import { useTribe } from '@/services/tribes';
import { comparisonRows } from '@/utils/comparisonRows';

export function CompareScreen({ route: { params } }: ScreenProps<'Compare'>): ReactElement {
  const { searchId, items = '' } = params;
  const comparison = useComparison(searchId, items.split(','));
  const tribeRead = useTribe(searchId);
  const [sharers, setSharers] = useState<number>();
  const homes = comparison.data?.items;
  const refetch = (): Promise<unknown> => Promise.all([comparison.refetch(), tribeRead.refetch()]);
  const data = homes && tribeRead.data && { homes, tribe: tribeRead.data };

  return (
    <Screen
      title={compareWords.title}
      subtitle={compareWords.subtitle}
      toolbar={homes && <ComparisonHeads homes={homes} />}
      onRefresh={refetch}
    >
      <Loaded query={{ data, error: comparison.error ?? tribeRead.error, refetch }}>
        {({ homes, tribe }) => {
          const people = sharers ?? Math.max(1, tribe.members.length);
          const rows = comparisonRows(homes, tribe, people);
          return (
            <>
              <ComparisonTable title={compareWords.ratings} homes={homes} rows={rows.ratings} />
              <ComparisonTable title={compareWords.cost} homes={homes} rows={rows.cost}>
                <Counter
                  label={compareWords.people}
                  value={people}
                  onChange={setSharers}
                  min={1}
                  max={MAX_MEMBERS}
                />
              </ComparisonTable>
              <ComparisonTable title={compareWords.commutes} homes={homes} rows={rows.commutes} />
              <ComparisonTable title={compareWords.facilities} homes={homes} rows={rows.facilities} />
              <ComparisonTable title={compareWords.home} homes={homes} rows={rows.home} />
              <WhoSees tribe={tribe} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
