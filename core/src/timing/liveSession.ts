import { Mutex, unionBy } from 'es-toolkit';
import type { Job } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import type { Watched } from '../base/watched.ts';
import type { Sample } from '../channels/sample.ts';
import type { Recorder, RunningSession } from '../recording/recorder.ts';
import { isOwnTrack, type Track } from '../tracks/track.ts';
import { SETTLED_AFTER_LAPS, TimingEngine } from './engine.ts';
import type { Fix } from './fixes/fix.ts';
import { createFixReader, gpsBlocks } from './fixes/fixReader.ts';
import type { Judging } from './laps/judge.ts';
import { saveTiming, type TimingStorage } from './saveTiming.ts';
import type { TrackOptions } from './survey/survey.ts';
import type { TimedSession } from './survey/wholeDrive.ts';

interface Needs extends TimingStorage {
  faults: Faults;
  recorder: Pick<Recorder, 'flush'>;
  options: Watched<TrackOptions>;
}

function startEngine(options: TrackOptions, settled?: TimedSession) {
  const engine = new TimingEngine(options, settled);
  return { engine, reader: createFixReader((fix) => engine.take(fix)) };
}

const widened = (options: TrackOptions, earlier: readonly Track[]): TrackOptions => ({
  ...options,
  candidates: unionBy(options.candidates, earlier, ({ id }) => id),
});

/** The timing of the session being recorded, and its copy on disk. */
export function createLiveSession(needs: Needs, { id, startMs, startedUtcMs }: RunningSession, stored?: TimedSession) {
  const { sessions, recorder, faults } = needs;
  let options = needs.options.get();
  const turns = new Mutex();
  let running = startEngine(options, stored);
  let judging: Judging = {};
  /** Samples that came while the stored ones were being read. */
  let missed: Sample[] | undefined;
  let saved = stored;
  let saving = recorder.flush();

  /** The old engine keeps the dash alive until the new one has caught up. */
  async function catchUp(settled: TimedSession | undefined, job?: Job) {
    await turns.acquire();
    const before = options;
    try {
      missed = [];
      await recorder.flush();
      const session = await sessions.get(id);
      options = widened(
        needs.options.get(),
        options.candidates.filter((track) => !isOwnTrack(track)),
      );
      const next = startEngine(options, settled);
      const span = { fromMs: settled?.laps.at(-1)?.endMs ?? startMs, toMs: session?.endMs };
      for await (const block of gpsBlocks(sessions, id, span, job)) {
        next.reader.add(block);
        next.engine.forgetOldFixes();
      }
      missed.forEach(next.reader.take);
      next.engine.consider(options);
      next.engine.judge(judging);
      running = next;
    } catch (error) {
      options = before;
      throw error;
    } finally {
      missed = undefined;
      turns.release();
    }
  }

  async function writeChanges() {
    const { timedTrack, laps } = running.engine;
    if (timedTrack === saved?.timedTrack && laps === saved.laps) return;
    await saveTiming(needs, id, { timedTrack, laps }, saved);
    saved = { timedTrack, laps };
  }

  /** What a write fails to store goes with the next. */
  function save() {
    const write = saving.then(writeChanges);
    saving = write.catch(faults.in('saving laps'));
    return write;
  }

  return {
    id,
    startMs,
    startedUtcMs,
    isRunning: true,
    engine: () => running.engine,
    judging: () => judging,
    take(sample: Sample): Fix | undefined {
      missed?.push(sample);
      return running.reader.take(sample);
    },
    /** Driving away from a track takes neither it nor the user's choice from the laps set there. */
    consider(around: TrackOptions) {
      const chosen = running.engine.laps.length > 0 ? options.chosen : around.chosen;
      options = widened({ ...around, chosen }, options.candidates);
      running.engine.consider(options);
    },
    judge(change: Judging) {
      judging = { ...judging, ...change };
      running.engine.judge(judging);
    },
    retime: (job?: Job) => catchUp(undefined, job),
    /** Once the track is settled only the lap under way is read, however long the race has run. */
    resume: () => catchUp(stored && stored.laps.length >= SETTLED_AFTER_LAPS ? stored : undefined),
    save,
    saved: () => saving,
  };
}

export type LiveSession = ReturnType<typeof createLiveSession>;
