import type { TravelMode } from '#domain/searches/search';
import {
  exactUkClock,
  exactUkTime,
  formatDay,
  formatUkTime,
  localClock,
  ukDay,
  ukMidnight,
} from '#domain/time';
import { VIEWING_LIMITS, VIEWING_MINUTES, type ViewingStatus } from '#domain/viewings/viewing';
import { countOf, listOf } from '#domain/words';
import { modeWords } from './searchWords';

export const viewingStatusWords: Record<ViewingStatus, string> = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  declined: 'Declined',
  cancelled: 'Cancelled',
  done: 'Done',
};

function withLocal(ukText: string, instant: string): string {
  const local = localClock(instant);
  return local ? `${ukText} UK (${local} your time)` : ukText;
}

/** Times are the UK's, with the device's beside them when that differs. */
export const timeWords = {
  clock: (instant: string): string => withLocal(exactUkClock(instant), instant),
  full: (instant: string): string => withLocal(exactUkTime(instant), instant),
  local: (clock: string): string => `That is ${clock} your time`,
  shortDay: (day: string): string => formatUkTime(ukMidnight(day)).split(',')[0],
  day: (label: string): string => `${label}: date`,
  clockField: (label: string): string => `${label}: UK time`,
  missing: 'Choose a date and a time',
  skipped: "The clocks go forward that night, so this time doesn't exist",
  repeated: 'The clocks go back that night, so this time comes twice',
};

export const viewingWords = {
  title: 'Viewings',
  ukTime: 'Times are UK time',
  none: 'No viewings yet',
  noneAdvice: 'Open a home and choose Book viewing.',
  nothingComing: 'Nothing is coming up.',
  openShortlist: 'Open the shortlist',
  earlier: 'Earlier',
  showMore: 'Show more',
  or: (time: string): string => `or ${time}`,
  taken: (time: string): string => `${time} has gone to someone else`,
  agentsReason: "The agent's reason",
  going: (names: string[], past: boolean): string =>
    names.length > 0 ? `${past ? 'Went' : 'Going'}: ${listOf(names)}` : 'Nobody named',
  addressLater: 'The address comes with the confirmation',
  note: (text: string): string => `“${text}”`,
  travel: (minutes: number, mode: TravelMode): string => `${minutes} min ${modeWords[mode].by} (estimate)`,
  tooTight: 'Not enough time to get there',
  whoGoes: "Who's going",
  concierge: (name: string): string => `${name} (concierge)`,
  whoGoesHint: 'The agent sees these names.',
  save: 'Save',
  cancel: 'Cancel viewing',
  cancelPrompt: {
    title: 'Cancel this viewing?',
    message: 'Everyone involved is told.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    danger: true,
  },
  markDone: 'Mark as done',
  askAgain: 'Ask for another time',
  ratePrompt: 'How was the viewing?',
  rateAdvice: (home: string): string =>
    `${home}. Rate it while it's fresh. Your rating after a viewing replaces the one before in the average.`,
  rate: 'Rate it now',
};

export const calendarWords = {
  addDay: (day: string): string => `Add ${day} to calendar`,
  added: (count: number): string => `${countOf(count, 'viewing')} added to your calendar`,
  downloaded: 'Open the downloaded file to add it to your calendar',
  denied: 'Allow calendar access in Settings to add viewings',
  settings: 'Settings',
  noCalendar: 'This phone has no calendar that can be added to',
};

export const bookingWords = {
  title: 'Book viewing',
  how: 'How to choose a time',
  offered: "Agent's slots",
  propose: 'Propose times',
  noSlots: "The agent hasn't offered any slots, so propose your own.",
  proposeAdvice: `Give up to ${VIEWING_LIMITS.proposedTimes} times and the agent confirms one. A viewing takes about ${VIEWING_MINUTES} minutes.`,
  when: 'When',
  day: 'Day',
  slot: (day: string): string => `UK time on ${day}`,
  chooseSlot: 'Choose a slot',
  choice: (index: number): string => `Choice ${index + 1}`,
  removeChoice: (index: number): string => `Remove choice ${index + 1}`,
  addChoice: 'Add another time',
  note: 'Note to the agent (optional)',
  send: 'Request viewing',
  sent: 'Viewing requested',
  notSent: 'Not sent yet. Check the details above.',
  waiting: "We'll tell your tribe when the agent answers.",
  bookAnother: 'Book another viewing',
  seeAll: 'See all viewings',
  gone: 'No longer available',
  goneAdvice: "This home can't be viewed any more.",
};

