import type { PlaceType } from '#domain/places/api';
import { metresBetween } from '../geometry/spatialIndex';
import { isSettlement, type PlaceRecord } from '../records';
import { nameKey } from './words';

/** Places without doubles, by each of their names. */
export interface NameTable {
  places: PlaceRecord[];
  named(key: string): PlaceRecord[];
}

/** How far apart two sources may put one place. */
const SAME_PLACE_M: Partial<Record<PlaceType, number>> = {
  town: 3000,
  neighbourhood: 3000,
  school: 400,
  station: 600,
};
const SAME_SITE_M = 1200;

const familyOf = (place: PlaceRecord): string =>
  isSettlement(place) ? 'settlement' : place.type === 'station' ? 'station' : 'site';

const isDouble = (kept: PlaceRecord, place: PlaceRecord): boolean =>
  kept.id === place.id ||
  (familyOf(kept) === familyOf(place) &&
    metresBetween(kept, place) <= (SAME_PLACE_M[place.type] ?? SAME_SITE_M));

/** Of two records of one place the earlier is kept, and answers to the later one's other names too. */
export function tabulateNames(records: PlaceRecord[]): NameTable {
  const byKey = new Map<string, PlaceRecord[]>();
  const places: PlaceRecord[] = [];
  const file = (key: string, place: PlaceRecord): void => {
    const namesakes = byKey.get(key);
    if (!namesakes) byKey.set(key, [place]);
    else if (!namesakes.includes(place)) namesakes.push(place);
  };
  for (const record of records) {
    const key = nameKey(record.name);
    const place = byKey.get(key)?.find((kept) => isDouble(kept, record)) ?? record;
    if (place === record) places.push(place);
    file(key, place);
    for (const alias of record.aliases ?? []) file(nameKey(alias), place);
  }
  byKey.delete('');
  return { places, named: (key) => byKey.get(key) ?? [] };
}
