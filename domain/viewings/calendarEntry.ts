import { homeLabel } from '../listings/home';
import { exactUkTime } from '../time';
import { listOf } from '../words';
import { viewingEnd, type AgentViewing } from './viewing';

export interface CalendarEntry {
  title: string;
  location: string;
  notes: string;
  startsAt: string;
  endsAt: string;
}

/** How a viewing reads in a calendar, whether it gets there as a file or through the phone. */
export function calendarEntry({
  property,
  address,
  status,
  slot,
  attendees,
  note,
}: AgentViewing): CalendarEntry {
  const pending = status === 'pending';
  return {
    title: `${pending ? 'Viewing (not confirmed)' : 'Viewing'}: ${homeLabel(property)}`,
    location: address ?? `${property.area}, ${property.district}`,
    notes: [
      `${exactUkTime(slot)} UK time.${pending ? ' The agent has yet to confirm it.' : ''}`,
      attendees.length > 0 && `Going: ${listOf(attendees.map(({ displayName }) => displayName))}.`,
      note && `Note to the agent: ${note}`,
    ]
      .filter(Boolean)
      .join('\n'),
    startsAt: slot,
    endsAt: viewingEnd(slot),
  };
}
