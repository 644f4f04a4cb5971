import { Platform } from 'react-native';
import type { Point } from '#domain/places/geo';
import type { Commuter, TravelMode } from '#domain/searches/search';

const APPLE_MODES: Record<TravelMode, string> = { transit: 'r', cycle: 'c', walk: 'w', drive: 'd' };
const GOOGLE_MODES: Record<TravelMode, string> = {
  transit: 'transit',
  cycle: 'bicycling',
  walk: 'walking',
  drive: 'driving',
};

/** A link that opens someone's journey from a home in the device's maps app. */
export function journeyLink(home: Point, { destLat, destLon, mode }: Commuter): string {
  const from = `${home.lat},${home.lon}`;
  const to = `${destLat},${destLon}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?saddr=${from}&daddr=${to}&dirflg=${APPLE_MODES[mode]}`
    : `https://www.google.com/maps/dir/?api=1&origin=${from}&destination=${to}&travelmode=${GOOGLE_MODES[mode]}`;
}
