import { and, eq, sql } from 'drizzle-orm';
import { sessionIsCurrent } from '../accounts/sessions';
import { sessions } from '../accounts/tables';
import { statement, unseen, type Given } from '../platform/database/statement';
import { searchReaders } from '../tribes/access';

export interface Recipient {
  sessionId: string;
  userId: string;
  /** A search that they may read, or null on the row of someone asked for by name. */
  searchId: string | null;
}

/** Finds the current sessions of these searches' readers and of these people, in one query. */
export const findRecipients = statement((db, given: Given<{ searchIds: string[]; userIds: string[] }>) => {
  const session = { sessionId: sessions.id, userId: sessions.userId };
  return db
    .select({ ...session, searchId: sql<string | null>`${searchReaders.searchId}` })
    .from(searchReaders)
    .innerJoin(sessions, eq(sessions.userId, searchReaders.userId))
    .where(
      and(sql`${searchReaders.searchId} = any(${unseen(given('searchIds'), 'uuid[]')})`, sessionIsCurrent),
    )
    .unionAll(
      db
        .select({ ...session, searchId: sql<string | null>`null::uuid` })
        .from(sessions)
        .where(and(sql`${sessions.userId} = any(${unseen(given('userIds'), 'uuid[]')})`, sessionIsCurrent)),
    );
});
