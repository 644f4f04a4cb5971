import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { screenLinks } from '#domain/links';
import { recordActivity } from '../notifications/record';
import type { Work } from '../platform/work';
import { accessTo } from '../tribes/access';
import { followersOf, sharedSearchIds } from './standing';
import { conciergeRequests, type RequestRow } from './tables';

type RequestChanges = PgUpdateSetSource<typeof conciergeRequests>;

/** Writes to a locked request and tells nobody. */
export async function saveRequest(work: Work, id: string, changes: RequestChanges): Promise<RequestRow> {
  const [saved] = await work.tx
    .update(conciergeRequests)
    .set(changes)
    .where(eq(conciergeRequests.id, id))
    .returning();
  return saved;
}

/** Has the screens of everyone who follows the request read it again. */
export async function tellFollowers(work: Work, request: RequestRow): Promise<void> {
  work.tell(
    { userIds: await followersOf(work.tx, request) },
    { type: 'concierge.updated', requestId: request.id },
  );
}

/** Tells a tribe that its concierge changed, and a concierge who can no longer read the search that it is gone. */
export async function tellTribe(work: Work, searchId: string, conciergeId: string | null): Promise<void> {
  work.tell({ searchId }, { type: 'concierge.updated' });
  if (conciergeId && !(await accessTo(work.tx, searchId, conciergeId)))
    work.tell({ userIds: [conciergeId] }, { type: 'access.lost', searchId });
}

/** Changes a locked request's status or concierge, and tells everyone whose access or screen that touches. */
export async function moveRequest(
  work: Work,
  before: RequestRow,
  changes: RequestChanges,
): Promise<RequestRow> {
  const formerFollowers = await followersOf(work.tx, before);
  const after = await saveRequest(work, before.id, changes);
  const userIds = [...new Set([...formerFollowers, ...(await followersOf(work.tx, after))])];
  work.tell({ userIds }, { type: 'concierge.updated', requestId: after.id });
  const formerConcierge = formerFollowers.find((id) => id === before.conciergeId) ?? null;
  for (const searchId of await sharedSearchIds(work.tx, after.id))
    await tellTribe(work, searchId, formerConcierge);
  return after;
}

/** `actorId` is whoever the text names, or whoever did it. */
export const notifyClient = (
  work: Work,
  request: RequestRow,
  text: string,
  actorId?: string,
): Promise<void> =>
  recordActivity(work, {
    kind: 'concierge',
    text,
    link: screenLinks.conciergeRequest(request.id),
    userIds: [request.userId],
    actorId,
  });
