import { expect, test } from 'vitest';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { entering } from '../database/entry.ts';
import { loadRecord } from '../engine/storedRecord.ts';
import { flagChanges, flagSpellsOf, isYellowNow } from './flags.ts';
import { NO_SENSORS } from './fuel/fuelLog.ts';
import { checkLaps } from './officialLaps.ts';
import { raceReport } from './report.ts';
import { reportCsv } from './reportCsv.ts';
import { raceCar, SENSORS, simulatedRace } from './testing/raceCar.ts';

test('the crew’s flag counts only while the feed has none, and ends when the feed is back', () => {
  const said = [
    [0, 'green', 'feed'],
    [10, 'red', 'crew'],
    [20, 'none', 'feed'],
    [30, 'yellow', 'crew'],
    [35, 'yellow', 'crew'],
    [40, 'green', 'feed'],
  ].map(([atS, flag, by]) => ({ atMs: 1000 * atS, flag, by }));
  const flags = flagSpellsOf(said.toReversed());
  expect(flags).toEqual([
    { flag: 'green', by: 'feed', startMs: 0, endMs: 20_000 },
    { flag: 'yellow', by: 'crew', startMs: 30_000, endMs: 40_000 },
    { flag: 'green', by: 'feed', startMs: 40_000, endMs: null },
  ]);
  expect([25, 31, 60, 71].map((atS) => isYellowNow(1000 * atS, { stops: [], flags }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

/** A yellow from early in lap 5 to early in lap 7, so mild that its laps would pass for racing laps. */
async function raceWithMildYellow(sensor, beforeYellow = async () => {}) {
  const car = await raceCar({ race: { tankL: 60 } });
  const simulated = simulatedRace({ sensor, stops: [] });
  async function wave(flag, heldToMps) {
    simulated.driver.heldToMps = heldToMps;
    await car.editor.correct(car.sessionId(), (_record, atMs) => [entering(flagChanges, { atMs, flag, by: 'crew' })]);
  }
  const fuelAfter = async (laps) => (await simulated.driveLaps(car, laps), simulated.mechanics.fuelL);
  const perLapL = ((await fuelAfter(1)) - (await fuelAfter(4))) / 3;
  await beforeYellow(car, simulated.mechanics.fuelL);
  await wave('yellow', 30);
  await fuelAfter(6);
  await wave('green', Infinity);
  return { car, perLapL, leftL: await fuelAfter(8) };
}

test('yellow laps stay out of fuel use and of the report’s pace, which lists the flag', async () => {
  const { car, perLapL } = await raceWithMildYellow(SENSORS.flow);
  const { laps } = car.timing.state.get();
  expect(laps.filter(({ tags }) => tags.includes('flag')).map(({ number }) => number)).toEqual([5, 6, 7]);
  expect(laps[5].timeMs / laps[2].timeMs).toBeLessThan(1.15);
  expect(car.status().fuel.perLapL / perLapL).toBeCloseTo(1, 1);

  const session = { startMs: car.recorder.state.get().session.startMs, endMs: car.feed.nowMs() };
  const report = raceReport(session, await loadRecord(car, car.sessionId()), NO_SENSORS);
  expect(report.stints[0]).toMatchObject({ laps: 8, cleanLaps: 4 });
  expect(report.official.flags).toMatchObject([{ flag: 'yellow', by: 'crew', laps: 3 }, { flag: 'green' }]);
  expect(reportCsv(report, session.startMs, UNIT_SYSTEMS.metric)).toMatch(/^Yellow flag,"",,,[\d.]+,[\d.]+,,3,/m);
});

test('a tank that saw a yellow gives a racing lap’s use, and a range that holds the truth', async () => {
  const { car, perLapL, leftL } = await raceWithMildYellow(undefined, (dipped, litres) => dipped.race.setFuel(litres));
  await car.race.setFuel(leftL);
  const { fuel } = car.status();
  expect(fuel.perLapL).toBeGreaterThan(0.95 * perLapL);
  expect(fuel.lapsLeft.low).toBeLessThanOrEqual(leftL / perLapL);
  expect(fuel.lapsLeft.high).toBeGreaterThanOrEqual(leftL / perLapL);
});

test('the timekeeper’s laps show a missed passing and a lap time that differs, but a late start is neither', () => {
  const ours = [1, 2, 3, 4, 5, 6].map((number) => ({ number, endMs: number * 100_000, timeMs: 100_000, tags: [] }));
  const theirs = (...laps) => laps.map(([atS, count, timeMs]) => ({ atMs: 1000 * atS, laps: count, timeMs }));
  expect(checkLaps(theirs([301, 40, null], [402, 41, 100_020], [499, 42, 99_960], [900, 46, 100_000]), ours)).toEqual({
    count: { official: 42, shortBy: 0 },
    compared: 2,
    usualMs: 30,
    differing: [],
  });
  expect(checkLaps(theirs([100, 1, 100_000], [300, 2, 200_000], [400, 3, 100_000]), ours)).toMatchObject({
    count: { official: 3, shortBy: 1 },
    differing: [{ lap: { number: 3 }, officialMs: 200_000 }],
  });
});
