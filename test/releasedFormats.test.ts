// The fixtures were written by a released version and are never made again. Each holds the same two sessions: an
// imported drive, and a recording of the simulated car that is still running.
import { diskFile } from '@rtd/cli/diskFile';
import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { restoreBackup } from '@rtd/core/backup/restore';
import { sessionStops } from '@rtd/core/race/stops/stop';
import { openStorage } from '@rtd/core/storage/storage';
import { sessionLaps } from '@rtd/core/timing/stored';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { inScratchFolder } from '../bench/logs/syntheticLog.ts';
import { simulate } from '../dev/src/simulate.mjs';
import { testClock } from './support/testClock.ts';

const fixture = (name) => path.join(import.meta.dirname, 'fixtures', name);
const coreExports = Object.values(
  import.meta.glob(['../core/src/**/*.ts', '!**/*.test.ts', '!**/testing/**'], { eager: true }),
).flatMap(Object.values);

function openReleased(file) {
  writeFileSync(file, gunzipSync(readFileSync(fixture('database-v1.db.gz'))));
  return nodeSqlite(file);
}

async function expectWhole(sql, releasedRows) {
  const { sessions, documents, preferences, faults } = await openStorage(sql, testClock());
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

  for (const { collection, session_id: sessionId, id, json } of releasedRows) {
    const definition = coreExports.find((each) => each?.schema && (each.name === collection || each.key === id));
    const read =
      collection === 'preferences'
        ? { key: id, value: preferences.get(definition) }
        : await documents.of(definition, sessionId).get(id);
    expect(read, `${collection} ${id}`).toMatchObject(JSON.parse(json));
  }
  expect(faults.recent.get()).toEqual([]);
}

test("the first release's database and backup open whole", () =>
  inScratchFolder(async (pathOf) => {
    const released = openReleased(pathOf('released.db'));
    const releasedRows = await released.all('SELECT * FROM documents');
    await expectWhole(released, releasedRows);

    const newPhone = nodeSqlite();
    await restoreBackup(await diskFile(fixture('backup-v1.rtdbackup')), await openStorage(newPhone, testClock()));
    await expectWhole(newPhone, releasedRows);
  }));
