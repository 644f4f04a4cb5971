import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { countOf, listOf } from '#domain/words';
import type { Bundle } from '../bundle';
import type { Layer } from '../records';
import { progressTo, type Imported } from './source';
import { openLayerStore, type Stored } from './store';

interface Folders {
  DATA_DIR: string;
  PLACES_DIR?: string;
}

type Announce = (line: string) => void;

const SOURCE = /^[^.~].*\.(zip|csv|pbf)$/i;
const NOTE = /^[.~]|\.(md|txt|part)$/i;

async function digestOf(path: string, salt: string): Promise<string> {
  const hash = createHash('sha256').update(salt);
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

const describe = ({ postcodes, places, facilities }: Imported): string =>
  listOf([
    ...(postcodes ? [countOf(postcodes.incodes.length, 'postcode')] : []),
    ...(places ? [countOf(places.length, postcodes ? 'district' : 'place')] : []),
    ...(facilities ? [countOf(facilities.length, 'facility', 'facilities')] : []),
  ]);

/** The file's layer if it is new or has changed, else null. */
async function importIfChanged(
  folder: string,
  name: string,
  earlier: Stored | undefined,
  bundle: Bundle,
  announce: Announce,
): Promise<Stored | null> {
  const path = join(folder, name);
  const { size, mtimeMs: modifiedMs } = await stat(path);
  const notice =
    (await readFile(path.replace(/\.\w+$/, '.credit.txt'), 'utf8').catch(() => '')).trim() || undefined;
  // Coverage and anchors are worked out against the bundled councils, so new ones mean a new import.
  const stamp = [size, modifiedMs, bundle.layer.digest, notice].join();
  if (earlier?.stamp === stamp) return null;
  const digest = await digestOf(path, bundle.layer.digest);
  if (earlier?.layer.digest === digest) return { layer: { ...earlier.layer, notice }, stamp, modifiedMs };

  announce(`Importing ${name}…`);
  const { importFile } = await import('./importFile');
  const found = await importFile({
    path,
    bundle,
    progress: progressTo(announce),
    warn: (line) => announce(`  ${line}`),
  });
  announce(`  ${describe(found)}`);
  return {
    layer: { places: [], facilities: [], anchors: [], covers: {}, ...found, name, digest, notice },
    stamp,
    modifiedMs,
  };
}

/** Everything ever imported into `DATA_DIR`, newest first, after taking in what is new in `PLACES_DIR`. */
export async function importedLayers(
  { DATA_DIR, PLACES_DIR }: Folders,
  bundle: Bundle,
  announce: Announce,
): Promise<Layer[]> {
  const store = openLayerStore(DATA_DIR);
  const all = await store.readAll(announce);

  async function takeIn(folder: string, name: string): Promise<void> {
    const earlier = all.get(name);
    const fresh = await importIfChanged(folder, name, earlier, bundle, announce).catch((error: Error) => {
      announce(
        `${name} was not imported: ${error.message}.${earlier ? ' Its earlier data stays in use.' : ''}`,
      );
      return null;
    });
    if (!fresh) return;
    await store.save(fresh);
    all.set(name, fresh);
  }

  if (PLACES_DIR) {
    const entries = await readdir(PLACES_DIR, { withFileTypes: true }).catch(
      ({ code }: NodeJS.ErrnoException) => {
        announce(`PLACES_DIR can't be read (${code}): ${PLACES_DIR}. Nothing new was imported.`);
        return [];
      },
    );
    for (const name of entries
      .filter((entry) => !entry.isDirectory())
      .map((entry) => entry.name)
      .sort()) {
      if (SOURCE.test(name)) await takeIn(PLACES_DIR, name);
      else if (!NOTE.test(name))
        announce(`${name} was skipped: only .zip, .csv and .osm.pbf files are imported.`);
    }
  }
  return [...all.values()]
    .sort((a, b) => b.modifiedMs - a.modifiedMs || a.layer.name.localeCompare(b.layer.name))
    .map(({ layer }) => layer);
}
