import { and, eq } from 'drizzle-orm';
import { MAX_PAGE_SIZE } from '#domain/fields';
import type { HomeDetail } from '#domain/listings/api';
import { users } from '../accounts/tables';
import type { AppContext } from '../context';
import { explainHomes } from '../matching/explain';
import { recordView } from '../matching/interactions';
import { notFound } from '../platform/refusal';
import type { Caller } from '../platform/route';
import { knowsAddressColumn, yoursColumn, yoursForPersonColumn } from '../viewings/progress';
import { listingColumns } from './homeShape';
import { questionsOf } from './questions';
import { properties } from './tables';
import { visibleTo } from './visibility';

export async function homeDetail(
  context: AppContext,
  caller: Caller,
  id: string,
  searchId?: string,
): Promise<HomeDetail> {
  const { db } = context;
  const match = searchId ? (await explainHomes(context, searchId, caller.id, [id])).get(id) : undefined;
  const [found] = await db
    .select({
      ...listingColumns,
      surroundings: properties.surroundings,
      agentName: users.displayName,
      knowsAddress: knowsAddressColumn(caller.id, properties.id),
      yours: searchId ? yoursColumn(searchId, properties.id) : yoursForPersonColumn(caller.id, properties.id),
    })
    .from(properties)
    .innerJoin(users, eq(users.id, properties.agentId))
    .where(and(eq(properties.id, id), visibleTo(caller.id)));
  if (!found) throw notFound('that home');
  const { address, postcode, reference, takenDown, surroundings, knowsAddress, ...home } = found;
  const isOwner = home.agentId === caller.id;
  await recordView(context, caller, id);
  return {
    ...match,
    ...home,
    ...surroundings,
    match,
    ...((isOwner || knowsAddress) && { address, postcode }),
    ...(isOwner && { reference, takenDown }),
    questions: (await questionsOf(db, id, caller.id, { limit: MAX_PAGE_SIZE })).items,
  };
}
