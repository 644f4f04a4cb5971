import type { FacilityCategory } from '#domain/places/facilities';
import type { Tags } from './elements';

/** The first of these that an element has decides its kind. */
const KINDS: [key: string, value: string, category: FacilityCategory, also?: (tags: Tags) => boolean][] = [
  ['amenity', 'school', 'school'],
  ['amenity', 'hospital', 'hospital'],
  ['healthcare', 'hospital', 'hospital'],
  ['shop', 'supermarket', 'supermarket'],
  ['leisure', 'fitness_centre', 'gym'],
  ['amenity', 'gym', 'gym'],
  ['leisure', 'sports_centre', 'gym', ({ sport = '' }) => /\b(fitness|gym)\b/.test(sport)],
  ['leisure', 'park', 'park', isPublic],
  ['leisure', 'common', 'park', isPublic],
  ['railway', 'station', 'station', carriesCommuters],
  ['railway', 'halt', 'station', carriesCommuters],
  ['railway', 'tram_stop', 'station', carriesCommuters],
];

function isPublic({ access }: Tags): boolean {
  return access !== 'private' && access !== 'no';
}

function carriesCommuters(tags: Tags): boolean {
  const { station = '', usage = '' } = tags;
  return (
    !['miniature', 'disused', 'preserved'].includes(station) &&
    !['tourism', 'leisure'].includes(usage) &&
    tags['railway:preserved'] !== 'yes'
  );
}

export const FACILITY_VALUES: ReadonlySet<string> = new Set(KINDS.map(([, value]) => value));

export function categoryOf(tags: Tags | null): FacilityCategory | undefined {
  if (!tags || tags.disused === 'yes' || tags.abandoned === 'yes') return undefined;
  return KINDS.find(([key, value, , also]) => tags[key] === value && (also?.(tags) ?? true))?.[2];
}

export const nameOf = (tags: Tags | null): string => tags?.name ?? tags?.['name:en'] ?? tags?.brand ?? '';
