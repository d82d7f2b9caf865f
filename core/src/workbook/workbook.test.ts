import { describe, expect, test } from 'vitest';
import { betweenOf, readBetween } from '../analysis/chart/between.ts';
import { scaleOf, setScaleIn } from '../analysis/chart/strips.ts';
import { bandOf, pyramidOf } from '../analysis/chart/thinning.ts';
import { usualPicks, WHOLE_SESSION, withFastest, withLap, withoutSlot } from '../analysis/picks.ts';
import { seriesOf } from '../analysis/series.ts';
import { wholeOf } from '../analysis/stretch.ts';
import { opened } from '../analysis/testing/opened.ts';
import { ovalLog } from '../analysis/testing/ovalLog.ts';
import { layoutSchema, removePanel, setPanelOptions } from '../panels/layout.ts';
import { addressOf, picksAt, sessionsIn, windowAt, zoomOf } from './address.ts';
import { readyMadeSheets } from './readyMade.ts';
import { keptSheets, sheetsOf, withLayout, withName, withoutSheet } from './sheets.ts';
import { plansFor, traceOptions, withPicked, withShared } from './traceOptions.ts';

const channelsOf = (units) => Object.entries(units).map(([name, units]) => ({ name, units, precision: 1, rateHz: 10 }));
const WHEELS = { RD_Speed: 'km/h', RUD_Speed: 'km/h', LD_Speed: 'km/h', LUD_Speed: 'km/h' };
const HEIGHTS = { Height_RF: 'mm', Height_LF: 'mm', Height_LR: 'mm', Height_RR: 'mm' };
const FORMULA_CAR = channelsOf({
  ...{ Speed: 'kph', TPS: '%', Brake_F: 'Bar', Brake_R: 'Bar', Steering: 'deg', Altitude: 'm', RPM: '' },
  ...{ WaterTemp: 'C', OilTemp: 'C', OilPress: 'KPa', FuelPressur: 'Bar', Batterie: 'V', ...WHEELS, ...HEIGHTS },
});
const remembered = { strips: [], map: [], histogram: [], across: [], up: [] };
const TIMED = { channels: FORMULA_CAR, hasLaps: true, hasMap: true, hasDebrief: true, hasVideo: false, remembered };
const DYNO = { ...TIMED, channels: channelsOf({ RPM: '' }), hasLaps: false, hasMap: false, hasDebrief: false };
const stripsIn = ({ layout }) => layout.find(({ id }) => id === 'traces').options.strips.map((each) => each.channels);
const kindsIn = ({ layout }) => layout.map(({ kind }) => kind);

describe('ready-made sheets', () => {
  test('put what measures the same thing on one scale', () => {
    const [driver, brakes, engine, chassis] = readyMadeSheets(TIMED);
    expect(kindsIn(driver)).toEqual(['debrief', 'traces', 'map', 'laps']);
    expect(stripsIn(driver)).toEqual([['Speed'], ['TPS'], ['Brake_F']]);
    expect(stripsIn(brakes)).toEqual([['Speed'], ['Brake_F', 'Brake_R'], Object.keys(WHEELS)]);
    expect(stripsIn(engine)).toEqual([
      ['RPM'],
      ['TPS'],
      ['OilPress', 'FuelPressur'],
      ['WaterTemp', 'OilTemp'],
      ['Batterie'],
    ]);
    expect(stripsIn(chassis)).toEqual([['Speed'], ['Steering'], Object.keys(HEIGHTS)]);
  });

  test('leave out what a session cannot fill, and can be stored as they are', () => {
    const [driver, brakes] = readyMadeSheets(DYNO);
    expect([kindsIn(driver), stripsIn(driver), stripsIn(brakes)]).toEqual([['traces'], [['RPM']], []]);
    for (const { layout } of [TIMED, DYNO].flatMap((each) => readyMadeSheets({ ...each, hasVideo: true }))) {
      expect(layoutSchema.parse(layout)).toEqual(layout);
      for (const { kind, options } of layout)
        expect(kind !== 'traces' || traceOptions.safeParse(options).success).toBe(true);
    }
  });

  test('begin with the traces that the first release remembered', () => {
    const [driver] = readyMadeSheets({ ...TIMED, remembered: { ...remembered, strips: ['OilPress', 'RPM'] } });
    expect(stripsIn(driver)).toEqual([['OilPress'], ['RPM']]);
  });

  test('keep their debrief when their channels are changed on a session that has none', () => {
    const [onDyno] = readyMadeSheets(DYNO);
    const kept = withLayout([], onDyno, setPanelOptions(onDyno.layout, 'traces', { strips: [{ channels: ['MAP'] }] }));
    const [driver] = sheetsOf(readyMadeSheets(TIMED), keptSheets.read(keptSheets.changesFor(kept, [])));
    expect([kindsIn(driver), stripsIn(driver)]).toEqual([['debrief', 'traces', 'map', 'laps'], [['MAP']]]);
  });

  test('stay as they were arranged and named, until they are reset', () => {
    const ready = readyMadeSheets(TIMED);
    const kept = withName(withLayout([], ready[0], removePanel(ready[0].layout, 'map')), ready[0], 'Brakes');
    const [driver, brakes] = sheetsOf(readyMadeSheets(DYNO), kept);
    expect([driver.name, brakes.name, kindsIn(driver)]).toEqual(['Brakes', 'Brakes 2', ['debrief', 'traces', 'laps']]);
    expect(sheetsOf(ready, withoutSheet(kept, 'driver'))).toEqual(ready);
  });
});

