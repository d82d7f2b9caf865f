import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { connect } from 'node:net';
import type { Emulator } from '../emulator/emulator.ts';
import type { LinkKind } from '../emulator/port.ts';
import { LOOPBACK } from '../emulator/tcp.ts';
import type { StandIn } from '../standIns/standIn.ts';

/** What the bridge needs of an emulator, or of a real logger on Wi-Fi. */
type BridgedLogger = Pick<Emulator, 'name' | 'isOn' | 'connect'>;

export interface BridgeOptions {
  /** Read afresh for each request. A logger's id is its place here: `logger-1`, `logger-2`… */
  loggers: BridgedLogger[];
  /** The car's other devices. Each one's id is its kind. */
  standIns?: StandIn[];
  /** A timing feed on this loopback port. `standDown` is called when a relay other than ours dials the server. */
  timing?: { port: number; standDown?(): void };
  /** How the emulators behave behind the bridge. */
  link?: LinkKind;
}

/** Lets a browser, which has no raw sockets, reach the devices: a WebSocket carries each link's bytes. */
export async function bridge(server: FastifyInstance, { loggers, standIns = [], timing, link = 'ble' }: BridgeOptions) {
  const switchedOn = () =>
    [
      ...loggers.map((device, index) => ({ id: `logger-${index + 1}`, device })),
      ...standIns.map((device) => ({ id: device.kind, device })),
      ...(timing ? [{ id: 'timing', device: wifiLogger(LOOPBACK, timing.port) }] : []),
    ].filter(({ device }) => device.isOn);
  const find = (id: string) => switchedOn().find((each) => each.id === id)?.device;

  // Registered here and not at the root, where it would also take over the proxied WebSockets.
  await server.register(websocket, { errorHandler: (_, socket) => socket.close() });
  server.get('/dev/devices', () =>
    switchedOn().flatMap(({ id, device }) => (id === 'phone' || id === 'timing' ? [] : { id, name: device.name })),
  );
  server.get<{ Params: { id: string } }>(
    '/dev/link/:id',
    {
      websocket: true,
      async preValidation({ headers, params }, reply) {
        if (!headers.origin) return reply.code(403).send('Only the app may open a link.');
        if (!find(params.id)) return reply.code(404).send('No such device is switched on.');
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
