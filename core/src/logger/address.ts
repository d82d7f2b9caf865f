import { spellAddress, type Address } from '../links/address.ts';

/** For TCP, and for the UDP beacon. */
export const LOGGER_PORT = 7223;
/** A logger's address on its own network. */
export const USUAL_ADDRESS = '192.168.4.1';

const usualAddress: Address = { host: USUAL_ADDRESS, port: LOGGER_PORT };

/** A beacon's own list of addresses can be broken JSON, so the sender's is used. */
export function readBeacon(datagram: Uint8Array, host: string) {
  const [, name, port] =
    /^\{"beacon":\{"name":"([^"]{1,64})","port":(\d{1,5})\b/.exec(new TextDecoder().decode(datagram)) ?? [];
  return name ? { address: spellAddress({ host, port: Number(port) }, usualAddress), name } : undefined;
}

export const LOGGER_ON_WIFI = {
  usualAddress,
  usualName: 'Usual logger address',
  beacon: { port: LOGGER_PORT, read: readBeacon },
};
