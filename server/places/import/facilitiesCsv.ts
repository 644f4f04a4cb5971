import { readFile } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import { FACILITY_CATEGORIES, MAX_FACILITY_DISTANCE_M } from '#domain/places/facilities';
import { inBbox } from '#domain/places/geo';
import { countOf, listOf } from '#domain/words';
import { asUtf8, delimiterOf, LENIENT_CSV } from '../../platform/csv';
import { inferCovers } from '../facilities/coverage';
import { nameKey } from '../names/words';
import type { Facility } from '../records';
import { GREAT_BRITAIN_BOX } from '../territory';
import { BadFile, type Imported, type ImportJob } from './source';

const HEADINGS = {
  category: ['category', 'kind'],
  name: ['name'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  radiusM: ['radiusm', 'radius', 'radiusmetres'],
};
type Column = keyof typeof HEADINGS;
type Cells = Partial<Record<Column, string>>;

const COLUMNS = Object.keys(HEADINGS) as Column[];
const REQUIRED: Column[] = ['category', 'name', 'lat', 'lon'];
/** Beyond both of these, bad rows mean a bad file. */
const TOLERATED = { rows: 10, share: 0.05 };
const SHOWN_FAULTS = 5;

const columnOf = (heading: string): Column | undefined =>
  COLUMNS.find((column) => HEADINGS[column].includes(nameKey(heading)));
const isHeader = (cells: string[]): boolean => new Set(cells.map(columnOf).filter(Boolean)).size >= 2;

/** A decimal comma is taken, since no coordinate has thousands. */
const readDegrees = (cell = ''): number => (cell ? Number(cell.replace('−', '-').replace(',', '.')) : NaN);

/** "1,250" and "1.250" mean what the row's way of writing decimals makes them mean. */
function readMetres({ radiusM = '', lat = '' }: Cells): number {
  const thousands = lat.includes(',') ? /[.\s](?=\d{3}\b)/g : /[,\s](?=\d{3}\b)/g;
  return Number(radiusM.replace(/\s?m$/i, '').replace(thousands, '').replace(',', '.'));
}

/** The facility, or what is wrong with the row. */
function readRow(cells: Cells): Facility | string {
  const kind = nameKey(cells.category ?? '');
  const category = FACILITY_CATEGORIES.find((one) => one === kind || `${one}s` === kind);
  if (!category) return `category "${cells.category ?? ''}" is not one of ${FACILITY_CATEGORIES.join(', ')}`;
  const point = { lat: readDegrees(cells.lat), lon: readDegrees(cells.lon) };
  if (!inBbox(GREAT_BRITAIN_BOX, point))
    return `lat "${cells.lat ?? ''}" and lon "${cells.lon ?? ''}" are not a point in Great Britain, in decimal degrees`;
  const radiusM = readMetres(cells);
  if (!(radiusM >= 0 && radiusM <= MAX_FACILITY_DISTANCE_M))
    return `radiusM "${cells.radiusM}" is not a number of metres up to ${MAX_FACILITY_DISTANCE_M}`;
  return {
    category,
    name: (cells.name ?? '').normalize(),
    ...point,
    ...(category === 'park' && radiusM > 0 && { radiusM }),
  };
}

function readRecords(bytes: Buffer): string[][] {
  const delimiter = delimiterOf(bytes, isHeader);
  try {
    const records = delimiter ? parse(bytes, { ...LENIENT_CSV, delimiter }) : [];
    return records.map((record) => record.map((cell) => cell.replace(/[\s\0]+/g, ' ').trim()));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new BadFile(`row ${Number(error.records) + 1} has a quotation mark that is never closed`);
  }
}

export async function importFacilitiesCsv({ path, bundle, progress, warn }: ImportJob): Promise<Imported> {
  const records = readRecords(await asUtf8(await readFile(path)));
  progress(0.5);
  const headerAt = records.findIndex(isHeader);
  if (headerAt < 0) throw new BadFile(`it has no header row such as ${COLUMNS.join()}`);
  const columns = records[headerAt].map(columnOf);
  const absent = REQUIRED.filter((column) => !columns.includes(column));
  if (absent.length > 0) throw new BadFile(`its header row lacks ${listOf(absent)}`);
  const repeated = columns.find((column, position) => column && columns.indexOf(column) < position);
  if (repeated) throw new BadFile(`two of its columns hold ${repeated}`);

  const unique = new Map<string, Facility>();
  const faults: string[] = [];
  records.forEach((record, index) => {
    if (index <= headerAt || !record.some(Boolean) || (columnOf(record[0]) && isHeader(record))) return;
    const row = record.slice(columns.length).some(Boolean)
      ? 'it has more cells than the header; put quotation marks around any that holds a comma'
      : readRow(Object.fromEntries(columns.map((column, position) => [column, record[position]])));
    if (typeof row === 'string') faults.push(`row ${index + 1}: ${row}`);
    else unique.set([row.category, row.name, row.lat, row.lon].join(), row);
  });
  if (faults.length > Math.min(unique.size, Math.max(TOLERATED.rows, TOLERATED.share * unique.size)))
    throw new BadFile(`it has ${countOf(faults.length, 'bad row')}, beginning with ${faults[0]}`);
  if (unique.size === 0) throw new BadFile('it has no rows under its header');
  for (const fault of faults.slice(0, SHOWN_FAULTS)) warn(`Skipped ${fault}`);
  if (faults.length > SHOWN_FAULTS) warn(`Skipped ${countOf(faults.length - SHOWN_FAULTS, 'more row')}`);
  const facilities = [...unique.values()];
  return { kind: 'csv', facilities, covers: inferCovers(facilities, bundle) };
}
