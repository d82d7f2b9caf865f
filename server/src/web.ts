import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Any address that a browser navigates to is the app's, which has routes of its own. */
export async function serveWebBuild(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler(({ method, headers, url }, reply) =>
    method === 'GET' && headers.accept?.includes('text/html') && !url.startsWith('/api/')
      ? reply.code(200).sendFile('index.html')
      : reply.code(404).send({ message: 'There is nothing at this address.' }),
  );
}
