import { describe, expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { checkDraft } from '../math/draft.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';
import { withMath } from '../math/mathReader.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { CHANNELS, ovalDrive } from '../timing/testing/drives.ts';
import { timedCar } from '../timing/testing/timedCar.ts';
import { storedLapValues } from './lapValues.ts';
import { valueAt } from './series.ts';
import { readSignals, wholeOf } from './stretch.ts';
import { opened } from './testing/opened.ts';
import { ovalLog } from './testing/ovalLog.ts';
import { usualFormulas } from './usualFormulas.ts';

const { metric } = UNIT_SYSTEMS;
const checked = (fields, channels) =>
  checkDraft({ id: fields.name, inputUnits: [], units: '', precision: 2, ...fields }, [], channels, metric);
const LAP_M = 1200 + 100 * Math.PI;

describe('formulas read the lap’s own channels', () => {
  const FORMULAS = { Lost: '"Lap delta"', Gone: '"lap distance"', Clock: '"Lap time"', Count: '"Lap number"' };
  const definedOn = (channels) =>
    Object.entries(FORMULAS).map(([name, formula]) => checked({ name, formula }, channels).ready);

  test('in a stored session, against its best lap', async () => {
    const { reader, session, laps } = await opened(ovalLog([[], [{ apexMps: 15 }]]));
    const channels = await reader.channels(session.id);
    const math = withMath(
      reader,
      () => definedOn(channels),
      undefined,
      storedLapValues(reader, () => laps),
    );
    const signals = await readSignals(math, laps[1], Object.keys(FORMULAS));
    // The last 100 m are taken at 40 m/s on both laps.
    const atMs = laps[1].timeMs - 2500;
    expect(signals.map((signal) => valueAt(signal, atMs))).toEqual([
      expect.closeTo((laps[1].timeMs - laps[0].timeMs) / 1000, 1),
      expect.closeTo(LAP_M - 100, -1),
      expect.closeTo(atMs / 1000, 2),
      2,
    ]);
    const [before] = await math.traces(session.id, ['Gone'], { toMs: laps[0].startMs - 1 });
    expect([before.values.length > 0, before.values.some(Number.isFinite)]).toEqual([true, false]);
    expect(checked({ name: 'Sum', formula: 'integral("Lap delta")' }, channels).problems.formula).toContain('integral');
  });

  test('on the dash, but not the times where they are hidden', async () => {
    const car = await timedCar();
    await car.preferences.set(mathChannelsPreference, definedOn(CHANNELS));
    const rows = ovalDrive([40, 40, 40, 44]);
    await car.drive(rows.slice(0, -230));
    const { currentLap, laps } = car.state();
    const lapS =
      (rows.at(-231).tMs - rows[0].tMs + car.recorder.state.get().session.startMs - currentLap.startMs) / 1000;
    const read = () => Object.keys(FORMULAS).map(car.readings.value);
    expect(car.gauge('delta')).toBeGreaterThan(500);
    expect(read()).toEqual([
      expect.closeTo(car.gauge('delta') / 1000, 1),
      expect.closeTo((laps[0].distanceM * (lapS - car.gauge('delta') / 1000)) / 40, -1),
      expect.closeTo(car.gauge('lapTime') / 1000, 1),
      currentLap.number,
    ]);
    await car.preferences.set(hideTimesPreference, true);
    await car.drive(rows.slice(-230, -220));
    expect(read().map(Number.isFinite)).toEqual([false, true, false, true]);
  });
});

describe('ready-made formulas', async () => {
  const gearOf = (mps) => (mps < 26 ? 0 : mps < 33 ? 1 : 2);
  const columns = {
    '"Speed"|"mph"': ({ mps }) => (mps / 0.44704).toFixed(2),
    '"RPM"|""': ({ mps }) => Math.round(mps * [240, 190, 150][gearOf(mps)]),
    '"TPS"|"%"': ({ throttle }) => (throttle === 30 ? 4 : Math.max(4, throttle)),
    '"Brake_F"|"psi"': ({ brake }) => 10 * brake,
    '"Brake_R"|"bar"': ({ brake }) => ((brake * 5) / 14.5038).toFixed(3),
    '"AccelX"|"G"': () => 0.3,
    '"AccelY"|"G"': () => -0.4,
    ...Object.fromEntries(
      ['LF', 'RF', 'LR', 'RR'].map((at) => [
        `"WheelSpeed${at}"|"kph"`,
        ({ mps }) => (mps * (at[1] === 'R' ? 3.78 : 3.6)).toFixed(3),
      ]),
    ),
    '"Shock_FL"|"in"': ({ tMs }) => ((tMs % 100_000) / 1000).toFixed(1),
  };
  const { reader, session, laps } = await opened(ovalLog([[], [], []], { columns }));
  const channels = await reader.channels(session.id);

  // On a straight, under braking, in a corner and on the way out of it.
  test.for([
    ['Gear', [4, 3, 2, 3]],
    ['Combined g', [0.5, 0.5, 0.5, 0.5]],
    ['Coasting', [0, 0, 1, 0]],
    ['Brake balance', [NaN, 66.7, NaN, NaN]],
    ['Wheel slip', [5, 5, 5, 5]],
    ['Damper speed FL', [25.4, 25.4, 25.4, 25.4]],
  ])('%s', async ([name, expected]) => {
    const fitted = await usualFormulas(channels)
      .find((each) => each.name === name)
      .fit({ reader, stretch: wholeOf(session) }, metric);
    const [signal] = await readSignals(
      withMath(reader, () => [checked(fitted, channels).ready]),
      laps[0],
      [name],
    );
    expect([2000, 6900, 12_000, 18_400].map((atMs) => Number(valueAt(signal, atMs).toFixed(1)))).toEqual(expected);
  });

  test('coasting holds steady while a brake sensor at rest jitters around zero', async () => {
    const jitter = ({ tMs }) => [0, -1, 0, 1][Math.round(tMs / 100) % 4];
    const noisy = {
      ...columns,
      '"TPS"|"%"': ({ tMs }) => (tMs % 20_000 > 10_000 ? 100 : 0),
      '"Brake_F"|"psi"': (at) => (at.tMs % 20_000 < 2000 ? 20 : jitter(at)),
    };
    const { reader, session } = await opened(ovalLog([[]], { columns: noisy }));
    const [all, stretch] = [await reader.channels(session.id), wholeOf(session)];
    const { formula } = await usualFormulas(all)
      .find(({ name }) => name === 'Coasting')
      .fit({ reader, stretch }, metric);
    const offBelow = Number(/Brake_F < (\S+)/.exec(formula)[1]);
    expect([offBelow > 1, offBelow < 4]).toEqual([true, true]);
  });

  test('say what they need, where a car lacks it', () => {
    const lacking = usualFormulas(channels.filter(({ name }) => name === 'Speed'));
    expect(lacking.map(({ fit, detail }) => !fit && detail.startsWith('Needs'))).toEqual(Array(6).fill(true));
  });
});
