import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from './refusal';
import { withScratch } from './scratch';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

async function receive(request: FastifyRequest, maxBytes: number, path: string): Promise<void> {
  const tooLarge = new Refusal(
    413,
    'too_large',
    `A file can be up to ${Math.round(maxBytes / 1024 / 1024)} MB`,
  );
  const missing = invalid('file', 'Send the file in the multipart field "file"');
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge;
  // The parser would wait for ever on a request whose sender has already gone.
  if (request.raw.destroyed) throw missing;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part?.fieldname !== 'file') throw missing;
    part.file.on('limit', () => part.file.destroy(tooLarge));
    await pipeline(part.file, createWriteStream(path));
  } catch (error) {
    // Drop the rest, for a client that reads no answer until it has sent everything.
    request.raw.unpipe().resume();
    const isOurs = error instanceof Refusal || (error as NodeJS.ErrnoException).syscall;
    throw isOurs ? error : missing;
  }
}

/** Lends `use` the path of the multipart field `file`. It waits on disk, so many at once cost no memory. */
export const withUpload = <T>(
  request: FastifyRequest,
  { dataDir, maxBytes }: { dataDir: string; maxBytes: number },
  use: (path: string) => Promise<T>,
): Promise<T> =>
  withScratch(dataDir, async (folder) => {
    const path = join(folder, 'upload');
    await receive(request, maxBytes, path);
    return use(path);
  });
