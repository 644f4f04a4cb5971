import { eq, or } from 'drizzle-orm';
import type { Work } from '../platform/work';
import { hiddenHomes, interactions, tastes } from './choiceTables';
import { commuters, searchVisits } from './tables';

/** Removes what matching holds of a deleted account. */
export async function forgetPerson({ tx, tell }: Work, userId: string): Promise<void> {
  const hides = await tx
    .delete(hiddenHomes)
    .where(eq(hiddenHomes.hiddenBy, userId))
    .returning({ searchId: hiddenHomes.searchId });
  const commutes = await tx
    .delete(commuters)
    .where(or(eq(commuters.userId, userId), eq(commuters.enteredBy, userId)))
    .returning({ searchId: commuters.searchId });
  await tx.delete(interactions).where(eq(interactions.userId, userId));
  await tx.delete(tastes).where(eq(tastes.userId, userId));
  await tx.delete(searchVisits).where(eq(searchVisits.userId, userId));
  for (const searchId of new Set([...hides, ...commutes].map((row) => row.searchId)))
    tell({ searchId }, { type: 'search.updated' });
}
