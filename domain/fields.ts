import { z } from 'zod';
import { grouped } from './words';

export const idSchema = z.uuid('That is not a valid id');
export const instantSchema = z.iso.datetime({ offset: true, error: 'Enter a date and time' });
export const daySchema = z.iso.date('Enter a date such as 2027-03-01');

/** Text that may be empty. `what` completes "Keep … to 80 characters". */
export const optionalText = (what: string, max: number): z.ZodString =>
  z
    .string(`Enter ${what}`)
    .trim()
    .max(max, `Keep ${what} to ${grouped(max)} characters`);

/** Text that must be given. `what` completes "Enter …". */
export const requiredText = (what: string, max: number): z.ZodString =>
  optionalText(what, max).min(1, `Enter ${what}`);

/** A whole number in a range, with one message for every way of missing it. */
export function wholeNumber(what: string, min: number, max: number, unit = ''): z.ZodNumber {
  const message = `${what} must be a whole number from ${unit}${grouped(min)} to ${unit}${grouped(max)}`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** A query-string value holding `true` or `false`. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  limit: z.coerce
    .number<number>()
    .pipe(wholeNumber('The page size', 1, MAX_PAGE_SIZE))
    .default(20),
  cursor: z.string().max(400).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor?: string;
}

export const pageOf = <S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; nextCursor: z.ZodOptional<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export const failureSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A dotted path, such as `commuters.0.maxMinutes`, to a sentence. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type Failure = z.output<typeof failureSchema>['error'];
