import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { COMMON_FEATURES, featureLabel } from '#domain/matching/features';
import type { HomeFacts } from '#domain/matching/formula';
import { distanceKm, inBbox, sixPlaces, type Bbox, type Point } from '#domain/places/geo';
import { users } from '../../accounts/tables';
import type { Places } from '../../places/places';
import type { Db } from '../../platform/database/types';
import { dayFromNumber, dayNumber } from '../ranking/columns';
import { seededRandom, type Random } from './random';

const CHARING_CROSS = { lat: 51.5074, lon: -0.1278 };
const LONDON_HOMES_BOX: Bbox = [-0.49, 51.3, 0.3, 51.68];
const FIRST_DAY = '2027-01-01';

/** Dense in the middle and thin at the edge, as London's rentals are. */
export function londonPoint(random: Random): Point {
  for (;;) {
    const lat = sixPlaces(CHARING_CROSS.lat + 0.07 * random.bell());
    const lon = sixPlaces(CHARING_CROSS.lon + 0.13 * random.bell());
    if (inBbox(LONDON_HOMES_BOX, { lat, lon })) return { lat, lon };
  }
}

/** Live London homes: the same ones for the same seed. */
export function* syntheticHomes(
  places: Pick<Places, 'areaAt' | 'surroundingsOf'>,
  count: number,
  seed = 1,
): Generator<HomeFacts> {
  const random = seededRandom(seed);
  const labels = COMMON_FEATURES.map(featureLabel);
  for (let made = 0; made < count; made++) {
    const point = londonPoint(random);
    const type = random.pick(['flat', 'flat', 'flat', 'flat', 'house', 'house', 'room'] as const);
    const bedrooms = { room: 1, flat: random.pick([0, 1, 1, 2, 2, 2, 3]), house: random.whole(2, 5) }[type];
    const typical =
      (type === 'room' ? 750 : 1150 + 480 * bedrooms) * (1.3 - distanceKm(point, CHARING_CROSS) / 50);
    yield {
      ...{ id: random.uuid(), ...point, type, bedrooms },
      area: places.areaAt(point),
      surroundings: places.surroundingsOf(point),
      rentPcm: 25 * Math.round((typical * Math.exp(0.18 * random.bell())) / 25),
      bathrooms: bedrooms > 1 ? random.whole(1, bedrooms - 1) + Number(random.chance(0.2)) : 1,
      furnished: random.chance(0.55),
      features: labels.filter((_, i) => random.chance(1 / (3 + i / 2))),
      availableFrom: dayFromNumber(dayNumber(FIRST_DAY) + random.whole(0, 90)),
      publishedAt: new Date(Date.parse(FIRST_DAY) - random.whole(0, 60 * 86_400) * 1000).toISOString(),
    };
  }
}

const BATCH = 5000;

/** Writes homes straight into a database, each with a linked photo, under an agent made for them. */
export async function insertHomes(db: Db, placesVersion: string, homes: Iterable<HomeFacts>): Promise<void> {
  const [agent] = await db
    .insert(users)
    .values({ authSubject: `synthetic:${randomUUID()}`, displayName: 'Synthetic Lettings', role: 'agent' })
    .returning();
  const flush = (batch: HomeFacts[]): Promise<unknown> =>
    db.execute(sql`
      with added as (
        insert into properties (id, agent_id, address, postcode, district, area, nation, lat, lon, rent_pcm, deposit,
          bedrooms, bathrooms, type, furnished, available_from, description, features, surroundings, places_version,
          status, sample, published_at)
        select id, ${agent.id}, '1 Synthetic Street', 'NW1 8QP', 'NW1', area, 'england', lat, lon, "rentPcm", "rentPcm",
          bedrooms, bathrooms, type, furnished, "availableFrom", repeat('A made-up home for measuring. ', 10), features,
          surroundings, ${placesVersion}, 'live', true, "publishedAt"
        from json_to_recordset(${JSON.stringify(batch)}::text::json) as home(id uuid, area text, lat float8, lon float8,
          "rentPcm" int, bedrooms int, bathrooms int, type text, furnished boolean, "availableFrom" date,
          features text[], surroundings jsonb, "publishedAt" timestamptz)
        returning id
      )
      insert into photos (uploader_id, owner_type, owner_id, link)
      select ${agent.id}, 'property', id, 'https://photos.example/' || id || '.jpg' from added`);
  let batch: HomeFacts[] = [];
  for (const home of homes) {
    if (batch.push(home) < BATCH) continue;
    await flush(batch);
    batch = [];
  }
  await flush(batch);
}

/** Adds `count` synthetic homes to a running server's database. Use another seed to add more. */
export async function seedHomes(
  { db, places }: { db: Db; places: Places },
  count: number,
  seed = 1,
): Promise<void> {
  await insertHomes(db, places.version, syntheticHomes(places, count, seed));
  await db.execute(sql`analyze properties, photos`);
}
