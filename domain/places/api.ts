import { z } from 'zod';
import { endpoint } from '../endpoint';
import { optionalText, pageOf, requiredText, wholeNumber } from '../fields';
import { facilityCategorySchema } from './facilities';
import { bboxSchema, latSchema, lonSchema, NATIONS } from './geo';

export const UNKNOWN_CITY = "We can't find that city in England, Wales or Scotland";

const PLACE_KINDS = ['city', 'destination'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

const PLACE_TYPES = [
  'town',
  'neighbourhood',
  'postcode',
  'district',
  'station',
  'university',
  'hospital',
  'school',
  'park',
  'landmark',
] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** What tells it from its namesakes, such as "North Yorkshire, England". */
  detail: z.string(),
  type: z.enum(PLACE_TYPES),
  lat: z.number(),
  lon: z.number(),
  /** Known only to district level. */
  approximate: z.boolean(),
  /** For a city: its built-up area. */
  bbox: bboxSchema.optional(),
});
export type Place = z.output<typeof placeSchema>;

const COVERAGE_LEVELS = ['full', 'thin', 'none'] as const;
const coverageSchema = z.record(facilityCategorySchema, z.enum(COVERAGE_LEVELS));
export type Coverage = z.output<typeof coverageSchema>;

const BBOX_FORM = 'Give the box as west,south,east,north';

/** Send it as `bbox.join(',')`. */
const bboxQuery = z.object({
  bbox: z
    .string(BBOX_FORM)
    .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
    .refine((box) => box.length === 4 && box.every(Number.isFinite), BBOX_FORM)
    .pipe(bboxSchema)
    .refine(([west, south, east, north]) => west <= east && south <= north, BBOX_FORM),
});

const position = z.tuple([z.number(), z.number()]);

/** In drawing order. All but `tube` are filled; the Thames is the `water` that shows between boroughs. */
const OUTLINE_KINDS = ['council', 'water', 'borough', 'tube'] as const;

const outlineSchema = z.object({
  type: z.literal('Feature'),
  properties: z.object({
    kind: z.enum(OUTLINE_KINDS),
    name: z.string(),
    /** A Tube line's own colour. */
    colour: z.string().optional(),
  }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(z.array(position))) }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(z.array(position)) }),
  ]),
});
export type Outline = z.output<typeof outlineSchema>;

/** A GeoJSON feature collection in drawing order, with names to write on it. */
const outlinesSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(outlineSchema),
  /** Most important first, and spread over the box. */
  labels: z.array(z.object({ name: z.string(), lat: z.number(), lon: z.number(), major: z.boolean() })),
});
export type Outlines = z.output<typeof outlinesSchema>;

const postcodeLookupSchema = z.object({
  /** Tidied, as in "NW1 8QP". */
  postcode: z.string(),
  /** The postcode's own point. When null, the agent must set the pin. */
  exact: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  /** Where to open the map: the exact point, else the middle of its district or town, if known. */
  near: z
    .object({
      lat: z.number(),
      lon: z.number(),
      area: z.string(),
      /** A `town` may be many miles from the postcode. */
      precision: z.enum(['postcode', 'district', 'town']),
    })
    .nullable(),
});
export type PostcodeLookup = z.output<typeof postcodeLookupSchema>;

const creditSchema = z.object({
  title: z.string(),
  /** What the app takes from it. */
  use: z.string(),
  notice: z.string(),
  licence: z.string(),
  url: z.string().optional(),
});
export type Credit = z.output<typeof creditSchema>;

export const placesApi = {
  suggest: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'Places that match what someone is typing',
    audience: 'public',
    query: z.object({
      q: optionalText('a place', 200),
      kind: z.enum(PLACE_KINDS, 'Choose city or destination').default('destination'),
      /** The name of a city whose places come first. */
      city: optionalText('a city', 120).optional(),
      /** That city's id, which tells it from its namesakes. */
      cityId: z.string().max(120).optional(),
      limit: z.coerce
        .number<number>()
        .pipe(wholeNumber('The page size', 1, 100))
        .default(8),
    }),
    /** With no items, `hint` says why and what to try. */
    response: pageOf(placeSchema).extend({ hint: z.string().optional() }),
  }),
  outlines: endpoint({
    method: 'GET',
    path: '/places/outlines',
    summary: 'Coast, councils, boroughs, Tube lines and place names in a box, for a map without tiles',
    audience: 'public',
    query: bboxQuery,
    response: outlinesSchema,
  }),
  coverage: endpoint({
    method: 'GET',
    path: '/places/coverage',
    summary: 'Whether the data for each kind of facility is full, thin or absent in a box',
    audience: 'public',
    query: bboxQuery,
    response: coverageSchema,
  }),
  postcode: endpoint({
    method: 'GET',
    path: '/places/postcode',
    summary: 'Where a full postcode is, as nearly as the data knows',
    audience: 'public',
    query: z.object({ postcode: requiredText('a postcode', 20) }),
    response: postcodeLookupSchema,
  }),
  pin: endpoint({
    method: 'GET',
    path: '/places/pin',
    summary: 'The neighbourhood and nation of a pin; both are null outside Great Britain',
    audience: 'public',
    query: z.object({
      lat: z.coerce.number<number>().pipe(latSchema),
      lon: z.coerce.number<number>().pipe(lonSchema),
    }),
    response: z.object({ area: z.string().nullable(), nation: z.enum(NATIONS).nullable() }),
  }),
  credits: endpoint({
    method: 'GET',
    path: '/places/credits',
    summary: "The sources of this server's place data",
    audience: 'public',
    response: pageOf(creditSchema),
  }),
};
