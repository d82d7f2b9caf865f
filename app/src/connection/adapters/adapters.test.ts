import { findLoggerPipe, NORDIC_UART } from '@rtd/core/logger/gatt';
import { noop, uniq } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { simulatedBleRadio } from '../../../../dev/app/radios/bleRadio';
import { simulatedClassicRadio } from '../../../../dev/app/radios/classicRadio';
import { simulatedTcpSockets } from '../../../../dev/app/radios/wifiRadio';
import { testClock } from '../../../../test/support/testClock';
import { barePaddock } from '../testing/barePaddock';
import { bleTransport } from './ble';
import { classicTransport } from './classic';
import { androidBluetoothPermission } from './permission';
import { tcpPipe } from './tcpPipe';
import { webSerialTransport } from './webSerial';
import { wifiTransport } from './wifi';

const never = new AbortController().signal;
const open = (transport, address = 'one') => transport.open(address, { onBytes: noop, onClosed: noop }, never);

describe('permissions', () => {
  test.each([
    ['ble', 30, ['ACCESS_FINE_LOCATION']],
    ['classic', 30, []],
    ['ble', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ['classic', 36, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('%s on Android level %i asks for %j', async (link, apiLevel, names) => {
    const granted = [];
    const android = {
      check: async (name) => granted.includes(name),
      requestMultiple: async (all) => granted.push(...all),
    };
    expect(await androidBluetoothPermission(android, link, apiLevel).ask()).toBe(true);
    expect(granted).toEqual(names.map((name) => `android.permission.${name}`));
  });

  test('without them neither Bluetooth library is touched', async () => {
    const refused = { isGranted: async () => false };
    for (const transport of [bleTransport(() => null, testClock(), refused), classicTransport(null, refused)]) {
      await expect(transport.scan(noop, never)).rejects.toMatchObject({ problem: 'denied' });
      await expect(open(transport)).rejects.toMatchObject({ problem: 'denied' });
    }
  });

  test.each([
    ['Unauthorized', 'denied'],
    ['PoweredOff', 'off'],
  ])('an iPhone whose radio settles as %s is told so', async (state, problem) => {
    function onStateChange(listener) {
      queueMicrotask(() => ['Unknown', state].forEach(listener));
      return { remove: noop };
    }
    const transport = bleTransport(() => ({ onStateChange }), testClock());
    await expect(open(transport)).rejects.toMatchObject({ problem });
    expect(await transport.askPermission()).toBe(problem !== 'denied');
  });

  test('classic Bluetooth that is off is told so', async () => {
    const radio = { ...simulatedClassicRadio(barePaddock()), isBluetoothEnabled: async () => false };
    await expect(open(classicTransport(radio))).rejects.toMatchObject({ problem: 'off' });
  });
});

describe('BLE', () => {
  const OWN = 'abcd0001-0000-4000-8000-000000000000';
  const SERVICES = ['0000180a-0000-1000-8000-00805f9b34fb', '0000fe59-0000-1000-8000-00805f9b34fb', OWN, NORDIC_UART];

  async function servicesProbed(lastRoute?) {
    const clock = testClock();
    const [probed, listeners] = [[], new Map()];
    const device = {
      mtu: 517,
      characteristics: SERVICES.map((service) => ({ service, uuid: 'both', notifies: true, writes: 'withResponse' })),
      listen: async ({ service }, onBytes) => listeners.set(service, onBytes) && (() => listeners.delete(service)),
      async write({ service }) {
        probed.push(service);
        listeners.get(service)(Buffer.from(service === OWN ? '{"ver":{}}\n' : 'OK\n'));
      },
    };
    const [{ route }] = await Promise.all([
      findLoggerPipe(device, clock, { defer: noop }, lastRoute),
      clock.advance(9000),
    ]);
    return { route, probed: uniq(probed), listening: [...listeners.keys()] };
  }

  test('the Nordic service is tried first, a firmware loader never, and what answered is tried first next time', async () => {
    const first = await servicesProbed();
    expect(first).toMatchObject({ probed: [NORDIC_UART, OWN], listening: [OWN] });
    expect((await servicesProbed(first.route)).probed).toEqual([OWN]);
  });

  test('the search and the list of devices share one scan, which ends with the last of them', async () => {
    const radio = vi.mockObject(simulatedBleRadio(barePaddock()), { spy: true });
    const transport = bleTransport(() => radio, testClock());
    const [search, list] = [new AbortController(), new AbortController()];
    const scans = [search, list].map(({ signal }) => transport.scan(noop, signal));
    await expect.poll(() => radio.startDeviceScan).toHaveBeenCalled();
    search.abort();
    await scans[0];
    expect(radio.stopDeviceScan).not.toHaveBeenCalled();
    list.abort();
    await scans[1];
    expect(radio.startDeviceScan).toHaveBeenCalledOnce();
    expect(radio.stopDeviceScan).toHaveBeenCalledOnce();
  });
});

describe('Wi-Fi', () => {
  /** As Android routes: a bound socket reaches only the Wi-Fi, and any other only what lies beyond it. */
  const phoneWith = (wifi, elsewhere) => ({
    createConnection: (options, onConnected) =>
      simulatedTcpSockets(options.interface === 'wifi' ? wifi : elsewhere).createConnection(options, onConnected),
  });

  test('with the logger on Wi-Fi and the server on mobile data, both flow', async () => {
    const [logger, server] = [barePaddock(), barePaddock()];
    const sockets = phoneWith(logger, server);
    const links = [await open(wifiTransport(sockets), 'one.test'), await open(tcpPipe(sockets), 'one.test:8080')];
    await links[0].write(Buffer.from('to the logger'));
    await links[1].write(Buffer.from('to the server'));
    expect([String(logger.received), String(server.received)]).toEqual(['to the logger', 'to the server']);
  });

  test('a logger on the phone’s own hotspot is reached unbound', async () => {
    const logger = barePaddock();
    const noWifi = { devices: () => Promise.reject(new Error('Interface wifi unreachable')) };
    await open(wifiTransport(phoneWith(noWifi, logger)), 'one.test');
    expect(logger.clients.size).toBe(1);
  });
});

test('closing a browser’s device list is no error', async () => {
  const requestPort = () => Promise.reject(new DOMException('No port selected by the user.', 'NotFoundError'));
  expect(await webSerialTransport({ requestPort, getPorts: async () => [] }).choose()).toBeNull();
});
