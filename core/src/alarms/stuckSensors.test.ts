import { describe, expect, test } from 'vitest';
import { hasReferenceData } from '../../../test/support/referenceData.ts';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { forEachSample } from '../channels/sample.ts';
import { REAL_LOGS, realLog } from '../channels/testing/realLogs.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';
import { sessionAlarms } from './alarm.ts';
import { blankRule, rulesPreference } from './rule.ts';
import { watchSensors } from './stuckSensors.ts';

const [SPEED, RPM, OIL] = [channel('Speed', 'kph'), channel('RPM', 'rpm', 0), channel('OilPress', 'psi', 0)];
const COOLANT = channel('Coolant', 'C', 0);

/** A corner every 10 s. */
const wave = (s, middle, swing) => Math.round(middle + swing * Math.sin((Math.PI * s) / 5));
const healthy = (s) => ({ Speed: wave(s, 120, 50), RPM: wave(s, 5000, 1500), OilPress: wave(s, 50, 15), Coolant: 90 });

describe('in the car', () => {
  async function racing() {
    const [car, channels] = [await testCar(), [SPEED, RPM, OIL, COOLANT]];
    let tick = 0;
    async function drive(seconds, held = {}) {
      for (const end = tick + seconds * 5; tick < end; tick++) {
        car.send(channels, Object.values({ ...healthy(tick / 5), ...held }));
        await car.clock.advance(200);
      }
    }
    await drive(30);
    const raised = () => car.alarms.state.get().raised.map((alarm) => `${alarm.channel.name} ${alarm.side}`);
    return { ...car, drive, raised };
  }

  test('a dead oil pressure sensor is said once, leaves the gauges, and is listed from when it died', async () => {
    const { drive, raised, spoken, readings, preferences, documents, recorder } = await racing();
    const margin = {
      id: 'm',
      name: 'Margin',
      formula: 'OilPress - RPM / 100',
      inputUnits: [],
      units: '',
      precision: 0,
    };
    await preferences.set(mathChannelsPreference, [margin]);
    await drive(35, { OilPress: 47 });
    expect([raised(), spoken]).toEqual([['OilPress stuck'], ['Warning. Oil pressure stuck.']]);
    expect(['OilPress', 'Margin', 'Coolant'].map(readings.value)).toEqual([NaN, NaN, 90]);

    await drive(1, { OilPress: 55 });
    expect([raised(), readings.value('OilPress')]).toEqual([[], 55]);
    const { id, startMs } = recorder.state.get().session;
    expect(await documents.of(sessionAlarms, id).all()).toMatchObject([
      { side: 'stuck', worst: 47, startMs: startMs + 30_000, endMs: startMs + 65_000 },
    ]);
  });

  test('a dead sensor is noticed over a link that keeps dropping, and a drop does not bring it back', async () => {
    const { drive, raised, spoken, readings, clock } = await racing();
    for (let drops = 0; drops < 4; drops++) {
      await drive(15, { OilPress: 47 });
      await clock.advance(5000);
    }
    await drive(1, { OilPress: 47 });
    expect([raised(), readings.value('OilPress')]).toEqual([['OilPress stuck'], NaN]);
    expect(spoken).toHaveLength(1);
  });

  test('a rev counter that dies at 0 does not switch off the oil alarm', async () => {
    const { drive, raised, preferences } = await racing();
    const when = { channel: 'RPM', units: 'rpm', is: 'above', value: 2000 };
    await preferences.set(rulesPreference, [{ ...blankRule(OIL), low: { warn: null, alarm: 15 }, when }]);
    await drive(35, { RPM: 0 });
    await drive(1, { RPM: 0, OilPress: 5 });
    expect(raised()).toEqual(['OilPress low', 'RPM stuck']);
  });

  test('when a whole bus dies, a temperature that stopped with it is doubted until it moves', async () => {
    const { drive, raised, spoken } = await racing();
    await drive(1, { Coolant: 91 });
    await drive(35, { RPM: 5100, OilPress: 47, Coolant: 91 });
    expect([raised().length, spoken]).toEqual([3, ['Warning. 3 sensors stuck.']]);
    await drive(1, { RPM: 5100, OilPress: 47, Coolant: 92 });
    expect(raised()).toEqual(['RPM stuck', 'OilPress stuck']);
  });

  test.each([
    ['a speed that holds while the engine is worked', 93, ['Speed stuck']],
    ['nothing when the engine is revved in the garage', 0, []],
  ])('notices %s', async (_, Speed, expected) => {
    const { drive, raised } = await racing();
    await drive(120, { Speed });
    expect(raised()).toEqual(expected);
  });
});

