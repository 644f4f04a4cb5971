import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from '../fields';
import { NATIONS } from '../places/geo';
import { photoSchema } from './photos';

export const HOME_TYPES = ['flat', 'house', 'room'] as const;
export type HomeType = (typeof HOME_TYPES)[number];

export const HOME_STATUSES = ['draft', 'live', 'let', 'removed'] as const;
export type HomeStatus = (typeof HOME_STATUSES)[number];

/** The public shape of a home (the spec's Property). It has no address and no full postcode. */
export const homeSchema = z.object({
  id: idSchema,
  agentId: idSchema,
  /** The neighbourhood, such as "Camden Town". */
  area: z.string(),
  /** The postcode district, such as "NW1". */
  district: z.string(),
  nation: z.enum(NATIONS),
  lat: z.number(),
  lon: z.number(),
  rentPcm: z.number(),
  deposit: z.number(),
  bedrooms: z.number(),
  bathrooms: z.number(),
  type: z.enum(HOME_TYPES),
  furnished: z.boolean(),
  availableFrom: daySchema,
  description: z.string(),
  features: z.array(z.string()),
  photos: z.array(photoSchema),
  status: z.enum(HOME_STATUSES),
  /** Made up for the demo. */
  sample: z.boolean(),
  createdAt: instantSchema,
  /** When it first went live. Publishing again does not change it. */
  publishedAt: instantSchema.nullable(),
});
export type Home = z.output<typeof homeSchema>;

/** "Studio", "2-bed flat", "Room in a shared home". */
export function homeTitle({ type, bedrooms }: Pick<Home, 'type' | 'bedrooms'>): string {
  if (type === 'room') return 'Room in a shared home';
  return bedrooms === 0 ? 'Studio' : `${bedrooms}-bed ${type}`;
}

/** "2-bed flat in Camden Town". */
export const homeLabel = (home: Pick<Home, 'type' | 'bedrooms' | 'area'>): string =>
  `${home.type === 'room' ? 'Room' : homeTitle(home)} in ${home.area}`;
