import { closeSync, fsyncSync, mkdirSync, openSync } from 'node:fs';
import { open, readFile, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { notFound } from './refusal';

/** Uploaded files, by names that the server makes. */
export interface FileStore {
  /** Resolves once the bytes are on disk. Save a file's row first, so that a failure leaves no file without one. */
  save(name: string, bytes: Uint8Array | Readable): Promise<void>;
  /** A file that has just been removed is a 404, in which `what` completes "We can't find …". */
  read(name: string, what: string): Promise<Buffer>;
  /** As `read`, for a file too large to hold in memory. */
  open(name: string, what: string): Promise<FileHandle>;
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

const missingAs =
  (what: string) =>
  (error: NodeJS.ErrnoException): never => {
    throw error.code === 'ENOENT' ? notFound(what) : error;
  };

export function openFileStore(dataDir: string): FileStore {
  const root = uploadsPath(dataDir);
  mkdirSync(root, { recursive: true, mode: 0o700 });
  syncFolder(dataDir);
  return {
    async save(name, bytes) {
      await writeFile(join(root, name), bytes, { flush: true });
      syncFolder(root);
    },
    read: (name, what) => readFile(join(root, name)).catch(missingAs(what)),
    open: (name, what) => open(join(root, name)).catch(missingAs(what)),
    remove: (name) => rm(join(root, name), { force: true }),
  };
}
