import { formatPounds } from '#domain/money';
import type { FacilityCategory } from '#domain/places/facilities';
import { type Commuter, type Search, SEARCH_LIMITS, type TravelMode } from '#domain/searches/search';
import { countOf, grouped } from '#domain/words';
import type { IconName } from '@/components/ui/Icon';

export const modeWords: Record<TravelMode, { label: string; by: string }> = {
  transit: { label: 'Transit', by: 'by transit' },
  cycle: { label: 'Cycle', by: 'by bike' },
  walk: { label: 'Walk', by: 'on foot' },
  drive: { label: 'Drive', by: 'by car' },
};

export const facilityWords: Record<FacilityCategory, { label: string; icon: IconName }> = {
  school: { label: 'School', icon: 'book-open' },
  park: { label: 'Park', icon: 'sun' },
  hospital: { label: 'Hospital', icon: 'plus-square' },
  gym: { label: 'Gym', icon: 'activity' },
  supermarket: { label: 'Supermarket', icon: 'shopping-cart' },
  station: { label: 'Station', icon: 'navigation' },
};

export const facilityNotes = {
  unknown: (kind: FacilityCategory): string => `No ${kind} data here`,
  none: (kind: FacilityCategory): string => `No ${kind} nearby`,
};

export const typeWords: Record<Search['propertyType'], string> = {
  any: 'Any',
  flat: 'Flat',
  house: 'House',
  room: 'Room',
};

export const firstName = (name: string): string => name.trim().split(/\s+/)[0];

export const importanceWords = ['A little', 'A lot', 'Most'];

type Wanted = Pick<Search, 'rentMin' | 'rentMax' | 'bedroomsMin' | 'propertyType'>;

export const searchWords = {
  minutes: (minutes: number): string => `${minutes} min`,
  atLeast: (count: number): string => (count === 0 ? 'Any' : `${count}+`),
  budget: ({ rentMin, rentMax }: Wanted): string => `${formatPounds(rentMin)} to ${formatPounds(rentMax)}`,
  kind({ bedroomsMin, propertyType }: Wanted): string {
    if (propertyType === 'room') return 'Rooms';
    if (bedroomsMin > 0) return `${bedroomsMin}+ bed ${propertyType === 'any' ? 'home' : propertyType}s`;
    return propertyType === 'any' ? 'Any home' : `${typeWords[propertyType]}s`;
  },
  summary: (search: Wanted): string => `${searchWords.budget(search)} · ${searchWords.kind(search)}`,
  journey: ({
    destAddress,
    mode,
    maxMinutes,
  }: Pick<Commuter, 'destAddress' | 'mode' | 'maxMinutes'>): string =>
    `${destAddress}, up to ${maxMinutes} min ${modeWords[mode].by}`,
  homes: (count: number): string => countOf(count, 'home'),
  suitEveryone: (count: number): string => `${grouped(count)} within every commute limit`,
};

export const commuterWords = {
  name: 'Name',
  nameExample: 'Who travels, such as Ana',
  destination: 'Destination',
  mode: 'Travels by',
  limit: 'Longest journey',
  limitHint: (minutes: number): string =>
    `Homes a little over still show, ranked lower. Those over ${minutes} min are left out.`,
};

