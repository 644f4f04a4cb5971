import type { Commuter } from '#domain/searches/search';
import type { MapPin } from '@/components/map/mapTypes';
import { resultWords } from '@/constants/resultWords';

export const destinationPins = (commuters: readonly Commuter[]): MapPin[] =>
  commuters.map(({ id, label, destLat, destLon }) => ({
    id,
    kind: 'person',
    text: label,
    label: resultWords.destination(label),
    lat: destLat,
    lon: destLon,
  }));
