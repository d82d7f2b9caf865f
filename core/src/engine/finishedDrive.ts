import { UserError, type Job } from '../base/errors.ts';
import { awaitFreshTurn, giveWay, inSteps, stageOf } from '../base/giveWay.ts';
import { withRestingLaps } from '../outings/divide.ts';
import { glancedChannels } from '../outings/glances.ts';
import { learnedLanes } from '../race/tracker/pitLane.ts';
import { guessedSpells, isLeftOut, sessionGaps } from '../sessions/gaps.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { motionBlocks } from '../timing/motion/sensedFixes.ts';
import type { MeasuredLaps } from '../timing/survey/lapFinder.ts';
import { keepingTrack, sessionHints, surveyWholeDrive } from '../timing/survey/wholeDrive.ts';
import type { LatLon } from '../tracks/geo.ts';
import { besideHoles } from './chosenLaps.ts';
import { createEngine, type Engine } from './engine.ts';
import { judgeSession, type Results } from './results.ts';
import type { SessionEntries } from './sessionEntries.ts';
import { loadResults } from './storedRecord.ts';
import { findTracksAround } from './tracksAround.ts';

/** Of going through a stored session again. The rest is finding its laps and stops. */
const READING_SHARE = 0.6;

export class NoPositions extends UserError {
  constructor() {
    super('This session has no GPS positions to time laps from.');
  }
}

interface Options extends Job {
  /** Stays on the track that these laps were timed on. */
  asTimed?: MeasuredLaps;
}

/** The results of an engine that has been given a whole drive. Its track is settled first, by looking at all of it. */
export async function workThrough(
  storage: Storage,
  { id, endMs }: Pick<Session, 'id' | 'endMs'>,
  engine: Engine,
  { asTimed, ...job }: Options = {},
): Promise<Results> {
  const { clock, documents } = storage;
  const { fixes } = engine;
  const pacing = { ...job, clock };
  const [[hints], [chosen]] = [await documents.of(sessionHints, id).all(), engine.record().entries.chosenTrack];
  const kept = asTimed && (await inSteps(keepingTrack(withRestingLaps(asTimed), fixes), pacing));
  const tracksAround = (places: readonly LatLon[]) => findTracksAround(storage, places, id);
  engine.settle(kept ?? (await surveyWholeDrive(fixes, { tracksAround, hints, chosen }, pacing)));
  engine.setLanes(await documents.of(learnedLanes).all());
  do await giveWay(pacing, engine.fractionDone());
  while (!engine.step());
  engine.finish(endMs);
  const { results } = engine.record();
  await awaitFreshTurn(pacing, 1);
  return results;
}

/** Puts a stored session's samples through the engine again. */
export async function deriveAgain(storage: Storage, session: Session, entries: SessionEntries, options: Options = {}) {
  const guessed = await storage.documents.of(guessedSpells, session.id).all();
  const engine = createEngine({ session, entries, guessed: () => guessed });
  const span = { fromMs: session.startMs, toMs: session.endMs };
  const reading = stageOf(options, 0, READING_SHARE);
  for await (const block of motionBlocks(storage.sessions, session.id, span, reading, glancedChannels))
    engine.add(block);
  if (engine.fixes.length === 0 && !options.asTimed) throw new NoPositions();
  const found = await workThrough(storage, session, engine, stageOf(options, READING_SHARE, 1));
  const holes = (await storage.documents.of(sessionGaps, session.id).all()).filter(isLeftOut);
  if (holes.length === 0) return found;
  return judgeSession(besideHoles(found, holes, await loadResults(storage, session.id)), entries);
}
