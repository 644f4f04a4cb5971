import { featureLabel } from '#domain/matching/features';
import type { ResultFiltersInput } from '#domain/matching/filters';
import { formatPounds } from '#domain/money';
import { homeWords } from '@/constants/homeWords';
import { filterWords } from '@/constants/resultWords';
import { typeWords } from '@/constants/searchWords';

interface AppliedFilter {
  label: string;
  /** The filters with this one taken off. */
  without: ResultFiltersInput;
}

export const featuresIn = ({ features }: ResultFiltersInput): string[] =>
  features ? features.split(',') : [];

export const withFeatures = (filters: ResultFiltersInput, keys: string[]): ResultFiltersInput => ({
  ...filters,
  features: keys.join() || undefined,
});

function bedroomsLabel({ bedroomsMin, bedroomsMax }: ResultFiltersInput): string | undefined {
  if (bedroomsMin === undefined) return undefined;
  if (bedroomsMax === 0) return filterWords.studio;
  return `${bedroomsMin}${bedroomsMax === undefined ? '+' : ''} bed`;
}

/** Each filter that is on, in words. */
export function appliedFilters(filters: ResultFiltersInput): AppliedFilter[] {
  const { area, withinLimits, rentMin, rentMax, bathroomsMin, type, furnished } = filters;
  const features = featuresIn(filters);
  const described: [string | false | undefined, ResultFiltersInput][] = [
    [area, { area: undefined }],
    [!!withinLimits && filterWords.withinLimits, { withinLimits: undefined }],
    [rentMin !== undefined && `From ${formatPounds(rentMin)}`, { rentMin: undefined }],
    [rentMax !== undefined && `Up to ${formatPounds(rentMax)}`, { rentMax: undefined }],
    [bedroomsLabel(filters), { bedroomsMin: undefined, bedroomsMax: undefined }],
    [bathroomsMin !== undefined && `${bathroomsMin}+ baths`, { bathroomsMin: undefined }],
    [type && typeWords[type], { type: undefined }],
    [furnished !== undefined && homeWords.furnishing(furnished === true), { furnished: undefined }],
  ];
  return [
    ...described.flatMap(([label, off]) => (label ? [{ label, without: { ...filters, ...off } }] : [])),
    ...features.map((key) => ({
      label: featureLabel(key),
      without: withFeatures(
        filters,
        features.filter((other) => other !== key),
      ),
    })),
  ];
}
