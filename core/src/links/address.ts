import { UserError } from '../base/errors.ts';
import type { Sighting } from './transport.ts';

/** For TCP, and for the UDP beacon. */
export const LOGGER_PORT = 7223;
/** A logger's address on its own network. */
export const USUAL_ADDRESS = '192.168.4.1';

const ADDRESS = /^(?:\w+:\/\/)?(?:([\d.,]+)|\[([\da-f]*:[\da-f:]*)\]|([\w.-]+))(?::(\d+))?\/?$/;

/** Some keypads have a comma for a point, and a system would read a leading zero as octal. */
function tidyIpv4(typed: string) {
  const numbers = typed.split(/[.,]/).map((number) => parseInt(number, 10));
  return numbers.length === 4 && numbers.every((number) => number <= 255) ? numbers.join('.') : undefined;
}

/** `HOST` or `HOST:PORT`, as typed or pasted. */
export function parseAddress(typed: string): { host: string; port: number } {
  const [, ipv4, ipv6, name, port = LOGGER_PORT] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  const host = ipv4 ? tidyIpv4(ipv4) : (ipv6 ?? name);
  if (!host || Number(port) < 1 || Number(port) > 65_535) {
    throw new UserError(`"${typed}" is not an address such as ${USUAL_ADDRESS} or ${USUAL_ADDRESS}:${LOGGER_PORT}.`);
  }
  return { host, port: Number(port) };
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
