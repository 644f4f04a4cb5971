import { randomUUID } from 'node:crypto';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { sixPlaces, type Bbox } from '#domain/places/geo';
import { SEARCH_LIMITS, type Commuter, type CommuterInput } from '#domain/searches/search';
import type { Places } from '../places/places';
import { subquery } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { invalid } from '../platform/refusal';
import { commuters, searches } from './tables';

/** Where a search is, which decides among destinations of the same name. */
interface SearchPlace {
  bbox: Bbox;
  centerLat: number;
  centerLon: number;
}

export type PlacedCommuter = Omit<Commuter, 'id' | 'userId'>;

/** Puts a commuter's destination on the map. `prefix`, such as `commuters.0.`, starts the field of a refusal. */
export function placeCommuter(
  places: Places,
  { bbox, centerLat, centerLon }: SearchPlace,
  { label, destAddress, destLat, destLon, approximate = false, mode, maxMinutes }: CommuterInput,
  prefix = '',
): PlacedCommuter {
  const commuter = { label, destAddress, mode, maxMinutes };
  if (destLat === undefined && destLon === undefined) {
    const city = { bbox, lat: centerLat, lon: centerLon };
    const found = places.resolveDestination(destAddress, city, `${prefix}destAddress`);
    return { ...commuter, destLat: found.lat, destLon: found.lon, approximate: found.approximate };
  }
  if (destLat === undefined || destLon === undefined)
    throw invalid(prefix + (destLat === undefined ? 'destLat' : 'destLon'), 'A pin needs both coordinates');
  if (!places.nationAt({ lat: destLat, lon: destLon }))
    throw invalid(`${prefix}destLat`, 'Put the pin in England, Wales or Scotland');
  return { ...commuter, destLat: sixPlaces(destLat), destLon: sixPlaces(destLon), approximate };
}

/** Selects the commuters of each row of `searches`, in order. */
export const commutersColumn: SQL<Commuter[]> = subquery(sql`
  select coalesce(json_agg(json_build_object(
    'id', ${commuters.id}, 'userId', ${commuters.userId}, 'label', ${commuters.label},
    'destAddress', ${commuters.destAddress}, 'destLat', ${commuters.destLat}, 'destLon', ${commuters.destLon},
    'approximate', ${commuters.approximate}, 'mode', ${commuters.mode}, 'maxMinutes', ${commuters.maxMinutes}
  ) order by ${commuters.position}, ${commuters.id}), '[]')
  from ${commuters} where ${commuters.searchId} = ${searches.id}`);

export async function commutersOf(db: Db, searchId: string): Promise<Commuter[]> {
  const [found] = await db.select({ all: commutersColumn }).from(searches).where(eq(searches.id, searchId));
  return found?.all ?? [];
}

/** The saved commuter that each input stands for: by id, or failing that by name, so that nobody counts twice. */
function pairUp(inputs: CommuterInput[], saved: Commuter[]): (Commuter | undefined)[] {
  const spare = new Set(saved);
  const take = (matches: (commuter: Commuter) => boolean): Commuter | undefined => {
    const found = [...spare].find(matches);
    if (found) spare.delete(found);
    return found;
  };
  const byId = inputs.map((input) => take(({ id }) => id === input.id?.toLowerCase()));
  return inputs.map(
    (input, i) => byId[i] ?? take(({ label }) => label.toLowerCase() === input.label.toLowerCase()),
  );
}

/** The saved point stays while the destination is the same, whatever the place data now says. */
function withSavedPoint(input: CommuterInput, saved: Commuter | undefined): PlacedCommuter | null {
  if (!saved) return null;
  const { label, destAddress, mode, maxMinutes } = input;
  const same =
    input.destLat === undefined && input.destLon === undefined
      ? destAddress === saved.destAddress
      : input.destLat === saved.destLat && input.destLon === saved.destLon;
  const { destLat, destLon, approximate } = saved;
  return same ? { label, destAddress, mode, maxMinutes, destLat, destLon, approximate } : null;
}

/** The commuters after an edit. Those that the editor may not change stay as they are, listed or not. */
export function reviseCommuters(
  places: Places,
  search: SearchPlace,
  saved: Commuter[],
  inputs: CommuterInput[],
  mayChange: (commuter: Commuter) => boolean,
): Commuter[] {
  const pairs = pairUp(inputs, saved);
  const revised = inputs.map((input, i): Commuter => {
    const before = pairs[i];
    if (before && !mayChange(before)) return before;
    const placed = withSavedPoint(input, before) ?? placeCommuter(places, search, input, `commuters.${i}.`);
    return { ...placed, id: before?.id ?? randomUUID(), userId: before?.userId ?? null };
  });
  for (const [position, commuter] of saved.entries())
    if (!mayChange(commuter) && !pairs.includes(commuter)) revised.splice(position, 0, commuter);
  if (revised.length > SEARCH_LIMITS.commuters)
    throw invalid(
      'commuters',
      `A search takes up to ${SEARCH_LIMITS.commuters} commuters, counting those that members added`,
    );
  return revised;
}

/** Call it holding the search's lock. */
export async function saveCommuters(
  tx: Db,
  { searchId, enteredBy }: { searchId: string; enteredBy: string },
  before: Commuter[],
  after: Commuter[],
): Promise<void> {
  const gone = before.map(({ id }) => id).filter((id) => !after.some((kept) => kept.id === id));
  if (gone.length > 0) await tx.delete(commuters).where(inArray(commuters.id, gone));
  if (after.length === 0) return;
  await tx
    .insert(commuters)
    .values(after.map((commuter, position) => ({ ...commuter, searchId, enteredBy, position })))
    .onConflictDoUpdate({
      target: commuters.id,
      set: {
        position: sql`excluded.position`,
        label: sql`excluded.label`,
        destAddress: sql`excluded.dest_address`,
        destLat: sql`excluded.dest_lat`,
        destLon: sql`excluded.dest_lon`,
        approximate: sql`excluded.approximate`,
        mode: sql`excluded.mode`,
        maxMinutes: sql`excluded.max_minutes`,
      },
    });
}
