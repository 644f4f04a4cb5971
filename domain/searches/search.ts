import { z } from 'zod';
import { daySchema, idSchema, instantSchema, requiredText, wholeNumber } from '../fields';
import { HOME_TYPES } from '../listings/home';
import { facilityCategorySchema, MAX_FACILITY_DISTANCE_M } from '../places/facilities';
import { bboxSchema, latSchema, lonSchema } from '../places/geo';

export const SEARCH_LIMITS = {
  rent: { min: 100, max: 20_000 },
  minutes: { min: 5, max: 120 },
  distanceM: { min: 100, max: MAX_FACILITY_DISTANCE_M },
  commuters: 6,
  facilityPrefs: 8,
  bedrooms: 10,
  widenKm: 50,
} as const;

export const TRAVEL_MODES = ['transit', 'cycle', 'walk', 'drive'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const WANTED_TYPES = ['any', ...HOME_TYPES] as const;

const { rent, minutes, distanceM } = SEARCH_LIMITS;

export const commuterInputSchema = z.object({
  /** When editing, keeps an existing commuter. */
  id: idSchema.optional(),
  label: requiredText('a name', 40),
  destAddress: requiredText('a destination', 200),
  destLat: latSchema.optional(),
  destLon: lonSchema.optional(),
  /** With a point: it is known only to district level. */
  approximate: z.boolean().optional(),
  mode: z.enum(TRAVEL_MODES, 'Choose transit, cycle, walk or drive'),
  maxMinutes: wholeNumber('Minutes', minutes.min, minutes.max),
});
export type CommuterInput = z.output<typeof commuterInputSchema>;

export const commuterSchema = z.object({
  id: idSchema,
  /** The member whose commute this is, once claimed. */
  userId: idSchema.nullable(),
  label: z.string(),
  destAddress: z.string(),
  destLat: z.number(),
  destLon: z.number(),
  approximate: z.boolean(),
  mode: z.enum(TRAVEL_MODES),
  maxMinutes: z.number(),
});
export type Commuter = z.output<typeof commuterSchema>;

const facilityPrefInputSchema = z.object({
  category: facilityCategorySchema,
  importance: wholeNumber('Importance', 1, 3),
  maxDistanceM: wholeNumber('The distance in metres', distanceM.min, distanceM.max).optional(),
});

const facilityPrefSchema = facilityPrefInputSchema.required();
export type FacilityPref = z.output<typeof facilityPrefSchema>;

export const searchFieldsSchema = z.object({
  city: requiredText('a city', 120),
  placeId: z.string().max(120).optional(),
  /** How far beyond the city's built-up area to look. */
  widenKm: wholeNumber('The extra distance in km', 0, SEARCH_LIMITS.widenKm).optional(),
  rentMin: wholeNumber('The lowest rent', rent.min, rent.max, '£'),
  rentMax: wholeNumber('The highest rent', rent.min, rent.max, '£'),
  bedroomsMin: wholeNumber('Bedrooms', 0, SEARCH_LIMITS.bedrooms),
  propertyType: z.enum(WANTED_TYPES, 'Choose any, flat, house or room'),
  moveIn: daySchema.nullish(),
  commuters: z
    .array(commuterInputSchema)
    .max(SEARCH_LIMITS.commuters, `A search takes up to ${SEARCH_LIMITS.commuters} commuters`),
  facilityPrefs: z
    .array(facilityPrefInputSchema)
    .max(SEARCH_LIMITS.facilityPrefs, `A search takes up to ${SEARCH_LIMITS.facilityPrefs} facilities`),
});

export const RENTS_OUT_OF_ORDER = "The lowest rent can't be more than the highest";

export const searchInputSchema = searchFieldsSchema.refine(({ rentMin, rentMax }) => rentMin <= rentMax, {
  path: ['rentMin'],
  message: RENTS_OUT_OF_ORDER,
});
export type SearchInput = z.output<typeof searchInputSchema>;

export const searchPatchSchema = searchFieldsSchema.partial();
export type SearchPatch = z.output<typeof searchPatchSchema>;

/** How someone comes to read a search. */
export const ACCESS_KINDS = ['owner', 'member', 'concierge'] as const;
export type SearchAccess = (typeof ACCESS_KINDS)[number];

export const searchSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  city: z.string(),
  placeId: z.string(),
  /** The city that it counts as, such as "London" for Croydon. */
  metro: z.string(),
  centerLat: z.number(),
  centerLon: z.number(),
  bbox: bboxSchema,
  widenKm: z.number(),
  rentMin: z.number(),
  rentMax: z.number(),
  bedroomsMin: z.number(),
  propertyType: z.enum(WANTED_TYPES),
  moveIn: daySchema.nullable(),
  status: z.enum(['active', 'archived']),
  createdAt: instantSchema,
  commuters: z.array(commuterSchema),
  facilityPrefs: z.array(facilityPrefSchema),
  /** The caller's own standing in it. */
  access: z.enum(ACCESS_KINDS),
});
export type Search = z.output<typeof searchSchema>;
