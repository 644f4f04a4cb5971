import { and, asc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { screenLinks } from '#domain/links';
import { commuters, searches } from '../matching/tables';
import { recordActivity } from '../notifications/record';
import { invalid, notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { accessTo, lockSearch, type SearchRow } from './access';
import { invites, memberships } from './tables';

const cancelInvites = ({ tx }: Work, searchId: string): Promise<unknown> =>
  tx
    .update(invites)
    .set({ cancelled: true })
    .where(and(eq(invites.searchId, searchId), isNull(invites.usedBy)));

function tellChanged(work: Work, searchId: string): void {
  work.tell({ searchId }, { type: 'tribe.updated' });
  work.tell({ searchId }, { type: 'search.updated' });
}

const recordNews = (work: Work, searchId: string, actorId: string, text: string): Promise<void> =>
  recordActivity(work, { kind: 'tribe', searchId, actorId, text, link: screenLinks.tribe(searchId) });

async function archive(work: Work, { id: searchId, city, ownerId, status }: SearchRow): Promise<void> {
  if (status === 'archived') return;
  await work.tx.update(searches).set({ status: 'archived' }).where(eq(searches.id, searchId));
  await cancelInvites(work, searchId);
  await work.raise('search.archived', { searchId });
  await recordActivity(work, {
    ...{ kind: 'tribe', searchId, link: screenLinks.tribe(searchId) },
    text: `Your ${city} search was archived`,
    // Named by audience rather than actor, so that the entry outlives a deleted owner.
    userIds: (await work.tx.select().from(memberships).where(eq(memberships.searchId, searchId)))
      .map(({ userId }) => userId)
      .filter((userId) => userId !== ownerId),
  });
}

/** Ends a membership, under the search's lock. False when there was none. */
async function depart(work: Work, search: SearchRow, userId: string): Promise<boolean> {
  const searchId = search.id;
  const [gone] = await work.tx
    .delete(memberships)
    .where(and(eq(memberships.searchId, searchId), eq(memberships.userId, userId)))
    .returning();
  if (!gone) return false;
  await work.tx.delete(commuters).where(and(eq(commuters.searchId, searchId), eq(commuters.userId, userId)));
  await cancelInvites(work, searchId);
  await work.raise('member.left', { searchId, userId });
  if (gone.role === 'owner') await archive(work, search);
  work.tell({ userIds: [userId] }, { type: 'access.lost', searchId });
  work.tell({ searchId }, { type: 'shortlist.updated' });
  tellChanged(work, searchId);
  return true;
}

export async function leaveTribe(work: Work, searchId: string, caller: Person): Promise<void> {
  const search = await lockSearch(work.tx, searchId, caller.id, { as: 'member', active: false });
  await depart(work, search, caller.id);
  await recordNews(work, searchId, caller.id, `${caller.displayName} left your ${search.city} search`);
}

export async function removeMember(
  work: Work,
  searchId: string,
  caller: Person,
  userId: string,
): Promise<void> {
  const search = await lockSearch(work.tx, searchId, caller.id, { as: 'owner' });
  if (!(await depart(work, search, userId))) throw notFound('that member');
  // Not tied to the search, which they can no longer read.
  const text = `You were removed from a ${search.city} search`;
  await recordActivity(work, { kind: 'tribe', userIds: [userId], text, link: 'home' });
  await recordNews(
    work,
    searchId,
    caller.id,
    `${caller.displayName} removed a member from your ${search.city} search`,
  );
}

/** For an account that is being deleted, whose lock keeps it from joining another. Searches that it owns are archived. */
export async function leaveEveryTribe(work: Work, userId: string): Promise<void> {
  const theirs = work.tx
    .select({ id: memberships.searchId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const joined = await work.tx
    .select()
    .from(searches)
    .where(inArray(searches.id, theirs))
    .orderBy(asc(searches.id))
    .for('no key update');
  for (const search of joined) await depart(work, search, userId);
}

export async function archiveSearch(work: Work, searchId: string, caller: Person): Promise<void> {
  await archive(work, await lockSearch(work.tx, searchId, caller.id, { as: 'owner', active: false }));
  tellChanged(work, searchId);
}

export async function handOver(work: Work, searchId: string, caller: Person, heirId: string): Promise<void> {
  const { city } = await lockSearch(work.tx, searchId, caller.id, { as: 'owner' });
  if ((await accessTo(work.tx, searchId, heirId)) !== 'member')
    throw invalid('userId', 'Choose another member of this tribe');
  await work.tx.update(searches).set({ ownerId: heirId }).where(eq(searches.id, searchId));
  await work.tx
    .update(memberships)
    .set({ role: sql`case when ${memberships.userId} = ${heirId} then 'owner' else 'member' end` })
    .where(eq(memberships.searchId, searchId));
  await work.raise('search.handedOver', { searchId, from: caller.id, to: heirId });
  await recordActivity(work, {
    ...{ kind: 'tribe', searchId, actorId: caller.id, userIds: [heirId], link: screenLinks.tribe(searchId) },
    text: `${caller.displayName} made you the owner of your ${city} search`,
  });
  tellChanged(work, searchId);
}
