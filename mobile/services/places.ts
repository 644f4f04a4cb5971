import type { UseQueryResult } from '@tanstack/react-query';
import type { AnswerOf } from '#domain/endpoint';
import { type PlaceKind, placesApi } from '#domain/places/api';
import type { Bbox, Point } from '#domain/places/geo';
import { call, useRead } from './api';

/** Place data changes only when the server restarts. */
const LASTING = { staleTime: 600_000 };
const SUGGESTIONS = 6;
const LONGEST_QUERY = 200;

type Read<Name extends keyof typeof placesApi> = UseQueryResult<AnswerOf<(typeof placesApi)[Name]>>;

/** The city that a destination is probably in. */
export interface NearCity {
  name: string;
  id?: string;
  bbox?: Bbox;
}

export const usePlaceSuggestions = (typed: string, kind: PlaceKind, city?: NearCity): Read<'suggest'> =>
  useRead(
    placesApi.suggest,
    typed
      ? {
          query: {
            q: typed.slice(0, LONGEST_QUERY),
            kind,
            city: city?.name,
            cityId: city?.id,
            limit: SUGGESTIONS,
          },
        }
      : null,
    { ...LASTING, keepPrevious: typed !== '' },
  );

/** Null outside Great Britain. */
export const areaOfPin = async (pin: Point): Promise<string | null> =>
  (await call(placesApi.pin, { query: pin })).area;

/** Pass null until a whole postcode has been typed. */
export const usePostcodeLookup = (postcode: string | null | undefined): Read<'postcode'> =>
  useRead(placesApi.postcode, postcode ? { query: { postcode } } : null, LASTING);

export const useCredits = (): Read<'credits'> => useRead(placesApi.credits, {}, LASTING);
