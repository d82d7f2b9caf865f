import type { BleRadio } from '@rtd/app/src/links/adapters/ble';
import { pause, type Clock } from '@rtd/core/base/clock';
import { createListeners } from '@rtd/core/base/listeners';
import { NORDIC_UART, wholeUuid } from '@rtd/core/links/gatt';
import type { Link } from '@rtd/core/links/transport';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic, Device, Service, State } from 'react-native-ble-plx';
import { hearDevices, type Paddock } from './paddock';

const MTU = 185;
const PIECE_BYTES = MTU - 3;
const madeUp = (number: number) => `51a1000${number}-7223-4c0d-9a5e-0123456789ab`;

interface SerialService {
  service: string;
  from: string;
  to?: string;
}

const nordic = (number: number) => NORDIC_UART.replace('0001', `000${number}`);
/** The app has never heard of it. */
const LOGGERS_SERVICE: SerialService = { service: madeUp(1), to: madeUp(2), from: madeUp(3) };
const SERVICES_BY_ID: Record<string, SerialService | undefined> = {
  racebox: { service: NORDIC_UART, to: nordic(2), from: nordic(3) },
  nmea: { service: wholeUuid('1819'), from: wholeUuid('2a67') },
  elm327: { service: wholeUuid('fff0'), from: wholeUuid('fff1'), to: wholeUuid('fff2') },
};
const serialOf = (id: string) => SERVICES_BY_ID[id] ?? LOGGERS_SERVICE;

/** A battery, a firmware loader, and the device's own. */
function servicesOf(id: string): Record<string, Partial<Characteristic>[]> {
  const { service, from, to } = serialOf(id);
  return {
    [wholeUuid('180f')]: [{ uuid: wholeUuid('2a19'), isNotifiable: true }],
    [wholeUuid('fe59')]: [
      { uuid: '8ec90003-f315-4f60-9fb8-838830daea50', isIndicatable: true, isWritableWithResponse: true },
    ],
    [service]: [...(to ? [{ uuid: to, isWritableWithoutResponse: true }] : []), { uuid: from, isNotifiable: true }],
  };
}

/** Stands in for react-native-ble-plx's manager. */
export function simulatedBleRadio(paddock: Paddock): BleRadio {
  const links = new Map<string, Promise<Link>>();
  const notifications = createListeners<{ id: string; value: string }>();
  const drops = createListeners<string>();
  let stopScan = () => {};

  const linkTo = (id: string) => links.get(id) ?? Promise.reject(new Error(`Device ${id} is not connected`));
  const connected = (id: string) => linkTo(id).then(() => ({ id, mtu: MTU }) as Device);

  function notify(id: string, bytes: Uint8Array) {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      notifications.emit({ id, value: fromByteArray(bytes.subarray(at, at + PIECE_BYTES)) });
    }
  }

  return {
    onStateChange(listener) {
      void Promise.resolve('PoweredOn' as State).then(listener);
      return { remove() {} };
    },
    async startDeviceScan(_services, _options, listener) {
      stopScan = hearDevices(paddock, (device) => listener(null, device as Device));
    },
    stopDeviceScan: async () => stopScan(),
    async connectToDevice(id) {
      const onClosed = () => links.delete(id) && drops.emit(id);
      links.set(
        id,
        paddock.open(id, (bytes) => notify(id, bytes), onClosed),
      );
      return connected(id);
    },
    async cancelDeviceConnection(id) {
      // This also cancels a connection that is still being made.
      linkTo(id).then(
        ({ close }) => close(),
        () => {},
      );
      return { id } as Device;
    },
    onDeviceDisconnected: (id, listener) => ({
      remove: drops.subscribe((dropped) => dropped === id && listener(null, { id } as Device)),
    }),
    requestConnectionPriorityForDevice: connected,
    discoverAllServicesAndCharacteristicsForDevice: connected,
    servicesForDevice: async (id) => Object.keys(servicesOf(id)).map((uuid) => ({ uuid }) as Service),
    characteristicsForDevice: async (id, serviceUUID) =>
      servicesOf(id)[serviceUUID].map((each) => ({ serviceUUID, isIndicatable: false, ...each }) as Characteristic),
    monitorCharacteristicForDevice: (id, _service, uuid, listener) => ({
      remove: notifications.subscribe(
        (heard) =>
          heard.id === id && uuid === serialOf(id).from && listener(null, { value: heard.value } as Characteristic),
      ),
    }),
    writeCharacteristicWithResponseForDevice: () => Promise.reject(new Error('Write not permitted')),
    async writeCharacteristicWithoutResponseForDevice(id, _service, uuid, value) {
      const piece = toByteArray(value);
      if (uuid !== serialOf(id).to || piece.length > PIECE_BYTES) throw new Error('Write not permitted');
      await (await linkTo(id)).write(piece);
      return { uuid } as Characteristic;
    },
  };
}

const ADVERTISE_EVERY_MS = 100;

/** The same on an iPhone, where a request to connect lasts until the device answers or it is cancelled. */
export function simulatedIphoneRadio(paddock: Paddock, clock: Clock): BleRadio {
  const radio = simulatedBleRadio(paddock);
  const requests = new Map<string, symbol>();
  const isOn = async (id: string) => (await paddock.devices()).some((device) => device.id === id);
  return {
    ...radio,
    async connectToDevice(id) {
      const request = Symbol();
      requests.set(id, request);
      while (requests.get(id) === request) {
        if ((await isOn(id)) && requests.delete(id)) return radio.connectToDevice(id);
        await pause(clock, ADVERTISE_EVERY_MS);
      }
      throw new Error('Operation was cancelled');
    },
    // Withdrawing a request works, but rejects.
    cancelDeviceConnection: (id) =>
      requests.delete(id) ? Promise.reject(new Error('Operation was cancelled')) : radio.cancelDeviceConnection(id),
  };
}