export const inboxWords = {
  overlaps: (time: string): string => `${time} overlaps a confirmed viewing of this home.`,
  trays: { pending: 'Requests', confirmed: 'Booked', past: 'Past', offers: 'Offers' },
  show: 'Show',
  subtitle: 'Requests and offers for your homes',
  empty: {
    pending: {
      title: 'No requests waiting',
      message: 'Offer viewing slots on a listing to make booking easier.',
    },
    confirmed: { title: 'Nothing booked', message: 'Viewings that you confirm appear here.' },
    past: { title: 'No past viewings', message: 'Finished, declined and cancelled viewings appear here.' },
  },
  from: (name: string): string => `From ${name}`,
  recordAnswer: "You found this home elsewhere, so record its agent's answer.",
  confirm: (time: string): string => `Confirm ${time}`,
  confirmed: 'Viewing confirmed',
  decline: 'Decline',
  declineTitle: 'Decline this viewing',
  declineHint: 'The tribe reads this. Say when would suit, if you can.',
  declineSend: 'Decline viewing',
  reason: 'Reason',
  offersWaiting: (count: number): string => `${countOf(count, 'offer')} to answer`,
  showOffers: 'See offers',
};

export const slotWords = {
  title: 'Viewing slots',
  offerTitle: 'Offer slots',
  advice: `Seekers pick one and you confirm it. Each lasts ${VIEWING_MINUTES} minutes.`,
  first: 'First slot',
  count: 'Slots in a row',
  offer: (count: number): string => `Offer ${countOf(count, 'slot')}`,
  offered: 'Slots offered',
  none: 'No slots yet',
  noneAdvice: 'Until you offer some, seekers propose their own times.',
  booked: (clock: string): string => `${clock} booked`,
  remove: (time: string): string => `Remove ${time}`,
};

export const reportWords = {
  write: 'Write report',
  edit: 'Edit report',
  title: 'Viewing report',
  by: (name: string): string => `Report from ${name}`,
  outside: "It doesn't count towards the average.",
  privacy: 'Only the tribe and you see this. The agent never does.',
  text: 'What you found',
  hint: 'Light, noise, damp, storage, the street, and what the agent said.',
  photos: 'Photos',
  post: 'Post report',
  posted: 'Report posted',
};

export const dayWords = {
  title: 'Viewing day',
  chooseTitle: 'Choose a date and homes',
  chooseAdvice: `Up to ${VIEWING_LIMITS.homesInDay} from the shortlist.`,
  search: 'Search',
  searchName: (city: string, index: number): string => `${index + 1}. ${city}`,
  none: 'Nothing to view yet',
  noneAdvice: "Propose homes from the client's results. Available homes on the shortlist appear here.",
  homes: 'Homes',
  homeHint(slots: string[], day: string | null, status: ViewingStatus | null): string {
    const thatDay = slots.filter((slot) => ukDay(slot) === day).length;
    const otherwise =
      slots.length > 0
        ? `No slots that day. The first is on ${timeWords.shortDay(ukDay(slots[0]))}`
        : 'No slots offered';
    const seen = status === 'done' ? ' · Already viewed' : status === 'confirmed' ? ' · Already booked' : '';
    return (thatDay > 0 ? `${countOf(thatDay, 'slot')} that day` : otherwise) + seen;
  },
  alreadyAsked: 'Already requested',
  date: 'Date',
  from: 'Start (UK time)',
  until: 'Finish by (UK time)',
  mode: 'Travelling',
  chooseHome: 'Choose at least one home',
  chooseAttendee: 'Choose who is going',
  tooMany: `Choose up to ${VIEWING_LIMITS.homesInDay} homes`,
  badHours: 'Choose a finish at least half an hour after the start, and in the future',
  plan: 'Plan the day',
  chooseAgain: 'Choose again',
  summary: (homes: number, minutes: number): string =>
    minutes === 0
      ? countOf(homes, 'home')
      : `${countOf(homes, 'home')}, with an estimated ${minutes} min of travel`,
  offeredSlot: "Agent's slot",
  proposedTime: 'Proposed time',
  change: (home: string): string => `Change the time for ${home}`,
  changeTime: 'UK time',
  clash: (client: string, time: string): string => `Clashes with ${client} at ${time}`,
  leftOut: (count: number): string => `${countOf(count, 'home')} didn't fit`,
  leftOutAdvice: (homes: string[]): string =>
    `${listOf(homes)}. The agent's free slots or your hours leave no room. Change the hours or the date.`,
  diary: 'Already in the diary',
  diaryAdvice: 'The plan works around these.',
  request: (count: number): string => `Request ${countOf(count, 'viewing')}`,
  requested: (count: number): string => `${countOf(count, 'viewing')} requested`,
  clashPrompt: {
    title: 'Some times clash',
    message: 'One person could not get to all of these.',
    confirmLabel: 'Request anyway',
  },
};

export const diaryWords = {
  title: 'Diary',
  subtitle: "All your clients' viewings and due dates",
  span: (from: string, to: string): string => `${formatDay(from).replace(/ \d+$/, '')} to ${formatDay(to)}`,
  earlier: 'Earlier',
  later: 'Later',
  today: 'Today',
  backToToday: 'Back to today',
  overdue: 'Overdue',
  due: (client: string, day: string): string => `${client} · due ${formatDay(day)}`,
  none: 'Nothing in these two weeks',
  noneAdvice: "Plan a viewing day from a client's page. Move-in dates appear here too.",
  where: (home: string, detail: string): string => `${home} · ${detail}`,
  clash: 'Clash',
  local: (clock: string): string => `${clock} your time`,
  youGo: "You're going",
  reportDue: 'Report to write',
};