describe('strips', () => {
  const [speed, tps] = FORMULA_CAR;
  const strips = [{ channels: ['Boost', 'Speed'] }, { channels: ['Knock'] }];

  test('keep a channel that the session lacks, whatever is picked', () => {
    expect(plansFor(strips, FORMULA_CAR)).toEqual([{ channels: [speed] }, { channels: [] }]);
    expect(withPicked(strips, [tps], FORMULA_CAR).map(({ channels }) => channels)).toEqual([
      ['Boost'],
      ['Knock'],
      ['TPS'],
    ]);
    expect(withShared(strips, 0, 'Knock')).toEqual([{ channels: ['Boost', 'Speed', 'Knock'] }]);
  });

  test('hold a set scale through a change of units, and beyond the data', () => {
    const scale = { from: null, to: 100, units: '°C' };
    expect(setScaleIn({ scale }, '°F')).toEqual({ to: expect.closeTo(212) });
    expect(setScaleIn({ scale }, 'bar')).toEqual({});
    const plotted = [{ lines: [pyramidOf(seriesOf([0, 1], [110, 120]))], smallestRange: 1 }];
    const scaleFor = (setScale) => scaleOf({ plotted, setScale }, { from: 0, to: 1 });
    expect(scaleFor({ from: 0, to: 50 })).toEqual({ from: 0, to: 50 });
    expect(scaleFor({ to: 100 })).toEqual({ from: expect.closeTo(89.2), to: 100 });
  });

  test('have a band from the lowest lap to the highest', () => {
    const laps = [30, 80, 50].map((level) => pyramidOf(seriesOf([0, 10], [level, level])));
    const frame = { across: { from: 0, to: 10 }, up: { from: 0, to: 100 }, width: 10, height: 100 };
    const tops = [...bandOf(laps, frame, 2).matchAll(/\d+ (\d+) /g)].map(([, top]) => top / 10);
    expect(new Set(tops)).toEqual(new Set([20, 70]));
  });
});

describe('between two cursors', () => {
  test('the mean is weighted by time, and a gap has no figures', () => {
    const series = seriesOf([0, 100, 200, 1000, 2000, 3000], [10, 40, 20, 20, NaN, 5]);
    expect(betweenOf(series, { from: 100, to: 600 })).toEqual({ first: 40, last: 20, min: 20, max: 40, mean: 24 });
    expect(Object.values(betweenOf(series, { from: 1500, to: 2500 })).some(Number.isFinite)).toBe(false);
  });

  test('a session that is read in pieces gives them too', async () => {
    const rows = Array.from({ length: 101 }, (_, row) => `${row * 100},${1000 + row * 10}`);
    const { reader, session } = await opened(['"Interval"|"ms"|0|0|1,"RPM"|""|0|8000|10', ...rows].join('\n'));
    const rpm = (await reader.channels(session.id)).filter(({ name }) => name === 'RPM');
    expect(await readBetween(reader, wholeOf(session), rpm, { from: 2000, to: 4000 })).toEqual([
      { first: 1200, last: 1400, min: 1200, max: 1400, mean: 1300 },
    ]);
  });
});

describe('an address', async () => {
  const { laps } = await opened(ovalLog([19, 20, 18, 17, 16].map((apexMps) => [{ apexMps }])));
  const theirs = laps.map((lap) => ({ ...lap, sessionId: 'a_b-C' }));
  const usual = usualPicks(laps[0], laps);
  const numbersIn = ({ picks }) => picks.laps.map(({ number }) => number);

  test.each([
    [usual, { lap: '1' }],
    [WHOLE_SESSION, { lap: '0' }],
    [withoutSlot(usual, 1), { lap: '1', beside: 'none' }],
    [withFastest(usual, laps), { lap: '1', beside: '2~3~4~5' }],
    [withLap(usual, 1, theirs[2], laps), { lap: '1', against: '3-a_b-C' }],
    [
      { ...usual, usesBestPasses: true },
      { lap: '1', debrief: 'corners' },
    ],
  ])('gives its laps back: %#', (picks, address) => {
    expect(addressOf(picks, laps)).toEqual(address);
    const others = theirs.filter(({ sessionId }) => sessionsIn(address).includes(sessionId));
    expect(picksAt(address, laps, others)).toEqual({ picks, lost: 0 });
  });

  test('the fastest laps leave out one that took twice as long', () => {
    const withStop = laps.map((lap) => (lap.number === 4 ? { ...lap, timeMs: 2 * lap.timeMs } : lap));
    expect(numbersIn({ picks: withFastest(usual, withStop) })).toEqual([1, 2, 3, 5]);
  });

  test('counts the laps that are gone, and shows the rest', () => {
    const found = picksAt({ lap: '1', against: '9~3~3~1~2-gone' }, laps);
    expect([numbersIn(found), found.lost]).toEqual([[1, 3], 2]);
    expect(picksAt({ lap: 'x' }, laps)).toEqual({ picks: WHOLE_SESSION, lost: 1 });
  });

  test('holds a zoom, and shows all for one that makes no sense', () => {
    for (const window of [
      { from: 0.25, to: 0.4 },
      { from: 0.000001, to: 0.00003 },
    ])
      expect(windowAt(zoomOf(window))).toEqual(window);
    for (const zoom of ['', 'x', '0.5', '0.6-0.2', '0-2', '-1-1']) expect(windowAt(zoom)).toEqual({ from: 0, to: 1 });
  });
});
