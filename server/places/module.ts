import type { FastifyReply } from 'fastify';
import { placesApi } from '#domain/places/api';
import { HOUR_MS } from '#domain/time';
import type { Topic } from '../context';
import { refreshListings } from './refresh';

const keepForADay = (reply: FastifyReply): FastifyReply =>
  reply.header('cache-control', 'public, max-age=86400');

/** Most services have all their listings refreshed in this time. A larger one starts, and finishes behind its requests. */
const REFRESH_BEFORE_START_MS = 10_000;
/** Catches homes saved by another server that had not yet restarted with the new data. */
const REFRESH_EVERY_MS = HOUR_MS;

export const placesTopic: Topic = async (context, route) => {
  const { places } = context;
  route(placesApi.suggest, ({ query }) => places.suggest(query));
  route(placesApi.coverage, ({ query }) => places.coverageIn(query.bbox));
  route(placesApi.postcode, ({ query }) => places.lookUpPostcode(query.postcode, 'postcode'));
  route(placesApi.credits, () => ({ items: places.credits }));
  route(placesApi.outlines, ({ query, reply }) => {
    keepForADay(reply);
    return places.outlinesIn(query.bbox);
  });
  route(placesApi.pin, ({ query }) => {
    const nation = places.nationAt(query);
    return { nation, area: nation && places.areaAt(query) };
  });
  await refreshListings(context, AbortSignal.timeout(REFRESH_BEFORE_START_MS));
  context.chores.every(REFRESH_EVERY_MS, (signal) => refreshListings(context, signal));
};
