import { randomInt } from 'node:crypto';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { screenLinks } from '#domain/links';
import { asActor } from '#domain/live';
import { invitesApi } from '#domain/tribes/api';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  readInviteCode,
  type Invite,
} from '#domain/tribes/invite';
import { MAX_MEMBERS, type Membership } from '#domain/tribes/tribe';
import { users } from '../accounts/tables';
import type { AppContext, Topic } from '../context';
import { searches } from '../matching/tables';
import { recordActivity } from '../notifications/record';
import { NOW, subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { conflict, forbidden, notFound, Refusal } from '../platform/refusal';
import { addressOf } from '../platform/throttle';
import type { Work } from '../platform/work';
import { holdSearch, lockSearch, requireAccess } from './access';
import { invites, memberships } from './tables';

type InviteRow = typeof invites.$inferSelect;

const drawCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
    '',
  );

const withLink = (origin: string, invite: InviteRow): Invite => ({
  ...invite,
  link: `${origin}/app/${screenLinks.join(invite.code)}`,
});

async function createInvite(work: Work, searchId: string, userId: string): Promise<InviteRow> {
  const search = await lockSearch(work.tx, searchId, userId, { as: 'member' });
  const expiresAt = sql`${NOW} + make_interval(hours => ${INVITE_DAYS * 24})`;
  work.tell({ searchId: search.id }, { type: 'tribe.updated' });
  for (;;) {
    const [invite] = await work.tx
      .insert(invites)
      .values({ code: drawCode(), searchId, createdBy: userId, expiresAt })
      .onConflictDoNothing()
      .returning();
    if (invite) return invite;
  }
}

/** The invite with this code. A code that never existed counts against the person and their address. */
async function findInvite(
  { db, throttle }: AppContext,
  typed: string,
  userId: string,
  address: string,
): Promise<InviteRow> {
  const allowances = [
    { key: `invite:${userId}`, max: 10, minutes: 15 },
    { key: `invite-from:${address}`, max: 100, minutes: 15 },
  ];
  for (const allowance of allowances) await throttle.spend(allowance);
  const [invite] = await db
    .select()
    .from(invites)
    .where(eq(invites.code, readInviteCode(typed)));
  if (!invite)
    throw new Refusal(404, 'invite_unknown', "We don't recognise that code. Check it and try again");
  for (const allowance of allowances) await throttle.refund(allowance);
  return invite;
}

interface Welcome {
  city: string;
  invitedBy: string;
  memberCount: number;
  /** The person's membership, when they have one already. */
  membership: Membership | null;
}

/** Refuses unless the invite would admit this person, or they are in its tribe already. */
async function checkInvite(db: Db, inviteId: string, userId: string): Promise<Welcome> {
  const [{ invite, expired, ...welcome }] = await db
    .select({
      invite: invites,
      expired: sql<boolean>`${invites.expiresAt} <= ${NOW}`,
      city: searches.city,
      invitedBy: users.displayName,
      memberCount: subquery<number>(
        sql`select count(*)::int from memberships m where m.search_id = ${searches.id}`,
      ),
      membership: memberships,
    })
    .from(invites)
    .innerJoin(searches, eq(searches.id, invites.searchId))
    .innerJoin(users, eq(users.id, invites.createdBy))
    .leftJoin(memberships, and(eq(memberships.searchId, searches.id), eq(memberships.userId, userId)))
    .where(eq(invites.id, inviteId));
  if (welcome.membership) return welcome;
  if (invite.usedBy) throw conflict('invite_used', 'That invite has already been used. Ask for a new one');
  if (invite.cancelled) throw conflict('invite_cancelled', 'That invite was cancelled. Ask for a new one');
  if (expired)
    throw conflict(
      'invite_expired',
      `That invite has expired, as each does after ${INVITE_DAYS} days. Ask for a new one`,
    );
  if (welcome.memberCount >= MAX_MEMBERS)
    throw conflict('tribe_full', `That tribe is full: it has ${MAX_MEMBERS} members`);
  return welcome;
}

async function join(work: Work, { id, searchId }: InviteRow, caller: Person): Promise<Membership> {
  const { tx } = work;
  // Held so that the account can't be deleted or made a concierge until this commits.
  const [seeker] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, caller.id), eq(users.role, 'seeker'), isNull(users.deletedAt)))
    .for('share');
  if (!seeker) throw forbidden('Only seekers can join a tribe', 'wrong_role');
  await holdSearch(tx, searchId);
  const { membership, city } = await checkInvite(tx, id, caller.id);
  if (membership) return membership;
  await tx.update(invites).set({ usedBy: caller.id }).where(eq(invites.id, id));
  const [joined] = await tx
    .insert(memberships)
    .values({ searchId, userId: caller.id, role: 'member' })
    .returning();
  work.tell({ searchId }, { type: 'tribe.updated', actor: asActor(caller) });
  await recordActivity(work, {
    ...{ kind: 'tribe', searchId, actorId: caller.id, link: screenLinks.tribe(searchId) },
    text: `${caller.displayName} joined your ${city} search`,
  });
  return joined;
}

export const serveInvites: Topic = (context, route) => {
  const { db, write, originOf } = context;

  route(invitesApi.create, async ({ body, caller, request }) =>
    withLink(originOf(request), await write((work) => createInvite(work, body.searchId, caller.id))),
  );

  route(invitesApi.list, async ({ params, query, caller, request }) => {
    await requireAccess(db, params.id, caller.id, { as: 'member' });
    const paging = keyset(query, invites.createdAt, invites.id);
    const open = and(isNull(invites.usedBy), eq(invites.cancelled, false), gt(invites.expiresAt, NOW));
    const rows = await db
      .select()
      .from(invites)
      .where(and(eq(invites.searchId, params.id), open, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    const page = paging.page(rows, ({ createdAt }) => createdAt);
    return { ...page, items: page.items.map((invite) => withLink(originOf(request), invite)) };
  });

  route(invitesApi.revoke, ({ params, caller }) =>
    write(async (work) => {
      await lockSearch(work.tx, params.id, caller.id, { as: 'member' });
      const [invite] = await work.tx
        .update(invites)
        .set({ cancelled: true })
        .where(and(eq(invites.searchId, params.id), eq(invites.code, readInviteCode(params.code))))
        .returning();
      if (!invite) throw notFound('that invite');
      if (invite.usedBy) throw conflict('invite_used', 'Someone has already joined with that invite');
      work.tell({ searchId: params.id }, { type: 'tribe.updated' });
    }),
  );

  route(invitesApi.preview, async ({ params, caller, request }) => {
    const { id } = await findInvite(context, params.code, caller.id, addressOf(request));
    const { membership, ...welcome } = await checkInvite(db, id, caller.id);
    return { ...welcome, joinedSearchId: membership?.searchId ?? null };
  });

  route(invitesApi.join, async ({ params, caller, request }) => {
    const invite = await findInvite(context, params.code, caller.id, addressOf(request));
    return write((work) => join(work, invite, caller));
  });
};
