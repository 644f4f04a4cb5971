// Homes at known journey times, for the seeker's tests in Jest and in the browser.
import type { Home } from '#domain/listings/home';
import { EARTH_RADIUS_KM, type Point, RADIANS } from '#domain/places/geo';
import type { Scenes } from './scenes';

const BANK: Point = { lat: 51.5133, lon: -0.0886 };

/** A point that is so many minutes from Bank by transit. */
export const minutesFromBank = (minutes: number): Point => ({
  lat: BANK.lat + (minutes - 10) / 3 / EARTH_RADIUS_KM / RADIANS,
  lon: BANK.lon,
});

export const toBank = (label: string, maxMinutes: number): object => ({
  label,
  destAddress: 'Bank',
  destLat: BANK.lat,
  destLon: BANK.lon,
  mode: 'transit',
  maxMinutes,
});

/** Tests share a server, so each keeps to rents of its own. */
export async function publishHomes(server: Scenes, homes: object[]): Promise<Home[]> {
  const agent = await server.signUp('agent');
  const published = [];
  for (const home of homes) published.push(await server.publishHome(agent, home));
  return published;
}

/** Five flats, then seven houses that cost more and so start below them. */
export const flatsThenHouses = (fromRent: number): object[] =>
  Array.from({ length: 12 }, (_, index) => ({
    type: index < 5 ? 'flat' : 'house',
    rentPcm: fromRent + index,
  }));
