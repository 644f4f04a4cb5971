import type { Bundle } from '../bundle';
import type { Layer } from '../records';

/** A file that can't be used, with the reason in words for the operator. */
export class BadFile extends Error {}

export interface ImportJob {
  path: string;
  bundle: Bundle;
  /** How much is done, from 0 to 1. */
  progress(share: number): void;
  warn(line: string): void;
}

/** What an importer finds in a file. */
export type Imported = Pick<Layer, 'kind'> &
  Partial<Pick<Layer, 'places' | 'facilities' | 'covers' | 'anchors' | 'postcodes'>>;

const STEP = 10;
const QUIET_MS = 1000;

/** Announces each further tenth, but no more than once a second. */
export function progressTo(announce: (line: string) => void): (share: number) => void {
  let shown = 0;
  let shownAt = Date.now();
  return (share) => {
    const percent = Math.floor((share * 100) / STEP) * STEP;
    if (percent <= shown || percent >= 100 || Date.now() - shownAt < QUIET_MS) return;
    [shown, shownAt] = [percent, Date.now()];
    announce(`  ${percent}%`);
  };
}
