import { readFile, stat } from 'node:fs/promises';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { MAX_IMPORT_BYTES } from '#domain/listings/importing';
import { withUpload } from '../../platform/upload';
import type { Pace } from './pacing';
import { readSheet, type Sheet } from './sheet';

/** About a thousand fully described homes. */
const ORDINARY_BYTES = 1024 * 1024;

/** Large files queue apart, so that they hold up no ordinary one. */
const queues = { ordinary: pLimit(8), large: pLimit(1) };

/** Lends `use` the request's sheet. That takes several times the file's size in memory, so files wait their turn on disk. */
export const withSheet = <T>(
  request: FastifyRequest,
  { dataDir, pace }: { dataDir: string; pace?: Pace },
  use: (sheet: Sheet) => Promise<T>,
): Promise<T> =>
  withUpload(request, { dataDir, maxBytes: MAX_IMPORT_BYTES, bodyType: 'text/csv' }, async (path) => {
    const inTurn = (await stat(path)).size > ORDINARY_BYTES ? queues.large : queues.ordinary;
    return inTurn(() =>
      readFile(path)
        .then((file) => readSheet(file, pace))
        .then(use),
    );
  });
