import { divIcon, type LeafletKeyboardEvent, type Map as LeafletMap, marker } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapPin } from '../mapTypes';
import { PinFace, pinLayer } from '../PinFace';
import { onFirstTap } from './onFirstTap';

/** Leaflet places the marker, and React draws inside it. */
export function OutlinePin({ map, pin }: { map: LeafletMap; pin: MapPin }): ReactElement {
  const [face] = useState(() => document.createElement('div'));
  const pressable = !!pin.onPress;
  const [placed] = useState(() =>
    marker([pin.lat, pin.lon], {
      icon: divIcon({ html: face, className: '', iconSize: undefined }),
      interactive: pressable,
      keyboard: pressable,
      autoPanOnFocus: false,
    }),
  );
  const press = useEffectEvent(() => pin.onPress?.());

  useEffect(() => {
    const onKey = ({ originalEvent: { key } }: LeafletKeyboardEvent): unknown =>
      (key === 'Enter' || key === ' ') && press();
    placed.on({ click: onFirstTap(() => press()), keypress: onKey }).addTo(map);
    return () => void placed.remove().off('click').off('keypress');
  }, [map, placed]);

  const { lat, lon, label } = pin;
  const layer = pinLayer(pin);
  useEffect(() => {
    placed.setLatLng([lat, lon]).setZIndexOffset(1000 * (layer + 1));
    placed.getElement()?.setAttribute('role', pressable ? 'button' : 'img');
    placed.getElement()?.setAttribute('aria-label', label);
  }, [placed, lat, lon, layer, label, pressable]);

  return createPortal(<PinFace pin={pin} />, face);
}
