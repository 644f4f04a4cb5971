import { eq } from 'drizzle-orm';
import type { Home } from '#domain/listings/home';
import type { Search } from '#domain/searches/search';
import { addDays, MINUTE_MS, ukDay, ukInstants } from '#domain/time';
import { viewingsApi } from '#domain/viewings/api';
import type { Viewing } from '#domain/viewings/viewing';
import type { Scenes, TestPerson } from '../../testing/scenes';
import type { TestServer } from '../../testing/server';
import { viewings } from '../tables';

interface Scene {
  home: Home;
  search: Search;
  ids: { propertyId: string; searchId: string };
  ask(slots?: string[], who?: TestPerson, rest?: object): Promise<Viewing>;
}

export const at = (days: number, clock = '10:00'): string => ukInstants(addDays(ukDay(), days), clock)[0];
export const on = ({ id }: { id: string }): { params: { id: string } } => ({ params: { id } });

/** A home that a concierge found outside the listings. */
export const FOUND_HOME = {
  address: '3 Quiet Mews',
  postcode: 'NW1 8QP',
  lat: 51.54,
  lon: -0.14,
  rentPcm: 1900,
  deposit: 1900,
  bedrooms: 1,
  bathrooms: 1,
  type: 'flat',
  furnished: true,
  availableFrom: '2027-01-01',
  description: 'Found on foot.',
  features: [],
  photoIds: [],
};

/** A new home, and a new tribe of two that can ask to view it. */
export async function tribeAndHome(
  server: Scenes,
  { owner, member, agent }: Record<'owner' | 'member' | 'agent', TestPerson>,
): Promise<Scene> {
  const home = await server.publishHome(agent);
  const search = await server.createSearch(owner);
  await server.joinTribe(owner, member, search.id);
  const ids = { propertyId: home.id, searchId: search.id };
  const ask: Scene['ask'] = (slots = [at(1)], who = owner, rest = {}) =>
    who.call(viewingsApi.request, { body: { ...ids, slots, ...rest } });
  return { home, search, ids, ask };
}

export async function movePast({ context }: TestServer, viewing: Viewing, minutesAgo: number): Promise<void> {
  const slot = new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
  await context.db
    .update(viewings)
    .set({ slot, slots: [slot] })
    .where(eq(viewings.id, viewing.id));
}
