import { UserError } from '../base/errors.ts';
import type { Sighting } from './transport.ts';

/** For TCP, and for the UDP beacon. */
export const LOGGER_PORT = 7223;
/** A logger's address on its own network. */
export const USUAL_ADDRESS = '192.168.4.1';

/** `HOST` or `HOST:PORT`, as typed or pasted. */
export function parseAddress(typed: string): { host: string; port: number } {
  const [, host, port = LOGGER_PORT] =
    /^(?:\w+:\/\/)?([\w.-]+|\[[\da-f:]+\])(?::(\d+))?\/?$/.exec(typed.trim().toLowerCase()) ?? [];
  const numbers = /^[\d.]+$/.test(host) ? host.split('.') : undefined;
  const isBadNumber = numbers && (numbers.length !== 4 || numbers.some((number) => !number || Number(number) > 255));
  if (!host || isBadNumber || Number(port) < 1 || Number(port) > 65_535) {
    throw new UserError(`"${typed}" is not an address such as 192.168.4.1 or 192.168.4.1:${LOGGER_PORT}.`);
  }
  return { host: host.replace(/[[\]]/g, ''), port: Number(port) };
}

function spell({ host, port }: { host: string; port: number }) {
  return (host.includes(':') ? `[${host}]` : host) + (port === LOGGER_PORT ? '' : `:${port}`);
}

/** One spelling for each address, so that a logger that is both typed and heard is one device. */
export const tidyAddress = (typed: string) => spell(parseAddress(typed));

/** A beacon's own list of addresses can be broken JSON, so the sender's is used. */
export function sightingInBeacon(datagram: Uint8Array, host: string): Sighting | undefined {
  const [, name, port] =
    /^\{"beacon":\{"name":"([^"]{1,64})","port":(\d{1,5})\b/.exec(new TextDecoder().decode(datagram)) ?? [];
  return name ? { address: spell({ host, port: Number(port) }), name, isLogger: true } : undefined;
}
