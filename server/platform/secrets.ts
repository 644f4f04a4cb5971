import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { syncFolder } from './files';
import { OperatorError } from './refusal';

export const SESSION_KEY_FILE = 'session-key';

export const secretPath = (dataDir: string, name: string): string => join(dataDir, 'secrets', name);

function makeSecret(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomUUID()}`;
  try {
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    linkSync(draft, path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    rmSync(draft, { force: true });
  }
  syncFolder(dirname(path));
}

/** A secret kept in the data folder, made on first use. Servers that start together end with the same one. */
export function storedSecret(dataDir: string, name: string): string {
  const path = secretPath(dataDir, name);
  if (!existsSync(path)) makeSecret(path);
  const secret = readFileSync(path, 'utf8').trim();
  if (!secret) throw new OperatorError(`${path} is empty. Delete it, and a new one will be made.`);
  return secret;
}
