import { nodeClock } from '@rtd/cli/nodeClock';
import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { cornerMapOf, cornerMapsPreference } from '@rtd/core/analysis/debrief/corners';
import { wholeSession } from '@rtd/core/backup/sessionParts';
import { fileInMemory, joinBytes } from '@rtd/core/base/files';
import { createEditor } from '@rtd/core/engine/editing/editor';
import { importLogs } from '@rtd/core/logs/importLogs';
import { sessionFileOf } from '@rtd/core/sharing/file/writeFile';
import { openStorage, type Storage } from '@rtd/core/storage/storage';
import { readLapFixes } from '@rtd/core/timing/fixes/fixReader';
import { driverChanges } from '@rtd/core/timing/laps/edits';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { stepM } from '@rtd/core/tracks/geo';
import { minBy } from 'es-toolkit';
import { APEXES, SAMPLE_PARK } from './circuit.ts';
import { sampleLog } from './drive.ts';

const ID = 'sample';
/** It has no date. This only puts it below every real session in a list. */
const LONG_AGO_UTC_MS = Date.UTC(2000, 0, 1);
const NOTES = 'A made-up car on a made-up circuit, for trying out Analysis. Its driver has two habits that cost time.';

async function importAsSample(storage: Storage) {
  const { session } = await importLogs(storage, [fileInMemory('sample.log', new TextEncoder().encode(sampleLog()))]);
  const whole = (await wholeSession(storage, session.id))!;
  const dates = { startedUtcMs: LONG_AGO_UTC_MS, updatedUtcMs: LONG_AGO_UTC_MS, hasDate: false };
  const sample = { ...session, ...dates, id: ID, source: 'simulated' as const, fileName: null };
  async function* copies() {
    yield { id: ID, samples: whole.samples, record: async () => ({ ...whole, session: sample }) };
  }
  await createEditor(storage).takeInCopies(copies());
}

async function nameCorners({ documents, preferences, sessions }: Storage) {
  const lap = { ...(await documents.of(sessionLaps, ID).all()).find(({ isBest }) => isBest)!, sessionId: ID };
  const found = cornerMapOf({ lap, fixes: await readLapFixes(sessions, ID, lap) });
  const bends = found.bends.map((bend) => ({ ...bend, name: minBy(APEXES, (apex) => stepM(apex, bend))!.name }));
  await preferences.set(cornerMapsPreference, [{ ...found, bends }]);
}

/** The simulated drive, put through the app's own import and written as any session file is. */
export async function sampleFile() {
  const storage = await openStorage(nodeSqlite(), nodeClock());
  const { entries, sessions } = storage;
  await importAsSample(storage);
  await sessions.update(ID, { name: 'Sample session', theirCar: 'Simulated car', notes: NOTES });
  await entries.of(driverChanges, ID).put({ atMs: 0, driver: { id: 'sam sample', name: 'Sam Sample' } });
  await createEditor(storage).retime(ID, SAMPLE_PARK);
  await nameCorners(storage);
  return joinBytes(
    await Array.fromAsync(sessionFileOf(storage, (await sessions.get(ID))!, { audience: 'team' }).content),
  );
}
