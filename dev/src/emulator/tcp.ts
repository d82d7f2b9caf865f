import { attempt } from 'es-toolkit';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { Emulator } from './emulator.ts';
import type { LinkKind } from './port.ts';

export const LOOPBACK = '127.0.0.1';

/** Offers the emulator on loopback TCP, as a Wi-Fi logger would be. With no port, takes a free one. */
export async function serveTcp(
  emulator: Emulator,
  { port = 0, link = 'wifi' }: { port?: number; link?: LinkKind } = {},
) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    const hangUp = () => void socket.destroy();
    const [, pipe] = attempt(() =>
      emulator.connect(link, { onBytes: (bytes) => socket.write(bytes), onClosed: hangUp }),
    );
    if (!pipe) return hangUp();
    sockets.add(socket);
    socket.on('data', (bytes) => pipe.write(bytes));
    socket.on('error', hangUp);
    socket.on('end', () => pipe.close());
    socket.on('close', () => {
      sockets.delete(socket);
      pipe.close();
    });
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    port: boundPort,
    address: `${LOOPBACK}:${boundPort}`,
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
