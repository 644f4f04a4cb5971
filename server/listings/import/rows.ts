import { hash } from 'node:crypto';
import { z } from 'zod';
import { requiredText } from '#domain/fields';
import { LISTING_LIMITS, listingFactsSchema, statusSchema, TOO_MANY_PHOTOS } from '#domain/listings/listing';
import { Refusal } from '../../platform/refusal';
import {
  readBedrooms,
  readDay,
  readList,
  readNumber,
  readPounds,
  readRent,
  readStatus,
  readType,
  readYesNo,
} from './cells';
import type { Column } from './columns';
import type { Sheet } from './sheet';

const HTTPS_ONLY = 'Photo links must be full https:// addresses, split by |';
const DAY_FIRST = 'Enter a real date, day first, such as 01/02/2027 for 1 February';

const rowSchema = listingFactsSchema.partial({ description: true, features: true }).extend({
  reference: requiredText('a reference', 100),
  availableFrom: z
    .string()
    .refine((day) => listingFactsSchema.shape.availableFrom.safeParse(day).success, DAY_FIRST),
  photoUrls: z
    .array(z.url({ protocol: /^https$/, error: HTTPS_ONLY }).regex(/^https:\/\/\S{1,2000}$/i, HTTPS_ONLY))
    .max(LISTING_LIMITS.photos, TOO_MANY_PHOTOS)
    .optional(),
  status: statusSchema.optional(),
});

/** A column that the file does not have is missing here too, so that a known home keeps what it has. */
export type ListedHome = z.output<typeof rowSchema>;

const orBlank =
  <T>(blank: T, read: (cell: string) => unknown) =>
  (cell: string): unknown =>
    cell ? read(cell) : blank;

const band = orBlank(null, (cell) => cell.replace(/^band /i, '').toUpperCase());

const READERS: Partial<Record<Column, (cell: string) => unknown>> = {
  lat: orBlank(null, readNumber),
  lon: orBlank(null, readNumber),
  rentPcm: readRent,
  deposit: readPounds,
  bedrooms: readBedrooms,
  bathrooms: readNumber,
  type: readType,
  furnished: readYesNo,
  availableFrom: readDay,
  description: (cell) => cell.replace(/\r\n?/g, '\n'),
  features: readList,
  councilTaxBand: band,
  energyRating: band,
  photoUrls: readList,
  status: orBlank(undefined, readStatus),
};

export const referenceIn = ({ columns }: Sheet, cells: string[]): string =>
  cells[columns.indexOf('reference')] ?? '';

/** The same for a row that says the same. Columns that we ignore do not count. */
export const digestOf = ({ columns }: Sheet, cells: string[]): string =>
  hash(
    'sha1',
    columns.map((column, index) => column && `${column}\0${cells[index] ?? ''}`).join('\0'),
    'base64',
  );

/** The home that a row describes. It refuses with a sentence for each bad field. */
export function readRow({ columns }: Sheet, cells: string[]): ListedHome {
  if (cells.slice(columns.length).some(Boolean)) {
    const message =
      'This row has more cells than the header. Put quotation marks around any value with a comma in it';
    throw new Refusal(400, 'invalid', message, { row: message });
  }
  const values: Record<string, unknown> = {};
  columns.forEach((column, index) => {
    if (column) values[column] = (READERS[column] ?? String)(cells[index] ?? '');
  });
  const result = rowSchema.safeParse(values);
  if (result.success) return result.data;
  const { issues } = result.error;
  throw new Refusal(
    400,
    'invalid',
    issues[0].message,
    Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
  );
}
