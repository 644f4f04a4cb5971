import type { PlacesOptions } from './atlas';
import { assemblePlaces, type Places } from './atlas';
import { bundledData } from './bundle';
import { sampleLayer } from './facilities/samples';

export type { Neighbourhood, Places } from './atlas';
export type { City } from './cities';
export type { Located } from './destinations';

const assembled = new Map<boolean, Places>();

export async function openPlaces({ demo }: PlacesOptions): Promise<Places> {
  const bundle = bundledData();
  const places =
    assembled.get(demo) ?? assemblePlaces(bundle, demo ? [sampleLayer([bundle.layer], bundle)] : []);
  assembled.set(demo, places);
  return places;
}
