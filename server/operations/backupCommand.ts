import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { serviceApi } from '#domain/service';
import { openDatabase } from '../platform/database/open';
import { operatorAccess } from '../platform/operator';
import { FolderInUse, OperatorError } from '../platform/refusal';
import { loadSettings, type Environment } from '../platform/settings';
import { makeBackup } from './backup';

async function fromRunningServer(env: Environment): Promise<Readable> {
  const { origin, token, unreachable } = operatorAccess(env);
  const { method, path } = serviceApi.backup;
  const answer = await fetch(origin + path, { method, headers: { authorization: `Bearer ${token}` } }).catch(
    unreachable,
  );
  if (!answer.ok || !answer.body)
    throw new OperatorError(`The server at ${origin} refused the backup (${answer.status}).`);
  return Readable.fromWeb(answer.body);
}

async function fromDatabase(env: Environment): Promise<Readable> {
  const settings = loadSettings(env, false);
  if (!existsSync(join(settings.DATA_DIR, 'secrets'))) {
    throw new OperatorError(
      `No server has used ${settings.DATA_DIR}. Set DATA_DIR to the folder to back up.`,
    );
  }
  const { db, close } = await openDatabase(settings);
  return makeBackup(db, settings.DATA_DIR).finally(close);
}

/** Saves a backup, through the running server when that holds the embedded database. The file appears only when whole. */
export async function saveBackup(file: string, env: Environment): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const backup = await fromDatabase(env).catch((error: unknown) => {
    if (error instanceof FolderInUse) return fromRunningServer(env);
    throw error;
  });
  const draft = `${file}.partial`;
  try {
    await pipeline(backup, createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw new OperatorError(`The backup was not saved: ${(error as Error).message}`);
  }
}
