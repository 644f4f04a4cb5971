import * as Calendar from 'expo-calendar';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { UK_ZONE } from '#domain/time';
import { calendarEntry } from '#domain/viewings/calendarEntry';
import type { Viewing } from '#domain/viewings/viewing';
import { announce, announceFailure } from '@/components/ui/toasts';
import { calendarWords } from '@/constants/viewingWords';

const MARGIN_MS = 3_600_000;

async function ownCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  const writable = (await Calendar.getCalendars()).filter(({ allowsModifications }) => allowsModifications);
  return writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
}

async function putInCalendar(calendar: Calendar.ExpoCalendar, viewing: Viewing): Promise<void> {
  const { title, location, notes, startsAt, endsAt } = calendarEntry(viewing);
  // The mark finds the entry again, at any of the times asked for, so that adding twice updates it.
  const mark = `Ref ${viewing.id.slice(0, 8)}`;
  const times = viewing.slots.map((slot) => Date.parse(slot));
  const nearby = await calendar.listEvents(
    new Date(Math.min(...times) - MARGIN_MS),
    new Date(Math.max(...times) + MARGIN_MS),
  );
  const details = {
    title,
    location,
    notes: `${notes}\n${mark}`,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    timeZone: UK_ZONE,
  };
  const known = nearby.find((event) => event.notes?.includes(mark));
  await (known ? known.update(details) : calendar.createEvent(details));
}

/** Adds one day's viewings of one search to the phone's calendar, and says how it went. */
export async function addToCalendar(viewings: Viewing[]): Promise<void> {
  if (!(await Calendar.requestCalendarPermissions()).granted)
    return announce(calendarWords.denied, {
      action: { label: calendarWords.settings, onPress: openSettings },
    });
  const calendar = await ownCalendar();
  if (!calendar) return announceFailure(calendarWords.noCalendar);
  for (const viewing of viewings) await putInCalendar(calendar, viewing);
  announce(calendarWords.added(viewings.length));
}
