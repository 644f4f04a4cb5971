import { closeSync, fsyncSync, mkdirSync, openSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { notFound } from './refusal';

/** Uploaded files, by names that the server makes. */
export interface FileStore {
  /** Resolves once the bytes are on disk. */
  save(name: string, bytes: Uint8Array): Promise<void>;
  /** A file that has just been removed is a 404, in which `what` completes "We can't find …". */
  read(name: string, what: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

/** Makes a folder's new and renamed entries survive a power cut. Windows has no such call. */
export function syncFolder(path: string): void {
  if (process.platform === 'win32') return;
  const fd = openSync(path, 'r');
  try {
    fsyncSync(fd);
  } finally {
    closeSync(fd);
  }
}

export const uploadsPath = (dataDir: string): string => join(dataDir, 'uploads');

export function openFileStore(dataDir: string): FileStore {
  const root = uploadsPath(dataDir);
  mkdirSync(root, { recursive: true, mode: 0o700 });
  return {
    async save(name, bytes) {
      await writeFile(join(root, name), bytes, { flush: true });
      syncFolder(root);
    },
    read: (name, what) =>
      readFile(join(root, name)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? notFound(what) : error;
      }),
    remove: (name) => rm(join(root, name), { force: true }),
  };
}
