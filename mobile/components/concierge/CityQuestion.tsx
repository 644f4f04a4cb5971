import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chips';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Stack';
import { cityWords } from '@/constants/conciergeWords';
import type { NamedCity } from '@/services/concierge';
import { CityField } from './CityField';

interface Props {
  servedCities: string[];
  error?: string;
  onAnswer: (place: NamedCity) => void;
}

/** For a seeker with no search, whose city nothing else tells. */
export function CityQuestion({ servedCities, error, onAnswer }: Props): ReactElement {
  const [place, setPlace] = useState<NamedCity>({ city: '' });
  return (
    <Panel title={cityWords.where} subtitle={cityWords.whereDetail(servedCities)}>
      <Row wrap>
        {servedCities.map((city) => (
          <Chip key={city} label={city} icon="map-pin" onPress={() => onAnswer({ city })} />
        ))}
      </Row>
      <CityField value={place} onChange={setPlace} error={error} />
      <ActionButton label={cityWords.check} disabled={!place.city.trim()} onPress={() => onAnswer(place)} />
    </Panel>
  );
}
