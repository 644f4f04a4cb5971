import { setImmediate } from 'node:timers/promises';
import { gt } from 'drizzle-orm';
import type { Db } from '../../platform/database/types';
import { referenceKeyOf } from '../bulk';
import { properties } from '../tables';

const AT_ONCE = 500;

/** The agent's live homes that have a reference which is not among `listedKeys`. */
export async function missingHomes(
  db: Db,
  agentId: string,
  listedKeys: Set<string>,
): Promise<{ id: string; reference: string }[]> {
  const { id, reference, referenceKey, status } = properties;
  const prefix = referenceKeyOf(agentId, '');
  const missing: { id: string; reference: string }[] = [];
  for (let last = prefix; ; await setImmediate()) {
    const homes = await db
      .select({ id, reference, referenceKey, status })
      .from(properties)
      .where(gt(referenceKey, last))
      .orderBy(referenceKey)
      .limit(AT_ONCE);
    for (const home of homes) {
      last = home.referenceKey ?? '';
      if (!last.startsWith(prefix)) return missing;
      if (home.status === 'live' && !listedKeys.has(last))
        missing.push({ id: home.id, reference: home.reference ?? '' });
    }
    if (homes.length < AT_ONCE) return missing;
  }
}
