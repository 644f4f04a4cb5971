import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Page, PageQuery } from '#domain/fields';
import type { HiddenHome } from '#domain/matching/api';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import { homeColumns } from '../listings/homeShape';
import { properties } from '../listings/tables';
import type { Db } from '../platform/database/types';
import { keyset } from '../platform/paging';
import { notFound } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockSearch, requireAccess } from '../tribes/access';
import { hiddenHomes, interactions } from './choiceTables';
import { forgetInteractions, recordInteraction, undoInteraction, type Act } from './interactions';

type Hide = Omit<Act, 'kind'>;

export function hideHome(context: AppContext, hide: Hide): Promise<void> {
  const { searchId, propertyId, userId } = hide;
  return context.write(async (work) => {
    await lockSearch(work.tx, searchId, userId, { as: 'member' });
    const [home] = await work.tx
      .select({ id: properties.id })
      .from(properties)
      .where(
        and(
          eq(properties.id, propertyId),
          isNotNull(properties.publishedAt),
          or(isNull(properties.privateSearchId), eq(properties.privateSearchId, searchId)),
        ),
      );
    if (!home) throw notFound('that home');
    await work.tx
      .insert(hiddenHomes)
      .values({ searchId, propertyId, hiddenBy: userId })
      .onConflictDoNothing();
    await recordInteraction(context, work, { ...hide, kind: 'hide' });
    work.tell({ searchId }, { type: 'search.updated', propertyId });
  });
}

/** Any member may restore a home. That changes only their own taste: another member's action teaches nobody else. */
export function restoreHome(context: AppContext, hide: Hide): Promise<void> {
  const { searchId, propertyId, userId } = hide;
  return context.write(async (work) => {
    await lockSearch(work.tx, searchId, userId, { as: 'member' });
    await work.tx
      .delete(hiddenHomes)
      .where(and(eq(hiddenHomes.searchId, searchId), eq(hiddenHomes.propertyId, propertyId)));
    await undoInteraction(context, work, { ...hide, kind: 'hide' });
    work.tell({ searchId }, { type: 'search.updated', propertyId });
  });
}

/** A leaver can no longer restore what they hid, so it stops counting against their taste too. */
export async function liftHides(
  context: AppContext,
  work: Work,
  searchId: string,
  userId: string,
): Promise<void> {
  const lifted = await work.tx
    .delete(hiddenHomes)
    .where(and(eq(hiddenHomes.searchId, searchId), eq(hiddenHomes.hiddenBy, userId)))
    .returning({ propertyId: hiddenHomes.propertyId });
  await forgetInteractions(
    context,
    work,
    userId,
    and(eq(interactions.searchId, searchId), eq(interactions.kind, 'hide')),
  );
  if (lifted.length > 0) work.tell({ searchId }, { type: 'search.updated' });
}

export async function listHidden(
  db: Db,
  searchId: string,
  viewerId: string,
  query: PageQuery,
): Promise<Page<HiddenHome>> {
  await requireAccess(db, searchId, viewerId);
  const paging = keyset(query, hiddenHomes.hiddenAt, hiddenHomes.propertyId);
  const rows = await db
    .select({
      id: hiddenHomes.propertyId,
      property: homeColumns,
      hiddenBy: { id: users.id, displayName: users.displayName },
      hiddenAt: hiddenHomes.hiddenAt,
    })
    .from(hiddenHomes)
    .innerJoin(properties, eq(properties.id, hiddenHomes.propertyId))
    .innerJoin(users, eq(users.id, hiddenHomes.hiddenBy))
    .where(and(eq(hiddenHomes.searchId, searchId), eq(properties.status, 'live'), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.page(rows, (row) => row.hiddenAt);
}
