import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema } from '../fields';

export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 110_000_000;

/** Either address may be relative to the server. A tribe's photos need the bearer token. */
export const photoSchema = z.object({ id: idSchema, url: z.string(), thumbUrl: z.string() });
export type Photo = z.output<typeof photoSchema>;

export const photosApi = {
  upload: endpoint({
    method: 'POST',
    path: '/photos',
    summary: 'Upload a photo in the multipart field `file`',
    audience: 'user',
    consumes: 'multipart/form-data',
    response: photoSchema,
  }),
  open: endpoint({
    method: 'GET',
    path: '/photos/:id',
    summary: "A photo. A listing's is public; a tribe's is for those who may read its search",
    audience: 'optional',
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    produces: 'image/jpeg',
  }),
};
