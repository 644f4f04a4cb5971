import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { MINUTE_MS } from '#domain/time';
import { answerFailure } from './failures';
import { notFound } from './refusal';
import type { Settings } from './settings';
import { VERSION } from './version';

const MAX_JSON_BYTES = 256 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;
/** Per address and server. High, because a hall of residence shares one address and every photo is a request. */
const REQUESTS_A_MINUTE = 6000;

export interface LogSink {
  write(line: string): void;
}

/** Addresses can hold invite codes and what people search for, so logs name only the route. */
const logRequest = (request: FastifyRequest): { method: string; url?: string } => ({
  method: request.method,
  url: request.routeOptions.url,
});

function acceptBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
  // Left unread for `withUpload`, as a multipart body is.
  app.addContentTypeParser('text/csv', (_request, _body, done) => done(null));
}

export async function createHttp(settings: Settings, logSink?: LogSink): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      serializers: { req: logRequest },
      // The WebSocket plugin logs the address of an upgrade that it turns away.
      redact: ['path'],
      stream: logSink,
    },
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 300_000,
    trustProxy: (_address: string, hop: number) => hop < settings.TRUST_PROXY,
    frameworkErrors: answerFailure,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: result.error };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw notFound('that address');
  });
  acceptBodies(app);

  const secure = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  await app.register(helmet, {
    hsts: secure,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
  if (settings.RATE_LIMITS === 'on') {
    await app.register(rateLimit, { global: false, max: REQUESTS_A_MINUTE, timeWindow: MINUTE_MS });
    app.addHook('onRequest', app.rateLimit());
  }
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 4096 } });
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // A client's bad frame is no fault of ours, and `ws` has already closed the socket with the reason.
    errorHandler: (_error, socket) => socket.close(1011),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rental Property Search', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
