import { DEV_EXPORT_DIR, exportDevApp } from '@rtd/dev/front/expo';
import { execFile } from 'node:child_process';
import { cpSync, globSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const ROOT = path.resolve(import.meta.dirname, '..');
const at = (folder) => path.resolve(ROOT, folder);
const ENV = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Text that survives bundling, from the bridge, the simulated BLE radio and the streaming stand-in. */
const STAND_IN_MARKS = ['/dev/link/', '-7223-4c0d-9a5e-', '/dev/podium'];

async function run(folder, [tool, ...args], env = {}) {
  const options = { cwd: at(folder), env: { ...ENV, NODE_ENV: 'production', ...env } };
  return (await promisify(execFile)(at(`node_modules/.bin/${tool}`), args, options)).stdout;
}

const exportTo = (output, project, ...platforms) =>
  run(project, [
    'expo',
    'export',
    '--max-workers',
    '2',
    '--output-dir',
    at(output),
    ...platforms.flatMap((name) => ['-p', name]),
  ]);

/** The app's own words are looked for too, to show that the right files were read. */
function marksIn(output, platform) {
  const bundles = globSync(`${at(output)}/_expo/static/js/${platform}/*.{js,hbc}`);
  const code = Buffer.concat(bundles.map((file) => readFileSync(file)));
  expect(code.includes('Which logger is in your car?')).toBe(true);
  return STAND_IN_MARKS.filter((mark) => code.includes(mark));
}

describe('bundles', { timeout: 900_000 }, () => {
  test('the app bundles for iOS, Android and the web with no stand-in', async () => {
    await exportTo('.build/phones', 'app', 'ios', 'android');
    await exportTo('app/dist', 'app', 'web');
    expect([marksIn('.build/phones', 'ios'), marksIn('.build/phones', 'android'), marksIn('app/dist', 'web')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('the same search finds every stand-in in the dev entry point', async () => {
    await exportDevApp();
    expect(marksIn(DEV_EXPORT_DIR, 'web')).toEqual(STAND_IN_MARKS);
  });
});

describe('native projects', () => {
  // Prebuild rewrites the project that it runs in.
  const COPY = '.build/prebuild';
  const read = (pattern) => readFileSync(globSync(`${at(COPY)}/${pattern}`)[0], 'utf8');

  beforeAll(async () => {
    rmSync(at(COPY), { recursive: true, force: true });
    for (const name of ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins']) {
      cpSync(at(`app/${name}`), at(`${COPY}/${name}`), { recursive: true });
    }
    await run(COPY, ['expo', 'prebuild', '--no-install'], { GOOGLE_MAPS_API_KEY: 'key-from-the-environment' });
  });

  test('Android may use Bluetooth, location and a foreground service, and needs no BLE hardware', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(
      [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"/g)].map(([, name]) => name),
    ).toEqual(
      expect.arrayContaining([
        ...['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION', 'INTERNET'],
        ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_CONNECTED_DEVICE', 'POST_NOTIFICATIONS', 'WAKE_LOCK'],
        ...['FOREGROUND_SERVICE_LOCATION', 'HIGH_SAMPLING_RATE_SENSORS'],
      ]),
    );
    expect(manifest).toMatch(/ACTIVITY_RECOGNITION"[^>]*tools:node="remove"/);
    expect(manifest).toMatch(/BLUETOOTH_SCAN"[^>]*neverForLocation/);
    expect(manifest).toMatch(/RNBackgroundActionsTask"[^>]*foregroundServiceType="connectedDevice"/);
    expect(manifest).toMatch(/geo\.API_KEY"[^>]*"key-from-the-environment"/);
    expect(manifest).toContain('usesCleartextTraffic="true"');
    expect(manifest).not.toMatch(/bluetooth_le|ACCESS_BACKGROUND_LOCATION|RECORD_AUDIO|CAMERA/);
  });

  test('Android declares each permission once, as Google Play demands, and location for every version', () => {
    const ours = read('android/app/src/main/AndroidManifest.xml').match(/<uses-permission[^>]*>/g);
    // Gradle fetches RxAndroidBle for ble-plx, and merges in each element that has no match by tag and name.
    const fromRxAndroidBle = ['COARSE', 'FINE']
      .map((kind) => `<uses-permission-sdk-23 android:name="android.permission.ACCESS_${kind}_LOCATION"`)
      .filter((theirs) => !ours.some((element) => element.startsWith(theirs)));
    const declared = [...ours, ...fromRxAndroidBle].filter((element) => !element.includes('tools:node="remove"'));
    const names = declared.map((element) => /android:name="(.*?)"/.exec(element)[1]);
    expect(names).toEqual([...new Set(names)]);
    expect(declared.filter((element) => /LOCATION.*maxSdkVersion/.test(element))).toEqual([]);
  });

  test('Android names the app to a tile server', () => {
    expect(read('android/app/src/main/**/MainApplication.kt')).toMatch(
      /super\.onCreate\(\)\n.*\n\s*System\.setProperty\("http\.agent", "RaceTelemetryDashboard\/[\d.]+"\)/,
    );
  });

  test('Android links our module for mobile data, and builds the patched speech and sensors from source', async () => {
    const { modules, configuration } = JSON.parse(
      await run('app', ['expo-modules-autolinking', 'resolve', '--json', '-p', 'android']),
    );
    const projects = modules.flatMap((module) => module.projects).map(({ name }) => name);
    expect(projects).toEqual(expect.arrayContaining(['mobile-data', 'expo-speech']));
    expect(configuration.buildFromSource).toEqual(['expo-sensors', 'expo-speech']);
  });

  test('iOS explains each permission in our own words, and has its background modes', () => {
    const plist = read('ios/*/Info.plist');
    const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)];
    expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
      BluetoothAlways: expect.stringContaining('logger'),
      LocalNetwork: expect.stringContaining('logger'),
      LocationWhenInUse: expect.stringContaining('track'),
    });
    const modes = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist)[1].match(/[\w-]+(?=<\/string>)/g);
    expect(modes).toEqual(expect.arrayContaining(['audio', 'bluetooth-central', 'location']));
  });

  test('iOS starts our code when it launches the app with no window, by a call that Expo declares', () => {
    const labelsIn = (swift, start) =>
      new RegExp(`${start}recreateRootView\\(([^)]*)`).exec(swift)?.[1].match(/\b[a-z]\w*:/g);
    const delegate = read('ios/*/AppDelegate.swift');
    const factory = readFileSync(at('node_modules/expo/ios/Expo/ExpoReactNativeFactory.swift'), 'utf8');
    expect(delegate).toMatch(/let factory = ExpoReactNativeFactory.*self\.window == nil.*return super\.application/s);
    expect(labelsIn(delegate, 'factory.')).toEqual([...labelsIn(factory, 'public func ')]);
    const [, component] = /moduleName: "(\w+)"/.exec(delegate);
    expect(readFileSync(at('app/src/shell/start.tsx'), 'utf8')).toContain(`registerComponent('${component}'`);
  });

  test('classic Bluetooth is linked on Android and left out on iOS', async () => {
    async function linkedOn(platform) {
      const config = await run('app', ['expo-modules-autolinking', 'react-native-config', '--json', '-p', platform]);
      return Object.keys(JSON.parse(config).dependencies)
        .filter((name) => /ble-plx|bluetooth/.test(name))
        .sort();
    }
    expect(await linkedOn('android')).toEqual(['react-native-ble-plx', 'react-native-bluetooth-classic']);
    expect(await linkedOn('ios')).toEqual(['react-native-ble-plx']);
  });
});
