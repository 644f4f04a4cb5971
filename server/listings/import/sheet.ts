import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { MAX_IMPORT_ROWS } from '#domain/listings/importing';
import { countOf, listOf } from '#domain/words';
import { invalid, Refusal } from '../../platform/refusal';
import { COLUMN_NAMES, columnOf, COLUMNS, type Column } from './columns';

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
const DELIMITERS = [',', ';', '\t', '|'];
/** So many known headings make a row the header, and not a title. */
const HEADINGS_NEEDED = 3;
/** All that a spreadsheet holds, empty rows included. */
const MAX_LINES = 1_048_576;
const OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  max_record_size: 200_000,
  ignore_last_delimiters: 300,
};

/** Excel saves "CSV" as Windows-1252 and "Unicode text" as UTF-16. */
function asUtf8(bytes: Buffer): Buffer {
  if (isUtf8(bytes)) return bytes;
  return Buffer.from(iconv.decode(bytes, bytes[0] >= 0xfe ? 'utf-16' : 'windows-1252'));
}

const isHeader = (cells: string[]): boolean =>
  new Set(cells.map(columnOf).filter(Boolean)).size >= HEADINGS_NEEDED;

function findDelimiter(bytes: Buffer): string {
  const opening = bytes.subarray(0, CHUNK_BYTES);
  const found = DELIMITERS.find((delimiter) =>
    parseAll(opening, { ...OPTIONS, delimiter, quote: false, to: 50 }).some(isHeader),
  );
  if (found) return found;
  throw invalid(
    'file',
    opening.toString('latin1', 0, 2) === 'PK'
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

async function* inChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Reads the whole file before anything is saved, so that one that is broken or too long changes nothing. */
export async function readSheet(file: Buffer): Promise<Sheet> {
  const bytes = asUtf8(file);
  let header: Omit<Sheet, 'rows'> | undefined;
  const rows: SheetRow[] = [];
  let number = 0;
  const take = (record: string[]): null => {
    number++;
    const cells = record.map((cell) => cell.replaceAll('\0', '').trim());
    // An export in pages repeats its header.
    if (!header) header = isHeader(cells) ? readHeader(cells) : undefined;
    else if (cells.some(Boolean) && !(columnOf(cells[0]) && isHeader(cells))) rows.push({ number, cells });
    if (rows.length > MAX_IMPORT_ROWS || number > MAX_LINES)
      throw new Refusal(
        413,
        'too_large',
        `A file can have up to ${countOf(MAX_IMPORT_ROWS, 'row')}. Split it in two`,
      );
    return null;
  };
  const parser = parse({ ...OPTIONS, delimiter: findDelimiter(bytes), on_record: take });
  await pipeline(inChunks(bytes), parser.resume()).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw invalid('file', `Row ${number + 1} has a quotation mark that is never closed, or is far too long`);
  });
  if (!header) throw invalid('file', "We can't find the header row. Check its quotation marks");
  return { ...header, rows };
}
