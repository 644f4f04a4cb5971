import { toNormalised } from 'postcode';
import { z } from 'zod';
import { daySchema, idSchema, optionalText, requiredText, wholeNumber } from '../fields';
import { HOME_STATUSES, HOME_TYPES, homeSchema } from './home';

export const LISTING_LIMITS = {
  rentPcm: 100_000,
  deposit: 1_000_000,
  rooms: 20,
  description: 5000,
  features: 30,
  photos: 20,
} as const;

export const MAX_FEATURE_LENGTH = 80;

export const COUNCIL_TAX_BANDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I'] as const;
export const ENERGY_RATINGS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;

/** A year's rent over twelve, to the nearest pound: £450 a week is £1,950 a month. */
export const monthlyFromWeekly = (poundsAWeek: number): number => Math.round((poundsAWeek * 52) / 12);

/** "NW1 8QP" from "nw18qp". Null unless it is a full postcode. */
export const tidyPostcode = (typed: string): string | null => toNormalised(typed.replace(/\s+/g, ''));

const FULL_POSTCODE = 'Enter a full postcode, such as NW1 8QP';

const pinPart = (what: string, limit: number): z.ZodNumber => {
  const message = `${what} must be a number from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
};

const withoutRepeats = (features: string[]): string[] =>
  features.filter(
    (feature, index) => features.findIndex((one) => one.toLowerCase() === feature.toLowerCase()) === index,
  );

export const TOO_MANY_PHOTOS = `A listing takes up to ${LISTING_LIMITS.photos} photos`;
export const PHOTO_NEEDED = 'Add at least one photo before publishing';

/** What an agent says about a home, in the editor, the API or a row of an import. */
export const listingFactsSchema = z.object({
  address: requiredText('the address', 200),
  postcode: z
    .string(FULL_POSTCODE)
    .overwrite((typed) => tidyPostcode(typed) ?? '')
    .min(1, FULL_POSTCODE),
  /** The agent's pin. Without one, the home stands at its postcode. */
  lat: pinPart('Latitude', 90).nullish(),
  lon: pinPart('Longitude', 180).nullish(),
  rentPcm: wholeNumber('The monthly rent', 1, LISTING_LIMITS.rentPcm, '£'),
  deposit: wholeNumber('The deposit', 0, LISTING_LIMITS.deposit, '£'),
  bedrooms: wholeNumber('Bedrooms', 0, LISTING_LIMITS.rooms),
  bathrooms: wholeNumber('Bathrooms', 0, LISTING_LIMITS.rooms),
  type: z.enum(HOME_TYPES, 'Choose flat, house or room'),
  furnished: z.boolean('Say whether it is furnished: yes or no'),
  availableFrom: daySchema.refine((day) => day >= '1900', 'Enter a date such as 2027-03-01'),
  description: optionalText('the description', LISTING_LIMITS.description),
  features: z
    .array(requiredText('a feature', MAX_FEATURE_LENGTH), 'List the features')
    .max(LISTING_LIMITS.features, `A listing takes up to ${LISTING_LIMITS.features} features`)
    .overwrite((features) => withoutRepeats(features.map(String))),
  councilTaxBand: z.enum(COUNCIL_TAX_BANDS, 'Choose a council tax band from A to I').nullish(),
  energyRating: z.enum(ENERGY_RATINGS, 'Choose an energy rating from A to G').nullish(),
});
export type ListingFacts = z.output<typeof listingFactsSchema>;

export const statusSchema = z.enum(HOME_STATUSES, 'Choose draft, live, let or removed');

export const listingInputSchema = listingFactsSchema.extend({
  photoIds: z.array(idSchema, 'List the photos').max(LISTING_LIMITS.photos, TOO_MANY_PHOTOS),
  status: statusSchema,
});
export type ListingInput = z.output<typeof listingInputSchema>;

/** A home that a concierge found elsewhere, for one tribe. */
export const privateHomeInputSchema = listingFactsSchema.extend({
  photoIds: listingInputSchema.shape.photoIds.default([]),
});
export type PrivateHomeInput = z.output<typeof privateHomeInputSchema>;

/** A home as whoever listed it sees it. */
export const listingSchema = homeSchema.extend({
  address: z.string(),
  postcode: z.string(),
  reference: z.string().nullable(),
  councilTaxBand: z.enum(COUNCIL_TAX_BANDS).nullable(),
  energyRating: z.enum(ENERGY_RATINGS).nullable(),
  /** Set on a home that a concierge found elsewhere for this tribe alone. */
  privateSearchId: idSchema.nullable(),
  /** The operator removed it, so it can't be published again. */
  takenDown: z.boolean(),
});
export type Listing = z.output<typeof listingSchema>;
