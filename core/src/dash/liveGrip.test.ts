import { mean } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { hasReferenceData } from '../../../test/support/referenceData.ts';
import { testClock } from '../../../test/support/testClock.ts';
import { gripOf, readGrip } from '../analysis/grip.ts';
import { seriesOf, valueAt } from '../analysis/series.ts';
import { wholeOf } from '../analysis/stretch.ts';
import { opened } from '../analysis/testing/opened.ts';
import { ovalLog, SIDEWAYS } from '../analysis/testing/ovalLog.ts';
import { correctionsPreference } from '../channels/corrections.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { createReadings } from '../channels/readings.ts';
import { forEachSample } from '../channels/sample.ts';
import { realLog } from '../channels/testing/realLogs.ts';
import { readFixes } from '../timing/fixes/fixReader.ts';
import { ggCircleOn } from './bindings.ts';
import { createLiveGrip } from './liveGrip.ts';

/** What the ready-made g-g circle shows through a log: [tMs, across, up] at each sample. */
async function onTheDash({ sessions, session, preferences, faults }) {
  const readings = createReadings(testClock());
  const grip = createLiveGrip({ faults, preferences, readings });
  const [circle, shown] = [ggCircleOn(await sessions.channels(session.id), UNIT_SYSTEMS.metric), []];
  for await (const block of sessions.blocks(session.id)) {
    forEachSample(block, (sample) => {
      readings.take(sample);
      grip.take(sample);
      shown.push([sample.tMs, grip.read(circle, 0), grip.read(circle, 1)]);
    });
  }
  return { shown, phase: grip.phaseOf(circle) };
}

describe('on an oval', () => {
  async function driven(columns, storage) {
    const log = await opened(ovalLog([[], [], []], { columns }), { storage });
    return { ...log, ...log.storage };
  }
  const extremesIn = (shown) =>
    [1, 2].flatMap((axis) => [Math.min, Math.max].map((most) => most(...shown.map((row) => row[axis] || 0))));
  /** Left turns and braking at 8 m/s², and power at 4. */
  const TRUE_EXTREMES = [-0.816, 0, -0.816, 0.408].map((g) => expect.closeTo(g, 2));

  test('the circle is blank until the axes are found, and right from the start the next time', async () => {
    const log = await driven(SIDEWAYS);
    const [first, next] = [await onTheDash(log), await onTheDash(log)];
    expect([first.shown[0], next.shown[0]]).toEqual([
      [0, NaN, NaN],
      [0, 0, 0],
    ]);
    expect([extremesIn(first.shown), extremesIn(next.shown)]).toEqual([TRUE_EXTREMES, TRUE_EXTREMES]);
  });

  test('a logger that has since been turned round is found again', async () => {
    const before = await driven(SIDEWAYS);
    await onTheDash(before);
    const [speed, x, y] = Object.keys(SIDEWAYS);
    const turned = { [speed]: SIDEWAYS[speed], [x]: SIDEWAYS[y], [y]: SIDEWAYS[x] };
    const { shown } = await onTheDash(await driven(turned, before.storage));
    expect(extremesIn(shown.filter(([tMs]) => tMs > 30_000))).toEqual(TRUE_EXTREMES);
  });

  test('a sensor that does not follow the car shows nothing, until the user says which axis is which', async () => {
    const log = await driven({ ...SIDEWAYS, '"AccelX"|"m/s2"': ({ tMs }) => (9.80665 * Math.cos(tMs)).toFixed(3) });
    const { shown, phase } = await onTheDash(log);
    expect([phase, shown.filter(([, across]) => !Number.isNaN(across))]).toEqual(['noFit', []]);
    await log.preferences.set(correctionsPreference, [
      { name: 'AccelX', units: 'm/s2', meaning: 'lateralG', isFlipped: true },
      { name: 'AccelY', units: 'm/s2', meaning: 'longitudinalG' },
    ]);
    expect((await onTheDash(log)).shown[0]).toEqual([0, expect.closeTo(-1), 0]);
  });
});

describe.skipIf(!hasReferenceData)('real logs', () => {
  /** The mean of what was shown wherever GPS says: turning left, turning right, braking, and holding its speed. */
  async function meansAgainstGps({ sessions, session }, [across, up]) {
    const fixes = (await readFixes(sessions, session.id)).ofLap(session);
    const [lateral, longitudinal] = gripOf(fixes);
    const where = (shown, { y }, holds) =>
      mean(fixes.flatMap((fix, at) => (fix.speedMps > 8 && holds(y[at]) && valueAt(shown, fix.tMs)) || []));
    return [
      where(across, lateral, (g) => g < -0.4) < -0.35,
      where(across, lateral, (g) => g > 0.4) > 0.35,
      where(up, longitudinal, (g) => g < -0.3) < -0.25,
      Math.abs(where(up, longitudinal, (g) => Math.abs(g) < 0.1)) < 0.15,
    ];
  }

  test.for([
    'racecapture/rc_adj.log',
    'racecapture/sonoma.log',
    'racecapture/lincoln-2018-autocross.log',
    'racecapture/transpolis-2022-57ch.log',
    'racecapture/saint-priest-2019-both-directions.log',
    'racechrono/tianma-one-lap-v3.csv',
    'racebox/point-to-point.csv',
    'aim/imola-motorcycle-rs2.csv',
  ])('%s has turns across and braking down, on the dash and in analysis', async (file) => {
    const log = await realLog(file);
    const { shown } = await onTheDash(log);
    const column = (at) => shown.map((row) => row[at]);
    const live = [1, 2].map((axis) => seriesOf(column(0), column(axis)));
    const stored = await readGrip(log.sessions, wholeOf(log.session));
    expect(stored.source).toBe('sensor');
    for (const grip of [live, stored.grip]) expect(await meansAgainstGps(log, grip)).toEqual(Array(4).fill(true));
    const foundAt = shown.findIndex(([, across]) => !Number.isNaN(across));
    expect(column(1).slice(foundAt).filter(Number.isNaN)).toHaveLength(0);
  });

  test.for(['racecapture/baja-2025-200hz-no-fix.csv', 'motec/fsae-i2-export.csv'])(
    '%s, whose GPS tells nothing, shows no guess',
    async (file) => {
      const log = await realLog(file);
      expect((await onTheDash(log)).phase).toBe('tooEarly');
      expect(await readGrip(log.sessions, wholeOf(log.session))).toBeUndefined();
    },
  );
});
