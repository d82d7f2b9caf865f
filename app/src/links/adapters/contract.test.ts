import { clockOf } from '@rtd/core/base/clock';
import { WANTED_LOGGER } from '@rtd/core/logger/wantedLogger';
import { range } from 'es-toolkit';
import { setImmediate as settle } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { simulatedTransports } from '../../../../dev/app/radios/simulatedTransports';
import { barePaddock } from '../testing/barePaddock';
import { simulatedSerial, simulatedWebBluetooth } from '../testing/browserRadios';
import { webBluetoothTransport } from './webBluetooth';
import { webSerialTransport } from './webSerial';

const clock = clockOf(globalThis);
const EVERY_BYTE = Uint8Array.from(range(768), (index) => index % 256);

const TRANSPORTS = {
  BLE: (paddock) => simulatedTransports(paddock, clock).ble,
  'classic Bluetooth': (paddock) => simulatedTransports(paddock, clock).classic,
  'Wi-Fi': (paddock) => simulatedTransports(paddock, clock).wifi,
  'Web Serial': (paddock) => webSerialTransport(simulatedSerial(paddock, 'one')),
  'Web Bluetooth': (paddock) => webBluetoothTransport(simulatedWebBluetooth(paddock, 'one', 'RaceCapture'), clock),
};

describe.each(Object.entries(TRANSPORTS))('%s', (_name, create) => {
  async function found() {
    const logger = barePaddock();
    const transport = create(logger);
    await transport.choose?.(WANTED_LOGGER);
    const [scan, opening] = [new AbortController(), new AbortController()];
    let sighting;
    await transport.scan((seen) => scan.abort((sighting = seen)), scan.signal, WANTED_LOGGER);
    const [heard, closes] = [[], []];
    const listener = { onBytes: (bytes) => heard.push(...bytes), onClosed: (reason) => closes.push(reason) };
    const open = () => transport.open(sighting.address, listener, opening.signal, WANTED_LOGGER);
    return { logger, sighting, heard, closes, open, opening };
  }

  test('finds a logger without talking to it', async () => {
    const { sighting, logger } = await found();
    expect(sighting).toMatchObject({ name: 'RaceCapture', isWanted: true });
    expect(logger.tries).toBe(0);
  });

  test('carries every byte value both ways, in order', async () => {
    const { logger, heard, open } = await found();
    await (await open()).write(EVERY_BYTE);
    logger.send(EVERY_BYTE.subarray(0, 301));
    logger.send(EVERY_BYTE.subarray(301));
    await settle();
    expect([[...logger.received], heard]).toEqual([[...EVERY_BYTE], [...EVERY_BYTE]]);
  });

  test('closing is told once, frees the logger and refuses writes', async () => {
    const { logger, closes, open } = await found();
    const link = await open();
    await Promise.all([link.close(), link.close()]);
    expect([closes, logger.clients.size]).toEqual([['requested'], 0]);
    await expect(link.write(EVERY_BYTE)).rejects.toMatchObject({ problem: 'lost' });
  });

  test('a power cut is told once, and the next link hears each byte once', async () => {
    const { logger, heard, closes, open } = await found();
    const lost = await open();
    logger.cutPower();
    await settle();
    await open();
    await lost.close();
    logger.send(Uint8Array.of(7));
    await settle();
    expect([closes, heard]).toEqual([['lost'], [7]]);
  });

  test('a logger that is off fails the opening, with no close', async () => {
    const { logger, closes, open } = await found();
    logger.isOn = false;
    await expect(open()).rejects.toThrow('No answer');
    expect(closes).toEqual([]);
  });

  test('a cancelled opening ends at once, and lets go of a logger that answers late', async () => {
    const { logger, closes, open, opening } = await found();
    const answer = Promise.withResolvers();
    logger.ready = answer.promise;
    const attempt = open();
    await settle();
    opening.abort();
    await expect(attempt).rejects.toThrow('Cancelled');
    answer.resolve();
    await settle();
    expect([logger.tries, logger.clients.size, closes]).toEqual([1, 0, []]);
  });

  test('cancelling after it has opened changes nothing', async () => {
    const { logger, open, opening } = await found();
    await open();
    opening.abort();
    await settle();
    expect(logger.clients.size).toBe(1);
  });
});
