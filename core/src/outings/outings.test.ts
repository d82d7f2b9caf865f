import { range, sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { loadResults } from '../engine/storedRecord.ts';
import { raceStops } from '../race/greenToFlag.ts';
import { pitRulesPreference } from '../race/rules.ts';
import { stopsMade } from '../race/stops/stop.ts';
import { sessionLaps } from '../timing/laps/stored.ts';
import { secondsOf } from '../timing/testing/drives.ts';
import { lapsOfOuting, outingAt } from './outing.ts';
import { lap, LAP_M, paddockLap, rowsOf, switchedOffAtRest, trackDay } from './testing/trackDay.ts';
import { importRows, trackDayCar } from './testing/trackDayCar.ts';

const DAY = [
  [64, 63, 62],
  [62, 61],
  [61, 60, 62],
];
const ROWS = rowsOf(trackDay(DAY));
const LOGGERS = [
  ['on', ROWS],
  ['off', switchedOffAtRest(ROWS)],
];

const byOuting = ({ outings, laps }) => outings.map((outing) => secondsOf(lapsOfOuting(outing, laps)).map(Math.round));
const stored = (car) => loadResults(car, car.state().sessionId);

describe.for(LOGGERS)('three outings, with the logger %s in the paddock', ([, rows]) => {
  test('are three on import and after re-timing, with no 12-minute lap', async () => {
    const car = await trackDayCar();
    const imported = await importRows(rows, { storage: car });
    expect(byOuting(imported)).toEqual(DAY);
    expect(imported.laps.map(({ number }) => number)).toEqual(range(1, 9));
    await car.editor.retime(imported.session.id, null);
    expect(byOuting(await loadResults(car, imported.session.id))).toEqual(DAY);
  });

  test('are three on the dash, which never calls a lap that holds a rest', async () => {
    const [car, called] = [await trackDayCar(), []];
    car.timing.onLap(({ lap: { timeMs } }) => called.push(Math.round(timeMs / 1000)));
    await car.drive(rows);
    expect(called).toEqual(DAY.flat());
    expect(byOuting(await stored(car))).toEqual(DAY);
    expect(car.faults.recent.get()).toEqual([]);
  });
});

test('a rest in the pits is no stop and proposes no driver, unless it proves to be a race’s stop', async () => {
  const box = [
    [-300, -30, 10],
    [-200, -30, 6, 600],
  ];
  const inLap = paddockLap(600).flatMap((point) => (point[3] ? box : [point]));
  const car = await trackDayCar();
  await car.race.setDriverOrder(['Ana', 'Ben']);
  await car.race.setDriver('Ana');
  await car.drive(switchedOffAtRest(rowsOf([...DAY[0].map(lap), inLap, ...DAY[1].map(lap)])));
  const drivers = async () => (await stored(car)).laps.map(({ driver }) => driver).join(' ');
  expect(await drivers()).toBe('Ana Ana Ana Ana Ana');
  const counted = () => stopsMade(raceStops(car.race.state.get().stops, car.race.state.get())).length;
  expect(counted()).toBe(0);
  await car.editor.callRace(car.state().sessionId, true);
  expect(counted()).toBe(1);
  expect(await drivers()).toBe('Ana Ana Ana Ana Ben Ben');
});

test('the lap clock does not run on the way out from a rest', async () => {
  const car = await trackDayCar();
  await car.drive(ROWS.slice(0, ROWS.findIndex(({ mps }) => mps === 0) + 2 * 605));
  expect(car.state()).toMatchObject({ currentLap: null, laps: { length: 3 } });
});

test('outings are found with the pit timer off', async () => {
  const car = await trackDayCar();
  await car.preferences.set(pitRulesPreference, { ...pitRulesPreference.initial, enabled: false });
  await car.drive(switchedOffAtRest(ROWS));
  expect(byOuting(await stored(car))).toEqual(DAY);
});

test('a restart of the app in the second outing loses no outing, and counts no metre twice', async () => {
  const first = await trackDayCar();
  await first.drive(ROWS.filter(({ tMs }) => tMs < 1_000_000));
  await first.stop();
  const car = await trackDayCar(first);
  await car.drive(ROWS.filter(({ tMs }) => tMs >= 1_000_000));
  await car.recorder.end();
  await car.clock.advance(100);
  expect(byOuting(await stored(car))).toEqual(DAY);
  const [live, { session }] = [await car.sessions.get(car.state().sessionId), await importRows(ROWS)];
  expect(Math.abs(live.distanceM - session.distanceM)).toBeLessThan(60);
});

test('a session stored before there were outings gets them, and keeps its edits', async () => {
  const old = await trackDayCar();
  const { id } = (await importRows(ROWS, { storage: old })).session;
  await old.editor.callRace(id, true);
  const laps = await old.documents.of(sessionLaps, id).all();
  await old.editor.editLap(id, laps[4], { excluded: true });
  await old.stop();
  await old.sql.run(`DELETE FROM entries WHERE kind = 'raceChoice'`);
  await old.sql.run(`DELETE FROM documents WHERE collection IN ('legs', 'outings')`);
  await old.sql.run(`UPDATE sessions SET json = json_set(json_remove(json, '$.outings'), '$.timingVersion', 2)`);

  const car = await trackDayCar(old);
  await car.clock.advance(1000);
  const results = await loadResults(car, id);
  expect(laps).toHaveLength(10);
  expect(byOuting(results)).toEqual(DAY);
  expect(results.laps.filter(({ excluded }) => excluded)).toMatchObject([{ number: 4, endMs: laps[4].endMs }]);
  expect(await car.sessions.get(id)).toMatchObject({ lapCount: 8, outings: { length: 3 } });
});

describe('a race stays whole', () => {
  test('through five-minute stops', async () => {
    const { outings, laps } = await importRows(rowsOf(trackDay(DAY, 310)));
    expect([outings.length, laps.length]).toEqual([1, 10]);
  });

  test('through a long repair, once a stint has lasted longer than practice does', async () => {
    const { outings } = await importRows(rowsOf(trackDay([Array(50).fill(60), [60], [60]], 900), { hz: 1 }));
    expect(outings).toHaveLength(1);
  });

  test('through a long repair after short stints, once the car has driven for longer than any practice', async () => {
    const stints = trackDay(Array(4).fill(Array(23).fill(60)), 310);
    const { outings } = await importRows(rowsOf([...stints, paddockLap(900), lap(60)], { hz: 1 }));
    expect(outings).toHaveLength(1);
  });

  test('while its clock runs, even if that is set late', async () => {
    const car = await trackDayCar();
    await car.drive(switchedOffAtRest(ROWS));
    await car.race.setRaceClock({ startMs: 0, endMs: 3_600_000 });
    expect(await stored(car)).toMatchObject({ outings: { length: 1 }, laps: { length: 10 } });
  });

  test('if the user calls it one, which needs no samples and can be taken back', async () => {
    const car = await trackDayCar();
    const { id } = (await importRows(ROWS, { storage: car })).session;
    await car.sql.run('DELETE FROM chunks');
    await car.editor.callRace(id, true);
    expect((await loadResults(car, id)).laps.map(({ number, timeMs }) => (timeMs > 600_000 ? 'stop' : number))).toEqual(
      [1, 2, 3, 'stop', 5, 6, 'stop', 8, 9, 10],
    );
    await car.editor.callRace(id, false);
    expect(byOuting(await loadResults(car, id))).toEqual(DAY);
  });
});

test('ten minutes at a red flag, out on the circuit, are no rest', async () => {
  const halted = lap(60).map(([x, y, mps], index) => [x, y, mps, index === 15 ? 600 : 0]);
  const { outings, laps } = await importRows(rowsOf([lap(60), lap(60), halted, lap(60)]));
  expect([outings.length, laps.length]).toEqual([1, 4]);
});

test('a trip to the fuel pump neither breaks a rest nor makes an outing', async () => {
  const viaPump = paddockLap(240).flatMap((point) => (point[3] ? [point, [-200, -90, 5, 240]] : [point]));
  expect(byOuting(await importRows(rowsOf([lap(60), lap(61), viaPump, lap(62)])))).toEqual([[60, 61], [62]]);
});

test('distance is what was driven, and engine time takes in idling but not a rest with the engine off', async () => {
  const haltedMs = ROWS.find(({ mps }) => mps === 0).tMs;
  const rpm = ['RPM', '', ({ tMs, mps }) => (mps > 0 ? 6000 : tMs < haltedMs + 100_000 ? 900 : 0)];
  const { session, outings } = await importRows(ROWS, { sensors: [rpm] });
  expect(session.distanceM / (10 * LAP_M + 201)).toBeCloseTo(1, 2);
  expect(Math.abs(session.engineMs - (session.endMs - 2 * 600_000 + 100_000))).toBeLessThan(3000);
  expect(sumBy(outings, ({ engineMs }) => engineMs)).toBe(session.engineMs);
});

test('vitals are of the time at speed, in one set of units, and a lone spike is none', async () => {
  const coolant = ({ tMs, mps }) => (tMs === 100_000 ? 400 : mps === 0 ? 250 : tMs < 400_000 ? 194 : 212);
  const { outings } = await importRows(ROWS, { sensors: [['EngineTemp', 'F', coolant]] });
  expect(outings[0].vitals.coolant).toMatchObject({ low: 90, mean: 90, high: 90 });
  expect(outings[1].vitals.coolant).toMatchObject({ low: 100, mean: 100, high: 100 });
});

test('a moment in the paddock belongs to the nearer outing', () => {
  const outings = [
    { startMs: 100, endMs: 200 },
    { startMs: 400, endMs: 500 },
  ];
  expect([0, 290, 310, 900].map((atMs) => outings.indexOf(outingAt(outings, atMs)))).toEqual([0, 0, 1, 1]);
});
