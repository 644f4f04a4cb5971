import { divIcon, geoJSON, layerGroup, type Map as LeafletMap, marker, type PathOptions } from 'leaflet';
import { useEffect } from 'react';
import { type Outline, type Outlines, placesApi } from '#domain/places/api';
import type { Bbox, Point } from '#domain/places/geo';
import { mapColours } from '@/constants/palette';
import { useRead } from '@/services/api';

const PIN_REACH = 20;
const LAND: PathOptions = { color: mapColours.border, weight: 1, fillColor: mapColours.land, fillOpacity: 1 };

function styleOf({ kind, colour }: Outline['properties']): PathOptions {
  if (kind === 'tube') return { color: colour ?? mapColours.rail, weight: 1.5, opacity: 0.3 };
  return kind === 'water' ? { stroke: false, fillColor: mapColours.water, fillOpacity: 1 } : LAND;
}

/** The view grown to a grid that suits its size, so that small pans reuse one answer. */
function snapped([west, south, east, north]: Bbox): Bbox {
  const step = 2 ** Math.floor(Math.log2(Math.max(east - west, north - south, 1e-4) / 3));
  const down = (degrees: number): number => Math.floor(degrees / step) * step;
  return [down(west), down(south), down(east) + step, down(north) + step];
}

/** The names that are in view and can be written without touching a pin or a more important name. */
function legible(map: LeafletMap, labels: Outlines['labels'], pins: readonly Point[]): Outlines['labels'] {
  const size = map.getSize();
  const taken = pins.map(({ lat, lon }) => ({
    ...map.latLngToContainerPoint([lat, lon]),
    reach: PIN_REACH,
    name: '',
  }));
  return labels.filter(({ name, lat, lon }) => {
    const { x, y } = map.latLngToContainerPoint([lat, lon]);
    const reach = name.length * 3.2 + 6;
    const inView = x > reach && x < size.x - reach && y > 8 && y < size.y - 8;
    const clear = taken.every(
      (other) =>
        other.name !== name && (Math.abs(other.x - x) > other.reach + reach || Math.abs(other.y - y) > 25),
    );
    return inView && clear && taken.push({ x, y, reach, name });
  });
}

/** Draws land, water, Tube lines and place names under everything else. */
export function useBackdrop(
  map: LeafletMap | undefined,
  view: Bbox | undefined,
  pins: readonly Point[],
): void {
  const { data } = useRead(placesApi.outlines, view ? { query: { bbox: snapped(view).join() } } : null, {
    keepPrevious: true,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!map || !data) return;
    // The sea comes with the land, so that pins never stand in it while outlines are on their way.
    map.getContainer().style.setProperty('background', mapColours.water);
    const layer = geoJSON(data, {
      pane: 'backdrop',
      interactive: false,
      style: (feature) => styleOf(feature?.properties),
    }).addTo(map);
    return () => void layer.remove();
  }, [map, data]);

  useEffect(() => {
    if (!map || !data) return;
    const names = legible(map, data.labels, pins).map(({ name, lat, lon, major }) => {
      const html = Object.assign(document.createElement('span'), { textContent: name, ariaHidden: 'true' });
      const icon = divIcon({
        html,
        className: major ? 'place-name major' : 'place-name',
        iconSize: undefined,
      });
      return marker([lat, lon], { icon, interactive: false, keyboard: false });
    });
    const layer = layerGroup(names).addTo(map);
    return () => void layer.remove();
  }, [map, data, view, pins]);
}
