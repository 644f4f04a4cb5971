import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { searches } from '../../matching/tables';
import { primaryId, stampedNow } from '../../platform/database/columns';

export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until it is attached. */
    ownerType: text({ enum: ['property', 'rating', 'report'] }),
    ownerId: uuid(),
    /** Set on a photo that only this search's readers may open. */
    searchId: uuid().references(() => searches.id),
    position: integer().notNull().default(0),
    /** The address of a photo kept elsewhere. The server never fetches it. */
    link: text(),
    createdAt: stampedNow(),
  },
  (table) => [
    index().on(table.ownerId, table.position),
    index().on(table.uploaderId),
    index('photos_unattached')
      .on(table.createdAt)
      .where(sql`${table.ownerId} is null`),
  ],
);
