import { and, eq, inArray, isNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Photo } from '#domain/listings/photos';
import { subquery } from '../../platform/database/columns';
import type { FileStore } from '../../platform/files';
import { invalid } from '../../platform/refusal';
import type { Work } from '../../platform/work';
import { photos } from './tables';

export const photoFile = (id: string, size: 'full' | 'thumb'): string => `${id}-${size}.jpg`;

/** A photo row in the shape that the API gives. */
export const photoJson = sql<Photo>`json_build_object(
  'id', ${photos.id},
  'url', coalesce(${photos.link}, '/photos/' || ${photos.id}),
  'thumbUrl', coalesce(${photos.link}, '/photos/' || ${photos.id} || '?size=thumb'))`;

/** Selects the photos of the home, rating or report with this id, in order. */
export const photosOf = (ownerId: PgColumn | SQL): SQL<Photo[]> =>
  subquery(sql`select coalesce(json_agg(${photoJson} order by ${photos.position}), '[]')
    from ${photos} where ${photos.ownerId} = ${ownerId}`);

/** Deletes the matching photos, and their files after the commit. */
export async function deletePhotos(work: Work, files: FileStore, which: SQL): Promise<void> {
  const gone = await work.tx.delete(photos).where(which).returning({ id: photos.id, link: photos.link });
  const names = gone.flatMap(({ id, link }) => (link ? [] : [photoFile(id, 'full'), photoFile(id, 'thumb')]));
  work.afterCommit(() => Promise.all(names.map(files.remove)));
}

export interface PhotoOwner {
  ownerType: 'property' | 'rating' | 'report';
  ownerId: string;
  /** Null for a public listing; otherwise the search whose readers may see the photos. */
  searchId: string | null;
}

/** Makes `photoIds` the owner's photos, in order, deleting its others. Each must be the owner's already or the uploader's spare. */
export async function setPhotos(
  work: Work,
  files: FileStore,
  owner: PhotoOwner,
  uploaderId: string,
  photoIds: string[],
): Promise<void> {
  const ids = [...new Set(photoIds.map((id) => id.toLowerCase()))];
  const owned = eq(photos.ownerId, owner.ownerId);
  if (ids.length > 0) {
    const attached = await work.tx
      .update(photos)
      .set({ ...owner, position: sql`array_position(${sql.param(ids)}::uuid[], ${photos.id})` })
      .where(
        and(
          inArray(photos.id, ids),
          or(owned, and(isNull(photos.ownerId), eq(photos.uploaderId, uploaderId))),
        ),
      )
      .returning({ id: photos.id });
    if (attached.length < ids.length)
      throw invalid('photoIds', "One of those photos can't be used here. Upload it again");
  }
  await deletePhotos(work, files, sql`${owned} and ${notInArray(photos.id, ids)}`);
}
