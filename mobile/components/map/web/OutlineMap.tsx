import { type LatLngBoundsLiteral, map as createMap, type Map as LeafletMap, polygon } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bbox } from '#domain/places/geo';
import { IconButton } from '@/components/ui/IconButton';
import { corners } from '@/constants/corners';
import { depth } from '@/constants/depth';
import { mapWords } from '@/constants/mapWords';
import { mapColours, palette } from '@/constants/palette';
import { space } from '@/constants/space';
import type { MapCanvasProps } from '../mapTypes';
import { mapCss } from './mapCss';
import { onFirstTap } from './onFirstTap';
import { OutlinePin } from './OutlinePin';
import { useBackdrop } from './useBackdrop';

const GREAT_BRITAIN: LatLngBoundsLiteral = [
  [48, -12],
  [62, 5],
];

function viewOf(map: LeafletMap): Bbox {
  const bounds = map.getBounds();
  return [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()];
}

export function OutlineMap({
  label,
  frame,
  pins,
  shade,
  still,
  onPressMap,
  onViewChange,
}: MapCanvasProps): ReactElement {
  const host = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const [view, setView] = useState<Bbox>();
  useBackdrop(map, view, pins);
  const [west, south, east, north] = frame;

  const fit = useEffectEvent((target: LeafletMap) =>
    target.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { animate: false },
    ),
  );
  const moved = useEffectEvent((shown: Bbox) => {
    setView(shown);
    onViewChange?.(shown);
  });
  const pressed = useEffectEvent((lat: number, lon: number) => onPressMap?.({ lat, lon }));

  useEffect(() => {
    const element = host.current;
    if (!element) return;
    const moves = !still;
    const created = createMap(element, {
      preferCanvas: true,
      attributionControl: false,
      zoomControl: false,
      zoomSnap: 0.25,
      // A zoom that is still animating when its screen closes throws.
      zoomAnimation: false,
      minZoom: 5,
      maxZoom: 18,
      maxBounds: GREAT_BRITAIN,
      // The observer below follows resizes. Leaflet's own handler is delayed, and throws after the map is removed.
      trackResize: false,
      boxZoom: false,
      dragging: moves,
      touchZoom: moves,
      doubleClickZoom: moves,
      scrollWheelZoom: moves,
      keyboard: moves,
    });
    created.createPane('backdrop');
    created.on('moveend', () => moved(viewOf(created)));
    created.on(
      'click',
      onFirstTap(({ latlng }) => pressed(latlng.lat, latlng.lng)),
    );

    // A screen that is out of view has no size, and a map fitted to no size shows nothing.
    let fitted = false;
    const resizes = new ResizeObserver(() => {
      if (element.clientWidth === 0) return;
      created.invalidateSize();
      if (!fitted) fit(created);
      fitted = true;
      setMap(created);
    });
    resizes.observe(element);
    return () => {
      resizes.disconnect();
      setMap(undefined);
      created.remove();
    };
  }, [still]);

  useEffect(() => {
    if (map) fit(map);
  }, [map, west, south, east, north]);

  useEffect(() => {
    if (!map || !shade?.length) return;
    const style = {
      color: mapColours.shadeEdge,
      weight: 1.5,
      fillColor: mapColours.shade,
      fillOpacity: 1,
      interactive: false,
    };
    const layer = polygon(
      shade.map(({ lat, lon }) => [lat, lon]),
      style,
    ).addTo(map);
    return () => void layer.remove();
  }, [map, shade]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <style href="outline-map" precedence="default">
        {mapCss}
      </style>
      <div ref={host} role="group" aria-label={label} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      {map && pins.map((pin) => <OutlinePin key={pin.id} map={map} pin={pin} />)}
      {map && !still && (
        <View style={styles.zoom}>
          <IconButton repeats icon="plus" label={mapWords.zoomIn} onPress={() => map.zoomIn()} />
          <IconButton repeats icon="minus" label={mapWords.zoomOut} onPress={() => map.zoomOut()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: corners.button,
    backgroundColor: palette.surface,
    ...depth.card,
  },
});
