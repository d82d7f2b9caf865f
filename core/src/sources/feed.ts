import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Channel } from '../channels/channel.ts';
import { createGpsWatch, type GpsQuality } from '../channels/gps.ts';
import { STALE_AFTER_MS, type Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Gap } from '../sessions/gaps.ts';
import { createSessionClock } from './sessionClock.ts';
import type { Frame, Source } from './source.ts';

const MOVING_ABOVE_MPS = 15 / 3.6;
const PARKED_BELOW_MPS = 5 / 3.6;
const PARKED_AFTER_MS = 2000;
const SHORTEST_GAP_MS = 1500;
const TICK_MS = 200;

export interface FeedState {
  /** A sample came in the last three seconds. */
  isFresh: boolean;
  isMoving: boolean;
  /** A source says that it is logging. */
  isLogging: boolean;
  gps: GpsQuality;
  satellites: number | null;
}

/** The sources' frames as samples on the session clock. */
export interface Feed {
  state: Watched<FeedState>;
  /** Every sample. `readings` and `state` already hold it, and it may be kept. */
  onSample: Subscribe<Sample>;
  /** Just before the sample that ends the gap. */
  onGap: Subscribe<Gap>;
  /** Gives `nowMs` five times a second, whether or not any source is alive. */
  onTick: Subscribe<number>;
  /** The present on the session clock. */
  nowMs(): number;
  stop(): void;
}

interface Needs {
  clock: Clock;
  faults: Faults;
  readings: Readings;
  sources: readonly Source[];
}

/** Where a session stood that the app is taking up again. */
export interface Resumed {
  nowMs: number;
  channels: readonly Channel[];
}

const SILENT = { isFresh: false, isMoving: false, gps: 'none', satellites: null } as const;

export function createFeed({ clock, faults, readings, sources }: Needs, resumed?: Resumed): Feed {
  const state = watched<FeedState>({ ...SILENT, isLogging: false });
  const samples = createListeners<Sample>(faults.in('handling a sample'));
  const gaps = createListeners<Gap>(faults.in('handling a gap'));
  const ticks = createListeners<number>(faults.in('keeping time'));
  const sessionClock = createSessionClock(clock, resumed?.nowMs ?? 0);
  const watchGps = createGpsWatch();
  let lastMs = NaN;
  let rollingMs = -Infinity;

  function take({ channels, values, clockMs }: Frame) {
    const { tMs, restarted } = sessionClock.stamp(clockMs ?? NaN);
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
  }

  const noteLogging = () => state.patch({ isLogging: sources.some((source) => source.state.get().isLogging) });
  noteLogging();
  for (const source of sources) {
    source.onFrame(take);
    source.state.subscribe(({ phase }) => {
      if (phase !== 'connected') sessionClock.linkDropped();
      noteLogging();
    });
  }

  const stop = clock.every(TICK_MS, () => {
    const nowMs = sessionClock.nowMs();
    if (nowMs - lastMs > STALE_AFTER_MS) state.patch(SILENT);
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
