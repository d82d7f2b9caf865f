import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { connect } from 'node:net';
import type { Emulator } from '../emulator/emulator.ts';
import type { LinkKind } from '../emulator/port.ts';

/** What the bridge needs of an emulator, or of a real logger on Wi-Fi. */
type BridgedLogger = Pick<Emulator, 'name' | 'isOn' | 'connect'>;

export interface BridgeOptions {
  /** Read afresh for each request. A logger's id is its place here: `logger-1`, `logger-2`… */
  loggers: BridgedLogger[];
  /** How the emulators behave behind the bridge. */
  link?: LinkKind;
}

/** Lets a browser, which has no raw sockets, reach the loggers: a WebSocket carries each link's bytes. */
export async function bridge(server: FastifyInstance, { loggers, link = 'ble' }: BridgeOptions) {
  const switchedOn = () =>
    loggers.flatMap((logger, index) => (logger.isOn ? { id: `logger-${index + 1}`, logger } : []));
  const find = (id: string) => switchedOn().find((each) => each.id === id)?.logger;

  // Registered here and not at the root, where it would also take over the proxied WebSockets.
  await server.register(websocket, { errorHandler: (_, socket) => socket.close() });
  server.get('/dev/devices', () => switchedOn().map(({ id, logger }) => ({ id, name: logger.name })));
  server.get<{ Params: { id: string } }>(
    '/dev/link/:id',
    {
      websocket: true,
      async preValidation({ headers, params }, reply) {
        if (!headers.origin) return reply.code(403).send('Only the app may open a link.');
        if (!find(params.id)) return reply.code(404).send('No such logger is switched on.');
      },
    },
    (socket, { params }) => {
      const pipe = find(params.id)?.connect(link, {
        onBytes: (bytes) => socket.send(bytes),
        onClosed: () => socket.close(),
      });
      if (!pipe) return socket.close();
      socket.on('message', (bytes: Buffer) => pipe.write(bytes));
      socket.on('close', () => pipe.close());
    },
  );
}

/** A logger at this address and no other: nothing that a page sends can choose where the bridge connects. */
export const wifiLogger = (host: string, port: number): BridgedLogger => ({
  name: `RaceCapture at ${host}`,
  isOn: true,
  connect(_, listener) {
    const socket = connect({ host, port, noDelay: true });
    socket.on('data', (bytes) => listener.onBytes(bytes));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => listener.onClosed?.());
    return { write: (bytes) => socket.write(bytes), close: () => socket.destroy() };
  },
});
