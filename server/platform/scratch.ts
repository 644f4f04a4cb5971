import { rmSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS, MINUTE_MS } from '#domain/time';

/** A private working folder on the same disk as the data, so that files can be linked and not copied. */
export interface Scratch {
  folder: string;
  remove(): Promise<void>;
}

export const scratchPath = (dataDir: string): string => join(dataDir, 'scratch');

const WHOLLY = { recursive: true, force: true, maxRetries: 3 };

const inUse = new Set<string>();
process.on('exit', () => inUse.forEach((folder) => rmSync(folder, WHOLLY)));

/** It is touched every minute, which tells any server that shares the folder that it is still in use. */
export async function openScratch(dataDir: string): Promise<Scratch> {
  await mkdir(scratchPath(dataDir), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(scratchPath(dataDir), 'work-'));
  const touch = (): Promise<void> => utimes(folder, new Date(), new Date()).catch(() => undefined);
  const pulse = setInterval(touch, MINUTE_MS).unref();
  inUse.add(folder);
  return {
    folder,
    async remove() {
      clearInterval(pulse);
      // What can't be removed now is swept later.
      await rm(folder, WHOLLY).catch(() => undefined);
      inUse.delete(folder);
    },
  };
}

export async function withScratch<T>(dataDir: string, use: (folder: string) => Promise<T>): Promise<T> {
  const { folder, remove } = await openScratch(dataDir);
  return use(folder).finally(remove);
}

/** Removes what a killed process left in `folder`: entries that end in `suffix` and have lain untouched for an hour. */
export async function sweepAbandoned(folder: string, suffix = ''): Promise<void> {
  const names = await readdir(folder).catch(() => []);
  for (const name of names.filter((one) => one.endsWith(suffix))) {
    const path = join(folder, name);
    const found = await stat(path).catch(() => null);
    if (found && Date.now() - found.mtimeMs > HOUR_MS) await rm(path, WHOLLY);
  }
}
