import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Commuter, Search, SearchInput, SearchPatch } from '#domain/searches/search';
import { holdAccount } from '../accounts/users';
import type { AppContext } from '../context';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { accessColumn, checkAccess, lockSearch } from '../tribes/access';
import { memberships } from '../tribes/tables';
import { hiddenHomes } from './choiceTables';
import { commutersColumn, commutersOf, saveCommuters } from './commuters';
import { draftSearch, editableBy, redraftSearch } from './drafts';
import { searches } from './tables';

/** Selects a search with its commuters. */
export const searchColumns = { ...getTableColumns(searches), commuters: commutersColumn };

/** Selects the ids of the homes hidden from each row of `searches`. */
export const hiddenIdsColumn: SQL<string[]> = subquery(sql`
  select coalesce(json_agg(${hiddenHomes.propertyId}), '[]')
  from ${hiddenHomes} where ${hiddenHomes.searchId} = ${searches.id}`);

export async function readSearch(db: Db, searchId: string, userId: string): Promise<Search> {
  const [found] = await db
    .select({ ...searchColumns, access: accessColumn(searches.id, userId) })
    .from(searches)
    .where(eq(searches.id, searchId));
  return checkAccess(found);
}

export function createSearch(context: AppContext, ownerId: string, input: SearchInput): Promise<Search> {
  const { commuters, ...fields } = draftSearch(context.places, input);
  return context.write(async ({ tx }) => {
    await holdAccount(tx, ownerId);
    const [search] = await tx
      .insert(searches)
      .values({ ...fields, ownerId })
      .returning();
    await tx.insert(memberships).values({ searchId: search.id, userId: ownerId, role: 'owner' });
    await saveCommuters(tx, { searchId: search.id, enteredBy: ownerId }, [], commuters);
    return { ...search, commuters, access: 'owner' };
  });
}

function touchesOnlyOwnCommute(
  { commuters, ...rest }: SearchPatch,
  saved: Commuter[],
  userId: string,
): boolean {
  const own = saved.find((commuter) => commuter.userId === userId);
  return Boolean(
    own && commuters?.length === 1 && commuters[0].id === own.id && Object.keys(rest).length === 0,
  );
}

/** The owner edits the search. A member may send their own commute alone, which is how they apply a suggestion. */
export function editSearch(
  context: AppContext,
  searchId: string,
  userId: string,
  patch: SearchPatch,
): Promise<Search> {
  return context.write(async ({ tx, tell }) => {
    const search = await lockSearch(tx, searchId, userId, { as: 'member' });
    const before = await commutersOf(tx, searchId);
    if (!touchesOnlyOwnCommute(patch, before, userId)) checkAccess(search, { as: 'owner' });
    const draft = redraftSearch(
      context.places,
      { ...search, commuters: before },
      patch,
      editableBy(search, userId),
    );
    const { commuters, ...fields } = draft;
    await tx.update(searches).set(fields).where(eq(searches.id, searchId));
    if (patch.commuters) await saveCommuters(tx, { searchId, enteredBy: userId }, before, commuters);
    tell({ searchId }, { type: 'search.updated' });
    return { ...search, ...draft };
  });
}
