import { findPipe, NORDIC_UART, Unrecognised, wholeUuid } from '@rtd/core/links/gatt';
import { WANTED_LOGGER } from '@rtd/core/logger/wantedLogger';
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
const open = (transport, address = 'one', wanted = WANTED_LOGGER) =>
  transport.open(address, { onBytes: noop, onClosed: noop }, never, wanted);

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
      await expect(transport.scan(noop, never, WANTED_LOGGER)).rejects.toMatchObject({ problem: 'denied' });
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
      findPipe(device, { clock, wiring: { defer: noop }, wanted: WANTED_LOGGER.ble, lastRoute }),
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
    const scans = [search, list].map(({ signal }) => transport.scan(noop, signal, WANTED_LOGGER));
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

test('a classic link that drops as it connects fails the opening, and is not listened to', async () => {
  const logger = barePaddock();
  const radio = vi.mockObject(simulatedClassicRadio(logger), { spy: true });
  const connectToDevice = (address) => radio.connectToDevice(address).finally(logger.cutPower);
  await expect(open(classicTransport({ ...radio, connectToDevice }))).rejects.toMatchObject({ problem: 'lost' });
  expect(radio.onDeviceRead).not.toHaveBeenCalled();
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

describe('a device that is no logger', () => {
  const NAVIGATION = wholeUuid('1819');
  const RECEIVER = {
    isItsName: (name) => name.includes('GPS'),
    ble: { services: [NAVIGATION], createRecogniser: () => (bytes) => String(bytes).startsWith('$G') },
    wifi: { usualAddress: { host: 'receiver.test', port: 1818 } },
    serial: { baudRate: 4800 },
  };

  async function seenBy(transport, wanted, count) {
    const [seen, scan] = [new Map(), new AbortController()];
    const note = ({ address, isWanted }) => seen.set(address, isWanted).size === count && scan.abort();
    await transport.scan(note, scan.signal, wanted);
    return Object.fromEntries(seen);
  }

  test.each([
    ['BLE', (paddock) => bleTransport(() => simulatedBleRadio(paddock), testClock())],
    ['classic Bluetooth', (paddock) => classicTransport(simulatedClassicRadio(paddock))],
  ])('over %s, two searches at once each know their own', async (_name, create) => {
    const nearby = [
      { id: 'one', name: 'RaceCapture' },
      { id: 'two', name: 'Roof GPS' },
    ];
    const transport = create({ devices: async () => nearby });
    expect(await Promise.all([WANTED_LOGGER, RECEIVER].map((wanted) => seenBy(transport, wanted, 2)))).toEqual([
      { one: true, two: false },
      { one: false, two: true },
    ]);
  });

  test('over BLE, one that only speaks is heard on the standard service that was named, and is sent nothing', async () => {
    const [clock, heard, listeners] = [testClock(), [], new Set()];
    const device = {
      characteristics: [{ service: NAVIGATION, uuid: wholeUuid('2a67'), notifies: true, writes: null }],
      listen: async (_from, onBytes) => listeners.add(onBytes) && noop,
      write: vi.fn(),
    };
    const wiring = { defer: noop, onBytes: (bytes) => heard.push(String(bytes)) };
    await expect(findPipe(device, { clock, wiring, wanted: WANTED_LOGGER.ble })).rejects.toThrow(Unrecognised);

    clock.every(1000, () => listeners.forEach((onBytes) => onBytes(Buffer.from(`$GNRMC,${clock.monotonicMs()}`))));
    await Promise.all([findPipe(device, { clock, wiring, wanted: RECEIVER.ble }), clock.advance(3000)]);
    expect(heard).toEqual(['$GNRMC,2000', '$GNRMC,3000']);
    expect(device.write).not.toHaveBeenCalled();
  });

  test('over Wi-Fi it has its own port, and with no beacon nothing listens for one', async () => {
    const sockets = vi.mockObject(simulatedTcpSockets(barePaddock()), { spy: true });
    const transport = wifiTransport(sockets, null);
    for (const wanted of [RECEIVER, WANTED_LOGGER]) await open(transport, 'one.test', wanted);
    expect(sockets.createConnection.mock.calls.map(([{ port }]) => port)).toEqual([1818, 7223]);
    expect(await seenBy(transport, RECEIVER, 1)).toEqual({});
  });

  test('on a serial port it has its own speed, and does not change the logger’s addresses', async () => {
    const ports = [{ usbVendorId: 0x1546 }, {}, { usbVendorId: 0x16d0 }].map((info) => ({
      getInfo: () => info,
      open: ({ baudRate }) => Promise.reject(new Error(`${info.usbVendorId.toString(16)} at ${baudRate}`)),
    }));
    const transport = webSerialTransport({ getPorts: async () => ports });
    expect(await seenBy(transport, WANTED_LOGGER, 3)).toEqual({ 'USB port 1': true, 'Bluetooth port 1': false });
    await expect(open(transport, 'USB port 1')).rejects.toThrow('16d0 at 115200');
    await expect(open(transport, 'USB 1546 port 1', RECEIVER)).rejects.toThrow('1546 at 4800');
  });
});

test('closing a browser’s device list is no error', async () => {
  const requestPort = () => Promise.reject(new DOMException('No port selected by the user.', 'NotFoundError'));
  expect(await webSerialTransport({ requestPort, getPorts: async () => [] }).choose(WANTED_LOGGER)).toBeNull();
});
