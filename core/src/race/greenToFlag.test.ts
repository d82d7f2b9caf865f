import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { loadRecord } from '../engine/storedRecord.ts';
import { createFuelLog } from './fuel/fuelLog.ts';
import { raceReport } from './report.ts';
import { reportCsv } from './reportCsv.ts';
import { driveOval, inLap, lap } from './testing/oval.ts';
import { raceCar } from './testing/raceCar.ts';

const HOUR_MS = 3_600_000;
const near = (seconds) => expect.closeTo(1000 * seconds, -3);
const driversOf = (car) => car.status().stints.map(({ driver }) => driver);
const startRace = (car, startMs = car.feed.nowMs()) => car.race.setRaceClock({ startMs, endMs: startMs + HOUR_MS });

async function reportOf(car, id) {
  return raceReport(await car.sessions.get(id), await loadRecord(car, id), createFuelLog(0));
}

test('a five-minute stand in the warm-up and all that follows the flag are no part of the race', async () => {
  const warmUp = [lap(95), inLap([300]), lap(120)];
  const race = [lap(100), lap(101), inLap([61]), lap(104), lap(103)];
  const car = await driveOval([...warmUp, ...race, lap(90), inLap([40]), lap()], { drivers: ['Jo', 'Kim'] });
  const [id, { laps }] = [car.sessionId(), car.state()];
  // Time runs out 30 s into the last lap, which is then finished.
  await car.race.setRaceClock({ startMs: laps[3].startMs, endMs: laps[7].startMs + 30_000 });
  for (const stop of car.status().stops) await car.editor.correctStop(id, stop, { fuel: { addedL: 9, isFull: true } });

  expect([car.pitGauge('stops'), car.pitGauge('lastStop'), car.pitGauge('stint')]).toEqual([1, near(91), NaN]);
  expect(car.status().stints).toMatchObject([{ driver: 'Kim' }, { driver: 'Jo', endMs: laps[7].endMs }]);

  await car.recorder.end();
  const report = await reportOf(car, id);
  expect(report).toMatchObject({
    stops: [{ lapNumber: 6 }],
    pitMs: near(91),
    stationaryMs: near(61),
    fuelAddedL: 9,
    stints: [{ laps: 3, fuelPerLapL: 3 }, { laps: 2 }],
    drivers: [
      { driver: 'Kim', laps: 3, bestMs: near(100) },
      { driver: 'Jo', laps: 2, bestMs: near(103) },
    ],
  });
  expect(reportCsv(report, 0, UNIT_SYSTEMS.metric).match(/^Stop/gm)).toHaveLength(1);
});

test('a car that is in the pits at the flag, and goes out long after, ended its race at pit entry', async () => {
  const car = await driveOval([lap(), lap(), inLap([900]), lap(), lap()]);
  const [{ startMs: cameInMs }] = car.status().stops;
  await car.race.setRaceClock({ startMs: 0, endMs: cameInMs + 60_000 });
  const { stops, stints } = await reportOf(car, car.sessionId());
  expect([stops, stints.at(-1).endMs, sumBy(stints, ({ laps }) => laps)]).toEqual([[], cameInMs, 2]);
});

test('no stint limit is called after the flag', async () => {
  const car = await raceCar({ race: { stintLimitMin: 3, stintWarningMin: 1 } });
  await car.race.setRaceClock({ startMs: 0, endMs: 60_000 });
  await car.roll([100, 200]);
  expect([car.spoken, car.status().stints[0].endMs]).toEqual([[], 60_000]);
});

test('the stint’s warning time is part of what the Race page and the wall are told', async () => {
  const car = await raceCar({ race: { stintLimitMin: 30, stintWarningMin: 2 } });
  expect(car.status().stintWarningMs).toBe(120_000);
});

test('the report and its CSV say how to take a stop that was not seen whole', async () => {
  const car = await raceCar();
  await car.roll([100, 3], [0, 30], [100, 10], [0, 10], [NaN, 60], [100, 3]);
  const report = await reportOf(car, car.sessionId());
  const rows = reportCsv(report, 0, UNIT_SYSTEMS.metric).split('\n');
  const column = rows[0].split(',').indexOf('Duration is');
  const words = rows.filter((row) => row.startsWith('Stop')).map((row) => row.split(',')[column]);
  expect([report.pitAccuracy, words]).toEqual(['atMost', ['exact', 'at most']]);
});

test('waiting in the pit lane for the start is no stop, and changes no driver', async () => {
  const car = await raceCar({ drivers: ['Jo', 'Kim'] });
  await car.roll([100, 10], [0, 60]);
  await startRace(car);
  await car.roll([0, 5], [100, 10]);
  expect([driversOf(car), car.pitGauge('stops')]).toEqual([['Jo'], 0]);
});

test.for([
  ['before there is a session', () => raceCar({ drivers: ['Jo', 'Kim', 'Sam'] })],
  ['on the way to the grid', () => driveOval([lap().slice(0, 20)], { drivers: ['Jo', 'Kim', 'Sam'] })],
])('a driver who is deleted %s gives up the seat at once', async ([, makeCar]) => {
  const car = await makeCar();
  await car.race.setDriverOrder(['Kim', 'Sam']);
  expect(car.state().driver).toBe('Kim');
  await startRace(car);
  expect([driversOf(car), car.status().drivers]).toEqual([['Kim'], ['Kim', 'Sam']]);
});

test('one who is deleted after the warm-up keeps its laps, but starts neither the race nor the next session', async () => {
  const [racing, parked] = [1, 2].map(() => driveOval([lap(), lap()], { drivers: ['Jo', 'Kim'] }));
  for (const car of [await racing, await parked]) {
    await car.race.setDriverOrder(['Kim']);
    if (car === (await parked)) await car.recorder.end();
    const { laps } = car.state();
    await startRace(car);
    expect([laps.map(({ driver }) => driver), driversOf(car)]).toEqual([['Jo', 'Jo'], ['Kim']]);
  }
  expect((await racing).state().laps.map(({ driver }) => driver)).toEqual(['Jo', 'Jo']);
});

test('one who is deleted during their stint finishes it, even if the clock is then put right', async () => {
  const car = await raceCar({ drivers: ['Jo', 'Kim'] });
  await startRace(car);
  await car.roll([100, 30]);
  await car.race.setDriverOrder(['Kim']);
  await startRace(car, 2000);
  await car.roll([0, 30], [100, 5]);
  expect(driversOf(car)).toEqual(['Jo', 'Kim']);
});
