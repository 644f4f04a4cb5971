import type { Settings } from '../platform/settings';
import { assemblePlaces, type Places } from './atlas';
import { bundledData } from './bundle';
import { sampleLayer } from './facilities/samples';
import { importedLayers } from './import/importFolder';

export type { Neighbourhood, Places } from './atlas';
export type { City } from './cities';
export type { Located } from './destinations';

export interface PlacesOptions {
  settings: Pick<Settings, 'DATA_DIR' | 'PLACES_DIR'>;
  demo: boolean;
  announce(line: string): void;
}

const MANY_NAMES = 10_000;

/** With nothing imported, every server in a process shares one set of indexes. By whether it is a demo. */
const bundledOnly = new Map<boolean, Places>();

export async function openPlaces({ settings, demo, announce }: PlacesOptions): Promise<Places> {
  const bundle = bundledData();
  const imported = await importedLayers(settings, bundle, announce);
  const assemble = (): Places =>
    assemblePlaces(bundle, demo ? [...imported, sampleLayer([bundle.layer, ...imported], bundle)] : imported);
  const places = imported.length > 0 ? assemble() : (bundledOnly.get(demo) ?? assemble());
  if (imported.length === 0) bundledOnly.set(demo, places);
  // Indexing the whole country takes a second or two, which the first person to type should not wait for.
  if (imported.some((layer) => layer.places.length + layer.facilities.length > MANY_NAMES))
    for (const kind of ['city', 'destination'] as const) places.suggest({ q: 'Lodnon', kind, limit: 1 });
  for (const line of places.summary()) announce(line);
  return places;
}
