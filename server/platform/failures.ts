import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { databaseFault } from './database/errors';
import { outageOf, type Outage } from './outages';
import { conflict, notFound, Refusal, tooLarge } from './refusal';

const MAX_FIELDS = 50;
const RETRY_SECONDS = 5;

const OUTAGES: Record<Outage, string> = {
  database: "The database isn't answering. Try again in a moment",
  disk: "The server's disk is full. Try again later",
};

function fromIssues({ issues }: ZodError): Refusal {
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, MAX_FIELDS)) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  return new Refusal(400, 'invalid', issues[0].message, Object.fromEntries(fields));
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return notFound('that');
  if (error instanceof ZodError) return fromIssues(error);
  const fault = databaseFault(error)?.code;
  if (fault?.startsWith('22'))
    return new Refusal(400, 'invalid', "That holds a character or a value that can't be stored");
  if (fault === '23503') return conflict('gone', 'Something that this refers to has just been removed');
  const status = error.statusCode ?? 500;
  if (status === 413) return tooLarge('That is too large to send');
  if (status === 429)
    return new Refusal(429, 'too_many_requests', 'Too many requests. Wait a minute and try again');
  return status >= 400 && status < 500 ? new Refusal(400, 'invalid', error.message) : null;
}

/** What may be logged of an error. A failed query's message lists its parameters, which may be someone's comment. */
export function loggable(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  // An outage fails every request, and where each one was says nothing.
  const brief = outageOf(error) !== null;
  const frames = brief
    ? undefined
    : error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  if (!('query' in error))
    return { type: error.name, message: error.message, cause: error.cause && loggable(error.cause), frames };
  const { code, constraint } = (error.cause ?? error) as { code?: string; constraint?: string };
  return {
    type: 'QueryError',
    query: brief ? undefined : String(error.query).slice(0, 400),
    code,
    constraint,
    frames,
  };
}

export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({ failure: loggable(error), route: request.routeOptions.url }, 'Request failed');
    const outage = outageOf(error);
    if (outage) reply.header('retry-after', RETRY_SECONDS);
    refusal = outage
      ? new Refusal(503, 'unavailable', OUTAGES[outage])
      : new Refusal(500, 'server_error', 'Something went wrong on our side. Try again in a moment');
  }
  const { status, code, message, fields } = refusal;
  void reply.code(status).type('application/json').send({ error: { code, message, fields } });
}
