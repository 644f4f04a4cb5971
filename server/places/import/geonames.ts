import type { PlaceType } from '#domain/places/api';
import type { PlaceRecord } from '../records';
import { GREATER_LONDON_CODE, isInGreatBritain, parseGeonamesRow, type GeonamesRow } from './geonamesRow';
import { BadFile, type Imported, type ImportJob } from './source';
import type { ZipEntry } from './zip';

const SETTLEMENT = /^P\.PPL(A\d?|C|L|S|X)?$/;
const LANDMARKS = [
  'AIRP',
  'BLDG',
  'BLDO',
  'CSTL',
  'LIBR',
  'MALL',
  'MNMT',
  'MUS',
  'PAL',
  'SQR',
  'STDM',
  'THTR',
  'ZOO',
];

/** These become destinations only. Many of GeoNames' hospitals and schools have closed, so none counts as a facility. */
const SITES = new Map<string, PlaceType>([
  ['S.UNIV', 'university'],
  ['S.SCHC', 'university'],
  ['S.SCH', 'school'],
  ['S.HSP', 'hospital'],
  ['L.PRK', 'park'],
  ...LANDMARKS.map((code): [string, PlaceType] => [`S.${code}`, 'landmark']),
]);

export const isGeonamesFile = ({ name }: ZipEntry): boolean => /(^|\/)GB\.txt$/i.test(name);

function toPlace(row: GeonamesRow, { bundle }: ImportJob): PlaceRecord[] {
  const { id, name, lat, lon, population, feature, councilCode } = row;
  const site = SITES.get(feature);
  if (site) return [{ id, name, type: site, lat, lon, minor: true }];
  // London's areas are bundled. What the dump adds there is mostly electoral wards, by which nobody knows a home.
  if (!SETTLEMENT.test(feature) || councilCode === GREATER_LONDON_CODE) return [];
  const part = feature === 'P.PPLX';
  const aliases = row.aliases.filter((alias) => !bundle.isElsewhere(alias));
  const minor = (population === 0 && !part) || bundle.isElsewhere(name);
  return [
    {
      ...{ id, name, type: part ? 'neighbourhood' : 'town', lat, lon },
      council: bundle.territory.councilByCode(councilCode, row)?.name,
      ...(aliases.length > 0 && { aliases }),
      ...(population > 0 && { population }),
      ...(minor && { minor }),
    },
  ];
}

export async function importGeonames(file: ZipEntry, job: ImportJob): Promise<Imported> {
  const bundled = new Set(job.bundle.towns.map(({ id }) => id));
  const lines = (await file.read()).toString().split('\n');
  const places = lines.flatMap((line, index) => {
    job.progress(index / lines.length);
    const row = parseGeonamesRow(line);
    if (!row && line.trim()) throw new BadFile(`line ${index + 1} of ${file.name} is not a GeoNames row`);
    return row && isInGreatBritain(row) && !bundled.has(row.id) ? toPlace(row, job) : [];
  });
  if (places.length === 0) throw new BadFile('it holds no new place in England, Wales or Scotland');
  return { kind: 'geonames', places };
}
