import { isRunningInExpoGo } from 'expo';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polygon, type Region } from 'react-native-maps';
import { type Bbox, centreOf, type Point } from '#domain/places/geo';
import { AppText } from '@/components/ui/AppText';
import { mapWords } from '@/constants/mapWords';
import { mapColours } from '@/constants/palette';
import { space } from '@/constants/space';
import { buildSettings } from '@/services/buildSettings';
import type { MapCanvasProps } from './mapTypes';
import { PinFace, pinLayer } from './PinFace';

const CENTRED = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

const toBbox = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bbox => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];

/** The phone's own map. It fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  // Google's map ends the app when the build has no key for it. Expo Go brings its own.
  if (Platform.OS !== 'android' || buildSettings().hasAndroidMapKey || isRunningInExpoGo())
    return <PhoneMap {...props} />;
  return (
    <AppText tone="quiet" centred style={styles.unavailable}>
      {mapWords.unavailable}
    </AppText>
  );
}

function PhoneMap({
  label,
  frame,
  pins,
  shade,
  still,
  onPressMap,
  onViewChange,
}: MapCanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  const [west, south, east, north] = frame;
  const region = useMemo(
    () => ({
      ...toLatLng(centreOf([west, south, east, north])),
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    }),
    [west, south, east, north],
  );
  const shown = useRef(region);
  useEffect(() => {
    if (shown.current !== region) map.current?.animateToRegion(region, 300);
    shown.current = region;
  }, [region]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle="light"
      pointerEvents={still ? 'none' : 'auto'}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(view) => onViewChange?.(toBbox(view))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPressMap?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {!!shade?.length && (
        <Polygon
          coordinates={shade.map(toLatLng)}
          fillColor={mapColours.shade}
          strokeColor={mapColours.shadeEdge}
          strokeWidth={1.5}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          anchor={CENTRED}
          zIndex={pinLayer(pin)}
          accessibilityLabel={pin.label}
          stopPropagation
          onPress={pin.onPress}
        >
          <PinFace pin={pin} />
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ unavailable: { margin: 'auto', padding: space.margin } });