export const setupWords = {
  newTitle: 'New search',
  editTitle: 'Edit search',
  steps: {
    city: {
      title: 'Where do you want to live?',
      subtitle: 'We search the whole city at once, not one postcode at a time.',
    },
    home: {
      title: 'What can you spend?',
      subtitle: 'Rent is for the whole home, except for a room in a shared home.',
    },
    commutes: {
      title: 'Who needs to get where?',
      subtitle: 'Add everyone who travels, and we find the homes that are fair to all.',
    },
    nearby: {
      title: 'What do you want nearby?',
      subtitle: 'Homes that have more of these rank higher. None is ruled out.',
    },
    review: { title: 'Check your search', subtitle: 'You can change any of it later.' },
  },
  next: 'Next',
  previous: 'Previous',
  toReview: 'Review',
  showHomes: 'Show homes',
  save: 'Save changes',
  matching: (count: number): string => `${countOf(count, 'home matches', 'homes match')}`,
  noneListed: 'None is listed here yet. Save it to see the best areas',
  noneYet: 'Save it anyway, and we will show what to change',

  city: 'City or town',
  popular: ['London', 'Manchester', 'Edinburgh', 'Cardiff'],
  widen: 'Look further out',
  widenValue: (km: number): string => (km === 0 ? 'City only' : `${km} km beyond`),
  cityMap: 'The area that is searched',

  rentMin: 'Lowest rent',
  rentMax: 'Highest rent',
  rentHint: 'Pounds a month',
  bedrooms: 'Bedrooms',
  bedroomsHint: 'Any includes studios',
  type: 'Type of home',
  roomsHaveOne: 'A room counts as one bedroom, so no room will match.',
  moveIn: 'Move-in date',
  moveInHint: 'Optional. Leaves out homes not available by then.',
  clearMoveIn: "I'm flexible",
  flexible: 'Flexible move-in',
  moveInBy: (day: string): string => `Move in by ${day}`,

  addCommute: 'Add a commute',
  editCommute: 'Edit commute',
  keepCommute: 'Save commute',
  editCommuteOf: (name: string): string => `Edit ${name}'s commute`,
  removeCommuteOf: (name: string): string => `Remove ${name}'s commute`,
  theirs: (name: string): string => `Only ${name} can change this.`,
  commutesFull: `A search takes up to ${SEARCH_LIMITS.commuters} commuters.`,
  commutesOptional: 'Nobody commutes? Skip this step. People you invite can add their own.',

  repeat: (label: string): string => `Add a second ${label.toLowerCase()} distance`,
  remove: (label: string): string => `Remove ${label.toLowerCase()}`,
  importanceOf: (label: string): string => `${label} matters`,
  distanceOf: (label: string): string => `${label} within`,
  facilitiesFull: `A search takes up to ${SEARCH_LIMITS.facilityPrefs} facilities.`,
  coverage: {
    full: (): undefined => undefined,
    thin: (kind: string): string =>
      `Our ${kind} data here is thin. Where we know of none nearby, a home says so and earns nothing for it.`,
    none: (kind: string): string => `We have no ${kind} data here, so this won't affect scores.`,
  },

  sections: { city: 'City', home: 'Budget and home', commutes: 'Commutes', nearby: 'Nearby' },

  ownerOnly: 'Only the owner can edit this search',
  ownerOnlyAdvice: 'You can change your own commute on the Tribe screen.',
  archived: 'This search is archived',
  archivedAdvice: 'You can look through it, but not change it.',
};

export const startWords = {
  greeting: (name: string): string => `Hello, ${firstName(name)}`,
  tagline: 'Find the home that suits everyone',
  firstTitle: 'Create your first search',
  againTitle: 'Start a new search',
  firstMessage:
    'Tell us who commutes where and what you want nearby. We rank every home in the city, and say why.',
  newSearch: 'New search',
  join: 'Join with a code',
  yours: 'Your searches',
  archived: 'Archived',
  bestAreas: (city: string): string => `Where to look in ${city}`,
  allAreas: 'See all',
  allAreasLabel: 'See all areas',
  more: 'Show more searches',
  current: 'Current',
  joined: 'Joined',
  open: (city: string, summary: string): string => `Open ${city} search, ${summary}`,
  newMatches: (count: number): string =>
    `${countOf(count, 'new match', 'new matches')} since your last visit`,
  areas: 'Areas',
  shortlist: 'Shortlist',
  tribe: (members: number): string => (members > 1 ? `Tribe of ${members}` : 'Invite'),
  promises: [
    {
      icon: 'navigation',
      title: 'Fair to every commute',
      subtitle: 'Up to six people, each with their own limit',
    },
    { icon: 'map', title: 'The whole city at once', subtitle: "Including areas you haven't heard of yet" },
    { icon: 'lock', title: 'Decide together, in private', subtitle: 'Ratings stay inside your tribe' },
  ],
} as const;
