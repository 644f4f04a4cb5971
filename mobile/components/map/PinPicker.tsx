import { type ReactElement, useMemo, useRef } from 'react';
import { centreOf, type Point } from '#domain/places/geo';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { mapWords } from '@/constants/mapWords';
import { frameAround } from './framing';
import { SmallMap } from './SmallMap';

interface Props {
  value: Point | null | undefined;
  onChange: (point: Point) => void;
  /** Where the map looks. It moves when this changes, so don't pass `value`. */
  centre: Point;
  /** How far around `centre` to show at first. */
  radiusKm?: number;
}

const sixPlaces = (degrees: number): number => Number(degrees.toFixed(6));

/** Places a pin by a tap, or at the map's centre for those who pan with a keyboard. */
export function PinPicker({ value, onChange, centre: { lat, lon }, radiusKm = 2 }: Props): ReactElement {
  const frame = useMemo(() => frameAround([{ lat, lon }], radiusKm), [lat, lon, radiusKm]);
  const viewed = useRef<Point>(null);
  const place = (point: Point): void => onChange({ lat: sixPlaces(point.lat), lon: sixPlaces(point.lon) });

  return (
    <Column gap="none">
      <SmallMap
        label={mapWords.picker}
        height={260}
        still={false}
        frame={frame}
        pins={value ? [{ id: 'pin', kind: 'spot', label: mapWords.pin, lat: value.lat, lon: value.lon }] : []}
        onPressMap={place}
        onViewChange={(view) => (viewed.current = centreOf(view))}
      />
      <Row>
        <AppText variant="small" tone="quiet" grow>
          {mapWords.pickerHint}
        </AppText>
        <TextLink
          icon="crosshair"
          label={mapWords.pinAtCentre}
          onPress={() => place(viewed.current ?? { lat, lon })}
        />
      </Row>
    </Column>
  );
}
