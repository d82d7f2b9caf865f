import { UserError } from '../base/errors.ts';

/** For TCP, and for the UDP beacon. */
export const LOGGER_PORT = 7223;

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
