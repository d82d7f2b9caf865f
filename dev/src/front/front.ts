import proxy from '@fastify/http-proxy';
import serveStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import { LOOPBACK } from '../emulator/tcp.ts';
import { bridge, type BridgeOptions } from './bridge.ts';

export interface FrontOptions extends BridgeOptions {
  app: { metroUrl: string } | { exportDir: string };
  serverUrl?: string;
  podiumUrl?: string;
  /** With none, a free one is taken. */
  port?: number;
}

const SERVER_PATHS = ['/tracks', '/events', '/health', '/api'];
const METRO_SOCKETS = ['/hot', '/message', '/expo-dev-plugins'];

/** Any site open in the same browser can send requests to loopback, so both its origin and the host it named count. */
function refuseOtherSites(server: FastifyInstance) {
  server.addHook('onRequest', async ({ headers: { host, origin }, socket }, reply) => {
    const isOwnHost = [LOOPBACK, 'localhost'].some((name) => host === `${name}:${socket.localPort}`);
    if (!isOwnHost || (origin && origin !== `http://${host}`)) return reply.code(403).send('Only the app may ask.');
  });
}

function forward(server: FastifyInstance, prefix: string, target: URL) {
  const upstream = target.origin.replace(/^ws/, 'http');
  // Metro takes WebSockets only from its own origin. The page's has been checked by now.
  const wsClientOptions = { origin: upstream };
  server.register(proxy, { prefix, upstream, rewritePrefix: target.pathname, websocket: true, wsClientOptions });
}

function serveApp(server: FastifyInstance, app: FrontOptions['app']) {
  if ('metroUrl' in app) {
    for (const path of METRO_SOCKETS) forward(server, path, new URL(path, app.metroUrl));
    server.register(proxy, { upstream: app.metroUrl });
  } else {
    server.register(serveStatic, { root: app.exportDir });
    server.setNotFoundHandler(({ headers }, reply) =>
      headers.accept?.includes('text/html') ? reply.sendFile('index.html') : reply.code(404).send(),
    );
  }
}

/** One loopback origin for the app, the loggers, our server and the vendor's stand-in. */
export async function startFront({
  app,
  loggers,
  standIns,
  timing,
  link,
  serverUrl,
  podiumUrl,
  port = 0,
}: FrontOptions) {
  const server = Fastify({ forceCloseConnections: true });
  // Node leaves the socket of a refused upgrade open.
  server.addHook('onResponse', async ({ headers, socket }) => headers.upgrade && socket.destroy());
  refuseOtherSites(server);
  server.addHook('onRequest', async ({ url }) => void (url === '/api/relay' && timing?.standDown?.()));
  server.register(bridge, { loggers, standIns, timing, link });
  if (serverUrl) for (const path of SERVER_PATHS) forward(server, path, new URL(path, serverUrl));
  if (podiumUrl) forward(server, '/dev/podium', new URL(podiumUrl));
  serveApp(server, app);
  return { url: await server.listen({ host: LOOPBACK, port }), close: () => server.close() };
}
