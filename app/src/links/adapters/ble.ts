import type { Clock } from '@rtd/core/base/clock';
import { findPipe, type GattDevice } from '@rtd/core/links/gatt';
import { CONNECT_WITHIN_MS, OPEN_WITHIN_MS, openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import { sharedScan } from '@rtd/core/links/sharedScan';
import { sightingByName, type SearchingTransport } from '@rtd/core/links/transport';
import { fromByteArray, toByteArray } from 'base64-js';
import { noop, once } from 'es-toolkit';
import type {
  BleErrorCode,
  BleManager,
  BleManagerOptions,
  ConnectionPriority,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import { requirePermission, type LinkPermission } from './permission';

export type BleRadio = Pick<
  BleManager,
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected'
  | 'requestConnectionPriorityForDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'servicesForDevice'
  | 'characteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'writeCharacteristicWithResponseForDevice'
  | 'writeCharacteristicWithoutResponseForDevice'
>;

const LARGEST_MTU = 517;
const QUICKEST_SCAN: ScanMode.LowLatency = 2;
const QUICKEST_LINK: ConnectionPriority.High = 1;
const LOCATION_IS_OFF: BleErrorCode.LocationServicesDisabled = 601;

/** iOS then keeps our links and requests when it ends the app for memory. Connecting as usual takes them up again. */
const RESTORATION = { restoreStateIdentifier: 'links', restoreStateFunction: noop };

/** An iPhone says Unknown until the user has answered its question. */
const settledState = (radio: BleRadio) =>
  new Promise<`${State}`>((resolve) => {
    const watch = radio.onStateChange((state: `${State}`) => {
      if (state === 'Unknown' || state === 'Resetting') return;
      watch.remove();
      resolve(state);
    }, true);
  });

async function explore(radio: BleRadio, id: string): Promise<GattDevice> {
  const { mtu } = await radio.discoverAllServicesAndCharacteristicsForDevice(id);
  const services = await radio.servicesForDevice(id);
  const found = await Promise.all(services.map(({ uuid }) => radio.characteristicsForDevice(id, uuid)));
  return {
    mtu,
    characteristics: found.flat().map((each) => ({
      service: each.serviceUUID,
      uuid: each.uuid,
      notifies: each.isNotifiable || each.isIndicatable,
      writes: each.isWritableWithResponse ? 'withResponse' : each.isWritableWithoutResponse ? 'withoutResponse' : null,
    })),
    async listen({ service, uuid }, onBytes) {
      const watch = radio.monitorCharacteristicForDevice(id, service, uuid, (_error, changed) => {
        if (changed?.value) onBytes(toByteArray(changed.value));
      });
      return () => watch.remove();
    },
    write: ({ service, uuid, writes }, piece) =>
      writes === 'withResponse'
        ? radio.writeCharacteristicWithResponseForDevice(id, service, uuid, fromByteArray(piece))
        : radio.writeCharacteristicWithoutResponseForDevice(id, service, uuid, fromByteArray(piece)),
  };
}

/** The radio is made at its first use, because making it is what shows an iPhone's question. */
export function bleTransport(
  createRadio: (options?: BleManagerOptions) => BleRadio,
  clock: Clock,
  permission?: LinkPermission,
  system: 'android' | 'ios' = 'android',
): SearchingTransport {
  // Android gives up on a device after 30 s, and our service keeps the app awake to try again.
  const waitsForDevice = system === 'ios';
  const radio = once(() => createRadio(RESTORATION));

  async function requireRadio() {
    await requirePermission(permission);
    const state = await settledState(radio());
    if (state !== 'PoweredOn') throw new LinkError(state === 'Unauthorized' ? 'denied' : 'off');
  }

  const scan = sharedScan<{ id: string; name: string }>(({ onHeard, onFailure }) => {
    radio()
      .startDeviceScan(null, { allowDuplicates: true, scanMode: QUICKEST_SCAN }, (error, device) => {
        if (error) return onFailure(error.errorCode === LOCATION_IS_OFF ? new LinkError('locationOff') : error);
        const name = device?.localName ?? device?.name;
        if (device && name) onHeard({ id: device.id, name });
      })
      .catch(onFailure);
    return () => radio().stopDeviceScan().catch(noop);
  });

  return {
    waitsForDevice,
    askPermission: permission?.ask ?? (async () => (await settledState(radio())) !== 'Unauthorized'),
    async scan(onSighting, signal, wanted) {
      await requireRadio();
      await scan(({ id, name }) => onSighting(sightingByName(id, name, wanted)), signal);
    },
    open: (id, listener, signal, { ble: wanted } = {}, lastRoute) =>
      openLink(listener, signal, async (wiring) => {
        if (!wanted) throw new LinkError('unreachable');
        await requireRadio();
        wiring.defer(() => radio().cancelDeviceConnection(id));
        const stopTimer = clock.after(CONNECT_WITHIN_MS, () =>
          waitsForDevice ? wiring.onWaiting?.() : wiring.onLost(),
        );
        await radio().connectToDevice(id, { requestMTU: LARGEST_MTU }).finally(stopTimer);
        const watch = radio().onDeviceDisconnected(id, () => wiring.onLost());
        wiring.defer(() => watch.remove());
        const stopLimit = clock.after(OPEN_WITHIN_MS, wiring.onLost);
        wiring.defer(stopLimit);
        await radio().requestConnectionPriorityForDevice(id, QUICKEST_LINK).catch(noop);
        return findPipe(await explore(radio(), id), { clock, wiring, wanted, lastRoute }).finally(stopLimit);
      }),
  };
}
