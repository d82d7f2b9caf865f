import { differenceBy, isEqual, unionBy, unionWith } from 'es-toolkit';
import type { Job } from '../../base/errors.ts';
import { giveWay, isTurnOver } from '../../base/giveWay.ts';
import { createTurns } from '../../base/turns.ts';
import type { Sample } from '../../channels/sample.ts';
import type { EntryChange } from '../../database/entry.ts';
import { glancedChannels } from '../../outings/glances.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { SessionStart } from '../../sessions/session.ts';
import type { Feed } from '../../sources/feed.ts';
import type { Storage } from '../../storage/storage.ts';
import { motionBlocks } from '../../timing/motion/sensedFixes.ts';
import type { History } from '../../timing/reference/history.ts';
import { passes } from '../../timing/survey/fitTrack.ts';
import { SETTLED_AFTER_LAPS } from '../../timing/survey/lapFinder.ts';
import type { TrackOptions } from '../../timing/survey/survey.ts';
import { isAtVenue } from '../../tracks/library.ts';
import { isOwnTrack, type Track } from '../../tracks/track.ts';
import { choosingTrack, keepingDrivers, type Correction } from '../editing/corrections.ts';
import type { Search } from '../editing/storedSession.ts';
import { createEngine, type EngineStart } from '../engine.ts';
import { undoing, withChanges, type SessionEntries } from '../sessionEntries.ts';
import { NO_RESULTS, type StoredResults } from '../storedRecord.ts';
import { createRecordWriter } from './recordWriter.ts';
import type { TracksAround } from './trackFinder.ts';

export interface LiveSessionNeeds {
  storage: Storage;
  history: History;
  feed: Pick<Feed, 'nowMs' | 'markMs' | 'guessed'>;
  recorder: Pick<Recorder, 'flush'>;
  /** Called after any change that no sample or tick brought about. */
  onChange(): void;
  /** The engine has put down work for want of time. */
  onPause(): void;
}

interface Start extends Pick<EngineStart, 'lanes'> {
  session: SessionStart;
  around: TrackOptions;
  entries: SessionEntries;
  /** After a restart: what is on disk, and the moment of the last sample there. */
  past?: { results: StoredResults; untilMs: number };
}

const tracksIn = ({ candidates, unlisted = [] }: TrackOptions) => [...candidates, ...unlisted];

