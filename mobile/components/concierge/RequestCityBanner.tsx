import type { ReactNode } from 'react';
import type { Search } from '#domain/searches/search';
import { useStack } from '@/app/navigation/actions';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { cityWords } from '@/constants/conciergeWords';
import { useConciergeTerms } from '@/services/concierge';

/** Draws nothing where the concierge works, or once the seeker has asked for the city. */
export function RequestCityBanner({ search }: { search: Pick<Search, 'city' | 'placeId'> }): ReactNode {
  const stack = useStack();
  const city = useConciergeTerms(search).data?.city;
  if (!city || city.served || city.requested) return null;
  return (
    <Panel variant="rows">
      <ListRow
        icon="map-pin"
        title={cityWords.title}
        subtitle={cityWords.notServed(city.name)}
        aria-label={cityWords.title}
        onPress={() => stack.navigate('RequestCity', { city: search.city, placeId: search.placeId })}
      />
    </Panel>
  );
}
