import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from './refusal';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

/** The bytes of the multipart field `file`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const tooLarge = new Refusal(
    413,
    'too_large',
    `A file can be up to ${Math.round(maxBytes / 1024 / 1024)} MB`,
  );
  const missing = invalid('file', 'Send the file in the multipart field "file"');
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge;
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge;
  }
  throw missing;
}
