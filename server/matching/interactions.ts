import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context';
import { NOW } from '../platform/database/columns';
import { statement, type Given } from '../platform/database/statement';
import type { Caller } from '../platform/route';
import type { Work } from '../platform/work';
import { interactions, tastes } from './choiceTables';
import { currentTaste } from './tastes';

/** Something that a seeker did themselves, to a home in one of their searches. */
export interface Act {
  userId: string;
  searchId: string;
  propertyId: string;
  kind: 'shortlist' | 'hide' | 'rate';
}

const markChanged = statement((db, given: Given<{ userId: string }>) =>
  db
    .insert(tastes)
    .values({ userId: given('userId') })
    .onConflictDoUpdate({ target: tastes.userId, set: { changes: sql`${tastes.changes} + 1` } }),
);

/** Folds the taste again before the caller is answered. If that fails, the next reader folds it. */
async function relearn(context: AppContext, work: Work, userId: string): Promise<void> {
  await markChanged(work.tx, { userId });
  work.afterCommit(() => currentTaste(context, userId));
}

const putInteraction = statement((db, given: Given<Act & { stars: number | null }>) =>
  db
    .insert(interactions)
    .values({
      userId: given('userId'),
      searchId: given('searchId'),
      propertyId: given('propertyId'),
      kind: given('kind'),
      value: given('stars'),
    })
    .onConflictDoUpdate({
      target: [interactions.userId, interactions.propertyId, interactions.kind, interactions.searchId],
      set: { value: given('stars'), at: NOW },
      setWhere: sql`${interactions.kind} = 'rate'`,
    })
    .returning({ id: interactions.id }),
);

/** `stars` goes with a rating: the person's latest for that home. */
export async function recordInteraction(
  context: AppContext,
  work: Work,
  act: Act,
  stars: number | null = null,
): Promise<void> {
  const changed = await putInteraction(work.tx, { ...act, stars });
  if (changed.length > 0) await relearn(context, work, act.userId);
}

/** Removes a person's interactions, or those of them that match `only`, with their effect. */
export async function forgetInteractions(
  context: AppContext,
  work: Work,
  userId: string,
  only?: SQL,
): Promise<void> {
  const gone = await work.tx
    .delete(interactions)
    .where(and(eq(interactions.userId, userId), only))
    .returning({ id: interactions.id });
  if (gone.length > 0) await relearn(context, work, userId);
}

export const undoInteraction = (context: AppContext, work: Work, act: Act): Promise<void> =>
  forgetInteractions(
    context,
    work,
    act.userId,
    and(
      eq(interactions.propertyId, act.propertyId),
      eq(interactions.kind, act.kind),
      eq(interactions.searchId, act.searchId),
    ),
  );

/** Opening a home counts once towards the interactions that learning needs, and teaches nothing else. */
export async function recordView(
  context: AppContext,
  caller: Caller | null,
  propertyId: string,
): Promise<void> {
  if (caller?.role !== 'seeker') return;
  await context.write(async (work) => {
    const [first] = await work.tx
      .insert(interactions)
      .values({ userId: caller.id, propertyId, kind: 'view' })
      .onConflictDoNothing()
      .returning({
        waiting: sql<boolean>`exists (select from tastes where user_id = ${caller.id} and weights is null)`,
      });
    if (first?.waiting) await relearn(context, work, caller.id);
  });
}
