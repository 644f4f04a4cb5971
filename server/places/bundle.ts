import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { PlaceType } from '#domain/places/api';
import type { Bbox, Nation } from '#domain/places/geo';
import { packagePath } from '../platform/paths';
import { lazy } from '../platform/remember';
import { metresBetween } from './geometry/spatialIndex';
import { nameKey } from './names/words';
import {
  isSettlement,
  type Anchor,
  type Council,
  type Facility,
  type Layer,
  type Path,
  type PlaceRecord,
} from './records';
import { mapTerritory, type Territory } from './territory';

/** What the map draws besides councils. */
export interface Backdrop {
  /** Land under the boroughs, which meets the councils around them exactly. */
  london: Path[][];
  /** A band under the boroughs, which shows through the gap between the banks. */
  thames: Path;
  tube: { name: string; colour: string; paths: Path[] }[];
}

export interface BundledStation extends Anchor {
  name: string;
}

/** The place data that ships with the server. */
export interface Bundle {
  layer: Layer;
  /** Its towns and neighbourhoods. */
  towns: PlaceRecord[];
  territory: Territory;
  backdrop: Backdrop;
  /** Whether the text names a well-known place outside Great Britain. */
  isElsewhere(text: string): boolean;
  /** The town that a postcode's letters stand for, which may be far from the postcode. */
  postTownOf(outcode: string): PlaceRecord | undefined;
}

type Row = Record<string, string>;

/** Their metro stations are not bundled, so their stations don't count as all known. */
const COUNCILS_WITH_A_METRO = [
  'Glasgow',
  'Newcastle upon Tyne',
  'Gateshead',
  'North Tyneside',
  'South Tyneside',
  'Sunderland',
];

const pointOf = ({ lat, lon }: Row): { lat: number; lon: number } => ({ lat: Number(lat), lon: Number(lon) });
const aliasesOf = ({ aliases }: Row): string[] => (aliases ? aliases.split('|') : []);

const compiledPlace = (row: Row): PlaceRecord => ({
  id: `${row.type}:${nameKey(row.name)}:${row.lat}`,
  type: row.type as PlaceType,
  name: row.name,
  aliases: aliasesOf(row),
  ...pointOf(row),
});

function compiledFacility(row: Row): Facility[] {
  const { type: category, name, radiusM } = row;
  if (category !== 'park' && category !== 'hospital' && category !== 'station') return [];
  return [{ category, name, ...pointOf(row), ...(radiusM && { radiusM: Number(radiusM) }) }];
}

/** `towns` come largest first. */
function largestCalled(name: string, towns: PlaceRecord[]): PlaceRecord {
  const town = towns.find((one) => one.name === name);
  if (!town) throw new Error(`No bundled town is called ${name}`);
  return town;
}

/** Gives each listed city its built-up box and everyday names. */
function outlineCities(towns: PlaceRecord[], rows: Row[]): void {
  for (const row of rows) {
    const town = largestCalled(row.name, towns);
    town.bbox = [row.west, row.south, row.east, row.north].map(Number) as Bbox;
    town.aliases = [...aliasesOf(row), ...(town.aliases ?? [])];
  }
}

/** Homes are named after the nearest area, so a point that is a kilometre out misnames whole streets. */
function correctAreas(published: PlaceRecord[], rows: Row[]): void {
  for (const row of rows) {
    const point = pointOf(row);
    const [area] = published
      .filter(({ name, type }) => type === 'neighbourhood' && name === (row.was ?? row.name))
      .sort((a, b) => metresBetween(a, point) - metresBetween(b, point));
    if (!area) throw new Error(`No bundled area is called ${row.was ?? row.name}`);
    Object.assign(area, { ...point, name: row.name, council: undefined });
  }
}

function readBundle(): Bundle {
  const hash = createHash('sha256');
  const text = (file: string): string => {
    const content = readFileSync(packagePath('server', 'places', 'bundled', file), 'utf8');
    hash.update(content);
    return content;
  };
  const json = <T>(name: string): T => JSON.parse(text(`${name}.json`));
  const compiled = (name: string): Row[] =>
    parse(text(`model-compiled-${name}.csv`), {
      columns: true,
      comment: '#',
      skip_empty_lines: true,
      relax_column_count_less: true,
    });

  const councils = json<Council[]>('councils');
  const stations = json<BundledStation[]>('stations');
  const published = json<PlaceRecord[]>('places');
  outlineCities(published, compiled('cities'));
  correctAreas(published, compiled('london-areas'));
  const listed = compiled('places');
  // Listed stations become destinations through the facilities, like any other.
  const places = [...published, ...listed.filter(({ type }) => type !== 'station').map(compiledPlace)];
  const towns = places.filter(isSettlement);
  const nations = new Map(councils.map(({ name, nation }) => [name, nation]));
  const anchors: Anchor[] = [
    ...compiled('borders').map((row) => ({ ...pointOf(row), nation: row.nation as Nation })),
    ...stations,
    ...published.flatMap(({ lat, lon, council = '' }) => {
      const nation = nations.get(council);
      return nation ? [{ lat, lon, nation }] : [];
    }),
  ];
  const facilities = [
    ...stations.map(({ name, lat, lon }): Facility => ({ category: 'station', name, lat, lon })),
    ...listed.flatMap(compiledFacility),
  ];
  const covers = { station: [...nations.keys()].filter((name) => !COUNCILS_WITH_A_METRO.includes(name)) };
  const elsewhere = new Set(json<string[]>('elsewhere'));
  const postTowns = new Map(
    compiled('post-towns').map(({ area, town }) => [area, largestCalled(town, published)]),
  );
  return {
    towns,
    postTownOf: (outcode) => postTowns.get(outcode.replace(/\d.*/, '')),
    backdrop: json('backdrop'),
    territory: mapTerritory(councils, anchors),
    isElsewhere: (typed) => elsewhere.has(nameKey(typed.split(',')[0])),
    layer: {
      kind: 'bundled',
      name: 'Bundled',
      digest: hash.digest('hex'),
      places,
      facilities,
      covers,
      anchors,
    },
  };
}

/** Read once in a process, however many servers it runs. */
export const bundledData: () => Bundle = lazy(readBundle);
