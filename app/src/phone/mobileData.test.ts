import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { keepInternetReachable } from './mobileData';

const LOGGERS = { ipAddress: '192.168.4.2', subnet: '255.255.255.0' };

/** As Android ranks networks: Wi-Fi is the default if it reaches the internet, or if the user chose to stay on it. */
function android(wifi) {
  let [isHeld, isBound, onChange] = [false, false, null];
  const isWifiDefault = () => Boolean(wifi?.hasInternet || wifi?.staysConnected);
  // A socket stays on the network that it was made on.
  const networkNow = () => (isWifiDefault() && !(isHeld && isBound) ? 'Wi-Fi' : 'mobile data');
  const callers = {
    fetch: () => settle().then(networkNow),
    openSocket: () => Object.assign(new EventTarget(), { goesBy: networkNow() }),
  };
  const libraries = {
    network: {
      addNetworkStateListener: (listener) => (onChange = listener),
      getNetworkStateAsync: async () =>
        isWifiDefault()
          ? { type: 'WIFI', isInternetReachable: Boolean(wifi.hasInternet) }
          : { type: 'CELLULAR', isInternetReachable: true },
    },
    joinedWifi: async () => wifi,
    mobileData: { hold: (isOn) => (isHeld = isOn), prefer: (isPreferred) => (isBound = isHeld && isPreferred) },
  };
  return {
    ...keepInternetReachable(libraries, callers),
    isMobileDataUp: () => isHeld,
    join: (next) => onChange((wifi = next)),
    uplinksGoBy: () => settle().then(networkNow),
  };
}

test('told to stay on the logger’s Wi-Fi, the phone still streams over mobile data, until it leaves', async () => {
  const phone = android({ ...LOGGERS, staysConnected: true });
  expect(await phone.uplinksGoBy()).toBe('mobile data');
  phone.join({ ipAddress: '10.0.0.7', subnet: '255.255.255.0', hasInternet: true });
  expect(await phone.uplinksGoBy()).toBe('Wi-Fi');
  phone.join({ ...LOGGERS, staysConnected: true });
  expect(await phone.uplinksGoBy()).toBe('mobile data');
});

test.each([
  ['a paddock network with the team’s server', { ...LOGGERS, ipAddress: '192.168.1.7', staysConnected: true }],
  ['a home router at the logger’s address', { ...LOGGERS, hasInternet: true }],
])('%s is still used', async (_name, wifi) => {
  expect(await android(wifi).uplinksGoBy()).toBe('Wi-Fi');
});

test.each(['open', 'close'])(
  'a server on the logger’s Wi-Fi is dialled over it, and after its %s Podium is dialled over mobile data',
  async (outcome) => {
    const phone = android({ ...LOGGERS, staysConnected: true });
    await settle();
    expect(phone.openSocket('wss://pit.test/api/uplink').goesBy).toBe('mobile data');
    const socket = phone.openSocket('ws://192.168.4.3:8080/api/uplink');
    expect([socket.goesBy, phone.isMobileDataUp()]).toEqual(['Wi-Fi', true]);
    socket.dispatchEvent(new Event(outcome));
    expect(await phone.uplinksGoBy()).toBe('mobile data');

    socket.dispatchEvent(new Event('close'));
    expect(await phone.fetch('http://192.168.4.3/api/teams')).toBe('Wi-Fi');
    expect(await phone.fetch('https://192.168.4.pit.test/tracks')).toBe('mobile data');
  },
);
