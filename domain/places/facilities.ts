import { z } from 'zod';

export const FACILITY_CATEGORIES = ['school', 'park', 'hospital', 'gym', 'supermarket', 'station'] as const;
export const facilityCategorySchema = z.enum(FACILITY_CATEGORIES, 'Choose a kind of facility');
export type FacilityCategory = (typeof FACILITY_CATEGORIES)[number];

export const MAX_FACILITY_DISTANCE_M = 10_000;

export const DEFAULT_FACILITY_DISTANCE_M: Record<FacilityCategory, number> = {
  supermarket: 600,
  park: 800,
  station: 800,
  school: 1000,
  gym: 1000,
  hospital: 3000,
};

export const nearbyFacilitySchema = z.object({
  category: facilityCategorySchema,
  name: z.string(),
  /** Whole metres; to its edge for a park whose shape or radius is known. */
  distanceM: z.number(),
});
export type NearbyFacility = z.output<typeof nearbyFacilitySchema>;

/** What is around a point. */
export interface Surroundings {
  /** The nearest known facility of each kind that has one within `MAX_FACILITY_DISTANCE_M`. */
  facilities: NearbyFacility[];
  /** Kinds whose data does not cover this point, so that a nearer one may exist unknown to us. */
  uncovered: FacilityCategory[];
}

/** "300 m", "1.2 km". */
export const formatDistance = (metres: number): string =>
  metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`;
