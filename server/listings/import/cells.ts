import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { monthlyFromWeekly } from '#domain/listings/listing';
import { parsePence } from '#domain/money';
import { ukDay } from '#domain/time';

// Each reader turns a cell as people write it into the API's form. What it can't read, it passes on as text,
// which the listing's schema then refuses in its own words.

const meaningsOf = <T>(table: [T, string][]): ((cell: string) => T | string) => {
  const known = new Map(
    table.flatMap(([meaning, words]) => words.split(', ').map((word) => [word, meaning])),
  );
  return (cell) => known.get(cell.toLowerCase().replace(/[\s-]+/g, ' ')) ?? cell.toLowerCase();
};

export const readYesNo = meaningsOf([
  [true, 'yes, y, true, 1, furnished'],
  [false, 'no, n, false, 0, unfurnished'],
]);

export const readType = meaningsOf([
  ['flat', 'apartment, studio, maisonette'],
  ['house', 'bungalow, cottage, terraced, semi detached, detached'],
  ['room', 'house share, flat share, double room, single room'],
]);

export const readStatus = meaningsOf([
  ['live', 'published, available'],
  ['draft', 'unpublished'],
  ['let', 'let agreed'],
]);

export function readNumber(cell: string): number | string {
  const plain = cell.replace('−', '-').replace(',', '.');
  return /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : cell;
}

export const readBedrooms = (cell: string): number | string =>
  /^studio$/i.test(cell) ? 0 : readNumber(cell);

export function readPounds(cell: string): number | string {
  // Excel's Accounting format writes zero as a dash.
  const pence = parsePence(cell.replace(/^£\s*-$/, '0'));
  return pence === null ? cell : pence / 100;
}

const A_WEEK = /(?:p\/?w|(?:per |a |\/)week)$/i;
const A_MONTH = /(?:pcm|p\/?m|(?:per |a |\/)month)$/i;

export function readRent(cell: string): number | string {
  const pounds = readPounds(cell.replace(A_WEEK, '').replace(A_MONTH, ''));
  return typeof pounds === 'number' && A_WEEK.test(cell) ? monthlyFromWeekly(pounds) : pounds;
}

export const readList = (cell: string): string[] =>
  cell
    .split('|')
    .map((item) => item.trim())
    .filter(Boolean);

/** A date in figures is day first, as in Britain, unless it starts with its year. */
const DAY_FORMS = ['d M yy', 'd M yyyy', 'yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const CLOCK = /[T ]\d{1,2}:\d{2}[\d:.+-]* ?(?:z|[ap]m)?$/i;
const SPREADSHEET_DAY_ZERO = new Date(1899, 11, 30);

export function readDay(cell: string): string {
  if (/^\d{4}-\d\d-\d\d$/.test(cell) || cell.length > 40) return cell;
  const figures = /^(\d\d)\/(\d\d)\/(\d{4})$/.exec(cell);
  if (figures) return figures.slice(1).reverse().join('-');
  if (/^(now|today|immediately)$/i.test(cell)) return ukDay();
  if (/^[45]\d{4}$/.test(cell)) return format(addDays(SPREADSHEET_DAY_ZERO, Number(cell)), 'yyyy-MM-dd');
  const words = cell
    .replace(CLOCK, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'sep')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[\s,./-]+/g, ' ');
  for (const form of DAY_FORMS) {
    const day = parse(words, form, new Date());
    if (isValid(day) && day.getFullYear() >= 1900) return format(day, 'yyyy-MM-dd');
  }
  return cell;
}
