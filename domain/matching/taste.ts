import { z } from 'zod';
import { HOME_TYPES, type Home } from '../listings/home';
import { formatPounds } from '../money';
import { countOf } from '../words';
import { featureKeys, featureWords } from './features';

/** personalFit is counted in thousandths. */
export const FULL_FIT = 1000;
export const NEUTRAL_FIT = FULL_FIT / 2;

/** personalFit stays neutral until a person has this many interactions. */
export const MIN_INTERACTIONS = 5;
export const INTERACTION_KINDS = ['view', 'shortlist', 'hide', 'rate'] as const;
/** A latest rating of this or more is a like. */
export const LIKED_STARS = 4;
/** A latest rating of this or less cancels a like. */
export const UNLIKED_STARS = 2;

/** Where each rent band starts. Bands let a taste for the middle be learned. */
const RENT_BANDS = [
  0, 400, 500, 600, 700, 800, 900, 1000, 1100, 1200, 1300, 1400, 1500, 1600, 1700, 1800, 1900, 2000, 2200,
  2400, 2600, 2800, 3000, 3500, 4000, 5000, 7000,
];
const MOST_BEDROOMS = 6;

/** A home has one value on each of these scales, numbered from 0. */
export const SCALE_SIZES = {
  type: HOME_TYPES.length,
  furnished: 2,
  bedrooms: MOST_BEDROOMS + 1,
  rent: RENT_BANDS.length,
} as const;
export type Scale = keyof typeof SCALE_SIZES;
export const SCALES = Object.keys(SCALE_SIZES) as Scale[];

export function rentBand(rent: number): number {
  let band = RENT_BANDS.length - 1;
  while (RENT_BANDS[band] > rent) band--;
  return band;
}

export const bedroomBand = (bedrooms: number): number => Math.min(bedrooms, MOST_BEDROOMS);

export type Traits = Record<Scale, number> & { features: string[] };
export type TraitSource = Pick<Home, 'type' | 'furnished' | 'bedrooms' | 'rentPcm' | 'features'>;

export const traitsOf = (home: TraitSource): Traits => ({
  type: HOME_TYPES.indexOf(home.type),
  furnished: Number(home.furnished),
  bedrooms: bedroomBand(home.bedrooms),
  rent: rentBand(home.rentPcm),
  features: featureKeys(home.features),
});

export const MAX_WEIGHTED_FEATURES = 10;

const weight = z.int().min(-FULL_FIT).max(FULL_FIT);
const weightsOn = (scale: Scale): z.ZodArray<typeof weight> => z.array(weight).length(SCALE_SIZES[scale]);

/** One weight vector, in thousandths. A home's personalFit is `base` plus the weights of its traits. */
export const tasteSchema = z.object({
  base: weight,
  type: weightsOn('type'),
  furnished: weightsOn('furnished'),
  bedrooms: weightsOn('bedrooms'),
  rent: weightsOn('rent'),
  features: z.array(z.tuple([z.string(), weight])).max(MAX_WEIGHTED_FEATURES),
  /** False when it comes from hidden homes alone. */
  fromLikes: z.boolean(),
});
export type Taste = z.output<typeof tasteSchema>;

export const clampFit = (thousandths: number): number => Math.max(0, Math.min(FULL_FIT, thousandths));

/** personalFit in thousandths. */
export function personalFit(taste: Taste | null, home: TraitSource): number {
  if (!taste) return NEUTRAL_FIT;
  const traits = traitsOf(home);
  let sum = taste.base;
  for (const scale of SCALES) sum += taste[scale][traits[scale]];
  for (const [feature, points] of taste.features) if (traits.features.includes(feature)) sum += points;
  return clampFit(sum);
}

/** Weights smaller than this are too unsure to tell anyone about. */
const NOTABLE = 50;

export interface Leaning {
  label: string;
  weight: number;
  appliesTo(traits: Traits): boolean;
}

function rentLabel(from: number, to: number): string {
  const end = RENT_BANDS[to + 1];
  if (end === undefined) return `rent from ${formatPounds(RENT_BANDS[from])}`;
  if (from === 0) return `rent under ${formatPounds(end)}`;
  return `rent of ${formatPounds(RENT_BANDS[from])} to ${formatPounds(end)}`;
}

function bedroomsLabel(from: number, to: number): string {
  if (to === MOST_BEDROOMS) return `${from} or more bedrooms`;
  if (from === to) return from === 0 ? 'studio' : countOf(from, 'bedroom');
  return from === 0 ? `up to ${countOf(to, 'bedroom')}` : `${from} to ${to} bedrooms`;
}

const LABELS: Record<Scale, (from: number, to: number) => string> = {
  type: (value) => HOME_TYPES[value],
  furnished: (value) => (value ? 'furnished' : 'unfurnished'),
  bedrooms: bedroomsLabel,
  rent: rentLabel,
};

/** On an ordered scale, the run of values around the favourite. Of the types, the favourite and those avoided. */
function leaningsOn(scale: Scale, weights: number[]): Leaning[] {
  const run = (from: number, to: number, points: number): Leaning => ({
    label: LABELS[scale](from, to),
    weight: points,
    appliesTo: (traits) => traits[scale] >= from && traits[scale] <= to,
  });
  const peak = Math.max(...weights);
  // Passing on flats lifts rooms too, but someone who shortlists houses must not be told that they like rooms.
  if (scale === 'type')
    return weights.flatMap((points, value) =>
      points < 0 || points === peak ? [run(value, value, points)] : [],
    );
  let from = weights.indexOf(peak);
  let to = from;
  while (weights[from - 1] > peak / 2) from--;
  while (weights[to + 1] > peak / 2) to++;
  return [run(from, to, peak)];
}

/** What a taste seeks and avoids, strongest first. */
export function leaningsOf(taste: Taste): Leaning[] {
  const features = taste.features.map(([feature, points]): Leaning => ({
    label: featureWords(feature),
    weight: points,
    appliesTo: (traits) => traits.features.includes(feature),
  }));
  return [...SCALES.flatMap((scale) => leaningsOn(scale, taste[scale])), ...features]
    .filter((leaning) => Math.abs(leaning.weight) >= NOTABLE)
    .sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight));
}
