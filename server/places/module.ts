import type { FastifyReply } from 'fastify';
import { placesApi } from '#domain/places/api';
import type { Topic } from '../context';

const keepForADay = (reply: FastifyReply): FastifyReply =>
  reply.header('cache-control', 'public, max-age=86400');

export const placesTopic: Topic = (context, route) => {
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
};
