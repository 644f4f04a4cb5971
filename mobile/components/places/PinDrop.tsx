import { type ReactElement, useState } from 'react';
import { centreOf, distanceKm, type Point } from '#domain/places/geo';
import { PinPicker } from '@/components/map/PinPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { placeWords } from '@/constants/placeWords';
import { messageOf } from '@/services/api/CallError';
import { type NearCity, usePinPlace, usePlaceSuggestions } from '@/services/places';

interface Props {
  /** Where the place is thought to be, if one was picked. */
  start?: Point;
  city?: NearCity;
  onDrop: (point: Point, area: string) => void;
  onCancel: () => void;
}

const GREAT_BRITAIN = { centre: { lat: 54, lon: -2.5 }, radiusKm: 350 };

/** A map in line with the form, because the form may itself be in a sheet. */
export function PinDrop({ start, city, onDrop, onCancel }: Props): ReactElement {
  const [pin, setPin] = useState<Point | null>(start ? { lat: start.lat, lon: start.lon } : null);
  const { data: found, error, isFetching, refetch } = usePinPlace(pin);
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
        onChange={setPin}
        {...(start ? { centre: start } : (cityView ?? GREAT_BRITAIN))}
      />
      {found?.area === null && <Notice tone="error" message={placeWords.pinOutside} />}
      {error && (
        <Notice
          tone="error"
          message={messageOf(error)}
          action={{ label: placeWords.retry, onPress: refetch }}
        />
      )}
      <Row>
        <ActionButton variant="secondary" compact label={placeWords.cancelPin} onPress={onCancel} />
        <ActionButton
          variant="navy"
          compact
          grow
          label={placeWords.usePin}
          busy={isFetching}
          disabled={!found?.area}
          onPress={() => pin && found?.area && onDrop(pin, found.area)}
        />
      </Row>
    </Column>
  );
}
