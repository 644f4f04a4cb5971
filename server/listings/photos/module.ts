import { randomUUID } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { MAX_PHOTO_BYTES, photosApi } from '#domain/listings/photos';
import { HOUR_MS } from '#domain/time';
import type { Topic } from '../../context';
import { NOW, subquery } from '../../platform/database/columns';
import type { Db } from '../../platform/database/types';
import { forbidden, notFound, Refusal } from '../../platform/refusal';
import type { Caller } from '../../platform/route';
import { withUpload } from '../../platform/upload';
import { accessTo } from '../../tribes/access';
import { properties } from '../tables';
import { deletePhotos, photoFile, photoJson } from './attach';
import { photos } from './tables';

/** Whether the photo is public. It refuses anyone who may not open it. */
async function admitToPhoto(db: Db, id: string, caller: Caller | null): Promise<boolean> {
  const [found] = await db
    .select({ photo: photos, publishedAt: properties.publishedAt })
    .from(photos)
    .leftJoin(properties, eq(properties.id, photos.ownerId))
    .where(and(eq(photos.id, id), isNull(photos.link)));
  if (!found) throw notFound('that photo');
  const { searchId, ownerType, uploaderId } = found.photo;
  if (!searchId && found.publishedAt) return true;
  if (!caller) throw new Refusal(401, 'signed_out', 'Sign in to see this photo');
  if (!(searchId ? await accessTo(db, searchId, caller.id) : caller.id === uploaderId))
    throw forbidden('This photo is private');
  // A rating stops showing when its author leaves the tribe, and its photos go with it.
  if (searchId && ownerType === 'rating' && !(await accessTo(db, searchId, uploaderId)))
    throw notFound('that photo');
  return false;
}

export const photosTopic: Topic = ({ db, files, write, on, chores, throttle, settings }, route) => {
  const intake = { dataDir: settings.DATA_DIR, maxBytes: MAX_PHOTO_BYTES };
  route(photosApi.upload, async ({ caller, request }) => {
    await throttle.spend({ key: `upload:${caller.id}`, max: 2000, minutes: 60 });
    const { resizePhoto } = await import('./resize');
    const sizes = await withUpload(request, intake, resizePhoto);
    const id = randomUUID();
    const [{ photo }] = await write(({ tx }) =>
      tx
        .insert(photos)
        .values({ id, uploaderId: caller.id })
        .returning({ photo: subquery<never>(photoJson) }),
    );
    await Promise.all([
      files.save(photoFile(id, 'full'), sizes.full),
      files.save(photoFile(id, 'thumb'), sizes.thumb),
    ]);
    return photo;
  });

  route(photosApi.open, async ({ params, query, caller, reply }) => {
    const isPublic = await admitToPhoto(db, params.id, caller);
    const bytes = await files.read(photoFile(params.id, query.size), 'that photo');
    if (isPublic)
      reply
        .header('cache-control', 'public, max-age=86400')
        .header('cross-origin-resource-policy', 'cross-origin');
    return bytes;
  });

  on('account.deleted', (work, { userId }) => deletePhotos(work, files, eq(photos.uploaderId, userId)));

  const abandoned = sql`${photos.ownerId} is null and ${photos.createdAt} < ${NOW} - interval '7 days'`;
  chores.every(HOUR_MS, () => write((work) => deletePhotos(work, files, abandoned)));
};
