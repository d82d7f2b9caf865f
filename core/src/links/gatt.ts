import { sortBy } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Stop } from '../base/listeners.ts';
import type { Wiring } from './openLink.ts';
import type { GattCharacteristic, Link } from './transport.ts';
import type { WantedOverBle } from './wanted.ts';

export const NORDIC_UART = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
export const wholeUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** Those of common modules. */
export const SERIAL_SERVICES = [
  NORDIC_UART,
  ...['ffe0', 'fff0', 'abf0'].map(wholeUuid),
  '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  '2456e1b9-26e2-8f83-e744-f34f01e9d701',
];

const STANDARD_SERVICE = /^000018..-0000-1000-8000-00805f9b34fb$/;
/** How the firmware loaders of Nordic, Zephyr, TI, Silicon Labs, Dialog, Cypress and ST begin. A write can erase a device. */
const FIRMWARE_UPDATE_SERVICE =
  /^(0000fe59|00001530|8e400001|8d53dc1d|f000ff[cd]0|1d14d6ee|0000fef5|00060000|0000fe20)-/;
const ANSWER_WITHIN_MS = 1500;
const PROBES = 2;

/** A connected BLE device, with its UUIDs in lower case. */
export interface GattDevice {
  characteristics: GattCharacteristic[];
  mtu: number;
  listen(to: GattCharacteristic, onBytes: (bytes: Uint8Array) => void): Promise<Stop>;
  write(to: GattCharacteristic, piece: Uint8Array): Promise<unknown>;
}

export const SMALLEST_MTU = 23;
const HEADER_BYTES = 3;
const LONGEST_VALUE_BYTES = 512;

/** Nothing that the device offers spoke as the kind that was asked for. */
export class Unrecognised extends Error {}

interface Pair {
  from: GattCharacteristic;
  /** A device that only speaks has none. */
  to?: GattCharacteristic;
}

interface Search {
  clock: Clock;
  wiring: Wiring;
  wanted: WantedOverBle;
  lastRoute?: string;
}

const routeOf = ({ from, to }: Pair) => [from.service, from.uuid, to?.uuid].join(' ');

function likelyPairs(characteristics: GattCharacteristic[], { wanted: { services, greeting }, lastRoute }: Search) {
  const isUsable = (service: string) =>
    !FIRMWARE_UPDATE_SERVICE.test(service) && (services.includes(service) || !STANDARD_SERVICE.test(service));
  const pairs = characteristics
    .filter(({ service, notifies }) => notifies && isUsable(service))
    .flatMap((from): Pair[] => {
      const writable = characteristics.filter(({ service, writes }) => writes && service === from.service);
      return writable.length > 0 || greeting ? writable.map((to) => ({ from, to })) : [{ from }];
    });
  return sortBy(pairs, [
    (pair) => routeOf(pair) !== lastRoute,
    ({ from }) => !services.includes(from.service),
    ({ from }) => services.indexOf(from.service),
  ]);
}

async function writeInPieces(device: GattDevice, { to }: Pair, bytes: Uint8Array) {
  if (!to) throw new Error('This device cannot be written to.');
  const size = Math.min(Math.max(device.mtu, SMALLEST_MTU) - HEADER_BYTES, LONGEST_VALUE_BYTES);
  for (let at = 0; at < bytes.length; at += size) await device.write(to, bytes.subarray(at, at + size));
}

/** If the pair speaks as the wanted device, it stays wired to the link. */
async function tryPair(device: GattDevice, pair: Pair, { clock, wiring, wanted }: Search) {
  const recognises = wanted.createRecogniser();
  const greet = async () => wanted.greeting && writeInPieces(device, pair, wanted.greeting);
  let hasAnswered = false;
  let wake = () => {};
  const stop = await device.listen(pair.from, (bytes) => {
    if (hasAnswered) return wiring.onBytes(bytes);
    hasAnswered = recognises(bytes);
    if (hasAnswered) wake();
  });
  try {
    for (let tried = 0; tried < PROBES && !hasAnswered; tried++) {
      await new Promise<void>((resolve, reject) => {
        wake = resolve;
        greet().then(() => clock.after(ANSWER_WITHIN_MS, resolve), reject);
      });
    }
  } finally {
    if (hasAnswered) wiring.defer(stop);
    else stop();
  }
  return hasAnswered;
}

/** BLE has no one serial service, so we keep the first pair of characteristics that the caller recognises. */
export async function findPipe(device: GattDevice, search: Search): Promise<Omit<Link, 'close'>> {
  search.wiring.onCharacteristics?.(device.characteristics);
  for (const pair of likelyPairs(device.characteristics, search)) {
    if (await tryPair(device, pair, search).catch(() => false)) {
      return { route: routeOf(pair), write: (bytes) => writeInPieces(device, pair, bytes) };
    }
  }
  throw new Unrecognised('The device did not answer as expected.');
}
