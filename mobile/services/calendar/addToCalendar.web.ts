import { fillPath } from '#domain/endpoint';
import { ukDay } from '#domain/time';
import { viewingsApi } from '#domain/viewings/api';
import type { Viewing } from '#domain/viewings/viewing';
import { announce } from '@/components/ui/toasts';
import { calendarWords } from '@/constants/viewingWords';
import { openPrivateFile } from '../documents/openPrivateFile';

export async function addToCalendar([{ searchId, slot }]: Viewing[]): Promise<void> {
  const day = ukDay(slot);
  await openPrivateFile(
    `${fillPath(viewingsApi.calendar.path, { id: searchId })}?day=${day}`,
    `viewings-${day}.ics`,
  );
  announce(calendarWords.downloaded);
}
