import type { Home } from '#domain/listings/home';
import { homeTitle } from '#domain/listings/home';
import { countOf } from '#domain/words';

export const homeWords = {
  perMonth: 'a month',
  match: 'match',
  sample: 'Sample home',
  furnishing: (furnished: boolean): string => (furnished ? 'Furnished' : 'Unfurnished'),
  where: ({ area, district }: Pick<Home, 'area' | 'district'>): string => `${area}, ${district}`,
  summary: (home: Home): string =>
    [homeTitle(home), countOf(home.bathrooms, 'bath'), homeWords.furnishing(home.furnished)].join(' · '),
  score: (score: number): string => `Match score ${score} out of 100`,
};
