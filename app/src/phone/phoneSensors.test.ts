import { expect, test } from 'vitest';
import { browserSensors } from './browserSensors';
import { phoneSensors } from './phoneSensors';

function phoneWith({ system = 'ios', permission = {}, isSwitchedOn = true, options = undefined } = {}) {
  const native = { options, starts: 0, listeners: {} };
  const sensor = (name) => ({
    setUpdateInterval() {},
    addListener: (listener) => ((native.listeners[name] = listener), { remove: () => delete native.listeners[name] }),
  });
  const location = {
    hasServicesEnabledAsync: async () => isSwitchedOn,
    getForegroundPermissionsAsync: async () => permission,
    hasStartedLocationUpdatesAsync: async () => native.options !== undefined,
    startLocationUpdatesAsync: async (_task, given) =>
      Object.assign(native, { options: given, starts: native.starts + 1 }),
    stopLocationUpdatesAsync: async () => (native.options = undefined),
  };
  const tasks = { defineTask: (_name, task) => (native.runTask = task) };
  return {
    native,
    ...phoneSensors({ system, location, tasks, accelerometer: sensor('accel'), gyroscope: sensor('gyro') }),
  };
}

test.each([
  [{ permission: { granted: true, ios: { accuracy: 'full' } } }, null],
  [{ permission: { granted: true, ios: { accuracy: 'reduced' } } }, 'approximate'],
  [{ permission: { granted: true, android: { accuracy: 'coarse' } } }, 'approximate'],
  [{ permission: { granted: false, status: 'undetermined' } }, 'unasked'],
  [{ permission: { granted: false, status: 'denied' } }, 'refused'],
  [{ permission: { granted: false, status: 'denied' }, isSwitchedOn: false }, 'switchedOff'],
])('%j is %s', async (system, obstacle) => {
  expect(await phoneWith(system).obstacle()).toBe(obstacle);
});

test('every fix of a batch is given, with what iOS does not know left blank, and an error passes', async () => {
  const [phone, fixes] = [phoneWith(), []];
  await phone.startGps((fix) => fixes.push(fix));
  expect(phone.native.options).toMatchObject({ accuracy: 6, foregroundService: {} });
  const at = (timestamp, coords) => ({ timestamp, coords: { latitude: 45, longitude: 7, ...coords } });
  const locations = [
    at(1000, { speed: 0, heading: -1, accuracy: 5 }),
    at(2000, { speed: -1, heading: 90, accuracy: -1 }),
  ];
  await phone.native.runTask({ data: { locations } });
  await phone.native.runTask({ data: null, error: { code: 0 } });
  expect(fixes).toMatchObject([
    { stampMs: 1000, speedMps: 0, headingDeg: null, accuracyM: 5 },
    { stampMs: 2000, speedMps: null, headingDeg: 90, accuracyM: Infinity },
  ]);
});

test('updates that outlived the app are taken up as they are, or ended', async () => {
  const phone = phoneWith({ options: {} });
  await phone.startGps(() => {});
  await phone.stopGps();
  expect([phone.native.starts, phone.native.options]).toEqual([0, undefined]);
});

test.each([
  ['ios', -1],
  ['android', 1],
])('on %s, a phone on its back has 1 g out of its screen, and turns in degrees', (system, z) => {
  const [phone, heard] = [phoneWith({ system }), []];
  const stop = phone.watchMotion((motion) => heard.push(motion));
  phone.native.listeners.gyro({ x: 0, y: 0, z: Math.PI });
  phone.native.listeners.accel({ x: 0, y: 0, z, timestamp: 12.5 });
  stop();
  const [{ clockMs, accelG, turnDegPerS }] = heard;
  expect([clockMs, accelG[2], turnDegPerS[2], phone.native.listeners]).toEqual([12_500, 1, 180, {}]);
});

test('a browser that goes on saying "prompt" is believed when it has answered', async () => {
  const obstacleAfter = async (getCurrentPosition) => {
    const permissions = { query: async () => ({ state: 'prompt' }) };
    const sensors = browserSensors({ permissions, geolocation: { getCurrentPosition } });
    return [await sensors.obstacle(), await sensors.askForLocation().then(sensors.obstacle)];
  };
  expect(await obstacleAfter((found) => found())).toEqual(['unasked', null]);
  expect(await obstacleAfter((_found, failed) => failed({ code: 1, PERMISSION_DENIED: 1 }))).toEqual([
    'unasked',
    'refused',
  ]);
});
