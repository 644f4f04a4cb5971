import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Role } from '#domain/accounts/user';
import {
  paramNames,
  type AnswerOf,
  type Audience,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
} from '#domain/endpoint';
import { failureSchema, idSchema } from '#domain/fields';
import { forbidden, Refusal } from './refusal';

/** Whoever is signed in, as the database knows them now. */
export interface Caller {
  id: string;
  role: Role;
  displayName: string;
  sessionId: string;
}

type CallerFor<A extends Audience> = A extends 'public' | 'admin'
  ? null
  : A extends 'optional'
    ? Caller | null
    : Caller;

export interface Call<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  caller: CallerFor<E['audience']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Route = <E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Promise<AnswerOf<E>> | AnswerOf<E>,
) => void;

export interface Gate {
  identify(token: string): Promise<Caller | null>;
  adminToken: string;
}

const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

async function admit(audience: Audience, token: string | undefined, gate: Gate): Promise<Caller | null> {
  if (audience === 'public') return null;
  if (audience === 'admin' && token && timingSafeEqual(digest(token), digest(gate.adminToken))) return null;
  const caller = token ? await gate.identify(token) : null;
  if (audience === 'optional') return caller;
  if (!caller)
    throw new Refusal(
      401,
      'signed_out',
      audience === 'admin' ? 'Send the admin token' : 'Sign in to continue',
    );
  if (audience === 'admin') throw forbidden('Only the operator can do this', 'wrong_role');
  if (audience === 'user' || audience.includes(caller.role)) return caller;
  throw forbidden(`Only ${audience.map((role) => `${role}s`).join(' and ')} can do this`, 'wrong_role');
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { path, summary, audience, query, body, consumes, response, produces } = endpoint;
  const names = paramNames(path);
  const ids = z.object(Object.fromEntries(names.map((name) => [name, idSchema.toLowerCase()])));
  const success = response ? { 200: response } : produces ? {} : { 204: z.undefined().describe('Done') };
  return {
    summary,
    description: `Audience: ${[audience].flat().join(', ')}.${consumes ? ` Takes ${consumes}.` : ''}${produces ? ` Answers with ${produces}.` : ''}`,
    tags: [path.split('/')[1]],
    security: audience === 'public' ? [] : [{ bearer: [] }],
    ...(names.length > 0 && { params: endpoint.params ?? ids }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...success, '4xx': failureSchema },
  };
}

/** Serves endpoints on `app`, and lists each in `served`. The caller is checked before the body is read. */
export function createRoute(app: FastifyInstance, gate: Gate, served: Endpoint[]): Route {
  app.decorateRequest('caller', null);
  return (endpoint, handler) => {
    served.push(endpoint);
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        request.setDecorator('caller', await admit(endpoint.audience, bearerToken(request), gate));
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const call = { params, query, body, caller: request.getDecorator('caller'), request, reply };
        const answer = await handler(call as Call<typeof endpoint>);
        if (!endpoint.response && !endpoint.produces) return reply.code(204).send();
        if (endpoint.produces && !reply.hasHeader('content-type')) reply.type(endpoint.produces);
        return reply.send(answer);
      },
    });
  };
}
