import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '#domain/accounts/user';
import { instant, primaryId, stampedNow } from '../platform/database/columns';

export const users = pgTable('users', {
  id: primaryId(),
  /** `email:ADDRESS` or `apple:SUB`. Null once the account is deleted. */
  authSubject: text().unique('users_auth_subject'),
  email: text(),
  passwordHash: text(),
  displayName: text().notNull(),
  role: text({ enum: ROLES }).notNull(),
  notificationsOn: boolean().notNull().default(true),
  createdAt: stampedNow(),
  suspendedAt: instant(),
  deletedAt: instant(),
});

/** A token is good only while its row is here. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: stampedNow(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
