import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { keepInternetReachable } from './mobileData';

const LOGGERS = { ipAddress: '192.168.4.2', subnet: '255.255.255.0' };

/** As Android ranks networks: Wi-Fi is the default if it reaches the internet, or if the user chose to stay on it. */
function android(wifi) {
  let [isBound, onChange] = [false, null];
  const isWifiDefault = () => Boolean(wifi?.hasInternet || wifi?.staysConnected);
  keepInternetReachable({
    network: {
      addNetworkStateListener: (listener) => (onChange = listener),
      getNetworkStateAsync: async () =>
        isWifiDefault()
          ? { type: 'WIFI', isInternetReachable: Boolean(wifi.hasInternet) }
          : { type: 'CELLULAR', isInternetReachable: true },
    },
    joinedWifi: async () => wifi,
    mobileData: { prefer: (isPreferred) => (isBound = isPreferred) },
  });
  return {
    join: (next) => onChange((wifi = next)),
    uplinksGoBy: () => settle().then(() => (isWifiDefault() && !isBound ? 'Wi-Fi' : 'mobile data')),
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
