import type { Control, UseFormReturn } from 'react-hook-form';
import type { Search, SearchInput } from '#domain/searches/search';

export type SearchForm = UseFormReturn<SearchInput>;
export type SearchControl = Control<SearchInput>;

export const BLANK_SEARCH: SearchInput = {
  city: '',
  widenKm: 0,
  rentMin: 500,
  rentMax: 2500,
  bedroomsMin: 0,
  propertyType: 'any',
  moveIn: null,
  commuters: [],
  facilityPrefs: [],
};

/** A saved search as its form holds it. */
export function inputOf({
  city,
  placeId,
  widenKm,
  rentMin,
  rentMax,
  bedroomsMin,
  propertyType,
  moveIn,
  commuters,
  facilityPrefs,
}: Search): SearchInput {
  const wanted = {
    city,
    placeId,
    widenKm,
    rentMin,
    rentMax,
    bedroomsMin,
    propertyType,
    moveIn,
    facilityPrefs,
  };
  return { ...wanted, commuters: commuters.map(({ userId, ...commuter }) => commuter) };
}
