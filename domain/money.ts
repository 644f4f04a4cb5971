import { grouped } from './words';

/** "£1,800". */
export const formatPounds = (pounds: number): string => formatPence(Math.round(pounds * 100));

/** "£2,076.92", or "£299" when there are no pence. */
export function formatPence(pence: number): string {
  const size = Math.abs(pence);
  const pounds = grouped(Math.floor(size / 100));
  const fraction = size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`;
  return `${pence < 0 ? '−' : ''}£${pounds}${fraction}`;
}

const AMOUNT = /^(\d+|\d{1,3}(?:,\d{3})+|\d{1,3}(?: \d{3})+)(?:[.,](\d{1,2}))?$/;

/** Reads an amount as people type it ("£1,800", "1 800", "1800.00") as pence. Null when it is not one. */
export function parsePence(typed: string): number | null {
  const bare = typed.replace(/£|gbp/gi, '').replace(/\s+/g, ' ').trim();
  const match = AMOUNT.exec(bare);
  if (!match) return null;
  return Number(match[1].replace(/\D/g, '')) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}
