import { expect, test } from 'vitest';
import { restoreBackup } from '../../backup/restore.ts';
import { backupBytes, fileOf, newPhone } from '../../backup/testing/phones.ts';
import { entering } from '../../database/entry.ts';
import { stopEdits } from '../../race/stops/edits.ts';
import { runningStop, stopSchema } from '../../race/stops/stop.ts';
import { driveOval, inLap, lap, withPitLines } from '../../race/testing/oval.ts';
import { raceCar } from '../../race/testing/raceCar.ts';
import { upgradeSession } from '../../storage/version1/session.ts';
import { judgeSession } from '../results.ts';
import { sessionEntriesOf } from '../sessionEntries.ts';
import { loadRecord } from '../storedRecord.ts';
import { createEditor } from './editor.ts';

const FUEL = { addedL: 12, isFull: true };

/** Jo, Kim and Sam drive two laps each. */
async function raceOnTwoDevices() {
  const car = await driveOval([lap(100), inLap([40]), lap(101), inLap([30]), lap(102), lap(103)], {
    drivers: ['Jo', 'Kim', 'Sam'],
  });
  const id = car.sessionId();
  await car.recorder.end();
  async function device() {
    const storage = await newPhone();
    const pull = async (other) => restoreBackup(fileOf(await backupBytes(other)), storage);
    await pull(car);
    return {
      ...storage,
      pull,
      editor: createEditor(storage),
      results: async () => (await loadRecord(storage, id)).results,
    };
  }
  return { id, phone: await device(), laptop: await device() };
}

test('a stop that two devices each found again and edited is still one stop', async () => {
  const { id, phone, laptop } = await raceOnTwoDevices();
  await laptop.editor.retime(id, withPitLines(-200));
  await laptop.editor.correctStop(id, (await laptop.results()).stops[0], {}, 'Ana');
  await phone.editor.correctStop(id, (await phone.results()).stops[0], { fuel: FUEL }, 'Sam');
  await phone.pull(laptop);
  await laptop.pull(phone);
  const [merged, other] = [await phone.results(), await laptop.results()];
  expect(merged.stops.map(({ fuel }) => fuel)).toEqual([FUEL, null]);
  expect([merged.changes.length, merged.changes]).toEqual([3, other.changes]);

  await phone.editor.correctStop(id, merged.stops[0], { fuel: null }, 'Bo');
  await phone.editor.findStopsAgain(id);
  expect(await phone.results()).toMatchObject({ stops: [{ fuel: null }, {}], laps: { 2: { driver: 'Bo' } } });
  await phone.editor.removeStop(id, (await phone.results()).stops[0]);
  expect((await phone.results()).stops).toHaveLength(1);
});

test('where a new search doubts the stops, one that the crew fuelled stays a stop, and a proposed driver goes', async () => {
  const { id, phone } = await raceOnTwoDevices();
  await phone.editor.correctStop(id, (await phone.results()).stops[0], { fuel: FUEL }, 'Ana');
  const { entries, results } = await loadRecord(phone, id);
  expect(results.laps.at(-1).driver).toBe('Sam');

  const sightings = results.sightings.map((seen) => ({ ...seen, id: `${seen.startMs}`, confirmed: false }));
  const doubted = judgeSession({ ...results, sightings }, entries);
  expect(doubted.stops.map(({ confirmed }) => confirmed)).toEqual([true, false]);
  expect(doubted.laps.map(({ driver }) => driver).join(' ')).toBe('Jo Jo Ana Ana Ana Ana');
});

test('a driver who was only proposed gives way to one whom the crew chose earlier, on another device', async () => {
  const { id, phone, laptop } = await raceOnTwoDevices();
  const { stops } = await phone.results();
  await laptop.editor.correctStop(id, stops[1], {}, 'Bo');
  await phone.clock.advance(60_000);
  await phone.editor.correctStop(id, stops[0], {}, 'Ana');
  await phone.pull(laptop);
  expect((await phone.results()).laps.map(({ driver }) => driver).join(' ')).toBe('Jo Jo Ana Ana Bo Bo');
});

test('two halts that prove to be one visit are one stop, with the fuel of one and the driver of the other', () => {
  const halt = (id, startMs) => ({ id, startMs, endMs: startMs + 40_000, stationaryMs: 30_000, confirmed: true });
  const ana = { id: 'ana', name: 'Ana' };
  const said = [
    { of: halt('pump', 0), fuel: FUEL },
    { of: halt('box', 50_000), goesOut: ana },
  ];
  const sightings = [stopSchema.parse({ ...halt('visit', 0), endMs: 95_000, lapNumber: 1 })];
  const entries = sessionEntriesOf(said.map((edit) => entering(stopEdits, edit)));
  expect(judgeSession({ timedTrack: null, laps: [], sightings }, entries)).toMatchObject({
    stops: [{ startMs: 0, endMs: 95_000, fuel: FUEL }],
    changes: [{ driver: ana }],
  });
});

test('fuel from a sheet that was opened before a new search goes to the running stop, and does not end it', async () => {
  const car = await raceCar();
  await car.roll([100, 10], [0, 20]);
  const stops = async () => (await loadRecord(car, car.sessionId())).results.stops;
  const shown = runningStop(await stops());
  await car.editor.findStopsAgain(car.sessionId());
  await car.editor.correctStop(car.sessionId(), shown, { fuel: FUEL });
  expect(await stops()).toMatchObject([{ endMs: null, fuel: FUEL }]);
});

test('fuel that version 1 took in mid-stop stays with that stop after a new search', () => {
  const seen = { id: 'old', lapNumber: 3, confirmed: true, startMs: 300_000, endMs: null, stationaryMs: 0 };
  const json = JSON.stringify(stopSchema.parse({ ...seen, haltedAtMs: 315_000, fuel: FUEL }));
  const { entries } = upgradeSession(
    { source: 'live' },
    [{ collection: 'pitStops', id: 'old', json }],
    { settings: {}, carId: 'car' },
    { rank: 'undatedOnDevice', latestUtcMs: 0 },
  );
  const sightings = [stopSchema.parse({ ...seen, id: 'new', startMs: 308_000, endMs: 400_000 })];
  const { stops } = judgeSession({ timedTrack: null, laps: [], sightings }, sessionEntriesOf(entries));
  expect(stops).toMatchObject([{ endMs: 400_000, fuel: FUEL }]);
});
