import { HOME_TYPES } from '#domain/listings/home';
import { COMMON_FEATURES } from '#domain/matching/features';
import type { Criteria, HomeFacts } from '#domain/matching/formula';
import { learnTaste, type Lesson } from '#domain/matching/learning';
import { traitsOf } from '#domain/matching/taste';
import { sift } from '../ranking/sift';
import { HomeStore } from '../ranking/store';
import { lessonFrom, surveyOffer } from '../ranking/tallies';
import { topOf } from '../ranking/top';
import { seededRandom, type Random } from './random';

const HOMES = 2000;
const ACTIONS = 20;
const SLIPS = 0.15;
const TOP = 20;
const FITTING = { min: 0.08, max: 0.12 };
const FEATURES = [...COMMON_FEATURES.slice(0, 16), 'sauna', 'river view', 'cellar', 'loft'];

const EVERYTHING: Criteria = {
  ...{
    bbox: [-1, 51, 1, 52],
    rentMin: 100,
    rentMax: 20_000,
    bedroomsMin: 0,
    propertyType: 'any',
    moveIn: null,
  },
  ...{ commuters: [], facilityPrefs: [], ignoredKinds: [] },
};

/** Homes at one point, so that only taste tells them apart. How common each feature is differs by market. */
function makeMarket(random: Random): HomeFacts[] {
  const shares = FEATURES.map(() => 0.08 + 0.5 * random.between(0, 1));
  return Array.from({ length: HOMES }, () => ({
    ...{ id: random.uuid(), lat: 51.5, lon: 0, area: 'Town', bathrooms: 1, availableFrom: '2027-01-01' },
    ...{ publishedAt: null, surroundings: { facilities: [], uncovered: [] } },
    type: random.pick(['flat', 'flat', 'flat', 'house', 'house', 'room'] as const),
    furnished: random.chance(0.5),
    bedrooms: random.pick([0, 1, 1, 2, 2, 2, 3, 3, 4, 5]),
    rentPcm: 10 * random.whole(70, 320),
    features: FEATURES.filter((_, i) => random.chance(shares[i])),
  }));
}

type Wish = (home: HomeFacts) => boolean;

/** Rent ranges start and end anywhere, not where the learner's bands do. */
function drawWishes(random: Random, count: number): Wish[] {
  const [type, furnished] = [random.pick(HOME_TYPES), random.chance(0.5)];
  const [fewest, cheapest] = [random.whole(0, 5), random.whole(700, 2800)];
  const [most, dearest] = [fewest + random.whole(0, 2), cheapest + random.whole(200, 1200)];
  const scales: Wish[] = [
    (home) => home.type === type,
    (home) => home.furnished === furnished,
    (home) => home.bedrooms >= fewest && home.bedrooms <= most,
    (home) => home.rentPcm >= cheapest && home.rentPcm <= dearest,
  ];
  const features = FEATURES.map(
    (feature): Wish =>
      (home) =>
        home.features.includes(feature),
  );
  const wishes = new Set<Wish>();
  while (wishes.size < count) wishes.add(random.pick(random.chance(0.5) ? scales : features));
  return [...wishes];
}

/** `half-fitting` shows a seeker homes of which half suit them; `random` shows them any. */
export type Browsing = 'half-fitting' | 'random';

/** The share of a seeker's top 20, leaving out the homes that they acted on, that fit their hidden taste. */
function simulateSeeker(
  random: Random,
  homes: HomeFacts[],
  store: HomeStore,
  traits: number,
  browsing: Browsing,
): number {
  let fitting: HomeFacts[];
  do {
    const wishes = drawWishes(random, traits);
    fitting = homes.filter((home) => wishes.every((wish) => wish(home)));
  } while (fitting.length < FITTING.min * HOMES || fitting.length > FITTING.max * HOMES);
  const fits = new Set(fitting.map(({ id }) => id));
  const others = homes.filter(({ id }) => !fits.has(id));

  const offer = surveyOffer(sift(store, EVERYTHING));
  const seen = new Set<HomeFacts>();
  while (seen.size < ACTIONS)
    seen.add(random.pick(browsing === 'random' ? homes : seen.size % 2 ? others : fitting));
  const acts = [...seen].map((home) => ({
    lesson: lessonFrom(traitsOf(home), offer),
    liked: random.chance(SLIPS) ? random.chance(0.5) : fits.has(home.id),
  }));
  const lessons = (liked: boolean): Lesson[] =>
    acts.filter((act) => act.liked === liked).map(({ lesson }) => lesson);
  const taste = learnTaste(lessons(true), lessons(false));
  const unseen = sift(
    store,
    EVERYTHING,
    [...seen].map(({ id }) => id),
  );
  return topOf(unseen, { sort: 'score', taste }, TOP).filter(({ id }) => fits.has(id)).length / TOP;
}

/** The mean share of fitting homes in the top 20, for tastes of one, two and three traits. */
export function simulateSeekers(seed: number, markets: number, browsing: Browsing): number[] {
  const random = seededRandom(seed);
  const SEEKERS_EACH = 5;
  const sums = [0, 0, 0];
  for (let market = 0; market < markets; market++) {
    const homes = makeMarket(random);
    const store = new HomeStore();
    for (const home of homes) store.put(home);
    for (let seeker = 0; seeker < 3 * SEEKERS_EACH; seeker++)
      sums[seeker % 3] += simulateSeeker(random, homes, store, 1 + (seeker % 3), browsing);
  }
  return sums.map((sum) => sum / (markets * SEEKERS_EACH));
}
