import { constants, copyFile, link, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import pLimit from 'p-limit';
import { z } from 'zod';
import { syncFolder } from '../platform/files';

/**
 * A backup is a gzipped tar of `manifest.json`, `tables/NAME.jsonl` (a JSON object a row, so that either
 * database can load it) and these folders of `DATA_DIR`.
 */
const KEPT_FOLDERS = ['uploads', 'secrets', 'places'];
export const MANIFEST = 'manifest.json';
export const tableFile = (folder: string, name: string): string => join(folder, 'tables', `${name}.jsonl`);

export const manifestSchema = z.object({
  release: z.string(),
  /** How many migrations the database had had. */
  format: z.number().int().positive(),
  createdAt: z.string(),
  /** Each table's number of rows. */
  tables: z.record(z.string().regex(/^\w+$/), z.number()),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.output<typeof manifestSchema>;

const passOver =
  (...codes: string[]) =>
  (error: NodeJS.ErrnoException): never[] => {
    if (codes.includes(error.code ?? '')) return [];
    throw error;
  };

/** The files in the kept folders of `root`, as paths within it. */
async function keptFiles(root: string): Promise<string[]> {
  const lists = await Promise.all(
    KEPT_FOLDERS.map((folder) =>
      readdir(join(root, folder), { recursive: true, withFileTypes: true }).catch(passOver('ENOENT')),
    ),
  );
  return lists
    .flat()
    .filter((entry) => entry.isFile())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)));
}

async function linkFile(source: string, target: string): Promise<void> {
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  // A folder may be a disk of its own, or one without hard links.
  await link(source, target).catch(() => copyFile(source, target, constants.COPYFILE_EXCL));
}

/** Adds to a backup's folder the files that it lacks. The server may be deleting some meanwhile. */
export async function gatherKeptFiles(dataDir: string, folder: string): Promise<void> {
  for (const file of await keptFiles(dataDir))
    await linkFile(join(dataDir, file), join(folder, file)).catch(passOver('EEXIST', 'ENOENT'));
}

/** Puts a backup's files on disk for good, replacing namesakes such as the secrets of a trial start. */
export async function placeKeptFiles(folder: string, dataDir: string): Promise<void> {
  const files = await keptFiles(folder);
  const inTurn = pLimit(4);
  const place = async (file: string): Promise<void> => {
    const target = join(dataDir, file);
    await rm(target, { force: true });
    await linkFile(join(folder, file), target);
    const handle = await open(target, 'r+');
    await handle.sync().finally(() => handle.close());
  };
  await Promise.all(files.map((file) => inTurn(place, file)));
  for (const parent of new Set([...files.map(dirname), '.'])) syncFolder(join(dataDir, parent));
}
