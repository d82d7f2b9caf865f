import { describe, expect, test } from 'vitest';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { sessionAlarms } from '../alarms/alarm.ts';
import { blankRule, rulesPreference } from '../alarms/rule.ts';
import { correctionsPreference } from '../channels/corrections.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';

const CHANNELS = [channel('Speed', 'm/s'), channel('Coolant', 'C', 0)];
const math = (name, formula) => ({ id: name, name, formula, inputUnits: [], units: '', precision: 1 });
const [ODOMETER, DOUBLE] = [math('Odometer', 'integral(Speed)'), math('Double', '2 * Coolant')];

async function carOn(phone) {
  const car = await testCar(phone);
  async function drive(seconds, coolant, channels = CHANNELS) {
    for (let tick = 0; tick < seconds * 10; tick++) {
      car.send(channels, [20, coolant, 0].slice(0, channels.length));
      await car.clock.advance(100);
    }
  }
  /** The old cockpit is never told. Its disk goes, as it would in a kill. */
  async function killedFor(ms) {
    await car.recorder.flush();
    const sql = { ...car.sql };
    Object.assign(car.sql, { run: () => new Promise(() => {}), exec: () => new Promise(() => {}) });
    await car.clock.advance(ms);
    return carOn({ sql, clock: car.clock });
  }
  const listed = () => car.documents.of(sessionAlarms, car.recorder.state.get().session.id).all();
  return { ...car, drive, killedFor, listed };
}

async function newCar() {
  const car = await carOn();
  await car.preferences.set(mathChannelsPreference, [ODOMETER, DOUBLE]);
  await car.preferences.set(rulesPreference, [{ ...blankRule(CHANNELS[1]), high: { warn: null, alarm: 105 } }]);
  return car;
}

describe('after a restart in mid-session', () => {
  test('peaks stand, from long before and from the last second', async () => {
    const before = await newCar();
    await before.drive(2, 60);
    await before.drive(130, 90);
    await before.drive(0.2, 101);
    const { drive, dash } = await before.killedFor(5000);
    await drive(1, 90);
    expect([dash.peaks.of('Coolant', 'low'), dash.peaks.of('Coolant', 'high')]).toEqual([60, 101]);
    expect(dash.peaks.of('Double', 'high')).toBe(202);
  });

  test('a peak that was reset stays reset', async () => {
    const before = await newCar();
    await before.drive(2, 101);
    before.dash.peaks.reset('Coolant');
    await before.drive(2, 95);
    const { drive, dash } = await before.killedFor(5000);
    await drive(1, 90);
    expect([dash.peaks.of('Coolant', 'high'), dash.peaks.of('Double', 'high')]).toEqual([95, 202]);
  });

  test('an integral goes on from its total, and never shows less', async () => {
    const before = await newCar();
    await before.drive(130.1, 90);
    const { drive, send, readings, clock } = await before.killedFor(5000);
    send(CHANNELS, [20, 90]);
    expect(readings.value('Odometer')).toBeNaN();
    await clock.advance(100);
    await drive(10, 90);
    expect(readings.value('Odometer')).toBeCloseTo(20 * 140);
  });

  test('an alarm that has passed is listed with its worst reading, and does not sound', async () => {
    const before = await newCar();
    for (const coolant of [90, 110, 130, 120]) await before.drive(1, coolant);
    const { drive, listed, spoken } = await before.killedFor(60_000);
    expect(await listed()).toMatchObject([{ worst: 130 }]);
    await drive(1, 90);
    const [{ startMs, endMs, worst }, ...others] = await listed();
    expect([worst, endMs - startMs, others, spoken]).toEqual([130, 2900, [], []]);
  });

  test('an alarm that goes on sounds again, and is listed once', async () => {
    const before = await newCar();
    for (const coolant of [90, 110, 130]) await before.drive(1, coolant);
    const { drive, listed, spoken } = await before.killedFor(5000);
    await drive(1, 112);
    expect([await listed(), spoken]).toMatchObject([[{ worst: 130, endMs: null }], ['Alarm. Coolant high.']]);
  });
});

test.each([
  ['another math channel is saved', (car) => car.preferences.set(mathChannelsPreference, [ODOMETER]), 1],
  ["the logger's channels change", () => {}, 1, [...CHANNELS, channel('RPM')]],
  [
    'its input is corrected',
    (car) => car.preferences.set(correctionsPreference, [{ name: 'Speed', units: 'm/s', isFlipped: true }]),
    -1,
  ],
])(
  "an integral on the dash still counts from the session's start after %s",
  async (_, change, sign, channels = CHANNELS) => {
    const car = await newCar();
    await car.drive(70, 90);
    await change(car);
    await car.drive(5.1, 90, channels);
    expect(car.readings.value('Odometer')).toBeCloseTo(sign * 20 * 75);
  },
);
