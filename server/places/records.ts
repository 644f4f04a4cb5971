import type { PlaceType } from '#domain/places/api';
import type { FacilityCategory } from '#domain/places/facilities';
import type { Bbox, Nation, Point } from '#domain/places/geo';

/** A line as `[lon, lat, lon, lat, …]`. A ring ends where it starts. */
export type Path = number[];

/** Something that can be found by name. */
export interface PlaceRecord extends Point {
  id: string;
  name: string;
  type: PlaceType;
  aliases?: string[];
  population?: number;
  /** Its council's name, where the source says so. That is surer than the outlines. */
  council?: string;
  /** Its built-up area, where that is known. */
  bbox?: Bbox;
  /** A place that can be a destination but is no city to search, such as a hamlet. */
  minor?: boolean;
  /** A whole district, whose name says too little about where a home is. */
  broad?: boolean;
}

export interface Facility extends Point {
  category: FacilityCategory;
  /** Empty when the source gives none. */
  name: string;
  radiusM?: number;
  /** Its outer boundary, in one or more pieces. */
  edges?: Path[];
  /** Part of the boundary is missing, so nothing counts as inside it. */
  open?: boolean;
}

export interface Council {
  name: string;
  nation: Nation;
  /** GeoNames' code for it. London boroughs have none. */
  code?: string;
  london?: boolean;
  /** Each is an outer ring followed by its holes. */
  polygons: Path[][];
}

/** A point whose nation is certain. */
export interface Anchor extends Point {
  nation: Nation;
}

/** Every postcode, sorted, in columns. Those of `outcodes[i]` run from `starts[i]` to `starts[i + 1]`. */
export interface PostcodeColumns {
  outcodes: string[];
  starts: Uint32Array;
  incodes: Uint16Array;
  eastings: Uint32Array;
  northings: Uint32Array;
}

export type SourceKind = 'bundled' | 'samples' | 'codepoint' | 'geonames' | 'csv' | 'osm';

/** For each kind of facility, the councils in which a source lists them all. */
export type Covers = Partial<Record<FacilityCategory, string[]>>;

/** What one source adds. */
export interface Layer {
  kind: SourceKind;
  /** The file that it came from. */
  name: string;
  /** Changes whenever its content does. */
  digest: string;
  places: PlaceRecord[];
  facilities: Facility[];
  covers: Covers;
  anchors: Anchor[];
  postcodes?: PostcodeColumns;
  /** The credit that the operator gave for it. */
  notice?: string;
}

export const isSettlement = ({ type }: PlaceRecord): boolean => type === 'town' || type === 'neighbourhood';
