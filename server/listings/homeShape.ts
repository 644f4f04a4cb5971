import { photosOf } from './photos/attach';
import { properties } from './tables';

const { id, agentId, area, district, nation, lat, lon, rentPcm, deposit, bedrooms, bathrooms, type } =
  properties;
const { furnished, availableFrom, description, features, status, sample, createdAt, publishedAt } =
  properties;

/** Selects a home's public shape, photos included, in one query. */
export const homeColumns = {
  ...{ id, agentId, area, district, nation, lat, lon, rentPcm, deposit, bedrooms, bathrooms, type },
  ...{ furnished, availableFrom, description, features, status, sample, createdAt, publishedAt },
  photos: photosOf(id),
};

const { address, postcode, reference, councilTaxBand, energyRating, privateSearchId, takenDown } = properties;

/** Selects a home as whoever listed it sees it. */
export const listingColumns = {
  ...homeColumns,
  ...{ address, postcode, reference, councilTaxBand, energyRating, privateSearchId, takenDown },
};
