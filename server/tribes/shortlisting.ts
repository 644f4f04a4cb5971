import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { homeLabel } from '#domain/listings/home';
import type { ShortlistInput, ShortlistItem } from '#domain/tribes/shortlist';
import { conciergeRequests, conciergeShares } from '../concierge/tables';
import { requireHome } from '../listings/visibility';
import { recordShortlisting, undoShortlisting } from './matchingPort';
import { NOW } from '../platform/database/columns';
import { conflict } from '../platform/refusal';
import type { Work } from '../platform/work';
import { lockSearch } from './access';
import { itemById, lockItem } from './items';
import { recordDeed, tellAbout, type Deed } from './news';
import { shortlistItems } from './tables';

async function creditConcierge(work: Work, searchId: string, conciergeId: string): Promise<void> {
  const requests = await work.tx
    .select({ requestId: conciergeRequests.id })
    .from(conciergeShares)
    .innerJoin(conciergeRequests, eq(conciergeRequests.id, conciergeShares.requestId))
    .where(
      and(
        eq(conciergeShares.searchId, searchId),
        eq(conciergeShares.status, 'shared'),
        eq(conciergeRequests.conciergeId, conciergeId),
      ),
    );
  for (const request of requests) await work.raise('concierge.worked', request);
}

async function announceAdded(work: Work, itemId: string, caller: Person, deed: Deed): Promise<ShortlistItem> {
  const item = await itemById(work.tx, itemId, caller.id);
  const place = { ...item, shortlistItemId: item.id, label: homeLabel(item.property) };
  tellAbout(work, place, 'shortlist.added', caller, item.id);
  await recordDeed(work, place, caller, deed);
  return item;
}

/**
 * Shortlists a home, or brings it back from Ruled out. Repeating it returns the same item, and counts as
 * that member's own like. From the search's concierge it is a proposal, which teaches nobody's ranking.
 */
export async function addToShortlist(
  work: Work,
  caller: Person,
  input: ShortlistInput,
): Promise<ShortlistItem> {
  const { tx } = work;
  const { id: searchId, access } = await lockSearch(tx, input.searchId, caller.id);
  const { propertyId } = input;
  const proposing = access === 'concierge';
  const [existing] = await tx
    .select()
    .from(shortlistItems)
    .where(and(eq(shortlistItems.searchId, searchId), eq(shortlistItems.propertyId, propertyId)));
  if (!existing) await requireHome(tx, propertyId, caller.id, { searchId, available: true });
  if (!proposing) await recordShortlisting(work, { userId: caller.id, searchId, propertyId });

  if (existing && !existing.ruledOutAt) return itemById(tx, existing.id, caller.id);
  if (existing) {
    if (proposing)
      throw conflict('ruled_out', 'The tribe has ruled this home out. Only a member can bring it back');
    await tx
      .update(shortlistItems)
      .set({ ruledOutAt: null, ruledOutBy: null })
      .where(eq(shortlistItems.id, existing.id));
    return announceAdded(work, existing.id, caller, 'brought back');
  }
  const origin = proposing
    ? { source: 'concierge' as const, reason: input.reason || null }
    : { source: 'user' as const };
  const [added] = await tx
    .insert(shortlistItems)
    .values({ searchId, propertyId, addedBy: caller.id, ...origin })
    .returning();
  if (proposing) await creditConcierge(work, searchId, caller.id);
  return announceAdded(work, added.id, caller, proposing ? 'proposed' : 'shortlisted');
}

export async function ruleOut(work: Work, caller: Person, itemId: string): Promise<ShortlistItem> {
  const place = await lockItem(work.tx, itemId, caller.id, { as: 'member' });
  const moved = await work.tx
    .update(shortlistItems)
    .set({ ruledOutAt: NOW, ruledOutBy: caller.id })
    .where(and(eq(shortlistItems.id, itemId), isNull(shortlistItems.ruledOutAt)))
    .returning({ id: shortlistItems.id });
  await undoShortlisting(work, { userId: caller.id, searchId: place.searchId, propertyId: place.propertyId });
  if (moved.length > 0) {
    tellAbout(work, place, 'shortlist.updated', caller, itemId);
    await recordDeed(work, place, caller, 'ruled out');
  }
  return itemById(work.tx, itemId, caller.id);
}

/** Tells each tribe that has one of these homes, once, that its shortlist reads differently. */
export async function tellTribesWith(work: Work, propertyIds: string[]): Promise<void> {
  const tribes = await work.tx
    .selectDistinct({ searchId: shortlistItems.searchId })
    .from(shortlistItems)
    .where(sql`${shortlistItems.propertyId} = any(${sql.param(propertyIds)}::uuid[])`);
  for (const tribe of tribes) work.tell(tribe, { type: 'shortlist.updated' });
}
