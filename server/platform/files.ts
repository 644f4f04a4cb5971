import { mkdirSync } from 'node:fs';
import { open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Uploaded files, by names that the server makes. */
export interface FileStore {
  /** Resolves once the bytes are on disk. */
  save(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

export const uploadsPath = (dataDir: string): string => join(dataDir, 'uploads');

export function openFileStore(dataDir: string): FileStore {
  const root = uploadsPath(dataDir);
  mkdirSync(root, { recursive: true, mode: 0o700 });
  return {
    async save(name, bytes) {
      await writeFile(join(root, name), bytes, { flush: true });
      if (process.platform === 'win32') return;
      const folder = await open(root, 'r');
      await folder.sync().finally(() => folder.close());
    },
    read: (name) => readFile(join(root, name)),
    remove: (name) => rm(join(root, name), { force: true }),
  };
}
