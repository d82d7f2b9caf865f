import { importLogs } from '../../logs/importLogs.ts';
import { fileOf, freshStorage } from '../../logs/testing/logs.ts';
import { OVAL_LINES } from '../../timing/testing/drives.ts';
import { compareLaps } from '../comparison.ts';
import { debriefOf } from '../debrief/debrief.ts';

export async function opened(text, { lines = OVAL_LINES, storage } = {}) {
  const into = storage ?? (await freshStorage());
  const { session, ...timed } = await importLogs(into, [fileOf(text)], { lines });
  const laps = timed.laps.map((lap) => ({ ...lap, sessionId: session.id }));
  const compare = (...picks) => compareLaps(into.sessions, picks, laps);
  const debrief = async (lap, reference, among) => debriefOf(into.sessions, await compare(lap, reference), among);
  return { storage: into, reader: into.sessions, session, laps, compare, debrief };
}
