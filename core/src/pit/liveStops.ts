import { isEqual } from 'es-toolkit';
import type { Faults } from '../base/faults.ts';
import { perLayout } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import type { Sample } from '../channels/sample.ts';
import type { Recorder } from '../recording/recorder.ts';
import type { SampleReader } from '../recording/session.ts';
import type { Documents } from '../storage/documents.ts';
import type { Preferences } from '../storage/preferences.ts';
import type { Fix } from '../timing/fix.ts';
import { readLapFixes } from '../timing/gpsLog.ts';
import type { LiveTiming } from '../timing/liveTiming.ts';
import type { RaceBook } from './raceBook.ts';
import { pitRulesPreference } from './rules.ts';
import { runningStop, stopOf, type PitStop } from './stop.ts';
import { learnedAt, learnedLanes } from './tracker/pitLane.ts';
import { PitTracker } from './tracker/pitTracker.ts';
import { typicalLaps } from './tracker/racingLine.ts';

export interface LiveStopsNeeds {
  faults: Faults;
  documents: Documents;
  preferences: Preferences;
  sessions: SampleReader;
  recorder: Pick<Recorder, 'flush'>;
  timing: Pick<LiveTiming, 'state'>;
}

/** Runs the pit tracker on the session being recorded, and enters what it finds in that session's book. */
export function createLiveStops(needs: LiveStopsNeeds, sessionId: string, book: RaceBook) {
  const { faults, documents, preferences, sessions, recorder, timing } = needs;
  const onFault = faults.in('saving a pit stop');
  const speedColumnOf = perLayout(gpsColumnsOf);
  const targetMs = () => 1000 * (preferences.get(pitRulesPreference).targetStopS ?? 0) || null;
  let lapFixes = new Map<number, Fix[]>();
  let surveyed: unknown;

  const tracker = new PitTracker(preferences.get(pitRulesPreference), {
    onStop(seen) {
      const stop = stopOf({ targetMs: targetMs(), ...book.stopWith(seen.id), ...seen }, timing.state.get().laps);
      book.setStop(stop.id, stop).catch(onFault);
    },
    onWithdrawn(id) {
      const stop = book.stopWith(id);
      if (stop && !(stop.confirmed && stop.endMs !== null)) book.setStop(id).catch(onFault);
    },
    onLearned: (lane) => documents.of(learnedLanes).put(lane).catch(onFault),
  });
  const interrupted = runningStop(book.records.get().stops);
  if (interrupted) tracker.resume(interrupted);

  async function survey() {
    const { track, laps } = timing.state.get();
    const typical = typicalLaps(laps);
    const wanted = [track, ...typical.map(({ startMs }) => startMs)];
    if (isEqual(wanted, surveyed)) return;
    surveyed = wanted;
    await recorder.flush();
    const read = new Map<number, Fix[]>();
    for (const lap of typical) {
      read.set(lap.startMs, lapFixes.get(lap.startMs) ?? (await readLapFixes(sessions, sessionId, lap)));
    }
    const learned = track ? learnedAt(track, await documents.of(learnedLanes).all()) : undefined;
    if (surveyed !== wanted) return;
    lapFixes = read;
    tracker.setVenue({ track, learned, laps: [...read.values()], isReversed: typical.at(-1)?.direction === 'reverse' });
  }

  /** After a change of track or laps. `isLaneChanged` makes it look even if they are as they were. */
  function followVenue(isLaneChanged = false) {
    if (isLaneChanged) surveyed = undefined;
    survey().catch(faults.in('reading the racing line'));
  }
  followVenue();

  return {
    tracker,
    followVenue,

    take({ tMs, channels, values }: Sample) {
      const { speed, toMps } = speedColumnOf(channels);
      tracker.takeSpeed(tMs, toMps(values[speed]));
    },

    /** A new target holds for the stop under way too. */
    followRules() {
      tracker.rules = preferences.get(pitRulesPreference);
      const stop = runningStop(book.records.get().stops);
      if (stop) book.setStop(stop.id, { ...stop, targetMs: targetMs() }).catch(onFault);
    },

    /** The user changed this stop, or without one removed it. */
    overrule(id: string, stop?: PitStop) {
      if (stop?.endMs === null) tracker.resume(stop);
      else tracker.dismiss(id);
    },
  };
}
