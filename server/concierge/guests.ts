import { and, asc, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { sharingApi } from '#domain/concierge/api';
import { screenLinks } from '#domain/links';
import { users } from '../accounts/tables';
import type { Topic } from '../context';
import { recordActivity } from '../notifications/record';
import type { Db } from '../platform/database/types';
import { forbidden } from '../platform/refusal';
import { memberships } from '../tribes/tables';
import { tellFollowers } from './changes';
import { lockRequest, requireStanding } from './standing';
import { conciergeGuests, conciergeShares, type RequestRow } from './tables';

type Candidate = Person & { searchId: string; following: boolean };

/** The client's fellow members in the searches that were picked for the request. */
async function candidatesFor(db: Db, request: RequestRow): Promise<Candidate[]> {
  const tribes = db
    .select({ searchId: memberships.searchId })
    .from(memberships)
    .innerJoin(conciergeShares, eq(conciergeShares.searchId, memberships.searchId))
    .where(and(eq(conciergeShares.requestId, request.id), eq(memberships.userId, request.userId)));
  return db
    .selectDistinctOn([users.displayName, users.id], {
      id: users.id,
      displayName: users.displayName,
      searchId: memberships.searchId,
      following: sql<boolean>`${conciergeGuests.userId} is not null`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(
      conciergeGuests,
      and(eq(conciergeGuests.requestId, request.id), eq(conciergeGuests.userId, users.id)),
    )
    .where(and(inArray(memberships.searchId, tribes), ne(users.id, request.userId)))
    .orderBy(asc(users.displayName), asc(users.id), asc(memberships.joinedAt));
}

export const guestRoutes: Topic = (context, route) => {
  route(sharingApi.guests, async ({ params, caller }) => ({
    items: await candidatesFor(
      context.db,
      await requireStanding(context.db, params.id, caller.id, { as: ['client'] }),
    ),
  }));
  route(sharingApi.addGuest, ({ params: { id, userId }, caller }) =>
    context.write(async (work) => {
      const request = await lockRequest(work.tx, id, caller.id, { as: ['client'] });
      const guest = (await candidatesFor(work.tx, request)).find((member) => member.id === userId);
      if (!guest) throw forbidden('Only a member of your tribe can follow your concierge', 'not_a_member');
      if (guest.following) return;
      const { searchId } = guest;
      await work.tx.insert(conciergeGuests).values({ requestId: id, userId, clientId: caller.id, searchId });
      await recordActivity(work, {
        kind: 'concierge',
        text: `${caller.displayName} has let you follow their concierge`,
        link: screenLinks.conciergeRequest(id),
        userIds: [userId],
        actorId: caller.id,
        searchId,
      });
      await tellFollowers(work, request);
    }),
  );
  route(sharingApi.removeGuest, ({ params: { id, userId }, caller }) =>
    context.write(async (work) => {
      await tellFollowers(work, await lockRequest(work.tx, id, caller.id, { as: ['client'] }));
      await work.tx
        .delete(conciergeGuests)
        .where(and(eq(conciergeGuests.requestId, id), eq(conciergeGuests.userId, userId)));
    }),
  );
};
