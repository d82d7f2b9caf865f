// The fixtures were written by a released version and are never made again.
import { diskFile } from '@rtd/cli/diskFile';
import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { restoreBackup } from '@rtd/core/backup/restore';
import { backupBytes, fileOf, newPhone } from '@rtd/core/backup/testing/phones';
import { createEditor } from '@rtd/core/engine/editing/editor';
import { loadRecord } from '@rtd/core/engine/storedRecord';
import { driverOrder, seatedDriver } from '@rtd/core/garage/drivers';
import { raceEventsOf } from '@rtd/core/race/events';
import { rulesAt } from '@rtd/core/race/sessionRules';
import { stintsOf } from '@rtd/core/race/stints';
import { lengthMs, sessionStops } from '@rtd/core/race/stops/stop';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { ownTracks } from '@rtd/core/tracks/library';
import { omit } from 'es-toolkit';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { inScratchFolder } from '../bench/logs/syntheticLog.ts';
import { simulate } from '../dev/src/simulate.mjs';

const fixture = (name) => path.join(import.meta.dirname, 'fixtures', name);
const coreExports = Object.values(
  import.meta.glob(['../core/src/**/*.ts', '!**/*.test.ts', '!**/testing/**'], { eager: true }),
).flatMap(Object.values);

function openReleased(name, file) {
  writeFileSync(file, gunzipSync(readFileSync(fixture(name))));
  return nodeSqlite(file);
}

/** An imported drive, and a recording of the simulated car that is still running. */
async function expectTwoSessions({ sessions, documents }) {
  const {
    imported: [imported],
    live: [live],
  } = Object.groupBy(await sessions.list(), ({ source }) => source);

  const rows = simulate({ seed: 1, laps: 2 })
    .csv.trim()
    .split('\n')
    .slice(1)
    .map((row) => row.split(',').map(Number));
  const traces = await sessions.traces(imported.id, ['Interval', 'Utc', 'Latitude', 'Longitude', 'Speed']);
  expect(traces.map(({ values }) => [...values])).toEqual([0, 1, 2, 3, 4].map((at) => rows.map((row) => row[at])));

  const [{ tMs }] = await sessions.traces(live.id, ['RPM']);
  expect(tMs).toHaveLength(9 * 60 * 5);
  expect((await documents.of(sessionLaps, live.id).all()).map(({ driver }) => driver)).toEqual(['Alex', 'Alex', 'Sam']);
  expect(await documents.of(sessionStops, live.id).all()).toMatchObject([{ confirmed: true, targetMs: 90_000 }]);
}

/**
 * Ten laps of an oval with a 60 L tank. The crew removed a halt on lap 5, filled up at the first stop, cut the second
 * to 55 s and kept Kim in at it, and gave lap 1 a cone, lap 4 to a guest and lap 9 an exclusion.
 */
async function expectCorrectedRace(storage) {
  const [session] = await storage.sessions.list();
  expect(session).toMatchObject({ name: 'Club 20', notes: 'Soft pedal\nfrom lap 6', carId: storage.garage.carId() });
  for (const isTimedAgain of [false, true]) {
    if (isTimedAgain) await createEditor(storage).retime(session.id, (await storage.entries.of(ownTracks).all())[0]);
    const { entries, results } = await loadRecord(storage, session.id);
    expect(results.laps.map(({ driver }) => driver).join(' ')).toBe('Jo Jo Jo Guest Kim Kim Kim Kim Sam Sam');
    expect(results.laps).toMatchObject({ 0: { penaltyMs: 2000 }, 1: { isBest: true }, 8: { excluded: true } });
    expect(results.stops.map((stop) => [Math.round(lengthMs(stop) / 1000), stop.targetMs, stop.fuel?.addedL])).toEqual([
      [70, 65_000, 12],
      [55, 65_000, undefined],
      [55, 65_000, undefined],
    ]);
    expect(stintsOf(session, raceEventsOf({ entries, results })).map(({ driver }) => driver)).toEqual([
      'Jo',
      'Kim',
      'Sam',
    ]);
    expect(rulesAt(entries.rules).race.tankL).toBe(60);
  }
}

/** Marks and removals have no row of their own now. They show in the laps and stops that the entries give. */
async function expectEveryRow(storage, releasedRows, isSameDevice) {
  const { preferences, faults } = storage;
  const renamed = {
    driver: seatedDriver(preferences)?.name,
    driverNames: driverOrder(preferences).map(({ name }) => name),
  };
  for (const { collection, session_id: sessionId, id, json } of releasedRows) {
    if (collection === 'lapMarks' || collection === 'removedPitStops') continue;
    const definition = coreExports.find(
      (each) => each?.schema && (collection === 'preferences' ? each.key === id : each.name === collection),
    );
    if (definition?.owner === 'device' && !isSameDevice) {
      expect(preferences.get(definition)).toEqual(definition.initial);
      continue;
    }
    const read =
      collection === 'preferences'
        ? { key: id, value: renamed[id] ?? preferences.get(definition) }
        : await storage[definition.keptIn].of(definition, sessionId).get(id);
    expect(read, `${collection} ${id}`).toMatchObject(JSON.parse(json));
  }
  for (const { id } of await storage.sessions.list()) {
    const { results, stored } = await loadRecord(storage, id);
    expect(results.laps).toEqual(stored.laps);
    expect(results.stops).toMatchObject(stored.stops.map((stop) => omit(stop, ['isDriverChosen'])));
  }
  expect(faults.recent.get()).toEqual([]);
}

test.for([
  ['database-v1.db.gz', 'backup-v1.rtdbackup', expectTwoSessions],
  ['corrected-race-v1.db.gz', 'corrected-race-v1.rtdbackup', expectCorrectedRace],
])('%s and %s open whole, and so does a new backup of each', ([databaseName, backupName, expectContents]) =>
  inScratchFolder(async (pathOf) => {
    const released = openReleased(databaseName, pathOf('released.db'));
    const releasedRows = await released.all('SELECT * FROM documents');
    async function restored(file, sql = nodeSqlite()) {
      await restoreBackup(file, await newPhone(sql));
      return newPhone(sql);
    }

    const oldBackup = await diskFile(fixture(backupName));
    const upgraded = await newPhone(released);
    const others = [await restored(oldBackup), await restored(fileOf(await backupBytes(upgraded)))];
    for (const storage of [
      upgraded,
      await restored(oldBackup, openReleased(databaseName, pathOf('both.db'))),
      ...others,
    ]) {
      await expectEveryRow(storage, releasedRows, !others.includes(storage));
      await expectContents(storage);
    }
  }),
);
