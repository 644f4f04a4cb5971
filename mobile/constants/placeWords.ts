import type { PlaceKind, PlaceType } from '#domain/places/api';
import type { IconName } from '@/components/ui/Icon';

export const placeWords = {
  placeholder: { city: 'Town or city', destination: 'Postcode, station or place' } satisfies Record<
    PlaceKind,
    string
  >,
  suggestions: 'Suggestions',
  searching: 'Looking for places…',
  offline: 'Suggestions need a connection.',
  failed: "We couldn't load suggestions.",
  retry: 'Try again',
  clear: (label: string): string => `Clear ${label.toLowerCase()}`,
  approximate: 'Approximate',
  approximateHint: 'Placed only roughly. Drop a pin for better estimates.',
  dropPin: 'Drop a pin instead',
  movePin: 'Adjust on the map',
  closeMap: 'Close the map',
  pinOutside: 'That pin is outside England, Wales and Scotland.',
  pinNear: (area: string): string => `Pin near ${area}`,
} as const;

export const placeIcons: Record<PlaceType, IconName> = {
  town: 'map',
  neighbourhood: 'map-pin',
  postcode: 'mail',
  district: 'mail',
  station: 'navigation',
  university: 'book-open',
  school: 'book',
  hospital: 'plus-square',
  park: 'sun',
  landmark: 'flag',
};

export const creditWords = {
  title: 'Credits',
  subtitle: 'Where the places come from',
  intro:
    'Places, distances and outlines are worked out on our own server from the sources below. What you type is sent to none of them.',
  source: 'Visit the source',
  sourceOf: (title: string): string => `Visit the source: ${title}`,
} as const;
