import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import type { Subscribe } from '../base/listeners.ts';
import type { Watched } from '../base/watched.ts';
import type { Readings } from '../channels/readings.ts';
import { isLearnedTrack, type Track } from '../tracks/track.ts';
import type { Connection } from './connection.ts';
import { loggerTrackOf } from './loggerTrack.ts';

const SET_BY_AN_APP = 3;
const RETRY_AFTER_MS = 15_000;

interface Needs {
  clock: Clock;
  faults: Faults;
  readings: Readings;
  connection: Pick<Connection, 'state' | 'status' | 'request'>;
  timing: { state: Watched<{ track: Track | null; laps: readonly unknown[] }>; onTrackChosen: Subscribe<void> };
}

/** Gives the logger our track. That clears its laps and best, so unless the user changed track it waits for none. */
export function handOverTrack({ clock, faults, readings, connection, timing }: Needs) {
  let wasChangedByUser = false;
  let sent = { id: 0, atMs: -Infinity };

  connection.state.subscribe(({ logger }) => logger || (sent = { id: 0, atMs: -Infinity }));
  connection.status.subscribe((status) => {
    const [{ track, laps }, theirs] = [timing.state.get(), status?.track];
    if (!track || !theirs || isLearnedTrack(track)) return;
    if (!connection.state.get().logger?.capabilities.flags.includes('activetrack')) return;

    const wanted = loggerTrackOf(track);
    if (theirs.trackId === wanted.id) return void (wasChangedByUser = false);
    const hasLaps = theirs.inLap || readings.value('LapCount') > 0;
    // A track of the logger's own stands until it has failed to time a lap that we timed.
    const lacksIt = !theirs.valid || (!hasLaps && (theirs.status === SET_BY_AN_APP || laps.length > 0));
    const wasJustSent = sent.id === wanted.id && clock.monotonicMs() - sent.atMs < RETRY_AFTER_MS;
    if (wasJustSent || !(wasChangedByUser || lacksIt)) return;
    sent = { id: wanted.id, atMs: clock.monotonicMs() };
    connection
      .request('setActiveTrack', { track: wanted })
      .then(() => (wasChangedByUser = false), faults.in('giving the logger the track'));
  });

  timing.onTrackChosen(() => (wasChangedByUser = true));
}
