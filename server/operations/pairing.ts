import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { and, desc, isNotNull, isNull } from 'drizzle-orm';
import { photoFile } from '../listings/photos/attach';
import { photos } from '../listings/photos/tables';
import type { Db } from '../platform/database/types';
import { uploadsPath } from '../platform/files';
import { OperatorError } from '../platform/refusal';
import { secretPath, SESSION_KEY_FILE } from '../platform/secrets';
import type { Settings } from '../platform/settings';

const PHOTOS_SOUGHT = 20;

export const hasBeenServed = (dataDir: string): boolean => existsSync(secretPath(dataDir, SESSION_KEY_FILE));

/** With `DATABASE_URL` forgotten, a new embedded database would take the place of everyone's data. */
export function requireItsDatabase({ DATA_DIR, DATABASE_URL }: Settings): void {
  if (!DATABASE_URL && hasBeenServed(DATA_DIR) && !existsSync(join(DATA_DIR, 'database')))
    throw new OperatorError(
      `${DATA_DIR} holds no database. Set DATABASE_URL to the one that its server uses, or choose another DATA_DIR.`,
    );
}

/** A sentence when `DATA_DIR` has none of the latest photos that PostgreSQL knows of, so is not that database's folder. */
export async function strayFolderNotice(
  db: Db,
  { DATA_DIR, DATABASE_URL }: Settings,
): Promise<string | null> {
  if (!DATABASE_URL) return null;
  const latest = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isNull(photos.link), isNotNull(photos.ownerId)))
    .orderBy(desc(photos.createdAt))
    .limit(PHOTOS_SOUGHT);
  const isHere = ({ id }: { id: string }): boolean =>
    existsSync(join(uploadsPath(DATA_DIR), photoFile(id, 'full')));
  return latest.length === 0 || latest.some(isHere)
    ? null
    : `${DATA_DIR} lacks this database's photos. Set DATA_DIR to the folder that holds its uploads.`;
}
