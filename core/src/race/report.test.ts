import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { loadRecord } from '../engine/storedRecord.ts';
import { createFuelLog } from './fuel/fuelLog.ts';
import { raceReport } from './report.ts';
import { reportCsv } from './reportCsv.ts';
import { racePreference } from './rules.ts';
import { lengthMs } from './stops/stop.ts';
import { driveOval, inLap, lap, withPitLines } from './testing/oval.ts';
import { raceCar, SENSORS, simulatedRace } from './testing/raceCar.ts';

/** Jo drives four laps and Kim five. The stop lasts 70 s, and 12 L fill the tank. */
async function finishedRace() {
  const laps = [
    lap(100),
    lap(101),
    lap(102),
    inLap([40]),
    lap(106),
    lap(106),
    lap(150),
    lap(106),
    inLap([5]),
    lap(120),
  ];
  const car = await driveOval(laps, { drivers: ['Jo', '=Kim'] });
  const id = car.sessionId();
  await car.editor.correctStop(id, car.status().stops[0], { fuel: { addedL: 12, isFull: true } });
  await car.recorder.end();
  const session = await car.sessions.get(id);
  const report = async () => raceReport(session, await loadRecord(car, id), createFuelLog(0));
  return { car, session, report };
}

test('the report gives each driver’s pace on clean laps, the time in the pits and the fuel', async () => {
  const { session, report } = await finishedRace();
  const near = (value) => expect.closeTo(value, -2);
  expect(await report()).toMatchObject({
    drivers: [
      { driver: 'Jo', laps: 4, bestMs: near(100_000), meanMs: near(101_000), deviationMs: near(816), fuelPerLapL: 3 },
      { driver: '=Kim', laps: 6, meanMs: near(106_000), deviationMs: near(0), fuelPerLapL: NaN },
    ],
    pitMs: expect.closeTo(105_000, -3),
    fuelAddedL: 12,
  });

  const [header, ...rows] = reportCsv(await report(), session.startMs, UNIT_SYSTEMS.imperial)
    .trim()
    .split('\n');
  expect(header).toMatch(/^Kind,Driver,.*,Fuel added \(gal\)$/);
  expect(rows.map((row) => row.split(',', 2).join())).toEqual([
    'Stint,"Jo"',
    `Stint,"'=Kim"`,
    'Stop,""',
    'Stop,""',
    'Driver,"Jo"',
    `Driver,"'=Kim"`,
  ]);
  expect(rows[2]).toMatch(/,3\.17$/);
});

test('a stored race is renamed and searched again, and keeps what the crew entered', async () => {
  const { car, session, report } = await finishedRace();
  const { stints, stops } = await report();
  await car.editor.nameStint(session.id, stints[1], 'Sam');
  await car.editor.correctStop(session.id, stops[1], { endMs: stops[1].startMs + 33_000 });

  // Pit exit moves 100 m up the lane, which takes 10 s off a stop.
  await car.raceOn(withPitLines(-200));
  await car.editor.findStopsAgain(session.id);
  const again = await report();
  expect(again.stops.map((stop) => [Math.round(lengthMs(stop) / 1000), stop.fuel?.addedL])).toEqual([
    [60, 12],
    [33, undefined],
  ]);
  expect(again.drivers).toMatchObject([
    { driver: 'Jo', laps: 4 },
    { driver: 'Sam', laps: 6 },
  ]);

  const undo = await car.editor.removeStop(session.id, again.stops[0]);
  await car.editor.findStopsAgain(session.id);
  expect((await report()).stops).toEqual([again.stops[1]]);
  await undo();
  await car.editor.findStopsAgain(session.id);
  expect((await report()).stops.map(({ fuel }) => fuel?.addedL)).toEqual([12, undefined]);
});

test('a percent sensor is read against the tank that the race was run with, not today’s', async () => {
  const car = await raceCar({ race: { tankL: 60 } });
  const race = simulatedRace({ sensor: SENSORS.percent, stops: [] });
  const heldAfter = async (count) => (await race.driveLaps(car, count), race.mechanics.fuelL);
  const perLapL = ((await heldAfter(2)) - (await heldAfter(8))) / 6;
  const id = car.sessionId();
  await car.recorder.end();
  await car.preferences.set(racePreference, { ...racePreference.initial, tankL: 120 });

  const [session, log] = [await car.sessions.get(id), createFuelLog(0)];
  await log.read(car.sessions, id);
  const [stint] = raceReport(session, await loadRecord(car, id), log).stints;
  expect(stint.fuelPerLapL / perLapL).toBeCloseTo(1, 1);
});
