import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { bleTransport } from './links/adapters/ble';
import { FEATURES } from './shell/features';
import { press, renderApp, wait } from './testing/renderApp';

afterEach(() => jest.clearAllTimers());

async function reachPermissions(model: RegExp) {
  await press(model);
  await press('Next');
  await press('Later');
}

test('classic Bluetooth is offered on Android alone', async () => {
  await renderApp();
  await press(/Pro MK3/);
  expect(screen.getByText(Platform.OS === 'android' ? /The PIN is 1234/ : /join the Wi-Fi/)).toBeOnTheScreen();
});

test('refusing Bluetooth brings an explanation and a way to the settings, and does not bar the app', async () => {
  const refused = { isGranted: async () => false, ask: async () => false };
  await renderApp((services) => ({ ...services, transports: { ble: bleTransport(null, services.clock, refused) } }));
  await reachPermissions(/Newer model/);
  await press('Open the dashboard');
  expect(screen.getByText(/cannot reach your logger/)).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Open the dashboard');
  expect(screen.getByRole('button', { name: /Searching.*Bluetooth is not allowed/ })).toBeOnTheScreen();
});

test('with location refused, it connects, and every tab and Settings page draws', async () => {
  const { cockpit, emulator } = await renderApp();
  // A moving car would hide the tabs.
  emulator.override('Speed', 0);
  await reachPermissions(/Pro MK3/);
  await press('Open the dashboard');
  await wait(4000);
  expect(screen.getByRole('button', { name: /Connected.*Pro MK3.*2\.19\.0/ })).toBeOnTheScreen();

  await press('Create from enabled channels');
  expect(screen.getByRole('tab', { name: 'Channels 2' })).toBeOnTheScreen();

  for (const tab of [/Track/, /Analysis/, /Setup/]) {
    await press(tab, 'tab');
    expect(screen.getByRole('tab', { name: tab })).toBeSelected();
  }
  await press('Settings');
  for (const { title } of FEATURES.flatMap(({ screens = [] }) => screens).filter(({ inSettings }) => inSettings)) {
    await press(new RegExp(`^${title}`));
    expect(screen.getAllByRole('heading', { name: title })[0]).toBeOnTheScreen();
    await press('Back');
  }
  expect(cockpit.faults.recent.get()).toEqual([]);
});
