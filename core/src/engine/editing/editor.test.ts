import { expect, test } from 'vitest';
import { restoreBackup } from '../../backup/restore.ts';
import { backupBytes, fileOf, newPhone } from '../../backup/testing/phones.ts';
import { pitRulesPreference, racePreference } from '../../race/rules.ts';
import { rulesAt } from '../../race/sessionRules.ts';
import { lengthMs, stopSchema } from '../../race/stops/stop.ts';
import { driveOval, inLap, lap, withPitLines } from '../../race/testing/oval.ts';
import { bestMsOn } from '../../sessions/timedCourse.ts';
import { openStorage } from '../../storage/storage.ts';
import { conePenaltyPreference } from '../../timing/preferences.ts';
import { loadRecord, loadResults } from '../storedRecord.ts';
import { createEditor } from './editor.ts';

function editing(storage, id) {
  const stored = () => loadResults(storage, id);
  return {
    ...storage,
    id,
    stored,
    editor: createEditor(storage),
    drivers: async () => (await stored()).laps.map(({ driver }) => driver).join(' '),
    stopsS: async () => (await loadRecord(storage, id)).results.stops.map((stop) => Math.round(lengthMs(stop) / 1000)),
  };
}

/** Jo, Kim and Sam drive two laps each, with stops of 70 and 60 s. It is then opened with no cockpit. */
async function storedRace(options) {
  const laps = [lap(100), inLap([40]), lap(101), inLap([30]), lap(102), lap(103)];
  const car = await driveOval(laps, { drivers: ['Jo', 'Kim', 'Sam'], ...options });
  const id = car.sessionId();
  await car.recorder.end();
  await car.stop();
  return editing(await openStorage(car.sql, car.clock), id);
}

test('a stored race is corrected with no cockpit, and its laps and its line in the list follow', async () => {
  const { id, editor, stored, sessions, drivers } = await storedRace();
  const { laps, stops } = await stored();
  await editor.editLap(id, laps[0], { excluded: true });
  await editor.correctStop(id, stops[1], {}, ' jo');
  expect(await drivers()).toBe('Jo Jo Kim Kim Jo Jo');
  expect(bestMsOn((await sessions.get(id)).courses[0])).toBeCloseTo(101_000, -1);
});

test('re-timing finds the stops again too, and what the crew entered stays with them', async () => {
  const { id, editor, stored, stopsS, drivers } = await storedRace();
  const fuel = { addedL: 12, isFull: true };
  await editor.correctStop(id, (await stored()).stops[0], { fuel }, 'Sam');
  // Pit exit moves 100 m up the lane, which takes 10 s off a stop.
  await editor.retime(id, withPitLines(-200));
  expect(await stopsS()).toEqual([60, 50]);
  expect((await stored()).stops.map((stop) => stop.fuel)).toEqual([fuel, null]);
  expect(await drivers()).toBe('Jo Jo Sam Sam Sam Sam');
});

test('removing an early stop renames no later stint, and undo puts its driver back', async () => {
  const { id, editor, stored, drivers } = await storedRace();
  const undo = await editor.removeStop(id, (await stored()).stops[0]);
  expect(await drivers()).toBe('Jo Jo Jo Jo Sam Sam');
  await undo();
  expect(await drivers()).toBe('Jo Jo Kim Kim Sam Sam');
});

test('a missed stop that was added outlasts a new search', async () => {
  const { id, editor, stored, stopsS } = await storedRace();
  const { startMs } = (await stored()).laps[5];
  const missed = stopSchema.parse({
    id: 'missed',
    lapNumber: 6,
    confirmed: true,
    startMs,
    endMs: startMs + 60_000,
    stationaryMs: 0,
  });
  await editor.correctStop(id, missed, { endMs: startMs + 15_000 });
  await editor.findStopsAgain(id);
  expect(await stopsS()).toEqual([70, 60, 15]);
});

test('a session keeps the tank, target and cone penalty that it ran under', async () => {
  const race = await storedRace({ race: { tankL: 60 }, rules: { targetStopS: 65 } });
  const { id, editor, stored, preferences } = race;
  await preferences.set(racePreference, { ...racePreference.initial, tankL: 90 });
  await preferences.set(pitRulesPreference, { ...pitRulesPreference.initial, targetStopS: 300 });
  await preferences.set(conePenaltyPreference, 10);
  await editor.editLap(id, (await stored()).laps[0], { cones: 1 });
  await editor.findStopsAgain(id);

  expect(rulesAt((await loadRecord(race, id)).entries.rules).race.tankL).toBe(60);
  expect((await stored()).stops.map(({ targetMs }) => targetMs)).toEqual([65_000, 65_000]);
  expect((await stored()).laps[0].penaltyMs).toBe(2000);
});

test('a re-timing that is cancelled or cannot be stored changes nothing', async () => {
  const { id, editor, entries, database, stopsS } = await storedRace();
  const before = await entries.all(id);
  await expect(editor.retime(id, withPitLines(-200), { signal: AbortSignal.abort() })).rejects.toThrow('Cancelled');
  await database.exec("CREATE TRIGGER full BEFORE UPDATE ON sessions BEGIN SELECT raise(ABORT, 'disk is full'); END");
  await expect(editor.retime(id, withPitLines(-200))).rejects.toThrow('Storage is full');
  expect([await entries.all(id), await stopsS()]).toEqual([before, [70, 60]]);
});

test('corrections made apart on two devices all stand, on both, once they have swapped backups', async () => {
  const car = await storedRace();
  const { id } = car;
  const laptop = editing(await newPhone(), id);
  await restoreBackup(fileOf(await backupBytes(car)), laptop);
  const { laps, stops } = await car.stored();

  await car.editor.correctStop(id, stops[0], { fuel: { addedL: 12, isFull: true } });
  await car.editor.editLap(id, laps[0], { cones: 3 });
  await car.sessions.update(id, { name: 'Club 10' });
  await laptop.editor.correctStop(id, stops[0], {}, 'Ana');
  await laptop.editor.editLap(id, laps[0], { driver: 'Guest' });
  await laptop.editor.retime(id, withPitLines(-200));
  await laptop.sessions.update(id, { notes: 'Long pedal' });
  const [fromCar, fromLaptop] = [await backupBytes(car), await backupBytes(laptop)];
  await restoreBackup(fileOf(fromLaptop), car);
  await restoreBackup(fileOf(fromCar), laptop);

  for (const device of [car, laptop]) {
    expect(await device.drivers()).toBe('Guest Jo Ana Ana Sam Sam');
    expect(await device.stopsS()).toEqual([60, 50]);
    expect(await device.stored()).toMatchObject({ laps: { 0: { cones: 3 } }, stops: { 0: { fuel: { addedL: 12 } } } });
    expect(await device.sessions.list()).toMatchObject([
      { name: 'Club 10', notes: 'Long pedal', carId: device.garage.carId() },
    ]);
  }
});
