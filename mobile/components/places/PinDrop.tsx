import { type ReactElement, useState } from 'react';
import { centreOf, distanceKm, type Point } from '#domain/places/geo';
import { WHOLE_COUNTRY } from '@/components/map/framing';
import { PinPicker } from '@/components/map/PinPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { placeWords } from '@/constants/placeWords';
import { type NearCity, usePlaceSuggestions } from '@/services/places';

interface Props {
  pin?: Point;
  city?: NearCity;
  /** Why the last tap placed no pin. */
  problem?: string;
  onDrop: (point: Point) => void;
  onDone: () => void;
}

/** A map in line with the form, because the form may itself be in a sheet. */
export function PinDrop({ pin, city, problem, onDrop, onDone }: Props): ReactElement {
  const [start] = useState(pin);
  const namesakes = usePlaceSuggestions(start || city?.bbox ? '' : (city?.name ?? ''), 'city');
  const bbox = city?.bbox ?? namesakes.data?.items[0]?.bbox;
  const cityView = bbox && {
    centre: centreOf(bbox),
    radiusKm: distanceKm({ lon: bbox[0], lat: bbox[1] }, { lon: bbox[0], lat: bbox[3] }) / 4,
  };

  return (
    <Column gap="sm">
      <PinPicker
        value={pin}
        onChange={onDrop}
        {...(start ? { centre: start } : (cityView ?? WHOLE_COUNTRY))}
      />
      <Notice tone="error" message={problem} />
      <ActionButton variant="secondary" compact label={placeWords.closeMap} onPress={onDone} />
    </Column>
  );
}
