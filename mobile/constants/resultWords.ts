import type { ResultSort } from '#domain/matching/filters';
import { formatPounds } from '#domain/money';
import { countOf, grouped } from '#domain/words';

export const sortWords: Record<ResultSort, string> = {
  score: 'Best match',
  rent: 'Lowest rent',
  newest: 'Newest',
};

export const resultWords = {
  title: 'Results',
  noSearch: 'No search yet',
  noSearchAdvice: 'Set up a search and every home in the city appears here, best first.',
  view: 'Show as',
  list: 'List',
  map: 'Map',
  sort: 'Sort by',
  sortedBy: (sort: ResultSort): string => `Sort by: ${sortWords[sort]}`,
  menu: 'More for this search',
  menuTitle: 'This search',
  edit: 'Edit search',
  shortlistScreen: 'Shortlist',
  tribe: 'Tribe',
  viewings: 'Viewings',
  fresh: 'New',
  estimate: 'estimate',
  minutesOf: (name: string, minutes: number, limit: number): string =>
    `${name}: ${minutes} minutes, estimate, ${minutes > limit ? 'over' : 'within'} the limit of ${limit}`,

  shortlist: 'Shortlist',
  shortlisted: 'Shortlisted',
  hide: 'Hide',
  shortlistHome: (home: string): string => `Shortlist ${home}`,
  unlistHome: (home: string): string => `Take ${home} off the shortlist`,
  hideHome: (home: string): string => `Hide ${home}`,
  added: 'Added to the shortlist',
  alreadyAdded: 'Already on the shortlist',
  ruledOut: 'Moved to Ruled out',
  hidden: 'Hidden from this search',
  undo: 'Undo',
  updated: 'Show updated ranking',

  archived: 'This search is archived, so you can look but not change it.',
  conciergeView: "You see your client's results without anyone's personal taste.",
  noHomes: 'No homes match yet',
  noHomesAdvice: 'Here is what is holding them back.',
  noneFiltered: 'No homes pass these filters',
  noneFilteredAdvice: 'The filters narrow your search without changing it. Clear them to see every match.',
  end: "That's every match",

  mapLabel: 'Map of matching homes',
  cluster: (count: number): string => `${countOf(count, 'home')} here`,
  pin: (rent: number, score: number): string => `Home at ${formatPounds(rent)}, match score ${score}`,
  destination: (name: string): string => `${name}'s destination`,
  inView: (count: number): string => `${countOf(count, 'home')} in view`,
  showMore: 'Show more',
};

export const filterWords = {
  title: 'Filters',
  subtitle: 'These narrow the list. Your search stays as it is.',
  withinLimits: 'Everyone within their limit',
  withinLimitsHint: 'Leaves out homes where a commute runs over',
  rentMin: 'Rent from',
  rentMax: 'Rent up to',
  bedrooms: 'Bedrooms',
  bathrooms: 'Bathrooms',
  type: 'Type',
  furnishing: 'Furnishing',
  features: 'Must have',
  allFeatures: 'All features',
  area: 'Area',
  findArea: 'Find an area',
  noArea: 'No area of that name has homes in this search.',
  any: 'Any',
  studio: 'Studio',
  clear: 'Clear filters',
  reset: 'Clear',
  apply: (total?: number): string => (total === undefined ? 'Show homes' : `Show ${countOf(total, 'home')}`),
  remove: (label: string): string => `Remove filter: ${label}`,
};

export const variationWords = {
  title: 'Try a variation',
  subtitle: "Nothing is saved, and your client won't see it.",
  apply: 'Try it',
  active: "This is a variation. Your client's search is unchanged.",
  end: 'Back to their search',
  limitOf: (name: string): string => `${name}'s longest journey`,
};

export const hiddenWords = {
  title: 'Hidden homes',
  subtitle: 'Hidden for everyone in this search',
  by: (name: string): string => `Hidden by ${name}`,
  you: 'you',
  restore: 'Restore',
  restoreHome: (home: string): string => `Restore ${home}`,
  restored: 'Back in your results',
  empty: 'Nothing is hidden',
  emptyAdvice: 'Swipe a result to the left to hide it. You can bring it back from here.',
};

export const adviceWords = {
  title: 'Get more homes',
  subtitle: 'The smallest changes that help most',
  suggestions: 'Try one change',
  apply: 'Apply',
  applied: 'Search updated',
  theirs: 'Only they can change their commute',
  ownerOnly: "The search's owner can apply this",
  none: 'No single small change adds homes right now. New listings appear here as soon as they are published.',
  conflict: 'These commutes pull apart',
  funnel: 'Where the homes went',
  inBox: (city: string): string => `To rent in ${city}`,
  removed: (count: number): string => (count === 0 ? 'removes none' : `removes ${grouped(count)}`),
  left: (label: string, count: number): string => `${label}: ${countOf(count, 'home')} left`,
  noListings: (city: string): string =>
    `Nothing is listed in ${city} yet. Areas shows where to look when homes arrive.`,
  seeAreas: 'See the best areas',
  few: (count: number): string =>
    count === 0
      ? 'No home suits every commute'
      : `Only ${countOf(count, 'home suits', 'homes suit')} everyone`,
  seeHow: 'See what to change',
};

export const areaWords = {
  title: 'Areas',
  subtitle: (city: string): string => `Where to live in ${city}`,
  onMap: 'On the map',
  onMapNamed: (name: string): string => `Show ${name} on the map`,
  mapLabel: 'Map of the best areas',
  shaded: 'Everyone is within their limit',
  nowhere: "No place is within everyone's limit, so nothing is shaded. These areas come closest.",
  note: 'Best for the whole group first. Minutes are estimates from the middle of each area.',
  pin: (rank: number, name: string): string => `${rank}. ${name}`,
  median: (rent: number): string => `Median ${formatPounds(rent)} a month`,
  seeHomes: (count: number): string => `See ${countOf(count, 'home')}`,
  seeHomesIn: (count: number, name: string): string => `See ${countOf(count, 'home')} in ${name}`,
  noHomes: 'No matching homes here yet',
  empty: 'No areas to compare',
  emptyAdvice: 'We know of no neighbourhoods in this search. Try looking further out.',
};

export const tasteWords = {
  title: 'Your taste',
  subtitle: 'Learned from what you shortlist and hide',
  privacy:
    'Only you see this. It shapes your own ranking, in all your searches, and is worth up to 20 points of a score.',
  waiting: 'Still getting to know you',
  waitingAdvice: (needed: number): string =>
    needed > 0
      ? `Open, shortlist or hide ${countOf(needed, 'more home')} and your results start to lean your way.`
      : 'Shortlist or hide a home and your results start to lean your way.',
  liked: 'Liked',
  hidden: 'Hidden',
  signals: 'Actions',
  sought: 'You go for',
  avoided: 'You pass on',
  nothingApart: 'Nothing sets the homes you liked apart yet. A few more choices will show it.',
  strength: (label: string): string => `How strongly: ${label}`,
  reset: 'Reset my taste',
  resetPrompt: {
    title: 'Reset your taste?',
    message: 'Your ranking starts afresh. Shortlists, ratings and hidden homes stay as they are.',
    confirmLabel: 'Reset',
    danger: true,
  },
  wasReset: 'Your taste has been reset',
};
