import type { ReactNode } from 'react';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import { ListRow } from '@/components/ui/ListRow';
import { Panel, Section } from '@/components/ui/Panel';
import { TextLink } from '@/components/ui/TextLink';
import { areaWords } from '@/constants/resultWords';
import { searchWords, startWords } from '@/constants/searchWords';
import { useAreas } from '@/services/results';

const SHOWN = 3;

/** A glimpse of Areas. It draws nothing until they have loaded. */
export function BestAreas({ search }: { search: Search }): ReactNode {
  const stack = useStack();
  const searchId = search.id;
  const { items } = useAreas(searchId, SHOWN);
  if (items.length === 0) return null;
  const openAreas = (): void => stack.navigate('Areas', { searchId });

  return (
    <Section
      title={startWords.bestAreas(search.city)}
      action={
        <TextLink label={startWords.allAreas} aria-label={startWords.allAreasLabel} onPress={openAreas} />
      }
    >
      <Panel variant="rows">
        {items.map(({ name, homes, medianRentPcm }, index) => (
          <ListRow
            key={index}
            divided={index > 0}
            icon="map-pin"
            title={name}
            subtitle={
              medianRentPcm === null
                ? areaWords.noHomes
                : `${searchWords.homes(homes)} · ${areaWords.median(medianRentPcm)}`
            }
            onPress={homes > 0 ? () => stack.navigate('SomeResults', { searchId, area: name }) : openAreas}
          />
        ))}
      </Panel>
    </Section>
  );
}
