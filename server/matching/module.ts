import { searchesApi } from '#domain/searches/api';
import type { Topic } from '../context';
import { createSearch, editSearch, readSearch } from './searches';

export const matchingTopic: Topic = (context, route) => {
  route(searchesApi.create, ({ caller, body }) => createSearch(context, caller.id, body));
  route(searchesApi.read, ({ caller, params }) => readSearch(context.db, params.id, caller.id));
  route(searchesApi.update, ({ caller, params, body }) => editSearch(context, params.id, caller.id, body));
};
