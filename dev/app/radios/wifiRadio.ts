import type { TcpSockets } from '@rtd/app/src/links/adapters/tcpPipe';
import type { Datagrams } from '@rtd/app/src/links/adapters/wifi';
import { isDeviceKind, PROTOCOLS } from '@rtd/core/devices/devices';
import type { JoinedWifi } from '@rtd/core/links/address';
import { LOGGER_PORT, USUAL_ADDRESS } from '@rtd/core/logger/address';
import { hearDevices, type Paddock } from './paddock';

type Listener = (...details: unknown[]) => void;

function createEvents() {
  const listeners = new Map<string, Listener>();
  return {
    on: (event: string, listener: Listener) => void listeners.set(event, listener),
    emit: (event: string, ...details: unknown[]) => listeners.get(event)?.(...details),
  };
}

const TIMING_HOST = 'timing.test';

const hostOf = ({ id }: { id: string }) => `${id.toLowerCase().replace(/\W/g, '-')}.test`;
const usualHostOf = ({ id }: { id: string }) =>
  isDeviceKind(id) ? PROTOCOLS[id].wanted.wifi?.usualAddress.host : USUAL_ADDRESS;

/** Stands in for react-native-tcp-socket. No address is ever dialled: a usual one means the first device of its kind. */
export function simulatedTcpSockets(paddock: Paddock): TcpSockets {
  async function idAt(host?: string) {
    if (host === TIMING_HOST) return 'timing';
    const found = (await paddock.devices()).find((device) => host === usualHostOf(device) || host === hostOf(device));
    if (!found) throw new Error('No route to host');
    return found.id;
  }
  return {
    createConnection({ host }, onConnected) {
      const { on, emit } = createEvents();
      const link = idAt(host).then((id) =>
        paddock.open(
          id,
          (bytes) => emit('data', bytes),
          () => emit('close'),
        ),
      );
      link.then(onConnected, (error) => emit('error', error));
      const socket = {
        on,
        write: (bytes: Uint8Array, _encoding: undefined, done: Listener) =>
          link.then(({ write }) => write(bytes)).then(done, done),
        destroy: () =>
          void link.then(
            ({ close }) => close(),
            () => {},
          ),
      };
      return socket as unknown as ReturnType<TcpSockets['createConnection']>;
    },
  };
}

/** Stands in for NetInfo. */
export const simulatedJoinedWifi =
  (paddock: Paddock): JoinedWifi =>
  async () => ({ ipAddress: paddock.isOnLoggersNetwork ? '192.168.4.2' : '192.0.2.2', subnet: '255.255.255.0' });

/** Stands in for react-native-udp, and hears each logger's beacon. */
export function simulatedDatagrams(paddock: Paddock): Datagrams {
  return {
    createSocket() {
      const { on, emit } = createEvents();
      const close = hearDevices(paddock, (device) => {
        if (paddock.isOnLoggersNetwork || isDeviceKind(device.id)) return;
        const beacon = { name: device.name, port: LOGGER_PORT, ip: [hostOf(device)] };
        emit('message', new TextEncoder().encode(JSON.stringify({ beacon })), { address: hostOf(device) });
      });
      return { on, close, bind() {} } as unknown as ReturnType<Datagrams['createSocket']>;
    },
  };
}
