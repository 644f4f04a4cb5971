import type { z } from 'zod';
import type { Role } from './accounts/user';

/**
 * Who may call: anyone (`public`), anyone but told apart when signed in (`optional`),
 * the operator's token (`admin`), any signed-in person (`user`), or people with one of some roles.
 */
export type Audience = 'public' | 'optional' | 'admin' | 'user' | readonly Role[];

/** One HTTP call. The server's validation, the OpenAPI document and the app's client all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` parts are UUIDs unless `params` says otherwise. */
  path: string;
  summary: string;
  audience: Audience;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is not JSON. */
  consumes?: string;
  /** The JSON answer. With neither this nor `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S } ? z.output<S> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S } ? z.output<S> : unknown;
export type AnswerOf<E extends Endpoint> = E extends { response: infer S }
  ? z.output<S>
  : E extends { produces: string }
    ? unknown
    : void;

/** What a caller supplies for an endpoint. */
export type CallInput<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: infer S } ? { query?: z.input<S> } : { query?: undefined }) &
  (E extends { body: infer S } ? { body: z.input<S> } : { body?: unknown });

const PARAM = /:(\w+)/g;

export const paramNames = (path: string): string[] => [...path.matchAll(PARAM)].map((match) => match[1]);

export const fillPath = (path: string, params: Record<string, string> = {}): string =>
  path.replace(PARAM, (_, name: string) => encodeURIComponent(params[name]));
