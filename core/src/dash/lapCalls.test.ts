import { expect, test } from 'vitest';
import { blankRule, rulesPreference } from '../alarms/rule.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { OVAL_LINES, ovalDrive, ovalLap } from '../timing/testing/drives.ts';
import { timedCar } from '../timing/testing/timedCar.ts';
import { ownTracks } from '../tracks/library.ts';
import { bareTrack } from '../tracks/track.ts';
import { lapCallsPreference } from './lapCalls.ts';

async function spokenOn(laps, ...settings) {
  const car = await timedCar();
  await car.entries.of(ownTracks).put({ ...bareTrack('line', OVAL_LINES), id: 'own:oval' });
  for (const [preference, value] of settings) await car.preferences.set(preference, value);
  await car.drive(ovalDrive(laps));
  expect(car.state().laps).toHaveLength(laps.length);
  return car.spoken;
}

test('a lap is spoken with its gap to the lap that it was driven against, and a cut one with none', async () => {
  const laps = [127.24, 126.83, ovalLap(59.96, { halfStraightM: 150 })];
  expect(await spokenOn(laps, [lapCallsPreference, 'timeAndDelta'])).toEqual([
    '2, oh 7.2.',
    '2, oh 6.8. 0.4 faster.',
    '1, oh 0.0.',
  ]);
});

test('no lap is spoken unasked, over an alarm, or with times hidden', async () => {
  const asked = [lapCallsPreference, 'time'];
  const tooFast = { ...blankRule({ name: 'Speed', units: 'm/s' }), high: { warn: null, alarm: 10 } };
  expect(await spokenOn([40])).toEqual([]);
  expect(await spokenOn([40], asked, [hideTimesPreference, true])).toEqual([]);
  expect(new Set(await spokenOn([40], asked, [rulesPreference, [tooFast]]))).toEqual(new Set(['Alarm. Speed high.']));
});
