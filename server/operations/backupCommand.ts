import { once } from 'node:events';
import { createWriteStream, existsSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { failureSchema } from '#domain/fields';
import { serviceApi } from '#domain/service';
import { syncFolder } from '../platform/files';
import { operatorAccess } from '../platform/operator';
import { FolderInUse, OperatorError } from '../platform/refusal';
import { scratchPath, sweepAbandoned } from '../platform/scratch';
import { loadSettings, type Environment, type Settings } from '../platform/settings';
import { makeBackup } from './backup';
import { withDatabaseAt } from './format';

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

/** Opening a folder that has no embedded database would make one, and then save its empty tables. */
function requireData({ DATA_DIR, DATABASE_URL }: Settings): void {
  if (!existsSync(join(DATA_DIR, 'secrets')))
    throw new OperatorError(`No server has used ${DATA_DIR}. Set DATA_DIR to the folder to back up.`);
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, 'database')))
    throw new OperatorError(
      `${DATA_DIR} holds no database. Set DATABASE_URL to the one that its server uses.`,
    );
}

/** Saves a backup, through the running server when that holds the embedded database. The file appears only when whole. */
export async function saveBackup(file: string, env: Environment): Promise<void> {
  const settings = loadSettings(env, false);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  requireData(settings);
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
    const backup = await withDatabaseAt(0, settings, (db) => makeBackup(db, settings.DATA_DIR)).catch(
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
