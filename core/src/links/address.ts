import { UserError } from '../base/errors.ts';

export interface Address {
  host: string;
  port: number;
}

const ADDRESS = /^(?:\w+:\/\/)?(?:([\d.,]+)|\[([\da-f]*:[\da-f:]*)\]|([\w.-]+))(?::(\d+))?\/?$/;

/** Some keypads have a comma for a point, and a system would read a leading zero as octal. */
function tidyIpv4(typed: string) {
  const numbers = typed.split(/[.,]/).map((number) => parseInt(number, 10));
  return numbers.length === 4 && numbers.every((number) => number <= 255) ? numbers.join('.') : undefined;
}

/** `HOST:PORT`, as typed or pasted. A device that has a usual address may be given by `HOST` alone. */
export function parseAddress(typed: string, usual?: Address): Address {
  const [, ipv4, ipv6, name, port = usual?.port ?? 0] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  const host = ipv4 ? tidyIpv4(ipv4) : (ipv6 ?? name);
  if (!host || Number(port) < 1 || Number(port) > 65_535) {
    const example = usual ? `${usual.host} or ${usual.host}:${usual.port}` : 'HOST:PORT';
    throw new UserError(`"${typed}" is not an address such as ${example}.`);
  }
  return { host, port: Number(port) };
}

export function spellAddress({ host, port }: Address, usual: Address) {
  return (host.includes(':') ? `[${host}]` : host) + (port === usual.port ? '' : `:${port}`);
}

/** One spelling for each address, so that a device that is both typed and heard is one device. */
export const tidyAddress = (typed: string, usual: Address) => spellAddress(parseAddress(typed, usual), usual);

/** The phone's own address on the Wi-Fi that it has joined. */
export type JoinedWifi = () => Promise<{ ipAddress?: string | null; subnet?: string | null } | null>;

export const networkOf = (host: string) => host.slice(0, host.lastIndexOf('.'));

/** A device's own network holds 256 addresses. Some home routers have a logger's address, but in a wider one. */
export async function isOnNetworkOf(host: string, joinedWifi: JoinedWifi) {
  const joined = await joinedWifi();
  return joined?.subnet === '255.255.255.0' && networkOf(joined.ipAddress ?? '') === networkOf(host);
}
