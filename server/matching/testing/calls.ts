import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { matchingApi, type ResultsPage } from '#domain/matching/api';
import type { HomeFacts } from '#domain/matching/formula';
import type { Point } from '#domain/places/geo';
import type { Commuter, Search } from '#domain/searches/search';
import { properties } from '../../listings/tables';
import { CAMDEN, type TestPerson } from '../../testing/scenes';
import type { TestServer } from '../../testing/server';
import { insertHomes } from './syntheticHomes';
import { northOf } from './worlds';

export const WORK: Point = { lat: 51.5, lon: -0.1 };
export const cyclist = (
  label: string,
  maxMinutes: number,
  at = WORK,
): Pick<Commuter, 'label' | 'maxMinutes' | 'mode' | 'destAddress' | 'destLat' | 'destLon'> => ({
  ...{ label, maxMinutes, mode: 'cycle' },
  ...{ destAddress: 'Work', destLat: at.lat, destLon: at.lon },
});
export const minutesFromWork = (minutes: number): Point => northOf(WORK, minutes / 4);

/** Adds live homes in one write, and returns their ids. */
export async function addHomes(
  { context: { db, places } }: TestServer,
  ...changes: Partial<HomeFacts>[]
): Promise<string[]> {
  const homes = changes.map((change): HomeFacts => ({
    ...{ id: randomUUID(), ...CAMDEN, area: 'Camden Town', rentPcm: 1500, bedrooms: 2, bathrooms: 1 },
    ...{ type: 'flat', furnished: true, features: [], availableFrom: '2027-01-01' },
    ...{ publishedAt: '2026-01-01T00:00:00.000Z', surroundings: { facilities: [], uncovered: [] } },
    ...change,
  }));
  await insertHomes(db, places.version, homes);
  return homes.map(({ id }) => id);
}
export const many = (count: number, change: Partial<HomeFacts>): Partial<HomeFacts>[] =>
  Array.from({ length: count }, () => change);

/** Takes every home off the market, and forgets these people's tastes. */
export async function startAfresh({ context }: TestServer, ...people: TestPerson[]): Promise<void> {
  await context.db.update(properties).set({ status: 'removed' }).where(eq(properties.status, 'live'));
  await Promise.all(people.map((person) => person.call(matchingApi.resetTaste)));
}

export const results = (person: TestPerson, { id }: Search, query: object = {}): Promise<ResultsPage> =>
  person.call(matchingApi.results, { params: { id }, query: { limit: 100, ...query } });
export const idsOf = ({ items }: ResultsPage): string[] => items.map(({ property }) => property.id);
export const edit = (person: TestPerson, { id }: Search, body: object): ReturnType<TestPerson['send']> =>
  person.send('PATCH', `/searches/${id}`, body);
export const hide = (person: TestPerson, { id }: Search, propertyId: string): Promise<unknown> =>
  person.call(matchingApi.hide, { params: { id, propertyId } });
export const restore = (person: TestPerson, { id }: Search, propertyId: string): Promise<unknown> =>
  person.call(matchingApi.restore, { params: { id, propertyId } });
