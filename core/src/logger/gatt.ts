import { groupBy, sortBy } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Stop } from '../base/listeners.ts';
import type { Wiring } from '../links/openLink.ts';
import { LinkError } from '../links/problems.ts';
import type { GattCharacteristic, Link } from '../links/transport.ts';
import { createLineReader, encodeMessage } from './lines.ts';

export const NORDIC_UART = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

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

type Pair = ReturnType<typeof likelyPairs>[number];

function likelyPairs(characteristics: GattCharacteristic[], lastRoute?: string) {
  const usable = characteristics.filter(
    ({ service }) => !STANDARD_SERVICE.test(service) && !FIRMWARE_UPDATE_SERVICE.test(service),
  );
  const pairs = Object.entries(groupBy(usable, ({ service }) => service)).flatMap(([service, own]) =>
    own
      .filter(({ notifies }) => notifies)
      .flatMap((from) =>
        own.filter(({ writes }) => writes).map((to) => ({ from, to, route: `${service} ${from.uuid} ${to.uuid}` })),
      ),
  );
  return sortBy(pairs, [({ route }) => route !== lastRoute, ({ to }) => to.service !== NORDIC_UART]);
}

async function writeInPieces(device: GattDevice, { to }: Pair, bytes: Uint8Array) {
  const size = Math.min(Math.max(device.mtu, SMALLEST_MTU) - HEADER_BYTES, LONGEST_VALUE_BYTES);
  for (let at = 0; at < bytes.length; at += size) await device.write(to, bytes.subarray(at, at + size));
}

/** If the pair answers `getVer`, it stays wired to the link. */
async function tryPair(device: GattDevice, pair: Pair, clock: Clock, wiring: Wiring) {
  let hasAnswered = false;
  let wake = () => {};
  const probe = createLineReader(({ name }) => {
    hasAnswered ||= name === 'ver';
    if (hasAnswered) wake();
  });
  const stop = await device.listen(pair.from, (bytes) => (hasAnswered ? wiring.onBytes(bytes) : probe.take(bytes)));
  try {
    for (let tried = 0; tried < PROBES && !hasAnswered; tried++) {
      await new Promise<void>((resolve, reject) => {
        wake = resolve;
        writeInPieces(device, pair, encodeMessage('getVer', null)).then(
          () => clock.after(ANSWER_WITHIN_MS, resolve),
          reject,
        );
      });
    }
  } finally {
    if (hasAnswered) wiring.defer(stop);
    else stop();
  }
  return hasAnswered;
}

/** The maker does not publish its BLE service, so we keep the pair of characteristics that answers as a logger. */
export async function findLoggerPipe(
  device: GattDevice,
  clock: Clock,
  wiring: Wiring,
  lastRoute?: string,
): Promise<Omit<Link, 'close'>> {
  const { characteristics } = device;
  wiring.onCharacteristics?.(characteristics);
  for (const pair of likelyPairs(characteristics, lastRoute)) {
    if (await tryPair(device, pair, clock, wiring).catch(() => false)) {
      return { route: pair.route, write: (bytes) => writeInPieces(device, pair, bytes) };
    }
  }
  throw new LinkError(lastRoute ? 'silent' : 'notALogger');
}
