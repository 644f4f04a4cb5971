import { and, eq, sql } from 'drizzle-orm';
import { sessionIsCurrent } from '../accounts/sessions';
import { sessions } from '../accounts/tables';
import type { Db } from '../platform/database/types';
import { searchReaders } from '../tribes/access';

export interface Recipient {
  sessionId: string;
  userId: string;
  /** A search that they may read, or null on the row of someone asked for by name. */
  searchId: string | null;
}

/** Finds the current sessions of these searches' readers and of these people, in one query. */
export function recipientFinder(db: Db): (searchIds: string[], userIds: string[]) => Promise<Recipient[]> {
  const session = { sessionId: sessions.id, userId: sessions.userId };
  const query = db
    .select({ ...session, searchId: sql<string | null>`${searchReaders.searchId}` })
    .from(searchReaders)
    .innerJoin(sessions, eq(sessions.userId, searchReaders.userId))
    .where(
      and(sql`${searchReaders.searchId} = any(${sql.placeholder('searchIds')}::uuid[])`, sessionIsCurrent),
    )
    .unionAll(
      db
        .select({ ...session, searchId: sql<string | null>`null::uuid` })
        .from(sessions)
        .where(and(sql`${sessions.userId} = any(${sql.placeholder('userIds')}::uuid[])`, sessionIsCurrent)),
    )
    .prepare('find_recipients');
  return (searchIds, userIds) => query.execute({ searchIds, userIds });
}