/** The session on the dash: its engine, and its copy on disk. It stays after it has ended, until the next begins. */
export function openLiveSession(needs: LiveSessionNeeds, { session, around, entries, lanes, past }: Start) {
  const { storage, history, feed, recorder, onChange } = needs;
  const seen = past && { sightings: past.results.sightings, legs: past.results.legs, untilMs: past.untilMs };
  const given = { session, history, guessed: feed.guessed.get, mustPause };
  const firstEngine = createEngine({ ...given, entries, around, lanes, settled: past?.results, seen });
  let engine = firstEngine;
  let endMs: number | undefined;
  /** Samples that came while the stored ones were being read. */
  let missed: Sample[] | undefined;
  const inTurn = createTurns();
  const writer = createRecordWriter(storage, {
    sessionId: session.id,
    stored: past?.results ?? NO_RESULTS,
    created: recorder.flush(),
    resultsNow: () => engine.record().results,
  });

  function mustPause() {
    const isOver = isTurnOver(storage.clock);
    if (isOver) needs.onPause();
    return isOver;
  }

  /** Shows at once, and is stored with the next save. */
  function enter(changes: readonly EntryChange[]) {
    if (changes.length === 0) return;
    engine.setEntries(withChanges(engine.record().entries, changes));
    writer.add(changes);
  }

  /** Puts the samples through a new engine. The old one keeps the dash alive until the new one has caught up. */
  async function catchUp(start: Pick<EngineStart, 'settled' | 'seen'>, changes: readonly EntryChange[], job: Job = {}) {
    try {
      missed = [];
      await recorder.flush();
      const toMs = (await storage.sessions.get(session.id))?.endMs ?? session.startMs;
      const span = { fromMs: start.settled?.laps.at(-1)?.endMs ?? session.startMs, toMs };
      const changed = withChanges(engine.record().entries, changes);
      const next = createEngine({ ...start, ...given, around, entries: changed, lanes: engine.lanes() });
      const pacing = { ...job, clock: storage.clock };
      async function workThrough() {
        do await giveWay(pacing);
        while (!next.step());
      }
      for await (const block of motionBlocks(storage.sessions, session.id, span, job, glancedChannels)) {
        next.add(block);
        await workThrough();
      }
      for (const sample of missed) {
        if (sample.tMs > toMs) next.take(sample);
        await workThrough();
      }
      next.setEntries(withChanges(engine.record().entries, changes));
      next.setTracksAround(around);
      next.setLanes(engine.lanes());
      if (endMs === undefined) next.tick(feed.nowMs());
      else next.finish(endMs);
      engine = next;
      writer.add(changes);
    } finally {
      missed = undefined;
    }
  }

  async function correct(correction: Correction, search?: Search) {
    const before = engine.record();
    const changes = correction(before, endMs ?? feed.markMs());
    const keepsTrack = search?.of === 'stops' && endMs !== undefined;
    const settled = keepsTrack ? { timedTrack: before.results.timedTrack, laps: [] } : undefined;
    if (search) await inTurn(() => catchUp({ settled }, changes, search));
    else enter(changes);
    enter(keepingDrivers(before.results, engine.record()));
    onChange();
    await writer.save();
    return undoing(before.entries, changes);
  }

  /** Driving away from a track takes neither it nor the user's choice from the laps set there. */
  async function consider(now: TracksAround) {
    const news = differenceBy(tracksIn(now), tracksIn(around), ({ id }) => id);
    const earlier = around.candidates.filter((track) => !isOwnTrack(track) || now.ownIds.includes(track.id));
    around = {
      ...now,
      candidates: unionBy(now.candidates, earlier, ({ id }) => id),
      unlisted: unionWith(now.unlisted ?? [], around.unlisted ?? [], isEqual),
      coursesRun: unionWith(now.coursesRun ?? [], around.coursesRun ?? [], isEqual),
    };
    if (endMs === undefined) {
      engine.setTracksAround(around);
      const record = engine.record();
      const isNewChoice = record.results.laps.length === 0 && !isEqual(now.chosen, record.entries.chosenTrack[0]);
      if (isNewChoice) enter(choosingTrack(now.chosen)(record, feed.nowMs()));
    }
    await inTurn(async () => {
      if (now.chosen || !news.some(cameTooLate)) return;
      await catchUp({}, []);
      onChange();
    });
  }

  /** The engine has stopped looking without finding a listed track, and would have tried this one. */
  function cameTooLate(track: Track) {
    const [{ timedTrack, laps }, place] = [engine.record().results, engine.latestFix()];
    if (endMs === undefined && laps.length < SETTLED_AFTER_LAPS) return false;
    if (!timedTrack) return place !== undefined && isAtVenue(track, place);
    const { id, outline } = timedTrack.track;
    return timedTrack.source === 'learned' && id !== track.id && passes(outline, track.startFinish);
  }

  return {
    session,
    engine: () => engine,
    isRunning: () => endMs === undefined,
    enter,
    correct,
    save: writer.save,
    isUnsaved: writer.isBehind,

    take(sample: Sample) {
      missed?.push(sample);
      engine.take(sample);
    },

    consider,

    /** Once the track is settled only the lap under way is read, however long the race has run. */
    async resume() {
      const isSettled = past && past.results.laps.length >= SETTLED_AFTER_LAPS;
      await inTurn(async () => {
        if (engine === firstEngine) await catchUp({ settled: isSettled ? past.results : undefined, seen }, []);
      });
      onChange();
    },

    finish: () => engine.finish((endMs = feed.nowMs())),
  };
}

export type LiveSession = ReturnType<typeof openLiveSession>;
