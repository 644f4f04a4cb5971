import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { syncFolder } from '../../platform/files';
import { sweepAbandoned } from '../../platform/scratch';
import type { Layer } from '../records';

/** Raise it when `Layer` or an importer changes, so that files are imported again. */
const FORMAT = 2;
const SUFFIX = `.v${FORMAT}.bin`;
const DRAFT_SUFFIX = '.draft';

export interface Stored {
  layer: Layer;
  /** What its file looked like when it was last read. */
  stamp: string;
  /** When its file was written. The newest source wins where two disagree. */
  modifiedMs: number;
}

/** V8's own format loads typed arrays without parsing, but JSON is the quicker for many small objects. */
function pack({ layer: { postcodes, ...layer }, ...rest }: Stored): Buffer {
  return serialize([postcodes, JSON.stringify({ ...rest, layer })]);
}

function unpack(bytes: Buffer): Stored {
  const [postcodes, json] = deserialize(bytes);
  const stored: Stored = JSON.parse(json);
  return { ...stored, layer: { ...stored.layer, postcodes } };
}

/** Imported layers, one file each. */
export interface LayerStore {
  /** By the name of the file that each came from. One that can't be read is reported and left out. */
  readAll(warn: (line: string) => void): Promise<Map<string, Stored>>;
  /** Replaces a layer in one step, so that a crash or a second server never meets half of one. */
  save(stored: Stored): Promise<void>;
}

export function openLayerStore(dataDir: string): LayerStore {
  const folder = join(dataDir, 'places');

  return {
    async readAll(warn) {
      const names = await readdir(folder).catch(() => []);
      await sweepAbandoned(folder, DRAFT_SUFFIX);
      const all = new Map<string, Stored>();
      for (const name of names.filter((one) => one.endsWith(SUFFIX))) {
        try {
          const stored = unpack(await readFile(join(folder, name)));
          all.set(stored.layer.name, stored);
        } catch {
          warn(`${join(folder, name)} can't be read. It is made again if its source is in PLACES_DIR.`);
        }
      }
      return all;
    },
    async save(stored) {
      await mkdir(folder, { recursive: true });
      const draft = join(folder, randomUUID() + DRAFT_SUFFIX);
      await writeFile(draft, pack(stored), { flush: true });
      await rename(draft, join(folder, stored.layer.name + SUFFIX));
      syncFolder(folder);
    },
  };
}
