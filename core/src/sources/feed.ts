import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import { perChannelList } from '../channels/channel.ts';
import { createGpsWatch, type GpsQuality } from '../channels/gps.ts';
import { indexOfMeaning } from '../channels/meanings.ts';
import { STALE_AFTER_MS, type Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Connection } from '../logger/connection.ts';
import type { Gap } from '../sessions/gaps.ts';
import { createSessionClock } from './sessionClock.ts';

const MOVING_ABOVE_MPS = 15 / 3.6;
const PARKED_BELOW_MPS = 5 / 3.6;
const PARKED_AFTER_MS = 2000;
const SHORTEST_GAP_MS = 1500;
const TICK_MS = 200;

export interface FeedState {
  /** A sample came in the last three seconds. */
  isFresh: boolean;
  isMoving: boolean;
  gps: GpsQuality;
  satellites: number | null;
}

/** The logger's frames as samples on the session clock. */
export interface Feed {
  state: Watched<FeedState>;
  /** Every sample. `readings` and `state` already hold it, and it may be kept. */
  onSample: Subscribe<Sample>;
  /** Just before the sample that ends the gap. */
  onGap: Subscribe<Gap>;
  /** Gives `nowMs` five times a second, whether or not the logger is alive. */
  onTick: Subscribe<number>;
  /** The present on the session clock. */
  nowMs(): number;
  stop(): void;
}

interface Needs {
  clock: Clock;
  faults: Faults;
  readings: Readings;
  connection: Pick<Connection, 'onFrame' | 'state'>;
}

const SILENT: FeedState = { isFresh: false, isMoving: false, gps: 'none', satellites: null };

export function createFeed({ clock, faults, readings, connection }: Needs, originMs = 0): Feed {
  const state = watched(SILENT);
  const samples = createListeners<Sample>(faults.in('handling a sample'));
  const gaps = createListeners<Gap>(faults.in('handling a gap'));
  const ticks = createListeners<number>(faults.in('keeping time'));
  const sessionClock = createSessionClock(clock, originMs);
  const intervalColumn = perChannelList((channels) => indexOfMeaning(channels, 'interval'));
  const watchGps = createGpsWatch();
  let lastMs = NaN;
  let rollingMs = -Infinity;

  connection.state.subscribe(({ phase }) => phase !== 'connected' && sessionClock.linkDropped());

  connection.onFrame(({ channels, values }) => {
    const { tMs, restarted } = sessionClock.stamp(values[intervalColumn(channels)] ?? NaN);
    if (tMs - lastMs > SHORTEST_GAP_MS) {
      gaps.emit({ fromMs: lastMs, toMs: tMs, cause: restarted ? 'loggerRestart' : 'link' });
    }
    lastMs = tMs;

    const sample = { tMs, channels, values };
    readings.take(sample);
    const { quality, satellites, speedMps } = watchGps(sample);
    if (speedMps > (state.get().isMoving ? PARKED_BELOW_MPS : MOVING_ABOVE_MPS)) rollingMs = tMs;
    state.patch({
      isFresh: true,
      isMoving: tMs - rollingMs < PARKED_AFTER_MS,
      gps: quality,
      satellites: Number.isNaN(satellites) ? null : satellites,
    });
    samples.emit(sample);
  });

  const stop = clock.every(TICK_MS, () => {
    const nowMs = sessionClock.nowMs();
    if (nowMs - lastMs > STALE_AFTER_MS) state.set(SILENT);
    ticks.emit(nowMs);
  });

  return {
    state,
    onSample: samples.subscribe,
    onGap: gaps.subscribe,
    onTick: ticks.subscribe,
    nowMs: sessionClock.nowMs,
    stop,
  };
}
