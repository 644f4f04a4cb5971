import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, gt, max, min, ne, sql } from 'drizzle-orm';
import { countOf } from '#domain/words';
import type { AppContext } from '../context';
import { properties } from '../listings/tables';

/** Small, because the embedded database holds up every request while a statement runs. */
const BATCH = 250;

type Needs = Pick<AppContext, 'db' | 'write' | 'places' | 'announce'>;

/** Works out the area, nation and surroundings again for homes saved under other place data, until none is left or `signal` aborts. */
export async function refreshListings(
  { db, write, places, announce }: Needs,
  signal: AbortSignal,
): Promise<void> {
  const { id, lat, lon, placesVersion } = properties;
  // The index answers this at once, where looking for a stale home would read them all.
  const [versions] = await db
    .select({ first: min(placesVersion), last: max(placesVersion) })
    .from(properties);
  if (Object.values(versions).every((version) => version === null || version === places.version)) return;
  let after: string | undefined;
  let count = 0;
  while (!signal.aborted) {
    const homes = await db
      .select({ id, lat, lon })
      .from(properties)
      .where(and(ne(placesVersion, places.version), after ? gt(id, after) : undefined))
      .orderBy(id)
      .limit(BATCH);
    if (homes.length === 0) break;
    if (!after) announce("Refreshing listings' areas and distances from the new place data…");
    const fresh = homes.map((home) => ({
      ...home,
      area: places.areaAt(home),
      nation: places.nationAt(home),
      surroundings: places.surroundingsOf(home),
    }));
    // A home that its agent moved meanwhile no longer matches, and was worked out afresh by that save.
    await write(({ tx }) =>
      tx.execute(sql`
        update properties as home
        set area = fresh.area, nation = coalesce(fresh.nation, home.nation),
          surroundings = fresh.surroundings, places_version = ${places.version}
        from jsonb_to_recordset(${JSON.stringify(fresh)}::jsonb)
          as fresh(id uuid, lat float8, lon float8, area text, nation text, surroundings jsonb)
        where home.id = any(${sql.param(homes.map((one) => one.id))}::uuid[])
          and home.id = fresh.id and home.lat = fresh.lat and home.lon = fresh.lon
          and home.places_version <> ${places.version}`),
    );
    after = homes[homes.length - 1].id;
    count += homes.length;
    await nextTurn();
  }
  if (count > 0) announce(`  ${countOf(count, 'listing')} refreshed${signal.aborted ? ' so far' : ''}`);
}
