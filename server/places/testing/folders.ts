import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openPlaces, type Places } from '../places';

export interface PlaceFolders {
  DATA_DIR: string;
  PLACES_DIR: string;
  put(files: Record<string, string | Buffer>): void;
  /** Opens the place data as a starting server would, and gives what it printed. */
  start(demo?: boolean): Promise<{ places: Places; said: string }>;
}

/** Empty folders that last for one test. */
export function placeFolders(files: Record<string, string | Buffer> = {}): PlaceFolders {
  const root = mkdtempSync(join(tmpdir(), 'rental-search-places-'));
  onTestFinished(() => rmSync(root, { recursive: true, force: true }));
  const settings = { DATA_DIR: join(root, 'data'), PLACES_DIR: join(root, 'open') };
  Object.values(settings).forEach((folder) => mkdirSync(folder));
  const put: PlaceFolders['put'] = (added) =>
    Object.entries(added).forEach(([name, content]) =>
      writeFileSync(join(settings.PLACES_DIR, name), content),
    );
  put(files);
  return {
    ...settings,
    put,
    async start(demo = false) {
      const lines: string[] = [];
      const places = await openPlaces({ settings, demo, announce: (line) => lines.push(line) });
      return { places, said: lines.join('\n') };
    },
  };
}
