import type { ReactElement } from 'react';
import { PlacePicker } from '@/components/places/PlacePicker';
import { cityWords } from '@/constants/conciergeWords';
import type { NamedCity } from '@/services/concierge';

interface Props {
  value: NamedCity;
  onChange: (place: NamedCity) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: Props): ReactElement {
  return (
    <PlacePicker
      kind="city"
      label={cityWords.city}
      text={value.city}
      onChangeText={(city) => onChange({ city })}
      onPick={({ id, name }) => onChange({ city: name, placeId: id })}
      error={error}
    />
  );
}
