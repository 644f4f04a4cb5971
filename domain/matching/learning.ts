import {
  MAX_WEIGHTED_FEATURES,
  NEUTRAL_FIT,
  SCALE_SIZES,
  SCALES,
  type Scale,
  type Taste,
  type Traits,
} from './taste';

/** How many of the homes on offer had each trait. The home that was acted on is counted among them. */
export type OnOffer = Record<Scale, number[]> & { homes: number; features: [string, number][] };

/** A home, and what it was picked from, as they were when the person acted. */
export interface Lesson {
  traits: Traits;
  offer: OnOffer;
}

/** A lesson as one scale or feature sees it. `below[v]` is the share of the offer with a value under `v`. */
interface Choice {
  liked: boolean;
  value: number;
  below: number[];
}

/**
 * Ways of caring about a trait: the share of likes and of hides that it decides, and how common such people are.
 * The rest of their choices look like draws from the offer, which is what forgives a slip of the thumb.
 */
const ATTITUDES = [
  { likes: 0.85, hides: 0.8, prior: 0.25 },
  { likes: 0.85, hides: 0.15, prior: 0.45 },
  { likes: 0.45, hides: 0.15, prior: 0.15 },
  { likes: 0.2, hides: 0.05, prior: 0.1 },
  { likes: 0.4, hides: 0.8, prior: 0.05 },
];

/** The odds, before any evidence, that a person cares about a scale, wants a feature, or avoids one. */
const ODDS = { scale: 0.3, wanted: 0.06, avoided: 0.01 };

/** Evidence weaker than this moves personalFit by less than its full range. */
const FULL_EVIDENCE = 0.6;

/** A guess that the person wants a value from `from` to `to`, or with `outside`, any other. */
interface Guess {
  from: number;
  to: number;
  outside?: boolean;
  odds: number;
}

const wants = ({ from, to, outside }: Guess, value: number): boolean =>
  (value >= from && value <= to) !== Boolean(outside);

function shareWanted({ from, to, outside }: Guess, below: number[]): number {
  const inside = below[to + 1] - below[from];
  return outside ? 1 - inside : inside;
}

/** Few people seek out what nearly every home has, so such a guess needs more evidence. */
const choosiness = (share: number): number => Math.min(1, 2 * (1 - share));

/** The log of how much likelier the choices are under a guess than if they were draws from the offer. */
function evidenceFor(guess: Guess, attitude: (typeof ATTITUDES)[number], choices: Choice[]): number {
  let log = 0;
  let product = 1;
  for (const { liked, value, below } of choices) {
    const wanted = shareWanted(guess, below);
    const decided = liked ? attitude.likes : attitude.hides;
    const share = liked ? wanted : 1 - wanted;
    // An offer that left no choice says nothing either way.
    if (share < 1e-9) continue;
    product *= 1 - decided + (wants(guess, value) === liked ? decided / share : 0);
    if (product > 1e100 || product < 1e-100) [log, product] = [log + Math.log(product), 1];
  }
  return log + Math.log(product);
}

/**
 * Weighs every guess against not caring, by Bayes' rule, and gives each value its expected appeal.
 * An average home on offer scores 0, so a trait that all of them have earns nothing.
 */
function appealOf(size: number, guesses: Guess[], choices: Choice[]): number[] {
  const appeal = new Array<number>(size).fill(0);
  const usual = Array.from(
    { length: size + 1 },
    (_, value) => choices.reduce((sum, { below }) => sum + below[value], 0) / choices.length,
  );
  const tried = guesses
    .filter((guess) => Math.abs(shareWanted(guess, usual) - 0.5) < 0.5 - 1e-9)
    .flatMap((guess) =>
      ATTITUDES.map((attitude) => ({
        guess,
        strength: Math.max(attitude.likes, attitude.hides),
        log:
          Math.log(guess.odds * attitude.prior * choosiness(shareWanted(guess, usual))) +
          evidenceFor(guess, attitude, choices),
      })),
    );
  const highest = Math.max(0, ...tried.map(({ log }) => log));
  const total = tried.reduce((sum, { log }) => sum + Math.exp(log - highest), Math.exp(-highest));
  for (const { guess, strength, log } of tried) {
    const belief = (strength * Math.exp(log - highest)) / total;
    const share = shareWanted(guess, usual);
    for (let value = 0; value < size; value++)
      appeal[value] += belief * (Number(wants(guess, value)) - share);
  }
  return appeal;
}

