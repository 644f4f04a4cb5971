import { sentenceCase } from '../words';

/**
 * The features that people pick from, each with other ways in which agents write it.
 * Anything else that an agent types is still a feature, under its own tidied name.
 */
const SPELLINGS = {
  garden: ['rear garden', 'back garden', 'front garden', 'gardens', 'lawn'],
  'shared garden': ['communal garden', 'communal gardens', 'shared gardens'],
  balcony: ['balconies'],
  terrace: ['roof terrace', 'patio', 'courtyard'],
  parking: ['off street parking', 'parking space', 'car parking', 'driveway', 'permit parking'],
  garage: [],
  'bike storage': ['bike store', 'bicycle storage', 'cycle storage', 'cycle store', 'bike shed'],
  'pets allowed': ['pets', 'pet friendly', 'pets considered', 'pets welcome', 'pets ok'],
  'bills included': ['all bills included', 'bills inc', 'bills incl', 'including bills'],
  'students welcome': ['students', 'student friendly', 'students allowed'],
  dishwasher: ['dish washer'],
  'washing machine': ['washer', 'washer dryer'],
  'en suite': ['ensuite', 'en suite bathroom', 'ensuite bathroom'],
  lift: ['elevator', 'lift access'],
  'step free': ['step free access', 'wheelchair access', 'wheelchair accessible', 'level access'],
  concierge: ['porter', '24 hour concierge', '24hr concierge'],
  gym: ['residents gym', 'on site gym', 'gymnasium'],
  'home office': ['study', 'office'],
  'fast broadband': ['broadband', 'fibre', 'fibre broadband', 'wifi', 'wi fi'],
  fireplace: ['open fire', 'wood burner', 'log burner'],
  'period features': ['period', 'period property', 'original features'],
  'new build': ['newly built', 'newbuild'],
  'wooden floors': ['wood floors', 'wooden flooring', 'wood flooring', 'hardwood floors'],
  'air conditioning': ['air con', 'aircon'],
} as const;

export type CommonFeature = keyof typeof SPELLINGS;
export const COMMON_FEATURES = Object.keys(SPELLINGS) as CommonFeature[];

const BY_SPELLING = new Map<string, string>(
  COMMON_FEATURES.flatMap((key) => [key, ...SPELLINGS[key]].map((spelling) => [spelling, key] as const)),
);

/** Words that flatter a feature without changing what it is. */
const FLATTERY =
  /^(?:(?:a|an|own|private|large|big|small|lovely|sunny|spacious|secure|allocated|integrated|landscaped|(?:south|north|east|west) facing) )+/;

/** One name for every way of writing a feature: "Garden", "garden " and "private garden" give "garden". */
export function featureKey(written: string): string {
  const tidy = written
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
  const bare = tidy.replace(FLATTERY, '');
  return BY_SPELLING.get(bare) ?? bare;
}

/** The distinct keys of a home's features, in order. */
export const featureKeys = (written: readonly string[]): string[] =>
  [...new Set(written.map(featureKey))].filter((key) => key !== '');

const HYPHENATED = new Map([
  ['en suite', 'en-suite'],
  ['step free', 'step-free'],
]);

/** A key as it reads inside a sentence. */
export const featureWords = (key: string): string => HYPHENATED.get(key) ?? key;

/** A key as it reads on a chip: "Pets allowed". */
export const featureLabel = (key: string): string => sentenceCase(featureWords(key));
