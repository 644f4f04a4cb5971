import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

/** For files that people save from spreadsheets or type by hand. */
export const LENIENT_CSV = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  max_record_size: 200_000,
  ignore_last_delimiters: 300,
};

const DELIMITERS = [',', ';', '\t', '|'];
const OPENING_BYTES = 32 * 1024;

/** Excel saves "CSV" as Windows-1252 and "Unicode text" as UTF-16. A file's only £ may be in its last row. */
const SPREADSHEET_TEXT = {
  includeEncodings: ['utf-8', 'utf-16', 'cp1252'],
  maxBytes: Number.MAX_SAFE_INTEGER,
};

export async function asUtf8(bytes: Buffer): Promise<Buffer> {
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, SPREADSHEET_TEXT);
  return Buffer.from(iconv.decode(bytes, encoding ?? 'utf-8'));
}

/** The delimiter that makes a header of one of the first rows. */
export const delimiterOf = (bytes: Buffer, isHeader: (cells: string[]) => boolean): string | undefined =>
  DELIMITERS.find((delimiter) =>
    parse(bytes.subarray(0, OPENING_BYTES), { ...LENIENT_CSV, delimiter, quote: false, to: 50 }).some(
      isHeader,
    ),
  );
