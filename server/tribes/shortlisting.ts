import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Person } from '#domain/accounts/user';
import { screenLinks } from '#domain/links';
import { homeLabel } from '#domain/listings/home';
import type { ShortlistInput, ShortlistItem } from '#domain/tribes/shortlist';
import { postCard } from '../concierge/cards';
import { workingRequestFor } from '../concierge/standing';
import type { AppContext } from '../context';
import { requireHome } from '../listings/visibility';
import { recordInteraction, undoInteraction } from '../matching/interactions';
import { NOW } from '../platform/database/columns';
import { conflict } from '../platform/refusal';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { lockSearch } from './access';
import { itemById, lockItem } from './items';
import { recordDeed, tellAbout, type Deed } from './news';
import { shortlistItems } from './tables';

/** Puts a proposal in the thread of the request that it was made for. */
async function postProposal(work: Work, item: ShortlistItem, conciergeId: string): Promise<void> {
  const request = await workingRequestFor(work.tx, conciergeId, item.searchId);
  if (!request) return;
  await postCard(work, request.id, {
    kind: 'proposal',
    refId: item.id,
    link: screenLinks.shortlistItem(item.searchId, item.id),
    title: homeLabel(item.property),
    detail: item.reason ?? undefined,
    propertyId: item.propertyId,
    actorId: conciergeId,
  });
}

async function announceAdded(work: Work, itemId: string, caller: Person, deed: Deed): Promise<ShortlistItem> {
  const item = await itemById(work.tx, itemId, caller.id);
  const place = { ...item, shortlistItemId: item.id, label: homeLabel(item.property) };
  tellAbout(work, place, 'shortlist.added', caller, item.id);
  await recordDeed(work, place, caller, deed);
  if (deed === 'proposed') await postProposal(work, item, caller.id);
  return item;
}

/**
 * Shortlists a home, or brings it back from Ruled out. Repeating it returns the same item.
 * From the search's concierge it is a proposal.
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

  return announceAdded(work, added.id, caller, proposing ? 'proposed' : 'shortlisted');
}

/** As `addToShortlist`. It counts as a member's own like even if another got there first; a proposal teaches nobody. */
export async function shortlistAndLearn(
  context: AppContext,
  work: Work,
  caller: Caller,
  input: ShortlistInput,
): Promise<ShortlistItem> {
  const item = await addToShortlist(work, caller, input);
  const { searchId, propertyId } = item;
  if (caller.role === 'seeker')
    await recordInteraction(context, work, { userId: caller.id, searchId, propertyId, kind: 'shortlist' });
  return item;
}

export async function ruleOut(
  context: AppContext,
  work: Work,
  caller: Person,
  itemId: string,
): Promise<ShortlistItem> {
  const place = await lockItem(work.tx, itemId, caller.id, { as: 'member' });
  const moved = await work.tx
    .update(shortlistItems)
    .set({ ruledOutAt: NOW, ruledOutBy: caller.id })
    .where(and(eq(shortlistItems.id, itemId), isNull(shortlistItems.ruledOutAt)))
    .returning({ id: shortlistItems.id });
  await undoInteraction(context, work, { ...place, userId: caller.id, kind: 'shortlist' });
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
