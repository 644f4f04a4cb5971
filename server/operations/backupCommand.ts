import { once } from 'node:events';
import { createWriteStream, existsSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { failureSchema } from '#domain/fields';
import { serviceApi } from '#domain/service';
import type { Db } from '../platform/database/types';
import { syncFolder } from '../platform/files';
import { operatorAccess } from '../platform/operator';
import { FolderInUse, OperatorError } from '../platform/refusal';
import { scratchPath, sweepAbandoned } from '../platform/scratch';
import { loadSettings, type Environment, type Settings } from '../platform/settings';
import { makeBackup } from './backup';
import { knownFormat, withDatabaseAt } from './format';
import { hasBeenServed, requireItsDatabase, strayFolderNotice } from './pairing';

const DRAFT_SUFFIX = '.rental-search-partial';

/** It uses `node:http` because `fetch` gives up on an answer that takes five minutes to begin. */
async function fromRunningServer(env: Environment): Promise<Readable> {
  const { origin, token, unreachable, refused } = operatorAccess(env);
  const { method, path } = serviceApi.backup;
  const answer = await new Promise<IncomingMessage>((resolve, reject) => {
    request(origin + path, { method, headers: { authorization: `Bearer ${token}` } }, resolve)
      .on('error', reject)
      .end();
  }).catch(unreachable);
  if (answer.statusCode === 200) return answer;
  if (answer.statusCode === 401) refused();
  const failure = failureSchema.safeParse(await json(answer).catch(() => null)).data;
  throw new OperatorError(
    `The server at ${origin} made no backup: ${failure?.error.message ?? answer.statusCode}`,
  );
}

async function fromDatabase(db: Db, settings: Settings): Promise<Readable> {
  if ((await knownFormat(db)) === 0)
    throw new OperatorError('No server has used this database. Check DATABASE_URL.');
  const stray = await strayFolderNotice(db, settings);
  if (stray) throw new OperatorError(stray);
  return makeBackup(db, settings.DATA_DIR);
}

/** Saves a backup, through the running server when that holds the embedded database. The file appears only when whole. */
export async function saveBackup(file: string, env: Environment): Promise<void> {
  const settings = loadSettings(env, false);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!hasBeenServed(settings.DATA_DIR))
    throw new OperatorError(
      `No server has used ${settings.DATA_DIR}. Set DATA_DIR to the folder to back up.`,
    );
  requireItsDatabase(settings);
  await sweepAbandoned(scratchPath(settings.DATA_DIR));
  await sweepAbandoned(dirname(file), DRAFT_SUFFIX);
  const draft = `${file}.${process.pid}${DRAFT_SUFFIX}`;
  const output = createWriteStream(draft, { mode: 0o600, flush: true });
  await once(output, 'ready').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`${dirname(file)} must be a folder that this user can write to (${code}).`);
  });
  const discard = (): void => rmSync(draft, { force: true });
  process.on('exit', discard);
  try {
    const backup = await withDatabaseAt(0, settings, (db) => fromDatabase(db, settings)).catch(
      (error: unknown) => {
        if (error instanceof FolderInUse) return fromRunningServer(env);
        throw error;
      },
    );
    await pipeline(backup, output).catch((error: Error) => {
      throw new OperatorError(`The backup was not saved: ${error.message}`);
    });
    await rename(draft, file);
    syncFolder(dirname(file));
  } finally {
    output.destroy();
    process.off('exit', discard);
    discard();
  }
}
