import { setImmediate } from 'node:timers/promises';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../platform/database/types';
import { properties } from '../tables';

const AT_ONCE = 500;

/** The agent's live homes that have a reference which is not among `listedKeys`. */
export async function missingHomes(
  db: Db,
  agentId: string,
  listedKeys: Set<string>,
): Promise<{ id: string; reference: string }[]> {
  const { id, reference, referenceKey, status } = properties;
  const missing: { id: string; reference: string }[] = [];
  for (let last = ''; ; await setImmediate()) {
    const homes = await db
      .select({ id, reference, referenceKey, status })
      .from(properties)
      .where(and(eq(properties.agentId, agentId), gt(referenceKey, last)))
      .orderBy(referenceKey)
      .limit(AT_ONCE);
    for (const home of homes) {
      last = home.referenceKey ?? '';
      if (home.status === 'live' && !listedKeys.has(last))
        missing.push({ id: home.id, reference: home.reference ?? last });
    }
    if (homes.length < AT_ONCE) return missing;
  }
}
