import type { Subscribe } from '@rtd/core/base/listeners';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK } from '../emulator/tcp.ts';

export interface TimingFeed {
  /** What a client is told as it connects. */
  listing(): string[];
  onLines: Subscribe<string[]>;
}

const two = (count: number) => String(Math.floor(count)).padStart(2, '0');
export const clockOf = (ms: number) => `${two(ms / 3_600_000)}:${two((ms / 60_000) % 60)}:${two((ms / 1000) % 60)}`;
export const timeOf = (ms = 0) => `${clockOf(ms)}.${String(ms % 1000).padStart(3, '0')}`;

/** Text is quoted, and null is an empty field. */
export const record = (name: string, ...fields: (string | number | null)[]) =>
  [`$${name}`, ...fields.map((field) => (typeof field === 'string' ? `"${field.replaceAll('"', '')}"` : field))].join();

/** Offers a feed on loopback TCP, as a timekeeper's computer would on the track's network. */
export async function serveFeed(feed: TimingFeed, port = 0) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    const write = (lines: string[]) => void socket.write(lines.map((line) => `${line}\r\n`).join(''));
    write(feed.listing());
    const stop = feed.onLines(write);
    sockets.add(socket.resume());
    socket.on('error', () => socket.destroy());
    socket.on('close', stop).on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  const dropLinks = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: boundPort,
    address: `${LOOPBACK}:${boundPort}`,
    dropLinks,
    async close() {
      dropLinks();
      await once(server.close(), 'close');
    },
  };
}
