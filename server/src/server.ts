import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { messageOf } from '@rtd/core/base/errors';
import fastify from 'fastify';
import { openDatabase, type DatabaseAddress } from './database.ts';
import { countEvents } from './events.ts';
import { serveHealth } from './health.ts';
import { LIMITS, type Limits } from './limits.ts';
import { answerFailure } from './refusal.ts';
import { deleteExpired } from './retention.ts';
import { serveShares } from './shares/shares.ts';
import { serveTracks } from './tracks.ts';
import { servePitWall } from './wall/pitWall.ts';
import { serveWebBuild } from './web.ts';

interface ServerOptions extends DatabaseAddress {
  /** Without one, no car can join. */
  joinCode?: string;
  host?: string;
  port?: number;
  trustProxy?: string;
  retentionDays?: number;
  webRoot?: string;
  limits?: Partial<Limits>;
  /** Gets faults only. Requests are never logged. */
  log?: { write(line: string): void };
}

const GRACE_MS = 1000;
const SWEEP_EVERY_MS = 60_000;
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "frame-ancestors 'none'; object-src 'none'; base-uri 'none'",
  'referrer-policy': 'strict-origin',
  'x-content-type-options': 'nosniff',
};

export async function startServer(options: ServerOptions) {
  const { host = '127.0.0.1', port = 0, retentionDays = 90, joinCode, trustProxy, webRoot, log } = options;
  const limits = { ...LIMITS, ...options.limits };
  const database = await openDatabase(options);

  const app = fastify({
    trustProxy,
    bodyLimit: limits.requestBytes,
    requestTimeout: 30_000,
    logger: log && { level: 'warn', stream: log },
  });
  app.setErrorHandler(answerFailure);
  app.addHook('onRequest', async (_request, reply) => void reply.headers(HEADERS));
  // Any origin may ask, since nothing here rests on cookies.
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['etag'], maxAge: 3600 });
  await app.register(rateLimit, { max: limits.requestsPerMinute, timeWindow: 60_000 });
  await app.register(compress, { globalDecompression: false });

  serveHealth(app, database, limits);
  serveTracks(app, database);
  countEvents(app, database, limits);
  await servePitWall(app, { database, limits, joinCode });
  serveShares(app, { database, limits, retentionDays });
  if (webRoot) await serveWebBuild(app, webRoot);

  const sweep = () => deleteExpired(database, retentionDays, limits).catch((error) => app.log.error(messageOf(error)));
  let sweeping = sweep();
  const sweeps = setInterval(() => (sweeping = sweep()), SWEEP_EVERY_MS);

  async function stop() {
    clearInterval(sweeps);
    // Requests under way get a moment to finish. Their connections would then idle for over a minute.
    const grace = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await Promise.all([app.close(), sweeping]);
    clearTimeout(grace);
    await database.end();
  }
  try {
    return { url: await app.listen({ host, port }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
