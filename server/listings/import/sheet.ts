import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { MAX_IMPORT_ROWS } from '#domain/listings/importing';
import { countOf, listOf } from '#domain/words';
import { asUtf8, delimiterOf, LENIENT_CSV } from '../../platform/csv';
import { invalid, tooLarge } from '../../platform/refusal';
import { COLUMN_NAMES, columnOf, COLUMNS, type Column } from './columns';
import type { Pace } from './pacing';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** What each position holds. */
  columns: (Column | undefined)[];
  ignoredColumns: string[];
  rows: SheetRow[];
}

const CHUNK_BYTES = 32 * 1024;
/** So many known headings make a row the header, and not a title. */
const HEADINGS_NEEDED = 3;
/** All that a spreadsheet holds, empty rows included. */
const MAX_LINES = 1_048_576;

const isHeader = (cells: string[]): boolean =>
  new Set(cells.map(columnOf).filter(Boolean)).size >= HEADINGS_NEEDED;

function findDelimiter(bytes: Buffer): string {
  const found = delimiterOf(bytes, isHeader);
  if (found) return found;
  throw invalid(
    'file',
    bytes.toString('latin1', 0, 2) === 'PK'
      ? 'That is a workbook. Save it as CSV and send that'
      : "We can't find the header row. It should name columns such as reference, address and postcode",
  );
}

function readHeader(cells: string[]): Omit<Sheet, 'rows'> {
  const headings = cells.slice(0, cells.findLastIndex(Boolean) + 1);
  const columns = headings.map(columnOf);
  const absent = COLUMN_NAMES.filter((name) => COLUMNS[name].required && !columns.includes(name));
  if (absent.length > 0) throw invalid('file', `The header row lacks ${listOf(absent)}`);
  const repeated = columns.find((name, index) => name && columns.indexOf(name) < index);
  if (repeated) throw invalid('file', `Two columns both hold ${repeated}. Remove one of them`);
  return { columns, ignoredColumns: headings.filter((heading, index) => heading && !columns[index]) };
}

async function* inChunks(bytes: Buffer, pace?: Pace): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await pace?.giveWay();
  }
}

/** Reads the whole file before anything is saved, so that one that is broken or too long changes nothing. */
export async function readSheet(file: Buffer, pace?: Pace): Promise<Sheet> {
  const bytes = await asUtf8(file);
  let header: Omit<Sheet, 'rows'> | undefined;
  const rows: SheetRow[] = [];
  let number = 0;
  const take = (record: string[]): null => {
    number++;
    const cells = record.map((cell) => cell.replaceAll('\0', '').replaceAll('\u00a0', ' ').trim());
    // An export in pages repeats its header.
    if (!header) header = isHeader(cells) ? readHeader(cells) : undefined;
    else if (cells.some(Boolean) && !(columnOf(cells[0]) && isHeader(cells))) rows.push({ number, cells });
    if (rows.length > MAX_IMPORT_ROWS || number > MAX_LINES)
      throw tooLarge(`A file can have up to ${countOf(MAX_IMPORT_ROWS, 'row')}. Split it in two`);
    return null;
  };
  const parser = parse({ ...LENIENT_CSV, delimiter: findDelimiter(bytes), on_record: take });
  await pipeline(inChunks(bytes, pace), parser.resume()).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw invalid('file', `Row ${number + 1} has a quotation mark that is never closed, or is far too long`);
  });
  if (!header) throw invalid('file', "We can't find the header row. Check its quotation marks");
  return { ...header, rows };
}
