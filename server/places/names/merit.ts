import type { PlaceType } from '#domain/places/api';
import type { PlaceRecord } from '../records';

const USUAL_SIZE: Partial<Record<PlaceType, number>> = {
  university: 30_000,
  neighbourhood: 10_000,
  station: 8000,
  hospital: 4000,
  landmark: 4000,
  park: 2000,
  school: 500,
};
const MINOR_SIZE = 200;

/** A place's population, or what it counts as without one, for ordering and for telling namesakes apart. */
export const sizeOf = (place: PlaceRecord): number =>
  place.population ?? (place.minor ? MINOR_SIZE : (USUAL_SIZE[place.type] ?? MINOR_SIZE));

/** How likely a place is to be the one meant, in powers of ten of its size. */
export const meritOf = (place: PlaceRecord): number => Math.log10(sizeOf(place));

/** Enough for any place in the search's city to beat a namesake elsewhere. */
export const FAVOURED_BONUS = 5;

const DOMINANCE = 10;

/** The place that bare text may be taken for: the only one, or one ten times the size of each namesake. */
export const dominant = (namesakes: PlaceRecord[]): PlaceRecord | undefined =>
  namesakes.find((place) =>
    namesakes.every((other) => other === place || sizeOf(place) >= DOMINANCE * sizeOf(other)),
  );
