import { watched } from '@rtd/core/base/watched';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar';
import { testClock } from '../../../test/support/testClock';
import { paddockOf, phoneIn } from '../../../test/support/testPaddock';
import { androidBackground } from './androidBackground';
import { iosBackground } from './iosBackground';
import { keepCockpitRunning } from './keepCockpitRunning';
import { warningFor } from './warnings';

const MINUTE_MS = 60_000;

/** Like Android, it refuses to start a service while the app is out of view. */
function androidPhone() {
  const app = {
    currentState: 'active',
    notification: null,
    addEventListener: (_event, listener) => (app.goTo = (state) => listener((app.currentState = state))),
  };
  const service = {
    isRunning: () => app.notification !== null,
    async start(_task, { taskDesc }) {
      if (app.currentState !== 'active') throw new Error('startForegroundService() not allowed');
      app.notification = taskDesc;
    },
    updateNotification: async ({ taskDesc }) => (app.notification = taskDesc),
    stop: async () => (app.notification = null),
  };
  const battery = { isBatteryOptimizationEnabledAsync: async () => true };
  return { app, background: androidBackground({ service, battery, apiLevel: 36 }) };
}

function iPhone(granted) {
  const location = {
    isOn: false,
    getForegroundPermissionsAsync: async () => ({ granted }),
    hasStartedLocationUpdatesAsync: async () => location.isOn,
    startLocationUpdatesAsync: async () => (location.isOn = true),
    stopLocationUpdatesAsync: async () => (location.isOn = false),
  };
  return { location, background: iosBackground({ location, tasks: { defineTask: noop } }) };
}

test('an Android phone in a pocket waits for the logger, records, and sleeps once the day is over', async () => {
  const clock = testClock();
  const source = scripted([{ name: 'Speed', units: 'kph', value: 100 }]);
  const emulator = createEmulator({ clock, source, switchedOff: true, batchMs: 1000 });
  const { app, background } = androidPhone();
  keepCockpitRunning(await phoneIn(paddockOf({ emulator }), { clock }), background, app);
  const after = (ms) => clock.advance(ms).then(() => app.notification);

  expect(await after(1000)).toBe('Looking for the logger');
  app.goTo('background');
  expect(await after(20 * MINUTE_MS)).toBe('Looking for the logger');
  emulator.start();
  expect(await after(MINUTE_MS)).toBe('Recording');
  emulator.stop();
  expect(await after(55 * MINUTE_MS)).toBe('Looking for the logger');
  expect(await after(10 * MINUTE_MS)).toBeNull();
  app.goTo('active');
  expect(await after(1000)).toBe('Looking for the logger');
});

test('an iPhone uses location updates only to carry Wi-Fi', async () => {
  const { location, background } = iPhone(true);
  const locating = [];
  for (const activity of [{ link: 'ble' }, { link: 'wifi' }, null]) {
    await background.keepRunning(activity);
    locating.push(location.isOn);
  }
  expect(locating).toEqual([false, true, false]);
});

test('whatever would stop a link out of view is warned of', async () => {
  const titleFor = async (link, phone?) => (await warningFor(link, phone?.background))?.title;
  expect(await titleFor('serial')).toBe('Keep this tab in view');
  expect(await titleFor('wifi', iPhone(false))).toMatch('Wi-Fi stops');
  expect(await titleFor('classic', androidPhone())).toMatch('Battery saving');
  expect([await titleFor('wifi', iPhone(true)), await titleFor('ble', iPhone(false))]).toEqual([undefined, undefined]);
});

test('any source keeps the app running, by its frailest link, but a dongle in a parked car does not for ever', async () => {
  const car = await testCar();
  const sources = { state: watched([]) };
  let activity;
  const background = { keepRunning: async (next) => (activity = next) };
  keepCockpitRunning({ ...car, sources }, background, { currentState: 'background', addEventListener: noop });
  const anHourWith = (...statuses) => (
    sources.state.set(statuses),
    car.clock.advance(60 * MINUTE_MS).then(() => activity)
  );
  const raceBox = { kind: 'racebox', phase: 'connected', device: { link: 'ble' } };
  const parked = { kind: 'elm327', phase: 'connected', device: { link: 'wifi' }, advice: 'Turn the ignition on.' };

  expect(await anHourWith({ kind: 'phone', phase: 'connected' })).toMatchObject({ link: null });
  expect(await anHourWith(raceBox, parked)).toMatchObject({ link: 'wifi' });
  expect(await anHourWith({ ...raceBox, phase: 'searching' }, parked)).toBeNull();
});