function noticedAfterS(sensor, valueAt, speedAt = (s) => wave(s, 120, 50)) {
  const [{ take, stuck }, channels] = [watchSensors(), [SPEED, sensor]];
  for (let tMs = 0; tMs < 1_200_000; tMs += 200) {
    take({ tMs, channels, values: Float64Array.of(speedAt(tMs / 1000), valueAt(tMs / 1000)) });
    if (stuck().length > 0) return tMs / 1000;
  }
}

test('an oil pressure that was dead before the car left is noticed within eight corners', () => {
  expect(noticedAfterS(OIL, () => 32)).toBeLessThan(85);
});

test.each([
  ['a regulated fuel pressure', channel('FuelPress', 'bar', 1), (s) => (s < 60 ? wave(9 * s, 30, 1) / 10 : 3)],
  ['a tyre that has warmed up', channel('TirePressFL', 'psi', 1), (s) => Math.round(Math.min(s, 400 - s / 9) / 30) / 2],
  ['a brake that is no longer needed', channel('BrakeR', 'bar', 0), (s) => (s < 60 ? wave(s, 28, 30) : 1)],
  ['an oil pressure in whole bars', channel('OilPress', 'bar', 0), (s) => (s < 5 ? 5 : 4)],
  ['a sensor at the top of its range', { ...OIL, max: 100 }, (s) => (s < 60 ? wave(s, 50, 15) : 100)],
  ['cold oil on its relief valve for a minute', OIL, (s) => (s > 60 && s < 120 ? 80 : wave(s, 50, 15))],
  ['a channel that is no longer sent', OIL, (s) => (s < 60 ? wave(s, 50, 15) : NaN)],
  ['a channel that is sent now and then', OIL, (s) => (s < 60 ? wave(s, 50, 15) : s < 110 || s > 111 ? NaN : 48)],
  ['a dead engine on a tow rope', RPM, () => 0, (s) => wave(s, 25, 20)],
  ['a GPS that rests just off zero while the engine is warmed', RPM, (s) => wave(s, 3000, 1500), () => 0.4],
])('%s is not stuck', (_, ...drive) => {
  expect(noticedAfterS(...drive)).toBeUndefined();
});

describe.skipIf(!hasReferenceData)('real logs', () => {
  /** By name, when each was first called stuck. `dead` repeats its last value from then on. */
  async function stuckIn(file, dead = undefined, fromMs = 0) {
    const [{ sessions, session }, { take, stuck }, found] = [await realLog(file), watchSensors(), {}];
    let held;
    for await (const block of sessions.blocks(session.id, dead && { toMs: fromMs + 120_000 })) {
      const column = block.channels.findIndex(({ name }) => name === dead);
      forEachSample(block, (sample) => {
        const { tMs, values } = sample;
        if (Number.isFinite(values[column])) values[column] = held = tMs < fromMs ? values[column] : held;
        take(sample);
        for (const each of stuck()) found[each.channel.name] ??= tMs;
      });
    }
    return found;
  }

  test.for(REAL_LOGS)('%s raises no false alarm', async (file) => {
    expect(await stuckIn(file)).toEqual({});
  });

  test.for([
    ['racecapture/rc_adj.log', 'OilPress', 1000],
    ['racecapture/rc_adj.log', 'MAP', 2000],
    ['racecapture/sonoma.log', 'RPM', 500],
    ['racecapture/sonoma.log', 'Speed', 600],
    ['racecapture/transpolis-2022-57ch.log', 'OilPress', 150],
    ['racecapture/saint-priest-2019-both-directions.log', 'WheelSpeed', 100],
    ['vbo/road-america-vbox-hd2.vbo', 'Vehicle_Speed', 200],
  ])('%s: %s, killed at %d s, is noticed within 90 s', async ([file, name, atS]) => {
    const found = await stuckIn(file, name, atS * 1000);
    expect(Object.keys(found)).toEqual([name]);
    expect(found[name] / 1000 - atS).toBeLessThan(90);
  });
});
