import { and, asc, eq } from 'drizzle-orm';
import type { Tribe } from '#domain/tribes/tribe';
import { users } from '../accounts/tables';
import { commutersOf } from '../matching/commuters';
import type { Db } from '../platform/database/types';
import { requireAccess, searchReaders } from './access';
import { memberships } from './tables';

export async function readTribe(db: Db, searchId: string, userId: string): Promise<Tribe> {
  const { city, status, access } = await requireAccess(db, searchId, userId);
  const people = await db
    .selectDistinct({
      id: users.id,
      displayName: users.displayName,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(searchReaders)
    .innerJoin(users, eq(users.id, searchReaders.userId))
    .leftJoin(memberships, and(eq(memberships.searchId, searchId), eq(memberships.userId, users.id)))
    .where(eq(searchReaders.searchId, searchId))
    .orderBy(asc(memberships.joinedAt), asc(users.id));
  return {
    ...{ searchId, city, status, access },
    members: people.flatMap(({ role, joinedAt, ...person }) =>
      role && joinedAt ? [{ ...person, role, joinedAt }] : [],
    ),
    concierges: people.filter(({ role }) => !role),
    commuters: await commutersOf(db, searchId),
  };
}
