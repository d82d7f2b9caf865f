import { perChannelList } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import type { Sample } from '../channels/sample.ts';
import type { Preferences } from '../database/preferences.ts';
import { createLiveVenue, type VenueNeeds } from './liveVenue.ts';
import type { RaceBook } from './raceBook.ts';
import { pitRulesPreference } from './rules.ts';
import { runningStop, stopOf, type PitStop } from './stops/stop.ts';
import { learnedLanes } from './tracker/pitLane.ts';
import { PitTracker } from './tracker/pitTracker.ts';

export type LiveStopsNeeds = VenueNeeds & { preferences: Preferences };

/** Runs the pit tracker on the session being recorded, and enters what it finds in that session's book. */
export function createLiveStops(needs: LiveStopsNeeds, sessionId: string, book: RaceBook) {
  const { faults, documents, preferences, timing } = needs;
  const onFault = faults.in('saving a pit stop');
  const speedColumnOf = perChannelList(gpsColumnsOf);
  const targetMs = () => 1000 * (preferences.get(pitRulesPreference).targetStopS ?? 0) || null;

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

  return {
    tracker,
    ...createLiveVenue(needs, sessionId, tracker),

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
