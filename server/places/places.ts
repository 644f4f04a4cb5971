import type { FacilityCategory, Surroundings } from '#domain/places/facilities';
import type { Bbox, Nation, Point } from '#domain/places/geo';
import type { Settings } from '../platform/settings';

export interface City extends Point {
  id: string;
  name: string;
  /** The built-up area. */
  bbox: Bbox;
  /** The city that it counts as: "London" for any place inside Greater London, else its own name. */
  metro: string;
}

export interface Located extends Point {
  /** Known only to district level. */
  approximate: boolean;
}

export interface Neighbourhood extends Point {
  name: string;
}

/** Place data in memory. Methods that take `field` refuse with a 400 on that field. */
export interface Places {
  /** Changes whenever the data does. */
  version: string;
  resolveCity(text: string, placeId: string | undefined, field: string): City;
  resolveDestination(text: string, city: Pick<City, 'bbox' | 'lat' | 'lon'>, field: string): Located;
  /** A full postcode's own point, or null when the data can't place it exactly. */
  locatePostcode(postcode: string): Point | null;
  /** Null outside Great Britain. */
  nationAt(point: Point): Nation | null;
  /** The name of the neighbourhood that a point lies in. */
  areaAt(point: Point): string;
  neighbourhoodsIn(bbox: Bbox): Neighbourhood[];
  surroundingsOf(point: Point): Surroundings;
  /** Whether each kind of facility is fully covered, thin or absent in a box. Cached, so cheap enough for every request. */
  coverageIn(bbox: Bbox): Record<FacilityCategory, 'full' | 'thin' | 'none'>;
}

export interface PlacesOptions {
  settings: Settings;
  demo: boolean;
  announce(line: string): void;
}

export async function openPlaces(_options: PlacesOptions): Promise<Places> {
  return {} as Places;
}