/** Any one type or all but one; on the other scales, any run of the values that were on offer. */
function guessesOn(scale: Scale, lessons: Lesson[]): Guess[] {
  const size = SCALE_SIZES[scale];
  const offered = [...Array(size).keys()].filter((value) =>
    lessons.some(({ offer }) => offer[scale][value] > 0),
  );
  const runs =
    scale === 'type'
      ? offered.flatMap((value) => [false, true].map((outside) => ({ from: value, to: value, outside })))
      : offered.flatMap((from, i) =>
          // A run that reaches the end of the offer carries on beyond it.
          offered
            .slice(i)
            .map((to) => ({ from: i === 0 ? 0 : from, to: to === offered.at(-1) ? size - 1 : to })),
        );
  return runs.map((run) => ({ ...run, odds: ODDS.scale / runs.length }));
}

function sharesBelow(counts: number[], homes: number): number[] {
  let sum = 0;
  return [0, ...counts.map((count) => (sum += count) / homes)];
}

const FEATURE_GUESSES: Guess[] = [
  { from: 1, to: 1, odds: ODDS.wanted },
  { from: 0, to: 0, odds: ODDS.avoided },
];

/** Folds likes and hides into one weight vector. Null when there are none. */
export function learnTaste(likes: Lesson[], hides: Lesson[]): Taste | null {
  const lessons = [...likes, ...hides];
  if (lessons.length === 0) return null;
  const choices = (see: (lesson: Lesson, i: number) => Omit<Choice, 'liked'>): Choice[] =>
    lessons.map((lesson, i) => ({ liked: i < likes.length, ...see(lesson, i) }));

  const scales = SCALES.map((scale) =>
    appealOf(
      SCALE_SIZES[scale],
      guessesOn(scale, lessons),
      choices(({ traits, offer }) => ({
        value: traits[scale],
        below: sharesBelow(offer[scale], offer.homes),
      })),
    ),
  );
  const counts = lessons.map(({ offer }) => new Map(offer.features));
  const features = [...new Set(lessons.flatMap(({ traits }) => traits.features))]
    .sort()
    .map((feature) => {
      const seen = choices(({ traits, offer }, i) => ({
        value: Number(traits.features.includes(feature)),
        below: [0, 1 - (counts[i].get(feature) ?? 0) / offer.homes, 1],
      }));
      const [lacks, has] = appealOf(2, FEATURE_GUESSES, seen);
      return { feature, lacks, has };
    })
    .sort((a, b) => Math.abs(b.has - b.lacks) - Math.abs(a.has - a.lacks))
    .slice(0, MAX_WEIGHTED_FEATURES);

  // Scaled so that the best and worst possible homes stay inside 0 to 1, where clamping can't tie them.
  const appeals = [...scales, ...features.map(({ lacks, has }) => [lacks, has])];
  const reach = (sign: number): number =>
    appeals.reduce((sum, appeal) => sum + Math.max(...appeal.map((one) => sign * one)), 0);
  const unit = NEUTRAL_FIT / Math.max(reach(1), reach(-1), FULL_EVIDENCE);
  const points = (appeal: number): number => Math.round(appeal * unit) || 0;
  const [type, furnished, bedrooms, rent] = scales.map((appeal) => appeal.map(points));
  return {
    base: NEUTRAL_FIT + points(features.reduce((sum, { lacks }) => sum + lacks, 0)),
    ...{ type, furnished, bedrooms, rent },
    features: features
      .map(({ feature, lacks, has }): [string, number] => [feature, points(has - lacks)])
      .filter(([, weight]) => weight !== 0),
    fromLikes: likes.length > 0,
  };
}
