import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '#domain/accounts/user';
import { instant, primaryId, stampedNow } from '../platform/database/columns';

export const users = pgTable(
  'users',
  {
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
  },
  (table) => [index().on(table.email), index().on(table.role)],
);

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
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** At most one for each person: a new code replaces the last. */
export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** The nonces of Apple's identity tokens, kept until those tokens have expired. */
export const usedNonces = pgTable('used_nonces', {
  nonce: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** Apple's refresh tokens. Deleting the account clears `userId`, and the row stays until Apple has revoked it. */
export const appleGrants = pgTable(
  'apple_grants',
  {
    id: primaryId(),
    userId: uuid()
      .unique()
      .references(() => users.id),
    refreshToken: text().notNull(),
    revokeDueAt: instant(),
  },
  (table) => [index().on(table.revokeDueAt)],
);
