import { and, count, desc, eq, max, sql } from 'drizzle-orm';
import { hiringApi } from '#domain/concierge/api';
import { conciergeOperatorApi } from '#domain/concierge/operator';
import type { Topic } from '../context';
import type { Places } from '../places/places';
import { NOW } from '../platform/database/columns';
import { offsetPage } from '../platform/paging';
import { conflict, invalid, OperatorError, Refusal } from '../platform/refusal';
import type { Cashier } from './payments/cashier';
import type { ConciergeSettings } from './settings';
import { cityRequests } from './tables';

const NOTES_SHOWN = 5;

const serves = ({ servedCities }: ConciergeSettings, metro: string): boolean =>
  servedCities.some(
    (city) => city.localeCompare(metro, 'en-GB', { sensitivity: 'base', ignorePunctuation: true }) === 0,
  );

/** `metro` is the city that a place counts as, such as London for Croydon. */
export function requireServed(settings: ConciergeSettings, metro: string, field: string): void {
  if (!serves(settings, metro))
    throw invalid(
      field,
      `The concierge isn't in ${metro} yet. You can ask for it to come`,
      'city_not_served',
    );
}

/** A name that several places share is taken as it stands. */
function cityNamed(places: Places, name: string): { name: string; metro: string } {
  try {
    return places.resolveCity(name, undefined, 'city');
  } catch (error) {
    if (error instanceof Refusal && error.code === 'ambiguous_place') return { name, metro: name };
    throw new OperatorError(`CONCIERGE_CITIES names ${name}, which is not a town or city that we know`);
  }
}

/** Spells the served cities as places do, so that Hull serves Kingston upon Hull. It refuses one that nobody could hire in. */
export function withKnownCities(given: ConciergeSettings, places: Places): ConciergeSettings {
  const cities = given.servedCities.map((name) => cityNamed(places, name));
  const settings = { ...given, servedCities: [...new Set(cities.map(({ name }) => name))] };
  for (const { name, metro } of cities)
    if (!serves(settings, metro))
      throw new OperatorError(`CONCIERGE_CITIES names ${name}, which counts as ${metro}. Write that instead`);
  return settings;
}

export const cityRoutes =
  (settings: ConciergeSettings, cashier: Cashier): Topic =>
  (context, route) => {
    const { db, places } = context;

    route(hiringApi.terms, async ({ query, caller }) => {
      const terms = { ...settings, payments: cashier.mode };
      if (!query.city) return { ...terms, city: null };
      const { id, metro } = places.resolveCity(query.city, query.placeId, 'city');
      const asked = await db.$count(
        cityRequests,
        and(eq(cityRequests.userId, caller.id), eq(cityRequests.placeId, id)),
      );
      return { ...terms, city: { name: metro, served: serves(settings, metro), requested: asked > 0 } };
    });

    route(hiringApi.requestCity, ({ body, caller }) => {
      const { id: placeId, metro: city } = places.resolveCity(body.city, body.placeId, 'city');
      if (serves(settings, city)) throw conflict('city_served', `The concierge is already in ${city}`);
      const note = body.note || null;
      return context.write(async ({ tx }) => {
        const [saved] = await tx
          .insert(cityRequests)
          .values({ userId: caller.id, city, placeId, note })
          .onConflictDoUpdate({
            target: [cityRequests.userId, cityRequests.placeId],
            set: { createdAt: NOW, ...(note && { note }) },
          })
          .returning();
        return saved;
      });
    });

    route(conciergeOperatorApi.demand, async ({ query }) => {
      const { limit, offset, page } = offsetPage(query);
      const { city, placeId, note, createdAt } = cityRequests;
      const rows = await db
        .select({
          city,
          placeId,
          people: count(),
          latestAt: sql`${max(createdAt)}`.mapWith(createdAt),
          notes: sql<
            string[]
          >`(array_remove(array_agg(${note} order by ${createdAt} desc), null))[1:${sql.raw(String(NOTES_SHOWN))}]`,
        })
        .from(cityRequests)
        .groupBy(placeId, city)
        .orderBy(desc(count()), city, placeId)
        .limit(limit)
        .offset(offset);
      return page(rows);
    });
  };
