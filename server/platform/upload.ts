import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal, tooLarge } from './refusal';
import { withScratch } from './scratch';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

interface Intake {
  dataDir: string;
  maxBytes: number;
  /** For a file that is sent as the whole body. Otherwise it is the multipart field `file`. */
  bodyType?: 'text/csv';
}

async function fileIn(request: FastifyRequest, { maxBytes, bodyType }: Intake): Promise<Readable | null> {
  // The parser would wait for ever on a request whose sender has already gone.
  if (request.raw.destroyed) return null;
  if (bodyType) return request.mediaType === bodyType ? request.raw : null;
  const part = await request.file({ limits: { fileSize: maxBytes + 1 } });
  return part?.fieldname === 'file' ? part.file : null;
}

async function receive(request: FastifyRequest, intake: Intake, path: string): Promise<void> {
  const { maxBytes, bodyType } = intake;
  const overLimit = tooLarge(`A file can be up to ${Math.floor(maxBytes / 1024 / 1024)} MB`);
  const missing = invalid(
    'file',
    `Send the file ${bodyType ? `as the body, with the type ${bodyType}` : 'in the multipart field "file"'}`,
  );
  async function* withinLimit(file: Readable): AsyncGenerator<Buffer> {
    let bytes = 0;
    for await (const chunk of file.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      if (bytes > maxBytes) throw overLimit;
      yield chunk;
    }
  }
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw overLimit;
  try {
    const file = await fileIn(request, intake);
    if (!file) throw missing;
    await pipeline(withinLimit(file), createWriteStream(path));
  } catch (error) {
    // Drop the rest, for a client that reads no answer until it has sent everything.
    request.raw.unpipe().resume();
    const isOurs = error instanceof Refusal || (error as NodeJS.ErrnoException).syscall;
    throw isOurs ? error : missing;
  }
}

/** Lends `use` the path of the request's file. It waits on disk, so many at once cost no memory. */
export const withUpload = <T>(
  request: FastifyRequest,
  intake: Intake,
  use: (path: string) => Promise<T>,
): Promise<T> =>
  withScratch(intake.dataDir, async (folder) => {
    const path = join(folder, 'upload');
    await receive(request, intake, path);
    return use(path);
  });
