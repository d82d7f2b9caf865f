import { isEqual, sortBy } from 'es-toolkit';
import { createListeners } from '../base/listeners.ts';
import { watched } from '../base/watched.ts';
import type { Readings } from '../channels/readings.ts';
import { createPredictor } from './delta/predictor.ts';
import type { ReferenceLap } from './delta/referenceLap.ts';
import type { Lap } from './laps/lap.ts';
import type { LiveSession } from './liveSession.ts';
import { driverPreference } from './preferences.ts';
import { createReferences } from './references.ts';
import { coursesOf, type TimedTrack } from './stored.ts';
import { sectorsOf, type OpenLap } from './timer/openLap.ts';
import { publishProgress, publishResults } from './timingReadings.ts';
import { NO_TIMING, type TimingState } from './timingState.ts';

export type BoardNeeds = Parameters<typeof createReferences>[0] & { readings: Readings };

interface Source {
  session?: LiveSession;
  /** Shown while there is no session. */
  expectedTrack: TimedTrack | null;
}

const kept = <T>(before: T, after: T) => (isEqual(before, after) ? before : after);

/** What the driver sees: the state, the published channels and the reference that the delta is measured against. */
export function createTimingBoard(needs: BoardNeeds, source: Readonly<Source>) {
  const { readings, preferences, faults } = needs;
  const state = watched<TimingState>(NO_TIMING);
  const lapEvents = createListeners<Lap>(faults.in('announcing a lap'));
  const references = createReferences(needs, refresh);
  const predict = createPredictor();
  let reference: ReferenceLap | undefined;
  let shownLap: OpenLap | undefined;
  let shownTrack: TimedTrack | null = null;

  function refresh() {
    const [{ session, expectedTrack }, before] = [source, state.get()];
    const engine = session?.engine();
    const { timedTrack, laps } = engine ?? { timedTrack: expectedTrack, laps: NO_TIMING.laps };
    shownTrack = timedTrack;
    shownLap = session?.isRunning ? engine?.timer?.underWay() : undefined;
    const { trackId, direction } = shownLap?.course ??
      laps.at(-1) ?? { trackId: timedTrack?.track.id ?? '', direction: 'forward' as const };
    const changes = session?.judging().marks?.filter((mark) => mark.kind === 'driver') ?? [];
    const lastChange = session?.isRunning && sortBy(changes, ['atMs']).at(-1);
    const driver = lastChange ? lastChange.driver : preferences.get(driverPreference);
    const drive = session && engine && { session, laps, fixes: engine.fixes };
    const chosen = timedTrack
      ? references.choose({ timedTrack, course: { trackId, direction }, driver }, drive)
      : undefined;
    reference = chosen?.path;

    const currentLap = shownLap && {
      number: laps.length + 1,
      startMs: Math.round(shownLap.start.tMs),
      trackId,
      direction,
      sectorMs: sectorsOf(shownLap.splitsMs),
    };
    const next: TimingState = {
      sessionId: session?.id ?? null,
      track: coursesOf(timedTrack).find(({ id }) => id === trackId) ?? null,
      trackSource: timedTrack?.source ?? null,
      laps,
      currentLap: kept(before.currentLap, currentLap ?? null),
      isArmed: Boolean(session?.isRunning && engine?.timer?.isArmed()),
      driver,
      reference: kept(before.reference, chosen?.info ?? null),
    };
    publishResults(readings, next);
    state.patch(next);
    void session?.save();
    engine?.forgetOldFixes();
  }

  return {
    state,
    onLap: lapEvents.subscribe,
    refresh,
    forgetEarlierSessions() {
      references.forgetEarlier();
      refresh();
    },
    goStale: () => publishProgress(readings, state.get(), NaN),

    /** After each sample of a running session. Most change nothing but the clocks. */
    follow(session: LiveSession, tMs: number, has3dFix: boolean) {
      const [engine, before] = [session.engine(), state.get()];
      const underWay = engine.timer?.underWay();
      const isAsShown =
        engine.laps === before.laps &&
        engine.timedTrack === shownTrack &&
        underWay === shownLap &&
        underWay?.splitsMs.length === before.currentLap?.sectorMs.length &&
        Boolean(engine.timer?.isArmed()) === before.isArmed;
      if (!isAsShown) refresh();
      const prediction = predict(engine, reference);
      publishProgress(readings, state.get(), tMs, has3dFix ? prediction : undefined);
      if (engine.laps.length > before.laps.length) lapEvents.emit(engine.laps[engine.laps.length - 1]);
    },
  };
}
