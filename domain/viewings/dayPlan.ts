import { commuteMinutes } from '../matching/commute';
import type { Point } from '../places/geo';
import type { TravelMode } from '../searches/search';
import { MINUTE_MS } from '../time';
import { VIEWING_MINUTES } from './viewing';

/** A viewing at a place. Times here are milliseconds since 1970, so the clocks changing makes no difference. */
export interface Appointment extends Point {
  at: number;
}

export interface DayHome extends Point {
  id: string;
  /** The agent's free slots, on any day. */
  slots: number[];
}

export interface DayBrief {
  /** The work doubles with each home, which is why a day takes only `VIEWING_LIMITS.homesInDay`. */
  homes: DayHome[];
  /** The earliest start and the latest finish. */
  from: number;
  until: number;
  mode: TravelMode;
  /** What is already in the diary. */
  busy: Appointment[];
}

export interface DayStop extends Appointment {
  id: string;
}

const VIEWING_MS = VIEWING_MINUTES * MINUTE_MS;
/** Proposed times fall on round five minutes. */
const GRID_MS = 5 * MINUTE_MS;

export const travelMinutes = (from: Point, to: Point, mode: TravelMode): number =>
  from.lat === to.lat && from.lon === to.lon
    ? 0
    : commuteMinutes(from, { destLat: to.lat, destLon: to.lon, mode, maxMinutes: Infinity });

/** From the start of one viewing to the earliest start of the next. */
const turnaround = (from: Point, to: Point, mode: TravelMode): number =>
  VIEWING_MS + travelMinutes(from, to, mode) * MINUTE_MS;

/** Whether one person could not be at both, allowing for the journey. */
export const clash = (a: Appointment, b: Appointment, mode: TravelMode): boolean =>
  Math.abs(a.at - b.at) < turnaround(a, b, mode);

interface Option {
  home: DayHome;
  /** The times that suit the agent and the diary, earliest first. */
  times: number[];
}

function optionFor(home: DayHome, { from, until, mode, busy }: DayBrief): Option {
  const inHours = (at: number): boolean => at >= from && at + VIEWING_MS <= until;
  const free = (at: number): boolean => !busy.some((other) => clash({ ...home, at }, other, mode));
  const slots = home.slots.filter(inHours).sort((a, b) => a - b);
  if (slots.length > 0) return { home, times: slots.filter(free) };
  const times: number[] = [];
  for (let at = Math.ceil(from / GRID_MS) * GRID_MS; inHours(at); at += GRID_MS) if (free(at)) times.push(at);
  return { home, times };
}

interface Route {
  /** A bit for each home visited. */
  visited: number;
  last: number;
  at: number;
  travel: number;
  before: Route | null;
}

const beats = (a: Route, b: Route): boolean => a.at <= b.at && a.travel <= b.travel;

/** Grows every route a home at a time, dropping those that another with the same homes and last stop beats. */
function bestRoute(options: Option[], mode: TravelMode): Route | undefined {
  const legs = options.map((a) => options.map((b) => turnaround(a.home, b.home, mode)));
  let longest: Route[] = [];
  for (let routes: (Route | null)[] = [null]; routes.length > 0;) {
    const grown = new Map<number, Route[]>();
    for (const before of routes)
      for (const [last, { times }] of options.entries()) {
        if (before && before.visited & (1 << last)) continue;
        const leg = before ? legs[before.last][last] : 0;
        const at = times.find((time) => !before || time >= before.at + leg);
        if (at === undefined) continue;
        const route = {
          visited: (before?.visited ?? 0) | (1 << last),
          last,
          at,
          travel: (before?.travel ?? 0) + leg,
          before,
        };
        const key = route.visited * options.length + last;
        const rivals = grown.get(key) ?? [];
        if (!rivals.some((rival) => beats(rival, route)))
          grown.set(key, [...rivals.filter((rival) => !beats(route, rival)), route]);
      }
    const kept = [...grown.values()].flat();
    if (kept.length > 0) longest = kept;
    routes = kept;
  }
  return longest.sort((a, b) => a.at - b.at || a.travel - b.travel)[0];
}

/**
 * The order and times that fit in the most homes, then finish soonest, then travel least. A home whose agent offers
 * slots in those hours gets one of them; any other gets a time to propose. Homes that can't fit are left out.
 */
export function planDay(brief: DayBrief): DayStop[] {
  const options = brief.homes.map((home) => optionFor(home, brief));
  const stops: DayStop[] = [];
  for (let route = bestRoute(options, brief.mode) ?? null; route; route = route.before) {
    const { home, times } = options[route.last];
    const next = stops[0];
    // Going backwards, each stop moves up against the next, so that nobody waits about for a late slot.
    const latest = next ? next.at - turnaround(home, next, brief.mode) : route.at;
    stops.unshift({
      id: home.id,
      lat: home.lat,
      lon: home.lon,
      at: Math.max(...times.filter((time) => time <= latest)),
    });
  }
  return stops;
}

export const appointmentOf = ({ slot, property }: { slot: string; property: Point }): Appointment => ({
  at: Date.parse(slot),
  lat: property.lat,
  lon: property.lon,
});
