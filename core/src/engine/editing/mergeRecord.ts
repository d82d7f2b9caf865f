import { isEqual, omit, sortBy } from 'es-toolkit';
import { newerEntries } from '../../database/entry.ts';
import type { Storage } from '../../storage/storage.ts';
import { outdatedResults, type RecordNews } from '../copies/sessionCopy.ts';
import { deriveAgain, NoPositions } from '../finishedDrive.ts';
import { judgeSession, type Measured } from '../results.ts';
import { ENGINE_ENTRIES, withChanges, type SessionEntries } from '../sessionEntries.ts';
import { loadRecord, saveResults } from '../storedRecord.ts';
import { holdingCountdown, keepingDrivers } from './corrections.ts';
import { findsAgain } from './measureAgain.ts';
import type { EditableSession, Search } from './storedSession.ts';

const TIME_A_STOP = [ENGINE_ENTRIES.rules, ENGINE_ENTRIES.stopEdits, ENGINE_ENTRIES.handStarts].map(({ name }) => name);

/** Each change in what finds stops. A new target is none, so it need not wait for a race to be searched again. */
const trackersRules = (rules: SessionEntries['rules']) =>
  sortBy(rules, ['atMs'])
    .flatMap(({ atMs, pit }) => (pit ? { atMs, pit: omit(pit, ['targetStopS', 'driverChangeS']) } : []))
    .filter(({ pit }, index, all) => !isEqual(pit, all[index - 1]?.pit));

/** The entries that laps and stops are searched for under. The others only judge what was found. */
export const searchedUnder = ({ chosenTrack, rules, handStarts }: SessionEntries) => [
  chosenTrack,
  trackersRules(rules),
  handStarts,
];

function searchCalledFor(before: SessionEntries, after: SessionEntries): Search['of'] | undefined {
  if (!isEqual(before.chosenTrack, after.chosenTrack)) return 'everything';
  return isEqual(searchedUnder(before), searchedUnder(after)) ? undefined : 'stops';
}

/** `derive` stays on the track of the results that it is given. */
async function upToDate(
  measured: Measured,
  search: Search['of'] | undefined,
  { isOutdated }: RecordNews,
  derive: (asTimed?: Measured) => Promise<Measured>,
) {
  if (search === 'everything' || (isOutdated && measured.laps.length === 0)) {
    return derive().catch((error) => (error instanceof NoPositions ? derive(measured) : Promise.reject(error)));
  }
  if (!search && !isOutdated) return measured;
  const found = await derive(measured);
  return search || findsAgain(found, measured) ? found : measured;
}

/** A stored session's entries and results change together, or not at all. */
export async function mergeIntoStored(storage: Storage, sessionId: string, news: RecordNews) {
  const { database, documents, entries: store, sessions } = storage;
  const session = await sessions.get(sessionId);
  if (!session) return;
  const { stored, ...ours } = await loadRecord(storage, sessionId);
  const entries = withChanges(ours.entries, newerEntries(await store.all(sessionId), news.entries));
  const { measured, madeFrom } = news.theirs ?? { measured: ours.results, madeFrom: ours.entries };
  const derive = (asTimed?: Measured) => deriveAgain(storage, session, entries, { asTimed });
  const found = await upToDate(measured, searchCalledFor(madeFrom, entries), news, derive);
  const kept = keepingDrivers(judgeSession(measured, madeFrom), { entries, results: judgeSession(found, entries) });
  const results = judgeSession(found, withChanges(entries, kept), stored);
  await database.transaction(async (within) => {
    await store.merge(sessionId, news.entries, within);
    await store.change(sessionId, kept, within);
    await saveResults(storage, within, sessionId, { results, stored });
    if (news.theirs || news.isOutdated) await documents.of(outdatedResults, sessionId, within).replaceAll([]);
  });
}

/** The dash's engine saw every sample as it came, so that only the entries are news to it. */
export async function mergeOnDash(storage: Storage, sessionId: string, news: RecordNews, live: EditableSession) {
  await live.correct(() => []);
  const { entries } = await loadRecord(storage, sessionId);
  const newer = newerEntries(await storage.entries.all(sessionId), news.entries);
  await storage.entries.merge(sessionId, newer);
  const forEngine = newer.filter(({ kind }) => Object.hasOwn(ENGINE_ENTRIES, kind));
  const of = searchCalledFor(entries, withChanges(entries, forEngine));
  const mayShorten = !news.isPrompt && forEngine.some(({ kind }) => TIME_A_STOP.includes(kind));
  // They are stored already, so entering them again leaves their revisions as they are.
  await live.correct((...now) => [...forEngine, ...(mayShorten ? holdingCountdown(...now) : [])], of && { of });
  await storage.documents.of(outdatedResults, sessionId).replaceAll([]);
}
