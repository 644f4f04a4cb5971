import { createEvents, type EventAttributes } from 'ics';
import { calendarEntry } from '#domain/viewings/calendarEntry';
import type { Viewing } from '#domain/viewings/viewing';

/** The library escapes line feeds but not a lone carriage return, which some readers take as the end of a line. */
const plain = (text: string): string =>
  text.replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

function eventOf(viewing: Viewing): EventAttributes {
  const { title, location, notes, startsAt, endsAt } = calendarEntry(viewing);
  return {
    // With the same uid and a higher sequence, importing again updates the entry.
    uid: `${viewing.id}@rental-search`,
    sequence: Math.ceil((Date.parse(viewing.updatedAt) - Date.parse(viewing.createdAt)) / 1000),
    title: plain(title),
    location: plain(location),
    description: plain(notes),
    geo: { lat: viewing.property.lat, lon: viewing.property.lon },
    status: viewing.status === 'pending' ? 'TENTATIVE' : 'CONFIRMED',
    start: Date.parse(startsAt),
    startInputType: 'utc',
    end: Date.parse(endsAt),
    endInputType: 'utc',
  };
}

/** An iCalendar file. Its times are in UTC, so each reader sees their own clock. */
export function calendarFile(viewings: Viewing[]): string {
  const { error, value } = createEvents(viewings.map(eventOf), {
    productId: 'rental-search',
    calName: 'Viewings',
  });
  if (error || !value) throw error ?? new Error('The calendar file came out empty');
  return value;
}
