import { parse } from 'csv-parse/sync';
import { Tinypool } from 'tinypool';
import { MINUTE_MS } from '#domain/time';
import { lazy } from './remember';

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

/** A large file takes a second, which would hold up everyone else. */
const decoder = lazy(
  () =>
    new Tinypool({
      filename: new URL('./utf8Worker.js', import.meta.url).href,
      ...{ minThreads: 0, maxThreads: 1, idleTimeout: MINUTE_MS },
    }),
);

export async function asUtf8(bytes: Buffer): Promise<Buffer> {
  const { buffer }: Uint8Array = await decoder().run(bytes);
  return Buffer.from(buffer);
}

/** The delimiter that makes a header of one of the first rows. */
export const delimiterOf = (bytes: Buffer, isHeader: (cells: string[]) => boolean): string | undefined =>
  DELIMITERS.find((delimiter) =>
    parse(bytes.subarray(0, OPENING_BYTES), { ...LENIENT_CSV, delimiter, quote: false, to: 50 }).some(
      isHeader,
    ),
  );
