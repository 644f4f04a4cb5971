import { constants, copyFile, link, mkdir, mkdtemp, readdir } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { z } from 'zod';

/**
 * A backup is a gzipped tar of `manifest.json`, `tables/NAME.jsonl` (a JSON object a row, so that either
 * database can load it) and these folders of `DATA_DIR`.
 */
export const KEPT_FOLDERS = ['uploads', 'secrets', 'places'];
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

/** A scratch folder on the same disk as the data, so that files can be linked and not copied. */
export async function scratchFolder(dataDir: string): Promise<string> {
  await mkdir(join(dataDir, 'scratch'), { recursive: true, mode: 0o700 });
  return mkdtemp(join(dataDir, 'scratch', 'backup-'));
}

const passOver =
  (...codes: string[]) =>
  (error: NodeJS.ErrnoException): never[] => {
    if (codes.includes(error.code ?? '')) return [];
    throw error;
  };

/** Hard-links the kept folders' files from one folder into another, leaving any that are there already. */
export async function linkKeptFiles(from: string, to: string): Promise<void> {
  for (const folder of KEPT_FOLDERS) {
    const entries = await readdir(join(from, folder), { recursive: true, withFileTypes: true }).catch(
      passOver('ENOENT'),
    );
    for (const entry of entries.filter((one) => one.isFile())) {
      const source = join(entry.parentPath, entry.name);
      const target = join(to, relative(from, source));
      await mkdir(dirname(target), { recursive: true, mode: 0o700 });
      await link(source, target)
        // A folder may be a disk of its own, or one without hard links.
        .catch(() => copyFile(source, target, constants.COPYFILE_EXCL))
        .catch(passOver('EEXIST', 'ENOENT'));
    }
  }
}
