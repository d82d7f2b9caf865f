import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const ROOT = path.resolve(import.meta.dirname, '..');
const read = (pattern) => readFileSync(globSync(`${ROOT}/${pattern}`)[0], 'utf8');

/** A library's Android source with our patch in it. No test compiles or runs this. */
function patched(library, file) {
  const [, ...hunks] = read(`patches/${library}+*.patch`).split(/^@@.*\n/m);
  const without = (lines, hunk) => hunk.replace(lines, '').replace(/^./gm, '');
  return hunks.reduce(
    (source, hunk) => source.replace(without(/^\+.*\n/gm, hunk), without(/^-.*\n/gm, hunk)),
    read(`node_modules/${library}/android/src/main/**/${file}`),
  );
}

test('Android’s voice outlives the activity', () => {
  expect(patched('expo-speech', 'SpeechModule.kt').match(/\w+(?= \{\s*\S+shutdown\(\))/g)).toEqual(['OnDestroy']);
});

test('Android’s motion sensors go on with the screen off', () => {
  const events = patched('expo-sensors', 'SensorProxy.kt').match(/On\w+(?= \{)/g);
  expect(events).toEqual(['OnStartObserving', 'OnStopObserving', 'OnDestroy']);
});

test('listening to a classic Bluetooth link that has gone throws nothing', () => {
  const source = patched('react-native-bluetooth-classic', 'RNBluetoothClassicModule.java');
  expect(/void addListener.*?DEVICE_READ == event(.*?)onDataReceived/s.exec(source)[1]).not.toContain('throw');
});
