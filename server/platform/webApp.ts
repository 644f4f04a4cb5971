import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from './paths';
import { notFound } from './refusal';

/** The exporter puts a content hash in the names of these. */
const HASHED = /^(_expo\/static|assets)\//;

/** Serves the web build under `/app/`. Any path there that is not a file is a screen. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const root = packagePath('dist', 'web');
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  if (!existsSync(root)) return;
  await app.register(staticFiles, { root, serve: false, preCompressed: true });
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound('that address');
    reply.header('vary', 'accept-encoding');
    if (HASHED.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '365d' });
    return reply.sendFile(extname(path) ? path : 'index.html', { maxAge: 0 });
  });
}
